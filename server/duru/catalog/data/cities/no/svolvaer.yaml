id: svolvaer
name: Svolvær
nameKo: 스볼베르
localName: Svolvær
aliases: [Svolvaer, 로포텐, Lofoten]
country: "NO"
area: northern
lat: 68.2342
lng: 14.5683
timezone: Europe/Oslo
rank: 250
nights: {min: 2, usual: 3, max: 4}
bestMonths: [2, 3, 6, 7, 8, 9]
suits: [solo, couple, friends]
tastes: [nature, villages]
scene: fjord
palette: sunset
description:
  en: Lofoten's main port lies under jagged peaks and cod racks. Boats squeeze into the Trollfjord with the eagles.
  ko: 뾰족한 봉우리와 대구 덕장이 있는 로포텐의 중심이에요. 배로 트롤 피오르에 들어가요.
activities:
  - {en: Trollfjord cruise, ko: 트롤 피오르}
  - {en: Henningsvær, ko: 헤닝스베르}
  - {en: Northern lights, ko: 오로라}
nearby:
  - {name: Henningsvær, nameKo: 헤닝스베르, lat: 68.154, lng: 14.201, travelMinutes: 30}
  - {name: Kabelvåg, nameKo: 카벨보그, lat: 68.211, lng: 14.478, travelMinutes: 10}
connections:
  - id: svolvaer-tromso-ferry
    mode: ferry
    operatorId: hurtigruten
    calls: {svolvaer: 0, tromso: 960}
    fareEur: 150
    isOvernight: true
    isApproximate: true
places:
  - id: trollfjord
    name: Trollfjord
    nameKo: 트롤 피오르
    kind: ride
    lat: 68.36417
    lng: 14.9775
    visitMinutes: 210
    bookAhead: true
    isExcursion: true
    description: {en: "A 100 m gap between cliffs, with sea eagles", ko: "흰꼬리수리가 나는 좁은 피오르"}
  - id: henningsvaer
    name: Henningsvær
    nameKo: 헤닝스베르
    kind: district
    lat: 68.1518
    lng: 14.1991
    visitMinutes: 150
    isExcursion: true
    description: {en: "A fishing village with a pitch on the rocks", ko: "바위섬 축구장으로 유명한 어촌"}
  - id: svolvaergeita
    name: Svolværgeita
    nameKo: 스볼베르 염소 바위
    kind: viewpoint
    lat: 68.24611
    lng: 14.58833
    visitMinutes: 210
    description: {en: "A horned pinnacle for guided climbers", ko: "가이드와 오르는 뿔 모양 바위"}
  - id: lofoten-cathedral
    name: Lofoten Cathedral
    nameKo: 로포텐 성당
    localName: Vågan kirke
    kind: church
    lat: 68.2157
    lng: 14.4832
    visitMinutes: 20
    description: {en: "A wooden church for 1,200 fishermen", ko: "어부 1,200명이 앉는 목조 교회"}
  - id: war-memorial-museum
    name: War Memorial Museum
    nameKo: 로포텐 전쟁 박물관
    kind: museum
    lat: 68.23111
    lng: 14.56472
    visitMinutes: 60
    description: {en: "One collector's uniforms and relics", ko: "한 수집가가 모은 전쟁 유물"}
  - id: bacalao
    name: Bacalao
    nameKo: 바칼라오
    kind: restaurant
    lat: 68.2326
    lng: 14.5667
    visitMinutes: 75
    description: {en: "Salt cod stew on the quay", ko: "부두에서 먹는 염장 대구 스튜"}
  - id: amfi-svolvaer
    name: AMFI Svolvær
    kind: departmentStore
    lat: 68.23343
    lng: 14.559
    visitMinutes: 30
