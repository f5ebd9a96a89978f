id: sinaia
name: Sinaia
nameKo: 시나이아
localName: Sinaia
aliases: [시나야, 펠레슈성]
country: RO
area: eastern
lat: 45.35
lng: 25.5481
timezone: Europe/Bucharest
rank: 250
nights: {min: 0, usual: 1, max: 2}
bestMonths: [1, 2, 6, 7, 8, 9]
suits: [couple, family]
tastes: [history, nature, romance]
scene: castle
palette: spring
description:
  en: Romania's first king built his summer castle in these woods. Cable cars climb on to the Bucegi plateau.
  ko: 루마니아 첫 국왕의 여름 궁전 펠레슈성이 숲속에 있어요. 케이블카로 부체지산에도 올라요.
activities:
  - {en: Peleș Castle, ko: 펠레슈성}
  - {en: Bucegi cable car, ko: 부체지 케이블카}
nearby:
  - {name: Brașov, nameKo: 브라쇼브, lat: 45.6422, lng: 25.5889, travelMinutes: 60}
passInfo:
  mainStation: Sinaia
  passes: [eurailGlobal, eurailOneCountry]
  reservations:
    en: InterRegio, InterCity and night trains need a reservation; Regio trains do not.
    ko: IR, IC와 야간열차는 예약이 필요하고 레지오 열차는 예약 없이 타요.
connections:
  - id: bucharest-sighisoara-train
    mode: train
    operatorId: cfr
    service: IR
    calls: {bucharest: 0, sinaia: 88, brasov: 148, sighisoara: 315}
    fareEur: 24
    isPassCovered: true
    reservationEur: 1
    isApproximate: true
