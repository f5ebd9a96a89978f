- id: london-paris-train
  mode: train
  operatorId: eurostar
  service: Eurostar
  calls: {london: 0, paris: 138}
  fareEur: 110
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

- id: paris-essen-train
  mode: train
  operatorId: eurostar
  service: Eurostar
  calls:
    paris: 0
    brussels: 83
    liege: 135
    aachen: 162
    cologne: 200
    dusseldorf: 226
    essen: 260
  fareEur: 87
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
  calls: {amsterdam: 0, haarlem: 15, leiden: 36, the-hague: 50, delft: 60, rotterdam: 74}
  fareEur: 20
  isPassCovered: true
  isApproximate: true

- id: amsterdam-maastricht-train
  mode: train
  operatorId: ns
  service: Intercity
  calls: {amsterdam: 0, utrecht: 26, den-bosch: 56, eindhoven: 78, maastricht: 143}
  fareEur: 31
  isPassCovered: true
  isApproximate: true

- id: brussels-ostend-train
  mode: train
  operatorId: sncb
  service: InterCity
  calls: {brussels: 0, ghent: 30, bruges: 56, ostend: 72}
  fareEur: 17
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

- id: brussels-liege-train
  mode: train
  operatorId: sncb
  service: InterCity
  calls: {brussels: 0, leuven: 25, liege: 60}
  fareEur: 18
  isPassCovered: true
  isApproximate: true

- id: brussels-luxembourg-train
  mode: train
  operatorId: sncb
  service: InterCity
  calls: {brussels: 0, namur: 66, luxembourg: 197}
  fareEur: 35
  isPassCovered: true

- id: brussels-frankfurt-train
  mode: train
  operatorId: db
  service: ICE
  calls: {brussels: 0, liege: 48, aachen: 74, cologne: 111, frankfurt: 183}
  fareEur: 70
  isPassCovered: true

- id: amsterdam-frankfurt-train
  mode: train
  operatorId: db
  service: ICE
  calls: {amsterdam: 0, utrecht: 26, arnhem: 60, dusseldorf: 132, cologne: 158, frankfurt: 235}
  fareEur: 70
  isPassCovered: true

- id: amsterdam-munich-train
  mode: train
  operatorId: db
  service: ICE
  calls:
    amsterdam: 0
    utrecht: 26
    dusseldorf: 132
    cologne: 158
    stuttgart: 295
    ulm: 345
    augsburg: 390
    munich: 422
  fareEur: 110
  isPassCovered: true

- id: amsterdam-berlin-train
  mode: train
  operatorId: db
  service: ICE
  calls: {amsterdam: 0, hanover: 242, berlin: 348}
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

- id: amsterdam-bremen-train
  mode: train
  operatorId: db
  service: ICE
  calls: {amsterdam: 0, bremen: 254}
  fareEur: 55
  isPassCovered: true
  changeAt: [Osnabrück]

- id: rotterdam-cologne-train
  mode: train
  operatorId: db
  service: ICE + Intercity
  calls: {rotterdam: 0, cologne: 175}
  fareEur: 50
  isPassCovered: true
  changeAt: [Utrecht]

- id: rotterdam-frankfurt-train
  mode: train
  operatorId: db
  service: ICE + Intercity
  calls: {rotterdam: 0, frankfurt: 246}
  fareEur: 70
  isPassCovered: true
  changeAt: [Utrecht]

- id: luxembourg-koblenz-train
  mode: train
  operatorId: cfl
  service: Regional-Express
  calls: {luxembourg: 0, trier: 50, cochem: 105, koblenz: 143}
  fareEur: 35
  isPassCovered: true
  isApproximate: true

- id: luxembourg-dusseldorf-train
  mode: train
  operatorId: cfl
  service: InterCity
  calls:
    luxembourg: 0
    trier: 50
    cochem: 105
    koblenz: 143
    bonn: 180
    cologne: 205
    dusseldorf: 236
  fareEur: 45
  isPassCovered: true

- id: luxembourg-frankfurt-train
  mode: train
  operatorId: db
  service: Regional-Express + ICE
  calls: {luxembourg: 0, frankfurt: 234}
  fareEur: 50
  isPassCovered: true
  changeAt: [Koblenz]

- id: antwerp-cologne-train
  mode: train
  operatorId: db
  service: InterCity + ICE
  calls: {antwerp: 0, cologne: 155}
  fareEur: 45
  isPassCovered: true
  changeAt: [Brussels-North]

- id: rotterdam-hamburg-train
  mode: train
  operatorId: db
  service: Intercity + ICE
  calls: {rotterdam: 0, hamburg: 335}
  fareEur: 60
  isPassCovered: true
  changeAt: [Amersfoort, Osnabrück]

- id: antwerp-the-hague-train
  mode: train
  operatorId: ns
  service: Eurocity Direct + Intercity
  calls: {antwerp: 0, the-hague: 65}
  fareEur: 26
  isPassCovered: true
  changeAt: [Rotterdam Centraal]
  isApproximate: true

- id: brussels-the-hague-train
  mode: train
  operatorId: ns
  service: Eurocity Direct + Intercity
  calls: {brussels: 0, the-hague: 110}
  fareEur: 33
  isPassCovered: true
  changeAt: [Rotterdam Centraal]
  isApproximate: true

- id: rotterdam-essen-train
  mode: train
  operatorId: ns
  service: Intercity
  calls: {rotterdam: 0, essen: 165}
  fareEur: 30
  isPassCovered: true
  changeAt: [Utrecht, Oberhausen]
