id: toledo
name: Toledo
nameKo: 톨레도
localName: Toledo
country: ES
area: southern
lat: 39.8581
lng: -4.0226
timezone: Europe/Madrid
rank: 63
nights: {min: 0, usual: 1, max: 2}
bestMonths: [4, 5, 9, 10]
suits: [solo, couple, family, friends]
tastes: [history, art]
scene: hill-town
palette: golden
description:
  en: Spain's old capital sits in a loop of the Tagus. Churches, synagogues and El Grecos fill its lanes.
  ko: 타호강이 감싸 도는 스페인의 옛 수도예요. 미로 같은 골목에서 엘 그레코의 그림을 만나요.
activities:
  - {en: Cathedral, ko: 톨레도 대성당}
  - {en: Valley viewpoint, ko: 바예 전망대}
  - {en: El Greco, ko: 엘 그레코}
nearby:
  - {name: Consuegra, nameKo: 콘수에그라, lat: 39.461, lng: -3.608, travelMinutes: 75}
passInfo:
  mainStation: Toledo
  passes: [eurailGlobal, eurailOneCountry]
  reservations:
    en: The high-speed Avant trains from Madrid need a reservation.
    ko: 마드리드를 오가는 고속열차 아반트는 예약이 필요해요.
places:
  - id: toledo-cathedral
    name: Toledo Cathedral
    nameKo: 톨레도 대성당
    kind: church
    lat: 39.85708
    lng: -4.02389
    visitMinutes: 90
    description: {en: "A skylit altar and El Grecos in the sacristy", ko: "빛이 쏟아지는 제단과 엘 그레코"}
  - id: mirador-del-valle
    name: Mirador del Valle
    nameKo: 바예 전망대
    kind: viewpoint
    lat: 39.85037
    lng: -4.02251
    visitMinutes: 40
    description: {en: "The whole city inside its river bend", ko: "강이 감싼 도시 전체가 한눈에"}
  - id: santo-tome
    name: Santo Tomé
    nameKo: 산토 토메 성당
    kind: church
    lat: 39.85682
    lng: -4.02813
    visitMinutes: 25
    description: {en: "El Greco's Burial of the Count of Orgaz", ko: "오르가스 백작의 매장이 있는 곳"}
  - id: alcazar
    name: Alcázar
    nameKo: 알카사르
    kind: castle
    lat: 39.85806
    lng: -4.02056
    visitMinutes: 75
    closedOn: [mon]
    description: {en: "The hilltop fortress, now the army museum", ko: "군사 박물관이 된 언덕 위 요새"}
  - id: san-juan-de-los-reyes
    name: San Juan de los Reyes
    nameKo: 산 후안 데 로스 레예스 수도원
    kind: church
    lat: 39.85769
    lng: -4.03158
    visitMinutes: 40
    description: {en: "Isabella's lace-carved cloister", ko: "이사벨 여왕이 세운 회랑"}
  - id: santa-maria-la-blanca
    name: Santa María la Blanca
    nameKo: 산타 마리아 라 블랑카
    kind: landmark
    lat: 39.85694
    lng: -4.03044
    visitMinutes: 20
    description: {en: "A synagogue of white horseshoe arches", ko: "하얀 말굽 아치의 유대교 회당"}
  - id: alcantara-bridge
    name: Alcántara Bridge
    nameKo: 알칸타라 다리
    kind: landmark
    lat: 39.8603
    lng: -4.0175
    visitMinutes: 20
    description: {en: "The way in on foot from the station", ko: "기차역에서 걸어 들어가는 다리"}
  - id: el-greco-museum
    name: El Greco Museum
    nameKo: 엘 그레코 미술관
    kind: gallery
    lat: 39.85586
    lng: -4.02906
    visitMinutes: 50
    closedOn: [mon]
    description: {en: "His apostles and his view of the city", ko: "12사도 연작과 톨레도 풍경화"}
  - id: plaza-de-zocodover
    name: Plaza de Zocodover
    nameKo: 소코도베르 광장
    kind: square
    lat: 39.85946
    lng: -4.02137
    visitMinutes: 20
    description: {en: "Where the little tourist train starts", ko: "꼬마 열차가 출발하는 광장"}
  - id: san-martin-bridge
    name: San Martín Bridge
    nameKo: 산 마르틴 다리
    kind: landmark
    lat: 39.8566
    lng: -4.03423
    visitMinutes: 20
    description: {en: "Medieval span with a zip line beside it", ko: "집라인이 옆을 지나는 중세 다리"}
  - id: cristo-de-la-luz
    name: Cristo de la Luz
    nameKo: 크리스토 데 라 루스 모스크
    kind: church
    lat: 39.86056
    lng: -4.02425
    visitMinutes: 20
    description: {en: "A tiny mosque from the year 999", ko: "999년에 지은 작은 모스크"}
  - id: bisagra-gate
    name: Bisagra Gate
    nameKo: 비사그라 문
    kind: landmark
    lat: 39.8625
    lng: -4.0252
    visitMinutes: 10
    description: {en: "The imperial eagle over the main gate", ko: "쌍두 독수리를 새긴 정문"}
  - id: bar-ludena
    name: Bar Ludeña
    nameKo: 루데냐
    kind: bar
    lat: 39.85865
    lng: -4.02229
    visitMinutes: 45
    description: {en: "Home of carcamusas pork stew", ko: "돼지고기 스튜 카르카무사스"}
  - id: la-abadia
    name: La Abadía
    nameKo: 라 아바디아
    kind: restaurant
    lat: 39.85995
    lng: -4.0229
    visitMinutes: 75
    description: {en: "Game and house beer in brick cellars", ko: "벽돌 지하실의 사슴 요리와 맥주"}
  - id: alfileritos-24
    name: Alfileritos 24
    kind: restaurant
    lat: 39.85978
    lng: -4.0235
    visitMinutes: 75
    description: {en: "Modern Castilian food round a patio", ko: "안뜰에서 먹는 카스티야 요리"}
  - id: la-encina-de-ortega
    name: La Encina de Ortega
    nameKo: 라 엔시나 데 오르테가
    kind: store
    lat: 39.85919
    lng: -4.02324
    visitMinutes: 20
    description: {en: "Iberian ham near Plaza de Zocodover", ko: "소코도베르 광장 근처의 하몽 가게"}
