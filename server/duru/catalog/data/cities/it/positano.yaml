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
places:
  - id: spiaggia-grande
    name: Spiaggia Grande
    nameKo: 그란데 해변
    kind: beach
    lat: 40.6277
    lng: 14.4873
    visitMinutes: 120
    description: {en: "Striped parasols under the stacked town", ko: "절벽 마을 아래 파라솔 해변"}
  - id: santa-maria-assunta
    name: Santa Maria Assunta
    nameKo: 산타 마리아 아순타 성당
    kind: church
    lat: 40.6286
    lng: 14.4869
    visitMinutes: 20
    description: {en: "The majolica dome in every photograph", ko: "마을의 상징인 타일 돔 성당"}
  - id: path-of-the-gods
    name: Path of the Gods
    nameKo: 신들의 길
    kind: nature
    lat: 40.6286
    lng: 14.504
    visitMinutes: 240
    isExcursion: true
    description: {en: "Cliff trail from Bomerano to Nocelle", ko: "바다를 보며 걷는 절벽 길"}
  - id: fornillo-beach
    name: Fornillo Beach
    nameKo: 포르닐로 해변
    kind: beach
    lat: 40.62605
    lng: 14.48143
    visitMinutes: 120
    description: {en: "A calmer cove along the shore path", ko: "해안 길 끝의 한적한 해변"}
  - id: roman-villa-museum
    name: Roman Villa Museum
    nameKo: 로마 빌라 박물관
    localName: Museo Archeologico Romano
    kind: museum
    lat: 40.6285
    lng: 14.48689
    visitMinutes: 40
    bookAhead: true
    description: {en: "Frescoes buried by Vesuvius", ko: "성당 아래 묻혀 있던 로마 벽화"}
  - id: fiordo-di-furore
    name: Fiordo di Furore
    nameKo: 푸로레 피오르
    kind: nature
    lat: 40.6142
    lng: 14.5545
    visitMinutes: 60
    description: {en: "A sliver of beach under a high bridge", ko: "높은 다리 아래 숨은 해변"}
  - id: emerald-grotto
    name: Emerald Grotto
    nameKo: 에메랄드 동굴
    localName: Grotta dello Smeraldo
    kind: nature
    lat: 40.615
    lng: 14.56694
    visitMinutes: 45
    description: {en: "A sea cave lit green from below", ko: "초록빛으로 물드는 바다 동굴"}
  - id: monte-faito
    name: Monte Faito
    nameKo: 파이토산
    kind: nature
    lat: 40.64611
    lng: 14.51361
    visitMinutes: 240
    isExcursion: true
    description: {en: "Beech woods above two gulfs", ko: "두 바다가 보이는 너도밤나무 산"}
  - id: il-pirata
    name: Il Pirata
    kind: restaurant
    lat: 40.6123
    lng: 14.53854
    visitMinutes: 75
    bookAhead: true
    description: {en: "Seafood on the rocks at Praiano", ko: "프라이아노 바위 위의 해산물"}
