id: nicosia
name: Nicosia
nameKo: 니코시아
localName: Λευκωσία
aliases: [Lefkosia]
country: CY
area: southern
lat: 35.173
lng: 33.363
timezone: Asia/Nicosia
rank: 500
nights: {min: 0, usual: 1, max: 2}
bestMonths: [3, 4, 5, 10, 11]
suits: [solo]
tastes: [history, food]
scene: old-town
palette: golden
description:
  en: Star-shaped Venetian walls enclose a capital still divided. A UN buffer zone cuts across its main street.
  ko: 별 모양 성벽 안이 남북으로 나뉜 분단 수도예요. 번화가 한가운데 검문소가 있어요.
activities:
  - {en: Ledra Street, ko: 레드라 거리}
  - {en: Cyprus Museum, ko: 키프로스 박물관}
  - {en: Meze, ko: 메제}
nearby:
  - {name: Larnaca, nameKo: 라르나카, lat: 34.913, lng: 33.637, travelMinutes: 65}
connections:
  - id: larnaca-nicosia-bus
    mode: bus
    operatorId: intercity-buses
    calls: {larnaca: 0, nicosia: 70}
    fareEur: 5
    isApproximate: true
  - id: paphos-nicosia-bus
    mode: bus
    operatorId: intercity-buses
    calls: {paphos: 0, nicosia: 120}
    fareEur: 8
    isApproximate: true
