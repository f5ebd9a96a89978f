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
