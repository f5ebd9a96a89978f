id: santorini
name: Santorini
nameKo: 산토리니
localName: Σαντορίνη
aliases: [Thira, Fira, 티라, 피라]
country: GR
area: southern
lat: 36.4186
lng: 25.4317
timezone: Europe/Athens
rank: 28
nights: {min: 2, usual: 3, max: 5}
bestMonths: [5, 6, 9, 10]
suits: [couple, friends]
tastes: [romance, beach, villages]
scene: white-village
palette: sunset
description:
  en: White villages cling to the rim of a flooded volcano. Everything stops for the sunset at Oia.
  ko: 화산 절벽 위로 하얀 집과 파란 지붕이 이어져요. 해 질 녘이면 모두 이아 마을로 모여요.
activities:
  - {en: Oia sunset, ko: 이아 선셋}
  - {en: Caldera cruise, ko: 칼데라 요트 투어}
  - {en: Cliff walk, ko: 절벽 트레킹}
nearby:
  - {name: Oia, nameKo: 이아, lat: 36.4626, lng: 25.3764, travelMinutes: 25}
  - {name: Akrotiri, nameKo: 아크로티리, lat: 36.3514, lng: 25.4036, travelMinutes: 25}
