id: nicosia
name: Nicosia
nameKo: 니코시아
localName: Λευκωσία
aliases: [Lefkosia]
country: CY
area: southern
lat: 35.173
lng: 33.363
timezone: Asia/Nicosia
rank: 500
nights: {min: 0, usual: 1, max: 2}
bestMonths: [3, 4, 5, 10, 11]
suits: [solo]
tastes: [history, food]
scene: old-town
palette: golden
description:
  en: Star-shaped Venetian walls enclose a capital still divided. A UN buffer zone cuts across its main street.
  ko: 별 모양 성벽 안이 남북으로 나뉜 분단 수도예요. 번화가 한가운데 검문소가 있어요.
activities:
  - {en: Ledra Street, ko: 레드라 거리}
  - {en: Cyprus Museum, ko: 키프로스 박물관}
  - {en: Meze, ko: 메제}
nearby:
  - {name: Larnaca, nameKo: 라르나카, lat: 34.913, lng: 33.637, travelMinutes: 65}
connections:
  - id: larnaca-nicosia-bus
    mode: bus
    operatorId: intercity-buses
    calls: {larnaca: 0, nicosia: 70}
    fareEur: 5
    isApproximate: true
  - id: paphos-nicosia-bus
    mode: bus
    operatorId: intercity-buses
    calls: {paphos: 0, nicosia: 120}
    fareEur: 8
    isApproximate: true
places:
  - id: cyprus-museum
    name: Cyprus Museum
    nameKo: 키프로스 박물관
    kind: museum
    lat: 35.17167
    lng: 33.35528
    visitMinutes: 90
    closedOn: [mon]
    description: {en: "A crowd of terracotta warriors", ko: "테라코타 병사 무리"}
  - id: ledra-street
    name: Ledra Street
    nameKo: 레드라 거리
    kind: district
    lat: 35.17444
    lng: 33.36139
    visitMinutes: 60
    description: {en: "Bring a passport for the crossing", ko: "검문소를 지나려면 여권이 필요해요"}
  - id: buyuk-han
    name: Büyük Han
    nameKo: 뷔위크 한
    kind: landmark
    lat: 35.1763
    lng: 33.3625
    visitMinutes: 40
    description: {en: "An Ottoman inn in the northern half", ko: "북쪽 지역의 오스만 대상 숙소"}
  - id: selimiye-mosque
    name: Selimiye Mosque
    nameKo: 셀리미예 모스크
    kind: landmark
    lat: 35.17639
    lng: 33.36444
    visitMinutes: 30
    description: {en: "A Gothic cathedral with minarets", ko: "첨탑을 단 고딕 대성당"}
  - id: famagusta-gate
    name: Famagusta Gate
    nameKo: 파마구스타 문
    kind: landmark
    lat: 35.1743
    lng: 33.3712
    visitMinutes: 20
    description: {en: "The grandest gate in the Venetian walls", ko: "베네치아 성벽의 가장 큰 문"}
  - id: zanettos
    name: Zanettos
    nameKo: 자네토스
    kind: restaurant
    lat: 35.17278
    lng: 33.36474
    visitMinutes: 75
    bookAhead: true
    description: {en: "Endless meze since 1938", ko: "1938년부터 이어 온 메제 식당"}
  - id: rustem-s-bookshop
    name: Rüstem's Bookshop
    kind: store
    lat: 35.17718
    lng: 33.36115
    visitMinutes: 25
    description: {en: "Old bookshop with a courtyard café", ko: "안뜰 카페가 있는 오래된 서점"}
