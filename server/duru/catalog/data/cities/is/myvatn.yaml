id: myvatn
name: Mývatn
nameKo: 미바튼
localName: Reykjahlíð
aliases: [Myvatn, 뮈바튼]
country: IS
area: northern
lat: 65.642
lng: -16.911
timezone: Atlantic/Reykjavik
rank: 250
nights: {min: 1, usual: 2, max: 3}
bestMonths: [2, 3, 6, 7, 8, 9]
suits: [solo, couple, friends]
tastes: [nature]
scene: spa
palette: dusk
description:
  en: Craters, lava towers and bubbling mud surround a shallow lake. End the day in milky blue water.
  ko: 분화구와 용암 기둥, 끓는 진흙이 호수를 둘러싸요. 우윳빛 온천에서 하루를 마쳐요.
activities:
  - {en: Geothermal baths, ko: 노천 온천}
  - {en: Hverir, ko: 흐베리르}
  - {en: Dettifoss, ko: 데티포스}
nearby:
  - {name: Dettifoss, nameKo: 데티포스, lat: 65.8143, lng: -16.3846, travelMinutes: 50}
  - {name: Goðafoss, nameKo: 고다포스, lat: 65.6831, lng: -17.5504, travelMinutes: 40}
connections:
  - id: akureyri-myvatn-bus
    mode: bus
    operatorId: straeto
    calls: {akureyri: 0, myvatn: 90}
    fareEur: 26
    isApproximate: true
places:
  - id: hverir
    name: Hverir
    nameKo: 흐베리르
    kind: nature
    lat: 65.64722
    lng: -16.82667
    visitMinutes: 45
    description: {en: "Boiling mud pots on an orange plain", ko: "주황빛 땅에서 끓는 진흙"}
  - id: earth-lagoon-myvatn-nature-baths
    name: Earth Lagoon (Mývatn Nature Baths)
    nameKo: 미바튼 노천 온천
    kind: spa
    lat: 65.6308
    lng: -16.8478
    visitMinutes: 120
    description: {en: "Milky blue water with a lake view", ko: "호수가 보이는 우윳빛 온천"}
  - id: dettifoss
    name: Dettifoss
    nameKo: 데티포스
    kind: nature
    lat: 65.8143
    lng: -16.38461
    visitMinutes: 180
    isExcursion: true
    description: {en: "A thundering grey wall of glacial water", ko: "굉음을 내는 빙하수 폭포"}
  - id: viti-crater
    name: Víti Crater
    nameKo: 비티 분화구
    kind: nature
    lat: 65.71711
    lng: -16.7538
    visitMinutes: 45
    isExcursion: true
    description: {en: "A turquoise lake in the Krafla volcano", ko: "화산 속 옥빛 호수"}
  - id: vogafjos
    name: Vogafjós
    nameKo: 보가피오스
    kind: restaurant
    lat: 65.6239
    lng: -16.9226
    visitMinutes: 75
    description: {en: "Lava-baked bread beside the cowshed", ko: "외양간 옆에서 먹는 지열 빵"}
