cityId: cologne
ticket: {price: 3.70, currency: EUR, year: 2025}
mainStation: {name: Köln Hauptbahnhof, lat: 50.9418, lng: 6.9572}
airports:
  Cologne Bonn: Köln/Bonn Flughafen
lines:
  - name: "1"
    mode: tram
    colour: "#d52330"
    headwayMinutes: 6
    termini: [Weiden West, Bensberg U]
    stops: [
      Universitätsstraße, Moltkestraße, Rudolfplatz, Neumarkt, Heumarkt, Deutzer Freiheit,
      Bf Deutz/Messe,
    ]
  - name: "4"
    mode: tram
    colour: "#e06e9f"
    headwayMinutes: 10
    termini: [Bocklemünd, Schlebusch]
    stops: [
      Hans-Böckler-Platz/Bf West, Friesenplatz, Appellhofplatz, Neumarkt, Poststraße,
      Severinstraße, Suevenstraße, Bahnhof Deutz / LANXESS arena, Koelnmesse,
    ]
  - name: "5"
    mode: tram
    colour: "#948fb8"
    headwayMinutes: 10
    termini: [Heumarkt, Sparkasse Am Butzweilerhof]
    stops: [Heumarkt, Rathaus, Dom/Hbf, Appellhofplatz, Friesenplatz, Hans-Böckler-Platz/Bf West]
  - name: "9"
    mode: tram
    colour: "#e6877e"
    headwayMinutes: 10
    termini: [Königsforst, Sülz Hermeskeiler Platz]
    stops: [Bf Deutz/Messe, Deutzer Freiheit, Heumarkt, Neumarkt, Mauritiuskirche, Zülpicher Platz]
  - name: "15"
    mode: tram
    colour: "#54ad4b"
    headwayMinutes: 10
    termini: [Ubierring, Chorweiler]
    stops: [Zülpicher Platz, Rudolfplatz, Friesenplatz, Mediapark, Hansaring, Ebertplatz]
  - name: "18"
    mode: tram
    colour: "#0092d0"
    headwayMinutes: 6
    termini: [Klettenberg / Bonn, Thielenbruch]
    stops: [
      Barbarossaplatz, Poststraße, Neumarkt, Appellhofplatz, Dom/Hbf, Breslauer Platz, Ebertplatz,
      Reichenspergerplatz, Zoo/Flora,
    ]
  - name: S19
    mode: train
    colour: "#007a33"
    headwayMinutes: 20
    termini: [Düren, Au (Sieg)]
    rideMinutes: 15
    stops: [Dom/Hbf, Bf Deutz/Messe, Trimbornstraße, Frankfurter Straße, Köln/Bonn Flughafen]
  - name: RE 5 / RB 26
    mode: train
    colour: "#e2001a"
    headwayMinutes: 20
    termini: [Köln, Bonn]
    rideMinutes: 15
    hasSeparateFare: true
    isApproximate: true
    stops: [Dom/Hbf, Köln West, Köln Süd, Brühl]
stations:
  Appellhofplatz: [50.9404, 6.9505]
  Bahnhof Deutz / LANXESS arena: [50.9391, 6.9785]
  Barbarossaplatz: [50.9290, 6.9427]
  Bf Deutz/Messe: [50.9397, 6.9780]
  Breslauer Platz: [50.9431, 6.9604]
  Brühl: [50.8292, 6.9127]
  Deutzer Freiheit: [50.9370, 6.9712]
  Dom/Hbf: [50.9418, 6.9572]
  Ebertplatz: [50.9507, 6.9592]
  Frankfurter Straße: [50.9152, 7.0513]
  Friesenplatz: [50.9406, 6.9399]
  Hansaring: [50.9487, 6.9514]
  Hans-Böckler-Platz/Bf West: [50.9433, 6.9334]
  Heumarkt: [50.9356, 6.9591]
  Koelnmesse: [50.9435, 6.9821]
  Köln/Bonn Flughafen: [50.8789, 7.1193]
  Köln Süd: [50.9273, 6.9381]
  Köln West: [50.9437, 6.9344]
  Mauritiuskirche: [50.9342, 6.9451]
  Mediapark: [50.9448, 6.9426]
  Moltkestraße: [50.9360, 6.9327]
  Neumarkt: [50.9356, 6.9482]
  Poststraße: [50.9317, 6.9500]
  Rathaus: [50.9383, 6.9596]
  Reichenspergerplatz: [50.9540, 6.9643]
  Rudolfplatz: [50.9362, 6.9395]
  Severinstraße: [50.9291, 6.9570]
  Suevenstraße: [50.9328, 6.9764]
  Trimbornstraße: [50.9359, 6.9967]
  Universitätsstraße: [50.9367, 6.9249]
  Zoo/Flora: [50.9575, 6.9736]
  Zülpicher Platz: [50.9313, 6.9406]
