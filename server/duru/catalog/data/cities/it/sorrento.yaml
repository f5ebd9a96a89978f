id: sorrento
name: Sorrento
nameKo: 소렌토
localName: Sorrento
aliases: [쏘렌토]
country: IT
area: southern
lat: 40.6262
lng: 14.3757
timezone: Europe/Rome
rank: 75
nights: {min: 1, usual: 2, max: 4}
bestMonths: [5, 6, 9, 10]
suits: [couple, family, friends]
tastes: [romance, beach, food]
scene: cliffs
palette: golden
description:
  en: Lemon groves and terraces face Vesuvius across the bay. An easy base for Capri, Pompeii and the coast.
  ko: 레몬 향 가득한 절벽 마을에서 나폴리만을 내려다봐요. 카프리와 아말피 여행의 거점이에요.
activities:
  - {en: Clifftop sunset, ko: 절벽 노을}
  - {en: Marina Grande, ko: 마리나 그란데}
  - {en: Limoncello, ko: 리몬첼로}
nearby:
  - {name: Capri, nameKo: 카프리, lat: 40.5507, lng: 14.2429, travelMinutes: 25}
  - {name: Positano, nameKo: 포지타노, lat: 40.6293, lng: 14.4866, travelMinutes: 50}
  - {name: Pompeii, nameKo: 폼페이, lat: 40.749, lng: 14.495, travelMinutes: 30}
places:
  - id: piazza-tasso
    name: Piazza Tasso
    nameKo: 타소 광장
    kind: square
    lat: 40.62627
    lng: 14.37585
    visitMinutes: 20
    description: {en: "Café tables at the centre of town", ko: "노천카페가 모인 마을 중심"}
  - id: villa-comunale
    name: Villa Comunale
    nameKo: 빌라 코무날레
    kind: viewpoint
    lat: 40.628
    lng: 14.3733
    visitMinutes: 40
    description: {en: "Clifftop terrace facing Vesuvius", ko: "베수비오를 마주한 절벽 테라스"}
  - id: marina-grande
    name: Marina Grande
    nameKo: 마리나 그란데
    kind: district
    lat: 40.6277
    lng: 14.3653
    visitMinutes: 75
    description: {en: "Fishing cove of seafood restaurants", ko: "해산물 식당이 모인 어촌 포구"}
  - id: bagni-regina-giovanna
    name: Bagni Regina Giovanna
    nameKo: 레지나 조반나 천연 수영장
    kind: nature
    lat: 40.6335
    lng: 14.3512
    visitMinutes: 120
    description: {en: "A rock pool under a Roman villa", ko: "로마 유적 아래 바위 수영장"}
  - id: valley-of-the-mills
    name: Valley of the Mills
    nameKo: 물레방아 계곡
    localName: Vallone dei Mulini
    kind: viewpoint
    lat: 40.62508
    lng: 14.37632
    visitMinutes: 10
    description: {en: "A ruined mill swallowed by ferns", ko: "덩굴에 덮인 협곡의 방앗간"}
  - id: sorrento-cathedral
    name: Sorrento Cathedral
    nameKo: 소렌토 대성당
    kind: church
    lat: 40.62519
    lng: 14.3727
    visitMinutes: 20
    description: {en: "Doors and stalls of local inlaid wood", ko: "상감 목공예로 꾸민 성당"}
  - id: correale-museum
    name: Correale Museum
    nameKo: 코레알레 박물관
    kind: museum
    lat: 40.62861
    lng: 14.38111
    visitMinutes: 60
    closedOn: [mon]
    description: {en: "Porcelain and marquetry in a citrus garden", ko: "귤밭 저택의 도자기와 가구"}
  - id: sant-antonino
    name: Sant'Antonino
    nameKo: 산탄토니노 성당
    kind: church
    lat: 40.62715
    lng: 14.37522
    visitMinutes: 20
    description: {en: "Sailors' offerings to the patron saint", ko: "뱃사람의 봉헌물이 걸린 성당"}
  - id: punta-campanella
    name: Punta Campanella
    nameKo: 푼타 캄파넬라
    kind: nature
    lat: 40.569
    lng: 14.32472
    visitMinutes: 240
    isExcursion: true
    description: {en: "Walk to the cape that faces Capri", ko: "카프리가 눈앞인 곶 트레킹"}
  - id: trattoria-da-emilia
    name: Trattoria da Emilia
    nameKo: 트라토리아 다 에밀리아
    kind: restaurant
    lat: 40.6276
    lng: 14.3658
    visitMinutes: 75
    description: {en: "Fish on the Marina Grande quay since 1947", ko: "1947년부터 이어 온 항구의 생선 요리"}
  - id: via-san-cesareo
    name: Via San Cesareo
    nameKo: 산 체사레오 거리
    kind: shoppingStreet
    lat: 40.6261
    lng: 14.3738
    visitMinutes: 45
    description: {en: "Limoncello and inlaid wood in a narrow lane", ko: "리몬첼로와 목공예품을 파는 골목"}
