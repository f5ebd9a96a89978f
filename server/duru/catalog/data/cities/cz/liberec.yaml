id: liberec
name: Liberec
nameKo: 리베레츠
localName: Liberec
country: CZ
area: central
lat: 50.7699
lng: 15.0584
timezone: Europe/Prague
rank: 500
nights: {min: 0, usual: 1, max: 2}
bestMonths: [1, 2, 6, 7, 8, 9]
suits: [solo, family]
tastes: [nature, art]
scene: forest
palette: dusk
description:
  en: A silver spire of a hotel tops the mountain above town. The town hall could pass for Vienna's.
  ko: 산꼭대기에 우주선 같은 예슈테트 타워가 서 있어요. 시청은 빈 시청을 꼭 닮았어요.
activities:
  - {en: Ještěd Tower, ko: 예슈테트 타워}
  - {en: Town hall, ko: 시청}
nearby:
  - {name: Turnov, nameKo: 투르노프(체스키 라이), lat: 50.5874, lng: 15.1569, travelMinutes: 40}
connections:
  - id: prague-liberec-bus
    mode: bus
    operatorId: regiojet
    calls: {prague: 0, liberec: 65}
    fareEur: 6
    isApproximate: true
  - id: dresden-liberec-train
    mode: train
    operatorId: trilex
    service: RE 2
    calls: {dresden: 0, liberec: 125}
    fareEur: 22
    isPassCovered: true
    isApproximate: true
places:
  - id: jested-tower
    name: Ještěd Tower
    nameKo: 예슈테트 타워
    kind: viewpoint
    lat: 50.73263
    lng: 14.98459
    visitMinutes: 150
    description: {en: "A 1973 hotel that continues the mountain", ko: "산 능선을 그대로 이은 타워"}
  - id: town-hall
    name: Town Hall
    nameKo: 리베레츠 시청
    localName: Liberecká radnice
    kind: landmark
    lat: 50.7698
    lng: 15.0583
    visitMinutes: 30
    description: {en: "Neo-Renaissance wealth from textiles", ko: "섬유 산업의 부로 지은 청사"}
  - id: liberec-zoo
    name: Liberec Zoo
    nameKo: 리베레츠 동물원
    kind: amusement
    lat: 50.77639
    lng: 15.07556
    visitMinutes: 150
    description: {en: "The oldest zoo in the country", ko: "체코에서 가장 오래된 동물원"}
  - id: wallenstein-houses
    name: Wallenstein Houses
    nameKo: 발트슈타인 가옥
    localName: Valdštejnské domky
    kind: landmark
    lat: 50.77097
    lng: 15.05441
    visitMinutes: 10
    description: {en: "Timber fronts from about 1680", ko: "1680년 무렵의 목조 가옥"}
  - id: forum
    name: Forum
    nameKo: 포룸
    kind: departmentStore
    lat: 50.7658
    lng: 15.0555
    visitMinutes: 60
