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
places:
  - id: pinhao
    name: Pinhão
    nameKo: 피냥
    kind: district
    lat: 41.1905
    lng: -7.545
    visitMinutes: 240
    isExcursion: true
    description: {en: "Tiled station, boats and wine estates", ko: "타일 역과 와이너리의 강변 마을"}
  - id: remedios-sanctuary
    name: Remédios Sanctuary
    nameKo: 헤메디우스 성지
    kind: church
    lat: 41.09167
    lng: -7.81639
    visitMinutes: 90
    description: {en: "686 tiled steps above Lamego", ko: "라메구의 686개 타일 계단"}
  - id: mateus-palace
    name: Mateus Palace
    nameKo: 마테우스 저택
    kind: palace
    lat: 41.29694
    lng: -7.7125
    visitMinutes: 100
    isExcursion: true
    description: {en: "The baroque house on the rosé label", ko: "와인 라벨 속 바로크 저택"}
  - id: lamego-cathedral
    name: Lamego Cathedral
    nameKo: 라메구 대성당
    kind: church
    lat: 41.09653
    lng: -7.8068
    visitMinutes: 30
    description: {en: "Bright ceilings painted by Nasoni", ko: "나소니가 그린 화사한 천장"}
  - id: ucanha-tower
    name: Ucanha Tower
    nameKo: 우카냐 탑
    kind: landmark
    lat: 41.04844
    lng: -7.74729
    visitMinutes: 30
    description: {en: "A medieval toll bridge with its tower", ko: "통행세를 받던 중세 다리"}
