id: odda
name: Odda
nameKo: 오다
localName: Odda
aliases: [트롤퉁가, Trolltunga]
country: "NO"
area: northern
lat: 60.069
lng: 6.546
timezone: Europe/Oslo
rank: 350
nights: {min: 2, usual: 2, max: 3}
bestMonths: [6, 7, 8, 9]
suits: [solo, friends]
tastes: [nature]
scene: fjord
palette: dusk
description:
  en: An old smelter town is squeezed between fjord and glacier. Hikers start at dawn for the Troll's Tongue.
  ko: 피오르와 빙하 사이에 낀 작은 마을이에요. 트롤퉁가 하이킹을 위해 새벽에 길을 나서요.
activities:
  - {en: Trolltunga, ko: 트롤퉁가}
  - {en: Låtefossen, ko: 로테 폭포}
nearby:
  - {name: Lofthus, nameKo: 로프트후스, lat: 60.33, lng: 6.656, travelMinutes: 40}
connections:
  - id: bergen-odda-bus
    mode: bus
    operatorId: skyss
    calls: {bergen: 0, odda: 175}
    fareEur: 32
    isApproximate: true
  - id: voss-odda-bus
    mode: bus
    operatorId: skyss
    calls: {voss: 0, odda: 120}
    fareEur: 18
    isApproximate: true
places:
  - id: trolltunga
    name: Trolltunga
    nameKo: 트롤퉁가
    kind: nature
    lat: 60.12417
    lng: 6.74
    visitMinutes: 660
    isExcursion: true
    description: {en: "A 10 to 12 hour hike; guides only in winter", ko: "10~12시간 산행, 겨울엔 가이드 필수"}
  - id: latefossen
    name: Låtefossen
    nameKo: 로테 폭포
    kind: nature
    lat: 59.94767
    lng: 6.58517
    visitMinutes: 30
    description: {en: "Twin falls that spray the road bridge", ko: "도로 위로 물보라가 치는 쌍폭포"}
  - id: buarbreen
    name: Buarbreen
    nameKo: 부아르 빙하
    kind: nature
    lat: 60.04222
    lng: 6.42306
    visitMinutes: 210
    isExcursion: true
    description: {en: "A rope-assisted walk to a glacier tongue", ko: "밧줄을 잡고 오르는 빙하 길"}
  - id: hydropower-museum
    name: Hydropower Museum
    nameKo: 수력 발전 박물관
    kind: museum
    lat: 60.1192
    lng: 6.55639
    visitMinutes: 60
    description: {en: "A cathedral-like power station on the fjord", ko: "피오르 옆의 웅장한 옛 발전소"}
