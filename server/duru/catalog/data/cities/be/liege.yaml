id: liege
name: Liège
nameKo: 리에주
localName: Liège
aliases: [Liege, Luik]
country: BE
area: western
lat: 50.644
lng: 5.574
timezone: Europe/Brussels
rank: 350
nights: {min: 0, usual: 1, max: 2}
bestMonths: [5, 6, 7, 8, 9, 12]
suits: [solo, friends]
tastes: [food, nightlife]
scene: river-city
palette: dusk
description:
  en: A swooping white station opens onto a gritty, friendly city. Climb 374 steps, then eat the original waffle.
  ko: 하얀 곡선의 기차역이 반기는 와플의 본고장이에요. 374계단에 오르면 도시가 한눈에 보여요.
activities:
  - {en: Bueren steps, ko: 뷔랑 계단}
  - {en: Liège waffle, ko: 리에주 와플}
  - {en: Sunday market, ko: 일요 시장}
nearby:
  - {name: Spa, nameKo: 스파, lat: 50.4838, lng: 5.8667, travelMinutes: 50}
  - {name: Maastricht, nameKo: 마스트리흐트, lat: 50.849, lng: 5.69, travelMinutes: 33}
passInfo:
  mainStation: Liège-Guillemins
  passes: [eurailGlobal, eurailOneCountry]
  reservations:
    en: Eurostar and TGV need a reservation; Belgian InterCity trains do not.
    ko: 유로스타와 TGV는 예약이 필요하고 벨기에 인터시티는 예약 없이 타요.
connections:
  - id: brussels-frankfurt-ice
    mode: train
    operatorId: db
    service: ICE
    calls: {brussels: 0, liege: 45, cologne: 110, frankfurt: 185}
    fareEur: 60
    isPassCovered: true
    isApproximate: true
  - id: paris-liege-train
    mode: train
    operatorId: eurostar
    calls: {paris: 0, liege: 135}
    fareEur: 75
    isPassCovered: true
    reservationEur: 27
    isApproximate: true
