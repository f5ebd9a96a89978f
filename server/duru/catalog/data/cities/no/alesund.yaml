id: alesund
name: Ålesund
nameKo: 올레순
localName: Ålesund
aliases: [Alesund, 알레순]
country: "NO"
area: northern
lat: 62.4722
lng: 6.1549
timezone: Europe/Oslo
rank: 250
nights: {min: 1, usual: 2, max: 3}
bestMonths: [5, 6, 7, 8, 9]
suits: [solo, couple]
tastes: [nature, art]
scene: harbour
palette: sunset
description:
  en: After a fire, the town rose again in Art Nouveau. Climb 418 steps to see it afloat on its islands.
  ko: 대화재 뒤 아르누보 양식으로 다시 지은 항구예요. 418계단을 오르면 섬들이 한눈에 보여요.
activities:
  - {en: Aksla viewpoint, ko: 악슬라 전망대}
  - {en: Art Nouveau walk, ko: 아르누보 거리}
  - {en: Geirangerfjord, ko: 게이랑에르 피오르}
nearby:
  - {name: Alnes, nameKo: 알네스, lat: 62.488, lng: 5.969, travelMinutes: 30}
  - {name: Geiranger, nameKo: 게이랑에르, lat: 62.101, lng: 7.206, travelMinutes: 150}
connections:
  - id: alesund-geiranger-bus
    mode: bus
    operatorId: fram
    calls: {alesund: 0, geiranger: 180}
    fareEur: 28
    isApproximate: true
  - id: alesund-geiranger-ferry
    mode: ferry
    operatorId: geiranger-fjordservice
    calls: {alesund: 0, geiranger: 180}
    fareEur: 85
    months: [6, 7, 8, 9]
    isApproximate: true
  - id: oslo-alesund-flight
    mode: flight
    operatorId: sas
    calls: {oslo: 0, alesund: 55}
    fareEur: 90
    isApproximate: true
  - id: bergen-alesund-flight
    mode: flight
    operatorId: wideroe
    calls: {bergen: 0, alesund: 45}
    fareEur: 100
    isApproximate: true
places:
  - id: aksla-viewpoint
    name: Aksla Viewpoint
    nameKo: 악슬라 전망대
    kind: viewpoint
    lat: 62.4742
    lng: 6.1647
    visitMinutes: 75
    description: {en: "418 steps from the town park", ko: "공원에서 418계단을 올라요"}
  - id: art-nouveau-centre
    name: Art Nouveau Centre
    nameKo: 아르누보 센터
    localName: Jugendstilsenteret
    kind: museum
    lat: 62.47101
    lng: 6.15109
    visitMinutes: 60
    description: {en: "The fire and rebuilding, in an old pharmacy", ko: "옛 약국에서 보는 재건 이야기"}
  - id: atlantic-sea-park
    name: Atlantic Sea-Park
    nameKo: 대서양 수족관
    kind: museum
    lat: 62.46577
    lng: 6.09562
    visitMinutes: 120
    description: {en: "Divers feed cod in a huge tank", ko: "잠수부가 먹이를 주는 대형 수조"}
  - id: geirangerfjord
    name: Geirangerfjord
    nameKo: 게이랑에르 피오르
    kind: nature
    lat: 62.09444
    lng: 7.08056
    visitMinutes: 420
    isExcursion: true
    description: {en: "Day cruises run in summer", ko: "여름에 다니는 당일 크루즈"}
  - id: alesund-church
    name: Ålesund Church
    nameKo: 올레순 교회
    kind: church
    lat: 62.4712
    lng: 6.1459
    visitMinutes: 20
    description: {en: "Rough marble outside, frescoes within", ko: "프레스코화가 있는 돌 교회"}
  - id: ingrids-glassverksted
    name: Ingrids Glassverksted
    kind: store
    lat: 62.4734
    lng: 6.1488
    visitMinutes: 20
    description: {en: "Coloured glass from a small workshop", ko: "작은 공방의 색유리 공예"}
