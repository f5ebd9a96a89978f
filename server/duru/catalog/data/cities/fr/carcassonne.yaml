id: carcassonne
name: Carcassonne
nameKo: 카르카손
localName: Carcassonne
aliases: [까르까손]
country: FR
area: western
lat: 43.2085
lng: 2.36
timezone: Europe/Paris
rank: 150
nights: {min: 0, usual: 1, max: 2}
bestMonths: [4, 5, 6, 9, 10]
suits: [solo, couple, family]
tastes: [history, villages]
scene: castle
palette: dusk
description:
  en: Two rings of walls and fifty-two towers crown the hill. Stay for cassoulet and the floodlights.
  ko: 이중 성벽과 52개의 탑이 언덕을 두른 요새 도시예요. 카술레를 먹고 야경까지 보세요.
activities:
  - {en: Rampart walk, ko: 성벽 걷기}
  - {en: Count's castle, ko: 콩탈성}
  - {en: Cassoulet, ko: 카술레}
nearby:
  - {name: Narbonne, nameKo: 나르본, lat: 43.184, lng: 3.0014, travelMinutes: 30}
  - {name: Lastours, nameKo: 라스투르, lat: 43.333, lng: 2.38, travelMinutes: 25}
passInfo:
  mainStation: Carcassonne
  passes: [eurailGlobal, eurailOneCountry]
  reservations:
    en: TGV and most Intercités trains need a seat reservation; TER trains do not.
    ko: TGV와 대부분의 앵테르시테는 좌석 예약이 필요하고 TER은 예약 없이 타요.
