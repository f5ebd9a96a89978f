- id: copenhagen-stockholm-train
  mode: train
  operatorId: sj
  service: X 2000
  calls: {copenhagen: 0, stockholm: 315}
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
  service: Regiontog and Öresundståg
  calls: {oslo: 0, copenhagen: 460}
  fareEur: 85
  isPassCovered: true
  changeAt: [Göteborg Central]
  isApproximate: true

- id: oslo-bergen-train
  mode: train
  operatorId: vy
  service: Bergen Line
  calls: {oslo: 0, bergen: 410}
  fareEur: 85
  isPassCovered: true
  reservationEur: 5
  isApproximate: true

- id: helsinki-rovaniemi-train
  mode: train
  operatorId: vr
  service: InterCity
  calls: {helsinki: 0, rovaniemi: 495}
  fareEur: 75
  isPassCovered: true
  isApproximate: true

- id: tallinn-riga-bus
  mode: bus
  operatorId: lux-express
  calls: {tallinn: 0, riga: 265}
  fareEur: 22
  isApproximate: true

- id: riga-warsaw-bus
  mode: bus
  operatorId: lux-express
  calls: {riga: 0, warsaw: 600}
  fareEur: 45
  isApproximate: true
