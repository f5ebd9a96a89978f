id: pontevedra
name: Pontevedra
nameKo: 폰테베드라
localName: Pontevedra
country: ES
area: southern
lat: 42.432
lng: -8.645
timezone: Europe/Madrid
rank: 500
nights: {min: 0, usual: 1, max: 2}
bestMonths: [5, 6, 7, 8, 9]
suits: [solo, family]
tastes: [history, food]
scene: old-town
palette: autumn
description:
  en: Cars were banished from its granite squares years ago. The Portuguese Camino passes a scallop-shaped chapel.
  ko: 차 없는 돌 광장이 이어지는 걷기 좋은 도시예요. 포르투갈 순례길이 한가운데를 지나요.
activities:
  - {en: Old squares, ko: 구시가 광장}
  - {en: Pilgrim chapel, ko: 순례자 성당}
nearby:
  - {name: Combarro, nameKo: 콤바로, lat: 42.4319, lng: -8.7065, travelMinutes: 20}
places:
  - id: la-peregrina
    name: La Peregrina
    nameKo: 순례자 성모 성당
    kind: church
    lat: 42.4308
    lng: -8.64361
    visitMinutes: 20
    description: {en: "Its floor plan is a scallop shell", ko: "가리비 모양으로 지은 성당"}
  - id: santa-maria-la-mayor
    name: Santa María la Mayor
    nameKo: 산타 마리아 성당
    kind: church
    lat: 42.43379
    lng: -8.64752
    visitMinutes: 30
    description: {en: "Find the saint wearing spectacles", ko: "안경 쓴 성인이 새겨진 정면"}
  - id: herreria-square
    name: Herrería Square
    nameKo: 에레리아 광장
    kind: square
    lat: 42.43142
    lng: -8.64424
    visitMinutes: 25
    description: {en: "Arcades and camellias at the centre", ko: "회랑과 동백이 있는 중심 광장"}
  - id: san-domingos-ruins
    name: San Domingos Ruins
    nameKo: 산 도밍고 유적
    kind: ruins
    lat: 42.4312
    lng: -8.64696
    visitMinutes: 15
    description: {en: "Five Gothic apses open to the air", ko: "하늘로 열린 고딕 제단"}
  - id: bagos
    name: Bagos
    kind: restaurant
    lat: 42.43124
    lng: -8.64532
    visitMinutes: 75
    description: {en: "Small plates with Albariño", ko: "알바리뇨 와인과 작은 요리"}
  - id: cronopios
    name: Cronopios
    kind: store
    lat: 42.42941
    lng: -8.64258
    visitMinutes: 25
