id: parnu
name: Pärnu
nameKo: 패르누
localName: Pärnu
aliases: [파르누]
country: EE
area: eastern
lat: 58.3859
lng: 24.4971
timezone: Europe/Tallinn
rank: 350
nights: {min: 0, usual: 1, max: 3}
bestMonths: [6, 7, 8]
suits: [couple, family]
tastes: [beach]
scene: beach
palette: sunset
description:
  en: Estonia's summer capital has a wide, shallow beach. Wooden villas and spas sit in the parks behind it.
  ko: 얕고 넓은 백사장이 있는 에스토니아의 여름 수도예요. 해변 뒤 공원엔 목조 별장과 스파가 있어요.
activities:
  - {en: Beach, ko: 패르누 해변}
  - {en: Mud spa, ko: 머드 스파}
nearby:
  - {name: Soomaa National Park, nameKo: 소마 국립공원, lat: 58.4408, lng: 25.1056, travelMinutes: 50}
connections:
  - id: tallinn-riga-bus-via-parnu
    mode: bus
    operatorId: lux-express
    calls: {tallinn: 0, parnu: 110, riga: 265}
    fareEur: 22
    isApproximate: true
