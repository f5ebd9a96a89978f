id: hvar
name: Hvar
nameKo: 흐바르
localName: Hvar
aliases: [흐바르섬]
country: HR
area: southern
lat: 43.1725
lng: 16.4428
timezone: Europe/Zagreb
rank: 150
nights: {min: 0, usual: 2, max: 4}
bestMonths: [6, 7, 8, 9]
suits: [couple, friends]
tastes: [beach, nightlife, romance]
scene: harbour
palette: noon
description:
  en: Yachts tie up below a fortress on this sunny lavender island. Taxi boats run to the Pakleni coves.
  ko: 햇살과 라벤더의 섬, 요새 아래 요트가 줄지어 있어요. 수상 택시로 작은 섬 해변에 가요.
activities:
  - {en: Fortress view, ko: 스페인 요새}
  - {en: Pakleni Islands, ko: 파클레니 군도}
  - {en: Blue Cave, ko: 블루 케이브}
nearby:
  - {name: Stari Grad, nameKo: 스타리그라드, lat: 43.1839, lng: 16.5978, travelMinutes: 30}
