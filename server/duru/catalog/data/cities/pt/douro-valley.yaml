id: douro-valley
name: Douro Valley
nameKo: 도루 밸리
localName: Peso da Régua
aliases: [도우루 밸리, Régua]
country: PT
area: southern
lat: 41.162
lng: -7.789
timezone: Europe/Lisbon
rank: 250
nights: {min: 0, usual: 1, max: 3}
bestMonths: [5, 6, 9, 10]
suits: [couple, friends]
tastes: [food, nature, romance]
scene: vineyard
palette: golden
description:
  en: Port is born on stone terraces above a winding river. The railway from Régua runs along the water's edge.
  ko: 강을 따라 계단식 포도밭이 끝없이 이어져요. 강변 열차를 타고 와이너리를 찾아가요.
activities:
  - {en: Quinta tasting, ko: 와이너리 시음}
  - {en: River cruise, ko: 도루강 유람선}
  - {en: Riverside train, ko: 강변 열차}
nearby:
  - {name: Pinhão, nameKo: 피냥, lat: 41.1906, lng: -7.545, travelMinutes: 30}
  - {name: Lamego, nameKo: 라메구, lat: 41.0974, lng: -7.8099, travelMinutes: 20}
passInfo:
  mainStation: Régua
  passes: [eurailGlobal, eurailOneCountry]
  reservations:
    en: The regional trains that serve the town need no reservation.
    ko: 이곳을 오가는 지역 열차는 예약 없이 타요.
connections:
  - id: porto-douro-valley-train
    mode: train
    operatorId: cp
    calls: {porto: 0, douro-valley: 112}
    fareEur: 11
    isPassCovered: true
    isApproximate: true
