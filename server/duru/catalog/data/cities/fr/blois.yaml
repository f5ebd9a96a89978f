id: blois
name: Blois
nameKo: 블루아
localName: Blois
aliases: [샹보르, Chambord]
country: FR
area: western
lat: 47.586
lng: 1.334
timezone: Europe/Paris
rank: 250
nights: {min: 0, usual: 1, max: 2}
bestMonths: [4, 5, 6, 7, 9]
suits: [couple, family]
tastes: [history]
scene: castle
palette: noon
description:
  en: One courtyard shows four centuries of royal building. Chambord's forest of turrets is a shuttle away.
  ko: 네 시대의 건축이 한 안뜰에 모인 왕궁이 있어요. 샹보르성으로 가는 관문이에요.
activities:
  - {en: Chambord, ko: 샹보르성}
  - {en: Royal château, ko: 블루아성}
  - {en: Loire cycling, ko: 루아르 자전거}
nearby:
  - {name: Chambord, nameKo: 샹보르성, lat: 47.6161, lng: 1.5172, travelMinutes: 35}
  - {name: Cheverny, nameKo: 슈베르니성, lat: 47.5008, lng: 1.4595, travelMinutes: 25}
passInfo:
  mainStation: Blois-Chambord
  passes: [eurailGlobal, eurailOneCountry]
  reservations:
    en: The TER trains that call here need no reservation.
    ko: 이 역에 서는 TER 열차는 예약 없이 타요.
connections:
  - id: paris-tours-remi-express
    mode: train
    operatorId: sncf
    service: Rémi Express
    calls: {paris: 0, blois: 88, amboise: 106, tours: 124}
    fareEur: 35
    isPassCovered: true
    isApproximate: true
  - id: tours-blois-ter
    mode: train
    operatorId: sncf
    service: TER
    calls: {tours: 0, amboise: 20, blois: 40}
    fareEur: 12
    isPassCovered: true
    isApproximate: true
