id: chartres
name: Chartres
nameKo: 샤르트르
localName: Chartres
country: FR
area: western
lat: 48.4469
lng: 1.489
timezone: Europe/Paris
rank: 250
nights: {min: 0, usual: 1, max: 1}
bestMonths: [4, 5, 6, 7, 8, 9, 10]
suits: [solo, couple]
tastes: [history, art]
scene: cathedral
palette: dusk
description:
  en: Two unequal spires rise from the wheat plain. Inside, 800-year-old blue glass still burns.
  ko: 밀밭 너머로 서로 다른 두 첨탑이 솟아 있어요. 푸른 스테인드글라스가 압권이에요.
activities:
  - {en: Stained glass, ko: 스테인드글라스}
  - {en: Light show, ko: 빛의 축제}
  - {en: Riverside walk, ko: 강변 산책}
nearby:
  - {name: Maintenon, nameKo: 맹트농, lat: 48.587, lng: 1.578, travelMinutes: 15}
passInfo:
  mainStation: Chartres
  passes: [eurailGlobal, eurailOneCountry]
  reservations:
    en: The TER trains that call here need no reservation.
    ko: 이 역에 서는 TER 열차는 예약 없이 타요.
connections:
  - id: paris-chartres-ter
    mode: train
    operatorId: sncf
    service: TER
    calls: {paris: 0, versailles: 14, chartres: 68}
    fareEur: 19
    isPassCovered: true
    isApproximate: true
