id: montreux
name: Montreux
nameKo: 몽트뢰
localName: Montreux
aliases: [몽트뢔, 몽트뢰 리비에라]
country: CH
area: alps
lat: 46.4335
lng: 6.9113
timezone: Europe/Zurich
rank: 91
nights: {min: 0, usual: 1, max: 3}
bestMonths: [5, 6, 7, 8, 9, 12]
suits: [solo, couple, family]
tastes: [romance, nature, history]
scene: alpine-lake
palette: sunset
description:
  en: A flowered lakeside path leads to Chillon Castle. Freddie Mercury recorded here, and July brings the jazz festival.
  ko: 꽃이 핀 호숫가 길이 시옹성까지 이어져요. 프레디 머큐리가 사랑한 재즈 축제의 도시예요.
activities:
  - {en: Chillon Castle, ko: 시옹성}
  - {en: Lakeside walk, ko: 호숫가 산책}
  - {en: GoldenPass train, ko: 골든패스 열차}
