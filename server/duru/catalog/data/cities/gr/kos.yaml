id: kos
name: Kos
nameKo: 코스
localName: Κως
country: GR
area: southern
lat: 36.893
lng: 27.288
timezone: Europe/Athens
rank: 500
nights: {min: 1, usual: 2, max: 4}
bestMonths: [5, 6, 7, 8, 9]
suits: [family, friends]
tastes: [beach, history]
scene: beach
palette: sunrise
description:
  en: Hippocrates' island is flat enough to tour by bicycle. Ruins lie open among the streets of the port.
  ko: 의학의 아버지 히포크라테스의 섬이에요. 길이 평탄해 자전거로 유적과 해변을 돌아요.
activities:
  - {en: Asklepion, ko: 아스클레피온}
  - {en: Coastal cycling, ko: 해안 자전거}
  - {en: Zia sunset, ko: 지아 마을 노을}
nearby:
  - {name: Nisyros, nameKo: 니시로스섬, lat: 36.611, lng: 27.133, travelMinutes: 90}
connections:
  - id: athens-kos-flight
    mode: flight
    operatorId: aegean
    calls: {athens: 0, kos: 55}
    fareEur: 85
    isApproximate: true
  - id: rhodes-kos-ferry
    mode: ferry
    operatorId: dodekanisos-seaways
    calls: {rhodes: 0, kos: 150}
    fareEur: 38
    isApproximate: true
places:
  - id: asklepion
    name: Asklepion
    nameKo: 아스클레피온
    kind: ruins
    lat: 36.8758
    lng: 27.25699
    visitMinutes: 75
    description: {en: "Terraces of the ancient healing centre", ko: "고대 의료원의 계단식 유적"}
  - id: tree-of-hippocrates
    name: Tree of Hippocrates
    nameKo: 히포크라테스 나무
    kind: landmark
    lat: 36.89474
    lng: 27.29099
    visitMinutes: 15
    description: {en: "The plane tree where he is said to have taught", ko: "그가 가르쳤다는 플라타너스"}
  - id: ancient-agora
    name: Ancient Agora
    nameKo: 고대 아고라
    kind: ruins
    lat: 36.89333
    lng: 27.29056
    visitMinutes: 35
    description: {en: "Open ruins uncovered by an earthquake", ko: "지진으로 드러난 시장 터"}
  - id: casa-romana
    name: Casa Romana
    nameKo: 카사 로마나
    kind: museum
    lat: 36.88991
    lng: 27.28844
    visitMinutes: 40
    closedOn: [tue]
    description: {en: "A rebuilt Roman house with mosaics", ko: "복원한 로마 저택"}
  - id: neratzia-castle
    name: Neratzia Castle
    nameKo: 네라치아 성
    kind: castle
    lat: 36.89626
    lng: 27.29014
    visitMinutes: 30
    description: {en: "The Knights' walls on the harbour", ko: "항구를 지키는 기사단의 성"}
