id: rhodes
name: Rhodes
nameKo: 로도스
localName: Ρόδος
aliases: [Rodos]
country: GR
area: southern
lat: 36.444
lng: 28.227
timezone: Europe/Athens
rank: 250
nights: {min: 2, usual: 3, max: 5}
bestMonths: [5, 6, 9, 10]
suits: [couple, family]
tastes: [history, beach]
scene: castle
palette: golden
description:
  en: The Knights' walled city is still lived in. Down the coast, Lindos lifts its acropolis over two bays.
  ko: 기사단이 쌓은 중세 성곽 도시가 그대로 살아 있어요. 하얀 마을 린도스도 함께 둘러봐요.
activities:
  - {en: Knights' Street, ko: 기사의 거리}
  - {en: Lindos, ko: 린도스}
  - {en: Mandraki harbour, ko: 만드라키 항구}
nearby:
  - {name: Lindos, nameKo: 린도스, lat: 36.091, lng: 28.0857, travelMinutes: 75}
  - {name: Symi, nameKo: 시미섬, lat: 36.616, lng: 27.838, travelMinutes: 70}
connections:
  - id: athens-rhodes-flight
    mode: flight
    operatorId: aegean
    calls: {athens: 0, rhodes: 60}
    fareEur: 85
    isApproximate: true
  - id: athens-rhodes-ferry
    mode: ferry
    operatorId: blue-star-ferries
    calls: {athens: 0, kos: 640, rhodes: 850}
    fareEur: 70
    isOvernight: true
    isApproximate: true
places:
  - id: medieval-town
    name: Medieval Town
    nameKo: 로도스 중세 도시
    kind: district
    lat: 36.44306
    lng: 28.22694
    visitMinutes: 150
    description: {en: "The Street of the Knights and the moat", ko: "기사의 거리와 해자 산책로"}
  - id: grand-master-s-palace
    name: Grand Master's Palace
    nameKo: 기사단장 궁전
    kind: palace
    lat: 36.44569
    lng: 28.22411
    visitMinutes: 75
    description: {en: "Round towers and ancient mosaic floors", ko: "둥근 탑과 고대 모자이크"}
  - id: acropolis-of-lindos
    name: Acropolis of Lindos
    nameKo: 린도스 아크로폴리스
    kind: ruins
    lat: 36.09163
    lng: 28.08805
    visitMinutes: 300
    isExcursion: true
    description: {en: "A temple above a white village", ko: "하얀 마을 위 절벽의 신전"}
  - id: archaeological-museum
    name: Archaeological Museum
    nameKo: 로도스 고고학 박물관
    kind: museum
    lat: 36.4448
    lng: 28.2271
    visitMinutes: 75
    description: {en: "Aphrodites in the Knights' hospital", ko: "기사단 병원의 아프로디테상"}
  - id: valley-of-the-butterflies
    name: Valley of the Butterflies
    nameKo: 나비 계곡
    kind: nature
    lat: 36.33445
    lng: 28.06445
    visitMinutes: 100
    isExcursion: true
    description: {en: "Moths gather by a stream in summer", ko: "여름이면 나방 떼가 모이는 계곡"}
  - id: mandraki-windmills
    name: Mandraki Windmills
    nameKo: 만드라키 풍차
    kind: landmark
    lat: 36.44897
    lng: 28.22797
    visitMinutes: 30
    description: {en: "On the harbour where the Colossus stood", ko: "거상이 섰다는 항구의 풍차"}
  - id: acropolis-of-rhodes
    name: Acropolis of Rhodes
    nameKo: 로도스 아크로폴리스
    kind: ruins
    lat: 36.4402
    lng: 28.2109
    visitMinutes: 60
    description: {en: "A stadium and temple, free at sunset", ko: "노을 질 때 좋은 경기장과 신전"}
  - id: taverna-kostas
    name: Taverna Kostas
    kind: restaurant
    lat: 36.44195
    lng: 28.22827
    visitMinutes: 75
    description: {en: "Family taverna in the back lanes", ko: "구시가 뒷골목의 가족 식당"}
  - id: hondos-center
    name: Hondos Center
    nameKo: 혼도스 센터
    kind: store
    lat: 36.44829
    lng: 28.2245
    visitMinutes: 25
    description: {en: "Greek cosmetics brands", ko: "그리스 화장품 매장"}
