id: zurich
name: Zurich
nameKo: 취리히
localName: Zürich
aliases: [쮜리히, Zuerich]
country: CH
area: alps
lat: 47.3744
lng: 8.541
timezone: Europe/Zurich
rank: 18
nights: {min: 1, usual: 2, max: 3}
bestMonths: [5, 6, 7, 8, 9, 12]
suits: [solo, couple, family, friends]
tastes: [art, shopping, food]
scene: river-city
palette: spring
description:
  en: Guild houses line a river clean enough to swim in. Most Swiss journeys start at its main station.
  ko: 수영할 만큼 맑은 강을 따라 옛 길드 건물이 늘어서 있어요. 스위스 기차 여행이 시작되는 곳이에요.
activities:
  - {en: Old Town, ko: 구시가 산책}
  - {en: Lindt museum, ko: 린트 초콜릿 박물관}
  - {en: Lake Zurich, ko: 취리히 호수}
