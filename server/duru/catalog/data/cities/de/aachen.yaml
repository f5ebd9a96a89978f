id: aachen
name: Aachen
nameKo: 아헨
localName: Aachen
country: DE
area: central
lat: 50.7753
lng: 6.0839
timezone: Europe/Berlin
rank: 250
nights: {min: 0, usual: 1, max: 2}
bestMonths: [5, 6, 9, 12]
suits: [solo, couple, family]
tastes: [history, food]
scene: cathedral
palette: night
description:
  en: Charlemagne's chapel glitters with gold mosaic. Hot springs and spiced Printen biscuits are the other draws.
  ko: 카를 대제의 예배당이 금빛 모자이크로 반짝여요. 온천과 향신료 과자 프린텐도 명물이에요.
activities:
  - {en: Cathedral, ko: 아헨 대성당}
  - {en: Thermal baths, ko: 카롤루스 온천}
  - {en: Printen, ko: 프린텐}
nearby:
  - {name: Monschau, nameKo: 몬샤우, lat: 50.5545, lng: 6.2408, travelMinutes: 70}
passInfo:
  mainStation: Aachen Hbf
  passes: [eurailGlobal, germanRail]
  reservations:
    en: ICE trains need no reservation; Eurostar to Brussels and Paris does.
    ko: ICE는 예약 없이 타고 브뤼셀·파리행 유로스타는 예약이 필요해요.
connections:
  - id: brussels-frankfurt-train-via-aachen
    mode: train
    operatorId: db
    service: ICE
    calls: {brussels: 0, aachen: 72, cologne: 111, frankfurt: 183}
    fareEur: 70
    isPassCovered: true
    isApproximate: true
  - id: aachen-dusseldorf-train
    mode: train
    operatorId: db
    service: RE
    calls: {aachen: 0, dusseldorf: 80}
    fareEur: 23
    isPassCovered: true
    isApproximate: true
