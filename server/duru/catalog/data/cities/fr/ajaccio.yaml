id: ajaccio
name: Ajaccio
nameKo: 아작시오
localName: Ajaccio
aliases: [코르시카, Corsica]
country: FR
area: southern
lat: 41.9192
lng: 8.7386
timezone: Europe/Paris
rank: 500
nights: {min: 1, usual: 2, max: 3}
bestMonths: [5, 6, 9, 10]
suits: [couple, family]
tastes: [beach, history, nature]
scene: harbour
palette: golden
description:
  en: Napoleon was born in these ochre streets. The red islets at the end of the bay catch the sunset.
  ko: 나폴레옹이 태어난 코르시카의 중심 도시예요. 만 끝의 붉은 섬으로 노을을 보러 가요.
activities:
  - {en: Napoleon's house, ko: 나폴레옹 생가}
  - {en: Sanguinaires sunset, ko: 상기네르 노을}
  - {en: Market, ko: 아침 시장}
nearby:
  - {name: Porticcio, nameKo: 포르티초, lat: 41.89, lng: 8.803, travelMinutes: 20}
  - {name: Piana, nameKo: 피아나, lat: 42.239, lng: 8.637, travelMinutes: 85}
connections:
  - id: nice-ajaccio-flight
    mode: flight
    operatorId: air-corsica
    calls: {nice: 0, ajaccio: 50}
    fareEur: 85
    isApproximate: true
  - id: marseille-ajaccio-flight
    mode: flight
    operatorId: air-corsica
    calls: {marseille: 0, ajaccio: 55}
    fareEur: 90
    isApproximate: true
  - id: paris-ajaccio-flight
    mode: flight
    operatorId: air-corsica
    calls: {paris: 0, ajaccio: 100}
    fareEur: 130
    isApproximate: true
  - id: marseille-ajaccio-ferry
    mode: ferry
    operatorId: corsica-linea
    calls: {marseille: 0, ajaccio: 750}
    fareEur: 75
    isOvernight: true
    isApproximate: true
places:
  - id: maison-bonaparte
    name: Maison Bonaparte
    nameKo: 나폴레옹 생가
    kind: museum
    lat: 41.9179
    lng: 8.7383
    visitMinutes: 60
    closedOn: [mon]
    description: {en: "The family home where he was born in 1769", ko: "1769년 황제가 태어난 집"}
  - id: musee-fesch
    name: Musée Fesch
    nameKo: 페슈 미술관
    kind: gallery
    lat: 41.92167
    lng: 8.73833
    visitMinutes: 90
    description: {en: "His uncle's Botticelli and Titians", ko: "보티첼리와 티치아노"}
  - id: pointe-de-la-parata
    name: Pointe de la Parata
    nameKo: 파라타곶
    kind: viewpoint
    lat: 41.895
    lng: 8.6086
    visitMinutes: 120
    isExcursion: true
    description: {en: "A Genoese tower facing the Sanguinaires", ko: "상기네르 제도를 마주한 탑"}
  - id: ajaccio-cathedral
    name: Ajaccio Cathedral
    nameKo: 아작시오 대성당
    kind: church
    lat: 41.9175
    lng: 8.73796
    visitMinutes: 20
    description: {en: "Napoleon's baptismal font is by the door", ko: "나폴레옹이 세례를 받은 성당"}
  - id: le-20123
    name: Le 20123
    kind: restaurant
    lat: 41.91797
    lng: 8.73736
    visitMinutes: 75
    description: {en: "Corsican dinners in a mock village square", ko: "산골 마을처럼 꾸민 코르시카 식당"}
  - id: rue-fesch
    name: Rue Fesch
    nameKo: 페슈 거리
    kind: shoppingStreet
    lat: 41.921
    lng: 8.7381
    visitMinutes: 30
    description: {en: "Corsican delicacies along a pedestrian street", ko: "코르시카 특산품을 파는 보행자 거리"}
