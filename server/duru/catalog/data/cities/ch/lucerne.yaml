id: lucerne
name: Lucerne
nameKo: 루체른
localName: Luzern
country: CH
area: alps
lat: 47.0505
lng: 8.3064
timezone: Europe/Zurich
rank: 19
nights: {min: 1, usual: 2, max: 3}
bestMonths: [5, 6, 7, 8, 9, 10]
suits: [solo, couple, family, friends]
tastes: [nature, romance, history]
scene: alpine-lake
palette: sunrise
description:
  en: A medieval wooden bridge crosses the mouth of the lake. Steamers leave for Rigi and Pilatus from the station.
  ko: 중세 목조 다리 카펠교가 호수 어귀를 가로질러요. 역 앞에서 배를 타면 리기산으로 이어져요.
activities:
  - {en: Chapel Bridge, ko: 카펠교}
  - {en: Mount Rigi, ko: 리기산}
  - {en: Lake steamer, ko: 호수 유람선}
