id: tampere
name: Tampere
nameKo: 탐페레
localName: Tampere
country: FI
area: northern
lat: 61.498
lng: 23.761
timezone: Europe/Helsinki
rank: 250
nights: {min: 0, usual: 1, max: 2}
bestMonths: [6, 7, 8, 12]
suits: [solo, couple, family]
tastes: [art, nature, food]
scene: river-city
palette: autumn
description:
  en: Red-brick mills stand on rapids between two lakes. It has the Moomin Museum and dozens of public saunas.
  ko: 두 호수 사이 붉은 벽돌 공장이 남은 사우나의 수도예요. 무민 박물관도 여기 있어요.
activities:
  - {en: Moomin Museum, ko: 무민 박물관}
  - {en: Public sauna, ko: 공중 사우나}
  - {en: Pyynikki doughnuts, ko: 퓌니키 도넛}
nearby:
  - {name: Hämeenlinna, nameKo: 헤멘린나, lat: 60.996, lng: 24.4643, travelMinutes: 40}
passInfo:
  mainStation: Tampere
  passes: [eurailGlobal, eurailOneCountry]
  reservations:
    en: Seats are optional on VR day trains; cabins on Lapland night trains must be reserved.
    ko: VR 주간 열차의 좌석 예약은 선택이고, 라플란드 야간열차 침대칸은 예약이 필요해요.
connections:
  - id: turku-tampere-intercity
    mode: train
    operatorId: vr
    service: InterCity
    calls: {turku: 0, tampere: 105}
    fareEur: 20
    isPassCovered: true
    isApproximate: true
