cityId: bratislava
ticket: {price: 1.20, currency: EUR, year: 2025}
mainStation: {name: Bratislava hlavná stanica, lat: 48.1579, lng: 17.1069}
airports:
  M. R. Štefánik: Letisko
lines:
  - name: "1"
    mode: tram
    colour: "#f56200"
    headwayMinutes: 6
    stops: [
      Hlavná stanica, Pod stanicou, Úrad vlády SR, STU, Vysoká, Poštová, Centrum, Jesenského,
      Nám. Ľ. Štúra, Šafárikovo nám.,
    ]
  - name: "3"
    mode: tram
    colour: "#e31e24"
    headwayMinutes: 5
    termini: [Komisárky, Južné mesto]
    stops: [
      Račianske mýto, Blumentál, Americké nám., Mariánska, Centrum, Šafárikovo nám.,
      Sad Janka Kráľa, Farského,
    ]
  - name: "4"
    mode: tram
    colour: "#5071b9"
    headwayMinutes: 5
    termini: [Zlaté piesky, Pri kríži]
    stops: [
      Krížna, Americké nám., Mariánska, Centrum, Jesenského, Nám. Ľ. Štúra, Most SNP, Vodná veža,
      Chatam Sófer,
    ]
  - name: "9"
    mode: tram
    colour: "#849717"
    headwayMinutes: 5
    termini: [Astronomická, Kútiky]
    stops: [Blumentál, STU, Vysoká, Poštová, Kapucínska, Kráľovské údolie]
  - name: "29"
    mode: bus
    colour: "#e2001a"
    headwayMinutes: 20
    termini: [Most SNP, Devín]
    rideMinutes: 22
    isApproximate: true
    stops: [Most SNP, Botanická záhrada, Hrad Devín]
  - name: "61"
    mode: bus
    colour: "#e2001a"
    headwayMinutes: 12
    rideMinutes: 24
    isApproximate: true
    stops: [Hlavná stanica, Račianske mýto, Trnavské mýto, Letisko]
  - name: "93"
    mode: bus
    colour: "#e2001a"
    headwayMinutes: 5
    termini: [Hlavná stanica, Petržalka]
    rideMinutes: 10
    isApproximate: true
    stops: [Hlavná stanica, Hodžovo námestie, Zochova, Aupark]
stations:
  Americké nám.: [48.1514, 17.1187]
  Aupark: [48.1320, 17.1060]
  Blumentál: [48.1537, 17.1189]
  Botanická záhrada: [48.1481, 17.0722]
  Centrum: [48.1455, 17.1129]
  Chatam Sófer: [48.1410, 17.0927]
  Farského: [48.1275, 17.1168]
  Hlavná stanica: [48.1579, 17.1069]
  Hodžovo námestie: [48.1482, 17.1075]
  Hrad Devín: [48.1750, 16.9830]
  Jesenského: [48.1429, 17.1119]
  Kapucínska: [48.1451, 17.1053]
  Kráľovské údolie: [48.1429, 17.0849]
  Krížna: [48.1548, 17.1239]
  Letisko: [48.1700, 17.2000]
  Mariánska: [48.1479, 17.1160]
  Most SNP: [48.1398, 17.1054]
  Nám. Ľ. Štúra: [48.1402, 17.1099]
  Pod stanicou: [48.1559, 17.1075]
  Poštová: [48.1469, 17.1092]
  Račianske mýto: [48.1582, 17.1208]
  Sad Janka Kráľa: [48.1356, 17.1170]
  Šafárikovo nám.: [48.1415, 17.1160]
  STU: [48.1518, 17.1159]
  Trnavské mýto: [48.1577, 17.1274]
  Úrad vlády SR: [48.1544, 17.1106]
  Vodná veža: [48.1400, 17.0999]
  Vysoká: [48.1486, 17.1126]
  Zochova: [48.1445, 17.1030]
