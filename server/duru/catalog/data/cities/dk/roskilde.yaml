id: roskilde
name: Roskilde
nameKo: 로스킬레
localName: Roskilde
aliases: [로스킬데]
country: DK
area: northern
lat: 55.6419
lng: 12.084
timezone: Europe/Copenhagen
rank: 350
nights: {min: 0, usual: 1, max: 1}
bestMonths: [5, 6, 7, 8, 9]
suits: [solo, family]
tastes: [history]
scene: cathedral
palette: noon
description:
  en: Danish monarchs rest in a brick cathedral. Down at the fjord you can row a Viking ship.
  ko: 덴마크 왕들이 잠든 벽돌 대성당이 있어요. 피오르에서는 바이킹 배를 직접 저어 봐요.
activities:
  - {en: Viking ships, ko: 바이킹 배 박물관}
  - {en: Cathedral, ko: 대성당}
nearby:
  - {name: Lejre, nameKo: 라이레, lat: 55.6046, lng: 11.9748, travelMinutes: 15}
passInfo:
  mainStation: Roskilde
  passes: [eurailGlobal, eurailOneCountry]
  reservations:
    en: Reservations are optional on InterCity trains and not offered on local ones.
    ko: 인터시티 좌석 예약은 선택이고 완행열차는 예약 없이 타요.
connections:
  - id: copenhagen-odense-intercity
    mode: train
    operatorId: dsb
    service: InterCity
    calls: {copenhagen: 0, roskilde: 22, odense: 92}
    fareEur: 45
    isPassCovered: true
    isApproximate: true
