cityId: warsaw
ticket: {price: 4.40, currency: PLN, year: 2025}
mainStation: {name: Warszawa Centralna, lat: 52.2289, lng: 21.0032}
airports:
  Chopin: Lotnisko Chopina
lines:
  - name: M1
    mode: metro
    colour: "#0000ff"
    headwayMinutes: 3
    termini: [Młociny, Kabaty]
    stops: [
      Dworzec Gdański, Ratusz Arsenał, Świętokrzyska, Centrum, Politechnika, Pole Mokotowskie,
    ]
  - name: M2
    mode: metro
    colour: "#c60c30"
    headwayMinutes: 3
    termini: [Bródno, Bemowo]
    stops: [
      Stadion Narodowy, Centrum Nauki Kopernik, Nowy Świat-Uniwersytet, Świętokrzyska, Rondo ONZ,
      Rondo Daszyńskiego, Płocka,
    ]
  - name: "116 / 180"
    mode: bus
    colour: "#880077"
    headwayMinutes: 6
    termini: [Chomiczówka, Wilanów]
    rideMinutes: 40
    isApproximate: true
    stops: [
      Plac Zamkowy, Uniwersytet, Foksal, Plac Trzech Krzyży, Łazienki Królewskie, Sadyba, Wilanów,
    ]
  - name: "175"
    mode: bus
    colour: "#880077"
    headwayMinutes: 12
    termini: [Lotnisko Chopina, Plac Piłsudskiego]
    rideMinutes: 36
    isApproximate: true
    stops: [Lotnisko Chopina, Plac Zawiszy, Warszawa Centralna, Centrum, Foksal, Uniwersytet]
stations:
  Centrum: [52.2310, 21.0102]
  Centrum Nauki Kopernik: [52.2399, 21.0318]
  Dworzec Gdański: [52.2581, 20.9942]
  Foksal: [52.2330, 21.0200]
  Lotnisko Chopina: [52.1700, 20.9730]
  Nowy Świat-Uniwersytet: [52.2368, 21.0168]
  Plac Trzech Krzyży: [52.2280, 21.0228]
  Plac Zamkowy: [52.2462, 21.0128]
  Plac Zawiszy: [52.2248, 20.9890]
  Pole Mokotowskie: [52.2088, 21.0079]
  Politechnika: [52.2187, 21.0153]
  Płocka: [52.2325, 20.9664]
  Ratusz Arsenał: [52.2452, 21.0009]
  Rondo Daszyńskiego: [52.2301, 20.9829]
  Rondo ONZ: [52.2331, 20.9982]
  Sadyba: [52.1850, 21.0620]
  Stadion Narodowy: [52.2468, 21.0428]
  Świętokrzyska: [52.2355, 21.0082]
  Uniwersytet: [52.2395, 21.0172]
  Warszawa Centralna: [52.2289, 21.0032]
  Wilanów: [52.1660, 21.0845]
  Łazienki Królewskie: [52.2145, 21.0265]
