id: paros
name: Paros
nameKo: 파로스
localName: Πάρος
country: GR
area: southern
lat: 37.085
lng: 25.15
timezone: Europe/Athens
rank: 350
nights: {min: 2, usual: 3, max: 4}
bestMonths: [5, 6, 7, 8, 9]
suits: [couple, friends]
tastes: [beach, villages, romance, nightlife]
scene: white-village
palette: spring
description:
  en: Taverna tables crowd the little fishing harbour of Naoussa. A marble path links the villages inland.
  ko: 하얀 골목에 부겐빌레아가 흐드러진 섬이에요. 나우사 항구의 식탁에서 저녁을 보내요.
activities:
  - {en: Naoussa, ko: 나우사 항구}
  - {en: Kolymbithres, ko: 콜림비트레스 해변}
  - {en: Lefkes, ko: 레프케스 마을}
nearby:
  - {name: Antiparos, nameKo: 안티파로스, lat: 37.04, lng: 25.083, travelMinutes: 30}
  - {name: Naxos, nameKo: 낙소스, lat: 37.1055, lng: 25.376, travelMinutes: 45}
connections:
  - id: mykonos-paros-ferry
    mode: ferry
    operatorId: seajets
    calls: {mykonos: 0, paros: 45}
    fareEur: 50
    months: [4, 5, 6, 7, 8, 9, 10]
    isApproximate: true
places:
  - id: naoussa
    name: Naoussa
    nameKo: 나우사
    kind: district
    lat: 37.1245
    lng: 25.237
    visitMinutes: 150
    description: {en: "A white harbour that fills at dinner", ko: "저녁이면 붐비는 하얀 항구"}
  - id: panagia-ekatontapiliani
    name: Panagia Ekatontapiliani
    nameKo: 백 개의 문 성당
    kind: church
    lat: 37.08494
    lng: 25.15195
    visitMinutes: 40
    description: {en: "One of Greece's oldest churches", ko: "그리스에서 손꼽히게 오래된 성당"}
  - id: antiparos-cave
    name: Antiparos Cave
    nameKo: 안티파로스 동굴
    kind: nature
    lat: 36.99056
    lng: 25.06
    visitMinutes: 180
    isExcursion: true
    description: {en: "Deep stairs past centuries of graffiti", ko: "이웃 섬의 깊은 종유 동굴"}
  - id: koukounaries
    name: Koukounaries
    nameKo: 쿠쿠나리에스 언덕
    kind: viewpoint
    lat: 37.12722
    lng: 25.20889
    visitMinutes: 60
    description: {en: "Ruins above Kolymbithres' rock coves", ko: "바위 해변 위의 고대 성터"}
  - id: archaeological-museum
    name: Archaeological Museum
    nameKo: 파로스 고고학 박물관
    kind: museum
    lat: 37.0845
    lng: 25.1528
    visitMinutes: 35
    closedOn: [tue]
    description: {en: "Sculpture in translucent Parian marble", ko: "파로스 대리석 조각"}
