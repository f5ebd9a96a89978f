cityId: copenhagen
ticket: {price: 24, currency: DKK, year: 2025}
mainStation: {name: København H, lat: 55.6719, lng: 12.5643}
airports:
  Kastrup: Lufthavnen
separateFareStations: [Lufthavnen]
lines:
  - name: M2
    mode: metro
    colour: "#fdc110"
    headwayMinutes: 4
    termini: [Vanløse, Lufthavnen]
    stops: [
      Frederiksberg, Forum, Nørreport, Kongens Nytorv, Christianshavn, Amagerbro, Lergravsparken,
      Øresund, Amager Strand, Femøren, Kastrup, Lufthavnen,
    ]
  - name: M3
    mode: metro
    colour: "#ff0a0a"
    headwayMinutes: 3
    stops: [
      Aksel Møllers Have, Nuuks Plads, Nørrebros Runddel, Nørrebro, Skjolds Plads,
      Vibenhus Runddel, Poul Henningsens Plads, Trianglen, Østerport, Marmorkirken, Kongens Nytorv,
      Gammel Strand, Rådhuspladsen, København H, Enghave Plads, Frederiksberg Allé, Frederiksberg,
      Aksel Møllers Have,
    ]
  - name: M4
    mode: metro
    colour: "#36b6f1"
    headwayMinutes: 6
    termini: [Orientkaj, København Syd]
    stops: [
      Orientkaj, Nordhavn, Østerport, Marmorkirken, Kongens Nytorv, Gammel Strand, Rådhuspladsen,
      København H,
    ]
  - name: Øresundståg
    mode: train
    colour: "#6b7280"
    headwayMinutes: 12
    termini: [København H, Lufthavnen / Malmö]
    rideMinutes: 13
    isApproximate: true
    stops: [København H, Ørestad, Tårnby, Lufthavnen]
  - name: Kystbanen
    mode: train
    colour: "#007a33"
    headwayMinutes: 20
    termini: [København H, Helsingør]
    rideMinutes: 37
    isApproximate: true
    stops: [København H, Nørreport, Østerport, Hellerup, Kokkedal, Humlebæk]
  - name: "2A"
    mode: bus
    colour: "#b41730"
    headwayMinutes: 8
    termini: [Tingbjerg, Refshaleøen]
    rideMinutes: 22
    isApproximate: true
    stops: [København H, Christianshavn, Refshaleøen]
  - name: "6A"
    mode: bus
    colour: "#b41730"
    headwayMinutes: 8
    termini: [Nørreport, Emdrup Torv]
    rideMinutes: 24
    isApproximate: true
    stops: [Nørreport, Vibenhus Runddel, Bispebjerg Torv]
stations:
  Aksel Møllers Have: [55.6861, 12.5329]
  Amagerbro: [55.6634, 12.6029]
  Amager Strand: [55.6561, 12.6319]
  Bispebjerg Torv: [55.7160, 12.5305]
  Christianshavn: [55.6721, 12.5914]
  Enghave Plads: [55.6672, 12.5468]
  Femøren: [55.6452, 12.6383]
  Forum: [55.6818, 12.5525]
  Frederiksberg: [55.6810, 12.5321]
  Frederiksberg Allé: [55.6735, 12.5406]
  Gammel Strand: [55.6776, 12.5789]
  Hellerup: [55.7310, 12.5677]
  Humlebæk: [55.9638, 12.5329]
  Kastrup: [55.6357, 12.6469]
  Kokkedal: [55.9035, 12.5021]
  Kongens Nytorv: [55.6796, 12.5855]
  København H: [55.6719, 12.5643]
  Lergravsparken: [55.6622, 12.6171]
  Lufthavnen: [55.6309, 12.6492]
  Marmorkirken: [55.6851, 12.5891]
  Nordhavn: [55.7062, 12.5913]
  Nuuks Plads: [55.6885, 12.5425]
  Nørrebro: [55.7002, 12.5379]
  Nørrebros Runddel: [55.6935, 12.5489]
  Nørreport: [55.6836, 12.5714]
  Orientkaj: [55.7118, 12.5952]
  Poul Henningsens Plads: [55.7095, 12.5761]
  Rådhuspladsen: [55.6764, 12.5682]
  Refshaleøen: [55.6920, 12.6130]
  Skjolds Plads: [55.7035, 12.5488]
  Tårnby: [55.6298, 12.6020]
  Trianglen: [55.6993, 12.5756]
  Vibenhus Runddel: [55.7064, 12.5648]
  Ørestad: [55.6290, 12.5793]
  Øresund: [55.6614, 12.6287]
  Østerport: [55.6929, 12.5870]
