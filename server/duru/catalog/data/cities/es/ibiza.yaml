id: ibiza
name: Ibiza
nameKo: 이비사
localName: Eivissa
aliases: [이비자]
country: ES
area: southern
lat: 38.909
lng: 1.435
timezone: Europe/Madrid
rank: 250
nights: {min: 2, usual: 3, max: 5}
bestMonths: [5, 6, 7, 8, 9]
suits: [couple, friends]
tastes: [nightlife, beach]
scene: white-village
palette: night
description:
  en: The world's best-known clubs share an island with pine-backed coves. A walled citadel crowns the harbour.
  ko: 낮에는 투명한 해변, 밤에는 세계적인 클럽이 기다려요. 성벽 위 구시가의 노을도 놓치지 마세요.
activities:
  - {en: Club nights, ko: 클럽}
  - {en: Dalt Vila, ko: 달트 빌라}
  - {en: Formentera, ko: 포르멘테라섬}
nearby:
  - {name: Formentera, nameKo: 포르멘테라섬, lat: 38.733, lng: 1.417, travelMinutes: 30}
connections:
  - id: palma-ibiza-ferry
    mode: ferry
    operatorId: balearia
    calls: {palma: 0, ibiza: 135}
    fareEur: 60
    isApproximate: true
  - id: valencia-ibiza-ferry
    mode: ferry
    operatorId: balearia
    calls: {valencia: 0, ibiza: 315}
    fareEur: 65
    isApproximate: true
  - id: barcelona-ibiza-flight
    mode: flight
    operatorId: vueling
    calls: {barcelona: 0, ibiza: 65}
    fareEur: 60
    isApproximate: true
  - id: madrid-ibiza-flight
    mode: flight
    operatorId: iberia
    calls: {madrid: 0, ibiza: 75}
    fareEur: 70
    isApproximate: true
places:
  - id: dalt-vila
    name: Dalt Vila
    nameKo: 달트 빌라
    kind: district
    lat: 38.90661
    lng: 1.43629
    visitMinutes: 120
    description: {en: "Cobbled ramps inside Renaissance walls", ko: "성벽 안으로 오르는 돌길"}
  - id: ibiza-cathedral
    name: Ibiza Cathedral
    nameKo: 이비사 대성당
    kind: viewpoint
    lat: 38.90667
    lng: 1.43667
    visitMinutes: 30
    description: {en: "The summit terrace looks to Formentera", ko: "포르멘테라가 보이는 꼭대기"}
  - id: talamanca-beach
    name: Talamanca Beach
    nameKo: 탈라망카 해변
    kind: beach
    lat: 38.91629
    lng: 1.45388
    visitMinutes: 120
    description: {en: "Calm water within a walk of town", ko: "시내에서 걸어가는 잔잔한 해변"}
  - id: puig-des-molins
    name: Puig des Molins
    nameKo: 푸이그 데스 몰린스
    kind: ruins
    lat: 38.9072
    lng: 1.42951
    visitMinutes: 60
    closedOn: [mon]
    description: {en: "Thousands of Phoenician tombs", ko: "페니키아인의 지하 무덤"}
  - id: sa-caleta
    name: Sa Caleta
    nameKo: 사 칼레타
    kind: ruins
    lat: 38.86778
    lng: 1.32972
    visitMinutes: 90
    description: {en: "Ruins above a red-cliffed cove", ko: "붉은 절벽 해변 위의 유적"}
  - id: lio
    name: Lío
    nameKo: 리오
    kind: bar
    lat: 38.91387
    lng: 1.44291
    visitMinutes: 180
    bookAhead: true
    description: {en: "Cabaret dinner facing Dalt Vila", ko: "구시가를 마주한 카바레 디너"}
  - id: es-tap-nou
    name: Es Tap Nou
    kind: store
    lat: 38.90965
    lng: 1.43137
    visitMinutes: 25
    description: {en: "Island fruit and vegetables", ko: "섬에서 난 과일과 채소"}
