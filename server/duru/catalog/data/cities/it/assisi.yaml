id: assisi
name: Assisi
nameKo: 아시시
localName: Assisi
aliases: [아씨시]
country: IT
area: southern
lat: 43.0712
lng: 12.615
timezone: Europe/Rome
rank: 73
nights: {min: 0, usual: 1, max: 2}
bestMonths: [4, 5, 6, 9, 10]
suits: [solo, couple, family]
tastes: [history, villages, art]
scene: hill-town
palette: sunrise
description:
  en: St Francis's pink stone town looks over the Umbrian plain. Giotto's frescoes line his basilica.
  ko: 성 프란치스코가 살았던 평화로운 언덕 마을이에요. 움브리아 평원의 노을이 오래 남아요.
activities:
  - {en: St Francis Basilica, ko: 성 프란치스코 성당}
  - {en: Rocca sunset, ko: 요새 노을}
  - {en: Old lanes, ko: 골목 산책}
nearby:
  - {name: Spello, nameKo: 스펠로, lat: 42.9923, lng: 12.6663, travelMinutes: 25}
  - {name: Perugia, nameKo: 페루자, lat: 43.1115, lng: 12.389, travelMinutes: 40}
passInfo:
  mainStation: Assisi
  passes: [eurailGlobal, eurailOneCountry]
  reservations:
    en: The regional trains that serve the town need no reservation.
    ko: 이곳을 오가는 지역 열차는 예약 없이 타요.
