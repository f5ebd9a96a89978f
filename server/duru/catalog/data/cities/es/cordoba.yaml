id: cordoba
name: Córdoba
nameKo: 코르도바
localName: Córdoba
country: ES
area: southern
lat: 37.8815
lng: -4.779
timezone: Europe/Madrid
rank: 67
nights: {min: 0, usual: 1, max: 2}
bestMonths: [3, 4, 5, 10, 11]
suits: [solo, couple, family]
tastes: [history, food]
scene: old-town
palette: spring
description:
  en: A forest of striped arches fills the Mosque-Cathedral. White lanes around it open onto flowered patios.
  ko: 붉고 흰 아치가 숲을 이룬 메스키타가 있어요. 하얀 골목의 안뜰마다 꽃이 가득해요.
activities:
  - {en: Mezquita, ko: 메스키타}
  - {en: Flower patios, ko: 파티오 구경}
  - {en: Roman Bridge, ko: 로마 다리}
nearby:
  - {name: Medina Azahara, nameKo: 메디나 아사하라, lat: 37.8859, lng: -4.8677, travelMinutes: 30}
passInfo:
  mainStation: Córdoba Central
  passes: [eurailGlobal, eurailOneCountry]
  reservations:
    en: AVE and other long-distance Renfe trains need a reservation. OUIGO does not accept passes.
    ko: AVE 등 렌페 장거리 열차는 예약이 필요해요. 위고는 패스로 탈 수 없어요.
places:
  - id: mezquita
    name: Mezquita
    nameKo: 메스키타
    kind: church
    lat: 37.87887
    lng: -4.77934
    visitMinutes: 100
    bookAhead: true
    description: {en: "A cathedral inside 850 mosque columns", ko: "모스크 기둥 숲 속의 대성당"}
  - id: roman-bridge
    name: Roman Bridge
    nameKo: 로마 다리
    kind: landmark
    lat: 37.87663
    lng: -4.77788
    visitMinutes: 30
    description: {en: "Cross at dusk and look back", ko: "해 질 녘 메스키타를 돌아보는 다리"}
  - id: alcazar
    name: Alcázar
    nameKo: 알카사르
    kind: castle
    lat: 37.8766
    lng: -4.78138
    visitMinutes: 75
    closedOn: [mon]
    description: {en: "Long pools in terraced gardens", ko: "긴 연못이 이어지는 정원"}
  - id: juderia
    name: Judería
    nameKo: 유대인 지구
    kind: district
    lat: 37.87899
    lng: -4.7817
    visitMinutes: 75
    description: {en: "White lanes and the Street of Flowers", ko: "꽃의 골목이 있는 하얀 동네"}
  - id: viana-palace
    name: Viana Palace
    nameKo: 비아나 궁전
    kind: palace
    lat: 37.88853
    lng: -4.77382
    visitMinutes: 75
    closedOn: [mon]
    description: {en: "Twelve patios in bloom all year", ko: "일 년 내내 꽃 피는 열두 안뜰"}
  - id: medina-azahara
    name: Medina Azahara
    nameKo: 메디나 아사하라
    kind: ruins
    lat: 37.88608
    lng: -4.86779
    visitMinutes: 180
    closedOn: [mon]
    isExcursion: true
    description: {en: "The caliph's ruined palace city", ko: "칼리프가 세운 궁전 도시 유적"}
  - id: synagogue
    name: Synagogue
    nameKo: 코르도바 시나고그
    kind: landmark
    lat: 37.87979
    lng: -4.78344
    visitMinutes: 15
    closedOn: [mon]
    description: {en: "A tiny stuccoed hall from 1315", ko: "1315년에 지은 작은 회당"}
  - id: calahorra-tower
    name: Calahorra Tower
    nameKo: 칼라오라 탑
    kind: viewpoint
    lat: 37.87565
    lng: -4.77659
    visitMinutes: 40
    description: {en: "Roof view over bridge and Mezquita", ko: "다리와 메스키타가 보이는 옥상"}
  - id: plaza-del-potro
    name: Plaza del Potro
    nameKo: 포트로 광장
    kind: square
    lat: 37.88105
    lng: -4.77484
    visitMinutes: 15
    description: {en: "The inn yard named in Don Quixote", ko: "돈키호테에 나오는 여관 광장"}
  - id: bodegas-mezquita
    name: Bodegas Mezquita
    nameKo: 보데가스 메스키타
    kind: restaurant
    lat: 37.87998
    lng: -4.78005
    visitMinutes: 75
    description: {en: "Salmorejo and oxtail near the mosque", ko: "살모레호와 소꼬리찜"}
  - id: el-churrasco
    name: El Churrasco
    nameKo: 엘 추라스코
    kind: restaurant
    lat: 37.88009
    lng: -4.78191
    visitMinutes: 75
    bookAhead: true
    description: {en: "Charcoal-grilled pork in a patio", ko: "안뜰에서 먹는 숯불 이베리코"}
  - id: taberna-san-miguel
    name: Taberna San Miguel
    kind: bar
    lat: 37.88575
    lng: -4.77922
    visitMinutes: 45
    description: {en: "Tiled tavern known as El Pisto", ko: "1880년에 문을 연 타일 주점"}
  - id: mercado-victoria
    name: Mercado Victoria
    nameKo: 빅토리아 시장
    kind: foodMarket
    lat: 37.88385
    lng: -4.78543
    visitMinutes: 60
    description: {en: "Tapas stalls in an iron pavilion", ko: "공원 속 타파스 푸드 홀"}
  - id: zoco-municipal
    name: Zoco Municipal
    nameKo: 소코 공예 시장
    kind: market
    lat: 37.87961
    lng: -4.78308
    visitMinutes: 30
    description: {en: "Leather and silver workshops round a patio", ko: "안뜰을 둘러싼 가죽과 은 공방"}
