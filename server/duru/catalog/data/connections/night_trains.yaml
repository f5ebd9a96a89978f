- id: vienna-zurich-night-train
  mode: nightTrain
  operatorId: oebb
  service: Nightjet
  calls: {vienna: 0, linz: 85, salzburg: 250, zurich: 647}
  fareEur: 98
  isPassCovered: true
  reservationEur: 34.9
  isOvernight: true

- id: vienna-venice-night-train
  mode: nightTrain
  operatorId: oebb
  service: Nightjet
  calls: {vienna: 0, venice: 655}
  fareEur: 85
  isPassCovered: true
  reservationEur: 34.9
  isOvernight: true

- id: stuttgart-venice-night-train
  mode: nightTrain
  operatorId: oebb
  service: Nightjet
  calls: {stuttgart: 0, munich: 200, venice: 693}
  fareEur: 85
  isPassCovered: true
  reservationEur: 34.9
  isOvernight: true

- id: vienna-rome-night-train
  mode: nightTrain
  operatorId: oebb
  service: Nightjet
  calls: {vienna: 0, bologna: 600, florence: 665, rome: 840}
  fareEur: 90
  isPassCovered: true
  reservationEur: 44.9
  isOvernight: true

- id: munich-rome-night-train
  mode: nightTrain
  operatorId: oebb
  service: Nightjet
  calls: {munich: 0, salzburg: 105, bologna: 540, florence: 605, rome: 780}
  fareEur: 90
  isPassCovered: true
  reservationEur: 44.9
  isOvernight: true

- id: berlin-vienna-night-train
  mode: nightTrain
  operatorId: oebb
  service: Nightjet
  calls: {berlin: 0, vienna: 610}
  fareEur: 70
  isPassCovered: true
  reservationEur: 34.9
  isOvernight: true

- id: amsterdam-vienna-night-train
  mode: nightTrain
  operatorId: oebb
  service: Nightjet
  calls: {amsterdam: 0, utrecht: 30, linz: 830, vienna: 935}
  fareEur: 100
  isPassCovered: true
  reservationEur: 44.9
  isOvernight: true

- id: amsterdam-innsbruck-night-train
  mode: nightTrain
  operatorId: oebb
  service: Nightjet
  calls: {amsterdam: 0, utrecht: 30, munich: 690, innsbruck: 793}
  fareEur: 90
  isPassCovered: true
  reservationEur: 44.9
  isOvernight: true

- id: hamburg-innsbruck-night-train
  mode: nightTrain
  operatorId: oebb
  service: Nightjet
  calls: {hamburg: 0, hanover: 110, munich: 610, innsbruck: 740}
  fareEur: 90
  isPassCovered: true
  reservationEur: 44.9
  isOvernight: true

- id: hamburg-vienna-night-train
  mode: nightTrain
  operatorId: oebb
  service: Nightjet
  calls: {hamburg: 0, hanover: 110, linz: 725, vienna: 830}
  fareEur: 80
  isPassCovered: true
  reservationEur: 44.9
  isOvernight: true

- id: hamburg-zurich-night-train
  mode: nightTrain
  operatorId: oebb
  service: Nightjet
  calls: {hamburg: 0, basel: 594, zurich: 684}
  fareEur: 90
  isPassCovered: true
  reservationEur: 44.9
  isOvernight: true

- id: berlin-zurich-night-train
  mode: nightTrain
  operatorId: oebb
  service: Nightjet
  calls: {berlin: 0, leipzig: 100, basel: 610, zurich: 683}
  fareEur: 70
  isPassCovered: true
  reservationEur: 34.9
  isOvernight: true

- id: amsterdam-zurich-night-train
  mode: nightTrain
  operatorId: oebb
  service: Nightjet
  calls: {amsterdam: 0, utrecht: 30, basel: 594, zurich: 672}
  fareEur: 85
  isPassCovered: true
  reservationEur: 34.9
  isOvernight: true

- id: brussels-vienna-night-train
  mode: nightTrain
  operatorId: oebb
  service: Nightjet
  calls: {brussels: 0, cologne: 175, vienna: 915}
  fareEur: 85
  isPassCovered: true
  reservationEur: 34.9
  isOvernight: true

- id: graz-zurich-night-train
  mode: nightTrain
  operatorId: oebb
  service: Nightjet
  calls: {graz: 0, zurich: 700}
  fareEur: 65
  isPassCovered: true
  reservationEur: 34.9
  isOvernight: true

- id: krakow-vienna-night-train
  mode: nightTrain
  operatorId: oebb
  service: EuroNight
  calls: {krakow: 0, vienna: 492}
  fareEur: 65
  isPassCovered: true
  reservationEur: 34.9
  isOvernight: true

- id: budapest-zurich-night-train
  mode: nightTrain
  operatorId: mav
  service: EuroNight
  calls: {budapest: 0, zurich: 730}
  fareEur: 78
  isPassCovered: true
  reservationEur: 34.9
  isOvernight: true

- id: budapest-stuttgart-night-train
  mode: nightTrain
  operatorId: mav
  service: EuroNight
  calls: {budapest: 0, munich: 575, stuttgart: 728}
  fareEur: 70
  isPassCovered: true
  reservationEur: 34.9
  isOvernight: true

- id: budapest-berlin-night-train
  mode: nightTrain
  operatorId: mav
  service: EuroNight
  calls: {budapest: 0, bratislava: 150, berlin: 731}
  fareEur: 70
  isPassCovered: true
  reservationEur: 34.9
  isOvernight: true

- id: budapest-warsaw-night-train
  mode: nightTrain
  operatorId: mav
  service: EuroNight
  calls: {budapest: 0, krakow: 600, warsaw: 765}
  fareEur: 60
  isPassCovered: true
  reservationEur: 24.9
  isOvernight: true

- id: budapest-split-night-train
  mode: nightTrain
  operatorId: mav
  service: Adria
  calls: {budapest: 0, split: 897}
  fareEur: 60
  isPassCovered: true
  reservationEur: 24.9
  isOvernight: true
  months: [6, 7, 8, 9]

- id: budapest-bucharest-night-train-via-brasov
  mode: nightTrain
  operatorId: mav
  service: Ister
  calls: {budapest: 0, brasov: 800, bucharest: 960}
  fareEur: 55
  isPassCovered: true
  reservationEur: 24.9
  isOvernight: true

- id: prague-zurich-night-train
  mode: nightTrain
  operatorId: cd
  service: EuroNight
  calls: {prague: 0, dresden: 150, basel: 730, zurich: 806}
  fareEur: 75
  isPassCovered: true
  reservationEur: 34.9
  isOvernight: true

- id: prague-warsaw-night-train
  mode: nightTrain
  operatorId: pkp-intercity
  service: EuroNight
  calls: {prague: 0, warsaw: 599}
  fareEur: 55
  isPassCovered: true
  reservationEur: 24.9
  isOvernight: true

- id: munich-warsaw-night-train
  mode: nightTrain
  operatorId: pkp-intercity
  service: EuroNight
  calls: {munich: 0, salzburg: 100, vienna: 300, warsaw: 820}
  fareEur: 70
  isPassCovered: true
  reservationEur: 34.9
  isOvernight: true

- id: zagreb-stuttgart-night-train
  mode: nightTrain
  operatorId: hzpp
  service: EuroNight
  calls: {zagreb: 0, ljubljana: 135, munich: 590, stuttgart: 784}
  fareEur: 70
  isPassCovered: true
  reservationEur: 34.9
  isOvernight: true

- id: zagreb-zurich-night-train
  mode: nightTrain
  operatorId: hzpp
  service: EuroNight
  calls: {zagreb: 0, ljubljana: 135, zurich: 821}
  fareEur: 75
  isPassCovered: true
  reservationEur: 34.9
  isOvernight: true

- id: zagreb-split-night-train
  mode: nightTrain
  operatorId: hzpp
  calls: {zagreb: 0, split: 524}
  fareEur: 35
  isPassCovered: true
  reservationEur: 15
  isOvernight: true
  months: [5, 6, 7, 8, 9]

- id: vienna-split-night-train
  mode: nightTrain
  operatorId: zssk
  service: EuroNight
  calls: {vienna: 0, split: 907}
  fareEur: 70
  isPassCovered: true
  reservationEur: 34.9
  isOvernight: true
  months: [5, 6, 7, 8, 9]

- id: brussels-prague-night-train
  mode: nightTrain
  operatorId: european-sleeper
  calls:
    brussels: 0
    antwerp: 45
    rotterdam: 120
    amsterdam: 195
    berlin: 660
    dresden: 790
    prague: 923
  fareEur: 100
  isPassCovered: true
  reservationEur: 59
  isOvernight: true

- id: berlin-stockholm-night-train
  mode: nightTrain
  operatorId: sj
  service: EuroNight
  calls: {berlin: 0, hamburg: 205, stockholm: 928}
  fareEur: 100
  isPassCovered: true
  reservationEur: 39
  isOvernight: true

- id: oslo-bergen-night-train
  mode: nightTrain
  operatorId: vy
  calls: {oslo: 0, bergen: 440}
  fareEur: 130
  isPassCovered: true
  reservationEur: 95
  isOvernight: true

- id: helsinki-rovaniemi-night-train
  mode: nightTrain
  operatorId: vr
  service: Santa Claus Express
  calls: {helsinki: 0, tampere: 150, rovaniemi: 710}
  fareEur: 110
  isPassCovered: true
  reservationEur: 49
  isOvernight: true

- id: london-edinburgh-night-train
  mode: nightTrain
  operatorId: caledonian-sleeper
  calls: {london: 0, edinburgh: 455}
  fareEur: 240
  isPassCovered: true
  reservationEur: 190
  isOvernight: true

- id: paris-nice-night-train
  mode: nightTrain
  operatorId: sncf
  service: Intercités de nuit
  calls: {paris: 0, cannes: 665, nice: 704}
  fareEur: 60
  isPassCovered: true
  reservationEur: 20
  isOvernight: true

- id: rome-bolzano-night-train
  mode: nightTrain
  operatorId: trenitalia
  service: Intercity Notte
  calls: {rome: 0, bolzano: 516}
  fareEur: 60
  isPassCovered: true
  reservationEur: 34
  isOvernight: true

- id: rome-trieste-night-train
  mode: nightTrain
  operatorId: trenitalia
  service: Intercity Notte
  calls: {rome: 0, venice: 520, trieste: 680}
  fareEur: 60
  isPassCovered: true
  reservationEur: 34
  isOvernight: true

- id: turin-salerno-night-train
  mode: nightTrain
  operatorId: trenitalia
  service: Intercity Notte
  calls: {turin: 0, naples: 690, salerno: 747}
  fareEur: 65
  isPassCovered: true
  reservationEur: 34
  isOvernight: true

- id: paris-berlin-night-train
  mode: nightTrain
  operatorId: european-sleeper
  calls: {paris: 0, berlin: 1091}
  fareEur: 100
  isPassCovered: true
  reservationEur: 59
  isOvernight: true

- id: brussels-milan-night-train
  mode: nightTrain
  operatorId: european-sleeper
  calls: {brussels: 0, milan: 1054}
  fareEur: 100
  isPassCovered: true
  reservationEur: 59
  isOvernight: true
