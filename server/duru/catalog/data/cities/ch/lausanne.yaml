id: lausanne
name: Lausanne
nameKo: 로잔
localName: Lausanne
country: CH
area: alps
lat: 46.5197
lng: 6.6323
timezone: Europe/Zurich
rank: 92
nights: {min: 0, usual: 1, max: 2}
bestMonths: [5, 6, 7, 8, 9, 10]
suits: [solo, couple, family]
tastes: [art, food, history]
scene: vineyard
palette: golden
description:
  en: The Olympic capital climbs steeply from Lake Geneva. The Lavaux vineyards begin ten minutes away.
  ko: 레만 호숫가 언덕에 세워진 올림픽의 수도예요. 기차로 10분이면 라보 포도밭이에요.
activities:
  - {en: Olympic Museum, ko: 올림픽 박물관}
  - {en: Lavaux vineyards, ko: 라보 포도밭}
  - {en: Cathedral, ko: 로잔 대성당}
nearby:
  - {name: Évian-les-Bains, nameKo: 에비앙, lat: 46.4011, lng: 6.5879, travelMinutes: 35}
