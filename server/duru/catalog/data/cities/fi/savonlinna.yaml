id: savonlinna
name: Savonlinna
nameKo: 사본린나
localName: Savonlinna
country: FI
area: northern
lat: 61.868
lng: 28.886
timezone: Europe/Helsinki
rank: 500
nights: {min: 1, usual: 2, max: 3}
bestMonths: [6, 7, 8]
suits: [solo, couple]
tastes: [nature, history, art]
scene: castle
palette: golden
description:
  en: A castle rises straight out of Lake Saimaa. Each July its courtyard becomes an opera house.
  ko: 사이마 호수 위에 중세 성이 떠 있어요. 7월이면 성 안뜰이 오페라 극장이 돼요.
activities:
  - {en: Olavinlinna, ko: 올라빈린나성}
  - {en: Lake steamer, ko: 호수 증기선}
nearby:
  - {name: Punkaharju, nameKo: 풍카하리우, lat: 61.7588, lng: 29.3884, travelMinutes: 30}
connections:
  - id: helsinki-savonlinna-intercity
    mode: train
    operatorId: vr
    service: InterCity
    calls: {helsinki: 0, savonlinna: 255}
    fareEur: 42
    isPassCovered: true
    changeAt: [Parikkala]
    isApproximate: true
places:
  - id: olavinlinna
    name: Olavinlinna
    nameKo: 올라빈린나성
    kind: castle
    lat: 61.86371
    lng: 28.90124
    visitMinutes: 90
    description: {en: "Three round towers on a rock in the lake", ko: "호수 바위 위 세 개의 둥근 탑"}
  - id: riihisaari-museum
    name: Riihisaari Museum
    nameKo: 리히사리 박물관
    kind: museum
    lat: 61.8635
    lng: 28.895
    visitMinutes: 60
    description: {en: "Old steamers and the Saimaa ringed seal", ko: "옛 증기선과 사이마 물범 이야기"}
  - id: savonlinna-cathedral
    name: Savonlinna Cathedral
    nameKo: 사본린나 대성당
    kind: church
    lat: 61.86846
    lng: 28.87715
    visitMinutes: 20
    description: {en: "Red brick on a hill above the water", ko: "물가 언덕의 붉은 벽돌 성당"}
  - id: kerimaki-church
    name: Kerimäki Church
    nameKo: 케리매키 교회
    kind: church
    lat: 61.91262
    lng: 29.28509
    visitMinutes: 90
    isExcursion: true
    description: {en: "One of the world's largest wooden churches", ko: "세계에서 손꼽히게 큰 목조 교회"}
  - id: linnansaari-national-park
    name: Linnansaari National Park
    nameKo: 린난사리 국립공원
    kind: nature
    lat: 62.11056
    lng: 28.50944
    visitMinutes: 300
    isExcursion: true
    description: {en: "Paddle among islands where seals bask", ko: "물범이 사는 호수의 섬들"}
  - id: majakka
    name: Majakka
    kind: restaurant
    lat: 61.86741
    lng: 28.88636
    visitMinutes: 75
    description: {en: "Fried vendace by the passenger harbour", ko: "선착장 앞의 흰송어 튀김"}
  - id: taito-shop
    name: Taito Shop
    kind: store
    lat: 61.8681
    lng: 28.8813
    visitMinutes: 20
    description: {en: "Finnish handicrafts", ko: "핀란드 수공예품"}
