id: gubbio
name: Gubbio
nameKo: 구비오
localName: Gubbio
country: IT
area: southern
lat: 43.3525
lng: 12.5785
timezone: Europe/Rome
rank: 500
nights: {min: 0, usual: 1, max: 2}
bestMonths: [4, 5, 6, 9, 10]
suits: [couple, family]
tastes: [villages, history, food]
scene: hill-town
palette: sunrise
description:
  en: Grey stone palaces step up the side of Monte Ingino. A lift like a birdcage carries you to the top.
  ko: 회색 돌집이 산비탈을 채운 중세 마을이에요. 새장 같은 리프트에 서서 산에 올라요.
activities:
  - {en: Piazza Grande, ko: 그란데 광장}
  - {en: Basket lift, ko: 바구니 리프트}
nearby:
  - {name: Perugia, nameKo: 페루자, lat: 43.1115, lng: 12.389, travelMinutes: 70}
connections:
  - id: perugia-gubbio-bus
    mode: bus
    operatorId: busitalia
    calls: {perugia: 0, gubbio: 70}
    fareEur: 6
    isApproximate: true
