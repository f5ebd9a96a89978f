id: cadaques
name: Cadaqués
nameKo: 카다케스
localName: Cadaqués
country: ES
area: southern
lat: 42.2888
lng: 3.278
timezone: Europe/Madrid
rank: 350
nights: {min: 0, usual: 1, max: 3}
bestMonths: [5, 6, 9, 10]
suits: [couple]
tastes: [villages, art, beach, romance]
scene: white-village
palette: sunrise
description:
  en: A white fishing town cut off by wind-carved hills. Dalí lived and painted in the next cove.
  ko: 굽잇길 끝에 숨은 하얀 어촌이에요. 달리가 살던 바닷가 집이 그대로 남아 있어요.
activities:
  - {en: Dalí's house, ko: 달리의 집}
  - {en: Cap de Creus, ko: 크레우스곶}
nearby:
  - {name: Figueres, nameKo: 피게레스, lat: 42.267, lng: 2.961, travelMinutes: 60}
connections:
  - id: figueres-cadaques-bus
    mode: bus
    operatorId: moventis
    calls: {figueres: 0, cadaques: 60}
    fareEur: 6
    isApproximate: true
  - id: barcelona-cadaques-bus
    mode: bus
    operatorId: moventis
    calls: {barcelona: 0, cadaques: 165}
    fareEur: 25
    isApproximate: true
places:
  - id: dali-s-house
    name: Dalí's House
    nameKo: 달리의 집
    kind: museum
    lat: 42.29306
    lng: 3.28611
    visitMinutes: 75
    bookAhead: true
    description: {en: "Fishermen's huts joined into a maze", ko: "어부의 오두막을 이은 미로 같은 집"}
  - id: cap-de-creus
    name: Cap de Creus
    nameKo: 크레우스곶
    kind: nature
    lat: 42.31917
    lng: 3.32194
    visitMinutes: 120
    description: {en: "Wind-eaten rocks at Spain's eastern tip", ko: "바람이 깎은 스페인의 동쪽 끝"}
  - id: santa-maria
    name: Santa Maria
    nameKo: 산타 마리아 성당
    kind: church
    lat: 42.28813
    lng: 3.27559
    visitMinutes: 25
    description: {en: "A gilded altar and a view of the bay", ko: "만이 보이는 언덕의 하얀 성당"}
  - id: platja-gran
    name: Platja Gran
    nameKo: 그란 해변
    kind: beach
    lat: 42.28863
    lng: 3.27837
    visitMinutes: 60
    description: {en: "Pebbles and cafés at the village front", ko: "카페가 늘어선 마을 앞 해변"}
  - id: cala-nans-lighthouse
    name: Cala Nans Lighthouse
    nameKo: 칼라 난스 등대
    kind: viewpoint
    lat: 42.27087
    lng: 3.28648
    visitMinutes: 120
    description: {en: "A coast path looking back at the village", ko: "마을을 돌아보며 걷는 해안 길"}
  - id: compartir
    name: Compartir
    nameKo: 콤파르티르
    kind: restaurant
    lat: 42.28934
    lng: 3.27602
    visitMinutes: 75
    bookAhead: true
    description: {en: "Sharing plates by elBulli chefs", ko: "엘 부이 출신 셰프들의 식당"}
  - id: la-mallorquina
    name: La Mallorquina
    kind: store
    lat: 42.28852
    lng: 3.27711
    visitMinutes: 25
    description: {en: "Cork-shaped taps cakes", ko: "코르크 모양 과자 탑스"}
