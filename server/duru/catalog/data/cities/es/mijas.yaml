id: mijas
name: Mijas
nameKo: 미하스
localName: Mijas
country: ES
area: southern
lat: 36.596
lng: -4.637
timezone: Europe/Madrid
rank: 250
nights: {min: 0, usual: 1, max: 1}
bestMonths: [4, 5, 6, 9, 10]
suits: [couple, family]
tastes: [villages, romance]
scene: white-village
palette: spring
description:
  en: Blue flowerpots dot white walls high above the Costa del Sol. A chapel is hollowed out of the rock.
  ko: 하얀 벽마다 파란 화분이 걸린 산비탈 마을이에요. 전망대에서 지중해가 내려다보여요.
activities:
  - {en: White lanes, ko: 하얀 골목}
  - {en: Rock chapel, ko: 바위 성당}
nearby:
  - {name: Málaga, nameKo: 말라가, lat: 36.7206, lng: -4.4205, travelMinutes: 60}
connections:
  - id: malaga-mijas-bus
    mode: bus
    operatorId: avanza
    calls: {malaga: 0, mijas: 70}
    fareEur: 3
    isApproximate: true
