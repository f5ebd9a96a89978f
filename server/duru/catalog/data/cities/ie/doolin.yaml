id: doolin
name: Doolin
nameKo: 둘린
localName: Doolin
aliases: [모허 절벽, Cliffs of Moher]
country: IE
area: western
lat: 53.016
lng: -9.378
timezone: Europe/Dublin
rank: 250
nights: {min: 0, usual: 1, max: 2}
bestMonths: [5, 6, 7, 8, 9]
suits: [solo, couple, friends]
tastes: [nature, villages]
scene: cliffs
palette: sunset
description:
  en: A scatter of cottages is famous for its fiddlers. The Cliffs of Moher rise just south.
  ko: 전통 음악으로 이름난 작은 바닷가 마을이에요. 바로 남쪽에 모허 절벽이 솟아 있어요.
activities:
  - {en: Cliffs of Moher, ko: 모허 절벽}
  - {en: Traditional music, ko: 전통 음악}
nearby:
  - {name: Inisheer, nameKo: 이니시어섬, lat: 53.058, lng: -9.527, travelMinutes: 25}
connections:
  - id: galway-doolin-bus
    mode: bus
    operatorId: bus-eireann
    calls: {galway: 0, doolin: 125}
    fareEur: 16
    isApproximate: true
places:
  - id: cliffs-of-moher
    name: Cliffs of Moher
    nameKo: 모허 절벽
    kind: nature
    lat: 52.9719
    lng: -9.4263
    visitMinutes: 150
    description: {en: "Puffins nest below the path in early summer", ko: "초여름에는 퍼핀이 둥지를 틀어요"}
  - id: doolin-cave
    name: Doolin Cave
    nameKo: 둘린 동굴
    localName: Pol an Ionain
    kind: nature
    lat: 53.04194
    lng: -9.345
    visitMinutes: 60
    description: {en: "One stalactite, seven metres long", ko: "길이 7m의 종유석"}
  - id: doonagore-castle
    name: Doonagore Castle
    nameKo: 두나고어성
    kind: landmark
    lat: 53.00381
    lng: -9.38739
    visitMinutes: 15
    description: {en: "A private round tower, seen from the road", ko: "길에서 바라보는 바닷가 성탑"}
  - id: poulnabrone-dolmen
    name: Poulnabrone Dolmen
    nameKo: 풀나브론 고인돌
    kind: ruins
    lat: 53.04869
    lng: -9.14002
    visitMinutes: 30
    isExcursion: true
    description: {en: "A tomb on the Burren's bare limestone", ko: "석회암 벌판 위의 고인돌"}
  - id: gus-oconnors
    name: Gus O'Connor's
    nameKo: 거스 오코너스
    kind: bar
    lat: 53.0127
    lng: -9.386
    visitMinutes: 60
    description: {en: "Chowder and nightly sessions since 1832", ko: "차우더와 전통 음악의 펍"}
