id: bergamo
name: Bergamo
nameKo: 베르가모
localName: Bergamo
country: IT
area: southern
lat: 45.704
lng: 9.663
timezone: Europe/Rome
rank: 250
nights: {min: 0, usual: 1, max: 2}
bestMonths: [4, 5, 6, 9, 10]
suits: [solo, couple, family]
tastes: [history, romance, food]
scene: hill-town
palette: autumn
description:
  en: A funicular climbs through Venetian walls to the upper town. Stracciatella gelato was invented up there.
  ko: 푸니쿨라를 타고 성벽 위 구시가로 올라가요. 스트라차텔라 젤라토가 태어난 곳이에요.
activities:
  - {en: Città Alta, ko: 치타 알타}
  - {en: Venetian walls, ko: 베네치아 성벽}
  - {en: Colleoni Chapel, ko: 콜레오니 예배당}
nearby:
  - {name: Milan, nameKo: 밀라노, lat: 45.4642, lng: 9.19, travelMinutes: 50}
passInfo:
  mainStation: Bergamo
  passes: [eurailGlobal, eurailOneCountry]
  reservations:
    en: The regional trains that serve the town need no reservation.
    ko: 이곳을 오가는 지역 열차는 예약 없이 타요.
connections:
  - id: milan-bergamo-train
    mode: train
    operatorId: trenord
    calls: {milan: 0, bergamo: 50}
    fareEur: 6
    isPassCovered: true
    isApproximate: true
