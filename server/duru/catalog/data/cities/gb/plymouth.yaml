id: plymouth
name: Plymouth
nameKo: 플리머스
localName: Plymouth
country: GB
area: western
lat: 50.369
lng: -4.14
timezone: Europe/London
rank: 500
nights: {min: 0, usual: 1, max: 2}
bestMonths: [5, 6, 7, 8, 9]
suits: [solo, family]
tastes: [history, nature]
scene: harbour
palette: sunrise
description:
  en: The Mayflower sailed from these cobbled quays. A striped lighthouse watches the Sound.
  ko: 메이플라워호가 떠난 항구예요. 줄무늬 등대가 선 언덕에서 바다를 내려다봐요.
activities:
  - {en: The Hoe, ko: 호 언덕}
  - {en: Barbican, ko: 바비칸 항구}
  - {en: Gin distillery, ko: 진 증류소}
nearby:
  - {name: Princetown, nameKo: 다트무어 프린스타운, lat: 50.544, lng: -3.989, travelMinutes: 35}
  - {name: Eden Project, nameKo: 에덴 프로젝트, lat: 50.3619, lng: -4.7447, travelMinutes: 60}
connections:
  - id: london-plymouth-gwr
    mode: train
    operatorId: national-rail
    service: GWR
    calls: {london: 0, plymouth: 190}
    fareEur: 75
    isPassCovered: true
    isApproximate: true
  - id: plymouth-st-ives-gwr
    mode: train
    operatorId: national-rail
    service: GWR
    calls: {plymouth: 0, st-ives: 130}
    fareEur: 18
    isPassCovered: true
    changeAt: [St Erth]
    isApproximate: true
places:
  - id: plymouth-hoe
    name: Plymouth Hoe
    nameKo: 플리머스 호
    kind: park
    lat: 50.36444
    lng: -4.14222
    visitMinutes: 45
    description: {en: "Where Drake is said to have finished his bowls", ko: "바다가 펼쳐지는 잔디 언덕"}
  - id: smeatons-tower
    name: Smeaton's Tower
    nameKo: 스미턴 등대
    kind: viewpoint
    lat: 50.3644
    lng: -4.14183
    visitMinutes: 30
    description: {en: "Climb the red and white lighthouse", ko: "올라갈 수 있는 줄무늬 등대"}
  - id: royal-citadel
    name: Royal Citadel
    nameKo: 로열 시타델
    kind: castle
    lat: 50.3649
    lng: -4.13805
    visitMinutes: 75
    bookAhead: true
    description: {en: "A working fort, open for guided tours", ko: "투어로 보는 현역 요새"}
  - id: eden-project
    name: Eden Project
    nameKo: 에덴 프로젝트
    kind: park
    lat: 50.36194
    lng: -4.74472
    visitMinutes: 270
    isExcursion: true
    description: {en: "A rainforest under bubble domes", ko: "거품 돔 속의 열대 우림"}
  - id: barbican-kitchen
    name: Barbican Kitchen
    kind: restaurant
    lat: 50.36777
    lng: -4.13776
    visitMinutes: 75
    description: {en: "A brasserie inside the gin distillery", ko: "진 증류소 안의 브라스리"}
  - id: plymouth-market
    name: Plymouth Market
    nameKo: 플리머스 시장
    kind: market
    lat: 50.37187
    lng: -4.14644
    visitMinutes: 30
    closedOn: [sun]
