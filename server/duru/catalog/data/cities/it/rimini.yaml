id: rimini
name: Rimini
nameKo: 리미니
localName: Rimini
country: IT
area: southern
lat: 44.06
lng: 12.567
timezone: Europe/Rome
rank: 350
nights: {min: 0, usual: 1, max: 3}
bestMonths: [5, 6, 7, 8, 9]
suits: [family, friends]
tastes: [beach, nightlife, history]
scene: beach
palette: sunrise
description:
  en: Miles of parasols front Fellini's home town. A Roman arch and bridge still mark the ends of its main street.
  ko: 파라솔이 끝없이 늘어선 아드리아해 휴양지예요. 산마리노행 버스가 여기서 떠나요.
activities:
  - {en: Beach day, ko: 해수욕}
  - {en: Tiberius Bridge, ko: 티베리우스 다리}
  - {en: Fellini Museum, ko: 펠리니 박물관}
nearby:
  - {name: San Marino, nameKo: 산마리노, lat: 43.936, lng: 12.447, travelMinutes: 50}
passInfo:
  mainStation: Rimini
  passes: [eurailGlobal, eurailOneCountry]
  reservations:
    en: Frecce and Intercity trains need a reservation; regional trains do not.
    ko: 프레체와 인터시티는 예약이 필요하고 지역 열차는 예약 없이 타요.
connections:
  - id: milan-rimini-train
    mode: train
    operatorId: trenitalia
    service: Frecciarossa
    calls: {milan: 0, parma: 48, modena: 80, bologna: 108, rimini: 165}
    fareEur: 50
    isPassCovered: true
    reservationEur: 13
    isApproximate: true
  - id: ferrara-rimini-train
    mode: train
    operatorId: trenitalia
    service: Regionale
    calls: {ferrara: 0, ravenna: 70, rimini: 135}
    fareEur: 11
    isPassCovered: true
    isApproximate: true
  - id: bologna-rimini-train
    mode: train
    operatorId: trenitalia
    service: Regionale
    calls: {bologna: 0, rimini: 85}
    fareEur: 11
    isPassCovered: true
    isApproximate: true
