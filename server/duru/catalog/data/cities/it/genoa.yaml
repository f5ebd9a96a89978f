id: genoa
name: Genoa
nameKo: 제노바
localName: Genova
aliases: [제노아]
country: IT
area: southern
lat: 44.4075
lng: 8.9335
timezone: Europe/Rome
rank: 250
nights: {min: 1, usual: 2, max: 3}
bestMonths: [4, 5, 6, 9, 10]
suits: [solo, couple, family]
tastes: [history, food, art]
scene: harbour
palette: dusk
description:
  en: Merchant palaces hide in a tangle of dark lanes by the port. Pesto and focaccia were born here.
  ko: 콜럼버스의 고향이자 바질 페스토의 본고장이에요. 좁은 골목 사이에 화려한 궁전이 숨어 있어요.
activities:
  - {en: Rolli palaces, ko: 롤리 궁전}
  - {en: Aquarium, ko: 제노바 수족관}
  - {en: Pesto, ko: 바질 페스토}
nearby:
  - {name: Portofino, nameKo: 포르토피노, lat: 44.3032, lng: 9.2097, travelMinutes: 70}
  - {name: Camogli, nameKo: 카몰리, lat: 44.349, lng: 9.155, travelMinutes: 35}
passInfo:
  mainStation: Genova Piazza Principe
  passes: [eurailGlobal, eurailOneCountry]
  reservations:
    en: Frecce and Intercity trains need a reservation; regional trains do not.
    ko: 프레체와 인터시티는 예약이 필요하고 지역 열차는 예약 없이 타요.
connections:
  - id: rome-genoa-train
    mode: train
    operatorId: trenitalia
    service: Frecciabianca
    calls: {rome: 0, pisa: 172, la-spezia: 222, genoa: 304}
    fareEur: 55
    isPassCovered: true
    reservationEur: 10
  - id: turin-genoa-train
    mode: train
    operatorId: trenitalia
    service: Regionale
    calls: {turin: 0, genoa: 115}
    fareEur: 13
    isPassCovered: true
    isApproximate: true
