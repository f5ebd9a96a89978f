id: billund
name: Billund
nameKo: 빌룬
localName: Billund
aliases: [빌룬드, 레고랜드, Legoland]
country: DK
area: northern
lat: 55.731
lng: 9.115
timezone: Europe/Copenhagen
rank: 250
nights: {min: 1, usual: 2, max: 3}
bestMonths: [5, 6, 7, 8, 9]
suits: [family]
tastes: [art, shopping]
scene: forest
palette: noon
description:
  en: The LEGO brick was invented in this small town. The first Legoland and a house built for play are both here.
  ko: 레고가 태어난 작은 마을이에요. 최초의 레고랜드와 레고 하우스에서 온종일 놀아요.
activities:
  - {en: LEGO House, ko: 레고 하우스}
  - {en: Legoland, ko: 레고랜드}
nearby:
  - {name: Jelling, nameKo: 옐링, lat: 55.7559, lng: 9.4258, travelMinutes: 30}
connections:
  - id: copenhagen-billund-intercity
    mode: train
    operatorId: dsb
    service: InterCity
    calls: {copenhagen: 0, odense: 75, billund: 175}
    fareEur: 60
    isPassCovered: true
    changeAt: [Vejle]
    isApproximate: true
  - id: aarhus-billund-bus
    mode: bus
    operatorId: midttrafik
    calls: {aarhus: 0, billund: 90}
    fareEur: 24
    isApproximate: true
places:
  - id: lego-house
    name: LEGO House
    nameKo: 레고 하우스
    kind: amusement
    lat: 55.7307
    lng: 9.1149
    visitMinutes: 240
    bookAhead: true
    description: {en: "25 million bricks to build with", ko: "브릭 2,500만 개로 노는 집"}
  - id: legoland-billund
    name: Legoland Billund
    nameKo: 레고랜드 빌룬
    kind: amusement
    lat: 55.73556
    lng: 9.12611
    visitMinutes: 360
    bookAhead: true
    description: {en: "The original park; closed in midwinter", ko: "한겨울에는 쉬는 원조 레고랜드"}
  - id: jelling-stones
    name: Jelling Stones
    nameKo: 옐링 비석
    kind: ruins
    lat: 55.75687
    lng: 9.41812
    visitMinutes: 150
    isExcursion: true
    description: {en: "Denmark's birth certificate in runes", ko: "덴마크의 탄생을 새긴 룬 비석"}
  - id: koldinghus
    name: Koldinghus
    nameKo: 콜딩후스
    kind: castle
    lat: 55.49167
    lng: 9.47417
    visitMinutes: 180
    isExcursion: true
    description: {en: "A burnt royal castle, boldly restored", ko: "불탄 왕궁을 되살린 박물관"}
