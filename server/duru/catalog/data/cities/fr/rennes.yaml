id: rennes
name: Rennes
nameKo: 렌
localName: Rennes
country: FR
area: western
lat: 48.1115
lng: -1.68
timezone: Europe/Paris
rank: 250
nights: {min: 0, usual: 1, max: 2}
bestMonths: [5, 6, 7, 8, 9]
suits: [solo, friends]
tastes: [food, nightlife, history]
scene: old-town
palette: sunset
description:
  en: Brittany's student capital has striped timber houses and a vast Saturday market. Eat a galette on foot.
  ko: 줄무늬 목조 가옥과 큰 토요 시장이 있는 대학 도시예요. 몽생미셸로 가는 길목이기도 해요.
activities:
  - {en: Lices market, ko: 리스 시장}
  - {en: Galettes, ko: 갈레트}
  - {en: Thabor gardens, ko: 타보르 공원}
nearby:
  - {name: Mont-Saint-Michel, nameKo: 몽생미셸, lat: 48.636, lng: -1.5114, travelMinutes: 70}
  - {name: Saint-Malo, nameKo: 생말로, lat: 48.6493, lng: -2.0257, travelMinutes: 55}
  - {name: Vitré, nameKo: 비트레, lat: 48.1233, lng: -1.2094, travelMinutes: 25}
passInfo:
  mainStation: Rennes
  passes: [eurailGlobal, eurailOneCountry]
  reservations:
    en: TGV INOUI needs a seat reservation; most TER trains do not. OUIGO does not take passes.
    ko: TGV INOUI는 좌석 예약이 필요하고 TER은 대부분 예약 없이 타요. OUIGO는 패스로 탈 수 없어요.
connections:
  - id: paris-saint-malo-tgv-inoui
    mode: train
    operatorId: sncf
    service: TGV INOUI
    calls: {paris: 0, rennes: 88, saint-malo: 142}
    fareEur: 65
    isPassCovered: true
    reservationEur: 10
    isApproximate: true
  - id: rennes-saint-malo-ter
    mode: train
    operatorId: sncf
    service: TER
    calls: {rennes: 0, saint-malo: 55}
    fareEur: 16
    isPassCovered: true
    isApproximate: true
  - id: rennes-mont-saint-michel-bus
    mode: bus
    operatorId: keolis-armor
    calls: {rennes: 0, mont-saint-michel: 70}
    fareEur: 15
    isApproximate: true
  - id: nantes-rennes-ter
    mode: train
    operatorId: sncf
    service: TER
    calls: {nantes: 0, rennes: 80}
    fareEur: 27
    isPassCovered: true
  - id: lyon-rennes-tgv-inoui
    mode: train
    operatorId: sncf
    service: TGV INOUI
    calls: {lyon: 0, rennes: 240}
    fareEur: 95
    isPassCovered: true
    reservationEur: 10
    isApproximate: true
places:
  - id: parlement-de-bretagne
    name: Parlement de Bretagne
    nameKo: 브르타뉴 고등법원
    kind: landmark
    lat: 48.11283
    lng: -1.67781
    visitMinutes: 45
    description: {en: "Gilded chambers, seen on guided tours", ko: "투어로 보는 황금빛 법정"}
  - id: parc-du-thabor
    name: Parc du Thabor
    nameKo: 타보르 공원
    kind: park
    lat: 48.11417
    lng: -1.67
    visitMinutes: 60
    description: {en: "Roses, an aviary and glasshouses", ko: "장미원과 온실이 있는 공원"}
  - id: rennes-cathedral
    name: Rennes Cathedral
    nameKo: 렌 대성당
    kind: church
    lat: 48.11168
    lng: -1.68326
    visitMinutes: 20
    description: {en: "Plain outside, gold and marble within", ko: "겉은 수수하고 안은 화려한 성당"}
  - id: museum-of-fine-arts
    name: Museum of Fine Arts
    nameKo: 렌 미술관
    localName: Musée des Beaux-Arts
    kind: gallery
    lat: 48.10944
    lng: -1.675
    visitMinutes: 75
    closedOn: [mon]
    description: {en: "Home of La Tour's The Newborn", ko: "라투르의 갓난아기가 있는 곳"}
  - id: breizh-cafe-rennes
    name: Breizh Café Rennes
    nameKo: 브레즈 카페
    kind: restaurant
    lat: 48.11233
    lng: -1.68329
    visitMinutes: 75
    description: {en: "Galettes beside the market halls", ko: "시장 옆의 갈레트 전문점"}
  - id: marche-des-lices
    name: Marché des Lices
    nameKo: 리스 시장
    kind: market
    lat: 48.113
    lng: -1.6839
    visitMinutes: 60
    closedOn: [mon, tue, wed, thu, fri, sun]
    description: {en: "Saturday morning; try a galette-saucisse", ko: "토요일 아침의 소시지 갈레트"}
