id: aegina
name: Aegina
nameKo: 에기나
localName: Αίγινα
aliases: [애기나]
country: GR
area: southern
lat: 37.7467
lng: 23.4275
timezone: Europe/Athens
rank: 350
nights: {min: 0, usual: 1, max: 2}
bestMonths: [4, 5, 6, 9, 10]
suits: [solo, couple, family]
tastes: [history, beach, food]
scene: harbour
palette: noon
description:
  en: The pistachio island is an easy hop from Athens. A well-kept Doric temple stands in its pine woods.
  ko: 아테네에서 당일로 다녀오는 피스타치오의 섬이에요. 솔숲 언덕에 아페아 신전이 서 있어요.
activities:
  - {en: Temple of Aphaia, ko: 아페아 신전}
  - {en: Pistachios, ko: 피스타치오}
nearby:
  - {name: Agistri, nameKo: 아기스트리섬, lat: 37.6919, lng: 23.3467, travelMinutes: 15}
connections:
  - id: athens-aegina-ferry
    mode: ferry
    operatorId: saronic-ferries
    calls: {athens: 0, aegina: 75}
    fareEur: 13
    isApproximate: true
places:
  - id: temple-of-aphaia
    name: Temple of Aphaia
    nameKo: 아페아 신전
    kind: ruins
    lat: 37.75428
    lng: 23.53333
    visitMinutes: 60
    description: {en: "Two tiers of columns above the gulf", ko: "바다가 보이는 도리스식 신전"}
  - id: kolona
    name: Kolona
    nameKo: 콜로나 유적
    kind: ruins
    lat: 37.75022
    lng: 23.42336
    visitMinutes: 45
    closedOn: [tue]
    description: {en: "One column of Apollo's temple by the port", ko: "항구 옆 기둥 하나 남은 신전"}
  - id: agistri
    name: Agistri
    nameKo: 아기스트리섬
    kind: beach
    lat: 37.69194
    lng: 23.34667
    visitMinutes: 240
    isExcursion: true
    description: {en: "Pine-green coves a short boat away", ko: "배로 금방 닿는 솔숲 해변 섬"}
  - id: agios-nektarios
    name: Agios Nektarios
    nameKo: 성 넥타리오스 수도원
    kind: church
    lat: 37.7468
    lng: 23.4835
    visitMinutes: 40
    description: {en: "A large modern pilgrimage church", ko: "치유의 성인을 모신 순례지"}
