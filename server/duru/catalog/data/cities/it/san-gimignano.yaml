id: san-gimignano
name: San Gimignano
nameKo: 산지미냐노
localName: San Gimignano
aliases: [산 지미냐노]
country: IT
area: southern
lat: 43.4677
lng: 11.0432
timezone: Europe/Rome
rank: 150
nights: {min: 0, usual: 1, max: 2}
bestMonths: [4, 5, 6, 9, 10]
suits: [solo, couple, family]
tastes: [villages, history, food]
scene: hill-town
palette: noon
description:
  en: Fourteen medieval towers make a skyline above the vineyards. Climb the tallest, then queue for gelato.
  ko: 중세의 탑 열네 개가 포도밭 위로 솟아 있어요. 광장의 젤라토 가게는 줄 설 만해요.
activities:
  - {en: Torre Grossa, ko: 그로사 탑}
  - {en: Gelato, ko: 젤라토}
nearby:
  - {name: Siena, nameKo: 시에나, lat: 43.3184, lng: 11.3316, travelMinutes: 70}
  - {name: Volterra, nameKo: 볼테라, lat: 43.402, lng: 10.86, travelMinutes: 60}
connections:
  - id: siena-san-gimignano-bus
    mode: bus
    operatorId: autolinee-toscane
    calls: {siena: 0, san-gimignano: 68}
    fareEur: 7
    isApproximate: true
  - id: florence-san-gimignano-bus
    mode: bus
    operatorId: autolinee-toscane
    calls: {florence: 0, san-gimignano: 90}
    fareEur: 8
    changeAt: [Poggibonsi]
    isApproximate: true
places:
  - id: torre-grossa
    name: Torre Grossa
    nameKo: 그로사 탑
    kind: viewpoint
    lat: 43.46763
    lng: 11.0429
    visitMinutes: 50
    description: {en: "The tallest tower, open to climb", ko: "올라갈 수 있는 가장 높은 탑"}
  - id: piazza-della-cisterna
    name: Piazza della Cisterna
    nameKo: 치스테르나 광장
    kind: square
    lat: 43.46742
    lng: 11.04365
    visitMinutes: 30
    description: {en: "A well, towers and the gelato queue", ko: "우물과 젤라토 가게가 있는 광장"}
  - id: collegiate-church
    name: Collegiate Church
    nameKo: 산지미냐노 두오모
    kind: church
    lat: 43.46782
    lng: 11.04277
    visitMinutes: 40
    description: {en: "Both Testaments in 14th-century fresco", ko: "성경 이야기로 가득한 벽화"}
  - id: sant-agostino
    name: Sant'Agostino
    nameKo: 산타고스티노 성당
    kind: church
    lat: 43.4707
    lng: 11.04171
    visitMinutes: 25
    description: {en: "Gozzoli's life of St Augustine", ko: "고촐리가 그린 성인의 일생"}
  - id: san-gimignano-1300
    name: San Gimignano 1300
    nameKo: 산지미냐노 1300
    kind: museum
    lat: 43.4666
    lng: 11.04208
    visitMinutes: 25
    description: {en: "A clay model of the town with all its towers", ko: "탑이 가득하던 시절의 모형"}
