id: arcachon
name: Arcachon
nameKo: 아르카숑
localName: Arcachon
country: FR
area: western
lat: 44.661
lng: -1.169
timezone: Europe/Paris
rank: 350
nights: {min: 0, usual: 1, max: 2}
bestMonths: [6, 7, 8, 9]
suits: [couple, family, friends]
tastes: [beach, nature, food]
scene: beach
palette: golden
description:
  en: Europe's tallest dune stands between pine forest and ocean. Oyster huts ring the bay.
  ko: 유럽에서 가장 높은 모래 언덕이 숲과 바다 사이에 있어요. 만에서 난 굴도 유명해요.
activities:
  - {en: Dune du Pilat, ko: 필라 사구}
  - {en: Oysters, ko: 굴 맛보기}
  - {en: Winter Town villas, ko: 겨울 마을}
nearby:
  - {name: Cap Ferret, nameKo: 캅 페레, lat: 44.6219, lng: -1.2497, travelMinutes: 30}
connections:
  - id: bordeaux-arcachon-ter
    mode: train
    operatorId: sncf
    service: TER
    calls: {bordeaux: 0, arcachon: 52}
    fareEur: 12
    isPassCovered: true
    isApproximate: true
places:
  - id: dune-du-pilat
    name: Dune du Pilat
    nameKo: 필라 사구
    kind: nature
    lat: 44.5893
    lng: -1.2133
    visitMinutes: 150
    description: {en: "Over 100 m of sand between forest and sea", ko: "숲과 바다 사이 100m 모래 언덕"}
  - id: winter-town
    name: Winter Town
    nameKo: 겨울 마을
    kind: district
    lat: 44.6587
    lng: -1.1729
    visitMinutes: 60
    description: {en: "Fanciful villas among the pines", ko: "소나무 숲의 화려한 옛 별장"}
  - id: arcachon-beach
    name: Arcachon Beach
    nameKo: 아르카숑 해변
    kind: beach
    lat: 44.6631
    lng: -1.1645
    visitMinutes: 90
    description: {en: "Calm sand in front of the château casino", ko: "고성 카지노 앞의 잔잔한 해변"}
  - id: cap-ferret
    name: Cap Ferret
    nameKo: 캅 페레
    kind: nature
    lat: 44.62194
    lng: -1.24972
    visitMinutes: 180
    description: {en: "Oyster villages across the bay by boat", ko: "배로 건너가는 굴 마을"}
  - id: acacia
    name: Acacia
    kind: restaurant
    lat: 44.66253
    lng: -1.16723
    visitMinutes: 75
    description: {en: "A small modern kitchen near the beach", ko: "해변 가까이의 작은 모던 식당"}
