id: soller
name: Sóller
nameKo: 소예르
localName: Sóller
country: ES
area: southern
lat: 39.7662
lng: 2.715
timezone: Europe/Madrid
rank: 250
nights: {min: 0, usual: 1, max: 3}
bestMonths: [4, 5, 6, 9, 10]
suits: [couple, family]
tastes: [villages, nature, romance]
scene: vineyard
palette: noon
description:
  en: A wooden train from Palma ends in this valley of oranges. An open tram rattles on to the round bay.
  ko: 팔마에서 나무 기차를 타고 오는 오렌지 골짜기예요. 옛 트램으로 갈아타면 항구에 닿아요.
activities:
  - {en: Vintage tram, ko: 빈티지 트램}
  - {en: Port de Sóller, ko: 소예르 항구}
nearby:
  - {name: Deià, nameKo: 데이아, lat: 39.7481, lng: 2.6482, travelMinutes: 25}
  - {name: Valldemossa, nameKo: 발데모사, lat: 39.7104, lng: 2.6223, travelMinutes: 45}
connections:
  - id: palma-soller-bus
    mode: bus
    operatorId: tib
    calls: {palma: 0, soller: 35}
    fareEur: 5
    isApproximate: true
  - id: palma-soller-train
    mode: train
    operatorId: tren-de-soller
    calls: {palma: 0, soller: 60}
    fareEur: 23
    months: [2, 3, 4, 5, 6, 7, 8, 9, 10, 11]
    isApproximate: true
