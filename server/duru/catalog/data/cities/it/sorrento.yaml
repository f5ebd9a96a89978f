id: sorrento
name: Sorrento
nameKo: 소렌토
localName: Sorrento
aliases: [쏘렌토]
country: IT
area: southern
lat: 40.6262
lng: 14.3757
timezone: Europe/Rome
rank: 75
nights: {min: 1, usual: 2, max: 4}
bestMonths: [5, 6, 9, 10]
suits: [couple, family, friends]
tastes: [romance, beach, food]
scene: cliffs
palette: golden
description:
  en: Lemon groves and terraces face Vesuvius across the bay. An easy base for Capri, Pompeii and the coast.
  ko: 레몬 향 가득한 절벽 마을에서 나폴리만을 내려다봐요. 카프리와 아말피 여행의 거점이에요.
activities:
  - {en: Clifftop sunset, ko: 절벽 노을}
  - {en: Marina Grande, ko: 마리나 그란데}
  - {en: Limoncello, ko: 리몬첼로}
nearby:
  - {name: Capri, nameKo: 카프리, lat: 40.5507, lng: 14.2429, travelMinutes: 25}
  - {name: Positano, nameKo: 포지타노, lat: 40.6293, lng: 14.4866, travelMinutes: 50}
  - {name: Pompeii, nameKo: 폼페이, lat: 40.749, lng: 14.495, travelMinutes: 30}
