id: postojna
name: Postojna
nameKo: 포스토이나
localName: Postojna
aliases: [포스토이나 동굴]
country: SI
area: central
lat: 45.7753
lng: 14.2136
timezone: Europe/Ljubljana
rank: 150
nights: {min: 0, usual: 1, max: 1}
bestMonths: [4, 5, 6, 7, 8, 9, 10]
suits: [solo, couple, family, friends]
tastes: [nature, history]
scene: cliffs
palette: dusk
description:
  en: A little train carries you deep into halls of stalactites. Nearby, a castle grows out of a cave mouth.
  ko: 꼬마 열차를 타고 종유석 동굴 깊숙이 들어가요. 절벽 동굴에 박힌 프레드야마성도 가까워요.
activities:
  - {en: Cave train, ko: 동굴 열차}
  - {en: Predjama Castle, ko: 프레드야마성}
nearby:
  - {name: Škocjan Caves, nameKo: 슈코찬 동굴, lat: 45.665, lng: 13.9947, travelMinutes: 50}
  - {name: Ljubljana, nameKo: 류블랴나, lat: 46.0511, lng: 14.5061, travelMinutes: 55}
passInfo:
  mainStation: Postojna
  passes: [eurailGlobal, eurailOneCountry]
  reservations:
    en: Regional trains serve the station and need no reservation.
    ko: 지역 열차가 다니는 역이라 예약 없이 타요.
connections:
  - id: ljubljana-postojna-train
    mode: train
    operatorId: sz
    calls: {ljubljana: 0, postojna: 58}
    fareEur: 6
    isPassCovered: true
    isApproximate: true
  - id: ljubljana-piran-bus
    mode: bus
    operatorId: arriva-slovenia
    calls: {ljubljana: 0, postojna: 55, piran: 150}
    fareEur: 12
    isApproximate: true
places:
  - id: postojna-cave
    name: Postojna Cave
    nameKo: 포스토이나 동굴
    kind: nature
    lat: 45.78276
    lng: 14.20366
    visitMinutes: 150
    bookAhead: true
    description: {en: "A train ride at 10°C; bring a jacket", ko: "열차로 들어가는 동굴, 겉옷 필수"}
  - id: predjama-castle
    name: Predjama Castle
    nameKo: 프레드야마성
    kind: castle
    lat: 45.8152
    lng: 14.12759
    visitMinutes: 90
    description: {en: "Built into a 123 m cliff", ko: "123m 절벽 동굴에 지은 성"}
  - id: skocjan-caves
    name: Škocjan Caves
    nameKo: 슈코찬 동굴
    kind: nature
    lat: 45.665
    lng: 13.99472
    visitMinutes: 210
    isExcursion: true
    description: {en: "A bridge over an underground canyon", ko: "지하 협곡을 건너는 다리"}
  - id: rakov-skocjan
    name: Rakov Škocjan
    nameKo: 라코우 슈코찬
    kind: nature
    lat: 45.78587
    lng: 14.29905
    visitMinutes: 120
    description: {en: "Natural arches in the forest", ko: "숲속의 천연 돌다리"}
