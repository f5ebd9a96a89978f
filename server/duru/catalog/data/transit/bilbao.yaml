cityId: bilbao
ticket: {price: 1.95, currency: EUR, year: 2025}
mainStation: {name: Bilbao Abando, lat: 43.2614, lng: -2.9275}
airports:
  Bilbao: Aeropuerto
lines:
  - name: L1
    mode: metro
    colour: "#f1592a"
    headwayMinutes: 5
    termini: [Plentzia, Etxebarri]
    stops: [
      Algorta, Aiboa, Neguri, Gobela, Areeta, Lamiako, Leioa, Astrabudua, Erandio, Lutxana,
      San Ignazio, Sarriko, Deustu, Santimami / San Mamés, Indautxu, Moyua / Eliptikoa, Abando,
      Zazpikaleak / Casco Viejo, Santutxu,
    ]
  - name: L2
    mode: metro
    colour: "#000000"
    headwayMinutes: 5
    termini: [Basauri, Kabiezes]
    stops: [
      Santutxu, Zazpikaleak / Casco Viejo, Abando, Moyua / Eliptikoa, Santimami / San Mamés,
      Deustu, Sarriko, San Ignazio, Gurutzeta / Cruces, Ansio, Barakaldo, Bagatza, Urbinaga,
      Sestao, Abatxolo, Portugalete,
    ]
  - name: Tram
    mode: tram
    colour: "#7ab800"
    headwayMinutes: 10
    termini: [Bolueta, La Casilla]
    rideMinutes: 17
    isApproximate: true
    stops: [
      Atxuri, Ribera, Arriaga, Abando, Pío Baroja, Uribitarte, Guggenheim, Abandoibarra,
      Euskalduna, Sabino Arana, Santimami / San Mamés,
    ]
  - name: Artxanda
    mode: funicular
    colour: "#c8102e"
    headwayMinutes: 15
    rideMinutes: 3
    hasSeparateFare: true
    isApproximate: true
    stops: [Castaños, Artxanda]
  - name: A3247
    mode: bus
    colour: "#7ab800"
    headwayMinutes: 20
    termini: [Aeropuerto, Bilbao Intermodal]
    rideMinutes: 25
    hasSeparateFare: true
    isApproximate: true
    stops: [Aeropuerto, Moyua / Eliptikoa, Santimami / San Mamés]
stations:
  Abando: [43.2614, -2.9275]
  Abandoibarra: [43.2680, -2.9395]
  Abatxolo: [43.3142, -3.0135]
  Aeropuerto: [43.3040, -2.9060]
  Aiboa: [43.3439, -3.0027]
  Algorta: [43.3504, -3.0093]
  Ansio: [43.2893, -2.9871]
  Areeta: [43.3260, -3.0096]
  Arriaga: [43.2592, -2.9255]
  Artxanda: [43.2740, -2.9205]
  Astrabudua: [43.3146, -2.9868]
  Atxuri: [43.2538, -2.9210]
  Bagatza: [43.2989, -2.9927]
  Barakaldo: [43.2956, -2.9893]
  Castaños: [43.2688, -2.9262]
  Deustu: [43.2714, -2.9496]
  Erandio: [43.3036, -2.9744]
  Euskalduna: [43.2660, -2.9440]
  Gobela: [43.3330, -3.0074]
  Guggenheim: [43.2678, -2.9350]
  Gurutzeta / Cruces: [43.2830, -2.9825]
  Indautxu: [43.2613, -2.9417]
  Lamiako: [43.3214, -3.0012]
  Leioa: [43.3179, -2.9918]
  Lutxana: [43.2910, -2.9699]
  Moyua / Eliptikoa: [43.2626, -2.9333]
  Neguri: [43.3402, -3.0055]
  Pío Baroja: [43.2640, -2.9260]
  Portugalete: [43.3177, -3.0208]
  Ribera: [43.2558, -2.9245]
  Sabino Arana: [43.2635, -2.9470]
  San Ignazio: [43.2808, -2.9625]
  Santimami / San Mamés: [43.2625, -2.9475]
  Santutxu: [43.2543, -2.9133]
  Sarriko: [43.2748, -2.9586]
  Sestao: [43.3092, -3.0056]
  Urbinaga: [43.3057, -2.9926]
  Uribitarte: [43.2660, -2.9295]
  Zazpikaleak / Casco Viejo: [43.2599, -2.9213]
