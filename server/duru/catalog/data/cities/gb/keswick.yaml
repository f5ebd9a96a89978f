id: keswick
name: Keswick
nameKo: 케직
localName: Keswick
aliases: [케즈윅]
country: GB
area: western
lat: 54.6005
lng: -3.137
timezone: Europe/London
rank: 350
nights: {min: 1, usual: 2, max: 3}
bestMonths: [5, 6, 7, 8, 9, 10]
suits: [solo, couple, friends]
tastes: [nature]
scene: alpine-lake
palette: sunrise
description:
  en: A slate town of walkers sits beside Derwentwater. Take the launch over and climb Catbells.
  ko: 더웬트 호숫가에 자리한 도보 여행자의 마을이에요. 배로 건너가 캣벨스 언덕에 올라요.
activities:
  - {en: Catbells hike, ko: 캣벨스 하이킹}
  - {en: Derwentwater, ko: 더웬트 호수}
  - {en: Stone circle, ko: 스톤 서클}
nearby:
  - {name: Buttermere, nameKo: 버터미어, lat: 54.5333, lng: -3.2667, travelMinutes: 35}
  - {name: Grasmere, nameKo: 그래스미어, lat: 54.4494, lng: -3.0212, travelMinutes: 28}
connections:
  - id: windermere-keswick-bus
    mode: bus
    operatorId: stagecoach
    calls: {windermere: 0, keswick: 62}
    fareEur: 4
    isApproximate: true
  - id: london-keswick-avanti-west-coast
    mode: train
    operatorId: national-rail
    service: Avanti West Coast
    calls: {london: 0, keswick: 240}
    fareEur: 85
    isPassCovered: true
    changeAt: [Penrith]
    isApproximate: true
  - id: edinburgh-keswick-transpennine-express
    mode: train
    operatorId: national-rail
    service: TransPennine Express
    calls: {edinburgh: 0, keswick: 160}
    fareEur: 40
    isPassCovered: true
    changeAt: [Penrith]
    isApproximate: true
places:
  - id: derwentwater
    name: Derwentwater
    nameKo: 더웬트 호수
    kind: ride
    lat: 54.58333
    lng: -3.15
    visitMinutes: 60
    description: {en: "Hop on and off the wooden launches", ko: "나무배로 도는 호수"}
  - id: catbells
    name: Catbells
    nameKo: 캣벨스
    kind: nature
    lat: 54.5683
    lng: -3.1708
    visitMinutes: 180
    description: {en: "A small fell with a big view", ko: "낮지만 전망이 좋은 언덕"}
  - id: castlerigg-stone-circle
    name: Castlerigg Stone Circle
    nameKo: 캐슬리그 스톤 서클
    kind: ruins
    lat: 54.6028
    lng: -3.09843
    visitMinutes: 30
    description: {en: "Ancient stones in a ring of mountains", ko: "산에 둘러싸인 고대 선돌"}
  - id: derwent-pencil-museum
    name: Derwent Pencil Museum
    nameKo: 연필 박물관
    kind: museum
    lat: 54.6046
    lng: -3.1419
    visitMinutes: 45
    description: {en: "The pencil's home town tells its story", ko: "연필이 태어난 마을의 전시관"}
  - id: lodore-falls
    name: Lodore Falls
    nameKo: 로도어 폭포
    kind: nature
    lat: 54.5576
    lng: -3.1378
    visitMinutes: 45
    description: {en: "Best after rain", ko: "비 온 뒤가 좋은 숲속 폭포"}
  - id: the-dog-and-gun
    name: The Dog & Gun
    nameKo: 도그 앤 건
    kind: bar
    lat: 54.6002
    lng: -3.1364
    visitMinutes: 60
    description: {en: "The walkers' pub, known for its goulash", ko: "굴라시로 유명한 산꾼들의 펍"}
  - id: market-square
    name: Market Square
    nameKo: 마켓 광장
    kind: market
    lat: 54.6007
    lng: -3.1371
    visitMinutes: 30
    description: {en: "Stalls on Thursday and Saturday", ko: "목요일과 토요일에 서는 장"}
