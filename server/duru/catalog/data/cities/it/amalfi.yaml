id: amalfi
name: Amalfi
nameKo: 아말피
localName: Amalfi
aliases: [아말피 해안]
country: IT
area: southern
lat: 40.634
lng: 14.6027
timezone: Europe/Rome
rank: 77
nights: {min: 0, usual: 2, max: 4}
bestMonths: [5, 6, 9, 10]
suits: [couple, family, friends]
tastes: [romance, beach, history, villages]
scene: cliffs
palette: sunrise
description:
  en: A former sea power tucked into a ravine of lemon terraces. Its striped cathedral tops a grand stair.
  ko: 레몬밭 골짜기에 자리한 옛 해상 공화국이에요. 대성당 계단에 앉아 레몬 셔벗을 맛봐요.
activities:
  - {en: Cathedral, ko: 아말피 대성당}
  - {en: Ravello gardens, ko: 라벨로 정원}
  - {en: Lemon sorbet, ko: 레몬 셔벗}
nearby:
  - {name: Ravello, nameKo: 라벨로, lat: 40.6492, lng: 14.6117, travelMinutes: 30}
  - {name: Positano, nameKo: 포지타노, lat: 40.6293, lng: 14.4866, travelMinutes: 25}
