id: positano
name: Positano
nameKo: 포지타노
localName: Positano
aliases: [Amalfi Coast, 이탈리아 남부]
country: IT
area: southern
lat: 40.6293
lng: 14.4866
timezone: Europe/Rome
rank: 34
nights: {min: 0, usual: 2, max: 4}
bestMonths: [5, 6, 9, 10]
suits: [couple, friends]
tastes: [romance, beach, villages]
scene: cliffs
palette: noon
description:
  en: Pastel houses stack up a cliff above a pebble beach. The finest view is from the arriving ferry.
  ko: 파스텔빛 집들이 절벽을 따라 층층이 쌓여 있어요. 페리로 들어갈 때 가장 아름다워요.
activities:
  - {en: Spiaggia Grande, ko: 그란데 해변}
  - {en: Coast boat trip, ko: 해안 보트 투어}
  - {en: Cliff-path hike, ko: 신들의 길}
nearby:
  - {name: Amalfi, nameKo: 아말피, lat: 40.634, lng: 14.6027, travelMinutes: 25}
  - {name: Capri, nameKo: 카프리, lat: 40.5507, lng: 14.2429, travelMinutes: 40}
