id: brienz
name: Brienz
nameKo: 브리엔츠
localName: Brienz
aliases: [이젤트발트, Iseltwald]
country: CH
area: alps
lat: 46.7549
lng: 8.0368
timezone: Europe/Zurich
rank: 150
nights: {min: 0, usual: 1, max: 2}
bestMonths: [6, 7, 8, 9, 10]
suits: [solo, couple, family]
tastes: [villages, nature, romance]
scene: alpine-lake
palette: spring
description:
  en: Carved chalets line the bluest lake in the Oberland. A steam train has pushed up the Rothorn since 1892.
  ko: 에메랄드빛 호숫가에 목각 장식 샬레가 늘어서 있어요. 증기 열차가 로트호른까지 올라가요.
activities:
  - {en: Rothorn steam train, ko: 로트호른 증기 열차}
  - {en: Giessbach Falls, ko: 기스바흐 폭포}
nearby:
  - {name: Interlaken, nameKo: 인터라켄, lat: 46.6863, lng: 7.8632, travelMinutes: 20}
  - {name: Meiringen, nameKo: 마이링겐, lat: 46.7271, lng: 8.1872, travelMinutes: 12}
  - {name: Lungern, nameKo: 룽게른, lat: 46.786, lng: 8.159, travelMinutes: 35}
passInfo:
  mainStation: Brienz
  passes: [eurailGlobal, swissTravel]
  reservations:
    en: Reservations on the Luzern-Interlaken Express are optional.
    ko: 루체른-인터라켄 익스프레스는 좌석 예약이 선택이에요.
  benefits:
    en: Both passes cover the boats on Lake Thun and Lake Brienz.
    ko: 두 패스 모두 툰 호수와 브리엔츠 호수 유람선을 탈 수 있어요.
