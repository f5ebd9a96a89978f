cityId: dresden
ticket: {price: 3.40, currency: EUR, year: 2025}
mainStation: {name: Dresden Hauptbahnhof, lat: 51.0403, lng: 13.7331}
airports:
  Dresden: Flughafen
lines:
  - name: "1"
    mode: tram
    colour: "#e4002c"
    headwayMinutes: 10
    termini: ["Prohlis, Gleisschleife", Leutewitz]
    stops: [
      Lipsiusstraße, Comeniusplatz, Straßburger Platz, Deutsches Hygiene-Museum, Pirnaischer Platz,
      Altmarkt, Postplatz, Schweriner Straße,
    ]
  - name: "3"
    mode: tram
    colour: "#e5005a"
    headwayMinutes: 10
    termini: [Coschütz, Wilder Mann]
    stops: [
      Reichenbachstraße, Hauptbahnhof, Hauptbahnhof Nord, Walpurgisstraße, Prager Straße,
      Postplatz, Theaterplatz, Neustädter Markt, Carolaplatz, Albertplatz,
    ]
  - name: "4"
    mode: tram
    colour: "#92c255"
    headwayMinutes: 10
    termini: [Weinböhla, "Prohlis, Gleisschleife"]
    stops: [
      Antonstraße / Leipziger Straße, Palaisplatz, Neustädter Markt, Theaterplatz, Postplatz,
      Prager Straße, Walpurgisstraße,
    ]
  - name: "6"
    mode: tram
    colour: "#ffdd00"
    headwayMinutes: 10
    termini: [S-Bahnhof Niedersedlitz, Wölfnitz]
    stops: [
      "Blasewitz, Schillerplatz", Prellerstraße, Lene-Glatzer-Straße, Königsheimplatz,
      Augsburger Straße, Blasewitzer Straße / Fetscherstraße, Trinitatisplatz, Permoserstraße,
      Sachsenallee, Rosa-Luxemburg-Platz, Bautzner Straße / Rothenburger Straße, Albertplatz,
      Bahnhof Neustadt, Antonstraße / Leipziger Straße, Kongresszentrum,
      Bahnhof Mitte / Könneritzstraße,
    ]
  - name: "7"
    mode: tram
    colour: "#9e0234"
    headwayMinutes: 10
    termini: ["Weixdorf, Rathenaustraße", "Pennrich, Gleisschleife"]
    stops: [
      Heeresbäckerei, Stauffenbergallee, Tannenstraße, Bischofsweg, Louisenstraße, Albertplatz,
      Carolaplatz, Neustädter Markt, Theaterplatz, Postplatz, Prager Straße, Walpurgisstraße,
      Hauptbahnhof Nord, Hauptbahnhof, Budapester Straße,
    ]
  - name: "9"
    mode: tram
    colour: "#c9061a"
    headwayMinutes: 10
    termini: ["Kaditz, Riegelplatz", "Laubegast, Kronstädter Platz"]
    stops: [
      Palaisplatz, Neustädter Markt, Theaterplatz, Postplatz, Altmarkt, Pirnaischer Platz,
      Deutsches Hygiene-Museum, Straßburger Platz,
    ]
  - name: "11"
    mode: tram
    colour: "#c2ddaf"
    headwayMinutes: 10
    termini: ["Zschertnitz, Münzmeisterstraße", "Bühlau, Ullersdorfer Platz"]
    stops: [
      Hauptbahnhof Nord, Walpurgisstraße, Prager Straße, Postplatz, Am Zwingerteich,
      Kongresszentrum, Antonstraße / Leipziger Straße, Bahnhof Neustadt, Albertplatz,
      Bautzner Straße / Rothenburger Straße, Pulsnitzer Straße, Diakonissenkrankenhaus,
    ]
  - name: S2
    mode: train
    colour: "#007a33"
    headwayMinutes: 30
    termini: [Pirna, Flughafen]
    rideMinutes: 21
    isApproximate: true
    stops: [Hauptbahnhof, Bahnhof Mitte, Bahnhof Neustadt, Klotzsche, Flughafen]
  - name: "63"
    mode: bus
    colour: "#0072bc"
    headwayMinutes: 10
    termini: [Löbtau, Pillnitz]
    rideMinutes: 17
    isApproximate: true
    stops: ["Blasewitz, Schillerplatz", Körnerplatz, Pillnitzer Platz]
  - name: "477"
    mode: bus
    colour: "#0072bc"
    headwayMinutes: 30
    termini: [Dresden, Radeburg]
    rideMinutes: 27
    hasSeparateFare: true
    isApproximate: true
    stops: [Bahnhof Neustadt, "Moritzburg, Schloss"]
stations:
  Albertplatz: [51.0637, 13.7461]
  Altmarkt: [51.0502, 13.7387]
  Am Zwingerteich: [51.0545, 13.7303]
  Antonstraße / Leipziger Straße: [51.0629, 13.7368]
  Augsburger Straße: [51.0533, 13.7820]
  Bahnhof Mitte: [51.0556, 13.7241]
  Bahnhof Mitte / Könneritzstraße: [51.0556, 13.7242]
  Bahnhof Neustadt: [51.0656, 13.7403]
  Bautzner Straße / Rothenburger Straße: [51.0627, 13.7523]
  Bischofsweg: [51.0714, 13.7507]
  Blasewitzer Straße / Fetscherstraße: [51.0526, 13.7773]
  "Blasewitz, Schillerplatz": [51.0522, 13.8048]
  Budapester Straße: [51.0438, 13.7250]
  Carolaplatz: [51.0580, 13.7459]
  Comeniusplatz: [51.0421, 13.7670]
  Deutsches Hygiene-Museum: [51.0477, 13.7499]
  Diakonissenkrankenhaus: [51.0641, 13.7619]
  Flughafen: [51.1247, 13.7660]
  Hauptbahnhof: [51.0403, 13.7331]
  Hauptbahnhof Nord: [51.0414, 13.7351]
  Heeresbäckerei: [51.0816, 13.7600]
  Klotzsche: [51.1147, 13.7887]
  Kongresszentrum: [51.0584, 13.7279]
  Königsheimplatz: [51.0538, 13.7863]
  Körnerplatz: [51.0541, 13.8147]
  Lene-Glatzer-Straße: [51.0537, 13.7927]
  Lipsiusstraße: [51.0397, 13.7716]
  Louisenstraße: [51.0679, 13.7477]
  "Moritzburg, Schloss": [51.1640, 13.6795]
  Neustädter Markt: [51.0575, 13.7408]
  Palaisplatz: [51.0603, 13.7383]
  Permoserstraße: [51.0531, 13.7636]
  Pillnitzer Platz: [51.0086, 13.8747]
  Pirnaischer Platz: [51.0492, 13.7432]
  Postplatz: [51.0501, 13.7338]
  Prager Straße: [51.0471, 13.7377]
  Prellerstraße: [51.0530, 13.7988]
  Pulsnitzer Straße: [51.0633, 13.7577]
  Reichenbachstraße: [51.0353, 13.7313]
  Rosa-Luxemburg-Platz: [51.0594, 13.7528]
  Sachsenallee: [51.0546, 13.7574]
  Schweriner Straße: [51.0527, 13.7267]
  Stauffenbergallee: [51.0770, 13.7560]
  Straßburger Platz: [51.0461, 13.7555]
  Tannenstraße: [51.0739, 13.7530]
  Theaterplatz: [51.0534, 13.7366]
  Trinitatisplatz: [51.0525, 13.7696]
  Walpurgisstraße: [51.0439, 13.7379]
