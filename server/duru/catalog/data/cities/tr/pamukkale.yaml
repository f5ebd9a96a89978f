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
