id: salamanca
name: Salamanca
nameKo: 살라망카
localName: Salamanca
country: ES
area: southern
lat: 40.964
lng: -5.6645
timezone: Europe/Madrid
rank: 250
nights: {min: 0, usual: 1, max: 2}
bestMonths: [4, 5, 6, 9, 10]
suits: [solo, couple, friends]
tastes: [history, nightlife, art]
scene: cathedral
palette: sunset
description:
  en: Sandstone turns gold around Spain's oldest university. Find the carved frog, then sit in the Plaza Mayor.
  ko: 황금빛 사암으로 지은 오래된 대학 도시예요. 정문 조각에서 행운의 개구리를 찾아보세요.
activities:
  - {en: Plaza Mayor, ko: 마요르 광장}
  - {en: University, ko: 살라망카 대학}
  - {en: Cathedral towers, ko: 대성당 탑}
nearby:
  - {name: Ávila, nameKo: 아빌라, lat: 40.656, lng: -4.699, travelMinutes: 70}
passInfo:
  mainStation: Salamanca
  passes: [eurailGlobal, eurailOneCountry]
  reservations:
    en: Long-distance and most Media Distancia trains need a reservation.
    ko: 장거리 열차와 대부분의 메디아 디스탄시아 열차는 예약이 필요해요.
connections:
  - id: madrid-salamanca-train
    mode: train
    operatorId: renfe
    calls: {madrid: 0, segovia: 28, salamanca: 100}
    fareEur: 32
    isPassCovered: true
    reservationEur: 6.5
    isApproximate: true
  - id: madrid-salamanca-train-via-avila
    mode: train
    operatorId: renfe
    service: Media Distancia
    calls: {madrid: 0, avila: 92, salamanca: 165}
    fareEur: 24
    isPassCovered: true
    reservationEur: 4
    isApproximate: true
  - id: valladolid-salamanca-train
    mode: train
    operatorId: renfe
    service: Media Distancia
    calls: {valladolid: 0, salamanca: 70}
    fareEur: 11
    isPassCovered: true
    reservationEur: 4
    isApproximate: true
  - id: salamanca-porto-bus
    mode: bus
    operatorId: flixbus
    calls: {salamanca: 0, porto: 315}
    fareEur: 25
    isApproximate: true
places:
  - id: plaza-mayor
    name: Plaza Mayor
    nameKo: 마요르 광장
    kind: square
    lat: 40.965
    lng: -5.6641
    visitMinutes: 45
    description: {en: "Spain's finest square when the lights come on", ko: "불이 켜질 때 가장 아름다운 광장"}
  - id: new-cathedral
    name: New Cathedral
    nameKo: 신 대성당
    kind: church
    lat: 40.96069
    lng: -5.666
    visitMinutes: 50
    description: {en: "Spot the astronaut on the doorway", ko: "정문 조각 속 우주인을 찾아요"}
  - id: old-cathedral
    name: Old Cathedral
    nameKo: 구 대성당
    kind: church
    lat: 40.96045
    lng: -5.66646
    visitMinutes: 40
    description: {en: "A 53-panel painted altarpiece", ko: "53장의 그림으로 짠 제단"}
  - id: casa-de-las-conchas
    name: Casa de las Conchas
    nameKo: 조개의 집
    kind: landmark
    lat: 40.96293
    lng: -5.66581
    visitMinutes: 20
    description: {en: "Studded with 300 stone shells", ko: "돌 조개 300개가 박힌 집"}
  - id: casa-lis
    name: Casa Lis
    nameKo: 카사 리스
    kind: museum
    lat: 40.95952
    lng: -5.66686
    visitMinutes: 60
    description: {en: "Art Nouveau under stained glass", ko: "색유리 저택의 아르누보 공예"}
  - id: roman-bridge
    name: Roman Bridge
    nameKo: 로마 다리
    kind: landmark
    lat: 40.95778
    lng: -5.6702
    visitMinutes: 25
    description: {en: "The skyline from across the Tormes", ko: "강 건너에서 보는 대성당"}
  - id: university-of-salamanca
    name: University of Salamanca
    nameKo: 살라망카 대학
    kind: landmark
    lat: 40.96144
    lng: -5.66726
    visitMinutes: 60
    description: {en: "Find the frog on the carved façade", ko: "정문 조각 속 개구리 찾기"}
  - id: san-esteban
    name: San Esteban
    nameKo: 산 에스테반 수도원
    kind: church
    lat: 40.96082
    lng: -5.66255
    visitMinutes: 45
    description: {en: "Where Columbus argued his case", ko: "콜럼버스가 항해를 설득한 곳"}
  - id: calixto-and-melibea-garden
    name: Calixto and Melibea Garden
    nameKo: 칼릭스토와 멜리베아 정원
    kind: park
    lat: 40.95936
    lng: -5.66582
    visitMinutes: 20
    description: {en: "A lovers' garden on the old wall", ko: "성벽 위 연인들의 정원"}
  - id: el-bardo
    name: El Bardo
    kind: restaurant
    lat: 40.963
    lng: -5.66609
    visitMinutes: 75
    description: {en: "Castilian set lunch by the shell house", ko: "조개의 집 옆 카스티야 정식"}
  - id: joyeria-paco-moro
    name: Joyería Paco Moro
    kind: store
    lat: 40.9639
    lng: -5.66542
    visitMinutes: 25
