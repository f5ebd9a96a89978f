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
places:
  - id: wartburg
    name: Wartburg
    nameKo: 바르트부르크성
    kind: castle
    lat: 50.96611
    lng: 10.30639
    visitMinutes: 150
    description: {en: "The room where Luther translated", ko: "루터가 성경을 번역한 방"}
  - id: bach-house
    name: Bach House
    nameKo: 바흐 하우스
    kind: museum
    lat: 50.97149
    lng: 10.32261
    visitMinutes: 90
    description: {en: "Hourly recitals on old keyboards", ko: "매시간 옛 건반 악기를 연주해요"}
  - id: luther-house
    name: Luther House
    nameKo: 루터 하우스
    localName: Lutherhaus
    kind: museum
    lat: 50.9731
    lng: 10.3203
    visitMinutes: 60
    closedOn: [mon]
    description: {en: "Where he lodged as a schoolboy", ko: "루터가 학창 시절 머문 집"}
  - id: st-georges-church
    name: St George's Church
    nameKo: 성 게오르크 교회
    localName: Georgenkirche
    kind: church
    lat: 50.9744
    lng: 10.3196
    visitMinutes: 20
    description: {en: "Bach's baptismal font is still in use", ko: "바흐가 세례받은 교회"}
  - id: turmschanke
    name: Turmschänke
    nameKo: 투름셴케
    kind: restaurant
    lat: 50.97547
    lng: 10.32608
    visitMinutes: 90
    description: {en: "Wine dinners beside the town gate", ko: "성문 옆의 와인 레스토랑"}
