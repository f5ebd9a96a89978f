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
