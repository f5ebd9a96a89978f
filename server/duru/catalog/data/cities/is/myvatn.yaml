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
