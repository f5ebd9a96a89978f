id: evora
name: Évora
nameKo: 에보라
localName: Évora
country: PT
area: southern
lat: 38.5712
lng: -7.909
timezone: Europe/Lisbon
rank: 250
nights: {min: 0, usual: 1, max: 2}
bestMonths: [3, 4, 5, 10, 11]
suits: [solo, couple]
tastes: [history, food]
scene: ruins
palette: golden
description:
  en: A Roman temple and a chapel lined with bones share one walled town. Cork oaks and vineyards surround it.
  ko: 로마 신전과 뼈 예배당이 있는 성곽 도시예요. 코르크 숲이 펼쳐진 알렌테주의 중심이에요.
activities:
  - {en: Chapel of Bones, ko: 뼈 예배당}
  - {en: Roman Temple, ko: 로마 신전}
  - {en: Alentejo wine, ko: 알렌테주 와인}
nearby:
  - {name: Monsaraz, nameKo: 몬사라스, lat: 38.443, lng: -7.381, travelMinutes: 60}
passInfo:
  mainStation: Évora
  passes: [eurailGlobal, eurailOneCountry]
  reservations:
    en: Intercidades trains need a reservation; regional trains do not.
    ko: IC 열차는 예약이 필요하고 지역 열차는 예약 없이 타요.
connections:
  - id: merida-lisbon-bus
    mode: bus
    operatorId: flixbus
    calls: {merida: 0, evora: 135, lisbon: 230}
    fareEur: 25
    isApproximate: true
  - id: lisbon-evora-train
    mode: train
    operatorId: cp
    service: Intercidades
    calls: {lisbon: 0, evora: 92}
    fareEur: 14
    isPassCovered: true
    reservationEur: 5
    isApproximate: true
