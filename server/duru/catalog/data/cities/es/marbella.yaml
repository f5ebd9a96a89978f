id: marbella
name: Marbella
nameKo: 마르베야
localName: Marbella
aliases: [마르벨라]
country: ES
area: southern
lat: 36.51
lng: -4.885
timezone: Europe/Madrid
rank: 350
nights: {min: 0, usual: 2, max: 4}
bestMonths: [4, 5, 6, 9, 10]
suits: [couple, friends]
tastes: [beach, shopping, nightlife]
scene: beach
palette: noon
description:
  en: A flowery old town hides behind the beach clubs. Superyachts moor along the coast at Puerto Banús.
  ko: 요트와 비치 클럽이 늘어선 태양의 해안 휴양지예요. 구시가에는 오렌지 광장이 숨어 있어요.
activities:
  - {en: Orange Square, ko: 오렌지 광장}
  - {en: Puerto Banús, ko: 푸에르토 바누스}
  - {en: Beach clubs, ko: 비치 클럽}
nearby:
  - {name: Ronda, nameKo: 론다, lat: 36.7423, lng: -5.1664, travelMinutes: 80}
connections:
  - id: marbella-ronda-bus
    mode: bus
    operatorId: avanza
    calls: {marbella: 0, ronda: 80}
    fareEur: 7
    isApproximate: true
places:
  - id: plaza-de-los-naranjos
    name: Plaza de los Naranjos
    nameKo: 오렌지 광장
    kind: square
    lat: 36.51022
    lng: -4.88498
    visitMinutes: 45
    description: {en: "Orange trees at the old town's heart", ko: "오렌지 나무 아래 구시가 광장"}
  - id: seafront-promenade
    name: Seafront Promenade
    nameKo: 해변 산책로
    localName: Paseo Marítimo
    kind: district
    lat: 36.50709
    lng: -4.88754
    visitMinutes: 90
    description: {en: "Follows the Golden Mile to Puerto Banús", ko: "푸에르토 바누스까지 걷는 길"}
  - id: alameda-park
    name: Alameda Park
    nameKo: 알라메다 공원
    kind: park
    lat: 36.5086
    lng: -4.88548
    visitMinutes: 25
    description: {en: "Tiled benches, then Dalí bronzes", ko: "달리 조각 거리로 잇는 공원"}
  - id: la-encarnacion
    name: La Encarnación
    nameKo: 엔카르나시온 성당
    kind: church
    lat: 36.50975
    lng: -4.88386
    visitMinutes: 20
    description: {en: "A red stone door by the Moorish walls", ko: "이슬람 성벽 옆 붉은 문의 성당"}
  - id: el-estrecho
    name: El Estrecho
    kind: bar
    lat: 36.50977
    lng: -4.88595
    visitMinutes: 45
    description: {en: "Tapas in a narrow lane since 1954", ko: "1954년부터 이어 온 골목 타파스"}
  - id: la-canada
    name: La Cañada
    nameKo: 라 카냐다
    kind: departmentStore
    lat: 36.5221
    lng: -4.8741
    visitMinutes: 60
    description: {en: "The coast's big shopping centre", ko: "대형 쇼핑센터"}
