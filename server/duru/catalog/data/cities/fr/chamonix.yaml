id: chamonix
name: Chamonix
nameKo: 샤모니
localName: Chamonix-Mont-Blanc
aliases: [샤모니 몽블랑, 몽블랑, Mont Blanc]
country: FR
area: alps
lat: 45.9237
lng: 6.8694
timezone: Europe/Paris
rank: 87
nights: {min: 1, usual: 2, max: 4}
bestMonths: [1, 2, 3, 6, 7, 8, 9]
suits: [solo, couple, family, friends]
tastes: [nature]
scene: alpine-village
palette: sunrise
description:
  en: Glaciers hang above the main street. A cable car climbs to 3,842 m, face to face with Mont Blanc.
  ko: 마을 위로 빙하가 걸려 있는 등산의 고향이에요. 케이블카로 몽블랑 바로 앞까지 올라가요.
activities:
  - {en: Aiguille du Midi, ko: 에귀 뒤 미디}
  - {en: Mer de Glace, ko: 메르 드 글라스}
  - {en: Lac Blanc hike, ko: 락 블랑 하이킹}
nearby:
  - {name: Courmayeur, nameKo: 쿠르마유르, lat: 45.7966, lng: 6.9689, travelMinutes: 45}
  - {name: Argentière, nameKo: 아르장티에르, lat: 45.9836, lng: 6.9275, travelMinutes: 15}
passInfo:
  mainStation: Chamonix-Mont-Blanc
  passes: [eurailGlobal, eurailOneCountry]
  reservations:
    en: The TER trains that call here need no reservation.
    ko: 이 역에 서는 TER 열차는 예약 없이 타요.
