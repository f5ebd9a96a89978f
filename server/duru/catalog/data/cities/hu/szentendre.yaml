id: szentendre
name: Szentendre
nameKo: 센텐드레
localName: Szentendre
country: HU
area: central
lat: 47.6676
lng: 19.076
timezone: Europe/Budapest
rank: 150
nights: {min: 0, usual: 1, max: 1}
bestMonths: [4, 5, 6, 9, 10]
suits: [solo, couple, family]
tastes: [villages, art, shopping]
scene: old-town
palette: golden
description:
  en: Painters settled in this Serbian-built town on the Danube. Its lanes are full of galleries and marzipan.
  ko: 화가들이 모여 사는 도나우강 변의 작은 마을이에요. 골목마다 갤러리와 공예점이 있어요.
activities:
  - {en: Gallery lanes, ko: 갤러리 골목}
  - {en: Danube promenade, ko: 도나우 강변 산책}
nearby:
  - {name: Budapest, nameKo: 부다페스트, lat: 47.4979, lng: 19.0402, travelMinutes: 40}
  - {name: Visegrád, nameKo: 비셰그라드, lat: 47.7853, lng: 18.9709, travelMinutes: 40}
connections:
  - id: budapest-szentendre-train
    mode: train
    operatorId: mav
    service: HÉV H5
    calls: {budapest: 0, szentendre: 40}
    fareEur: 3
    isApproximate: true
places:
  - id: blagovestenska-church
    name: Blagovestenska Church
    nameKo: 블라고베스텐스카 교회
    kind: church
    lat: 47.66777
    lng: 19.07653
    visitMinutes: 20
    description: {en: "A Serbian iconostasis on the main square", ko: "중앙 광장의 세르비아 정교회"}
  - id: belgrade-cathedral
    name: Belgrade Cathedral
    nameKo: 베오그라드 대성당
    kind: church
    lat: 47.6689
    lng: 19.0758
    visitMinutes: 30
    description: {en: "The red-towered Serbian bishop's seat", ko: "붉은 탑의 세르비아 주교좌"}
  - id: skanzen
    name: Skanzen
    nameKo: 스칸젠 민속촌
    kind: museum
    lat: 47.69389
    lng: 19.04833
    visitMinutes: 180
    closedOn: [mon]
    description: {en: "Villages from all over Hungary", ko: "헝가리 각지의 옛 마을"}
  - id: visegrad-citadel
    name: Visegrád Citadel
    nameKo: 비셰그라드 요새
    kind: castle
    lat: 47.79361
    lng: 18.98056
    visitMinutes: 180
    isExcursion: true
    description: {en: "The great view of the Danube Bend", ko: "도나우강이 굽이치는 전망"}
  - id: bogdanyi-street
    name: Bogdányi Street
    nameKo: 보그다니 거리
    kind: shoppingStreet
    lat: 47.669
    lng: 19.0775
    visitMinutes: 45
    description: {en: "Embroidery, paprika and galleries", ko: "자수와 파프리카, 갤러리 골목"}
