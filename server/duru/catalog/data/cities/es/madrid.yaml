id: madrid
name: Madrid
nameKo: 마드리드
localName: Madrid
country: ES
area: southern
lat: 40.4169
lng: -3.7035
timezone: Europe/Madrid
rank: 11
nights: {min: 2, usual: 3, max: 5}
bestMonths: [4, 5, 6, 9, 10]
suits: [solo, couple, family, friends]
tastes: [art, food, nightlife, shopping]
scene: metropolis
palette: golden
description:
  en: Three great art museums line one boulevard. Dinner starts at nine and the squares stay full past midnight.
  ko: 프라도에서 벨라스케스와 고야를 만나요. 밤늦도록 타파스 골목과 광장이 북적여요.
activities:
  - {en: Prado, ko: 프라도 미술관}
  - {en: Royal Palace, ko: 마드리드 왕궁}
  - {en: Retiro Park, ko: 레티로 공원}
nearby:
  - {name: Toledo, nameKo: 톨레도, lat: 39.8581, lng: -4.0226, travelMinutes: 35}
  - {name: Segovia, nameKo: 세고비아, lat: 40.95, lng: -4.124, travelMinutes: 50}
passInfo:
  mainStation: Madrid Puerta de Atocha
  passes: [eurailGlobal, eurailOneCountry]
  reservations:
    en: AVE and other long-distance Renfe trains need a reservation. OUIGO does not accept passes.
    ko: AVE 등 렌페 장거리 열차는 예약이 필요해요. 위고는 패스로 탈 수 없어요.
