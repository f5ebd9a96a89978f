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
