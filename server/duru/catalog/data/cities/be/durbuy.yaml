id: durbuy
name: Durbuy
nameKo: 뒤르뷔
localName: Durbuy
aliases: [뒤르비]
country: BE
area: western
lat: 50.3525
lng: 5.4565
timezone: Europe/Brussels
rank: 500
nights: {min: 0, usual: 1, max: 2}
bestMonths: [5, 6, 7, 8, 9, 10, 12]
suits: [couple, family]
tastes: [villages, nature, food]
scene: forest
palette: autumn
description:
  en: It calls itself the smallest city in the world. Grey stone lanes huddle in a bend of the Ourthe.
  ko: 세상에서 가장 작은 도시를 자처하는 곳이에요. 아르덴 숲속 강굽이에 돌집이 모여 있어요.
activities:
  - {en: Stone lanes, ko: 돌 골목}
  - {en: Ourthe kayaking, ko: 우르트강 카약}
nearby:
  - {name: La Roche-en-Ardenne, nameKo: 라로슈앙아르덴, lat: 50.1836, lng: 5.5755, travelMinutes: 35}
connections:
  - id: liege-durbuy-intercity
    mode: train
    operatorId: sncb
    service: InterCity
    calls: {liege: 0, durbuy: 80}
    fareEur: 12
    isPassCovered: true
    changeAt: [Barvaux]
    isApproximate: true
