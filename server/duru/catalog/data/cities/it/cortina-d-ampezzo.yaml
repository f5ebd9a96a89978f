id: cortina-d-ampezzo
name: Cortina d'Ampezzo
nameKo: 코르티나담페초
localName: Cortina d'Ampezzo
aliases: [Dolomites, 돌로미티, 코르티나]
country: IT
area: alps
lat: 46.5372
lng: 12.138
timezone: Europe/Rome
rank: 81
nights: {min: 2, usual: 3, max: 5}
bestMonths: [1, 2, 6, 7, 8, 9]
suits: [couple, family, friends]
tastes: [nature]
scene: alpine-village
palette: sunrise
description:
  en: Pale Dolomite walls ring this Olympic resort. Tre Cime and turquoise lakes are day hikes from town.
  ko: 돌로미티 동쪽 여행의 거점이에요. 트레 치메와 에메랄드빛 호수로 하이킹을 떠나요.
activities:
  - {en: Tre Cime hike, ko: 트레 치메 트레킹}
  - {en: Lake Braies, ko: 브라이에스 호수}
  - {en: Lagazuoi cable car, ko: 라가주오이 케이블카}
nearby:
  - {name: Lake Misurina, nameKo: 미주리나 호수, lat: 46.5819, lng: 12.2539, travelMinutes: 35}
  - {name: Lake Braies, nameKo: 브라이에스 호수, lat: 46.6947, lng: 12.0853, travelMinutes: 90}
