id: gruyeres
name: Gruyères
nameKo: 그뤼에르
localName: Gruyères
aliases: [그뤼예르]
country: CH
area: alps
lat: 46.584
lng: 7.0825
timezone: Europe/Zurich
rank: 250
nights: {min: 0, usual: 1, max: 1}
bestMonths: [5, 6, 7, 8, 9, 10]
suits: [solo, couple, family]
tastes: [villages, food]
scene: hill-town
palette: spring
description:
  en: One cobbled street leads to a castle above the pastures. The cheese dairy and a chocolate factory are close by.
  ko: 목초지 위 언덕에 돌길 하나가 성까지 이어져요. 치즈 공방과 초콜릿 공장도 가까워요.
activities:
  - {en: Cheese dairy, ko: 치즈 공방}
  - {en: Maison Cailler, ko: 카이에 초콜릿 공장}
nearby:
  - {name: Montreux, nameKo: 몽트뢰, lat: 46.4335, lng: 6.9113, travelMinutes: 75}
  - {name: Fribourg, nameKo: 프리부르, lat: 46.8062, lng: 7.1627, travelMinutes: 55}
passInfo:
  mainStation: Gruyères
  passes: [eurailGlobal, swissTravel]
  reservations:
    en: Regional trains serve the station and need no reservation.
    ko: 지역 열차가 다니는 역이라 예약 없이 타요.
connections:
  - id: montreux-gruyeres-train
    mode: train
    operatorId: mob
    calls: {montreux: 0, gruyeres: 75}
    fareEur: 23
    isPassCovered: true
    changeAt: [Montbovon]
    isApproximate: true
