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
