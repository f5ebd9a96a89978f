id: lisse
name: Lisse
nameKo: 리세
localName: Lisse
aliases: [쾨켄호프, Keukenhof, 큐켄호프]
country: NL
area: western
lat: 52.26
lng: 4.557
timezone: Europe/Amsterdam
rank: 250
nights: {min: 0, usual: 1, max: 1}
bestMonths: [4, 5]
suits: [solo, couple, family]
tastes: [nature, romance]
scene: vineyard
palette: spring
description:
  en: For eight weeks in spring the fields are striped with tulips. Keukenhof opens only then.
  ko: 봄이면 들판이 튤립 줄무늬로 물들어요. 쾨켄호프 정원은 이때 8주 동안만 열어요.
activities:
  - {en: Keukenhof, ko: 쾨켄호프}
  - {en: Tulip field cycling, ko: 튤립밭 자전거}
nearby:
  - {name: Noordwijk, nameKo: 노르트베이크, lat: 52.24, lng: 4.44, travelMinutes: 20}
  - {name: Leiden, nameKo: 레이던, lat: 52.159, lng: 4.492, travelMinutes: 30}
connections:
  - id: haarlem-lisse-bus
    mode: bus
    operatorId: qbuzz
    calls: {haarlem: 0, lisse: 45}
    fareEur: 6
    isApproximate: true
  - id: amsterdam-lisse-bus
    mode: bus
    operatorId: keukenhof-bus
    calls: {amsterdam: 0, lisse: 50}
    fareEur: 12
    months: [4, 5]
    isApproximate: true
places:
  - id: keukenhof
    name: Keukenhof
    nameKo: 쾨켄호프
    kind: park
    lat: 52.26889
    lng: 4.54722
    visitMinutes: 210
    bookAhead: true
    description: {en: "Seven million bulbs, late March to mid-May", ko: "3월 말~5월 중순의 튤립 정원"}
  - id: keukenhof-castle
    name: Keukenhof Castle
    nameKo: 쾨켄호프성
    kind: castle
    lat: 52.26782
    lng: 4.54021
    visitMinutes: 45
    description: {en: "Free grounds, with dahlias in late summer", ko: "늦여름 달리아가 피는 정원"}
  - id: lam-museum
    name: LAM Museum
    nameKo: LAM 미술관
    kind: gallery
    lat: 52.27126
    lng: 4.54636
    visitMinutes: 60
    bookAhead: true
    description: {en: "Art about food, one piece at a time", ko: "음식을 주제로 한 미술관"}
  - id: huys-dever
    name: Huys Dever
    nameKo: 데버르 성탑
    kind: castle
    lat: 52.24892
    lng: 4.54743
    visitMinutes: 30
    description: {en: "A 14th-century tower among bulb fields", ko: "꽃밭 사이의 14세기 탑"}
