id: rye
name: Rye
nameKo: 라이
localName: Rye
country: GB
area: western
lat: 50.9505
lng: 0.733
timezone: Europe/London
rank: 350
nights: {min: 0, usual: 1, max: 1}
bestMonths: [5, 6, 7, 8, 9]
suits: [solo, couple]
tastes: [villages, romance]
scene: hill-town
palette: spring
description:
  en: The sea left this smugglers' port stranded on its hill. Cobbled lanes hide inns and tea rooms.
  ko: 밀수꾼이 드나들던 언덕 위 옛 항구 마을이에요. 자갈길에 오래된 여관과 찻집이 숨어 있어요.
activities:
  - {en: Mermaid Street, ko: 머메이드 거리}
  - {en: Cream tea, ko: 크림 티}
nearby:
  - {name: Camber Sands, nameKo: 캠버 샌즈, lat: 50.9332, lng: 0.7961, travelMinutes: 15}
  - {name: Hastings, nameKo: 헤이스팅스, lat: 50.8552, lng: 0.5729, travelMinutes: 20}
connections:
  - id: eastbourne-rye-southern
    mode: train
    operatorId: national-rail
    service: Southern
    calls: {eastbourne: 0, rye: 52}
    fareEur: 16
    isPassCovered: true
    isApproximate: true
  - id: london-rye-southeastern
    mode: train
    operatorId: national-rail
    service: Southeastern
    calls: {london: 0, rye: 70}
    fareEur: 42
    isPassCovered: true
    changeAt: [Ashford International]
    isApproximate: true
  - id: canterbury-rye-southeastern
    mode: train
    operatorId: national-rail
    service: Southeastern
    calls: {canterbury: 0, rye: 55}
    fareEur: 18
    isPassCovered: true
    changeAt: [Ashford International]
    isApproximate: true
places:
  - id: mermaid-street
    name: Mermaid Street
    nameKo: 머메이드 거리
    kind: district
    lat: 50.9499
    lng: 0.7312
    visitMinutes: 30
    description: {en: "Cobbles and houses with odd names", ko: "별난 이름의 집이 늘어선 자갈길"}
  - id: ypres-tower
    name: Ypres Tower
    nameKo: 이프르 탑
    kind: castle
    lat: 50.9498
    lng: 0.73559
    visitMinutes: 40
    description: {en: "A small fort looking over the marsh", ko: "습지를 내려다보는 작은 요새"}
  - id: lamb-house
    name: Lamb House
    nameKo: 램 하우스
    kind: museum
    lat: 50.9499
    lng: 0.7327
    visitMinutes: 45
    description: {en: "Henry James's house and walled garden", ko: "소설가 헨리 제임스의 집"}
  - id: camber-sands
    name: Camber Sands
    nameKo: 캠버 샌즈
    kind: beach
    lat: 50.9332
    lng: 0.79608
    visitMinutes: 90
    description: {en: "Dunes and a very wide beach", ko: "모래 언덕이 있는 넓은 해변"}
  - id: the-union-rye
    name: The Union Rye
    kind: restaurant
    lat: 50.95088
    lng: 0.73457
    visitMinutes: 75
    description: {en: "Modern cooking in a historic pub", ko: "오래된 펍을 고친 모던 식당"}
  - id: high-street
    name: High Street
    nameKo: 하이 스트리트
    kind: shoppingStreet
    lat: 50.9514
    lng: 0.7333
    visitMinutes: 30
    description: {en: "Books, antiques and sweets in old shopfronts", ko: "책과 골동품, 사탕 가게가 있는 거리"}
