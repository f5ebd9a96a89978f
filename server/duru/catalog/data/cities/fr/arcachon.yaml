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
