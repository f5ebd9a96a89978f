id: deauville
name: Deauville
nameKo: 도빌
localName: Deauville
aliases: [Trouville]
country: FR
area: western
lat: 49.359
lng: 0.075
timezone: Europe/Paris
rank: 350
nights: {min: 0, usual: 1, max: 2}
bestMonths: [6, 7, 8, 9]
suits: [couple, family]
tastes: [beach, shopping, romance]
scene: beach
palette: sunrise
description:
  en: Bright parasols line the boardwalk of Paris's seaside. Cross the river to Trouville for oysters.
  ko: 파리 사람들이 주말을 보내는 해변 휴양지예요. 강 건너 트루빌에서는 해산물을 먹어요.
activities:
  - {en: Boardwalk, ko: 해변 산책로}
  - {en: Fish market, ko: 트루빌 어시장}
nearby:
  - {name: Honfleur, nameKo: 옹플뢰르, lat: 49.42, lng: 0.233, travelMinutes: 30}
  - {name: Cabourg, nameKo: 카부르, lat: 49.291, lng: -0.113, travelMinutes: 30}
connections:
  - id: deauville-honfleur-bus
    mode: bus
    operatorId: nomad-car
    calls: {deauville: 0, honfleur: 32}
    fareEur: 3
    isApproximate: true
  - id: paris-deauville-nomad
    mode: train
    operatorId: sncf
    service: Nomad
    calls: {paris: 0, deauville: 130}
    fareEur: 32
    isPassCovered: true
    reservationEur: 2
    isApproximate: true
  - id: rouen-deauville-nomad
    mode: train
    operatorId: sncf
    service: Nomad
    calls: {rouen: 0, deauville: 105}
    fareEur: 22
    isPassCovered: true
    changeAt: [Lisieux]
    isApproximate: true
places:
  - id: deauville-beach
    name: Deauville Beach
    nameKo: 도빌 해변
    localName: Plage de Deauville
    kind: beach
    lat: 49.362
    lng: 0.0673
    visitMinutes: 90
    description: {en: "Cabins named for film stars line the boards", ko: "배우 이름이 적힌 탈의실과 산책로"}
  - id: casino-de-deauville
    name: Casino de Deauville
    nameKo: 도빌 카지노
    kind: landmark
    lat: 49.3594
    lng: 0.0697
    visitMinutes: 30
    description: {en: "A white Belle Époque palace facing the sea", ko: "바다를 마주한 하얀 카지노"}
  - id: trouville
    name: Trouville
    nameKo: 트루빌
    kind: district
    lat: 49.3661
    lng: 0.07872
    visitMinutes: 60
    description: {en: "The fishing town across the river", ko: "강 건너의 소박한 어촌"}
  - id: mont-canisy
    name: Mont Canisy
    nameKo: 몽 카니지
    kind: viewpoint
    lat: 49.34083
    lng: 0.04
    visitMinutes: 60
    description: {en: "Wartime bunkers and a view of the coast", ko: "해안이 보이는 언덕의 벙커"}
  - id: trouville-fish-market
    name: Trouville Fish Market
    nameKo: 트루빌 어시장
    kind: foodMarket
    lat: 49.3648
    lng: 0.0823
    visitMinutes: 60
    description: {en: "Pick shellfish and eat it at the stall", ko: "고른 해산물을 그 자리에서 먹어요"}
  - id: place-morny
    name: Place Morny
    nameKo: 모르니 광장
    kind: shoppingStreet
    lat: 49.3593
    lng: 0.0759
    visitMinutes: 30
    description: {en: "Boutiques and the covered market nearby", ko: "부티크가 모인 중심 광장"}
