id: caceres
name: Cáceres
nameKo: 카세레스
localName: Cáceres
country: ES
area: southern
lat: 39.4745
lng: -6.3715
timezone: Europe/Madrid
rank: 500
nights: {min: 0, usual: 1, max: 2}
bestMonths: [3, 4, 5, 10, 11]
suits: [solo, couple]
tastes: [history, food]
scene: castle
palette: night
description:
  en: Towers and noble houses fill a walled quarter with no modern trace. It doubles as King's Landing on screen.
  ko: 성벽 안에 중세 저택과 탑이 고스란히 남아 있어요. 이베리코 하몬의 산지이기도 해요.
activities:
  - {en: Walled quarter, ko: 성벽 구시가}
  - {en: Ibérico ham, ko: 이베리코 하몬}
nearby:
  - {name: Trujillo, nameKo: 트루히요, lat: 39.4579, lng: -5.882, travelMinutes: 45}
places:
  - id: old-town
    name: Old Town
    nameKo: 카세레스 구시가
    kind: district
    lat: 39.47417
    lng: -6.37
    visitMinutes: 120
    description: {en: "Walk it again after the lamps come on", ko: "가로등이 켜지면 더 좋은 돌길"}
  - id: santa-maria
    name: Santa María
    nameKo: 산타 마리아 대성당
    kind: church
    lat: 39.4747
    lng: -6.36998
    visitMinutes: 40
    description: {en: "Climb the belfry among the storks", ko: "황새 둥지 옆으로 오르는 종탑"}
  - id: helga-de-alvear-museum
    name: Helga de Alvear Museum
    nameKo: 엘가 데 알베아르 미술관
    kind: gallery
    lat: 39.47167
    lng: -6.37333
    visitMinutes: 90
    closedOn: [mon]
    description: {en: "A major contemporary collection, free", ko: "무료로 보는 현대 미술 컬렉션"}
  - id: los-barruecos
    name: Los Barruecos
    nameKo: 로스 바루에코스
    kind: nature
    lat: 39.42611
    lng: -6.495
    visitMinutes: 120
    description: {en: "Granite boulders around still ponds", ko: "연못가의 둥근 화강암 지대"}
  - id: la-cacharreria
    name: La Cacharrería
    kind: restaurant
    lat: 39.47364
    lng: -6.37138
    visitMinutes: 75
    description: {en: "Creative tapas inside the walls", ko: "성벽 안의 창작 타파스"}
  - id: artesania-mansabora
    name: Artesanía Mansaborá
    kind: store
    lat: 39.47386
    lng: -6.37293
    visitMinutes: 25
