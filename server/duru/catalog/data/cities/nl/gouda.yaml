id: gouda
name: Gouda
nameKo: 하우다
localName: Gouda
aliases: [고다, 고우다]
country: NL
area: western
lat: 52.0117
lng: 4.7105
timezone: Europe/Amsterdam
rank: 350
nights: {min: 0, usual: 1, max: 1}
bestMonths: [4, 5, 6, 7, 8]
suits: [couple, family]
tastes: [food, history]
scene: old-town
palette: sunrise
description:
  en: Cheese wheels cover the square on summer Thursdays. The stroopwafel was invented here too.
  ko: 여름 목요일이면 광장이 노란 치즈로 뒤덮여요. 스트룹와플도 이곳에서 태어났어요.
activities:
  - {en: Cheese market, ko: 치즈 시장}
  - {en: Stroopwafels, ko: 스트룹와플}
  - {en: Stained glass, ko: 스테인드글라스}
nearby:
  - {name: Oudewater, nameKo: 아우데바터르, lat: 52.025, lng: 4.868, travelMinutes: 25}
connections:
  - id: rotterdam-utrecht-intercity
    mode: train
    operatorId: ns
    service: Intercity
    calls: {rotterdam: 0, gouda: 19, utrecht: 38}
    fareEur: 13
    isPassCovered: true
    isApproximate: true
  - id: amsterdam-gouda-sprinter
    mode: train
    operatorId: ns
    service: Sprinter
    calls: {amsterdam: 0, gouda: 53}
    fareEur: 14
    isPassCovered: true
    isApproximate: true
places:
  - id: town-hall
    name: Town Hall
    nameKo: 하우다 시청사
    localName: Stadhuis
    kind: landmark
    lat: 52.01154
    lng: 4.71046
    visitMinutes: 30
    description: {en: "Red shutters in the middle of the square", ko: "광장 가운데 빨간 덧창의 시청"}
  - id: sint-janskerk
    name: Sint Janskerk
    nameKo: 성 요한 교회
    kind: church
    lat: 52.01083
    lng: 4.71139
    visitMinutes: 45
    closedOn: [sun]
    description: {en: "The longest Dutch church, with 72 windows", ko: "스테인드글라스 72장의 긴 교회"}
  - id: museum-gouda
    name: Museum Gouda
    nameKo: 하우다 박물관
    kind: museum
    lat: 52.01031
    lng: 4.71197
    visitMinutes: 60
    closedOn: [mon]
    description: {en: "Altarpieces, pottery and clay pipes", ko: "제단화와 도자기, 점토 파이프"}
  - id: kinderdijk
    name: Kinderdijk
    nameKo: 킨더다이크
    kind: landmark
    lat: 51.88333
    lng: 4.63333
    visitMinutes: 210
    isExcursion: true
    description: {en: "Rows of windmills along the dykes", ko: "둑을 따라 늘어선 풍차"}
  - id: lizz
    name: LIZZ
    kind: restaurant
    lat: 52.01054
    lng: 4.7136
    visitMinutes: 120
    bookAhead: true
    description: {en: "Creative French food in the Weeshuis hotel", ko: "베이스하위스 호텔의 창작 프랑스 요리"}
  - id: cheese-market
    name: Cheese Market
    nameKo: 치즈 시장
    kind: market
    lat: 52.0122
    lng: 4.7107
    visitMinutes: 45
    description: {en: "Thursday mornings from April to August", ko: "4~8월 목요일 아침에 열려요"}
