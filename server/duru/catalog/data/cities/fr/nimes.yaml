id: nimes
name: Nîmes
nameKo: 님
localName: Nîmes
aliases: [Nimes]
country: FR
area: western
lat: 43.8367
lng: 4.36
timezone: Europe/Paris
rank: 250
nights: {min: 0, usual: 1, max: 2}
bestMonths: [4, 5, 6, 9, 10]
suits: [solo, couple, family]
tastes: [history]
scene: ruins
palette: noon
description:
  en: A Roman arena and temple stand almost whole. The aqueduct that watered them still spans the Gardon.
  ko: 로마의 원형 경기장과 신전이 거의 온전히 남아 있어요. 퐁뒤가르 수도교도 가까워요.
activities:
  - {en: Roman arena, ko: 원형 경기장}
  - {en: Maison Carrée, ko: 메종 카레}
  - {en: Pont du Gard, ko: 퐁뒤가르}
nearby:
  - {name: Pont du Gard, nameKo: 퐁뒤가르, lat: 43.9473, lng: 4.5355, travelMinutes: 45}
  - {name: Aigues-Mortes, nameKo: 에그모르트, lat: 43.5668, lng: 4.1907, travelMinutes: 45}
passInfo:
  mainStation: Nîmes
  passes: [eurailGlobal, eurailOneCountry]
  reservations:
    en: TGV and most Intercités trains need a seat reservation; TER trains do not.
    ko: TGV와 대부분의 앵테르시테는 좌석 예약이 필요하고 TER은 예약 없이 타요.
connections:
  - id: bordeaux-marseille-intercites
    mode: train
    operatorId: sncf
    service: Intercités
    calls: {bordeaux: 0, toulouse: 135, carcassonne: 185, montpellier: 275, nimes: 305, arles: 330, marseille: 378}
    fareEur: 70
    isPassCovered: true
    reservationEur: 10
    isApproximate: true
  - id: toulouse-lyon-tgv-inoui
    mode: train
    operatorId: sncf
    service: TGV INOUI
    calls: {toulouse: 0, carcassonne: 45, montpellier: 135, nimes: 165, lyon: 249}
    fareEur: 80
    isPassCovered: true
    reservationEur: 10
