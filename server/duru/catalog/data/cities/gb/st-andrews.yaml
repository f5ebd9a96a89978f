id: st-andrews
name: St Andrews
nameKo: 세인트앤드루스
localName: St Andrews
aliases: [세인트앤드류스]
country: GB
area: western
lat: 56.3398
lng: -2.7967
timezone: Europe/London
rank: 250
nights: {min: 0, usual: 1, max: 2}
bestMonths: [5, 6, 7, 8, 9]
suits: [solo, couple, friends]
tastes: [history, beach]
scene: ruins
palette: noon
description:
  en: Golf grew up on these links beside the North Sea. Scotland's oldest university fills the grey streets.
  ko: 북해 바닷가에 자리한 골프의 고향이에요. 스코틀랜드에서 가장 오래된 대학도 있어요.
activities:
  - {en: Old Course, ko: 올드 코스}
  - {en: Cathedral ruins, ko: 대성당 유적}
  - {en: West Sands, ko: 웨스트 샌즈}
nearby:
  - {name: Anstruther, nameKo: 앤스트러더, lat: 56.223, lng: -2.702, travelMinutes: 25}
  - {name: Dundee, nameKo: 던디, lat: 56.4691, lng: -2.9749, travelMinutes: 35}
connections:
  - id: edinburgh-st-andrews-scotrail
    mode: train
    operatorId: national-rail
    service: ScotRail
    calls: {edinburgh: 0, st-andrews: 82}
    fareEur: 22
    isPassCovered: true
    changeAt: [Leuchars]
    isApproximate: true
places:
  - id: old-course
    name: Old Course
    nameKo: 올드 코스
    kind: landmark
    lat: 56.3433
    lng: -2.8028
    visitMinutes: 45
    description: {en: "Anyone may walk it on Sundays", ko: "일요일에는 누구나 걷는 골프 성지"}
  - id: st-andrews-cathedral
    name: St Andrews Cathedral
    nameKo: 세인트앤드루스 대성당
    kind: ruins
    lat: 56.34003
    lng: -2.78775
    visitMinutes: 45
    description: {en: "Ruins of Scotland's largest church", ko: "스코틀랜드 최대 성당의 폐허"}
  - id: st-andrews-castle
    name: St Andrews Castle
    nameKo: 세인트앤드루스성
    kind: castle
    lat: 56.34218
    lng: -2.79006
    visitMinutes: 45
    description: {en: "Crawl through a siege tunnel", ko: "공성 땅굴이 남은 바닷가 성"}
  - id: world-golf-museum
    name: World Golf Museum
    nameKo: 세계 골프 박물관
    kind: museum
    lat: 56.34357
    lng: -2.80238
    visitMinutes: 60
    description: {en: "Five centuries of clubs and trophies", ko: "골프채와 트로피의 역사"}
  - id: the-seafood-ristorante
    name: The Seafood Ristorante
    kind: restaurant
    lat: 56.34382
    lng: -2.80028
    visitMinutes: 90
    bookAhead: true
    description: {en: "A glass box above the bay", ko: "바다 위 유리 건물의 해산물"}
  - id: market-street
    name: Market Street
    nameKo: 마켓 스트리트
    kind: shoppingStreet
    lat: 56.3405
    lng: -2.796
    visitMinutes: 30
    description: {en: "The cobbled middle street, with most shops", ko: "상점이 모인 돌바닥 중심 거리"}
