id: kos
name: Kos
nameKo: 코스
localName: Κως
country: GR
area: southern
lat: 36.893
lng: 27.288
timezone: Europe/Athens
rank: 500
nights: {min: 1, usual: 2, max: 4}
bestMonths: [5, 6, 7, 8, 9]
suits: [family, friends]
tastes: [beach, history]
scene: beach
palette: sunrise
description:
  en: Hippocrates' island is flat enough to tour by bicycle. Ruins lie open among the streets of the port.
  ko: 의학의 아버지 히포크라테스의 섬이에요. 길이 평탄해 자전거로 유적과 해변을 돌아요.
activities:
  - {en: Asklepion, ko: 아스클레피온}
  - {en: Coastal cycling, ko: 해안 자전거}
  - {en: Zia sunset, ko: 지아 마을 노을}
nearby:
  - {name: Nisyros, nameKo: 니시로스섬, lat: 36.611, lng: 27.133, travelMinutes: 90}
connections:
  - id: athens-kos-flight
    mode: flight
    operatorId: aegean
    calls: {athens: 0, kos: 55}
    fareEur: 85
    isApproximate: true
  - id: rhodes-kos-ferry
    mode: ferry
    operatorId: dodekanisos-seaways
    calls: {rhodes: 0, kos: 150}
    fareEur: 38
    isApproximate: true
