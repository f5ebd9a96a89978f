id: perugia
name: Perugia
nameKo: 페루자
localName: Perugia
country: IT
area: southern
lat: 43.1115
lng: 12.389
timezone: Europe/Rome
rank: 350
nights: {min: 0, usual: 1, max: 3}
bestMonths: [4, 5, 6, 9, 10]
suits: [solo, friends]
tastes: [history, art, food]
scene: hill-town
palette: autumn
description:
  en: Escalators rise through a buried fortress to Umbria's capital. Students and chocolate keep it lively.
  ko: 에스컬레이터로 지하 요새를 지나 언덕 위 광장에 올라요. 바치 초콜릿의 고향이에요.
activities:
  - {en: Corso Vannucci, ko: 반누치 거리}
  - {en: Rocca Paolina, ko: 파올리나 요새}
  - {en: Chocolate, ko: 초콜릿}
nearby:
  - {name: Assisi, nameKo: 아시시, lat: 43.0712, lng: 12.615, travelMinutes: 40}
  - {name: Gubbio, nameKo: 구비오, lat: 43.3525, lng: 12.5785, travelMinutes: 70}
passInfo:
  mainStation: Perugia
  passes: [eurailGlobal, eurailOneCountry]
  reservations:
    en: Frecce and Intercity trains need a reservation; regional trains do not.
    ko: 프레체와 인터시티는 예약이 필요하고 지역 열차는 예약 없이 타요.
connections:
  - id: rome-perugia-train
    mode: train
    operatorId: trenitalia
    service: Regionale
    calls: {rome: 0, spoleto: 95, assisi: 130, perugia: 155}
    fareEur: 13
    isPassCovered: true
    isApproximate: true
  - id: florence-assisi-train-via-arezzo
    mode: train
    operatorId: trenitalia
    service: Regionale
    calls: {florence: 0, arezzo: 62, cortona: 85, perugia: 128, assisi: 152}
    fareEur: 17
    isPassCovered: true
    isApproximate: true
