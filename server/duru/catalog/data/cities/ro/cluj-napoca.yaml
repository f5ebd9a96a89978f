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
places:
  - id: st-michaels-church
    name: St Michael's Church
    nameKo: 성 미하이 성당
    kind: church
    lat: 46.77
    lng: 23.58972
    visitMinutes: 30
    description: {en: "Gothic, behind King Matthias's statue", ko: "마차시 왕 동상 뒤의 고딕 성당"}
  - id: turda-salt-mine
    name: Turda Salt Mine
    nameKo: 투르다 소금 광산
    kind: landmark
    lat: 46.5877
    lng: 23.7874
    visitMinutes: 240
    isExcursion: true
    description: {en: "Rowing boats 112 m underground", ko: "지하 112m 호수의 보트"}
  - id: botanical-garden
    name: Botanical Garden
    nameKo: 클루지 식물원
    kind: park
    lat: 46.7603
    lng: 23.5867
    visitMinutes: 75
    description: {en: "Hillside glasshouses and a Japanese garden", ko: "언덕의 온실과 일본 정원"}
  - id: dormition-cathedral
    name: Dormition Cathedral
    nameKo: 정교회 대성당
    kind: church
    lat: 46.77197
    lng: 23.59604
    visitMinutes: 20
    description: {en: "A tall dome ringed with columns", ko: "기둥을 두른 높은 돔"}
  - id: roata
    name: Roata
    nameKo: 로아타
    kind: restaurant
    lat: 46.77034
    lng: 23.58409
    visitMinutes: 75
    description: {en: "Transylvanian stews in clay dishes", ko: "질그릇에 담은 향토 스튜"}
  - id: eroilor-boulevard
    name: Eroilor Boulevard
    nameKo: 에로일로르 거리
    kind: shoppingStreet
    lat: 46.7694
    lng: 23.5917
    visitMinutes: 30
    description: {en: "Shops and terraces between two squares", ko: "두 광장을 잇는 상점 거리"}
