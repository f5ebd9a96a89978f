id: waterford
name: Waterford
nameKo: 워터퍼드
localName: Waterford
aliases: [워터포드]
country: IE
area: western
lat: 52.26
lng: -7.108
timezone: Europe/Dublin
rank: 500
nights: {min: 0, usual: 1, max: 2}
bestMonths: [5, 6, 7, 8, 9]
suits: [solo, couple]
tastes: [history, shopping]
scene: river-city
palette: sunrise
description:
  en: Vikings founded Ireland's oldest city. Crystal is still blown and cut by hand near their tower.
  ko: 바이킹이 세운 아일랜드에서 가장 오래된 도시예요. 크리스털을 손으로 깎는 모습을 볼 수 있어요.
activities:
  - {en: Viking Triangle, ko: 바이킹 지구}
  - {en: Crystal factory, ko: 크리스털 공방}
nearby:
  - {name: Tramore, nameKo: 트라모어, lat: 52.162, lng: -7.152, travelMinutes: 25}
connections:
  - id: dublin-waterford-intercity
    mode: train
    operatorId: irish-rail
    service: InterCity
    calls: {dublin: 0, kilkenny: 92, waterford: 132}
    fareEur: 19
    isPassCovered: true
    isApproximate: true
  - id: cork-waterford-bus
    mode: bus
    operatorId: bus-eireann
    calls: {cork: 0, waterford: 135}
    fareEur: 22
    isApproximate: true
