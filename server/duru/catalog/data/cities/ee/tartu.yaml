id: tartu
name: Tartu
nameKo: 타르투
localName: Tartu
country: EE
area: eastern
lat: 58.3801
lng: 26.7223
timezone: Europe/Tallinn
rank: 350
nights: {min: 0, usual: 1, max: 2}
bestMonths: [5, 6, 7, 8]
suits: [solo, couple]
tastes: [history, art]
scene: old-town
palette: spring
description:
  en: A fountain of kissing students sums up this university town. The national museum rises from a Soviet runway.
  ko: 키스하는 학생 분수가 상징인 대학 도시예요. 옛 소련 활주로 위에 국립 박물관이 있어요.
activities:
  - {en: National Museum, ko: 국립 박물관}
  - {en: Toome Hill, ko: 토메 언덕}
nearby:
  - {name: Otepää, nameKo: 오테패, lat: 58.0583, lng: 26.4967, travelMinutes: 50}
connections:
  - id: tallinn-tartu-train
    mode: train
    operatorId: elron
    calls: {tallinn: 0, tartu: 125}
    fareEur: 14
    isPassCovered: true
    isApproximate: true
  - id: tartu-riga-bus
    mode: bus
    operatorId: lux-express
    calls: {tartu: 0, riga: 225}
    fareEur: 20
    isApproximate: true
