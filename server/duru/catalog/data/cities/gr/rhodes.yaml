id: rhodes
name: Rhodes
nameKo: 로도스
localName: Ρόδος
aliases: [Rodos]
country: GR
area: southern
lat: 36.444
lng: 28.227
timezone: Europe/Athens
rank: 250
nights: {min: 2, usual: 3, max: 5}
bestMonths: [5, 6, 9, 10]
suits: [couple, family]
tastes: [history, beach]
scene: castle
palette: golden
description:
  en: The Knights' walled city is still lived in. Down the coast, Lindos lifts its acropolis over two bays.
  ko: 기사단이 쌓은 중세 성곽 도시가 그대로 살아 있어요. 하얀 마을 린도스도 함께 둘러봐요.
activities:
  - {en: Knights' Street, ko: 기사의 거리}
  - {en: Lindos, ko: 린도스}
  - {en: Mandraki harbour, ko: 만드라키 항구}
nearby:
  - {name: Lindos, nameKo: 린도스, lat: 36.091, lng: 28.0857, travelMinutes: 75}
  - {name: Symi, nameKo: 시미섬, lat: 36.616, lng: 27.838, travelMinutes: 70}
connections:
  - id: athens-rhodes-flight
    mode: flight
    operatorId: aegean
    calls: {athens: 0, rhodes: 60}
    fareEur: 85
    isApproximate: true
  - id: athens-rhodes-ferry
    mode: ferry
    operatorId: blue-star-ferries
    calls: {athens: 0, kos: 640, rhodes: 850}
    fareEur: 70
    isOvernight: true
    isApproximate: true
