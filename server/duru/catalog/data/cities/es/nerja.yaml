id: nerja
name: Nerja
nameKo: 네르하
localName: Nerja
aliases: [Frigiliana, 프리힐리아나]
country: ES
area: southern
lat: 36.7455
lng: -3.8765
timezone: Europe/Madrid
rank: 150
nights: {min: 0, usual: 1, max: 3}
bestMonths: [4, 5, 6, 9, 10]
suits: [couple, family]
tastes: [beach, villages, romance]
scene: white-village
palette: noon
description:
  en: The Balcony of Europe juts out between small sandy coves. White Frigiliana is just up the hill.
  ko: 유럽의 발코니에 서면 지중해가 가득 펼쳐져요. 하얀 마을 프리힐리아나와 함께 둘러봐요.
activities:
  - {en: Balcony of Europe, ko: 유럽의 발코니}
  - {en: Frigiliana, ko: 프리힐리아나}
  - {en: Nerja Cave, ko: 네르하 동굴}
nearby:
  - {name: Frigiliana, nameKo: 프리힐리아나, lat: 36.791, lng: -3.895, travelMinutes: 20}
connections:
  - id: malaga-nerja-bus
    mode: bus
    operatorId: alsa
    calls: {malaga: 0, nerja: 70}
    fareEur: 5
    isApproximate: true
  - id: granada-nerja-bus
    mode: bus
    operatorId: alsa
    calls: {granada: 0, nerja: 120}
    fareEur: 12
    isApproximate: true
places:
  - id: balcony-of-europe
    name: Balcony of Europe
    nameKo: 유럽의 발코니
    kind: viewpoint
    lat: 36.7447
    lng: -3.8755
    visitMinutes: 45
    description: {en: "A palm-lined terrace over the sea", ko: "바다로 내민 야자수 테라스"}
  - id: frigiliana
    name: Frigiliana
    nameKo: 프리힐리아나
    kind: district
    lat: 36.7915
    lng: -3.8955
    visitMinutes: 150
    description: {en: "White stairs and blue doors on a hill", ko: "하얀 계단과 파란 문의 마을"}
  - id: nerja-cave
    name: Nerja Cave
    nameKo: 네르하 동굴
    localName: Cueva de Nerja
    kind: nature
    lat: 36.762
    lng: -3.84486
    visitMinutes: 75
    bookAhead: true
    description: {en: "Huge halls and a 32-metre column", ko: "32m 석주가 선 거대한 동굴"}
  - id: almunecar-castle
    name: Almuñécar Castle
    nameKo: 알무녜카르 성
    kind: castle
    lat: 36.7307
    lng: -3.6927
    visitMinutes: 75
    isExcursion: true
    closedOn: [mon]
    description: {en: "A Moorish fort in the next resort east", ko: "동쪽 이웃 해변 도시의 요새"}
