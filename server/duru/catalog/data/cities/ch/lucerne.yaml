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
nearby:
  - {name: Engelberg, nameKo: 엥겔베르크, lat: 46.8211, lng: 8.4013, travelMinutes: 45}
  - {name: Weggis, nameKo: 베기스, lat: 47.0318, lng: 8.4326, travelMinutes: 40}
  - {name: Lungern, nameKo: 룽게른, lat: 46.786, lng: 8.159, travelMinutes: 55}
passInfo:
  mainStation: Luzern
  passes: [eurailGlobal, swissTravel]
  reservations:
    en: Reservations on the Luzern-Interlaken Express are optional.
    ko: 루체른-인터라켄 익스프레스는 좌석 예약이 선택이에요.
  benefits:
    en: The Swiss Travel Pass covers lake boats and Rigi, and halves the Pilatus fare.
    ko: 스위스 트래블 패스로 유람선과 리기산은 무료, 필라투스는 반값이에요.
