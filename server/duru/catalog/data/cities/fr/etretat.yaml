id: etretat
name: Étretat
nameKo: 에트르타
localName: Étretat
aliases: [Etretat, 에트르따]
country: FR
area: western
lat: 49.7073
lng: 0.205
timezone: Europe/Paris
rank: 150
nights: {min: 0, usual: 1, max: 2}
bestMonths: [5, 6, 7, 8, 9]
suits: [solo, couple, family, friends]
tastes: [nature, beach, romance]
scene: cliffs
palette: noon
description:
  en: Chalk arches wade into the Channel on both sides of the beach. Climb either cliff for Monet's view.
  ko: 코끼리를 닮은 하얀 절벽이 바다에 코를 담그고 있어요. 언덕에 오르면 모네의 그림이 펼쳐져요.
activities:
  - {en: Elephant cliff, ko: 코끼리 바위}
  - {en: Clifftop gardens, ko: 에트르타 정원}
nearby:
  - {name: Fécamp, nameKo: 페캉, lat: 49.7579, lng: 0.3746, travelMinutes: 30}
  - {name: Le Havre, nameKo: 르아브르, lat: 49.4935, lng: 0.1079, travelMinutes: 50}
connections:
  - id: paris-etretat-nomad
    mode: train
    operatorId: sncf
    service: Nomad
    calls: {paris: 0, etretat: 175}
    fareEur: 35
    isPassCovered: true
    reservationEur: 2
    changeAt: [Bréauté-Beuzeville]
    isApproximate: true
  - id: rouen-etretat-nomad
    mode: train
    operatorId: sncf
    service: Nomad
    calls: {rouen: 0, etretat: 95}
    fareEur: 18
    isPassCovered: true
    changeAt: [Bréauté-Beuzeville]
    isApproximate: true
  - id: honfleur-etretat-bus
    mode: bus
    operatorId: nomad-car
    calls: {honfleur: 0, etretat: 110}
    fareEur: 9
    changeAt: [Le Havre]
    isApproximate: true
places:
  - id: falaise-daval
    name: Falaise d'Aval
    nameKo: 아발 절벽
    kind: viewpoint
    lat: 49.707
    lng: 0.194
    visitMinutes: 75
    description: {en: "The great arch and its needle", ko: "코끼리 바위와 바늘 바위"}
  - id: falaise-damont
    name: Falaise d'Amont
    nameKo: 아몽 절벽
    kind: viewpoint
    lat: 49.71105
    lng: 0.20539
    visitMinutes: 45
    description: {en: "A sailors' chapel with the classic view", ko: "작은 예배당이 선 전망 언덕"}
  - id: etretat-beach
    name: Étretat Beach
    nameKo: 에트르타 해변
    kind: beach
    lat: 49.70821
    lng: 0.20154
    visitMinutes: 45
    description: {en: "White pebbles, which must stay on the beach", ko: "가져가면 안 되는 하얀 조약돌"}
  - id: la-manneporte
    name: La Manneporte
    nameKo: 만포르트
    kind: nature
    lat: 49.70429
    lng: 0.18917
    visitMinutes: 45
    description: {en: "The largest arch, further along the path", ko: "더 걸어가면 나오는 가장 큰 아치"}
  - id: le-clos-lupin
    name: Le Clos Lupin
    nameKo: 뤼팽의 집
    kind: museum
    lat: 49.70594
    lng: 0.20742
    visitMinutes: 45
    description: {en: "Home of the author of Arsène Lupin", ko: "괴도 뤼팽 작가가 살던 집"}
  - id: le-bel-ami
    name: Le Bel Ami
    kind: restaurant
    lat: 49.70713
    lng: 0.20322
    visitMinutes: 75
    description: {en: "A colourful bistro near the seafront", ko: "해변에서 가까운 화사한 비스트로"}
  - id: old-market-hall
    name: Old Market Hall
    nameKo: 옛 목조 시장
    kind: market
    lat: 49.70796
    lng: 0.20391
    visitMinutes: 20
    description: {en: "Caramels and cider in a timber hall", ko: "목조 건물 속 캐러멜과 시드르"}
