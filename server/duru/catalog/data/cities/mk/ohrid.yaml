id: ohrid
name: Ohrid
nameKo: 오흐리드
localName: Охрид
country: MK
area: eastern
lat: 41.1131
lng: 20.7975
timezone: Europe/Skopje
rank: 250
nights: {min: 1, usual: 2, max: 4}
bestMonths: [5, 6, 7, 8, 9]
suits: [solo, couple, family]
tastes: [history, nature, romance]
scene: alpine-lake
palette: sunset
description:
  en: Byzantine churches perch above one of Europe's oldest lakes. Follow the boardwalk to St John at Kaneo.
  ko: 유럽에서 손꼽히게 오래된 호수 위로 비잔틴 성당이 서 있어요. 물가 길로 카네오까지 걸어요.
activities:
  - {en: St John at Kaneo, ko: 성 요한 카네오 성당}
  - {en: St Naum boat, ko: 성 나움 보트}
  - {en: Samuel's Fortress, ko: 사무일 요새}
nearby:
  - {name: Struga, nameKo: 스트루가, lat: 41.178, lng: 20.6778, travelMinutes: 25}
