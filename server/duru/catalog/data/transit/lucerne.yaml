cityId: lucerne
ticket: {price: 4.20, currency: CHF, year: 2025}
mainStation: {name: Luzern Bahnhof, lat: 47.0507, lng: 8.3095}
lines:
  - name: "6 / 8"
    mode: bus
    colour: "#e2001a"
    headwayMinutes: 5
    termini: [Matthof / Hirtenhof, Büttenenhalde / Würzenbach]
    isApproximate: true
    stops: [
      Luzern Bahnhof, Schwanenplatz, Luzernerhof, Casino-Palace, Europe, Dietschiberg,
      Verkehrshaus,
    ]
  - name: "6 / 8"
    mode: bus
    colour: "#e2001a"
    headwayMinutes: 5
    termini: [Büttenenhalde / Würzenbach, Matthof / Hirtenhof]
    isApproximate: true
    stops: [Luzern Bahnhof, Kantonalbank, Bundesplatz, Werkhofstrasse, Weinbergli, Wartegg]
  - name: "1"
    mode: bus
    colour: "#0072bc"
    headwayMinutes: 7
    termini: [Kriens Obernau, Ebikon]
    rideMinutes: 18
    isApproximate: true
    stops: [
      Zentrum Pilatus, Eichhof, Paulusplatz, Pilatusplatz, Kantonalbank, Luzern Bahnhof,
      Schwanenplatz, Luzernerhof, Löwenplatz,
    ]
  - name: "2"
    mode: bus
    colour: "#00a651"
    headwayMinutes: 7
    termini: [Bahnhof, Emmenbrücke]
    isApproximate: true
    stops: [Luzern Bahnhof, Kantonalbank, Pilatusplatz, Kasernenplatz, Gütsch]
  - name: Pilatus cableways
    mode: cableCar
    colour: "#c8102e"
    headwayMinutes: 15
    rideMinutes: 40
    hasSeparateFare: true
    isApproximate: true
    stops: [Kriens (Pilatus-Bahnen), Krienseregg, Fräkmüntegg, Pilatus Kulm]
  - name: SGV boat
    mode: ferry
    colour: "#0077c8"
    headwayMinutes: 60
    termini: [Luzern, Vitznau / Flüelen]
    rideMinutes: 57
    hasSeparateFare: true
    isApproximate: true
    stops: [Luzern Bahnhof, Verkehrshaus-Lido, Weggis, Vitznau]
  - name: Rigi Bahn
    mode: train
    colour: "#c8102e"
    headwayMinutes: 60
    rideMinutes: 32
    hasSeparateFare: true
    isApproximate: true
    stops: [Vitznau, Rigi Kaltbad-First, Rigi Staffel, Rigi Kulm]
  - name: Bürgenstock boat
    mode: ferry
    colour: "#0077c8"
    headwayMinutes: 60
    rideMinutes: 23
    hasSeparateFare: true
    isApproximate: true
    stops: [Luzern Bahnhof, Kehrsiten-Bürgenstock]
  - name: S4
    mode: train
    colour: "#00a651"
    headwayMinutes: 30
    rideMinutes: 21
    hasSeparateFare: true
    isApproximate: true
    stops: [Luzern Bahnhof, Horw, Hergiswil, Stansstad, Stans]
  - name: Stanserhorn-Bahn
    mode: cableCar
    colour: "#c8102e"
    headwayMinutes: 30
    rideMinutes: 24
    hasSeparateFare: true
    isApproximate: true
    stops: [Stans, Kälti, Stanserhorn]
  - name: Bürgenstock-Bahn
    mode: funicular
    colour: "#c8102e"
    headwayMinutes: 20
    rideMinutes: 4
    hasSeparateFare: true
    isApproximate: true
    stops: [Kehrsiten-Bürgenstock, Bürgenstock]
stations:
  Bundesplatz: [47.0465, 8.3079]
  Bürgenstock: [46.9964, 8.3852]
  Casino-Palace: [47.0553, 8.3184]
  Dietschiberg: [47.0554, 8.3269]
  Eichhof: [47.0402, 8.3011]
  Europe: [47.0554, 8.3240]
  Fräkmüntegg: [46.9905, 8.2515]
  Gütsch: [47.0479, 8.2951]
  Hergiswil: [46.9826, 8.3102]
  Horw: [47.0175, 8.3070]
  Kälti: [46.9480, 8.3530]
  Kantonalbank: [47.0488, 8.3064]
  Kasernenplatz: [47.0519, 8.3000]
  Kehrsiten-Bürgenstock: [47.0030, 8.3810]
  Krienseregg: [47.0160, 8.2665]
  Kriens (Pilatus-Bahnen): [47.0313, 8.2774]
  Löwenplatz: [47.0566, 8.3107]
  Luzern Bahnhof: [47.0507, 8.3095]
  Luzernerhof: [47.0546, 8.3120]
  Paulusplatz: [47.0433, 8.3034]
  Pilatus Kulm: [46.9794, 8.2559]
  Pilatusplatz: [47.0478, 8.3040]
  Rigi Kaltbad-First: [47.0440, 8.4667]
  Rigi Kulm: [47.0552, 8.4852]
  Rigi Staffel: [47.0537, 8.4742]
  Schwanenplatz: [47.0533, 8.3089]
  Stans: [46.9584, 8.3666]
  Stanserhorn: [46.9305, 8.3420]
  Stansstad: [46.9763, 8.3366]
  Verkehrshaus: [47.0539, 8.3373]
  Verkehrshaus-Lido: [47.0510, 8.3355]
  Vitznau: [47.0094, 8.4834]
  Wartegg: [47.0400, 8.3230]
  Weggis: [47.0314, 8.4332]
  Weinbergli: [47.0424, 8.3172]
  Werkhofstrasse: [47.0434, 8.3138]
  Zentrum Pilatus: [47.0335, 8.2800]
