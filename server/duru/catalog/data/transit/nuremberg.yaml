cityId: nuremberg
ticket: {price: 3.90, currency: EUR, year: 2025}
mainStation: {name: Nürnberg Hauptbahnhof, lat: 49.4463, lng: 11.0823}
airports:
  Albrecht Dürer: Flughafen
lines:
  - name: U1
    mode: metro
    colour: "#000066"
    headwayMinutes: 4
    termini: [Fürth Hardhöhe, Langwasser Süd]
    stops: [
      Eberhardshof, Maximilianstraße, Bärenschanze, Gostenhof, Plärrer, Weißer Turm, Lorenzkirche,
      Nürnberg Hauptbahnhof, Aufseßplatz,
    ]
  - name: U2
    mode: metro
    colour: "#e6194b"
    headwayMinutes: 5
    termini: [Röthenbach, Flughafen]
    stops: [
      Plärrer, Opernhaus, Nürnberg Hauptbahnhof, Wöhrder Wiese, Rathenauplatz, Rennweg,
      Schoppershof, Nordostbahnhof, Herrnhütte, Ziegelstein, Flughafen,
    ]
  - name: U3
    mode: metro
    colour: "#00868b"
    headwayMinutes: 5
    termini: [Großreuth bei Schweinau, Nordwestring]
    stops: [
      Rothenburger Straße, Plärrer, Opernhaus, Nürnberg Hauptbahnhof, Wöhrder Wiese, Rathenauplatz,
      Maxfeld, Kaulbachplatz, Friedrich-Ebert-Platz, Klinikum Nord,
    ]
  - name: "8"
    mode: tram
    colour: "#00bff3"
    headwayMinutes: 10
    termini: [Erlenstegen, Doku-Zentrum]
    rideMinutes: 11
    isApproximate: true
    stops: [Nürnberg Hauptbahnhof, Doku-Zentrum]
  - name: "5"
    mode: tram
    colour: "#92278f"
    headwayMinutes: 10
    termini: [Worzeldorfer Straße, Tiergarten]
    rideMinutes: 16
    isApproximate: true
    stops: [Nürnberg Hauptbahnhof, Marientunnel, Mögeldorf, Tiergarten]
  - name: "4"
    mode: tram
    colour: "#f2858d"
    headwayMinutes: 10
    termini: [Gibitzenhof, Am Wegfeld]
    isApproximate: true
    stops: [Plärrer, Obere Turnstraße, Hallertor, Tiergärtnertor, Friedrich-Ebert-Platz]
stations:
  Aufseßplatz: [49.4406, 11.0806]
  Bärenschanze: [49.4525, 11.0508]
  Doku-Zentrum: [49.4350, 11.1123]
  Eberhardshof: [49.4582, 11.0334]
  Flughafen: [49.4940, 11.0783]
  Friedrich-Ebert-Platz: [49.4623, 11.0715]
  Gostenhof: [49.4505, 11.0569]
  Hallertor: [49.4551, 11.0706]
  Herrnhütte: [49.4785, 11.1100]
  Kaulbachplatz: [49.4633, 11.0785]
  Klinikum Nord: [49.4640, 11.0646]
  Lorenzkirche: [49.4510, 11.0777]
  Marientunnel: [49.4476, 11.0888]
  Maxfeld: [49.4633, 11.0849]
  Maximilianstraße: [49.4553, 11.0421]
  Mögeldorf: [49.4596, 11.1314]
  Nordostbahnhof: [49.4722, 11.1045]
  Nürnberg Hauptbahnhof: [49.4463, 11.0823]
  Obere Turnstraße: [49.4510, 11.0660]
  Opernhaus: [49.4469, 11.0749]
  Plärrer: [49.4483, 11.0650]
  Rathenauplatz: [49.4569, 11.0894]
  Rennweg: [49.4609, 11.0928]
  Rothenburger Straße: [49.4448, 11.0550]
  Schoppershof: [49.4646, 11.1004]
  Tiergarten: [49.4506, 11.1388]
  Tiergärtnertor: [49.4581, 11.0730]
  Weißer Turm: [49.4501, 11.0702]
  Wöhrder Wiese: [49.4528, 11.0868]
  Ziegelstein: [49.4851, 11.1052]
