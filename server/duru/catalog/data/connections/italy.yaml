- id: turin-salerno-train
  mode: train
  operatorId: trenitalia
  service: Frecciarossa
  calls: {turin: 0, milan: 60, bologna: 135, florence: 173, rome: 275, naples: 357, salerno: 402}
  fareEur: 95
  isPassCovered: true
  reservationEur: 13
  isApproximate: true

- id: turin-naples-train
  mode: train
  operatorId: trenitalia
  service: Frecciarossa
  calls: {turin: 0, milan: 60, rome: 252, naples: 333}
  fareEur: 85
  isPassCovered: true
  reservationEur: 13

- id: milan-rome-train
  mode: train
  operatorId: trenitalia
  service: Frecciarossa
  calls: {milan: 0, bologna: 64, florence: 108, rome: 212}
  fareEur: 65
  isPassCovered: true
  reservationEur: 13
  isApproximate: true

- id: florence-naples-train
  mode: train
  operatorId: trenitalia
  service: Frecciarossa
  calls: {florence: 0, rome: 93, naples: 176}
  fareEur: 50
  isPassCovered: true
  reservationEur: 13
  isApproximate: true

- id: venice-naples-train
  mode: train
  operatorId: trenitalia
  service: Frecciarossa
  calls: {venice: 0, padua: 28, ferrara: 62, bologna: 93, florence: 133, rome: 238, naples: 320}
  fareEur: 85
  isPassCovered: true
  reservationEur: 13
  isApproximate: true

- id: turin-venice-train
  mode: train
  operatorId: trenitalia
  service: Frecciarossa
  calls: {turin: 0, milan: 62, verona: 145, vicenza: 172, padua: 190, venice: 218}
  fareEur: 55
  isPassCovered: true
  reservationEur: 13
  isApproximate: true

- id: bolzano-rome-train
  mode: train
  operatorId: trenitalia
  service: Frecciarossa
  calls: {bolzano: 0, trento: 36, verona: 92, bologna: 152, florence: 190, rome: 295}
  fareEur: 75
  isPassCovered: true
  reservationEur: 13
  isApproximate: true

- id: milan-bolzano-train
  mode: train
  operatorId: trenitalia
  service: Frecciarossa
  calls: {milan: 0, verona: 73, trento: 140, bolzano: 182}
  fareEur: 45
  isPassCovered: true
  reservationEur: 13
  isApproximate: true

- id: milan-lecce-train-via-parma
  mode: train
  operatorId: trenitalia
  service: Frecciarossa
  calls: {milan: 0, parma: 45, bologna: 80, rimini: 135, bari: 415, lecce: 503}
  fareEur: 85
  isPassCovered: true
  reservationEur: 13
  isApproximate: true

- id: milan-pisa-train
  mode: train
  operatorId: trenitalia
  service: Intercity
  calls: {milan: 0, genoa: 95, cinque-terre: 180, la-spezia: 198, pisa: 250}
  fareEur: 35
  isPassCovered: true
  reservationEur: 3
  isApproximate: true

- id: milan-nice-train
  mode: train
  operatorId: trenitalia
  service: Intercity + TER
  calls: {milan: 0, nice: 305}
  passesThrough: [genoa, sanremo, menton, monaco]
  fareEur: 45
  isPassCovered: true
  reservationEur: 3
  changeAt: [Ventimiglia]

- id: milan-monaco-train
  mode: train
  operatorId: trenitalia
  service: Intercity + TER
  calls: {milan: 0, monaco: 280}
  fareEur: 42
  isPassCovered: true
  reservationEur: 3
  changeAt: [Ventimiglia]
  isApproximate: true

- id: genoa-nice-train
  mode: train
  operatorId: trenitalia
  service: Regionale + TER
  calls: {genoa: 0, nice: 195}
  fareEur: 28
  isPassCovered: true
  changeAt: [Ventimiglia]
  isApproximate: true

- id: cinque-terre-nice-train
  mode: train
  operatorId: trenitalia
  service: Intercity + TER
  calls: {cinque-terre: 0, nice: 300}
  passesThrough: [genoa, sanremo, menton, monaco]
  fareEur: 42
  isPassCovered: true
  reservationEur: 3
  changeAt: [Genova Piazza Principe, Ventimiglia]
  isApproximate: true

- id: turin-nice-train
  mode: train
  operatorId: trenitalia
  service: Regionale + TER
  calls: {turin: 0, nice: 295}
  fareEur: 32
  isPassCovered: true
  changeAt: [Savona, Ventimiglia]
  isApproximate: true

- id: turin-pisa-train
  mode: train
  operatorId: trenitalia
  service: Intercity
  calls: {turin: 0, genoa: 110, cinque-terre: 205, la-spezia: 225, pisa: 280}
  fareEur: 32
  isPassCovered: true
  reservationEur: 3
  isApproximate: true

- id: florence-pisa-train
  mode: train
  operatorId: trenitalia
  service: Regionale Veloce
  calls: {florence: 0, pisa: 55}
  fareEur: 7
  isPassCovered: true
  isApproximate: true

- id: pisa-cinque-terre-train
  mode: train
  operatorId: trenitalia
  service: Regionale
  calls: {pisa: 0, cinque-terre: 85}
  fareEur: 14
  isPassCovered: true
  changeAt: [La Spezia Centrale]
  isApproximate: true

- id: florence-cinque-terre-train
  mode: train
  operatorId: trenitalia
  service: Regionale
  calls: {florence: 0, cinque-terre: 150}
  passesThrough: [pisa, la-spezia]
  fareEur: 21
  isPassCovered: true
  changeAt: [La Spezia Centrale]
  isApproximate: true

- id: rome-cinque-terre-train
  mode: train
  operatorId: trenitalia
  service: Frecciabianca + Regionale
  calls: {rome: 0, cinque-terre: 245}
  passesThrough: [pisa, la-spezia]
  fareEur: 50
  isPassCovered: true
  reservationEur: 10
  changeAt: [La Spezia Centrale]
  isApproximate: true

- id: florence-siena-train
  mode: train
  operatorId: trenitalia
  service: Regionale
  calls: {florence: 0, siena: 88}
  fareEur: 11
  isPassCovered: true
  isApproximate: true

- id: florence-siena-bus
  mode: bus
  operatorId: autolinee-toscane
  service: Bus 131R
  calls: {florence: 0, siena: 75}
  fareEur: 10
  isApproximate: true

- id: pisa-siena-train
  mode: train
  operatorId: trenitalia
  service: Regionale
  calls: {pisa: 0, siena: 108}
  fareEur: 12
  isPassCovered: true
  changeAt: [Empoli]
  isApproximate: true

- id: rome-siena-bus
  mode: bus
  operatorId: flixbus
  calls: {rome: 0, siena: 170}
  fareEur: 16
  isApproximate: true

- id: florence-assisi-train
  mode: train
  operatorId: trenitalia
  service: Regionale Veloce
  calls: {florence: 0, arezzo: 60, perugia: 128, assisi: 152}
  fareEur: 17
  isPassCovered: true
  isApproximate: true

- id: florence-rome-train
  mode: train
  operatorId: trenitalia
  service: Intercity
  calls: {florence: 0, arezzo: 40, orvieto: 110, rome: 185}
  fareEur: 30
  isPassCovered: true
  reservationEur: 3
  isApproximate: true

- id: milan-como-train
  mode: train
  operatorId: trenord
  service: Regionale
  calls: {milan: 0, como: 40}
  fareEur: 6
  isPassCovered: true
  isApproximate: true

- id: venice-cortina-d-ampezzo-bus
  mode: bus
  operatorId: cortina-express
  calls: {venice: 0, cortina-d-ampezzo: 150}
  fareEur: 25
  isApproximate: true

- id: bolzano-cortina-d-ampezzo-bus
  mode: bus
  operatorId: suedtirolmobil
  service: Regional train + bus 445
  calls: {bolzano: 0, cortina-d-ampezzo: 185}
  fareEur: 20
  changeAt: [Fortezza, Dobbiaco]
  isApproximate: true

- id: innsbruck-cortina-d-ampezzo-bus
  mode: bus
  operatorId: suedtirolmobil
  service: Regional train + bus 445
  calls: {innsbruck: 0, cortina-d-ampezzo: 205}
  fareEur: 30
  changeAt: [Fortezza, Dobbiaco]
  isApproximate: true

- id: sorrento-amalfi-bus
  mode: bus
  operatorId: sita-sud
  calls: {sorrento: 0, positano: 50, amalfi: 100}
  fareEur: 4
  isApproximate: true

- id: naples-amalfi-bus
  mode: bus
  operatorId: sita-sud
  calls: {naples: 0, amalfi: 125}
  fareEur: 6
  isApproximate: true

- id: rome-amalfi-train
  mode: train
  operatorId: trenitalia
  service: Frecciarossa + SITA bus
  calls: {rome: 0, amalfi: 205}
  fareEur: 45
  changeAt: [Salerno]
  isApproximate: true

- id: palermo-taormina-train
  mode: train
  operatorId: trenitalia
  service: Regionale
  calls: {palermo: 0, taormina: 240}
  fareEur: 18
  isPassCovered: true
  changeAt: [Messina Centrale]
  isApproximate: true

- id: palermo-taormina-bus
  mode: bus
  operatorId: interbus
  calls: {palermo: 0, taormina: 245}
  fareEur: 20
  changeAt: [Catania]
  isApproximate: true

- id: venice-zagreb-bus
  mode: bus
  operatorId: flixbus
  calls: {venice: 0, trieste: 125, ljubljana: 225, zagreb: 365}
  fareEur: 22
  isApproximate: true

- id: venice-ljubljana-train
  mode: train
  operatorId: trenitalia
  service: Regionale + EuroCity
  calls: {venice: 0, ljubljana: 315}
  passesThrough: [trieste, postojna]
  fareEur: 26
  isPassCovered: true
  changeAt: [Trieste Centrale]
  isApproximate: true

- id: bergamo-varenna-train
  mode: train
  operatorId: trenord
  service: Regionale
  calls: {bergamo: 0, varenna: 85}
  fareEur: 7
  isPassCovered: true
  changeAt: [Lecco]
  isApproximate: true

- id: bergamo-verona-train
  mode: train
  operatorId: trenord
  service: Regionale
  calls: {bergamo: 0, verona: 110}
  fareEur: 11
  isPassCovered: true
  changeAt: [Brescia]
  isApproximate: true

- id: orvieto-perugia-train
  mode: train
  operatorId: trenitalia
  service: Regionale
  calls: {orvieto: 0, perugia: 105}
  fareEur: 10
  isPassCovered: true
  changeAt: [Terontola-Cortona]
  isApproximate: true

- id: siena-perugia-bus
  mode: bus
  operatorId: flixbus
  calls: {siena: 0, perugia: 90}
  fareEur: 12
  isApproximate: true
