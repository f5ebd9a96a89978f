id: trondheim
name: Trondheim
nameKo: 트론헤임
localName: Trondheim
aliases: [트론하임]
country: "NO"
area: northern
lat: 63.4305
lng: 10.3951
timezone: Europe/Oslo
rank: 250
nights: {min: 1, usual: 2, max: 3}
bestMonths: [5, 6, 7, 8, 9]
suits: [solo, couple]
tastes: [history, food]
scene: river-city
palette: autumn
description:
  en: Painted warehouses stand on stilts in the river. Pilgrims still walk to the Viking king's cathedral.
  ko: 강 위로 색색의 목조 창고가 늘어선 옛 수도예요. 니다로스 대성당으로 순례자가 찾아와요.
activities:
  - {en: Nidaros Cathedral, ko: 니다로스 대성당}
  - {en: Old Town Bridge, ko: 구시가 다리}
  - {en: Bakklandet, ko: 바클란데}
nearby:
  - {name: Røros, nameKo: 뢰로스, lat: 62.5747, lng: 11.3842, travelMinutes: 150}
passInfo:
  mainStation: Trondheim S
  passes: [eurailGlobal, eurailOneCountry]
  reservations:
    en: Reserve long-distance trains ahead; they fill up in summer.
    ko: 장거리 열차는 미리 예약하세요. 여름에는 자리가 빨리 차요.
connections:
  - id: oslo-trondheim-dovre-line-via-sj-nord
    mode: nightTrain
    operatorId: sj-nord
    service: Dovre Line
    calls: {oslo: 0, trondheim: 461}
    fareEur: 80
    isPassCovered: true
    reservationEur: 5
    isOvernight: true
  - id: oslo-trondheim-flight
    mode: flight
    operatorId: sas
    calls: {oslo: 0, trondheim: 55}
    fareEur: 80
    isApproximate: true
  - id: bergen-trondheim-ferry
    mode: ferry
    operatorId: hurtigruten
    calls: {bergen: 0, alesund: 795, trondheim: 2235}
    fareEur: 330
    isOvernight: true
    isApproximate: true
places:
  - id: nidaros-cathedral
    name: Nidaros Cathedral
    nameKo: 니다로스 대성당
    kind: church
    lat: 63.42687
    lng: 10.3971
    visitMinutes: 60
    description: {en: "Built over St Olav's grave", ko: "성 올라프의 무덤 위에 선 성당"}
  - id: old-town-bridge
    name: Old Town Bridge
    nameKo: 구시가 다리
    kind: landmark
    lat: 63.42813
    lng: 10.40182
    visitMinutes: 20
    description: {en: "Red portals facing the stilted warehouses", ko: "색색의 창고가 보이는 빨간 다리"}
  - id: kristiansten-fortress
    name: Kristiansten Fortress
    nameKo: 크리스티안스텐 요새
    kind: viewpoint
    lat: 63.42694
    lng: 10.41056
    visitMinutes: 45
    description: {en: "A white tower with the city view", ko: "시내가 보이는 하얀 요새"}
  - id: munkholmen
    name: Munkholmen
    nameKo: 뭉크홀멘섬
    kind: nature
    lat: 63.45103
    lng: 10.38349
    visitMinutes: 120
    description: {en: "Monastery, prison, now a summer beach", ko: "감옥을 거쳐 해수욕장이 된 섬"}
  - id: stiftsgarden
    name: Stiftsgården
    nameKo: 스티프츠고르덴
    kind: palace
    lat: 63.43169
    lng: 10.39489
    visitMinutes: 45
    description: {en: "The king's wooden residence, open in summer", ko: "여름에 여는 목조 왕궁"}
  - id: baklandet-skydsstation
    name: Baklandet Skydsstation
    nameKo: 바클란데 쉬스스타숀
    kind: restaurant
    lat: 63.42738
    lng: 10.40333
    visitMinutes: 75
    description: {en: "Fish soup and aquavit in a coaching inn", ko: "옛 역참에서 먹는 생선 수프"}
  - id: nordre-gate
    name: Nordre gate
    nameKo: 노르드레 거리
    kind: shoppingStreet
    lat: 63.4324
    lng: 10.3975
    visitMinutes: 30
    description: {en: "The centre's pedestrian shopping street", ko: "도심의 보행자 쇼핑 거리"}
