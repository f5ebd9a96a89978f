id: malmo
name: Malmö
nameKo: 말뫼
localName: Malmö
aliases: [Malmo]
country: SE
area: northern
lat: 55.605
lng: 13.001
timezone: Europe/Stockholm
rank: 250
nights: {min: 0, usual: 1, max: 2}
bestMonths: [5, 6, 7, 8, 9]
suits: [solo, couple, friends]
tastes: [food, art]
scene: harbour
palette: spring
description:
  en: A twisting tower rose where the shipyard crane once stood. Copenhagen is just across the bridge.
  ko: 조선소 크레인이 떠난 자리에 비틀린 빌딩이 솟았어요. 다리만 건너면 코펜하겐이에요.
activities:
  - {en: Turning Torso, ko: 터닝 토르소}
  - {en: Lilla Torg, ko: 릴라 광장}
  - {en: Sea bath, ko: 바다 사우나}
nearby:
  - {name: Lund, nameKo: 룬드, lat: 55.704, lng: 13.193, travelMinutes: 12}
  - {name: Copenhagen, nameKo: 코펜하겐, lat: 55.678, lng: 12.576, travelMinutes: 40}
passInfo:
  mainStation: Malmö Central
  passes: [eurailGlobal, eurailOneCountry]
  reservations:
    en: SJ high-speed and night trains need a reservation; regional trains do not.
    ko: SJ 고속열차와 야간열차는 예약이 필요하고 지역 열차는 예약 없이 타요.
connections:
  - id: stockholm-malmo-night-train
    mode: nightTrain
    operatorId: sj
    calls: {stockholm: 0, malmo: 462}
    fareEur: 65
    isPassCovered: true
    reservationEur: 25
    isOvernight: true
places:
  - id: turning-torso
    name: Turning Torso
    nameKo: 터닝 토르소
    kind: landmark
    lat: 55.61333
    lng: 12.97639
    visitMinutes: 40
    description: {en: "A 190 m tower that twists a quarter turn", ko: "90도 비틀린 190m 빌딩"}
  - id: malmo-castle
    name: Malmö Castle
    nameKo: 말뫼성
    kind: castle
    lat: 55.605
    lng: 12.9875
    visitMinutes: 90
    closedOn: [mon]
    description: {en: "Museums and an aquarium inside the moat", ko: "해자 안의 박물관과 수족관"}
  - id: st-peters-church
    name: St Peter's Church
    nameKo: 성 베드로 교회
    kind: church
    lat: 55.60694
    lng: 13.00344
    visitMinutes: 20
    description: {en: "White vaults in Baltic brick Gothic", ko: "하얀 천장의 벽돌 고딕 교회"}
  - id: moderna-museet-malmo
    name: Moderna Museet Malmö
    nameKo: 말뫼 현대 미술관
    kind: gallery
    lat: 55.6046
    lng: 13.0096
    visitMinutes: 60
    closedOn: [mon]
    description: {en: "An orange box on a power station", ko: "발전소에 붙인 주황색 상자"}
  - id: namu
    name: Namu
    nameKo: 나무
    kind: restaurant
    lat: 55.6052
    lng: 12.99753
    visitMinutes: 75
    description: {en: "Korean cooking with Skåne produce", ko: "스웨덴 재료로 만드는 한식"}
  - id: sodergatan
    name: Södergatan
    nameKo: 쇠데르가탄
    kind: shoppingStreet
    lat: 55.60425
    lng: 13.00124
    visitMinutes: 40
    description: {en: "The pedestrian street south of Stortorget", ko: "스토르토리에트 남쪽 보행자 거리"}
