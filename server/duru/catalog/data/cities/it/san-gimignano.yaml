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
