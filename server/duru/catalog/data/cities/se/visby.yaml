id: visby
name: Visby
nameKo: 비스뷔
localName: Visby
aliases: [비스비, 고틀란드, Gotland]
country: SE
area: northern
lat: 57.64
lng: 18.293
timezone: Europe/Stockholm
rank: 250
nights: {min: 1, usual: 2, max: 3}
bestMonths: [6, 7, 8]
suits: [solo, couple, family]
tastes: [history, villages, beach]
scene: ruins
palette: spring
description:
  en: Roses climb over church ruins inside a Hanseatic wall. The red roofs helped inspire Kiki's seaside town.
  ko: 성벽 안 교회 폐허에 장미가 피는 섬마을이에요. 마녀 배달부 키키의 배경이 된 곳이에요.
activities:
  - {en: Ring wall, ko: 성벽 산책}
  - {en: Church ruins, ko: 교회 유적}
  - {en: Fårö sea stacks, ko: 포뢰섬}
nearby:
  - {name: Fårö, nameKo: 포뢰섬, lat: 57.9333, lng: 19.15, travelMinutes: 80}
connections:
  - id: stockholm-visby-ferry
    mode: ferry
    operatorId: destination-gotland
    calls: {stockholm: 0, visby: 275}
    fareEur: 45
    changeAt: [Nynäshamn]
    isApproximate: true
  - id: stockholm-visby-flight
    mode: flight
    operatorId: sas
    calls: {stockholm: 0, visby: 40}
    fareEur: 85
    isApproximate: true
places:
  - id: city-wall
    name: City Wall
    nameKo: 비스뷔 성벽
    kind: landmark
    lat: 57.64028
    lng: 18.29444
    visitMinutes: 90
    description: {en: "3.4 km of limestone wall and towers", ko: "탑이 이어지는 3.4km 성벽"}
  - id: visby-cathedral
    name: Visby Cathedral
    nameKo: 비스뷔 대성당
    kind: church
    lat: 57.64167
    lng: 18.29778
    visitMinutes: 30
    description: {en: "Climb the steps behind for the roof view", ko: "뒤편 계단 위의 지붕 전망"}
  - id: st-karin-ruin
    name: St Karin Ruin
    nameKo: 성 카린 교회 유적
    kind: ruins
    lat: 57.64046
    lng: 18.2956
    visitMinutes: 20
    description: {en: "Open arches above the main square", ko: "광장 옆에 남은 아치"}
  - id: gotland-museum
    name: Gotland Museum
    nameKo: 고틀란드 박물관
    kind: museum
    lat: 57.63966
    lng: 18.29245
    visitMinutes: 90
    description: {en: "Picture stones and Viking silver", ko: "그림 비석과 바이킹 은화"}
  - id: almedalen
    name: Almedalen
    nameKo: 알메달렌
    kind: park
    lat: 57.64056
    lng: 18.29083
    visitMinutes: 20
    description: {en: "A pond where the Hanseatic harbour was", ko: "옛 항구 자리의 연못 공원"}
  - id: bakfickan
    name: Bakfickan
    nameKo: 박피칸
    kind: restaurant
    lat: 57.6403
    lng: 18.2956
    visitMinutes: 75
    description: {en: "Fish soup beside the church ruin", ko: "교회 유적 옆의 생선 수프"}
  - id: adelsgatan
    name: Adelsgatan
    nameKo: 아델스가탄
    kind: shoppingStreet
    lat: 57.637
    lng: 18.294
    visitMinutes: 30
    description: {en: "Sheepskins and island ceramics", ko: "양털 제품과 섬의 도자기"}
