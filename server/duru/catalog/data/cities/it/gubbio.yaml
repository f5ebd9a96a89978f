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
places:
  - id: palazzo-dei-consoli
    name: Palazzo dei Consoli
    nameKo: 콘솔리 궁전
    kind: palace
    lat: 43.35348
    lng: 12.57891
    visitMinutes: 60
    description: {en: "Towers over a square built on arches", ko: "공중 광장에 선 중세 청사"}
  - id: basilica-of-sant-ubaldo
    name: Basilica of Sant'Ubaldo
    nameKo: 산투발도 성당
    kind: church
    lat: 43.35619
    lng: 12.58494
    visitMinutes: 75
    description: {en: "Reached standing in a basket lift", ko: "바구니 리프트로 오르는 성당"}
  - id: gubbio-cathedral
    name: Gubbio Cathedral
    nameKo: 구비오 대성당
    localName: Duomo di Gubbio
    kind: church
    lat: 43.35376
    lng: 12.57999
    visitMinutes: 20
    description: {en: "A nave of ten pointed stone arches", ko: "돌 아치 열 개가 이어진 본당"}
  - id: palazzo-del-bargello
    name: Palazzo del Bargello
    nameKo: 바르젤로 궁전
    kind: landmark
    lat: 43.3545
    lng: 12.5765
    visitMinutes: 20
    description: {en: "Circle its fountain to be declared mad", ko: "세 바퀴 도는 광인의 분수 앞"}
  - id: via-dei-consoli
    name: Via dei Consoli
    nameKo: 콘솔리 거리
    kind: shoppingStreet
    lat: 43.3538
    lng: 12.5768
    visitMinutes: 45
    description: {en: "Majolica shops in medieval houses", ko: "중세 가옥의 마욜리카 도자기 가게"}
