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
places:
  - id: mijas-pueblo
    name: Mijas Pueblo
    nameKo: 미하스 구시가
    kind: district
    lat: 36.5998
    lng: -4.6322
    visitMinutes: 100
    description: {en: "Whitewashed lanes hung with flowerpots", ko: "화분이 걸린 하얀 골목"}
  - id: old-forge-caves
    name: Old Forge Caves
    nameKo: 옛 대장간 동굴
    kind: landmark
    lat: 36.59434
    lng: -4.64238
    visitMinutes: 15
    description: {en: "Rock-cut rooms once used as stables", ko: "마구간으로 쓰던 바위 굴"}
  - id: colomares-monument
    name: Colomares Monument
    nameKo: 콜로마레스 성
    kind: landmark
    lat: 36.5906
    lng: -4.5725
    visitMinutes: 45
    closedOn: [mon]
    description: {en: "A miniature castle honouring Columbus", ko: "콜럼버스를 기리는 작은 성"}
  - id: sohail-castle
    name: Sohail Castle
    nameKo: 소아일 성
    kind: castle
    lat: 36.52534
    lng: -4.62898
    visitMinutes: 45
    description: {en: "A fort above Fuengirola's beach", ko: "푸엔히롤라 해변 위 요새"}
