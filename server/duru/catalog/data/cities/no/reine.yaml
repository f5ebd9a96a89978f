id: reine
name: Reine
nameKo: 레이네
localName: Reine
country: "NO"
area: northern
lat: 67.9325
lng: 13.089
timezone: Europe/Oslo
rank: 250
nights: {min: 1, usual: 2, max: 3}
bestMonths: [2, 3, 6, 7, 8, 9]
suits: [solo, couple, friends]
tastes: [nature, villages, romance]
scene: fjord
palette: sunrise
description:
  en: Red fishing cabins perch on rocks below granite spires. Stone stairs climb to Lofoten's best-known view.
  ko: 화강암 봉우리 아래 빨간 어부 오두막이 모여 있어요. 돌계단 끝에 로포텐 최고의 전망이 있어요.
activities:
  - {en: Reinebringen, ko: 레이네브링엔}
  - {en: Fisherman's cabin, ko: 로르부 숙박}
nearby:
  - {name: Å, nameKo: 오 마을, lat: 67.88, lng: 12.983, travelMinutes: 15}
  - {name: Nusfjord, nameKo: 누스피오르, lat: 68.035, lng: 13.348, travelMinutes: 50}
places:
  - id: reinebringen
    name: Reinebringen
    nameKo: 레이네브링엔
    kind: viewpoint
    lat: 67.9223
    lng: 13.0783
    visitMinutes: 180
    description: {en: "Nearly 2,000 stone steps; unsafe in snow", ko: "돌계단 2천 개, 눈이 오면 위험해요"}
  - id: reine-village
    name: Reine Village
    nameKo: 레이네 마을
    kind: district
    lat: 67.93606
    lng: 13.08967
    visitMinutes: 60
    description: {en: "Red cabins and racks of drying cod", ko: "빨간 오두막과 대구 덕장"}
  - id: hamnoy
    name: Hamnøy
    nameKo: 함뇌위
    kind: viewpoint
    lat: 67.9456
    lng: 13.1314
    visitMinutes: 30
    description: {en: "The famous photo is taken from the bridge", ko: "다리 위에서 찍는 대표 풍경"}
  - id: stockfish-museum
    name: Stockfish Museum
    nameKo: 건대구 박물관
    kind: museum
    lat: 67.8823
    lng: 12.9841
    visitMinutes: 60
    description: {en: "In Å, the village at the end of the road", ko: "길이 끝나는 오 마을의 박물관"}
  - id: anitas-sjomat
    name: Anita's Sjømat
    nameKo: 아니타스 시푸드
    kind: restaurant
    lat: 67.9417
    lng: 13.1122
    visitMinutes: 45
    description: {en: "Fish burgers on Sakrisøy", ko: "노란 오두막 섬의 피시 버거"}
