id: lucca
name: Lucca
nameKo: 루카
localName: Lucca
country: IT
area: southern
lat: 43.8435
lng: 10.504
timezone: Europe/Rome
rank: 250
nights: {min: 0, usual: 1, max: 3}
bestMonths: [4, 5, 6, 9, 10]
suits: [solo, couple, family]
tastes: [history, romance]
scene: old-town
palette: spring
description:
  en: Cycle the tree-lined walls that circle Puccini's home town. Inside is an oval square and a tower with oaks.
  ko: 푸치니의 고향을 둘러싼 성벽 위를 자전거로 달려요. 꼭대기에 나무가 자라는 탑도 있어요.
activities:
  - {en: Wall cycling, ko: 성벽 자전거}
  - {en: Guinigi Tower, ko: 귀니지 탑}
  - {en: Oval square, ko: 원형 광장}
nearby:
  - {name: Pisa, nameKo: 피사, lat: 43.719, lng: 10.4, travelMinutes: 30}
passInfo:
  mainStation: Lucca
  passes: [eurailGlobal, eurailOneCountry]
  reservations:
    en: The regional trains that serve the town need no reservation.
    ko: 이곳을 오가는 지역 열차는 예약 없이 타요.
connections:
  - id: florence-lucca-train
    mode: train
    operatorId: trenitalia
    service: Regionale
    calls: {florence: 0, lucca: 80}
    fareEur: 9
    isPassCovered: true
    isApproximate: true
  - id: pisa-lucca-train
    mode: train
    operatorId: trenitalia
    service: Regionale
    calls: {pisa: 0, lucca: 28}
    fareEur: 4
    isPassCovered: true
    isApproximate: true
