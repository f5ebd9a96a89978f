id: tarragona
name: Tarragona
nameKo: 타라고나
localName: Tarragona
country: ES
area: southern
lat: 41.117
lng: 1.256
timezone: Europe/Madrid
rank: 350
nights: {min: 0, usual: 1, max: 2}
bestMonths: [4, 5, 6, 9, 10]
suits: [solo, couple, family]
tastes: [history, beach]
scene: ruins
palette: noon
description:
  en: A Roman amphitheatre sits just above the surf. The old town is built into the vaults of the chariot track.
  ko: 로마 원형 경기장 바로 뒤로 지중해가 펼쳐져요. 축제 때는 인간 탑 쌓기를 볼 수 있어요.
activities:
  - {en: Amphitheatre, ko: 원형 경기장}
  - {en: Mediterranean Balcony, ko: 지중해의 발코니}
  - {en: Roman aqueduct, ko: 악마의 다리}
nearby:
  - {name: Sitges, nameKo: 시체스, lat: 41.236, lng: 1.811, travelMinutes: 45}
passInfo:
  mainStation: Tarragona
  passes: [eurailGlobal, eurailOneCountry]
  reservations:
    en: Long-distance and most Media Distancia trains need a reservation.
    ko: 장거리 열차와 대부분의 메디아 디스탄시아 열차는 예약이 필요해요.
connections:
  - id: barcelona-tarragona-train
    mode: train
    operatorId: renfe
    calls: {barcelona: 0, tarragona: 72}
    fareEur: 9
    isPassCovered: true
    isApproximate: true
  - id: sitges-tarragona-train
    mode: train
    operatorId: renfe
    calls: {sitges: 0, tarragona: 55}
    fareEur: 6
    isPassCovered: true
    changeAt: [Sant Vicenç de Calders]
    isApproximate: true
  - id: tarragona-valencia-train
    mode: train
    operatorId: renfe
    calls: {tarragona: 0, valencia: 155}
    fareEur: 28
    isPassCovered: true
    reservationEur: 6.5
    changeAt: [Camp de Tarragona]
    isApproximate: true
