cityId: munich
ticket: {price: 4.10, currency: EUR, year: 2025}
mainStation: {name: München Hauptbahnhof, lat: 48.1403, lng: 11.5603}
airports:
  Munich: Flughafen München
separateFareStations: [Flughafen München]
lines:
  - name: U1
    mode: metro
    colour: "#46b450"
    headwayMinutes: 5
    termini: [Mangfallplatz, Olympia-Einkaufszentrum]
    stops: [
      Candidplatz, Kolumbusplatz, Fraunhoferstraße, Sendlinger Tor, Hauptbahnhof, Stiglmaierplatz,
      Maillingerstraße,
    ]
  - name: U2
    mode: metro
    colour: "#b4283c"
    headwayMinutes: 5
    termini: [Feldmoching, Messestadt Ost]
    stops: [
      Josephsplatz, Theresienstraße, Königsplatz, Hauptbahnhof, Sendlinger Tor, Fraunhoferstraße,
      Kolumbusplatz, Silberhornstraße,
    ]
  - name: U3
    mode: metro
    colour: "#e66432"
    headwayMinutes: 5
    termini: [Fürstenried West, Moosach]
    stops: [
      Thalkirchen, Brudermühlstraße, Implerstraße, Poccistraße, Goetheplatz, Sendlinger Tor,
      Marienplatz, Odeonsplatz, Universität, Giselastraße, Münchner Freiheit, Bonner Platz,
      Scheidplatz, Petuelring, Olympiazentrum, Oberwiesenfeld, Olympia-Einkaufszentrum,
    ]
  - name: U5
    mode: metro
    colour: "#a06e1e"
    headwayMinutes: 5
    termini: [Laimer Platz, Neuperlach Süd]
    stops: [
      Schwanthalerhöhe, Theresienwiese, Hauptbahnhof, Karlsplatz (Stachus), Odeonsplatz, Lehel,
      Max-Weber-Platz,
    ]
  - name: U6
    mode: metro
    colour: "#005a96"
    headwayMinutes: 5
    termini: [Garching-Forschungszentrum, Klinikum Großhadern]
    stops: [
      Fröttmaning, Kieferngarten, Freimann, Studentenstadt, Alte Heide, Nordfriedhof,
      Dietlindenstraße, Münchner Freiheit, Giselastraße, Universität, Odeonsplatz, Marienplatz,
      Sendlinger Tor, Goetheplatz, Poccistraße, Implerstraße,
    ]
  - name: S8
    mode: train
    colour: "#ffc734"
    headwayMinutes: 20
    termini: [Flughafen München, Herrsching]
    rideMinutes: 41
    stops: [
      Flughafen München, München Flughafen Besucherpark, Hallbergmoos, Ismaning, Unterföhring,
      Johanneskirchen, Englschalking, Daglfing, Leuchtenbergring, Ostbahnhof, Rosenheimer Platz,
      Isartor, Marienplatz, Karlsplatz (Stachus), Hauptbahnhof,
    ]
  - name: S1
    mode: train
    colour: "#36caec"
    headwayMinutes: 20
    termini: [Flughafen München, Leuchtenbergring]
    rideMinutes: 45
    stops: [
      Flughafen München, München Flughafen Besucherpark, Neufahrn (bei Freising), Eching, Lohhof,
      Unterschleißheim, Oberschleißheim, Feldmoching, Fasanerie, Moosach, Laim, Hirschgarten,
      Donnersbergerbrücke, Hackerbrücke, Hauptbahnhof,
    ]
  - name: S1–S8
    mode: train
    colour: "#862996"
    headwayMinutes: 3
    termini: [Ostbahnhof, Laim / Pasing]
    stops: [
      Ostbahnhof, Rosenheimer Platz, Isartor, Marienplatz, Karlsplatz (Stachus), Hauptbahnhof,
      Hackerbrücke, Donnersbergerbrücke, Hirschgarten, Laim,
    ]
  - name: S2
    mode: train
    colour: "#6cc247"
    headwayMinutes: 20
    termini: [Erding, Petershausen (Oberbay)]
    stops: [
      Hauptbahnhof, Hackerbrücke, Donnersbergerbrücke, Hirschgarten, Laim, Obermenzing,
      Untermenzing, Allach, Karlsfeld, Dachau Bahnhof,
    ]
  - name: "17"
    mode: tram
    colour: "#865a46"
    headwayMinutes: 10
    termini: [Amalienburgstraße, St. Emmeram]
    stops: [
      Amalienburgstraße, Botanischer Garten, Maria-Ward-Straße, Dall'Armistraße,
      Schloss Nymphenburg, Romanplatz, Kriemhildenstraße, Steubenplatz, Briefzentrum,
      Burghausener Straße, Donnersbergerstraße, Marsstraße, Deroystraße, Hackerbrücke,
      Hopfenstraße, Hauptbahnhof, Karlsplatz (Stachus), Sendlinger Tor, Müllerstraße,
      Reichenbachplatz, Isartor, Deutsches Museum, Am Gasteig, Wiener Platz,
    ]
  - name: "19"
    mode: tram
    colour: "#dc281e"
    headwayMinutes: 10
    termini: [Pasing, Berg am Laim]
    stops: [
      Karlsplatz (Stachus), Lenbachplatz, Marienplatz, Nationaltheater, Kammerspiele, Maxmonument,
      Maximilianeum, Max-Weber-Platz,
    ]
  - name: "27"
    mode: tram
    colour: "#f0a014"
    headwayMinutes: 10
    stops: [
      Petuelring, Gartenstraße, Ackermannstraße, Herzogstraße, Nordbad, Hohenzollernplatz,
      Kurfürstenplatz, Elisabethplatz, Nordendstraße, Schellingstraße, Pinakotheken,
      Karolinenplatz, Ottostraße, Karlsplatz (Stachus), Sendlinger Tor,
    ]
  - name: "726"
    mode: bus
    colour: "#00586a"
    headwayMinutes: 20
    termini: [Dachau Bahnhof, Saubachsiedlung]
    rideMinutes: 10
    isApproximate: true
    stops: [Dachau Bahnhof, KZ-Gedenkstätte]
stations:
  Ackermannstraße: [48.1679, 11.5649]
  Allach: [48.1900, 11.4680]
  Alte Heide: [48.1786, 11.6026]
  Amalienburgstraße: [48.1655, 11.4943]
  Am Gasteig: [48.1328, 11.5916]
  Bonner Platz: [48.1667, 11.5783]
  Botanischer Garten: [48.1645, 11.5026]
  Briefzentrum: [48.1490, 11.5244]
  Brudermühlstraße: [48.1125, 11.5487]
  Burghausener Straße: [48.1472, 11.5297]
  Candidplatz: [48.1131, 11.5716]
  Dachau Bahnhof: [48.2545, 11.4442]
  Daglfing: [48.1496, 11.6493]
  Dall'Armistraße: [48.1611, 11.5114]
  Deroystraße: [48.1443, 11.5454]
  Deutsches Museum: [48.1318, 11.5862]
  Dietlindenstraße: [48.1671, 11.5909]
  Donnersbergerbrücke: [48.1427, 11.5365]
  Donnersbergerstraße: [48.1463, 11.5359]
  Eching: [48.3028, 11.6163]
  Elisabethplatz: [48.1576, 11.5750]
  Englschalking: [48.1568, 11.6484]
  Fasanerie: [48.1978, 11.5259]
  Feldmoching: [48.2137, 11.5411]
  Flughafen München: [48.3538, 11.7861]
  Fraunhoferstraße: [48.1289, 11.5749]
  Freimann: [48.1920, 11.6143]
  Fröttmaning: [48.2119, 11.6167]
  Gartenstraße: [48.1722, 11.5649]
  Giselastraße: [48.1566, 11.5840]
  Goetheplatz: [48.1291, 11.5575]
  Hackerbrücke: [48.1430, 11.5484]
  Hallbergmoos: [48.3093, 11.7144]
  Hauptbahnhof: [48.1403, 11.5603]
  Herzogstraße: [48.1635, 11.5642]
  Hirschgarten: [48.1436, 11.5195]
  Hohenzollernplatz: [48.1618, 11.5684]
  Hopfenstraße: [48.1423, 11.5545]
  Implerstraße: [48.1202, 11.5484]
  Isartor: [48.1339, 11.5832]
  Ismaning: [48.2258, 11.6795]
  Johanneskirchen: [48.1676, 11.6460]
  Josephsplatz: [48.1557, 11.5671]
  Kammerspiele: [48.1385, 11.5830]
  Karlsfeld: [48.2112, 11.4595]
  Karlsplatz (Stachus): [48.1394, 11.5655]
  Karolinenplatz: [48.1454, 11.5696]
  Kieferngarten: [48.2039, 11.6132]
  Kolumbusplatz: [48.1199, 11.5766]
  Königsplatz: [48.1450, 11.5632]
  Kriemhildenstraße: [48.1522, 11.5153]
  Kurfürstenplatz: [48.1602, 11.5746]
  KZ-Gedenkstätte: [48.2666, 11.4669]
  Laim: [48.1444, 11.5037]
  Lehel: [48.1396, 11.5882]
  Lenbachplatz: [48.1409, 11.5685]
  Leuchtenbergring: [48.1343, 11.6160]
  Lohhof: [48.2877, 11.5805]
  Maillingerstraße: [48.1500, 11.5456]
  Maria-Ward-Straße: [48.1640, 11.5061]
  Marienplatz: [48.1383, 11.5756]
  Marsstraße: [48.1450, 11.5419]
  Maximilianeum: [48.1361, 11.5959]
  Maxmonument: [48.1376, 11.5881]
  Max-Weber-Platz: [48.1354, 11.5984]
  Moosach: [48.1805, 11.5073]
  Müllerstraße: [48.1314, 11.5715]
  München Flughafen Besucherpark: [48.3521, 11.7641]
  Münchner Freiheit: [48.1617, 11.5864]
  Nationaltheater: [48.1394, 11.5787]
  Neufahrn (bei Freising): [48.3219, 11.6617]
  Nordbad: [48.1611, 11.5634]
  Nordendstraße: [48.1548, 11.5754]
  Nordfriedhof: [48.1732, 11.5970]
  Obermenzing: [48.1642, 11.4780]
  Oberschleißheim: [48.2569, 11.5576]
  Oberwiesenfeld: [48.1860, 11.5476]
  Odeonsplatz: [48.1431, 11.5772]
  Olympia-Einkaufszentrum: [48.1825, 11.5306]
  Olympiazentrum: [48.1793, 11.5560]
  Ostbahnhof: [48.1281, 11.6043]
  Ottostraße: [48.1423, 11.5678]
  Petuelring: [48.1754, 11.5661]
  Pinakotheken: [48.1490, 11.5719]
  Poccistraße: [48.1255, 11.5503]
  Reichenbachplatz: [48.1333, 11.5767]
  Romanplatz: [48.1553, 11.5118]
  Rosenheimer Platz: [48.1290, 11.5937]
  Scheidplatz: [48.1712, 11.5732]
  Schellingstraße: [48.1510, 11.5733]
  Schloss Nymphenburg: [48.1585, 11.5115]
  Schwanthalerhöhe: [48.1338, 11.5411]
  Sendlinger Tor: [48.1335, 11.5665]
  Silberhornstraße: [48.1151, 11.5804]
  Steubenplatz: [48.1501, 11.5203]
  Stiglmaierplatz: [48.1475, 11.5579]
  Studentenstadt: [48.1835, 11.6076]
  Thalkirchen: [48.1028, 11.5460]
  Theresienstraße: [48.1515, 11.5645]
  Theresienwiese: [48.1357, 11.5522]
  Universität: [48.1504, 11.5811]
  Unterföhring: [48.1901, 11.6468]
  Untermenzing: [48.1777, 11.4727]
  Unterschleißheim: [48.2737, 11.5686]
  Wiener Platz: [48.1341, 11.5958]
