cityId: turin
ticket: {price: 1.90, currency: EUR, year: 2025}
mainStation: {name: Torino Porta Nuova, lat: 45.0628, lng: 7.6790}
airports:
  Caselle: Torino Aeroporto
lines:
  - name: M1
    mode: metro
    colour: "#fff200"
    headwayMinutes: 4
    termini: [Fermi, Bengasi]
    stops: [
      Principi d'Acaja, XVIII Dicembre, Porta Susa, Vinzaglio, Re Umberto, Porta Nuova, Marconi,
      Nizza, Dante, Carducci-Molinette, Spezia, Lingotto,
    ]
  - name: "4"
    mode: tram
    colour: "#f58220"
    headwayMinutes: 6
    termini: [Drosso, Falchera]
    rideMinutes: 11
    isApproximate: true
    stops: [Porta Nuova, Bertola, Duomo, Porta Palazzo]
  - name: "13"
    mode: tram
    colour: "#f58220"
    headwayMinutes: 8
    termini: [Campanella, Gran Madre]
    rideMinutes: 19
    isApproximate: true
    stops: [Porta Susa, Bertola, Castello, Rossini, Vittorio Veneto, Gran Madre]
  - name: "15"
    mode: tram
    colour: "#f58220"
    headwayMinutes: 12
    termini: [Brissogne, Sassi]
    rideMinutes: 32
    isApproximate: true
    stops: [Porta Nuova, Bertola, Castello, Rossini, Vittorio Veneto, Sassi]
  - name: Sassi–Superga
    mode: funicular
    colour: "#c8102e"
    headwayMinutes: 60
    rideMinutes: 18
    hasSeparateFare: true
    isApproximate: true
    stops: [Sassi, Superga]
  - name: SFM
    mode: train
    colour: "#0072bc"
    headwayMinutes: 30
    termini: [Torino Porta Susa, Ciriè]
    rideMinutes: 31
    hasSeparateFare: true
    isApproximate: true
    stops: [Porta Susa, Rebaudengo Fossata, Venaria Reale, Torino Aeroporto]
stations:
  Bertola: [45.0700, 7.6805]
  Carducci-Molinette: [45.0424, 7.6712]
  Castello: [45.0705, 7.6868]
  Dante: [45.0469, 7.6729]
  Duomo: [45.0735, 7.6845]
  Gran Madre: [45.0625, 7.6995]
  Lingotto: [45.0314, 7.6669]
  Marconi: [45.0571, 7.6769]
  Nizza: [45.0514, 7.6746]
  Porta Nuova: [45.0628, 7.6790]
  Porta Palazzo: [45.0770, 7.6845]
  Porta Susa: [45.0706, 7.6653]
  Principi d'Acaja: [45.0764, 7.6646]
  Rebaudengo Fossata: [45.0993, 7.6869]
  Re Umberto: [45.0645, 7.6741]
  Rossini: [45.0680, 7.6905]
  Sassi: [45.0800, 7.7335]
  Spezia: [45.0381, 7.6695]
  Superga: [45.0800, 7.7645]
  Torino Aeroporto: [45.1919, 7.6416]
  Venaria Reale: [45.1324, 7.6348]
  Vinzaglio: [45.0673, 7.6664]
  Vittorio Veneto: [45.0650, 7.6950]
  XVIII Dicembre: [45.0738, 7.6680]
