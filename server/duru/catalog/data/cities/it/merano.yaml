id: merano
name: Merano
nameKo: 메라노
localName: Merano
aliases: [Meran]
country: IT
area: alps
lat: 46.671
lng: 11.162
timezone: Europe/Rome
rank: 500
nights: {min: 1, usual: 2, max: 3}
bestMonths: [4, 5, 9, 10, 12]
suits: [couple, family]
tastes: [nature, romance]
scene: spa
palette: spring
description:
  en: Palms grow under snowy peaks in Empress Sisi's spa town. Promenades follow the river and the vineyards.
  ko: 설산 아래 야자수가 자라는 온천 도시예요. 시시 황후가 걷던 산책로가 남아 있어요.
activities:
  - {en: Thermal baths, ko: 메라노 온천}
  - {en: Trauttmansdorff gardens, ko: 트라우트만스도르프 정원}
  - {en: Tappeiner path, ko: 타파이너 산책로}
nearby:
  - {name: Bolzano, nameKo: 볼차노, lat: 46.4983, lng: 11.3548, travelMinutes: 40}
passInfo:
  mainStation: Merano/Meran
  passes: [eurailGlobal, eurailOneCountry]
  reservations:
    en: The regional trains that serve the town need no reservation.
    ko: 이곳을 오가는 지역 열차는 예약 없이 타요.
connections:
  - id: bolzano-merano-train
    mode: train
    operatorId: trenitalia
    service: Regionale
    calls: {bolzano: 0, merano: 42}
    fareEur: 6
    isPassCovered: true
    isApproximate: true
places:
  - id: trauttmansdorff-gardens
    name: Trauttmansdorff Gardens
    nameKo: 트라우트만스도르프 정원
    kind: park
    lat: 46.66
    lng: 11.185
    visitMinutes: 180
    description: {en: "A hillside of gardens round Sisi's castle", ko: "시시 황후의 성을 두른 정원"}
  - id: tyrol-castle
    name: Tyrol Castle
    nameKo: 티롤 성
    kind: castle
    lat: 46.69449
    lng: 11.14479
    visitMinutes: 120
    closedOn: [mon]
    description: {en: "The castle that named the region", ko: "티롤이라는 이름이 시작된 성"}
  - id: st-nicholas
    name: St Nicholas
    nameKo: 성 니콜라우스 성당
    kind: church
    lat: 46.6714
    lng: 11.165
    visitMinutes: 20
    description: {en: "Gothic tower at the top of the arcades", ko: "회랑 거리 끝의 고딕 성당"}
  - id: steinerner-steg
    name: Steinerner Steg
    nameKo: 돌다리
    kind: landmark
    lat: 46.67158
    lng: 11.16926
    visitMinutes: 30
    description: {en: "Old footbridge on the river promenade", ko: "강변 산책로의 오래된 다리"}
  - id: forst-brewery
    name: Forst Brewery
    nameKo: 포르스트 양조장
    kind: restaurant
    lat: 46.67714
    lng: 11.1174
    visitMinutes: 75
    description: {en: "Beer garden beside the brewery", ko: "양조장 옆 비어 가든"}
