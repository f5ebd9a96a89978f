id: tomar
name: Tomar
nameKo: 토마르
localName: Tomar
aliases: [투마르]
country: PT
area: southern
lat: 39.6037
lng: -8.415
timezone: Europe/Lisbon
rank: 350
nights: {min: 0, usual: 1, max: 2}
bestMonths: [4, 5, 6, 9, 10]
suits: [solo, couple]
tastes: [history]
scene: castle
palette: autumn
description:
  en: The Templars' round church sits inside a hilltop convent of many cloisters. A quiet river town lies below.
  ko: 템플 기사단의 본거지였던 수도원이 언덕을 지켜요. 원형 예배당의 금빛 장식이 압권이에요.
activities:
  - {en: Convent of Christ, ko: 그리스도 수도원}
  - {en: Pegões Aqueduct, ko: 페공이스 수도교}
nearby:
  - {name: Fátima, nameKo: 파티마, lat: 39.631, lng: -8.673, travelMinutes: 45}
passInfo:
  mainStation: Tomar
  passes: [eurailGlobal, eurailOneCountry]
  reservations:
    en: The regional trains that serve the town need no reservation.
    ko: 이곳을 오가는 지역 열차는 예약 없이 타요.
connections:
  - id: fatima-tomar-bus
    mode: bus
    operatorId: rodoviaria-do-tejo
    calls: {fatima: 0, tomar: 55}
    fareEur: 5
    isApproximate: true
  - id: lisbon-tomar-train
    mode: train
    operatorId: cp
    calls: {lisbon: 0, tomar: 115}
    fareEur: 11
    isPassCovered: true
    isApproximate: true
places:
  - id: convent-of-christ
    name: Convent of Christ
    nameKo: 그리스도 수도원
    kind: church
    lat: 39.60364
    lng: -8.41926
    visitMinutes: 150
    description: {en: "The Templar rotunda and a famous window", ko: "기사단의 원형 예배당"}
  - id: pegoes-aqueduct
    name: Pegões Aqueduct
    nameKo: 페공이스 수도교
    localName: Aqueduto dos Pegões
    kind: landmark
    lat: 39.60851
    lng: -8.44079
    visitMinutes: 40
    description: {en: "Two tiers of arches over a valley", ko: "골짜기를 건너는 2층 아치"}
  - id: synagogue-of-tomar
    name: Synagogue of Tomar
    nameKo: 토마르 시나고그
    kind: landmark
    lat: 39.6032
    lng: -8.41367
    visitMinutes: 20
    closedOn: [mon]
    description: {en: "A rare survivor from the 1400s", ko: "15세기 유대교 회당"}
  - id: santa-maria-do-olival
    name: Santa Maria do Olival
    nameKo: 산타 마리아 두 올리발 성당
    kind: church
    lat: 39.6015
    lng: -8.4073
    visitMinutes: 25
    description: {en: "Burial place of the Templar masters", ko: "기사단장들이 묻힌 성당"}
  - id: almourol-castle
    name: Almourol Castle
    nameKo: 알모우롤 성
    kind: castle
    lat: 39.46194
    lng: -8.38383
    visitMinutes: 75
    isExcursion: true
    description: {en: "Reached by boat on a Tagus islet", ko: "배로 건너가는 강 위의 성"}
