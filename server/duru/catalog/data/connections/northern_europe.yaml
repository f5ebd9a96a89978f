- id: copenhagen-stockholm-train
  mode: train
  operatorId: sj
  service: X 2000
  calls: {copenhagen: 0, malmo: 40, lund: 52, stockholm: 315}
  fareEur: 65
  isPassCovered: true
  reservationEur: 7
  isApproximate: true

- id: stockholm-oslo-train
  mode: train
  operatorId: sj
  service: X 2000
  calls: {stockholm: 0, oslo: 325}
  fareEur: 55
  isPassCovered: true
  reservationEur: 7
  isApproximate: true

- id: oslo-copenhagen-train
  mode: train
  operatorId: vy
  service: Regiontog + Öresundståg
  calls: {oslo: 0, copenhagen: 460}
  passesThrough: [gothenburg, helsingborg, lund, malmo]
  fareEur: 85
  isPassCovered: true
  changeAt: [Göteborg Central]
  isApproximate: true

- id: helsinki-rovaniemi-train
  mode: train
  operatorId: vr
  service: InterCity
  calls: {helsinki: 0, tampere: 97, rovaniemi: 495}
  fareEur: 75
  isPassCovered: true
  isApproximate: true

- id: vilnius-warsaw-bus-via-kaunas
  mode: bus
  operatorId: lux-express
  calls: {vilnius: 0, kaunas: 90, warsaw: 440}
  fareEur: 32
  isApproximate: true

- id: riga-warsaw-bus
  mode: bus
  operatorId: lux-express
  calls: {riga: 0, kaunas: 235, warsaw: 600}
  fareEur: 45
  isApproximate: true
