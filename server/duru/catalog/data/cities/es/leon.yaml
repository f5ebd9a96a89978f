id: leon
name: León
nameKo: 레온
localName: León
country: ES
area: southern
lat: 42.599
lng: -5.569
timezone: Europe/Madrid
rank: 350
nights: {min: 0, usual: 1, max: 2}
bestMonths: [5, 6, 9, 10]
suits: [solo, couple]
tastes: [history, art, food]
scene: cathedral
palette: noon
description:
  en: Its cathedral is more stained glass than stone. Pilgrims rest here for the free tapas of the Barrio Húmedo.
  ko: 스테인드글라스가 벽을 가득 채운 대성당이 있어요. 순례자들이 하루 더 쉬어 가는 도시예요.
activities:
  - {en: Stained glass, ko: 스테인드글라스}
  - {en: Casa Botines, ko: 카사 보티네스}
  - {en: Free tapas, ko: 무료 타파스}
nearby:
  - {name: Astorga, nameKo: 아스토르가, lat: 42.4588, lng: -6.056, travelMinutes: 45}
passInfo:
  mainStation: León
  passes: [eurailGlobal, eurailOneCountry]
  reservations:
    en: AVE, Alvia and other long-distance Renfe trains need a reservation.
    ko: AVE, 알비아 등 렌페 장거리 열차는 예약이 필요해요.
connections:
  - id: burgos-leon-train
    mode: train
    operatorId: renfe
    calls: {burgos: 0, leon: 100}
    fareEur: 22
    isPassCovered: true
    reservationEur: 6.5
    isApproximate: true
places:
  - id: leon-cathedral
    name: León Cathedral
    nameKo: 레온 대성당
    kind: church
    lat: 42.59944
    lng: -5.56667
    visitMinutes: 60
    description: {en: "Walls of medieval stained glass", ko: "중세 스테인드글라스의 벽"}
  - id: san-isidoro
    name: San Isidoro
    nameKo: 산 이시도로 성당
    kind: church
    lat: 42.60075
    lng: -5.57094
    visitMinutes: 60
    description: {en: "Romanesque frescoes over royal tombs", ko: "왕실 묘를 덮은 로마네스크 벽화"}
  - id: casa-botines
    name: Casa Botines
    nameKo: 카사 보티네스
    kind: landmark
    lat: 42.59841
    lng: -5.57071
    visitMinutes: 60
    closedOn: [tue]
    description: {en: "Gaudí's turreted textile warehouse", ko: "가우디가 지은 성 같은 건물"}
  - id: san-marcos
    name: San Marcos
    nameKo: 산 마르코스 수도원
    kind: landmark
    lat: 42.60181
    lng: -5.58211
    visitMinutes: 30
    description: {en: "A hundred metres of carved façade", ko: "100m에 걸친 조각 정면"}
  - id: musac
    name: MUSAC
    nameKo: 무삭 현대 미술관
    localName: Museo de Arte Contemporáneo de Castilla y León
    kind: gallery
    lat: 42.60639
    lng: -5.58278
    visitMinutes: 60
    closedOn: [mon]
    description: {en: "Clad in the cathedral's colours", ko: "색유리로 감싼 미술관"}
  - id: el-rebote
    name: El Rebote
    kind: bar
    lat: 42.59655
    lng: -5.56761
    visitMinutes: 25
    description: {en: "A free croquette with each drink", ko: "음료마다 크로켓이 하나씩"}
  - id: ezequiel
    name: Ezequiel
    kind: restaurant
    lat: 42.59838
    lng: -5.56951
    visitMinutes: 75
    description: {en: "Big plates of cecina and chorizo", ko: "푸짐한 소고기 햄 세시나"}
  - id: calle-ancha
    name: Calle Ancha
    nameKo: 안차 거리
    kind: shoppingStreet
    lat: 42.5985
    lng: -5.5692
    visitMinutes: 45
    description: {en: "Shops between Gaudí's house and the cathedral", ko: "가우디 건물과 대성당 사이의 상점가"}
