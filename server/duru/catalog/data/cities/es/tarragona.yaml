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
places:
  - id: amphitheatre
    name: Amphitheatre
    nameKo: 원형 경기장
    kind: ruins
    lat: 41.11457
    lng: 1.2588
    visitMinutes: 40
    closedOn: [mon]
    description: {en: "An arena with the sea as backdrop", ko: "바다를 배경으로 한 경기장"}
  - id: tarragona-cathedral
    name: Tarragona Cathedral
    nameKo: 타라고나 대성당
    kind: church
    lat: 41.1192
    lng: 1.25806
    visitMinutes: 50
    description: {en: "Built on the site of a Roman temple", ko: "로마 신전 터에 세운 대성당"}
  - id: roman-circus
    name: Roman Circus
    nameKo: 로마 전차 경기장
    kind: ruins
    lat: 41.1158
    lng: 1.25681
    visitMinutes: 50
    closedOn: [mon]
    description: {en: "Long vaults under the old town", ko: "구시가 아래 남은 긴 통로"}
  - id: devil-s-bridge
    name: Devil's Bridge
    nameKo: 악마의 다리
    localName: Aqüeducte de les Ferreres
    kind: landmark
    lat: 41.14556
    lng: 1.24389
    visitMinutes: 60
    description: {en: "Walk along a Roman aqueduct's channel", ko: "위를 걸을 수 있는 수도교"}
  - id: portaventura
    name: PortAventura
    nameKo: 포르트아벤투라
    kind: amusement
    lat: 41.08778
    lng: 1.15778
    visitMinutes: 420
    isExcursion: true
    description: {en: "Big coasters ten kilometres away", ko: "대형 롤러코스터 테마파크"}
  - id: el-terrat
    name: El Terrat
    kind: restaurant
    lat: 41.11388
    lng: 1.25241
    visitMinutes: 75
    bookAhead: true
    description: {en: "Modern cooking with Ebro delta produce", ko: "에브로 삼각주 재료의 코스"}
  - id: llibreria-la-capona
    name: Llibreria La Capona
    kind: store
    lat: 41.11439
    lng: 1.24804
    visitMinutes: 25
