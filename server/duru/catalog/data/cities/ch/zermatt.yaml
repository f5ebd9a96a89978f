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
nearby:
  - {name: Saas-Fee, nameKo: 사스페, lat: 46.108, lng: 7.9274, travelMinutes: 100}
  - {name: Brig, nameKo: 브리크, lat: 46.3167, lng: 7.9833, travelMinutes: 85}
passInfo:
  mainStation: Zermatt
  passes: [eurailGlobal, swissTravel]
  reservations:
    en: The Glacier Express needs a paid reservation; regional trains on the same line do not.
    ko: 빙하 특급은 유료 예약이 필요하고 같은 노선의 일반 열차는 예약 없이 타요.
  benefits:
    en: The Swiss Travel Pass halves the Gornergrat fare.
    ko: 스위스 트래블 패스가 있으면 고르너그라트 열차가 반값이에요.
