id: mykonos
name: Mykonos
nameKo: 미코노스
localName: Μύκονος
country: GR
area: southern
lat: 37.446
lng: 25.3283
timezone: Europe/Athens
rank: 117
nights: {min: 2, usual: 3, max: 4}
bestMonths: [5, 6, 7, 8, 9]
suits: [couple, friends]
tastes: [beach, nightlife, romance]
scene: white-village
palette: noon
description:
  en: Windmills stand over a maze of whitewashed lanes. Beach clubs carry the afternoon into the night.
  ko: 풍차 언덕 아래 새하얀 골목이 미로처럼 얽혀 있어요. 해변의 파티는 밤까지 이어져요.
activities:
  - {en: Windmills, ko: 풍차 언덕}
  - {en: Little Venice, ko: 리틀 베니스}
  - {en: Beach clubs, ko: 비치 클럽}
nearby:
  - {name: Delos, nameKo: 델로스섬, lat: 37.3895, lng: 25.269, travelMinutes: 35}
