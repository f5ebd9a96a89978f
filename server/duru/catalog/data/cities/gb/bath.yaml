id: bath
name: Bath
nameKo: 바스
localName: Bath
aliases: [배스]
country: GB
area: western
lat: 51.3813
lng: -2.359
timezone: Europe/London
rank: 109
nights: {min: 0, usual: 1, max: 2}
bestMonths: [4, 5, 6, 9, 12]
suits: [solo, couple, family]
tastes: [history, romance]
scene: spa
palette: golden
description:
  en: Roman baths still steam beside the abbey. Georgian crescents sweep across the hills above.
  ko: 로마 시대 목욕탕에서 지금도 김이 올라와요. 언덕에는 초승달 모양 저택이 이어져요.
activities:
  - {en: Roman Baths, ko: 로만 바스}
  - {en: Royal Crescent, ko: 로열 크레센트}
  - {en: Rooftop spa, ko: 루프톱 온천}
nearby:
  - {name: Stonehenge, nameKo: 스톤헨지, lat: 51.1789, lng: -1.8261, travelMinutes: 60}
  - {name: Castle Combe, nameKo: 캐슬 쿰, lat: 51.4934, lng: -2.229, travelMinutes: 35}
  - {name: Bristol, nameKo: 브리스틀, lat: 51.453, lng: -2.597, travelMinutes: 15}
passInfo:
  mainStation: Bath Spa
  passes: [eurailGlobal, britRail]
  reservations:
    en: Daytime trains need no reservation; where seats can be reserved, it is free at a station.
    ko: 주간 열차는 예약 없이 타요. 지정석이 있는 열차는 역에서 무료로 예약할 수 있어요.
