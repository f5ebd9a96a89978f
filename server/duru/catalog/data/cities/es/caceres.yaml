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
