cityId: frankfurt
ticket: {price: 3.80, currency: EUR, year: 2025}
mainStation: {name: Frankfurt (Main) Hauptbahnhof, lat: 50.1073, lng: 8.6630}
airports:
  Frankfurt: Flughafen Regionalbahnhof
separateFareStations: [Flughafen Regionalbahnhof]
lines:
  - name: S8 / S9
    mode: train
    colour: "#d7df23"
    headwayMinutes: 15
    termini: [Wiesbaden Hbf, Hanau Hbf]
    stops: [
      Flughafen Regionalbahnhof, Frankfurt-Gateway Gardens, Stadion, Frankfurt-Niederrad,
      Hauptbahnhof, Taunusanlage, Hauptwache, Konstablerwache, Ostendstraße,
    ]
  - name: S3–S6
    mode: train
    colour: "#00a896"
    headwayMinutes: 5
    stops: [
      Hauptbahnhof, Taunusanlage, Hauptwache, Konstablerwache, Ostendstraße, Lokalbahnhof,
      Südbahnhof,
    ]
  - name: U1
    mode: metro
    colour: "#b8282e"
    headwayMinutes: 4
    termini: [Ginnheim Mitte, Südbahnhof]
    stops: [
      Grüneburgweg, Eschenheimer Tor, Hauptwache, Willy-Brandt-Platz, Schweizer Platz, Südbahnhof,
    ]
  - name: U4
    mode: metro
    colour: "#f172ac"
    headwayMinutes: 5
    termini: [Bockenheimer Warte, Enkheim]
    stops: [
      Bockenheimer Warte, Festhalle/Messe, Hauptbahnhof, Willy-Brandt-Platz, Dom/Römer,
      Konstablerwache, Merianplatz, Höhenstraße, Bornheim Mitte,
    ]
  - name: U5
    mode: metro
    colour: "#007942"
    headwayMinutes: 5
    termini: [Preungesheim, Hauptbahnhof]
    stops: [Musterschule, Konstablerwache, Dom/Römer, Willy-Brandt-Platz, Hauptbahnhof]
  - name: U6
    mode: metro
    colour: "#007ec6"
    headwayMinutes: 6
    termini: [Hausen, Ostbahnhof]
    stops: [
      Leipziger Straße, Bockenheimer Warte, Westend, Alte Oper, Hauptwache, Konstablerwache, Zoo,
    ]
  - name: U7
    mode: metro
    colour: "#e4a024"
    headwayMinutes: 6
    termini: [Enkheim, Heerstraße]
    stops: [
      Zoo, Konstablerwache, Hauptwache, Alte Oper, Westend, Bockenheimer Warte, Leipziger Straße,
    ]
stations:
  Alte Oper: [50.1153, 8.6711]
  Bockenheimer Warte: [50.1196, 8.6531]
  Bornheim Mitte: [50.1261, 8.7077]
  Dom/Römer: [50.1107, 8.6837]
  Eschenheimer Tor: [50.1174, 8.6793]
  Festhalle/Messe: [50.1117, 8.6558]
  Flughafen Regionalbahnhof: [50.0514, 8.5717]
  Frankfurt-Gateway Gardens: [50.0566, 8.5947]
  Frankfurt-Niederrad: [50.0809, 8.6370]
  Grüneburgweg: [50.1220, 8.6757]
  Hauptbahnhof: [50.1073, 8.6630]
  Hauptwache: [50.1138, 8.6786]
  Höhenstraße: [50.1229, 8.7013]
  Konstablerwache: [50.1147, 8.6874]
  Leipziger Straße: [50.1226, 8.6456]
  Lokalbahnhof: [50.1022, 8.6929]
  Merianplatz: [50.1200, 8.6950]
  Musterschule: [50.1220, 8.6862]
  Ostendstraße: [50.1129, 8.6966]
  Schweizer Platz: [50.1024, 8.6800]
  Stadion: [50.0681, 8.6325]
  Südbahnhof: [50.0993, 8.6863]
  Taunusanlage: [50.1137, 8.6690]
  Westend: [50.1182, 8.6627]
  Willy-Brandt-Platz: [50.1093, 8.6746]
  Zoo: [50.1155, 8.6985]
