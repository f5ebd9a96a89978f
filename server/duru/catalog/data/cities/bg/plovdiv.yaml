id: plovdiv
name: Plovdiv
nameKo: 플로브디프
localName: Пловдив
aliases: [플로브디브]
country: BG
area: eastern
lat: 42.1466
lng: 24.751
timezone: Europe/Sofia
rank: 250
nights: {min: 0, usual: 1, max: 2}
bestMonths: [4, 5, 6, 9, 10]
suits: [solo, couple, friends]
tastes: [history, art, food]
scene: ruins
palette: sunset
description:
  en: A Roman theatre still stages shows among painted merchants' houses. Kapana's lanes fill up at night.
  ko: 채색 저택 사이 로마 극장에서 지금도 공연이 열려요. 밤에는 카파나 골목이 북적여요.
activities:
  - {en: Roman theatre, ko: 로마 극장}
  - {en: Old Town, ko: 구시가}
  - {en: Kapana, ko: 카파나 지구}
nearby:
  - {name: Bachkovo Monastery, nameKo: 바치코보 수도원, lat: 41.9423, lng: 24.8499, travelMinutes: 45}
passInfo:
  mainStation: Plovdiv
  passes: [eurailGlobal, eurailOneCountry]
  reservations:
    en: Express trains and sleepers need a reservation; local trains do not.
    ko: 급행열차와 침대차는 예약이 필요하고 완행열차는 예약 없이 타요.
connections:
  - id: sofia-plovdiv-train
    mode: train
    operatorId: bdz
    calls: {sofia: 0, plovdiv: 150}
    fareEur: 6
    isPassCovered: true
    isApproximate: true
  - id: sofia-istanbul-bus
    mode: bus
    operatorId: metro-turizm
    calls: {sofia: 0, plovdiv: 120, istanbul: 540}
    fareEur: 35
    isApproximate: true
  - id: sofia-istanbul-night-train
    mode: nightTrain
    operatorId: tcdd
    service: Istanbul-Sofia Express
    calls: {sofia: 0, plovdiv: 200, istanbul: 906}
    fareEur: 35
    isPassCovered: true
    reservationEur: 10
    isOvernight: true
    isApproximate: true
