id: cremona
name: Cremona
nameKo: 크레모나
localName: Cremona
country: IT
area: southern
lat: 45.1333
lng: 10.0245
timezone: Europe/Rome
rank: 500
nights: {min: 0, usual: 1, max: 2}
bestMonths: [4, 5, 6, 9, 10]
suits: [solo, couple]
tastes: [art, history]
scene: cathedral
palette: autumn
description:
  en: Stradivari worked here, and violin makers still fill the lanes. A huge brick bell tower marks the square.
  ko: 스트라디바리가 바이올린을 만들던 도시예요. 박물관에서 명기의 연주를 들어 보세요.
activities:
  - {en: Violin Museum, ko: 바이올린 박물관}
  - {en: Torrazzo, ko: 토라초 종탑}
  - {en: Nougat, ko: 토로네}
nearby:
  - {name: Mantua, nameKo: 만토바, lat: 45.1595, lng: 10.796, travelMinutes: 45}
places:
  - id: violin-museum
    name: Violin Museum
    nameKo: 바이올린 박물관
    localName: Museo del Violino
    kind: museum
    lat: 45.13128
    lng: 10.02315
    visitMinutes: 90
    closedOn: [mon]
    description: {en: "Stradivaris, sometimes played live", ko: "스트라디바리우스가 모인 방"}
  - id: torrazzo
    name: Torrazzo
    nameKo: 토라초 종탑
    kind: viewpoint
    lat: 45.1337
    lng: 10.0252
    visitMinutes: 50
    description: {en: "Five hundred steps past a zodiac clock", ko: "천문 시계를 지나 오르는 종탑"}
  - id: cremona-cathedral
    name: Cremona Cathedral
    nameKo: 크레모나 대성당
    kind: church
    lat: 45.1335
    lng: 10.0255
    visitMinutes: 40
    description: {en: "A nave lined with dramatic frescoes", ko: "극적인 벽화가 이어지는 본당"}
  - id: ala-ponzone-museum
    name: Ala Ponzone Museum
    nameKo: 알라 폰초네 미술관
    kind: gallery
    lat: 45.13792
    lng: 10.02092
    visitMinutes: 60
    closedOn: [mon]
    description: {en: "Arcimboldo's reversible vegetable face", ko: "아르침볼도의 채소 얼굴"}
  - id: il-violino
    name: Il Violino
    kind: restaurant
    lat: 45.13278
    lng: 10.02475
    visitMinutes: 75
  - id: via-solferino
    name: Via Solferino
    nameKo: 솔페리노 거리
    kind: shoppingStreet
    lat: 45.1343
    lng: 10.0246
    visitMinutes: 45
    description: {en: "Nougat and mostarda near the cathedral", ko: "대성당 근처 누가와 모스타르다 가게"}
