id: polignano-a-mare
name: Polignano a Mare
nameKo: 폴리냐노 아 마레
localName: Polignano a Mare
aliases: [폴리냐노]
country: IT
area: southern
lat: 40.996
lng: 17.22
timezone: Europe/Rome
rank: 250
nights: {min: 0, usual: 1, max: 3}
bestMonths: [5, 6, 7, 8, 9]
suits: [couple, friends]
tastes: [beach, romance, villages]
scene: cliffs
palette: noon
description:
  en: White houses grow straight out of sea cliffs riddled with caves. A pebble cove splits the town in two.
  ko: 절벽 위 하얀 집들 사이로 작은 해변이 숨어 있어요. 보트를 타면 바다 동굴까지 들어가요.
activities:
  - {en: Lama Monachile, ko: 라마 모나킬레 해변}
  - {en: Cave boat trip, ko: 동굴 보트 투어}
nearby:
  - {name: Monopoli, nameKo: 모노폴리, lat: 40.952, lng: 17.302, travelMinutes: 10}
passInfo:
  mainStation: Polignano a Mare
  passes: [eurailGlobal, eurailOneCountry]
  reservations:
    en: The regional trains that serve the town need no reservation.
    ko: 이곳을 오가는 지역 열차는 예약 없이 타요.
