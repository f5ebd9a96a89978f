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
places:
  - id: avenue-de-champagne
    name: Avenue de Champagne
    nameKo: 샴페인 거리
    kind: district
    lat: 49.042
    lng: 3.966
    visitMinutes: 75
    description: {en: "Mansions above 110 km of cellars", ko: "지하 저장고 위의 저택 거리"}
  - id: moet-and-chandon
    name: Moët & Chandon
    nameKo: 모엣 샹동
    kind: landmark
    lat: 49.0428
    lng: 3.9597
    visitMinutes: 90
    bookAhead: true
    description: {en: "Cellar tours at the home of Dom Pérignon", ko: "돔 페리뇽의 본가 저장고 투어"}
  - id: hautvillers-abbey
    name: Hautvillers Abbey
    nameKo: 오빌레 수도원
    kind: church
    lat: 49.08194
    lng: 3.94122
    visitMinutes: 60
    description: {en: "Dom Pérignon's tomb in a vineyard village", ko: "돔 페리뇽 수도사가 잠든 곳"}
  - id: champagne-ayala
    name: Champagne Ayala
    nameKo: 아얄라 샴페인 하우스
    kind: landmark
    lat: 49.05696
    lng: 4.0059
    visitMinutes: 90
    bookAhead: true
    description: {en: "A smaller house in grand cru Aÿ", ko: "그랑 크뤼 마을 아이의 양조장"}
  - id: la-grillade-gourmande
    name: La Grillade Gourmande
    kind: restaurant
    lat: 49.04496
    lng: 3.96142
    visitMinutes: 75
    description: {en: "Meat and fish grilled over a wood fire", ko: "장작불에 굽는 고기와 생선"}
