id: benidorm
name: Benidorm
nameKo: 베니도름
localName: Benidorm
country: ES
area: southern
lat: 38.536
lng: -0.13
timezone: Europe/Madrid
rank: 500
nights: {min: 0, usual: 2, max: 4}
bestMonths: [4, 5, 6, 9, 10]
suits: [family, friends]
tastes: [beach, nightlife]
scene: metropolis
palette: noon
description:
  en: Skyscrapers crowd two long, sheltered beaches. The blue-domed village of Altea is a tram ride away.
  ko: 두 개의 긴 해변을 따라 고층 빌딩이 솟아 있어요. 하얀 마을 알테아까지 트램이 다녀요.
activities:
  - {en: Levante beach, ko: 레반테 해변}
  - {en: Clifftop balcony, ko: 지중해 전망대}
  - {en: Altea, ko: 알테아}
nearby:
  - {name: Altea, nameKo: 알테아, lat: 38.5988, lng: -0.0514, travelMinutes: 20}
connections:
  - id: alicante-benidorm-train
    mode: train
    operatorId: tram-alacant
    calls: {alicante: 0, benidorm: 72}
    fareEur: 3
    isApproximate: true
places:
  - id: levante-beach
    name: Levante Beach
    nameKo: 레반테 해변
    kind: beach
    lat: 38.53528
    lng: -0.11889
    visitMinutes: 180
    description: {en: "The lively beach under the towers", ko: "고층 빌딩 아래 활기찬 해변"}
  - id: mediterranean-balcony
    name: Mediterranean Balcony
    nameKo: 지중해의 발코니
    kind: viewpoint
    lat: 38.53317
    lng: -0.13149
    visitMinutes: 30
    description: {en: "White balustrades between two beaches", ko: "두 해변 사이 하얀 난간 전망대"}
  - id: poniente-beach
    name: Poniente Beach
    nameKo: 포니엔테 해변
    localName: Platja de Ponent
    kind: beach
    lat: 38.5361
    lng: -0.1487
    visitMinutes: 120
    description: {en: "Calmer, with a wave-shaped promenade", ko: "물결 산책로의 한적한 해변"}
  - id: penon-de-ifach
    name: Peñón de Ifach
    nameKo: 이파크 바위
    localName: Penyal d'Ifac
    kind: nature
    lat: 38.63496
    lng: 0.07446
    visitMinutes: 240
    bookAhead: true
    isExcursion: true
    description: {en: "Climb Calpe's great sea rock", ko: "칼페 앞바다의 거대한 바위산"}
  - id: la-falua
    name: La Falúa
    kind: restaurant
    lat: 38.53284
    lng: -0.1603
    visitMinutes: 75
  - id: municipal-market
    name: Municipal Market
    nameKo: 시립 시장
    kind: market
    lat: 38.53688
    lng: -0.1315
    visitMinutes: 45
