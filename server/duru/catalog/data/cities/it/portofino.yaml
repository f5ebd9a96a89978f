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
places:
  - id: castello-brown
    name: Castello Brown
    nameKo: 브라운 성
    kind: castle
    lat: 44.302
    lng: 9.21403
    visitMinutes: 50
    description: {en: "Terraces with the postcard harbour view", ko: "엽서 속 항구 풍경의 테라스"}
  - id: san-fruttuoso-abbey
    name: San Fruttuoso Abbey
    nameKo: 산 프루투오소 수도원
    kind: church
    lat: 44.31647
    lng: 9.17514
    visitMinutes: 150
    description: {en: "A beach abbey with no road to it", ko: "배나 산길로만 닿는 해변 수도원"}
  - id: portofino-lighthouse
    name: Portofino Lighthouse
    nameKo: 포르토피노 등대
    kind: viewpoint
    lat: 44.29867
    lng: 9.21853
    visitMinutes: 50
    description: {en: "A shady walk to a bar on the point", ko: "숲길 끝 바다 위의 등대"}
  - id: paraggi
    name: Paraggi
    nameKo: 파라지 해변
    kind: beach
    lat: 44.31057
    lng: 9.21296
    visitMinutes: 120
    description: {en: "A small bay of emerald water", ko: "에메랄드빛 작은 만"}
  - id: la-piazzetta
    name: La Piazzetta
    nameKo: 피아체타
    kind: foodStreet
    lat: 44.3033
    lng: 9.2097
    visitMinutes: 60
    description: {en: "Harbourside tables at resort prices", ko: "값은 비싸지만 항구가 보이는 식당들"}
