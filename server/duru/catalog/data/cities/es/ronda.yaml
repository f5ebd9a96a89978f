id: ronda
name: Ronda
nameKo: 론다
localName: Ronda
country: ES
area: southern
lat: 36.7423
lng: -5.1664
timezone: Europe/Madrid
rank: 62
nights: {min: 0, usual: 1, max: 2}
bestMonths: [4, 5, 9, 10]
suits: [solo, couple, family, friends]
tastes: [villages, romance, history]
scene: cliffs
palette: golden
description:
  en: A white town split by a gorge 100 metres deep. Stay over to see the great stone bridge lit up.
  ko: 깊은 협곡 위에 누에보 다리가 걸려 있어요. 하룻밤 묵으며 다리의 야경까지 보세요.
activities:
  - {en: Puente Nuevo, ko: 누에보 다리}
  - {en: Gorge walk, ko: 협곡 산책}
  - {en: Bullring, ko: 론다 투우장}
nearby:
  - {name: Setenil de las Bodegas, nameKo: 세테닐, lat: 36.8625, lng: -5.1813, travelMinutes: 30}
passInfo:
  mainStation: Ronda
  passes: [eurailGlobal, eurailOneCountry]
  reservations:
    en: Long-distance and most Media Distancia trains need a reservation.
    ko: 장거리 열차와 대부분의 메디아 디스탄시아 열차는 예약이 필요해요.
places:
  - id: puente-nuevo
    name: Puente Nuevo
    nameKo: 누에보 다리
    kind: landmark
    lat: 36.74063
    lng: -5.16585
    visitMinutes: 45
    description: {en: "An 18th-century bridge over the abyss", ko: "협곡을 잇는 18세기 돌다리"}
  - id: el-tajo-gorge
    name: El Tajo Gorge
    nameKo: 타호 협곡
    kind: viewpoint
    lat: 36.74037
    lng: -5.16448
    visitMinutes: 60
    description: {en: "Walk down to see the bridge from below", ko: "내려가서 올려다보는 다리"}
  - id: bullring
    name: Bullring
    nameKo: 론다 투우장
    localName: Plaza de Toros
    kind: landmark
    lat: 36.74237
    lng: -5.16707
    visitMinutes: 50
    description: {en: "Where modern bullfighting took shape", ko: "근대 투우가 시작된 곳"}
  - id: alameda-del-tajo
    name: Alameda del Tajo
    nameKo: 알라메다 델 타호 공원
    kind: park
    lat: 36.7434
    lng: -5.16805
    visitMinutes: 30
    description: {en: "Balconies hanging over the valley", ko: "절벽 끝 발코니가 있는 공원"}
  - id: arab-baths
    name: Arab Baths
    nameKo: 아랍 목욕탕
    kind: ruins
    lat: 36.73889
    lng: -5.16279
    visitMinutes: 30
    description: {en: "Brick vaults pierced with stars", ko: "별 모양 구멍이 난 벽돌 천장"}
  - id: mondragon-palace
    name: Mondragón Palace
    nameKo: 몬드라곤 궁전
    kind: palace
    lat: 36.73776
    lng: -5.16676
    visitMinutes: 40
    description: {en: "Mudéjar patios on the cliff edge", ko: "절벽 끝 무데하르 안뜰"}
  - id: puente-viejo
    name: Puente Viejo
    nameKo: 비에호 다리
    kind: landmark
    lat: 36.73972
    lng: -5.1633
    visitMinutes: 20
    description: {en: "The older, lower way across", ko: "협곡 아래쪽의 옛 다리"}
  - id: santa-maria-la-mayor
    name: Santa María la Mayor
    nameKo: 산타 마리아 라 마요르 성당
    kind: church
    lat: 36.73766
    lng: -5.16552
    visitMinutes: 40
    description: {en: "A former mosque with a roof walk", ko: "지붕을 걸을 수 있는 옛 모스크"}
  - id: almocabar-gate
    name: Almocábar Gate
    nameKo: 알모카바르 문
    kind: landmark
    lat: 36.73458
    lng: -5.16462
    visitMinutes: 20
    description: {en: "Horseshoe gate in the Moorish walls", ko: "이슬람 성벽의 말굽 모양 문"}
  - id: el-lechuguita
    name: El Lechuguita
    nameKo: 엘 레추기타
    kind: bar
    lat: 36.74145
    lng: -5.16466
    visitMinutes: 45
    closedOn: [sun]
    description: {en: "Tick your tapas on a slip of paper", ko: "종이에 표시해 주문하는 타파스"}
  - id: tragata
    name: Tragatá
    nameKo: 트라가타
    kind: restaurant
    lat: 36.74145
    lng: -5.16597
    visitMinutes: 75
    bookAhead: true
    description: {en: "The casual room of Ronda's star chef", ko: "스타 셰프의 캐주얼 타파스"}
  - id: bodega-san-francisco
    name: Bodega San Francisco
    kind: restaurant
    lat: 36.73403
    lng: -5.16502
    visitMinutes: 75
    description: {en: "Local tapas outside the old gate", ko: "성문 밖 현지인의 타파스집"}
  - id: confiteria-daver
    name: Confitería Daver
    kind: store
    lat: 36.74232
    lng: -5.16531
    visitMinutes: 25
    description: {en: "Yemas del Tajo, the egg-yolk sweet", ko: "달걀노른자 과자 예마스"}
