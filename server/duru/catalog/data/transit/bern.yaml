cityId: bern
ticket: {price: 5.20, currency: CHF, year: 2025}
mainStation: {name: Bern, lat: 46.9474, lng: 7.4403}
lines:
  - name: "6"
    mode: tram
    colour: "#008ac5"
    headwayMinutes: 10
    termini: [Fischermätteli, Worb Dorf]
    isApproximate: true
    stops: [Hirschengraben, Bahnhof, Bärenplatz, Zytglogge, Helvetiaplatz, Brunnadernstrasse]
  - name: "7"
    mode: tram
    colour: "#ee1d23"
    headwayMinutes: 7
    termini: [Bümpliz, Ostring]
    stops: [
      Hirschengraben, Bahnhof, Bärenplatz, Zytglogge, Helvetiaplatz, Luisenstrasse, Thunplatz,
      Sonnenhof, Ostring,
    ]
  - name: "9"
    mode: tram
    colour: "#f171ab"
    headwayMinutes: 6
    termini: [Wabern, Wankdorf Bahnhof]
    stops: [
      Wabern, Gurtenbahn, Sandrain, Schönegg, Wander, Sulgenau, Monbijou, Hirschengraben, Bahnhof,
      Bärenplatz, Zytglogge, Kursaal, Viktoriaplatz, Breitenrain, Parkstrasse, Guisanplatz Expo,
    ]
  - name: "12"
    mode: bus
    colour: "#e2001a"
    headwayMinutes: 6
    termini: [Holligen, Zentrum Paul Klee]
    rideMinutes: 14
    isApproximate: true
    stops: [
      Bahnhof, Bärenplatz, Zytglogge, Rathaus, Nydegg, Bärenpark, Schosshalde, Zentrum Paul Klee,
    ]
  - name: "10"
    mode: bus
    colour: "#00a651"
    headwayMinutes: 6
    termini: [Köniz, Ostermundigen]
    rideMinutes: 9
    isApproximate: true
    stops: [Bahnhof, Zytglogge, Viktoriaplatz, Rosengarten]
  - name: Gurtenbahn
    mode: funicular
    colour: "#c8102e"
    headwayMinutes: 15
    rideMinutes: 5
    hasSeparateFare: true
    isApproximate: true
    stops: [Gurtenbahn, Gurten Kulm]
stations:
  Bahnhof: [46.9474, 7.4403]
  Bärenpark: [46.9484, 7.4594]
  Bärenplatz: [46.9482, 7.4431]
  Breitenrain: [46.9587, 7.4547]
  Brunnadernstrasse: [46.9412, 7.4637]
  Guisanplatz Expo: [46.9593, 7.4643]
  Gurtenbahn: [46.9300, 7.4485]
  Gurten Kulm: [46.9195, 7.4395]
  Helvetiaplatz: [46.9437, 7.4497]
  Hirschengraben: [46.9466, 7.4376]
  Kursaal: [46.9530, 7.4497]
  Luisenstrasse: [46.9424, 7.4533]
  Monbijou: [46.9434, 7.4360]
  Nydegg: [46.9486, 7.4564]
  Ostring: [46.9450, 7.4718]
  Parkstrasse: [46.9597, 7.4593]
  Rathaus: [46.9480, 7.4525]
  Rosengarten: [46.9521, 7.4612]
  Sandrain: [46.9317, 7.4451]
  Schönegg: [46.9340, 7.4397]
  Schosshalde: [46.9476, 7.4661]
  Sonnenhof: [46.9432, 7.4694]
  Sulgenau: [46.9404, 7.4358]
  Thunplatz: [46.9405, 7.4584]
  Viktoriaplatz: [46.9555, 7.4516]
  Wabern: [46.9279, 7.4529]
  Wander: [46.9367, 7.4365]
  Zentrum Paul Klee: [46.9508, 7.4729]
  Zytglogge: [46.9477, 7.4477]
