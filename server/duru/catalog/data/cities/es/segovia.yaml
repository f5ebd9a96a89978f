id: segovia
name: Segovia
nameKo: 세고비아
localName: Segovia
country: ES
area: southern
lat: 40.95
lng: -4.124
timezone: Europe/Madrid
rank: 68
nights: {min: 0, usual: 1, max: 2}
bestMonths: [4, 5, 6, 9, 10]
suits: [solo, couple, family, friends]
tastes: [history, food]
scene: castle
palette: noon
description:
  en: A Roman aqueduct at one end, a storybook castle at the other. Lunch in between is roast suckling pig.
  ko: 로마 수도교에서 백설공주 성까지 걸어가요. 점심은 새끼 돼지 구이 코치니요가 제격이에요.
activities:
  - {en: Aqueduct, ko: 로마 수도교}
  - {en: Alcázar, ko: 알카사르}
  - {en: Cochinillo, ko: 코치니요}
nearby:
  - {name: La Granja, nameKo: 라 그란하, lat: 40.8975, lng: -4.0047, travelMinutes: 25}
  - {name: Ávila, nameKo: 아빌라, lat: 40.656, lng: -4.699, travelMinutes: 60}
passInfo:
  mainStation: Segovia-Guiomar
  passes: [eurailGlobal, eurailOneCountry]
  reservations:
    en: The high-speed Avant trains from Madrid need a reservation.
    ko: 마드리드를 오가는 고속열차 아반트는 예약이 필요해요.
places:
  - id: aqueduct
    name: Aqueduct
    nameKo: 로마 수도교
    kind: landmark
    lat: 40.94789
    lng: -4.11781
    visitMinutes: 40
    description: {en: "Granite arches standing without mortar", ko: "접착제 없이 쌓은 2천 년의 아치"}
  - id: alcazar
    name: Alcázar
    nameKo: 세고비아 알카사르
    kind: castle
    lat: 40.9525
    lng: -4.1325
    visitMinutes: 90
    description: {en: "A ship-prowed castle of slate spires", ko: "백설공주 성으로 불리는 곳"}
  - id: segovia-cathedral
    name: Segovia Cathedral
    nameKo: 세고비아 대성당
    kind: church
    lat: 40.95018
    lng: -4.12562
    visitMinutes: 50
    description: {en: "Spain's last great Gothic cathedral", ko: "대성당의 귀부인이라 불려요"}
  - id: vera-cruz-church
    name: Vera Cruz Church
    nameKo: 베라 크루스 성당
    kind: church
    lat: 40.95569
    lng: -4.13221
    visitMinutes: 30
    closedOn: [mon]
    description: {en: "Twelve-sided, with the castle view below", ko: "성을 올려다보는 12각형 성당"}
  - id: la-granja
    name: La Granja
    nameKo: 라 그란하 궁전
    kind: palace
    lat: 40.8975
    lng: -4.00458
    visitMinutes: 180
    closedOn: [mon]
    isExcursion: true
    description: {en: "Bourbon gardens of great fountains", ko: "분수 정원이 있는 여름 궁전"}
  - id: jewish-quarter
    name: Jewish Quarter
    nameKo: 유대인 지구
    kind: district
    lat: 40.94942
    lng: -4.12372
    visitMinutes: 40
    description: {en: "Quiet lanes along the south wall", ko: "남쪽 성벽을 따라 난 골목"}
  - id: san-andres-gate
    name: San Andrés Gate
    nameKo: 산 안드레스 문
    kind: landmark
    lat: 40.94978
    lng: -4.12714
    visitMinutes: 20
    description: {en: "Climb onto a stretch of the walls", ko: "성벽 위로 오르는 성문"}
  - id: san-martin
    name: San Martín
    nameKo: 산 마르틴 성당
    kind: church
    lat: 40.94896
    lng: -4.12192
    visitMinutes: 15
    description: {en: "Romanesque porches on the main street", ko: "중심가의 로마네스크 회랑"}
  - id: el-parral-monastery
    name: El Parral Monastery
    nameKo: 엘 파랄 수도원
    kind: church
    lat: 40.95603
    lng: -4.12658
    visitMinutes: 40
    closedOn: [mon, tue]
    description: {en: "A working monastery by the river", ko: "강가의 고요한 수도원"}
  - id: jose-maria
    name: José María
    nameKo: 호세 마리아
    kind: restaurant
    lat: 40.9505
    lng: -4.12273
    visitMinutes: 75
    bookAhead: true
    description: {en: "The locals' choice for cochinillo", ko: "현지인이 꼽는 코치니요 명가"}
  - id: el-bernardino
    name: El Bernardino
    nameKo: 엘 베르나르디노
    kind: restaurant
    lat: 40.94773
    lng: -4.12025
    visitMinutes: 75
    description: {en: "Roasts and white beans since 1939", ko: "1939년부터 이어 온 구이집"}
  - id: diablo-cojuelo
    name: Diablo Cojuelo
    kind: store
    lat: 40.94829
    lng: -4.12118
    visitMinutes: 25
    description: {en: "Segovian wines, beans and sweets", ko: "세고비아산 와인과 특산품"}
