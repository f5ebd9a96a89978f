id: lindau
name: Lindau
nameKo: 린다우
localName: Lindau
country: DE
area: alps
lat: 47.546
lng: 9.6844
timezone: Europe/Berlin
rank: 250
nights: {min: 0, usual: 1, max: 2}
bestMonths: [5, 6, 7, 8, 9]
suits: [couple, family]
tastes: [romance, nature, villages]
scene: harbour
palette: sunset
description:
  en: A stone lion and a lighthouse guard this island town on Lake Constance. The Alps fill the far shore.
  ko: 보덴 호수의 섬마을을 사자상과 등대가 지켜요. 호수 건너편으로 알프스가 펼쳐져요.
activities:
  - {en: Harbour, ko: 린다우 항구}
  - {en: Lake cruise, ko: 보덴 호수 유람선}
nearby:
  - {name: Bregenz, nameKo: 브레겐츠, lat: 47.5031, lng: 9.7471, travelMinutes: 12}
  - {name: Friedrichshafen, nameKo: 프리드리히스하펜, lat: 47.6569, lng: 9.4755, travelMinutes: 25}
passInfo:
  mainStation: Lindau-Insel
  passes: [eurailGlobal, germanRail]
  reservations:
    en: ICE and IC seat reservations are optional; regional trains take none.
    ko: ICE와 IC는 좌석 예약이 선택이고 지역 열차는 예약 없이 타요.
