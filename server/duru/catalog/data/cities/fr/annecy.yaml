id: annecy
name: Annecy
nameKo: 안시
localName: Annecy
aliases: [앙시]
country: FR
area: alps
lat: 45.8992
lng: 6.1294
timezone: Europe/Paris
rank: 86
nights: {min: 1, usual: 2, max: 3}
bestMonths: [5, 6, 7, 8, 9]
suits: [couple, family, friends]
tastes: [nature, romance, villages]
scene: alpine-lake
palette: spring
description:
  en: Turquoise canals run from the old town into an Alpine lake. Circle it by bike or glide above it.
  ko: 구시가의 에메랄드빛 운하가 알프스 호수로 이어져요. 자전거로 호수를 한 바퀴 돌아보세요.
activities:
  - {en: Lake cycling, ko: 호수 자전거}
  - {en: Palais de l'Île, ko: 팔레 드 릴}
  - {en: Paragliding, ko: 패러글라이딩}
nearby:
  - {name: Talloires, nameKo: 탈루아르, lat: 45.841, lng: 6.2137, travelMinutes: 30}
  - {name: Gorges du Fier, nameKo: 피에르 협곡, lat: 45.896, lng: 6.0374, travelMinutes: 25}
passInfo:
  mainStation: Annecy
  passes: [eurailGlobal, eurailOneCountry]
  reservations:
    en: TGV INOUI needs a seat reservation; most TER trains do not. OUIGO does not take passes.
    ko: TGV INOUI는 좌석 예약이 필요하고 TER은 대부분 예약 없이 타요. OUIGO는 패스로 탈 수 없어요.
