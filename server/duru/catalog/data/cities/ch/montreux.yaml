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
nearby:
  - {name: Vevey, nameKo: 브베, lat: 46.4603, lng: 6.8428, travelMinutes: 7}
  - {name: Gruyères, nameKo: 그뤼에르, lat: 46.584, lng: 7.0825, travelMinutes: 75}
passInfo:
  mainStation: Montreux
  passes: [eurailGlobal, swissTravel]
  reservations:
    en: No reservation is required; one is recommended on the GoldenPass Express.
    ko: 예약 없이 탈 수 있고 골든패스 익스프레스는 예약을 권해요.
  benefits:
    en: The Swiss Travel Pass covers the lake boats and Chillon Castle.
    ko: 스위스 트래블 패스로 유람선과 시옹성을 무료로 이용해요.
