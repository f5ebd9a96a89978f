- id: vienna-salzburg-train
  mode: train
  operatorId: westbahn
  service: WESTbahn
  calls: {vienna: 0, linz: 76, salzburg: 148}
  fareEur: 39
  isPassCovered: true
  isApproximate: true

- id: vienna-innsbruck-train
  mode: train
  operatorId: oebb
  service: Railjet
  calls: {vienna: 0, linz: 75, salzburg: 145, innsbruck: 255}
  fareEur: 75
  isPassCovered: true
  isApproximate: true

- id: vienna-venice-train
  mode: train
  operatorId: oebb
  service: Railjet
  calls: {vienna: 0, graz: 156, klagenfurt: 200, venice: 430}
  fareEur: 70
  isPassCovered: true
  reservationEur: 10
  isApproximate: true

- id: munich-venice-train
  mode: train
  operatorId: oebb
  service: Railjet
  calls:
    munich: 0
    innsbruck: 104
    bressanone: 203
    bolzano: 233
    trento: 268
    verona: 324
    padua: 372
    venice: 410
  fareEur: 75
  isPassCovered: true
  reservationEur: 10
  isApproximate: true

- id: munich-bologna-train
  mode: train
  operatorId: oebb
  service: Railjet
  calls: {munich: 0, innsbruck: 104, bolzano: 233, trento: 268, verona: 324, bologna: 395}
  fareEur: 80
  isPassCovered: true
  reservationEur: 10
  isApproximate: true

- id: salzburg-hallstatt-train
  mode: train
  operatorId: oebb
  service: Railjet + Regionalexpress
  calls: {salzburg: 0, hallstatt: 145}
  passesThrough: [gmunden, bad-ischl]
  fareEur: 32
  isPassCovered: true
  changeAt: [Attnang-Puchheim, Hallstatt Bahnhof (ferry)]
  isApproximate: true

- id: vienna-hallstatt-train
  mode: train
  operatorId: oebb
  service: Railjet + Regionalexpress
  calls: {vienna: 0, hallstatt: 220}
  passesThrough: [linz, gmunden, bad-ischl]
  fareEur: 52
  isPassCovered: true
  changeAt: [Attnang-Puchheim, Hallstatt Bahnhof (ferry)]
  isApproximate: true

- id: linz-hallstatt-train
  mode: train
  operatorId: oebb
  service: Railjet + Regionalexpress
  calls: {linz: 0, hallstatt: 135}
  fareEur: 28
  isPassCovered: true
  changeAt: [Attnang-Puchheim, Hallstatt Bahnhof (ferry)]
  isApproximate: true

- id: salzburg-hallstatt-bus
  mode: bus
  operatorId: postbus
  service: Bus 150
  calls: {salzburg: 0, hallstatt: 140}
  fareEur: 18
  changeAt: [Bad Ischl]
  isApproximate: true

- id: cesky-krumlov-hallstatt-bus
  mode: bus
  operatorId: ck-shuttle
  service: Shared shuttle
  calls: {cesky-krumlov: 0, hallstatt: 180}
  fareEur: 45
  isApproximate: true

- id: cesky-krumlov-salzburg-bus
  mode: bus
  operatorId: ck-shuttle
  service: Shared shuttle
  calls: {cesky-krumlov: 0, salzburg: 180}
  fareEur: 45
  isApproximate: true

- id: cesky-krumlov-vienna-bus
  mode: bus
  operatorId: ck-shuttle
  service: Shared shuttle
  calls: {cesky-krumlov: 0, vienna: 195}
  fareEur: 45
  isApproximate: true

- id: prague-cesky-krumlov-train
  mode: train
  operatorId: cd
  service: InterCity
  calls: {prague: 0, ceske-budejovice: 100, cesky-krumlov: 162}
  fareEur: 15
  isPassCovered: true
  isApproximate: true

- id: prague-salzburg-train
  mode: train
  operatorId: cd
  service: EuroCity + Railjet
  calls: {prague: 0, salzburg: 325}
  passesThrough: [ceske-budejovice, linz]
  fareEur: 45
  isPassCovered: true
  changeAt: [Linz]
  isApproximate: true

- id: prague-budapest-train
  mode: train
  operatorId: cd
  service: EuroCity
  calls: {prague: 0, brno: 152, bratislava: 255, budapest: 405}
  fareEur: 40
  isPassCovered: true

- id: hamburg-prague-train
  mode: train
  operatorId: cd
  service: Railjet
  calls: {hamburg: 0, berlin: 118, dresden: 222, bad-schandau: 250, prague: 360}
  fareEur: 60
  isPassCovered: true

- id: prague-olomouc-train
  mode: train
  operatorId: cd
  service: Pendolino
  calls: {prague: 0, olomouc: 128}
  fareEur: 15
  isPassCovered: true
  isApproximate: true

- id: vienna-bratislava-train
  mode: train
  operatorId: oebb
  service: Regionalexpress
  calls: {vienna: 0, bratislava: 58}
  fareEur: 12
  isPassCovered: true
  isApproximate: true

- id: vienna-budapest-bus
  mode: bus
  operatorId: flixbus
  calls: {vienna: 0, budapest: 170}
  fareEur: 15
  isApproximate: true

- id: vienna-ljubljana-train
  mode: train
  operatorId: oebb
  service: EuroCity
  calls: {vienna: 0, graz: 156, maribor: 210, ljubljana: 340}
  fareEur: 45
  isPassCovered: true

- id: munich-zagreb-train
  mode: train
  operatorId: oebb
  service: EuroCity
  calls: {munich: 0, salzburg: 100, bled: 312, ljubljana: 353, zagreb: 495}
  fareEur: 55
  isPassCovered: true

- id: vienna-zagreb-bus
  mode: bus
  operatorId: flixbus
  calls: {vienna: 0, graz: 145, zagreb: 305}
  fareEur: 25
  isApproximate: true

- id: vienna-ljubljana-bus
  mode: bus
  operatorId: flixbus
  calls: {vienna: 0, graz: 145, maribor: 205, ljubljana: 310}
  fareEur: 25
  isApproximate: true

- id: budapest-zagreb-train
  mode: train
  operatorId: mav
  service: InterCity
  calls: {budapest: 0, zagreb: 384}
  fareEur: 30
  isPassCovered: true

- id: budapest-ljubljana-train
  mode: train
  operatorId: mav
  service: InterCity
  calls: {budapest: 0, ljubljana: 455}
  fareEur: 30
  isPassCovered: true
  isApproximate: true

- id: budapest-zagreb-bus
  mode: bus
  operatorId: flixbus
  calls: {budapest: 0, zagreb: 265}
  fareEur: 22
  isApproximate: true

- id: budapest-ljubljana-bus
  mode: bus
  operatorId: flixbus
  calls: {budapest: 0, ljubljana: 370}
  fareEur: 28
  isApproximate: true

- id: berlin-krakow-train
  mode: train
  operatorId: pkp-intercity
  service: EuroCity
  calls: {berlin: 0, wroclaw: 239, krakow: 415}
  fareEur: 45
  isPassCovered: true
  reservationEur: 1

- id: leipzig-krakow-train
  mode: train
  operatorId: pkp-intercity
  service: EuroCity
  calls: {leipzig: 0, wroclaw: 211, krakow: 425}
  fareEur: 40
  isPassCovered: true
  reservationEur: 1

- id: dresden-wroclaw-train
  mode: train
  operatorId: db
  service: Regional-Express
  calls: {dresden: 0, wroclaw: 200}
  fareEur: 30
  isPassCovered: true
  changeAt: [Zgorzelec]

- id: warsaw-wroclaw-train
  mode: train
  operatorId: pkp-intercity
  service: Express InterCity Premium
  calls: {warsaw: 0, wroclaw: 220}
  fareEur: 38
  isPassCovered: true
  reservationEur: 10

- id: wroclaw-poznan-train
  mode: train
  operatorId: pkp-intercity
  service: InterCity
  calls: {wroclaw: 0, poznan: 80}
  fareEur: 17
  isPassCovered: true
  reservationEur: 1

- id: poznan-krakow-train
  mode: train
  operatorId: pkp-intercity
  service: InterCity
  calls: {poznan: 0, krakow: 275}
  fareEur: 22
  isPassCovered: true
  reservationEur: 1

- id: vienna-warsaw-train
  mode: train
  operatorId: pkp-intercity
  service: EuroCity
  calls: {vienna: 0, warsaw: 445}
  fareEur: 45
  isPassCovered: true
  reservationEur: 3

- id: vienna-krakow-train
  mode: train
  operatorId: pkp-intercity
  service: EuroCity
  calls: {vienna: 0, krakow: 335}
  fareEur: 40
  isPassCovered: true
  reservationEur: 3
  isApproximate: true

- id: vienna-wroclaw-train
  mode: train
  operatorId: pkp-intercity
  service: EuroCity
  calls: {vienna: 0, wroclaw: 316}
  fareEur: 40
  isPassCovered: true
  reservationEur: 3

- id: prague-warsaw-train
  mode: train
  operatorId: pkp-intercity
  service: EuroCity
  calls: {prague: 0, olomouc: 135, warsaw: 486}
  fareEur: 40
  isPassCovered: true
  reservationEur: 3

- id: prague-krakow-train
  mode: train
  operatorId: pkp-intercity
  service: EuroCity
  calls: {prague: 0, olomouc: 135, krakow: 370}
  fareEur: 35
  isPassCovered: true
  reservationEur: 3
  isApproximate: true

- id: prague-gdansk-train
  mode: train
  operatorId: pkp-intercity
  service: Baltic Express
  calls: {prague: 0, wroclaw: 240, poznan: 335, gdansk: 510}
  fareEur: 45
  isPassCovered: true
  reservationEur: 3
  isApproximate: true

- id: budapest-warsaw-train
  mode: train
  operatorId: pkp-intercity
  service: EuroCity
  calls: {budapest: 0, bratislava: 148, warsaw: 620}
  fareEur: 55
  isPassCovered: true
  reservationEur: 3

- id: bratislava-krakow-train
  mode: train
  operatorId: pkp-intercity
  service: EuroCity
  calls: {bratislava: 0, krakow: 345}
  fareEur: 45
  isPassCovered: true
  reservationEur: 3
  changeAt: [Břeclav]

- id: budapest-krakow-bus
  mode: bus
  operatorId: flixbus
  calls: {budapest: 0, krakow: 410}
  fareEur: 25
  isApproximate: true

- id: budapest-bucharest-train
  mode: train
  operatorId: mav
  service: InterCity
  calls: {budapest: 0, sighisoara: 640, brasov: 780, sinaia: 845, bucharest: 940}
  fareEur: 40
  isPassCovered: true
  reservationEur: 3
  isApproximate: true

- id: salzburg-venice-train
  mode: train
  operatorId: oebb
  service: Railjet
  calls: {salzburg: 0, venice: 365}
  passesThrough: [bad-gastein, treviso]
  fareEur: 60
  isPassCovered: true
  reservationEur: 10
  changeAt: [Villach]
  isApproximate: true
