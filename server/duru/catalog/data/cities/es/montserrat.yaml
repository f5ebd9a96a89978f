id: montserrat
name: Montserrat
nameKo: 몬세라트
localName: Montserrat
aliases: [몬세랏]
country: ES
area: southern
lat: 41.5933
lng: 1.8376
timezone: Europe/Madrid
rank: 150
nights: {min: 0, usual: 1, max: 1}
bestMonths: [4, 5, 6, 9, 10]
suits: [solo, couple, family]
tastes: [nature, history]
scene: cliffs
palette: sunrise
description:
  en: A monastery clings to a mountain of stone fingers. Come for the Black Madonna, the boys' choir and the trails.
  ko: 기암절벽 한가운데 수도원이 자리해요. 검은 성모상을 만나고 소년 합창을 들어요.
activities:
  - {en: Black Madonna, ko: 검은 성모상}
  - {en: Boys' choir, ko: 소년 합창단}
  - {en: Sant Joan hike, ko: 산 조안 트레킹}
nearby:
  - {name: Barcelona, nameKo: 바르셀로나, lat: 41.387, lng: 2.17, travelMinutes: 90}
connections:
  - id: barcelona-montserrat-train
    mode: train
    operatorId: fgc
    calls: {barcelona: 0, montserrat: 90}
    fareEur: 15
    changeAt: [Monistrol de Montserrat]
    isApproximate: true
places:
  - id: montserrat-basilica
    name: Montserrat Basilica
    nameKo: 몬세라트 수도원
    kind: church
    lat: 41.59319
    lng: 1.83714
    visitMinutes: 100
    bookAhead: true
    description: {en: "Reserve for the Madonna and the choir", ko: "검은 성모상과 합창은 예약해요"}
  - id: st-michael-s-cross
    name: St Michael's Cross
    nameKo: 산 미겔 십자가
    kind: viewpoint
    lat: 41.58884
    lng: 1.84231
    visitMinutes: 50
    description: {en: "An easy walk to the best abbey view", ko: "수도원이 한눈에 보이는 전망대"}
  - id: sant-joan-funicular
    name: Sant Joan Funicular
    nameKo: 산 조안 푸니쿨라
    kind: ride
    lat: 41.58869
    lng: 1.83334
    visitMinutes: 90
    description: {en: "Up to the hermitage trails", ko: "바위 능선 산책로로 오르는 열차"}
  - id: santa-cova
    name: Santa Cova
    nameKo: 산타 코바
    kind: church
    lat: 41.58813
    lng: 1.84427
    visitMinutes: 75
    description: {en: "The cave where the statue was found", ko: "성모상이 발견된 동굴 예배당"}
  - id: museum-of-montserrat
    name: Museum of Montserrat
    nameKo: 몬세라트 미술관
    kind: gallery
    lat: 41.59287
    lng: 1.83616
    visitMinutes: 60
    description: {en: "A Caravaggio on a mountain", ko: "산 위에서 만나는 카라바조"}
  - id: abat-cisneros
    name: Abat Cisneros
    kind: restaurant
    lat: 41.59296
    lng: 1.83598
    visitMinutes: 75
    description: {en: "Catalan lunch in the old stone stables", ko: "옛 마구간에서 먹는 점심"}
  - id: la-botiga
    name: La Botiga
    kind: store
    lat: 41.5926
    lng: 1.83643
    visitMinutes: 25
    description: {en: "The abbey's liqueurs and sweets", ko: "수도원의 허브 술과 과자"}
