id: grenoble
name: Grenoble
nameKo: 그르노블
localName: Grenoble
country: FR
area: alps
lat: 45.19
lng: 5.727
timezone: Europe/Paris
rank: 500
nights: {min: 0, usual: 1, max: 2}
bestMonths: [1, 2, 6, 7, 8, 9]
suits: [solo, friends]
tastes: [nature, art]
scene: alpine-village
palette: noon
description:
  en: A mountain closes the end of every street. Glass bubbles carry you over the river to the fort.
  ko: 어느 길 끝에서나 알프스가 보이는 도시예요. 동그란 케이블카로 요새에 올라가요.
activities:
  - {en: Bubble cable car, ko: 버블 케이블카}
  - {en: Art museum, ko: 그르노블 미술관}
  - {en: Vercors hike, ko: 베르코르 하이킹}
nearby:
  - {name: Vizille, nameKo: 비지유, lat: 45.0782, lng: 5.7707, travelMinutes: 35}
  - {name: Chambéry, nameKo: 샹베리, lat: 45.5663, lng: 5.9208, travelMinutes: 45}
passInfo:
  mainStation: Grenoble
  passes: [eurailGlobal, eurailOneCountry]
  reservations:
    en: TGV INOUI needs a seat reservation; most TER trains do not. OUIGO does not take passes.
    ko: TGV INOUI는 좌석 예약이 필요하고 TER은 대부분 예약 없이 타요. OUIGO는 패스로 탈 수 없어요.
connections:
  - id: paris-grenoble-tgv-inoui
    mode: train
    operatorId: sncf
    service: TGV INOUI
    calls: {paris: 0, grenoble: 182}
    fareEur: 75
    isPassCovered: true
    reservationEur: 10
    isApproximate: true
  - id: lyon-grenoble-ter
    mode: train
    operatorId: sncf
    service: TER
    calls: {lyon: 0, grenoble: 83}
    fareEur: 25
    isPassCovered: true
  - id: grenoble-annecy-ter
    mode: train
    operatorId: sncf
    service: TER
    calls: {grenoble: 0, annecy: 100}
    fareEur: 22
    isPassCovered: true
    isApproximate: true
  - id: grenoble-geneva-ter
    mode: train
    operatorId: sncf
    service: TER
    calls: {grenoble: 0, geneva: 128}
    fareEur: 32
    isPassCovered: true
    isApproximate: true
places:
  - id: bastille
    name: Bastille
    nameKo: 바스티유 요새
    kind: viewpoint
    lat: 45.19877
    lng: 5.72514
    visitMinutes: 120
    description: {en: "Up by bubble cable car, down on foot", ko: "케이블카로 오르는 전망 요새"}
  - id: museum-of-grenoble
    name: Museum of Grenoble
    nameKo: 그르노블 미술관
    kind: gallery
    lat: 45.1945
    lng: 5.7324
    visitMinutes: 120
    closedOn: [tue]
    description: {en: "An early champion of Matisse and Picasso", ko: "마티스와 피카소의 컬렉션"}
  - id: place-saint-andre
    name: Place Saint-André
    nameKo: 생탕드레 광장
    kind: square
    lat: 45.19278
    lng: 5.72806
    visitMinutes: 20
    description: {en: "Terraces before the old parliament", ko: "옛 고등법원 앞의 테라스"}
  - id: old-bishops-palace
    name: Old Bishops' Palace
    nameKo: 옛 주교관 박물관
    localName: Musée de l'Ancien Évêché
    kind: museum
    lat: 45.19302
    lng: 5.73214
    visitMinutes: 60
    description: {en: "A 4th-century baptistery in the basement", ko: "지하에 남은 4세기 세례당"}
  - id: tohu-bohu
    name: Tohu Bohu
    kind: restaurant
    lat: 45.19355
    lng: 5.73074
    visitMinutes: 75
    description: {en: "Inventive set menus in the old quarter", ko: "구시가에서 맛보는 창작 코스"}
  - id: halle-sainte-claire
    name: Halle Sainte-Claire
    nameKo: 생트클레르 시장
    kind: market
    lat: 45.19078
    lng: 5.73083
    visitMinutes: 30
    closedOn: [mon]
    description: {en: "Walnuts and Saint-Marcellin cheese", ko: "호두와 생마르슬랭 치즈"}
