- id: copenhagen-stockholm-train
  mode: train
  operatorId: sj
  service: X 2000
  calls: {copenhagen: 0, malmo: 40, lund: 52, stockholm: 315}
  fareEur: 65
  isPassCovered: true
  reservationEur: 7
  isApproximate: true

- id: stockholm-gothenburg-train
  mode: train
  operatorId: sj
  service: X 2000
  calls: {stockholm: 0, gothenburg: 190}
  fareEur: 50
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

- id: copenhagen-gothenburg-train-via-malmo
  mode: train
  operatorId: oresundstag
  service: Öresundståg
  calls: {copenhagen: 0, malmo: 40, lund: 53, helsingborg: 85, gothenburg: 230}
  fareEur: 50
  isPassCovered: true
  isApproximate: true

- id: oslo-gothenburg-vy
  mode: train
  operatorId: vy
  service: Regiontog
  calls: {oslo: 0, gothenburg: 210}
  fareEur: 40
  isPassCovered: true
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
  calls: {oslo: 0, voss: 335, bergen: 410}
  fareEur: 85
  isPassCovered: true
  reservationEur: 5
  isApproximate: true

- id: oslo-trondheim-train
  mode: train
  operatorId: sj-nord
  service: Dovre Line
  calls: {oslo: 0, lillehammer: 130, trondheim: 405}
  fareEur: 80
  isPassCovered: true
  reservationEur: 5
  isApproximate: true

- id: copenhagen-aalborg-train
  mode: train
  operatorId: dsb
  service: InterCityLyn
  calls: {copenhagen: 0, odense: 72, aarhus: 168, aalborg: 250}
  fareEur: 60
  isPassCovered: true
  isApproximate: true

- id: helsinki-rovaniemi-train
  mode: train
  operatorId: vr
  service: InterCity
  calls: {helsinki: 0, tampere: 97, rovaniemi: 495}
  fareEur: 75
  isPassCovered: true
  isApproximate: true

- id: tallinn-riga-bus
  mode: bus
  operatorId: lux-express
  calls: {tallinn: 0, parnu: 110, riga: 265}
  fareEur: 22
  isApproximate: true

- id: riga-vilnius-lux-express
  mode: bus
  operatorId: lux-express
  calls: {riga: 0, vilnius: 250}
  fareEur: 22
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

- id: vilnius-riga-train
  mode: train
  operatorId: ltg-link
  calls: {vilnius: 0, riga: 255}
  fareEur: 24
  isApproximate: true
