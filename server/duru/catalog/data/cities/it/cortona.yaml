id: cortona
name: Cortona
nameKo: 코르토나
localName: Cortona
country: IT
area: southern
lat: 43.2752
lng: 11.9852
timezone: Europe/Rome
rank: 500
nights: {min: 0, usual: 1, max: 2}
bestMonths: [4, 5, 6, 9, 10]
suits: [couple]
tastes: [villages, romance, food]
scene: hill-town
palette: sunset
description:
  en: Etruscan walls hold a steep town above Lake Trasimeno. Under the Tuscan Sun made its terraces famous.
  ko: 영화 투스카니의 태양에 나온 언덕 마을이에요. 성벽에서 트라시메노 호수가 보여요.
activities:
  - {en: Via Nazionale, ko: 나치오날레 거리}
  - {en: Fortress walk, ko: 요새 산책}
nearby:
  - {name: Arezzo, nameKo: 아레초, lat: 43.465, lng: 11.882, travelMinutes: 40}
