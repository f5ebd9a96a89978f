id: chester
name: Chester
nameKo: 체스터
localName: Chester
country: GB
area: western
lat: 53.1905
lng: -2.8915
timezone: Europe/London
rank: 250
nights: {min: 0, usual: 1, max: 2}
bestMonths: [4, 5, 6, 7, 8, 9, 12]
suits: [couple, family]
tastes: [history, shopping]
scene: old-town
palette: noon
description:
  en: Black-and-white galleries hold two storeys of shops. The city walls still make a complete circuit.
  ko: 흑백 목조 건물의 2층 회랑을 따라 상점이 이어져요. 성벽 위로 도시를 한 바퀴 돌 수 있어요.
activities:
  - {en: The Rows, ko: 더 로우스}
  - {en: City walls, ko: 성벽 걷기}
  - {en: Chester Zoo, ko: 체스터 동물원}
nearby:
  - {name: Conwy, nameKo: 콘위, lat: 53.281, lng: -3.829, travelMinutes: 55}
  - {name: Llangollen, nameKo: 랑골렌, lat: 52.9683, lng: -3.1713, travelMinutes: 40}
passInfo:
  mainStation: Chester
  passes: [eurailGlobal, britRail]
  reservations:
    en: Daytime trains need no reservation; where seats can be reserved, it is free at a station.
    ko: 주간 열차는 예약 없이 타요. 지정석이 있는 열차는 역에서 무료로 예약할 수 있어요.
connections:
  - id: cardiff-chester-transport-for-wales
    mode: train
    operatorId: national-rail
    service: Transport for Wales
    calls: {cardiff: 0, chester: 180}
    fareEur: 55
    isPassCovered: true
    isApproximate: true
  - id: london-chester-avanti-west-coast
    mode: train
    operatorId: national-rail
    service: Avanti West Coast
    calls: {london: 0, chester: 122}
    fareEur: 65
    isPassCovered: true
    isApproximate: true
  - id: liverpool-chester-merseyrail
    mode: train
    operatorId: national-rail
    service: Merseyrail
    calls: {liverpool: 0, chester: 43}
    fareEur: 7
    isPassCovered: true
    isApproximate: true
