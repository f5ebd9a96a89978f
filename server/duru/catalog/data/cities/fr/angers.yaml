id: angers
name: Angers
nameKo: 앙제
localName: Angers
country: FR
area: western
lat: 47.471
lng: -0.554
timezone: Europe/Paris
rank: 500
nights: {min: 0, usual: 1, max: 2}
bestMonths: [5, 6, 7, 8, 9]
suits: [solo, couple]
tastes: [history, art]
scene: castle
palette: autumn
description:
  en: Seventeen striped towers guard a hundred-metre tapestry of the Apocalypse. Anjou's vines lie just south.
  ko: 줄무늬 탑 열일곱 개가 요한 묵시록 태피스트리를 지켜요. 앙주 와인의 고장이에요.
activities:
  - {en: Apocalypse Tapestry, ko: 묵시록 태피스트리}
  - {en: Castle walls, ko: 성벽 산책}
  - {en: Anjou wine, ko: 앙주 와인}
nearby:
  - {name: Saumur, nameKo: 소뮈르, lat: 47.2593, lng: -0.0781, travelMinutes: 22}
passInfo:
  mainStation: Angers Saint-Laud
  passes: [eurailGlobal, eurailOneCountry]
  reservations:
    en: TGV INOUI needs a seat reservation; most TER trains do not. OUIGO does not take passes.
    ko: TGV INOUI는 좌석 예약이 필요하고 TER은 대부분 예약 없이 타요. OUIGO는 패스로 탈 수 없어요.
connections:
  - id: paris-nantes-tgv-inoui
    mode: train
    operatorId: sncf
    service: TGV INOUI
    calls: {paris: 0, angers: 88, nantes: 126}
    fareEur: 60
    isPassCovered: true
    reservationEur: 10
    isApproximate: true
  - id: blois-nantes-interloire
    mode: train
    operatorId: sncf
    service: Interloire
    calls: {blois: 0, amboise: 18, tours: 32, angers: 90, nantes: 130}
    fareEur: 45
    isPassCovered: true
    isApproximate: true
  - id: lyon-nantes-tgv-inoui
    mode: train
    operatorId: sncf
    service: TGV INOUI
    calls: {lyon: 0, angers: 235, nantes: 275}
    fareEur: 95
    isPassCovered: true
    reservationEur: 10
    isApproximate: true
places:
  - id: chateau-dangers
    name: Château d'Angers
    nameKo: 앙제성
    kind: castle
    lat: 47.47
    lng: -0.56
    visitMinutes: 120
    description: {en: "Holds the 14th-century Apocalypse Tapestry", ko: "14세기 묵시록 태피스트리"}
  - id: angers-cathedral
    name: Angers Cathedral
    nameKo: 생모리스 대성당
    kind: church
    lat: 47.47056
    lng: -0.555
    visitMinutes: 30
    description: {en: "At the top of a long stair from the river", ko: "강에서 긴 계단을 오르면 나와요"}
  - id: museum-of-fine-arts
    name: Museum of Fine Arts
    nameKo: 앙제 미술관
    localName: Musée des Beaux-Arts
    kind: gallery
    lat: 47.46889
    lng: -0.55472
    visitMinutes: 75
    closedOn: [mon]
    description: {en: "Watteau and Ingres in a Gothic mansion", ko: "고딕 저택의 프랑스 회화"}
  - id: chateau-de-saumur
    name: Château de Saumur
    nameKo: 소뮈르성
    kind: castle
    lat: 47.25611
    lng: -0.0725
    visitMinutes: 180
    isExcursion: true
    description: {en: "A white castle above sparkling wine cellars", ko: "루아르 강변의 하얀 성"}
  - id: bouillon-baron
    name: Bouillon Baron
    kind: restaurant
    lat: 47.47581
    lng: -0.54812
    visitMinutes: 75
    description: {en: "Homely French recipes in a hall of 1895", ko: "1895년 건물에서 먹는 프랑스 가정식"}
  - id: maison-dadam
    name: Maison d'Adam
    nameKo: 아담의 집
    kind: store
    lat: 47.47034
    lng: -0.55417
    visitMinutes: 30
    description: {en: "Crafts in a carved house from 1491", ko: "조각 가득한 옛집의 공예점"}
