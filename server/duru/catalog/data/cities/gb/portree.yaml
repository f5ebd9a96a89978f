id: portree
name: Portree
nameKo: 포트리
localName: Portree
aliases: [스카이섬, Isle of Skye, Skye]
country: GB
area: western
lat: 57.4125
lng: -6.1942
timezone: Europe/London
rank: 250
nights: {min: 2, usual: 3, max: 4}
bestMonths: [5, 6, 7, 8, 9]
suits: [solo, couple, friends]
tastes: [nature, villages]
scene: cliffs
palette: dusk
description:
  en: Painted houses line Skye's main harbour. Rock pinnacles and waterfalls wait along single-track roads.
  ko: 색색의 집이 늘어선 스카이섬의 중심 항구예요. 기암과 폭포를 찾아 섬을 한 바퀴 돌아요.
activities:
  - {en: Old Man of Storr, ko: 올드 맨 오브 스토르}
  - {en: Quiraing, ko: 퀴랑}
  - {en: Fairy Pools, ko: 페어리 풀}
nearby:
  - {name: Dunvegan, nameKo: 던베건, lat: 57.436, lng: -6.581, travelMinutes: 35}
  - {name: Eilean Donan Castle, nameKo: 에일린 도난성, lat: 57.2739, lng: -5.516, travelMinutes: 65}
connections:
  - id: glasgow-portree-bus
    mode: bus
    operatorId: scottish-citylink
    calls: {glasgow: 0, fort-william: 185, portree: 405}
    fareEur: 58
    isApproximate: true
  - id: inverness-portree-bus
    mode: bus
    operatorId: scottish-citylink
    calls: {inverness: 0, portree: 190}
    fareEur: 35
    isApproximate: true
places:
  - id: old-man-of-storr
    name: Old Man of Storr
    nameKo: 올드 맨 오브 스토르
    kind: nature
    lat: 57.50683
    lng: -6.17467
    visitMinutes: 150
    isExcursion: true
    description: {en: "A steep hike to a rock needle", ko: "바위 기둥까지 오르는 하이킹"}
  - id: quiraing
    name: Quiraing
    nameKo: 퀴랑
    kind: nature
    lat: 57.64111
    lng: -6.26726
    visitMinutes: 150
    isExcursion: true
    description: {en: "A giant landslip of cliffs and hollows", ko: "거대한 산사태가 만든 절경"}
  - id: fairy-pools
    name: Fairy Pools
    nameKo: 페어리 풀
    kind: nature
    lat: 57.25
    lng: -6.2565
    visitMinutes: 120
    isExcursion: true
    description: {en: "Clear blue pools under the Cuillin", ko: "산 아래 맑고 푸른 물웅덩이"}
  - id: dunvegan-castle
    name: Dunvegan Castle
    nameKo: 던베건성
    kind: castle
    lat: 57.4485
    lng: -6.59004
    visitMinutes: 180
    isExcursion: true
    description: {en: "The MacLeods' home for 800 years", ko: "맥클라우드 가문의 800년 거처"}
  - id: neist-point
    name: Neist Point
    nameKo: 니스트 포인트
    kind: viewpoint
    lat: 57.4234
    lng: -6.78827
    visitMinutes: 180
    isExcursion: true
    description: {en: "A lighthouse on the far western cliffs", ko: "서쪽 끝 절벽의 등대"}
  - id: sea-breezes
    name: Sea Breezes
    kind: restaurant
    lat: 57.41114
    lng: -6.19103
    visitMinutes: 75
    description: {en: "Mussels and langoustines on the quay", ko: "부두에서 먹는 홍합과 랑구스틴"}
  - id: carmina-gadelica
    name: Carmina Gadelica
    kind: store
    lat: 57.41264
    lng: -6.19209
    visitMinutes: 20
    description: {en: "Highland books and maps", ko: "하이랜드 책과 지도"}
