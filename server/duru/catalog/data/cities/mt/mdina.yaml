id: mdina
name: Mdina
nameKo: 임디나
localName: L-Imdina
aliases: [엠디나]
country: MT
area: southern
lat: 35.886
lng: 14.403
timezone: Europe/Malta
rank: 250
nights: {min: 0, usual: 1, max: 1}
bestMonths: [4, 5, 6, 9, 10]
suits: [solo, couple, family]
tastes: [history, romance, villages]
scene: hill-town
palette: golden
description:
  en: Malta's walled old capital is called the Silent City. Lamplit lanes lead to a view of half the island.
  ko: 침묵의 도시라 불리는 몰타의 옛 수도예요. 등불이 켜진 저녁 골목이 가장 아름다워요.
activities:
  - {en: Silent lanes, ko: 골목 산책}
  - {en: Rabat catacombs, ko: 라바트 카타콤}
nearby:
  - {name: Valletta, nameKo: 발레타, lat: 35.8989, lng: 14.513, travelMinutes: 35}
connections:
  - id: valletta-mdina-bus
    mode: bus
    operatorId: malta-public-transport
    calls: {valletta: 0, mdina: 30}
    fareEur: 2.5
    isApproximate: true
  - id: sliema-mdina-bus
    mode: bus
    operatorId: malta-public-transport
    calls: {sliema: 0, mdina: 45}
    fareEur: 2.5
    isApproximate: true
