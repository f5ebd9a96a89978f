id: akureyri
name: Akureyri
nameKo: 아쿠레이리
localName: Akureyri
aliases: [아퀴레이리]
country: IS
area: northern
lat: 65.6826
lng: -18.0907
timezone: Atlantic/Reykjavik
rank: 250
nights: {min: 1, usual: 2, max: 3}
bestMonths: [2, 3, 6, 7, 8, 9]
suits: [solo, couple, family]
tastes: [nature]
scene: fjord
palette: spring
description:
  en: The capital of the north sits at the head of a long fjord. Even its traffic lights are heart-shaped.
  ko: 긴 피오르 안쪽에 자리한 북부의 중심이에요. 신호등 빨간불이 하트 모양이에요.
activities:
  - {en: Goðafoss, ko: 고다포스}
  - {en: Forest Lagoon, ko: 포레스트 라군}
  - {en: Whale watching, ko: 고래 관찰}
nearby:
  - {name: Goðafoss, nameKo: 고다포스, lat: 65.6831, lng: -17.5504, travelMinutes: 35}
  - {name: Siglufjörður, nameKo: 시글뤼피외르뒤르, lat: 66.1614, lng: -18.8855, travelMinutes: 65}
connections:
  - id: reykjavik-akureyri-bus
    mode: bus
    operatorId: straeto
    calls: {reykjavik: 0, akureyri: 390}
    fareEur: 85
    isApproximate: true
  - id: reykjavik-akureyri-flight
    mode: flight
    operatorId: icelandair
    calls: {reykjavik: 0, akureyri: 45}
    fareEur: 130
    isApproximate: true
