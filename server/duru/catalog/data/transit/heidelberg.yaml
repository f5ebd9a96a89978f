cityId: heidelberg
ticket: {price: 3.30, currency: EUR, year: 2025}
mainStation: {name: Heidelberg Hauptbahnhof, lat: 49.4048, lng: 8.6761}
lines:
  - name: "5"
    mode: tram
    colour: "#00975f"
    headwayMinutes: 10
    termini: [Mannheim, Weinheim]
    isApproximate: true
    stops: [
      Heidelberg Hauptbahnhof, Stadtwerke, Stadtbücherei, Seegarten, Bismarckplatz, Brückenstraße,
    ]
  - name: "20 / 33"
    mode: bus
    colour: "#e6007e"
    headwayMinutes: 20
    termini: [Hauptbahnhof, Ziegelhausen]
    rideMinutes: 19
    isApproximate: true
    stops: [Heidelberg Hauptbahnhof, Bismarckplatz, Peterskirche, Rathaus/Bergbahn, Altstadt]
  - name: Bergbahn
    mode: funicular
    colour: "#c8102e"
    headwayMinutes: 10
    termini: [Kornmarkt, Königstuhl]
    rideMinutes: 17
    hasSeparateFare: true
    isApproximate: true
    stops: [Rathaus/Bergbahn, Schloss, Molkenkur, Königstuhl]
stations:
  Altstadt: [49.4151, 8.7202]
  Bismarckplatz: [49.4097, 8.6931]
  Brückenstraße: [49.4155, 8.6921]
  Heidelberg Hauptbahnhof: [49.4048, 8.6761]
  Königstuhl: [49.4033, 8.7278]
  Molkenkur: [49.4069, 8.7150]
  Peterskirche: [49.4090, 8.7053]
  Rathaus/Bergbahn: [49.4114, 8.7118]
  Schloss: [49.4092, 8.7130]
  Seegarten: [49.4071, 8.6916]
  Stadtbücherei: [49.4062, 8.6864]
  Stadtwerke: [49.4050, 8.6817]
