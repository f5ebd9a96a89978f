id: cobh
name: Cobh
nameKo: 코브
localName: Cobh
country: IE
area: western
lat: 51.8505
lng: -8.2945
timezone: Europe/Dublin
rank: 500
nights: {min: 0, usual: 1, max: 1}
bestMonths: [5, 6, 7, 8, 9]
suits: [solo, couple, family]
tastes: [history, villages]
scene: harbour
palette: sunrise
description:
  en: Bright houses step downhill below a soaring spire. This was the Titanic's last port of call.
  ko: 대성당 아래로 색색의 집이 계단처럼 늘어서 있어요. 타이태닉호의 마지막 기항지예요.
activities:
  - {en: Deck of Cards, ko: 카드 집 거리}
  - {en: Titanic story, ko: 타이태닉 전시}
nearby:
  - {name: Cork, nameKo: 코크, lat: 51.8985, lng: -8.474, travelMinutes: 25}
connections:
  - id: cork-cobh-commuter
    mode: train
    operatorId: irish-rail
    service: Commuter
    calls: {cork: 0, cobh: 25}
    fareEur: 3
    isPassCovered: true
    isApproximate: true
