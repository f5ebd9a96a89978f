id: belfast
name: Belfast
nameKo: 벨파스트
localName: Belfast
aliases: [북아일랜드]
country: GB
area: western
lat: 54.597
lng: -5.93
timezone: Europe/London
rank: 250
nights: {min: 1, usual: 2, max: 3}
bestMonths: [5, 6, 7, 8, 9]
suits: [solo, friends]
tastes: [history, nightlife, nature]
scene: harbour
palette: sunset
description:
  en: The Titanic's shipyard is now its museum. Murals tell the rest, and the Causeway Coast is a day out.
  ko: 타이태닉호를 만든 조선소가 박물관이 됐어요. 자이언츠 코즈웨이 여행의 출발점이에요.
activities:
  - {en: Titanic Belfast, ko: 타이태닉 박물관}
  - {en: Giant's Causeway, ko: 자이언츠 코즈웨이}
  - {en: Mural tour, ko: 벽화 투어}
nearby:
  - {name: Giant's Causeway, nameKo: 자이언츠 코즈웨이, lat: 55.2408, lng: -6.5117, travelMinutes: 80}
  - {name: Carrickfergus, nameKo: 캐릭퍼거스, lat: 54.7158, lng: -5.8058, travelMinutes: 28}
passInfo:
  mainStation: Belfast Grand Central
  passes: [eurailGlobal, eurailOneCountry]
  reservations:
    en: Trains in Northern Ireland need no reservation. BritRail is not valid here.
    ko: 북아일랜드 열차는 예약 없이 타요. 브릿레일 패스는 쓸 수 없어요.
connections:
  - id: glasgow-belfast-ferry
    mode: ferry
    operatorId: stena-line
    calls: {glasgow: 0, belfast: 345}
    fareEur: 45
    changeAt: [Cairnryan]
    isApproximate: true
  - id: liverpool-belfast-ferry
    mode: ferry
    operatorId: stena-line
    calls: {liverpool: 0, belfast: 480}
    fareEur: 45
    isApproximate: true
  - id: london-belfast-flight
    mode: flight
    operatorId: easyjet
    calls: {london: 0, belfast: 85}
    fareEur: 60
    isApproximate: true
  - id: edinburgh-belfast-flight
    mode: flight
    operatorId: easyjet
    calls: {edinburgh: 0, belfast: 55}
    fareEur: 45
    isApproximate: true
  - id: dublin-belfast-enterprise
    mode: train
    operatorId: irish-rail
    service: Enterprise
    calls: {dublin: 0, belfast: 130}
    fareEur: 22
    isPassCovered: true
    isApproximate: true
places:
  - id: titanic-belfast
    name: Titanic Belfast
    nameKo: 타이태닉 벨파스트
    kind: museum
    lat: 54.6081
    lng: -5.91
    visitMinutes: 150
    bookAhead: true
    description: {en: "Built on the slipway where the ship rose", ko: "배를 만든 자리에 선 박물관"}
  - id: giants-causeway
    name: Giant's Causeway
    nameKo: 자이언츠 코즈웨이
    kind: nature
    lat: 55.24083
    lng: -6.51167
    visitMinutes: 300
    isExcursion: true
    description: {en: "40,000 basalt columns step into the sea", ko: "바다로 이어지는 주상절리"}
  - id: belfast-city-hall
    name: Belfast City Hall
    nameKo: 벨파스트 시청사
    kind: landmark
    lat: 54.5965
    lng: -5.93005
    visitMinutes: 45
    description: {en: "A free exhibition under the green dome", ko: "초록 돔 아래의 무료 전시"}
  - id: shankill-road
    name: Shankill Road
    nameKo: 샹킬 로드
    kind: district
    lat: 54.60417
    lng: -5.95146
    visitMinutes: 60
    description: {en: "Murals beside the peace wall", ko: "평화의 벽과 정치 벽화"}
  - id: ulster-museum
    name: Ulster Museum
    nameKo: 얼스터 박물관
    kind: museum
    lat: 54.582
    lng: -5.935
    visitMinutes: 90
    closedOn: [mon]
    description: {en: "Armada gold and the story of the Troubles", ko: "무적함대 보물과 분쟁의 역사"}
  - id: botanic-gardens
    name: Botanic Gardens
    nameKo: 벨파스트 식물원
    kind: park
    lat: 54.582
    lng: -5.931
    visitMinutes: 45
    description: {en: "A curved palm house beside the university", ko: "대학 옆의 곡선 유리 온실"}
  - id: cave-hill
    name: Cave Hill
    nameKo: 케이브 힐
    kind: viewpoint
    lat: 54.647
    lng: -5.951
    visitMinutes: 150
    description: {en: "A basalt cliff above the city and lough", ko: "도시와 만을 굽어보는 절벽"}
  - id: crown-liquor-saloon
    name: Crown Liquor Saloon
    nameKo: 크라운 바
    kind: bar
    lat: 54.5947
    lng: -5.93423
    visitMinutes: 60
    description: {en: "Gaslit booths in a Victorian gin palace", ko: "가스등이 켜진 빅토리아 펍"}
  - id: st-georges-market
    name: St George's Market
    nameKo: 세인트 조지 마켓
    kind: market
    lat: 54.5958
    lng: -5.92203
    visitMinutes: 60
    closedOn: [mon, tue, wed, thu]
    description: {en: "Food, crafts and music, Friday to Sunday", ko: "금~일요일의 먹거리와 공예 시장"}
