id: mons
name: Mons
nameKo: 몽스
localName: Mons
country: BE
area: western
lat: 50.4545
lng: 3.952
timezone: Europe/Brussels
rank: 500
nights: {min: 0, usual: 1, max: 1}
bestMonths: [5, 6, 7, 8, 9]
suits: [solo, couple]
tastes: [history, art]
scene: old-town
palette: golden
description:
  en: A Baroque belfry tops the hill. Stroke the iron monkey on the square for a year's luck.
  ko: 언덕 위에 바로크 종탑이 솟아 있어요. 광장의 작은 원숭이 상을 쓰다듬으면 행운이 온대요.
activities:
  - {en: Belfry, ko: 종탑}
  - {en: Grand-Place, ko: 그랑플라스}
nearby:
  - {name: Pairi Daiza, nameKo: 파이리 다이자, lat: 50.5875, lng: 3.8862, travelMinutes: 30}
connections:
  - id: liege-mons-intercity
    mode: train
    operatorId: sncb
    service: InterCity
    calls: {liege: 0, namur: 48, mons: 120}
    fareEur: 22
    isPassCovered: true
    isApproximate: true
  - id: brussels-mons-intercity
    mode: train
    operatorId: sncb
    service: InterCity
    calls: {brussels: 0, mons: 50}
    fareEur: 11
    isPassCovered: true
    isApproximate: true
places:
  - id: belfry-of-mons
    name: Belfry of Mons
    nameKo: 몽스 종탑
    kind: viewpoint
    lat: 50.45414
    lng: 3.95
    visitMinutes: 45
    closedOn: [mon]
    description: {en: "Belgium's only Baroque belfry", ko: "벨기에 유일의 바로크 종탑"}
  - id: grand-place
    name: Grand-Place
    nameKo: 그랑플라스
    kind: square
    lat: 50.45448
    lng: 3.95239
    visitMinutes: 20
    description: {en: "The lucky monkey sits by the town hall door", ko: "시청 문 옆의 행운의 원숭이"}
  - id: st-waltrudes-church
    name: St Waltrude's Church
    nameKo: 생트보드뤼 성당
    kind: church
    lat: 50.45333
    lng: 3.9475
    visitMinutes: 30
    description: {en: "Alabaster statues and a golden carriage", ko: "설화 석고상과 황금 마차"}
  - id: maison-van-gogh
    name: Maison Van Gogh
    nameKo: 반 고흐의 집
    kind: museum
    lat: 50.44139
    lng: 3.92528
    visitMinutes: 40
    closedOn: [mon]
    description: {en: "Where the preacher decided to paint", ko: "전도사 고흐가 화가가 된 집"}
  - id: la-table-du-boucher
    name: La Table du Boucher
    kind: restaurant
    lat: 50.45378
    lng: 3.95445
    visitMinutes: 75
    description: {en: "A busy brasserie for red meat", ko: "스테이크로 붐비는 브라스리"}
  - id: grandrue
    name: Grand'Rue
    nameKo: 그랑 뤼
    kind: shoppingStreet
    lat: 50.4518
    lng: 3.9502
    visitMinutes: 30
