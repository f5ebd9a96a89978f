id: conwy
name: Conwy
nameKo: 콘위
localName: Conwy
aliases: [스노도니아, Snowdonia]
country: GB
area: western
lat: 53.281
lng: -3.829
timezone: Europe/London
rank: 350
nights: {min: 0, usual: 1, max: 2}
bestMonths: [5, 6, 7, 8, 9]
suits: [couple, family]
tastes: [history, villages, nature]
scene: castle
palette: sunrise
description:
  en: Eight dark towers guard a walled town on the estuary. The mountains of Eryri rise behind.
  ko: 여덟 개의 탑이 강어귀의 성벽 마을을 지켜요. 뒤로는 스노도니아의 산이 펼쳐져요.
activities:
  - {en: Conwy Castle, ko: 콘위성}
  - {en: Town walls, ko: 성벽 걷기}
  - {en: Smallest House, ko: 가장 작은 집}
nearby:
  - {name: Llandudno, nameKo: 랜디드노, lat: 53.325, lng: -3.8315, travelMinutes: 20}
  - {name: Betws-y-Coed, nameKo: 베투서코이드, lat: 53.093, lng: -3.801, travelMinutes: 35}
connections:
  - id: manchester-conwy-transport-for-wales
    mode: train
    operatorId: national-rail
    service: Transport for Wales
    calls: {manchester: 0, chester: 62, conwy: 122}
    fareEur: 38
    isPassCovered: true
    isApproximate: true
