id: kemi
name: Kemi
nameKo: 케미
localName: Kemi
country: FI
area: northern
lat: 65.736
lng: 24.564
timezone: Europe/Helsinki
rank: 500
nights: {min: 0, usual: 1, max: 2}
bestMonths: [1, 2, 3]
suits: [couple, family]
tastes: [nature]
scene: arctic
palette: noon
description:
  en: Ride an icebreaker into the frozen gulf and float in its wake. Ashore, the walls are made of snow.
  ko: 쇄빙선을 타고 얼어붙은 바다로 나가요. 방수복을 입고 얼음 사이에 떠 볼 수도 있어요.
activities:
  - {en: Icebreaker cruise, ko: 쇄빙선 크루즈}
  - {en: SnowCastle, ko: 눈의 성}
nearby:
  - {name: Tornio, nameKo: 토르니오, lat: 65.848, lng: 24.147, travelMinutes: 30}
passInfo:
  mainStation: Kemi
  passes: [eurailGlobal, eurailOneCountry]
  reservations:
    en: Seats are optional on VR day trains; cabins on Lapland night trains must be reserved.
    ko: VR 주간 열차의 좌석 예약은 선택이고, 라플란드 야간열차 침대칸은 예약이 필요해요.
connections:
  - id: lulea-kemi-bus
    mode: bus
    operatorId: lanstrafiken-norrbotten
    calls: {lulea: 0, kemi: 200}
    fareEur: 28
    changeAt: [Haparanda]
    isApproximate: true
  - id: helsinki-rovaniemi-intercity
    mode: train
    operatorId: vr
    service: InterCity
    calls: {helsinki: 0, tampere: 100, kemi: 415, rovaniemi: 495}
    fareEur: 70
    isPassCovered: true
    isApproximate: true
  - id: helsinki-rovaniemi-santa-claus-express
    mode: nightTrain
    operatorId: vr
    service: Santa Claus Express
    calls: {helsinki: 0, tampere: 150, kemi: 615, rovaniemi: 710}
    fareEur: 90
    isPassCovered: true
    reservationEur: 49
    isOvernight: true
    isApproximate: true
places:
  - id: icebreaker-sampo
    name: Icebreaker Sampo
    nameKo: 삼포 쇄빙선
    kind: ride
    lat: 65.664
    lng: 24.525
    visitMinutes: 240
    bookAhead: true
    isExcursion: true
    description: {en: "Winter cruises with a float among the ice", ko: "얼음 바다에 떠 보는 겨울 크루즈"}
  - id: snowcastle
    name: SnowCastle
    nameKo: 케미 눈의 성
    kind: landmark
    lat: 65.7261
    lng: 24.5687
    visitMinutes: 75
    description: {en: "Ice sculptures and an ice restaurant", ko: "얼음 조각과 얼음 식당"}
  - id: kemi-church
    name: Kemi Church
    nameKo: 케미 교회
    kind: church
    lat: 65.73222
    lng: 24.56306
    visitMinutes: 20
    description: {en: "A pink neo-Gothic church", ko: "분홍빛 신고딕 교회"}
  - id: bothnian-bay-national-park
    name: Bothnian Bay National Park
    nameKo: 보트니아만 국립공원
    kind: nature
    lat: 65.62278
    lng: 24.31944
    visitMinutes: 300
    isExcursion: true
    description: {en: "Low islands, reached by boat in summer", ko: "여름에 배로 가는 낮은 섬들"}
