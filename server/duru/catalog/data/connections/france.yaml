- id: paris-lyon-train
  mode: train
  operatorId: sncf
  service: TGV INOUI
  calls: {paris: 0, lyon: 116}
  fareEur: 65
  isPassCovered: true
  reservationEur: 10

- id: paris-marseille-train
  mode: train
  operatorId: sncf
  service: TGV INOUI
  calls: {paris: 0, avignon: 160, aix-en-provence: 182, marseille: 196}
  fareEur: 80
  isPassCovered: true
  reservationEur: 10

- id: lyon-nice-train
  mode: train
  operatorId: sncf
  service: TGV INOUI
  calls:
    lyon: 0
    avignon: 65
    aix-en-provence: 88
    marseille: 103
    cannes: 235
    antibes: 247
    nice: 268
  fareEur: 70
  isPassCovered: true
  reservationEur: 10

- id: paris-tours-train
  mode: train
  operatorId: sncf
  service: TGV INOUI
  calls: {paris: 0, tours: 68}
  fareEur: 45
  isPassCovered: true
  reservationEur: 10
  isApproximate: true

- id: tours-bordeaux-train
  mode: train
  operatorId: sncf
  service: TGV INOUI
  calls: {tours: 0, bordeaux: 135}
  fareEur: 45
  isPassCovered: true
  reservationEur: 10
  isApproximate: true

- id: paris-rennes-train
  mode: train
  operatorId: sncf
  service: TGV INOUI
  calls: {paris: 0, rennes: 88}
  fareEur: 29
  isPassCovered: true
  reservationEur: 10
  isApproximate: true

- id: paris-colmar-train
  mode: train
  operatorId: sncf
  service: TGV INOUI
  calls: {paris: 0, strasbourg: 107, colmar: 142}
  fareEur: 75
  isPassCovered: true
  reservationEur: 10
  isApproximate: true

- id: paris-annecy-train
  mode: train
  operatorId: sncf
  service: TGV INOUI
  calls: {paris: 0, annecy: 224}
  fareEur: 70
  isPassCovered: true
  reservationEur: 10
  isApproximate: true

- id: strasbourg-marseille-train
  mode: train
  operatorId: sncf
  service: TGV INOUI
  calls:
    strasbourg: 0
    colmar: 30
    dijon: 130
    lyon: 226
    avignon: 297
    aix-en-provence: 320
    marseille: 335
  fareEur: 105
  isPassCovered: true
  reservationEur: 10
  isApproximate: true

- id: lille-marseille-train
  mode: train
  operatorId: sncf
  service: TGV INOUI
  calls: {lille: 0, lyon: 180, avignon: 250, aix-en-provence: 272, marseille: 288}
  fareEur: 90
  isPassCovered: true
  reservationEur: 10
  isApproximate: true

- id: lille-bordeaux-train
  mode: train
  operatorId: sncf
  service: TGV INOUI
  calls: {lille: 0, tours: 175, bordeaux: 285}
  fareEur: 95
  isPassCovered: true
  reservationEur: 10
  isApproximate: true

- id: strasbourg-bordeaux-train
  mode: train
  operatorId: sncf
  service: TGV INOUI
  calls: {strasbourg: 0, tours: 240, bordeaux: 345}
  fareEur: 95
  isPassCovered: true
  reservationEur: 10
  isApproximate: true

- id: lyon-nantes-train
  mode: train
  operatorId: sncf
  service: TGV INOUI
  calls: {lyon: 0, tours: 180, angers: 232, nantes: 272}
  fareEur: 85
  isPassCovered: true
  reservationEur: 10
  isApproximate: true

- id: lyon-bordeaux-train
  mode: train
  operatorId: sncf
  service: TGV INOUI
  calls: {lyon: 0, bordeaux: 315}
  fareEur: 95
  isPassCovered: true
  reservationEur: 20
  changeAt: [Massy TGV]
  isApproximate: true

- id: paris-toulouse-train
  mode: train
  operatorId: sncf
  service: Intercités
  calls: {paris: 0, toulouse: 405}
  fareEur: 55
  isPassCovered: true
  reservationEur: 10
  isApproximate: true

- id: marseille-aix-en-provence-train
  mode: train
  operatorId: sncf
  service: TER
  calls: {marseille: 0, aix-en-provence: 40}
  fareEur: 9
  isPassCovered: true
  isApproximate: true

- id: strasbourg-basel-train
  mode: train
  operatorId: sncf
  service: TER
  calls: {strasbourg: 0, colmar: 31, basel: 78}
  fareEur: 32
  isPassCovered: true
  isApproximate: true

- id: lyon-annecy-train
  mode: train
  operatorId: sncf
  service: TER
  calls: {lyon: 0, annecy: 118}
  fareEur: 30
  isPassCovered: true
  isApproximate: true

- id: lyon-geneva-train
  mode: train
  operatorId: sncf
  service: TER
  calls: {lyon: 0, geneva: 113}
  fareEur: 31
  isPassCovered: true
  isApproximate: true

- id: annecy-chamonix-train
  mode: train
  operatorId: sncf
  service: TER
  calls: {annecy: 0, chamonix: 150}
  fareEur: 25
  isPassCovered: true
  changeAt: [Saint-Gervais]
  isApproximate: true

- id: lyon-chamonix-train
  mode: train
  operatorId: sncf
  service: TER
  calls: {lyon: 0, chamonix: 240}
  fareEur: 46
  isPassCovered: true
  changeAt: [Bellegarde, Saint-Gervais]
  isApproximate: true

- id: paris-chamonix-train
  mode: train
  operatorId: sncf
  service: TGV INOUI + TER
  calls: {paris: 0, chamonix: 345}
  fareEur: 90
  isPassCovered: true
  reservationEur: 10
  changeAt: [Bellegarde, Saint-Gervais]
  isApproximate: true

- id: geneva-annecy-train
  mode: train
  operatorId: sncf
  service: Léman Express
  calls: {geneva: 0, annecy: 88}
  fareEur: 17
  isPassCovered: true
  isApproximate: true

- id: paris-mont-saint-michel-train
  mode: train
  operatorId: sncf
  service: TGV INOUI + coach
  calls: {paris: 0, mont-saint-michel: 185}
  passesThrough: [rennes]
  fareEur: 80
  changeAt: [Rennes]
  isApproximate: true

- id: paris-mont-saint-michel-bus
  mode: bus
  operatorId: flixbus
  calls: {paris: 0, mont-saint-michel: 300}
  fareEur: 30
  isApproximate: true

- id: geneva-annecy-bus
  mode: bus
  operatorId: flixbus
  calls: {geneva: 0, annecy: 55}
  fareEur: 12
  isApproximate: true

- id: geneva-chamonix-bus
  mode: bus
  operatorId: swiss-tours
  calls: {geneva: 0, chamonix: 80}
  fareEur: 25
  isApproximate: true

- id: lyon-chamonix-bus
  mode: bus
  operatorId: flixbus
  calls: {lyon: 0, annecy: 115, chamonix: 220}
  fareEur: 22
  isApproximate: true

- id: aix-en-provence-nice-bus
  mode: bus
  operatorId: flixbus
  calls: {aix-en-provence: 0, nice: 140}
  fareEur: 20
  isApproximate: true

- id: chamonix-milan-bus
  mode: bus
  operatorId: flixbus
  calls: {chamonix: 0, aosta: 90, milan: 235}
  fareEur: 28
  isApproximate: true

- id: lyon-turin-bus
  mode: bus
  operatorId: flixbus
  calls: {lyon: 0, turin: 265}
  fareEur: 28
  isApproximate: true

- id: nice-milan-bus
  mode: bus
  operatorId: flixbus
  calls: {nice: 0, genoa: 175, milan: 300}
  fareEur: 22
  isApproximate: true

- id: nice-turin-bus
  mode: bus
  operatorId: flixbus
  calls: {nice: 0, turin: 225}
  fareEur: 22
  isApproximate: true

- id: paris-lausanne-train
  mode: train
  operatorId: tgv-lyria
  service: TGV Lyria
  calls: {paris: 0, geneva: 193, lausanne: 237}
  fareEur: 95
  isPassCovered: true
  reservationEur: 29
  isApproximate: true

- id: paris-lausanne-train-via-dijon
  mode: train
  operatorId: tgv-lyria
  service: TGV Lyria
  calls: {paris: 0, dijon: 95, lausanne: 221}
  fareEur: 95
  isPassCovered: true
  reservationEur: 29
  isApproximate: true

- id: paris-zurich-train
  mode: train
  operatorId: tgv-lyria
  service: TGV Lyria
  calls: {paris: 0, dijon: 95, basel: 184, zurich: 244}
  fareEur: 110
  isPassCovered: true
  reservationEur: 29
  isApproximate: true

- id: paris-interlaken-train
  mode: train
  operatorId: tgv-lyria
  service: TGV Lyria + InterCity
  calls: {paris: 0, interlaken: 320}
  passesThrough: [basel, bern, thun, spiez]
  fareEur: 135
  isPassCovered: true
  reservationEur: 29
  changeAt: [Basel SBB]
  isApproximate: true

- id: paris-milan-train
  mode: train
  operatorId: sncf
  service: TGV INOUI
  calls: {paris: 0, turin: 338, milan: 414}
  fareEur: 80
  isPassCovered: true
  reservationEur: 31

- id: paris-milan-train-via-lyon
  mode: train
  operatorId: trenitalia
  service: Frecciarossa
  calls: {paris: 0, lyon: 120, turin: 350, milan: 410}
  fareEur: 79

- id: paris-barcelona-train
  mode: train
  operatorId: sncf
  service: TGV INOUI
  calls: {paris: 0, nimes: 180, montpellier: 210, figueres: 345, girona: 365, barcelona: 408}
  fareEur: 110
  isPassCovered: true
  reservationEur: 35
  isApproximate: true

- id: lyon-barcelona-train
  mode: train
  operatorId: renfe
  service: AVE
  calls: {lyon: 0, nimes: 85, montpellier: 115, figueres: 240, girona: 257, barcelona: 299}
  fareEur: 69
  isPassCovered: true
  reservationEur: 10

- id: marseille-madrid-train
  mode: train
  operatorId: renfe
  service: AVE
  calls:
    marseille: 0
    aix-en-provence: 14
    avignon: 38
    nimes: 65
    montpellier: 95
    figueres: 215
    girona: 232
    barcelona: 274
    zaragoza: 375
    madrid: 460
  fareEur: 99
  isPassCovered: true
  reservationEur: 10

- id: toulouse-barcelona-train
  mode: train
  operatorId: sncf
  service: TER + AVE
  calls: {toulouse: 0, barcelona: 219}
  fareEur: 65
  isPassCovered: true
  reservationEur: 10
  changeAt: [Narbonne]

- id: bordeaux-san-sebastian-train
  mode: train
  operatorId: sncf
  service: TER + Euskotren
  calls: {bordeaux: 0, san-sebastian: 210}
  fareEur: 45
  changeAt: [Hendaye]
  isApproximate: true

- id: bordeaux-bilbao-bus
  mode: bus
  operatorId: flixbus
  calls: {bordeaux: 0, bayonne: 135, san-sebastian: 200, bilbao: 285}
  fareEur: 28
  isApproximate: true

- id: paris-frankfurt-train
  mode: train
  operatorId: db
  service: ICE + TGV
  calls: {paris: 0, strasbourg: 106, frankfurt: 225}
  fareEur: 90
  isPassCovered: true
  reservationEur: 19
  isApproximate: true

- id: paris-munich-train
  mode: train
  operatorId: db
  service: ICE + TGV
  calls: {paris: 0, strasbourg: 106, stuttgart: 190, ulm: 250, augsburg: 300, munich: 337}
  fareEur: 110
  isPassCovered: true
  reservationEur: 19
  isApproximate: true

- id: paris-berlin-train
  mode: train
  operatorId: db
  service: ICE
  calls: {paris: 0, strasbourg: 106, frankfurt: 232, berlin: 485}
  fareEur: 110
  isPassCovered: true
  reservationEur: 19
  isApproximate: true

- id: frankfurt-marseille-train
  mode: train
  operatorId: sncf
  service: TGV INOUI
  calls:
    frankfurt: 0
    baden-baden: 92
    strasbourg: 125
    lyon: 355
    avignon: 428
    aix-en-provence: 450
    marseille: 468
  fareEur: 130
  isPassCovered: true
  reservationEur: 19

- id: paris-heidelberg-train
  mode: train
  operatorId: db
  service: ICE + S-Bahn
  calls: {paris: 0, heidelberg: 205}
  fareEur: 90
  isPassCovered: true
  reservationEur: 19
  changeAt: [Mannheim]
  isApproximate: true

- id: brussels-marseille-train
  mode: train
  operatorId: sncf
  service: TGV INOUI
  calls: {brussels: 0, lille: 35, lyon: 220, avignon: 292, aix-en-provence: 315, marseille: 333}
  fareEur: 120
  isPassCovered: true
  reservationEur: 20

- id: brussels-strasbourg-train
  mode: train
  operatorId: sncf
  service: TGV INOUI
  calls: {brussels: 0, lille: 35, strasbourg: 225}
  fareEur: 80
  isPassCovered: true
  reservationEur: 20
  isApproximate: true

- id: strasbourg-luxembourg-train
  mode: train
  operatorId: sncf
  service: TER
  calls: {strasbourg: 0, metz: 80, luxembourg: 135}
  fareEur: 45
  isPassCovered: true
  isApproximate: true

- id: bordeaux-barcelona-train
  mode: train
  operatorId: sncf
  service: Intercités + AVE
  calls: {bordeaux: 0, barcelona: 385}
  fareEur: 95
  isPassCovered: true
  reservationEur: 20
  changeAt: [Narbonne]

- id: reims-nancy-train
  mode: train
  operatorId: sncf
  service: TGV INOUI + TER
  calls: {reims: 0, nancy: 95}
  fareEur: 40
  isPassCovered: true
  reservationEur: 10
  changeAt: [Champagne-Ardenne TGV]
  isApproximate: true

- id: annecy-turin-train
  mode: train
  operatorId: sncf
  service: TER + TGV INOUI
  calls: {annecy: 0, turin: 230}
  fareEur: 55
  isPassCovered: true
  reservationEur: 31
  changeAt: [Chambéry]
  isApproximate: true

- id: geneva-turin-bus
  mode: bus
  operatorId: flixbus
  calls: {geneva: 0, turin: 255}
  fareEur: 28
  isApproximate: true
