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
places:
  - id: city-walls
    name: City Walls
    nameKo: 체스터 성벽
    kind: landmark
    lat: 53.1897
    lng: -2.8929
    visitMinutes: 60
    description: {en: "Passes over the ornate Eastgate Clock", ko: "화려한 시계탑을 지나는 성벽 길"}
  - id: chester-cathedral
    name: Chester Cathedral
    nameKo: 체스터 대성당
    kind: church
    lat: 53.19194
    lng: -2.89056
    visitMinutes: 45
    description: {en: "Red sandstone and carved choir stalls", ko: "붉은 사암과 정교한 성가대석"}
  - id: roman-amphitheatre
    name: Roman Amphitheatre
    nameKo: 로마 원형 경기장
    kind: ruins
    lat: 53.1892
    lng: -2.887
    visitMinutes: 20
    description: {en: "Half of Britain's largest arena", ko: "영국 최대 로마 경기장의 절반"}
  - id: chester-zoo
    name: Chester Zoo
    nameKo: 체스터 동물원
    kind: park
    lat: 53.22667
    lng: -2.88417
    visitMinutes: 240
    description: {en: "One of the country's largest zoos", ko: "영국에서 손꼽히게 큰 동물원"}
  - id: blackstocks-fish-and-chips
    name: Blackstocks Fish & Chips
    kind: restaurant
    lat: 53.1929
    lng: -2.89299
    visitMinutes: 30
  - id: the-rows
    name: The Rows
    nameKo: 더 로우스
    kind: shoppingStreet
    lat: 53.1902
    lng: -2.8916
    visitMinutes: 60
    description: {en: "Medieval galleries of shops on two levels", ko: "2층으로 이어진 중세 상점 회랑"}
