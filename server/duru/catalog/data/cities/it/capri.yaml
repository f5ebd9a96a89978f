id: capri
name: Capri
nameKo: 카프리
localName: Capri
aliases: [카프리섬]
country: IT
area: southern
lat: 40.5507
lng: 14.2429
timezone: Europe/Rome
rank: 76
nights: {min: 0, usual: 1, max: 3}
bestMonths: [5, 6, 9, 10]
suits: [couple, family, friends]
tastes: [romance, beach, nature, shopping]
scene: cliffs
palette: noon
description:
  en: Limestone stacks rise from an intensely blue sea. Row into the grotto, then ride the chairlift to the top.
  ko: 푸른 동굴과 바위 절벽이 눈부신 섬이에요. 1인용 리프트로 정상에 올라 바다를 내려다봐요.
activities:
  - {en: Blue Grotto, ko: 푸른 동굴}
  - {en: Monte Solaro, ko: 몬테 솔라로}
  - {en: Island boat tour, ko: 섬 일주 보트}
nearby:
  - {name: Anacapri, nameKo: 아나카프리, lat: 40.5517, lng: 14.2122, travelMinutes: 15}
  - {name: Sorrento, nameKo: 소렌토, lat: 40.6262, lng: 14.3757, travelMinutes: 25}
