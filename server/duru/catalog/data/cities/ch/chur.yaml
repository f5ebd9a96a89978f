id: chur
name: Chur
nameKo: 쿠어
localName: Chur
aliases: [쿠르]
country: CH
area: alps
lat: 46.8499
lng: 9.5329
timezone: Europe/Zurich
rank: 250
nights: {min: 0, usual: 1, max: 2}
bestMonths: [2, 6, 7, 8, 9, 10]
suits: [solo, couple]
tastes: [history, nature]
scene: old-town
palette: dusk
description:
  en: Switzerland's oldest town is where the red mountain trains meet. Heidi's village lies just down the valley.
  ko: 스위스에서 가장 오래된 도시이자 빨간 산악 열차의 길목이에요. 하이디 마을도 가까워요.
activities:
  - {en: Bernina Express, ko: 베르니나 특급}
  - {en: Old Town, ko: 구시가 산책}
nearby:
  - {name: Maienfeld, nameKo: 마이엔펠트, lat: 47.0047, lng: 9.5312, travelMinutes: 12}
  - {name: Arosa, nameKo: 아로자, lat: 46.7779, lng: 9.6762, travelMinutes: 60}
passInfo:
  mainStation: Chur
  passes: [eurailGlobal, swissTravel]
  reservations:
    en: The Glacier and Bernina Express need a paid reservation; regional trains on the same lines do not.
    ko: 빙하 특급과 베르니나 특급은 유료 예약이 필요하고 일반 열차는 예약 없이 타요.
connections:
  - id: basel-chur-train
    mode: train
    operatorId: sbb
    service: IC 3
    calls: {basel: 0, zurich: 60, chur: 135}
    fareEur: 77
    isPassCovered: true
  - id: chur-st-moritz-train
    mode: train
    operatorId: rhb
    service: IR 38
    calls: {chur: 0, st-moritz: 120}
    fareEur: 48
    isPassCovered: true
  - id: zermatt-chur-train
    mode: train
    operatorId: rhb
    service: Glacier Express
    calls: {zermatt: 0, chur: 335}
    fareEur: 135
    isPassCovered: true
    reservationEur: 57
    isApproximate: true
  - id: chur-vaduz-bus
    mode: bus
    operatorId: liemobil
    calls: {chur: 0, vaduz: 60}
    fareEur: 19
    changeAt: [Sargans]
    isApproximate: true
places:
  - id: chur-cathedral
    name: Chur Cathedral
    nameKo: 쿠어 대성당
    kind: church
    lat: 46.84767
    lng: 9.53558
    visitMinutes: 30
    description: {en: "A gilded late Gothic altar", ko: "금빛 후기 고딕 제단"}
  - id: bundner-kunstmuseum
    name: Bündner Kunstmuseum
    nameKo: 그라우뷘덴 미술관
    kind: gallery
    lat: 46.85133
    lng: 9.53236
    visitMinutes: 90
    closedOn: [mon]
    description: {en: "Works by the Giacometti family", ko: "자코메티 가문의 작품"}
  - id: heidi-village
    name: Heidi Village
    nameKo: 하이디 마을
    kind: museum
    lat: 47.0131
    lng: 9.5439
    visitMinutes: 180
    isExcursion: true
    description: {en: "The story's setting, above Maienfeld", ko: "동화 하이디의 무대가 된 마을"}
  - id: rhine-gorge
    name: Rhine Gorge
    nameKo: 라인 협곡
    localName: Ruinaulta
    kind: nature
    lat: 46.8081
    lng: 9.31495
    visitMinutes: 210
    isExcursion: true
    description: {en: "White cliffs seen from the train", ko: "기차에서 보는 하얀 협곡"}
  - id: haldenstein-castle
    name: Haldenstein Castle
    nameKo: 할덴슈타인성
    kind: park
    lat: 46.87833
    lng: 9.52694
    visitMinutes: 60
    description: {en: "A Renaissance house with old roses", ko: "옛 장미 정원이 있는 저택"}
  - id: hofkellerei
    name: Hofkellerei
    nameKo: 호프켈러라이
    kind: restaurant
    lat: 46.84792
    lng: 9.53437
    visitMinutes: 75
    description: {en: "Grisons dishes in a Gothic gate tower", ko: "고딕 성문 탑의 향토 요리"}
  - id: poststrasse
    name: Poststrasse
    nameKo: 포스트 거리
    kind: shoppingStreet
    lat: 46.8497
    lng: 9.5325
    visitMinutes: 30
    closedOn: [sun]
    description: {en: "Shops leading into the old town", ko: "구시가로 이어지는 상점가"}
