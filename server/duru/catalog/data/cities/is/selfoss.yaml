id: selfoss
name: Selfoss
nameKo: 셀포스
localName: Selfoss
aliases: [골든 서클, Golden Circle]
country: IS
area: northern
lat: 63.935
lng: -20.999
timezone: Atlantic/Reykjavik
rank: 350
nights: {min: 0, usual: 1, max: 2}
bestMonths: [2, 3, 6, 7, 8, 9, 10]
suits: [couple, family, friends]
tastes: [nature]
scene: arctic
palette: noon
description:
  en: The south's main town sits between the Golden Circle and the waterfall coast. Its old centre is newly rebuilt.
  ko: 골든 서클과 남부 해안 사이에 있어 묵어가기 좋아요. 옛 목조 건물을 되살린 중심가가 있어요.
activities:
  - {en: Golden Circle, ko: 골든 서클}
  - {en: Kerið crater, ko: 케리드 분화구}
  - {en: Hot river, ko: 온천 강}
nearby:
  - {name: Geysir, nameKo: 게이시르, lat: 64.3137, lng: -20.2995, travelMinutes: 50}
  - {name: Hveragerði, nameKo: 크베라게르디, lat: 64.0, lng: -21.187, travelMinutes: 12}
connections:
  - id: reykjavik-hofn-bus
    mode: bus
    operatorId: straeto
    calls: {reykjavik: 0, selfoss: 60, vik: 180, hofn: 440}
    fareEur: 105
    isApproximate: true
