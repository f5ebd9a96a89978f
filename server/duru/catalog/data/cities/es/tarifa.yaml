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
places:
  - id: punta-de-tarifa
    name: Punta de Tarifa
    nameKo: 타리파곶
    kind: viewpoint
    lat: 36.00417
    lng: -5.61028
    visitMinutes: 40
    description: {en: "A causeway with a sea on each side", ko: "지중해와 대서양을 가르는 둑길"}
  - id: guzman-castle
    name: Guzmán Castle
    nameKo: 구스만 성
    kind: castle
    lat: 36.0117
    lng: -5.60268
    visitMinutes: 50
    description: {en: "Tenth-century walls facing Africa", ko: "아프리카를 마주한 10세기 성"}
  - id: valdevaqueros-beach
    name: Valdevaqueros Beach
    nameKo: 발데바케로스 해변
    kind: beach
    lat: 36.06776
    lng: -5.69309
    visitMinutes: 120
    description: {en: "The kitesurfers' bay under a dune", ko: "모래 언덕 아래 카이트서핑 해변"}
  - id: baelo-claudia
    name: Baelo Claudia
    nameKo: 바엘로 클라우디아
    kind: ruins
    lat: 36.08993
    lng: -5.77461
    visitMinutes: 90
    isExcursion: true
    closedOn: [mon]
    description: {en: "A Roman fish-sauce town on the beach", ko: "해변에 남은 로마 도시"}
  - id: el-frances
    name: El Francés
    kind: bar
    lat: 36.01258
    lng: -5.60286
    visitMinutes: 45
    description: {en: "Busy tapas in the old town", ko: "구시가의 인기 타파스집"}
  - id: el-lola
    name: El Lola
    kind: restaurant
    lat: 36.01246
    lng: -5.60203
    visitMinutes: 75
    description: {en: "Red tuna, many ways", ko: "참다랑어 타파스"}
  - id: jc-mackintosh
    name: JC Mackintosh
    kind: store
    lat: 36.01609
    lng: -5.60649
    visitMinutes: 25
    description: {en: "Line-caught tuna from the strait", ko: "해협에서 낚은 참다랑어"}
