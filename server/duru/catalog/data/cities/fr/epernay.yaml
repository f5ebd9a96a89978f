id: epernay
name: Épernay
nameKo: 에페르네
localName: Épernay
aliases: [Epernay]
country: FR
area: western
lat: 49.043
lng: 3.956
timezone: Europe/Paris
rank: 350
nights: {min: 0, usual: 1, max: 2}
bestMonths: [5, 6, 9, 10]
suits: [couple, friends]
tastes: [food, romance]
scene: vineyard
palette: autumn
description:
  en: One avenue holds the grandest names in champagne. Vines climb every slope around town.
  ko: 유명 샴페인 하우스가 한 거리에 모여 있어요. 마을을 둘러싼 언덕은 온통 포도밭이에요.
activities:
  - {en: Avenue de Champagne, ko: 샴페인 거리}
  - {en: Cellar tour, ko: 저장고 투어}
nearby:
  - {name: Hautvillers, nameKo: 오빌레, lat: 49.0834, lng: 3.9447, travelMinutes: 10}
  - {name: Reims, nameKo: 랭스, lat: 49.256, lng: 4.032, travelMinutes: 32}
connections:
  - id: paris-epernay-ter
    mode: train
    operatorId: sncf
    service: TER
    calls: {paris: 0, epernay: 78}
    fareEur: 27
    isPassCovered: true
    isApproximate: true
  - id: reims-epernay-ter
    mode: train
    operatorId: sncf
    service: TER
    calls: {reims: 0, epernay: 32}
    fareEur: 8
    isPassCovered: true
    isApproximate: true
