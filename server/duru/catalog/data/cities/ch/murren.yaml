id: murren
name: Mürren
nameKo: 뮈렌
localName: Mürren
aliases: [뮤렌, Muerren]
country: CH
area: alps
lat: 46.5594
lng: 7.8926
timezone: Europe/Zurich
rank: 150
nights: {min: 0, usual: 1, max: 3}
bestMonths: [1, 2, 6, 7, 8, 9]
suits: [solo, couple, family]
tastes: [villages, nature, romance]
scene: alpine-village
palette: golden
description:
  en: This car-free village sits on a cliff facing Eiger, Mönch and Jungfrau. The Schilthorn cable car goes higher still.
  ko: 절벽 위에서 아이거, 묀히, 융프라우를 마주 보는 마을이에요. 통나무 포토존도 여기 있어요.
activities:
  - {en: Schilthorn, ko: 쉴트호른}
  - {en: Flower trail, ko: 알멘트후벨 꽃길}
nearby:
  - {name: Lauterbrunnen, nameKo: 라우터브루넨, lat: 46.5935, lng: 7.9091, travelMinutes: 20}
  - {name: Wengen, nameKo: 벵엔, lat: 46.6054, lng: 7.9217, travelMinutes: 45}
connections:
  - id: lauterbrunnen-murren-train
    mode: train
    operatorId: jungfrau-railways
    service: Cable car + train
    calls: {lauterbrunnen: 0, murren: 20}
    fareEur: 13
    changeAt: [Grütschalp]
  - id: interlaken-murren-train
    mode: train
    operatorId: jungfrau-railways
    calls: {interlaken: 0, murren: 50}
    fareEur: 21
    changeAt: [Lauterbrunnen, Grütschalp]
    isApproximate: true
places:
  - id: schilthorn
    name: Schilthorn
    nameKo: 쉴트호른
    kind: ride
    lat: 46.55722
    lng: 7.83528
    visitMinutes: 210
    isExcursion: true
    description: {en: "A revolving restaurant at 2,970 m", ko: "해발 2,970m의 회전 레스토랑"}
  - id: allmendhubel
    name: Allmendhubel
    nameKo: 알멘트후벨
    kind: viewpoint
    lat: 46.5642
    lng: 7.88778
    visitMinutes: 120
    description: {en: "A funicular to the flower trail", ko: "푸니쿨라로 오르는 야생화 언덕"}
  - id: murren-village
    name: Mürren Village
    nameKo: 뮈렌 마을
    kind: district
    lat: 46.55944
    lng: 7.89222
    visitMinutes: 75
    description: {en: "Find the tree stump where everyone poses", ko: "통나무 포토존이 있는 산마을"}
  - id: gimmelwald
    name: Gimmelwald
    nameKo: 김멜발트
    kind: district
    lat: 46.5467
    lng: 7.8925
    visitMinutes: 90
    description: {en: "Walk down to a hamlet of dairy farms", ko: "걸어 내려가는 작은 목장 마을"}
  - id: trummelbach-falls
    name: Trümmelbach Falls
    nameKo: 트뤼멜바흐 폭포
    kind: nature
    lat: 46.56907
    lng: 7.91498
    visitMinutes: 90
    description: {en: "Glacier water roars inside the mountain", ko: "산속에서 울리는 빙하 폭포"}
