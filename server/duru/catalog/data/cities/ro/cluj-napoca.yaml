id: cluj-napoca
name: Cluj-Napoca
nameKo: 클루지나포카
localName: Cluj-Napoca
aliases: [클루지, 클루즈나포카]
country: RO
area: eastern
lat: 46.7699
lng: 23.5899
timezone: Europe/Bucharest
rank: 350
nights: {min: 1, usual: 2, max: 3}
bestMonths: [5, 6, 8, 9]
suits: [solo, friends]
tastes: [nightlife, art, history]
scene: cathedral
palette: noon
description:
  en: Transylvania's student capital is full of cafés and festivals. At Turda, a Ferris wheel turns inside a salt mine.
  ko: 카페와 축제가 끊이지 않는 트란실바니아의 대학 도시예요. 근교 소금 광산엔 관람차가 있어요.
activities:
  - {en: Turda Salt Mine, ko: 투르다 소금 광산}
  - {en: Union Square, ko: 통일 광장}
  - {en: Café scene, ko: 카페 투어}
nearby:
  - {name: Turda, nameKo: 투르다, lat: 46.5667, lng: 23.7833, travelMinutes: 40}
connections:
  - id: sighisoara-cluj-napoca-train
    mode: train
    operatorId: cfr
    service: IR
    calls: {sighisoara: 0, cluj-napoca: 220}
    fareEur: 15
    isPassCovered: true
    reservationEur: 1
    isApproximate: true
  - id: sibiu-cluj-napoca-bus
    mode: bus
    operatorId: fany
    calls: {sibiu: 0, cluj-napoca: 180}
    fareEur: 14
    isApproximate: true
  - id: budapest-cluj-napoca-train
    mode: train
    operatorId: mav
    service: IC
    calls: {budapest: 0, cluj-napoca: 450}
    fareEur: 25
    isPassCovered: true
    reservationEur: 3
    isApproximate: true
  - id: munich-cluj-napoca-flight
    mode: flight
    operatorId: lufthansa
    calls: {munich: 0, cluj-napoca: 105}
    fareEur: 150
    isApproximate: true
