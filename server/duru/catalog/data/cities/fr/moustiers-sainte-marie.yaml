id: moustiers-sainte-marie
name: Moustiers-Sainte-Marie
nameKo: 무스티에생트마리
localName: Moustiers-Sainte-Marie
aliases: [베르동, Verdon, 무스티에]
country: FR
area: western
lat: 43.8472
lng: 6.2214
timezone: Europe/Paris
rank: 250
nights: {min: 1, usual: 2, max: 3}
bestMonths: [5, 6, 7, 8, 9]
suits: [couple, family, friends]
tastes: [villages, nature]
scene: hill-town
palette: noon
description:
  en: A gold star hangs between the cliffs above the roofs. The turquoise Verdon gorge opens just below.
  ko: 두 절벽 사이에 금빛 별이 걸린 도자기 마을이에요. 에메랄드빛 베르동 협곡이 바로 아래예요.
activities:
  - {en: Verdon kayaking, ko: 베르동 카약}
  - {en: Valensole lavender, ko: 발랑솔 라벤더}
nearby:
  - {name: Valensole, nameKo: 발랑솔, lat: 43.8375, lng: 5.9833, travelMinutes: 35}
  - {name: Lac de Sainte-Croix, nameKo: 생트크루아 호수, lat: 43.764, lng: 6.184, travelMinutes: 15}
connections:
  - id: aix-en-provence-moustiers-sainte-marie-bus
    mode: bus
    operatorId: zou
    calls: {aix-en-provence: 0, moustiers-sainte-marie: 135}
    fareEur: 15
    changeAt: [Riez]
    isApproximate: true
places:
  - id: notre-dame-de-beauvoir
    name: Notre-Dame de Beauvoir
    nameKo: 노트르담 드 보부아르
    kind: church
    lat: 43.8486
    lng: 6.2239
    visitMinutes: 60
    description: {en: "262 steps to the chapel under the star", ko: "별 아래 262계단 위의 예배당"}
  - id: pont-du-galetas
    name: Pont du Galetas
    nameKo: 갈르타 다리
    kind: nature
    lat: 43.8017
    lng: 6.2494
    visitMinutes: 180
    description: {en: "Hire a pedal boat to enter the gorge", ko: "보트를 빌려 협곡으로 들어가요"}
  - id: verdon-gorge
    name: Verdon Gorge
    nameKo: 베르동 협곡
    kind: nature
    lat: 43.73778
    lng: 6.36389
    visitMinutes: 240
    isExcursion: true
    description: {en: "A rim road above 700 m cliffs", ko: "700m 절벽 위의 드라이브"}
  - id: lake-of-sainte-croix
    name: Lake of Sainte-Croix
    nameKo: 생트크루아 호수
    kind: nature
    lat: 43.76361
    lng: 6.18389
    visitMinutes: 120
    description: {en: "Turquoise water with swimming beaches", ko: "수영할 수 있는 옥빛 호수"}
  - id: la-bastide-de-moustiers
    name: La Bastide de Moustiers
    kind: restaurant
    lat: 43.83848
    lng: 6.21823
    visitMinutes: 120
    bookAhead: true
    description: {en: "Alain Ducasse's country inn and garden", ko: "알랭 뒤카스의 시골 여관 식당"}
