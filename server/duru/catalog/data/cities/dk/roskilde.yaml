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
places:
  - id: viking-ship-museum
    name: Viking Ship Museum
    nameKo: 바이킹 배 박물관
    kind: museum
    lat: 55.65014
    lng: 12.07894
    visitMinutes: 120
    description: {en: "Five original ships, and replicas to sail", ko: "실제 바이킹 배 다섯 척"}
  - id: roskilde-cathedral
    name: Roskilde Cathedral
    nameKo: 로스킬레 대성당
    kind: church
    lat: 55.64267
    lng: 12.08031
    visitMinutes: 60
    description: {en: "Nearly forty royal tombs", ko: "덴마크 왕과 왕비들의 묘"}
  - id: roskilde-museum
    name: Roskilde Museum
    nameKo: 로스킬레 박물관
    kind: museum
    lat: 55.6423
    lng: 12.0836
    visitMinutes: 45
    closedOn: [mon]
    description: {en: "The story of the first capital", ko: "옛 수도의 역사"}
  - id: city-park
    name: City Park
    nameKo: 시립 공원
    kind: park
    lat: 55.646
    lng: 12.081
    visitMinutes: 30
    description: {en: "The green slope from cathedral to fjord", ko: "성당에서 피오르로 가는 언덕"}
  - id: algade
    name: Algade
    nameKo: 알가데
    kind: shoppingStreet
    lat: 55.6417
    lng: 12.085
    visitMinutes: 30
