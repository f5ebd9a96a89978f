- id: london-paris-train
  mode: train
  operatorId: eurostar
  service: Eurostar
  calls: {london: 0, paris: 138}
  fareEur: 110
  isPassCovered: true
  reservationEur: 30
  isApproximate: true

- id: london-brussels-train
  mode: train
  operatorId: eurostar
  service: Eurostar
  calls: {london: 0, brussels: 118}
  fareEur: 100
  isPassCovered: true
  reservationEur: 30
  isApproximate: true

- id: london-amsterdam-train
  mode: train
  operatorId: eurostar
  service: Eurostar
  calls: {london: 0, brussels: 118, rotterdam: 196, amsterdam: 238}
  fareEur: 120
  isPassCovered: true
  reservationEur: 35
  isApproximate: true

- id: paris-amsterdam-train
  mode: train
  operatorId: eurostar
  service: Eurostar
  calls: {paris: 0, brussels: 83, antwerp: 128, rotterdam: 160, amsterdam: 201}
  fareEur: 100
  isPassCovered: true
  reservationEur: 32
  isApproximate: true

- id: paris-cologne-train
  mode: train
  operatorId: eurostar
  service: Eurostar
  calls: {paris: 0, brussels: 83, cologne: 200}
  fareEur: 67
  isPassCovered: true
  reservationEur: 32
  isApproximate: true

- id: amsterdam-brussels-train
  mode: train
  operatorId: ns
  service: Eurocity Direct
  calls: {amsterdam: 0, rotterdam: 42, antwerp: 80, brussels: 125}
  fareEur: 35
  isPassCovered: true
  isApproximate: true

- id: amsterdam-rotterdam-train
  mode: train
  operatorId: ns
  service: Intercity
  calls: {amsterdam: 0, rotterdam: 74}
  fareEur: 20
  isPassCovered: true
  isApproximate: true

- id: brussels-bruges-train
  mode: train
  operatorId: sncb
  service: InterCity
  calls: {brussels: 0, ghent: 30, bruges: 56}
  fareEur: 13
  isPassCovered: true
  isApproximate: true

- id: brussels-antwerp-train
  mode: train
  operatorId: sncb
  service: InterCity
  calls: {brussels: 0, antwerp: 44}
  fareEur: 9
  isPassCovered: true
  isApproximate: true

- id: antwerp-bruges-train
  mode: train
  operatorId: sncb
  service: InterCity
  calls: {antwerp: 0, ghent: 56, bruges: 86}
  fareEur: 18
  isPassCovered: true
  isApproximate: true

- id: brussels-luxembourg-train
  mode: train
  operatorId: sncb
  service: InterCity
  calls: {brussels: 0, luxembourg: 197}
  fareEur: 35
  isPassCovered: true

- id: brussels-frankfurt-train
  mode: train
  operatorId: db
  service: ICE
  calls: {brussels: 0, cologne: 111, frankfurt: 183}
  fareEur: 70
  isPassCovered: true

- id: amsterdam-frankfurt-train
  mode: train
  operatorId: db
  service: ICE
  calls: {amsterdam: 0, cologne: 158, frankfurt: 235}
  fareEur: 70
  isPassCovered: true
  isApproximate: true

- id: amsterdam-munich-train
  mode: train
  operatorId: db
  service: ICE
  calls: {amsterdam: 0, cologne: 158, stuttgart: 295, munich: 422}
  fareEur: 110
  isPassCovered: true

- id: amsterdam-berlin-train
  mode: train
  operatorId: db
  service: ICE
  calls: {amsterdam: 0, berlin: 348}
  fareEur: 70
  isPassCovered: true
  isApproximate: true

- id: amsterdam-hamburg-train
  mode: train
  operatorId: db
  service: ICE
  calls: {amsterdam: 0, hamburg: 315}
  fareEur: 60
  isPassCovered: true
  changeAt: [Osnabrück]

- id: rotterdam-cologne-train
  mode: train
  operatorId: db
  service: ICE and Intercity
  calls: {rotterdam: 0, cologne: 175}
  fareEur: 50
  isPassCovered: true
  changeAt: [Utrecht]

- id: rotterdam-frankfurt-train
  mode: train
  operatorId: db
  service: ICE and Intercity
  calls: {rotterdam: 0, frankfurt: 246}
  fareEur: 70
  isPassCovered: true
  changeAt: [Utrecht]

- id: luxembourg-cologne-train
  mode: train
  operatorId: cfl
  service: InterCity
  calls: {luxembourg: 0, cologne: 205}
  fareEur: 39
  isPassCovered: true

- id: luxembourg-frankfurt-train
  mode: train
  operatorId: db
  service: Regional-Express and ICE
  calls: {luxembourg: 0, frankfurt: 234}
  fareEur: 50
  isPassCovered: true
  changeAt: [Koblenz]

- id: antwerp-cologne-train
  mode: train
  operatorId: db
  service: InterCity and ICE
  calls: {antwerp: 0, cologne: 155}
  fareEur: 45
  isPassCovered: true
  changeAt: [Brussels-North]

- id: rotterdam-hamburg-train
  mode: train
  operatorId: db
  service: Intercity and ICE
  calls: {rotterdam: 0, hamburg: 335}
  fareEur: 60
  isPassCovered: true
  changeAt: [Amersfoort, Osnabrück]
