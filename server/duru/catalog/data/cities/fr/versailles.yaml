id: versailles
name: Versailles
nameKo: 베르사유
localName: Versailles
aliases: [베르사이유]
country: FR
area: western
lat: 48.8049
lng: 2.1304
timezone: Europe/Paris
rank: 150
nights: {min: 0, usual: 1, max: 2}
bestMonths: [4, 5, 6, 7, 9]
suits: [solo, couple, family]
tastes: [history, art, romance]
scene: castle
palette: golden
description:
  en: Louis XIV built a palace to outshine all others. Its gardens run to the horizon.
  ko: 루이 14세가 지은 가장 화려한 궁전이 있어요. 정원은 지평선까지 이어져요.
activities:
  - {en: Hall of Mirrors, ko: 거울의 방}
  - {en: Palace gardens, ko: 궁전 정원}
  - {en: Trianon, ko: 트리아농}
nearby:
  - {name: Paris, nameKo: 파리, lat: 48.8566, lng: 2.3522, travelMinutes: 40}
  - {name: Chartres, nameKo: 샤르트르, lat: 48.4469, lng: 1.489, travelMinutes: 55}
passInfo:
  mainStation: Versailles-Chantiers
  passes: [eurailGlobal, eurailOneCountry]
  reservations:
    en: The TER trains that call here need no reservation.
    ko: 이 역에 서는 TER 열차는 예약 없이 타요.
connections:
  - id: paris-versailles-transilien
    mode: train
    operatorId: sncf
    service: Transilien
    calls: {paris: 0, versailles: 20}
    fareEur: 2.55
    isPassCovered: true
    isApproximate: true
