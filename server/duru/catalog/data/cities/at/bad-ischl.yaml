id: bad-ischl
name: Bad Ischl
nameKo: 바트이슐
localName: Bad Ischl
aliases: [바트 이슐, 바드이슐]
country: AT
area: alps
lat: 47.7117
lng: 13.6231
timezone: Europe/Vienna
rank: 250
nights: {min: 0, usual: 1, max: 2}
bestMonths: [5, 6, 7, 8, 9]
suits: [solo, couple, family]
tastes: [history, food, romance]
scene: spa
palette: spring
description:
  en: Franz Joseph met Sisi in this salt-spa town and returned every summer. His pastry shop is still serving.
  ko: 프란츠 요제프 황제가 시시와 약혼한 소금 온천 마을이에요. 황실 제과점도 그대로예요.
activities:
  - {en: Imperial Villa, ko: 카이저빌라}
  - {en: Salt baths, ko: 소금 온천}
  - {en: Zauner cakes, ko: 차우너 케이크}
nearby:
  - {name: Hallstatt, nameKo: 할슈타트, lat: 47.5622, lng: 13.6493, travelMinutes: 45}
  - {name: St. Wolfgang, nameKo: 장크트볼프강, lat: 47.7383, lng: 13.4478, travelMinutes: 35}
passInfo:
  mainStation: Bad Ischl
  passes: [eurailGlobal, eurailOneCountry]
  reservations:
    en: Regional trains serve the station and need no reservation.
    ko: 지역 열차가 다니는 역이라 예약 없이 타요.
connections:
  - id: salzburg-bad-ischl-bus
    mode: bus
    operatorId: postbus
    service: "150"
    calls: {salzburg: 0, st-gilgen: 50, bad-ischl: 92}
    fareEur: 13
    isApproximate: true
  - id: bad-ischl-st-wolfgang-bus
    mode: bus
    operatorId: postbus
    service: "546"
    calls: {bad-ischl: 0, st-wolfgang: 35}
    fareEur: 5
    isApproximate: true
places:
  - id: kaiservilla
    name: Kaiservilla
    nameKo: 카이저빌라
    kind: palace
    lat: 47.715
    lng: 13.62083
    visitMinutes: 90
    description: {en: "Franz Joseph's summer house for 60 years", ko: "황제가 60번의 여름을 보낸 별장"}
  - id: lehar-villa
    name: Lehár Villa
    nameKo: 레하르 빌라
    kind: museum
    lat: 47.7096
    lng: 13.622
    visitMinutes: 45
    description: {en: "Home of The Merry Widow's composer", ko: "유쾌한 미망인 작곡가의 집"}
  - id: katrin
    name: Katrin
    nameKo: 카트린산
    kind: ride
    lat: 47.6867
    lng: 13.58
    visitMinutes: 180
    isExcursion: true
    description: {en: "A vintage gondola to a seven-lake view", ko: "옛 곤돌라로 오르는 호수 전망대"}
  - id: nussensee
    name: Nussensee
    nameKo: 누센 호수
    kind: nature
    lat: 47.70417
    lng: 13.57167
    visitMinutes: 90
    description: {en: "A small forest lake with a shore path", ko: "한 바퀴 걷기 좋은 숲속 호수"}
  - id: konditorei-zauner
    name: Konditorei Zauner
    nameKo: 차우너
    kind: cafe
    lat: 47.7114
    lng: 13.622
    visitMinutes: 45
    description: {en: "Pastry cooks to the emperor, since 1832", ko: "1832년부터 이어 온 황실 제과점"}
