id: arles
name: Arles
nameKo: 아를
localName: Arles
aliases: [아를르]
country: FR
area: western
lat: 43.6768
lng: 4.628
timezone: Europe/Paris
rank: 150
nights: {min: 0, usual: 1, max: 2}
bestMonths: [4, 5, 6, 7, 9]
suits: [solo, couple]
tastes: [art, history]
scene: ruins
palette: night
description:
  en: Van Gogh found his yellows and his starry river here. Roman arches stand at the end of the lanes.
  ko: 고흐가 론강의 별밤과 카페 테라스를 그린 도시예요. 골목 끝에는 로마 경기장이 있어요.
activities:
  - {en: Van Gogh trail, ko: 고흐의 발자취}
  - {en: Roman arena, ko: 원형 경기장}
  - {en: Camargue, ko: 카마르그}
nearby:
  - {name: Les Baux-de-Provence, nameKo: 레보드프로방스, lat: 43.7439, lng: 4.7953, travelMinutes: 30}
  - {name: Saintes-Maries-de-la-Mer, nameKo: 생트마리드라메르, lat: 43.4522, lng: 4.4286, travelMinutes: 50}
passInfo:
  mainStation: Arles
  passes: [eurailGlobal, eurailOneCountry]
  reservations:
    en: TGV and most Intercités trains need a seat reservation; TER trains do not.
    ko: TGV와 대부분의 앵테르시테는 좌석 예약이 필요하고 TER은 예약 없이 타요.
connections:
  - id: avignon-marseille-ter
    mode: train
    operatorId: sncf
    service: TER
    calls: {avignon: 0, arles: 19, marseille: 72}
    fareEur: 24
    isPassCovered: true
    isApproximate: true
