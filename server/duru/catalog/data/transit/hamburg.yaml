cityId: hamburg
ticket: {price: 3.90, currency: EUR, year: 2025}
mainStation: {name: Hamburg Hauptbahnhof, lat: 53.5523, lng: 10.0087}
airports:
  Hamburg: Hamburg Airport (Flughafen)
lines:
  - name: S1
    mode: train
    colour: "#1a962b"
    headwayMinutes: 10
    termini: [Hamburg Airport (Flughafen), Wedel]
    stops: [
      Hamburg Airport (Flughafen), Ohlsdorf, Rübenkamp (City Nord), Alte Wöhr (Stadtpark), Barmbek,
      Friedrichsberg, Wandsbeker Chaussee, Hasselbrook, Landwehr, Berliner Tor, Hauptbahnhof,
      Jungfernstieg, Stadthausbrücke, Landungsbrücken, Reeperbahn, Königstraße, Hamburg-Altona,
      Ottensen, Bahrenfeld, Othmarschen, Klein Flottbek (Botanischer Garten), Hochkamp, Blankenese,
    ]
  - name: S3
    mode: train
    colour: "#622181"
    headwayMinutes: 10
    termini: [Pinneberg, Neugraben]
    stops: [
      Hamburg-Altona, Königstraße, Reeperbahn, Landungsbrücken, Stadthausbrücke, Jungfernstieg,
      Hauptbahnhof,
    ]
  - name: U1
    mode: metro
    colour: "#006ab3"
    headwayMinutes: 5
    termini: [Großhansdorf, Norderstedt Mitte]
    stops: [
      Lohmühlenstraße, Hauptbahnhof, Steinstraße, Meßberg, Jungfernstieg, Stephansplatz (Oper/CCH),
      Hallerstraße,
    ]
  - name: U3
    mode: metro
    colour: "#ffdd00"
    headwayMinutes: 5
    termini: [Barmbek, Wandsbek-Gartenstadt]
    stops: [
      Borgweg (Stadtpark), Sierichstraße, Kellinghusenstraße, Eppendorfer Baum, Hoheluftbrücke,
      Schlump, Sternschanze (Messe), Feldstraße (Heiligengeistfeld), St. Pauli, Landungsbrücken,
      Baumwall (Elbphilharmonie), Rödingsmarkt, Rathaus, Mönckebergstraße, Hauptbahnhof,
      Berliner Tor,
    ]
  - name: U2
    mode: metro
    colour: "#e2001a"
    headwayMinutes: 5
    termini: [Niendorf Nord, Mümmelmannsberg]
    stops: [
      Christuskirche, Schlump, Messehallen, Gänsemarkt (Oper), Jungfernstieg, Hauptbahnhof Nord,
      Berliner Tor,
    ]
  - name: U4
    mode: metro
    colour: "#256d7b"
    headwayMinutes: 10
    termini: [Billstedt, Elbbrücken]
    stops: [
      Berliner Tor, Hauptbahnhof Nord, Jungfernstieg, Überseequartier, HafenCity Universität,
      Elbbrücken,
    ]
  - name: "62"
    mode: ferry
    colour: "#0077c8"
    headwayMinutes: 15
    termini: [Landungsbrücken, Finkenwerder]
    rideMinutes: 13
    isApproximate: true
    stops: [Landungsbrücken, Altona (Fischmarkt), Dockland, Neumühlen/Övelgönne]
stations:
  Alte Wöhr (Stadtpark): [53.5979, 10.0354]
  Altona (Fischmarkt): [53.5439, 9.9522]
  Bahrenfeld: [53.5601, 9.9110]
  Barmbek: [53.5873, 10.0444]
  Baumwall (Elbphilharmonie): [53.5442, 9.9816]
  Berliner Tor: [53.5530, 10.0242]
  Blankenese: [53.5645, 9.8154]
  Borgweg (Stadtpark): [53.5908, 10.0146]
  Christuskirche: [53.5695, 9.9623]
  Dockland: [53.5430, 9.9355]
  Elbbrücken: [53.5351, 10.0242]
  Eppendorfer Baum: [53.5838, 9.9853]
  Feldstraße (Heiligengeistfeld): [53.5569, 9.9687]
  Friedrichsberg: [53.5766, 10.0574]
  Gänsemarkt (Oper): [53.5557, 9.9860]
  HafenCity Universität: [53.5406, 10.0079]
  Hallerstraße: [53.5731, 9.9890]
  Hamburg Airport (Flughafen): [53.6326, 10.0067]
  Hamburg-Altona: [53.5519, 9.9347]
  Hasselbrook: [53.5646, 10.0555]
  Hauptbahnhof: [53.5523, 10.0087]
  Hauptbahnhof Nord: [53.5541, 10.0062]
  Hochkamp: [53.5617, 9.8415]
  Hoheluftbrücke: [53.5775, 9.9761]
  Jungfernstieg: [53.5526, 9.9942]
  Kellinghusenstraße: [53.5887, 9.9907]
  Klein Flottbek (Botanischer Garten): [53.5582, 9.8612]
  Königstraße: [53.5478, 9.9442]
  Landungsbrücken: [53.5461, 9.9712]
  Landwehr: [53.5612, 10.0379]
  Lohmühlenstraße: [53.5565, 10.0188]
  Meßberg: [53.5476, 10.0009]
  Messehallen: [53.5581, 9.9767]
  Mönckebergstraße: [53.5513, 10.0019]
  Neumühlen/Övelgönne: [53.5435, 9.9145]
  Ohlsdorf: [53.6206, 10.0316]
  Othmarschen: [53.5592, 9.8854]
  Ottensen: [53.5596, 9.9266]
  Rathaus: [53.5504, 9.9940]
  Reeperbahn: [53.5496, 9.9577]
  Rödingsmarkt: [53.5482, 9.9869]
  Rübenkamp (City Nord): [53.6059, 10.0331]
  Schlump: [53.5678, 9.9699]
  Sierichstraße: [53.5904, 10.0010]
  Stadthausbrücke: [53.5495, 9.9850]
  Steinstraße: [53.5492, 10.0062]
  Stephansplatz (Oper/CCH): [53.5587, 9.9893]
  Sternschanze (Messe): [53.5641, 9.9685]
  St. Pauli: [53.5508, 9.9701]
  Überseequartier: [53.5404, 9.9984]
  Wandsbeker Chaussee: [53.5697, 10.0588]
