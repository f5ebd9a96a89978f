cityId: innsbruck
ticket: {price: 3.30, currency: EUR, year: 2025}
mainStation: {name: Innsbruck Hauptbahnhof, lat: 47.2638, lng: 11.4004}
airports:
  Kranebitten: Flughafen
lines:
  - name: "1"
    mode: tram
    colour: "#f6a6ab"
    headwayMinutes: 10
    stops: [
      Bergisel, Stubaitalbahnhof, Cineplexx, Westbahnhof, Franz-Fischer-Straße, Maximilianstraße,
      Bürgerstraße, Terminal Marktplatz, Maria-Theresien-Straße, Museumstraße, Landesmuseum,
      Brunecker Straße/BFI, Ing.-Etzel-Straße, Messe/Zeughaus, Bundesbahndirektion, Claudiaplatz,
      Haydnplatz, Mühlauer Brücke,
    ]
  - name: "2"
    mode: tram
    colour: "#d64560"
    headwayMinutes: 10
    termini: [Peerhofsiedlung, Alois-Lugger-Platz]
    stops: [
      Klinik/Universität, Terminal Marktplatz, Maria-Theresien-Straße, Museumstraße, Landesmuseum,
    ]
  - name: "3"
    mode: tram
    colour: "#d66775"
    headwayMinutes: 10
    stops: [
      Anichstraße/Rathausgalerien, Bürgerstraße, Terminal Marktplatz, Maria-Theresien-Straße,
      Museumstraße, Landesmuseum, Sillpark, Leipziger Platz, Sonnpark, Dr.-Glatz-Straße,
      Rudolf-Greinz-Straße, Südring, Pradler Friedhof, Philippine-Welser-Straße, Amras,
    ]
  - name: "5"
    mode: tram
    colour: "#8b445b"
    headwayMinutes: 10
    termini: [Technik West, Rum Bahnhof]
    stops: [Klinik/Universität, Anichstraße/Rathausgalerien, Triumphpforte/Casino, Hauptbahnhof]
  - name: F
    mode: bus
    colour: "#0072bc"
    headwayMinutes: 15
    rideMinutes: 18
    isApproximate: true
    stops: [Flughafen, Klinik/Universität, Innsbruck Hauptbahnhof]
  - name: Hungerburgbahn
    mode: funicular
    colour: "#6b7280"
    headwayMinutes: 15
    rideMinutes: 8
    hasSeparateFare: true
    isApproximate: true
    stops: [Congress, Löwenhaus, Alpenzoo, Hungerburg]
  - name: Nordkettenbahn
    mode: cableCar
    colour: "#6b7280"
    headwayMinutes: 15
    rideMinutes: 20
    hasSeparateFare: true
    isApproximate: true
    stops: [Hungerburg, Seegrube, Hafelekar]
  - name: J
    mode: bus
    colour: "#0072bc"
    headwayMinutes: 10
    termini: [Nordkette, Patscherkofel]
    rideMinutes: 26
    isApproximate: true
    stops: [Landesmuseum, Igls, Patscherkofelbahn]
  - name: Patscherkofelbahn
    mode: cableCar
    colour: "#6b7280"
    headwayMinutes: 5
    rideMinutes: 15
    hasSeparateFare: true
    isApproximate: true
    stops: [Patscherkofelbahn, Patscherkofel]
stations:
  Alpenzoo: [47.2805, 11.4015]
  Amras: [47.2587, 11.4260]
  Anichstraße/Rathausgalerien: [47.2651, 11.3935]
  Bergisel: [47.2529, 11.3998]
  Brunecker Straße/BFI: [47.2668, 11.4018]
  Bundesbahndirektion: [47.2730, 11.4050]
  Bürgerstraße: [47.2647, 11.3904]
  Cineplexx: [47.2563, 11.3954]
  Claudiaplatz: [47.2760, 11.4055]
  Congress: [47.2705, 11.3960]
  Dr.-Glatz-Straße: [47.2625, 11.4132]
  Flughafen: [47.2575, 11.3515]
  Franz-Fischer-Straße: [47.2593, 11.3918]
  Hafelekar: [47.3120, 11.3837]
  Hauptbahnhof: [47.2637, 11.4002]
  Haydnplatz: [47.2774, 11.4068]
  Hungerburg: [47.2862, 11.4000]
  Igls: [47.2310, 11.4100]
  Ing.-Etzel-Straße: [47.2695, 11.4027]
  Innsbruck Hauptbahnhof: [47.2638, 11.4004]
  Klinik/Universität: [47.2640, 11.3868]
  Landesmuseum: [47.2668, 11.3986]
  Leipziger Platz: [47.2645, 11.4059]
  Löwenhaus: [47.2765, 11.4010]
  Maria-Theresien-Straße: [47.2669, 11.3930]
  Maximilianstraße: [47.2624, 11.3912]
  Messe/Zeughaus: [47.2711, 11.4043]
  Mühlauer Brücke: [47.2782, 11.4039]
  Museumstraße: [47.2673, 11.3955]
  Patscherkofel: [47.2105, 11.4520]
  Patscherkofelbahn: [47.2220, 11.4260]
  Philippine-Welser-Straße: [47.2579, 11.4229]
  Pradler Friedhof: [47.2592, 11.4212]
  Rudolf-Greinz-Straße: [47.2618, 11.4163]
  Seegrube: [47.3063, 11.3797]
  Sillpark: [47.2658, 11.4028]
  Sonnpark: [47.2633, 11.4087]
  Stubaitalbahnhof: [47.2536, 11.3977]
  Südring: [47.2609, 11.4193]
  Terminal Marktplatz: [47.2665, 11.3900]
  Triumphpforte/Casino: [47.2627, 11.3955]
  Westbahnhof: [47.2566, 11.3918]
