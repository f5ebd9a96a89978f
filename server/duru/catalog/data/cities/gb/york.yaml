id: york
name: York
nameKo: 요크
localName: York
country: GB
area: western
lat: 53.96
lng: -1.083
timezone: Europe/London
rank: 150
nights: {min: 1, usual: 2, max: 3}
bestMonths: [4, 5, 6, 7, 8, 9, 12]
suits: [solo, couple, family]
tastes: [history, shopping]
scene: cathedral
palette: golden
description:
  en: Walk the medieval walls around a giant Minster. The Shambles overhangs like a wizards' alley.
  ko: 중세 성벽 위를 걸으며 거대한 대성당을 바라봐요. 섐블스 골목은 마법사 거리를 닮았어요.
activities:
  - {en: York Minster, ko: 요크 민스터}
  - {en: The Shambles, ko: 섐블스}
  - {en: City walls, ko: 성벽 걷기}
nearby:
  - {name: Castle Howard, nameKo: 캐슬 하워드, lat: 54.1214, lng: -0.9058, travelMinutes: 40}
  - {name: Knaresborough, nameKo: 네어즈버러, lat: 54.0091, lng: -1.4685, travelMinutes: 27}
passInfo:
  mainStation: York
  passes: [eurailGlobal, britRail]
  reservations:
    en: Daytime trains need no reservation; where seats can be reserved, it is free at a station.
    ko: 주간 열차는 예약 없이 타요. 지정석이 있는 열차는 역에서 무료로 예약할 수 있어요.
connections:
  - id: cambridge-york-lner
    mode: train
    operatorId: national-rail
    service: LNER
    calls: {cambridge: 0, york: 145}
    fareEur: 60
    isPassCovered: true
    changeAt: [Peterborough]
    isApproximate: true
places:
  - id: york-minster
    name: York Minster
    nameKo: 요크 민스터
    kind: church
    lat: 53.96194
    lng: -1.08194
    visitMinutes: 90
    description: {en: "An east window the size of a tennis court", ko: "테니스장만 한 스테인드글라스"}
  - id: city-walls
    name: City Walls
    nameKo: 요크 성벽
    kind: landmark
    lat: 53.9553
    lng: -1.081
    visitMinutes: 75
    description: {en: "A free circuit of about 3 km", ko: "무료로 걷는 3km 성벽 길"}
  - id: national-railway-museum
    name: National Railway Museum
    nameKo: 국립 철도 박물관
    kind: museum
    lat: 53.9598
    lng: -1.09771
    visitMinutes: 120
    description: {en: "Mallard and the royal carriages, free", ko: "증기 기관차와 왕실 객차"}
  - id: jorvik-viking-centre
    name: Jorvik Viking Centre
    nameKo: 요빅 바이킹 센터
    kind: museum
    lat: 53.9578
    lng: -1.08056
    visitMinutes: 60
    bookAhead: true
    description: {en: "Ride through the streets of 975", ko: "바이킹 마을을 타고 도는 체험관"}
  - id: cliffords-tower
    name: Clifford's Tower
    nameKo: 클리퍼드 타워
    kind: castle
    lat: 53.95583
    lng: -1.08
    visitMinutes: 40
    description: {en: "A roof deck on William's mound", ko: "언덕 위 성탑의 전망대"}
  - id: st-marys-abbey
    name: St Mary's Abbey
    nameKo: 세인트 메리 수도원
    kind: ruins
    lat: 53.9615
    lng: -1.08822
    visitMinutes: 30
    description: {en: "Ruins among the Museum Gardens lawns", ko: "정원 잔디밭의 수도원 유적"}
  - id: york-castle-museum
    name: York Castle Museum
    nameKo: 요크 캐슬 박물관
    kind: museum
    lat: 53.9556
    lng: -1.07827
    visitMinutes: 90
    description: {en: "Walk down a rebuilt Victorian street", ko: "되살린 빅토리아 시대 거리"}
  - id: castle-howard
    name: Castle Howard
    nameKo: 캐슬 하워드
    kind: castle
    lat: 54.12139
    lng: -0.90583
    visitMinutes: 270
    isExcursion: true
    description: {en: "The domed mansion seen in Bridgerton", ko: "드라마 브리저튼 속 저택"}
  - id: bettys
    name: Bettys
    nameKo: 베티스
    kind: cafe
    lat: 53.9601
    lng: -1.0842
    visitMinutes: 60
    description: {en: "Afternoon tea and Fat Rascal scones", ko: "줄 서는 애프터눈 티의 명가"}
  - id: skosh
    name: Skosh
    kind: restaurant
    lat: 53.9568
    lng: -1.0895
    visitMinutes: 90
    bookAhead: true
    description: {en: "Inventive small plates on Micklegate", ko: "창의적인 작은 접시 요리"}
  - id: the-shambles
    name: The Shambles
    nameKo: 섐블스
    kind: shoppingStreet
    lat: 53.9594
    lng: -1.08011
    visitMinutes: 40
    description: {en: "Wizard shops under overhanging gables", ko: "마법 가게가 모인 중세 골목"}
