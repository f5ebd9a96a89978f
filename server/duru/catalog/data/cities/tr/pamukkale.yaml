id: pamukkale
name: Pamukkale
nameKo: 파묵칼레
localName: Pamukkale
aliases: [데니즐리, Denizli]
country: TR
area: southern
lat: 37.9186
lng: 29.1189
timezone: Europe/Istanbul
rank: 150
nights: {min: 1, usual: 1, max: 2}
bestMonths: [4, 5, 6, 9, 10]
suits: [solo, couple, family, friends]
tastes: [nature, history]
scene: spa
palette: sunset
description:
  en: Walk barefoot up white terraces of warm spring water. A Roman spa city lies in ruins at the top.
  ko: 온천수가 흐르는 하얀 석회 계단을 맨발로 올라요. 꼭대기엔 로마 도시 유적이 펼쳐져요.
activities:
  - {en: Travertines, ko: 석회층}
  - {en: Hierapolis, ko: 히에라폴리스}
  - {en: Paragliding, ko: 패러글라이딩}
nearby:
  - {name: Aphrodisias, nameKo: 아프로디시아스, lat: 37.709, lng: 28.7223, travelMinutes: 100}
connections:
  - id: pamukkale-antalya-bus
    mode: bus
    operatorId: pamukkale-turizm
    calls: {pamukkale: 0, antalya: 255}
    fareEur: 14
    changeAt: [Denizli]
    isApproximate: true
  - id: pamukkale-fethiye-bus
    mode: bus
    operatorId: pamukkale-turizm
    calls: {pamukkale: 0, fethiye: 255}
    fareEur: 13
    changeAt: [Denizli]
    isApproximate: true
  - id: cappadocia-pamukkale-bus
    mode: bus
    operatorId: metro-turizm
    calls: {cappadocia: 0, pamukkale: 600}
    fareEur: 26
    changeAt: [Denizli]
    isOvernight: true
    isApproximate: true
  - id: istanbul-pamukkale-flight
    mode: flight
    operatorId: turkish-airlines
    calls: {istanbul: 0, pamukkale: 70}
    fareEur: 85
    isApproximate: true
places:
  - id: travertine-terraces
    name: Travertine Terraces
    nameKo: 파묵칼레 석회층
    localName: Pamukkale Travertenleri
    kind: nature
    lat: 37.9245
    lng: 29.12237
    visitMinutes: 120
    description: {en: "Shoes off; stay for the sunset", ko: "맨발로 걷는 하얀 온천 계단"}
  - id: hierapolis
    name: Hierapolis
    nameKo: 히에라폴리스
    kind: ruins
    lat: 37.925
    lng: 29.12583
    visitMinutes: 120
    description: {en: "A Roman theatre and a vast necropolis", ko: "로마 극장과 거대한 묘지 유적"}
  - id: archaeology-museum
    name: Archaeology Museum
    nameKo: 히에라폴리스 박물관
    kind: museum
    lat: 37.9251
    lng: 29.1244
    visitMinutes: 45
    description: {en: "Sarcophagi in the Roman baths", ko: "로마 목욕장에 전시한 석관"}
  - id: laodicea
    name: Laodicea
    nameKo: 라오디게아
    kind: ruins
    lat: 37.83686
    lng: 29.10797
    visitMinutes: 120
    description: {en: "One of the seven churches of Revelation", ko: "요한계시록 일곱 교회 중 하나"}
  - id: kayas
    name: Kayaş
    nameKo: 카야쉬
    kind: restaurant
    lat: 37.91758
    lng: 29.12013
    visitMinutes: 75
    description: {en: "Grills and meze in the village centre", ko: "마을 중심의 구이와 메제"}
