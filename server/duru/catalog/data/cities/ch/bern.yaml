id: bern
name: Bern
nameKo: 베른
localName: Bern
aliases: [Berne]
country: CH
area: alps
lat: 46.948
lng: 7.4474
timezone: Europe/Zurich
rank: 39
nights: {min: 0, usual: 1, max: 2}
bestMonths: [5, 6, 7, 8, 9]
suits: [solo, couple, family, friends]
tastes: [history, art, shopping]
scene: river-city
palette: autumn
description:
  en: The emerald Aare wraps around an arcaded old town. The Rose Garden has the best view of it.
  ko: 에메랄드빛 아레강이 아케이드 구시가를 감싸고 흘러요. 장미 공원에서 보는 노을이 좋아요.
activities:
  - {en: Clock tower, ko: 치트글로게 시계탑}
  - {en: Rose Garden, ko: 장미 공원}
  - {en: Aare swim, ko: 아레강 수영}
