id: eisenach
name: Eisenach
nameKo: 아이제나흐
localName: Eisenach
country: DE
area: central
lat: 50.9747
lng: 10.3194
timezone: Europe/Berlin
rank: 350
nights: {min: 0, usual: 1, max: 1}
bestMonths: [5, 6, 9, 10]
suits: [solo, couple]
tastes: [history, art]
scene: castle
palette: autumn
description:
  en: Luther translated the New Testament in the castle above town. Bach was born down below.
  ko: 루터가 숨어서 신약 성경을 번역한 바르트부르크성이 있어요. 바흐가 태어난 곳이기도 해요.
activities:
  - {en: Wartburg, ko: 바르트부르크성}
  - {en: Bach House, ko: 바흐 하우스}
  - {en: Dragon Gorge, ko: 용의 협곡}
nearby:
  - {name: Erfurt, nameKo: 에르푸르트, lat: 50.9781, lng: 11.029, travelMinutes: 30}
passInfo:
  mainStation: Eisenach
  passes: [eurailGlobal, germanRail]
  reservations:
    en: ICE and IC seat reservations are optional; regional trains take none.
    ko: ICE와 IC는 좌석 예약이 선택이고 지역 열차는 예약 없이 타요.
