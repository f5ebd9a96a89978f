id: saint-remy-de-provence
name: Saint-Rémy-de-Provence
nameKo: 생레미드프로방스
localName: Saint-Rémy-de-Provence
aliases: [생레미]
country: FR
area: western
lat: 43.7886
lng: 4.8314
timezone: Europe/Paris
rank: 250
nights: {min: 0, usual: 1, max: 2}
bestMonths: [4, 5, 6, 7, 9]
suits: [solo, couple]
tastes: [art, villages]
scene: vineyard
palette: night
description:
  en: Van Gogh painted The Starry Night at the asylum among these olives. Wednesday's market fills the town.
  ko: 고흐가 별이 빛나는 밤을 그린 요양원이 있어요. 수요일에는 온 마을에 장이 서요.
activities:
  - {en: Van Gogh's asylum, ko: 생폴 요양원}
  - {en: Carrières des Lumières, ko: 빛의 채석장}
nearby:
  - {name: Les Baux-de-Provence, nameKo: 레보드프로방스, lat: 43.7439, lng: 4.7953, travelMinutes: 15}
connections:
  - id: avignon-saint-remy-de-provence-bus
    mode: bus
    operatorId: zou
    calls: {avignon: 0, saint-remy-de-provence: 50}
    fareEur: 4
    isApproximate: true
  - id: arles-saint-remy-de-provence-bus
    mode: bus
    operatorId: zou
    calls: {arles: 0, saint-remy-de-provence: 50}
    fareEur: 3
    isApproximate: true
