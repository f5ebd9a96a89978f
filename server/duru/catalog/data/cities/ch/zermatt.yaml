id: zermatt
name: Zermatt
nameKo: 체르마트
localName: Zermatt
aliases: [쩨르마트, 마테호른, Matterhorn]
country: CH
area: alps
lat: 46.0207
lng: 7.7491
timezone: Europe/Zurich
rank: 25
nights: {min: 1, usual: 2, max: 4}
bestMonths: [1, 2, 3, 6, 7, 8, 9]
suits: [solo, couple, family, friends]
tastes: [nature, villages, romance]
scene: alpine-village
palette: sunrise
description:
  en: A car-free village at the foot of the Matterhorn. Wake early to see the peak turn gold.
  ko: 마터호른 아래 자동차가 다니지 않는 마을이에요. 일찍 일어나면 황금빛 봉우리를 볼 수 있어요.
activities:
  - {en: Gornergrat, ko: 고르너그라트}
  - {en: Matterhorn sunrise, ko: 황금 마터호른}
  - {en: Five Lakes Walk, ko: "5대 호수 하이킹"}
