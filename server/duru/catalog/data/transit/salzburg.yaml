cityId: salzburg
ticket: {price: 2.50, currency: EUR, year: 2025}
mainStation: {name: Salzburg Hauptbahnhof, lat: 47.8131, lng: 13.0431}
airports:
  W. A. Mozart: Salzburg Airport
lines:
  - name: "2"
    mode: bus
    colour: "#0072bc"
    headwayMinutes: 10
    termini: [Walserfeld, Obergnigl]
    rideMinutes: 27
    isApproximate: true
    stops: [Salzburg Airport, Landeskrankenhaus, Salzburg Hauptbahnhof, Mirabellplatz]
  - name: "3"
    mode: bus
    colour: "#8c6239"
    headwayMinutes: 10
    termini: [Itzling, Salzburg Süd]
    rideMinutes: 11
    isApproximate: true
    stops: [Salzburg Hauptbahnhof, Mirabellplatz, Makartplatz, Rathaus, Mozartsteg, Justizgebäude]
  - name: "1"
    mode: bus
    colour: "#e2001a"
    headwayMinutes: 10
    termini: [Hauptbahnhof, Kleßheim]
    rideMinutes: 11
    isApproximate: true
    stops: [
      Salzburg Hauptbahnhof, Mirabellplatz, Makartplatz, Ferdinand-Hanusch-Platz,
      Herbert-von-Karajan-Platz,
    ]
  - name: "10"
    mode: bus
    colour: "#a6ce39"
    headwayMinutes: 10
    termini: [Airport, Sam]
    rideMinutes: 17
    isApproximate: true
    stops: [Salzburg Airport, Karolingerstraße, Herbert-von-Karajan-Platz, Ferdinand-Hanusch-Platz]
  - name: "25"
    mode: bus
    colour: "#00a79d"
    headwayMinutes: 20
    rideMinutes: 36
    isApproximate: true
    stops: [
      Salzburg Hauptbahnhof, Mirabellplatz, Rathaus, Justizgebäude, Schloss Hellbrunn,
      Zoo Salzburg, Untersbergbahn,
    ]
  - name: Festungsbahn
    mode: funicular
    colour: "#6b7280"
    headwayMinutes: 10
    rideMinutes: 1
    hasSeparateFare: true
    isApproximate: true
    stops: [Festungsgasse, Festung Hohensalzburg]
stations:
  Ferdinand-Hanusch-Platz: [47.8012, 13.0415]
  Festung Hohensalzburg: [47.7950, 13.0465]
  Festungsgasse: [47.7962, 13.0460]
  Herbert-von-Karajan-Platz: [47.7995, 13.0405]
  Justizgebäude: [47.7967, 13.0535]
  Karolingerstraße: [47.7945, 13.0100]
  Landeskrankenhaus: [47.8070, 13.0300]
  Makartplatz: [47.8023, 13.0438]
  Mirabellplatz: [47.8059, 13.0428]
  Mozartsteg: [47.7991, 13.0494]
  Rathaus: [47.8004, 13.0450]
  Salzburg Airport: [47.7925, 12.9956]
  Salzburg Hauptbahnhof: [47.8131, 13.0431]
  Schloss Hellbrunn: [47.7635, 13.0635]
  Untersbergbahn: [47.7265, 13.0437]
  Zoo Salzburg: [47.7570, 13.0650]
