id: portofino
name: Portofino
nameKo: 포르토피노
localName: Portofino
country: IT
area: southern
lat: 44.3032
lng: 9.2097
timezone: Europe/Rome
rank: 250
nights: {min: 0, usual: 1, max: 2}
bestMonths: [5, 6, 9, 10]
suits: [couple]
tastes: [romance, villages, shopping]
scene: harbour
palette: spring
description:
  en: Yachts fill a tiny cove ringed by ochre houses and pines. Paths lead to a castle, a lighthouse and an abbey.
  ko: 작은 만에 요트와 파스텔빛 집이 모인 휴양지예요. 브라운 성에서 보는 항구가 으뜸이에요.
activities:
  - {en: Castello Brown, ko: 브라운 성}
  - {en: San Fruttuoso, ko: 산 프루투오소}
nearby:
  - {name: Santa Margherita Ligure, nameKo: 산타 마르게리타, lat: 44.3346, lng: 9.212, travelMinutes: 20}
connections:
  - id: genoa-portofino-train
    mode: train
    operatorId: trenitalia
    calls: {genoa: 0, portofino: 70}
    fareEur: 9
    isPassCovered: true
    changeAt: [Santa Margherita Ligure]
    isApproximate: true
  - id: cinque-terre-portofino-train
    mode: train
    operatorId: trenitalia
    calls: {cinque-terre: 0, portofino: 85}
    fareEur: 12
    isPassCovered: true
    changeAt: [Santa Margherita Ligure]
    isApproximate: true
