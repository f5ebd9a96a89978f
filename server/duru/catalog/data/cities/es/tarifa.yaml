id: tarifa
name: Tarifa
nameKo: 타리파
localName: Tarifa
country: ES
area: southern
lat: 36.013
lng: -5.604
timezone: Europe/Madrid
rank: 500
nights: {min: 0, usual: 1, max: 3}
bestMonths: [5, 6, 7, 8, 9]
suits: [solo, friends]
tastes: [beach, nature]
scene: beach
palette: sunset
description:
  en: Mainland Europe's southern tip looks straight at Morocco. Kites fill the sky and whales pass through the strait.
  ko: 바다 건너 모로코가 보이는 유럽 대륙의 남쪽 끝이에요. 바람이 좋아 카이트서퍼가 모여요.
activities:
  - {en: Kitesurfing, ko: 카이트서핑}
  - {en: Whale watching, ko: 고래 투어}
  - {en: Bolonia dunes, ko: 볼로니아 사구}
nearby:
  - {name: Bolonia, nameKo: 볼로니아, lat: 36.089, lng: -5.774, travelMinutes: 30}
connections:
  - id: cadiz-tarifa-bus
    mode: bus
    operatorId: comes
    calls: {cadiz: 0, tarifa: 95}
    fareEur: 11
    isApproximate: true
  - id: seville-tarifa-bus
    mode: bus
    operatorId: comes
    calls: {seville: 0, tarifa: 185}
    fareEur: 22
    isApproximate: true
  - id: malaga-tarifa-bus
    mode: bus
    operatorId: avanza
    calls: {malaga: 0, marbella: 50, tarifa: 165}
    fareEur: 19
    isApproximate: true
