id: larnaca
name: Larnaca
nameKo: 라르나카
localName: Λάρνακα
aliases: [Cyprus, 키프로스, 사이프러스]
country: CY
area: southern
lat: 34.913
lng: 33.637
timezone: Asia/Nicosia
rank: 350
nights: {min: 1, usual: 2, max: 4}
bestMonths: [3, 4, 5, 10, 11]
suits: [couple, family]
tastes: [beach, history]
scene: beach
palette: noon
description:
  en: A palm-lined beach runs past the church of St Lazarus. Flamingos winter on the salt lake by the airport.
  ko: 야자수 해변과 성 라자로 성당이 있는 키프로스의 관문이에요. 겨울엔 소금 호수에 홍학이 와요.
activities:
  - {en: St Lazarus, ko: 성 라자로 성당}
  - {en: Salt lake, ko: 소금 호수}
  - {en: Finikoudes, ko: 피니쿠데스 해변}
nearby:
  - {name: Ayia Napa, nameKo: 아이아 나파, lat: 34.9821, lng: 34.0018, travelMinutes: 60}
  - {name: Nicosia, nameKo: 니코시아, lat: 35.173, lng: 33.363, travelMinutes: 65}
connections:
  - id: athens-larnaca-flight
    mode: flight
    operatorId: aegean
    calls: {athens: 0, larnaca: 100}
    fareEur: 110
    isApproximate: true
  - id: rome-larnaca-flight
    mode: flight
    operatorId: wizz-air
    calls: {rome: 0, larnaca: 185}
    fareEur: 80
    isApproximate: true
