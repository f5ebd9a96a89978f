id: waterford
name: Waterford
nameKo: 워터퍼드
localName: Waterford
aliases: [워터포드]
country: IE
area: western
lat: 52.26
lng: -7.108
timezone: Europe/Dublin
rank: 500
nights: {min: 0, usual: 1, max: 2}
bestMonths: [5, 6, 7, 8, 9]
suits: [solo, couple]
tastes: [history, shopping]
scene: river-city
palette: sunrise
description:
  en: Vikings founded Ireland's oldest city. Crystal is still blown and cut by hand near their tower.
  ko: 바이킹이 세운 아일랜드에서 가장 오래된 도시예요. 크리스털을 손으로 깎는 모습을 볼 수 있어요.
activities:
  - {en: Viking Triangle, ko: 바이킹 지구}
  - {en: Crystal factory, ko: 크리스털 공방}
nearby:
  - {name: Tramore, nameKo: 트라모어, lat: 52.162, lng: -7.152, travelMinutes: 25}
connections:
  - id: dublin-waterford-intercity
    mode: train
    operatorId: irish-rail
    service: InterCity
    calls: {dublin: 0, kilkenny: 92, waterford: 132}
    fareEur: 19
    isPassCovered: true
    isApproximate: true
  - id: cork-waterford-bus
    mode: bus
    operatorId: bus-eireann
    calls: {cork: 0, waterford: 135}
    fareEur: 22
    isApproximate: true
places:
  - id: reginalds-tower
    name: Reginald's Tower
    nameKo: 레지널드 탑
    kind: castle
    lat: 52.26049
    lng: -7.10539
    visitMinutes: 45
    description: {en: "Viking finds in a stout round tower", ko: "바이킹 유물이 있는 원형 탑"}
  - id: waterford-treasures
    name: Waterford Treasures
    nameKo: 워터퍼드 중세 박물관
    kind: museum
    lat: 52.26
    lng: -7.10654
    visitMinutes: 75
    description: {en: "Cloth-of-gold vestments and a wine vault", ko: "황금 제의와 중세 와인 창고"}
  - id: irish-museum-of-time
    name: Irish Museum of Time
    nameKo: 시계 박물관
    kind: museum
    lat: 52.26061
    lng: -7.10681
    visitMinutes: 45
    description: {en: "Hundreds of clocks ticking in a church", ko: "옛 교회를 채운 시계들"}
  - id: christ-church-cathedral
    name: Christ Church Cathedral
    nameKo: 크라이스트처치 대성당
    kind: church
    lat: 52.25993
    lng: -7.10738
    visitMinutes: 20
    description: {en: "A bright Georgian hall with chandeliers", ko: "샹들리에가 걸린 밝은 성당"}
  - id: everetts
    name: Everett's
    kind: restaurant
    lat: 52.2605
    lng: -7.10822
    visitMinutes: 75
    description: {en: "A bistro in a 15th-century building", ko: "15세기 건물의 비스트로"}
  - id: house-of-waterford-crystal
    name: House of Waterford Crystal
    nameKo: 워터퍼드 크리스털
    kind: store
    lat: 52.259
    lng: -7.1067
    visitMinutes: 60
    description: {en: "The showroom, with tours of the cutting floor", ko: "공방 견학을 겸한 크리스털 매장"}
