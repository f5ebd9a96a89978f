id: echternach
name: Echternach
nameKo: 에히터나흐
localName: Echternach
aliases: [에히테르나흐]
country: LU
area: western
lat: 49.8117
lng: 6.4217
timezone: Europe/Luxembourg
rank: 500
nights: {min: 0, usual: 1, max: 2}
bestMonths: [5, 6, 7, 8, 9, 10]
suits: [solo, couple, family]
tastes: [nature, history]
scene: forest
palette: spring
description:
  en: The country's oldest town grew around an abbey. Trails lead straight into mossy sandstone gorges.
  ko: 수도원을 중심으로 자란 룩셈부르크에서 가장 오래된 마을이에요. 이끼 낀 협곡 길이 시작돼요.
activities:
  - {en: Mullerthal Trail, ko: 뮐러탈 트레일}
  - {en: Abbey, ko: 수도원}
nearby:
  - {name: Berdorf, nameKo: 베르도르프, lat: 49.821, lng: 6.35, travelMinutes: 12}
connections:
  - id: luxembourg-echternach-bus
    mode: bus
    operatorId: rgtr
    calls: {luxembourg: 0, echternach: 50}
    fareEur: 0
    isApproximate: true
