id: salisbury
name: Salisbury
nameKo: 솔즈베리
localName: Salisbury
aliases: [스톤헨지, Stonehenge]
country: GB
area: western
lat: 51.068
lng: -1.796
timezone: Europe/London
rank: 150
nights: {min: 0, usual: 1, max: 2}
bestMonths: [4, 5, 6, 7, 8, 9]
suits: [solo, couple, family]
tastes: [history]
scene: ruins
palette: sunrise
description:
  en: Britain's tallest spire shelters a Magna Carta. Stonehenge stands on the plain to the north.
  ko: 영국에서 가장 높은 첨탑 아래 대헌장 원본이 있어요. 스톤헨지로 가는 관문이에요.
activities:
  - {en: Stonehenge, ko: 스톤헨지}
  - {en: Cathedral, ko: 솔즈베리 대성당}
  - {en: Magna Carta, ko: 마그나 카르타}
nearby:
  - {name: Stonehenge, nameKo: 스톤헨지, lat: 51.1789, lng: -1.8261, travelMinutes: 33}
  - {name: Avebury, nameKo: 에이브버리, lat: 51.4167, lng: -1.8667, travelMinutes: 55}
passInfo:
  mainStation: Salisbury
  passes: [eurailGlobal, britRail]
  reservations:
    en: Daytime trains need no reservation; where seats can be reserved, it is free at a station.
    ko: 주간 열차는 예약 없이 타요. 지정석이 있는 열차는 역에서 무료로 예약할 수 있어요.
connections:
  - id: london-salisbury-south-western-railway
    mode: train
    operatorId: national-rail
    service: South Western Railway
    calls: {london: 0, salisbury: 88}
    fareEur: 45
    isPassCovered: true
    isApproximate: true
