id: syros
name: Syros
nameKo: 시로스
localName: Σύρος
aliases: [Ermoupoli]
country: GR
area: southern
lat: 37.4445
lng: 24.943
timezone: Europe/Athens
rank: 500
nights: {min: 1, usual: 2, max: 3}
bestMonths: [5, 6, 9, 10]
suits: [solo, couple]
tastes: [history, romance, beach]
scene: hill-town
palette: sunset
description:
  en: Ermoupoli is a marble town of shipowners' mansions. Two hills rise behind it, one Catholic, one Orthodox.
  ko: 파스텔빛 저택과 대리석 광장이 있는 키클라데스의 수도예요. 저택 바로 아래에서 수영해요.
activities:
  - {en: Vaporia, ko: 바포리아 지구}
  - {en: Ano Syros, ko: 아노 시로스}
nearby:
  - {name: Mykonos, nameKo: 미코노스, lat: 37.446, lng: 25.3283, travelMinutes: 45}
connections:
  - id: athens-mykonos-ferry
    mode: ferry
    operatorId: blue-star-ferries
    calls: {athens: 0, syros: 225, mykonos: 315}
    fareEur: 50
    isApproximate: true
places:
  - id: miaoulis-square
    name: Miaoulis Square
    nameKo: 미아울리스 광장
    kind: square
    lat: 37.44472
    lng: 24.94278
    visitMinutes: 30
    description: {en: "Marble paving before a grand town hall", ko: "웅장한 시청 앞 대리석 광장"}
  - id: ano-syros
    name: Ano Syros
    nameKo: 아노 시로스
    kind: district
    lat: 37.45083
    lng: 24.93528
    visitMinutes: 100
    description: {en: "Medieval stairs to a Catholic cathedral", ko: "가톨릭 성당으로 오르는 계단 마을"}
  - id: apollo-theatre
    name: Apollo Theatre
    nameKo: 아폴론 극장
    kind: theatre
    lat: 37.4457
    lng: 24.9437
    visitMinutes: 25
    description: {en: "A miniature Italian opera house", ko: "작은 이탈리아식 오페라 극장"}
  - id: our-lady-of-tinos
    name: Our Lady of Tinos
    nameKo: 티노스 성모 성당
    kind: church
    lat: 37.5426
    lng: 25.1627
    visitMinutes: 240
    isExcursion: true
    description: {en: "Greece's great pilgrimage, one island over", ko: "이웃 섬의 그리스 최대 순례지"}
