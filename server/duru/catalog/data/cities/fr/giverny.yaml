id: giverny
name: Giverny
nameKo: 지베르니
localName: Giverny
country: FR
area: western
lat: 49.076
lng: 1.532
timezone: Europe/Paris
rank: 150
nights: {min: 0, usual: 1, max: 1}
bestMonths: [4, 5, 6, 7, 8, 9]
suits: [solo, couple, family]
tastes: [art, nature, villages]
scene: forest
palette: spring
description:
  en: Monet planted the pond he then painted for thirty years. His garden opens from spring to autumn.
  ko: 모네가 직접 가꾸고 그린 수련 연못이 있어요. 정원은 봄부터 가을까지만 열어요.
activities:
  - {en: Water lily pond, ko: 수련 연못}
  - {en: Monet's house, ko: 모네의 집}
nearby:
  - {name: Vernon, nameKo: 베르농, lat: 49.0929, lng: 1.4633, travelMinutes: 15}
  - {name: La Roche-Guyon, nameKo: 라로슈기용, lat: 49.0814, lng: 1.63, travelMinutes: 15}
passInfo:
  mainStation: Vernon-Giverny
  passes: [eurailGlobal, eurailOneCountry]
  reservations:
    en: Nomad Krono trains to and from Paris need a reservation; local trains do not.
    ko: 파리를 오가는 노마드 크로노 열차는 예약이 필요하고 완행열차는 그냥 타요.
connections:
  - id: paris-giverny-nomad
    mode: train
    operatorId: sncf
    service: Nomad
    calls: {paris: 0, giverny: 75}
    fareEur: 22
    isPassCovered: true
    reservationEur: 2
    changeAt: [Vernon-Giverny]
    isApproximate: true
  - id: rouen-giverny-nomad
    mode: train
    operatorId: sncf
    service: Nomad
    calls: {rouen: 0, giverny: 65}
    fareEur: 18
    isPassCovered: true
    changeAt: [Vernon-Giverny]
    isApproximate: true
