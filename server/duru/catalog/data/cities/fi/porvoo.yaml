id: porvoo
name: Porvoo
nameKo: 포르보
localName: Porvoo
aliases: [Borgå]
country: FI
area: northern
lat: 60.3945
lng: 25.66
timezone: Europe/Helsinki
rank: 250
nights: {min: 0, usual: 1, max: 1}
bestMonths: [6, 7, 8, 12]
suits: [solo, couple, family]
tastes: [villages, shopping, romance]
scene: old-town
palette: autumn
description:
  en: Red storehouses line the river below a cobbled hill. Little shops sell chocolate and antiques.
  ko: 강가에 붉은 나무 창고가 늘어선 옛 마을이에요. 자갈 골목에 초콜릿 가게와 골동품점이 있어요.
activities:
  - {en: Red storehouses, ko: 붉은 창고}
  - {en: Old town cafés, ko: 구시가 카페}
nearby:
  - {name: Helsinki, nameKo: 헬싱키, lat: 60.1699, lng: 24.944, travelMinutes: 55}
connections:
  - id: helsinki-porvoo-bus
    mode: bus
    operatorId: onnibus
    calls: {helsinki: 0, porvoo: 55}
    fareEur: 9
    isApproximate: true
places:
  - id: old-bridge
    name: Old Bridge
    nameKo: 포르보 옛 다리
    kind: viewpoint
    lat: 60.3969
    lng: 25.6547
    visitMinutes: 30
    description: {en: "The view of the red riverside storehouses", ko: "붉은 강변 창고가 보이는 다리"}
  - id: porvoo-cathedral
    name: Porvoo Cathedral
    nameKo: 포르보 대성당
    kind: church
    lat: 60.39719
    lng: 25.65785
    visitMinutes: 30
    description: {en: "A steep white gable on top of the hill", ko: "언덕 위 하얀 박공의 성당"}
  - id: old-town-hall
    name: Old Town Hall
    nameKo: 옛 시청사
    kind: museum
    lat: 60.39519
    lng: 25.65806
    visitMinutes: 40
    description: {en: "A museum with famously sloping floors", ko: "바닥이 기울어진 박물관"}
  - id: runeberg-home
    name: Runeberg Home
    nameKo: 루네베리의 집
    kind: museum
    lat: 60.39033
    lng: 25.66353
    visitMinutes: 40
    description: {en: "The national poet's rooms and garden", ko: "국민 시인의 집과 정원"}
  - id: var
    name: VÅR
    kind: restaurant
    lat: 60.39632
    lng: 25.66403
    visitMinutes: 150
    bookAhead: true
    description: {en: "Modern cooking in an old chocolate factory", ko: "옛 초콜릿 공장의 모던 요리"}
  - id: valikatu
    name: Välikatu
    nameKo: 발리카투
    kind: shoppingStreet
    lat: 60.3952
    lng: 25.6592
    visitMinutes: 45
    description: {en: "Toys, sweets and design in wooden houses", ko: "목조 집의 장난감과 과자 가게"}
