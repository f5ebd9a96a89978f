id: potsdam
name: Potsdam
nameKo: 포츠담
localName: Potsdam
country: DE
area: central
lat: 52.3989
lng: 13.0657
timezone: Europe/Berlin
rank: 150
nights: {min: 0, usual: 1, max: 2}
bestMonths: [5, 6, 7, 8, 9]
suits: [solo, couple, family]
tastes: [history, art, romance]
scene: castle
palette: spring
description:
  en: Prussian kings filled this lake town with palaces. Sanssouci sits on top of its own vineyard terraces.
  ko: 프로이센 왕들이 호숫가에 궁전을 줄지어 세웠어요. 상수시 궁전은 계단식 포도밭 위에 있어요.
activities:
  - {en: Sanssouci, ko: 상수시 궁전}
  - {en: Cecilienhof, ko: 체칠리엔호프}
  - {en: Dutch Quarter, ko: 네덜란드 지구}
nearby:
  - {name: Berlin, nameKo: 베를린, lat: 52.52, lng: 13.405, travelMinutes: 30}
passInfo:
  mainStation: Potsdam Hbf
  passes: [eurailGlobal, germanRail]
  reservations:
    en: Regional trains serve the station and need no reservation.
    ko: 지역 열차가 다니는 역이라 예약 없이 타요.
  benefits:
    en: The pass covers the S-Bahn, but not the U-Bahn, trams or buses.
    ko: 패스로 S반은 탈 수 있고 U반과 트램, 버스는 탈 수 없어요.
connections:
  - id: berlin-potsdam-train
    mode: train
    operatorId: db
    service: RE 1
    calls: {berlin: 0, potsdam: 25}
    fareEur: 5
    isPassCovered: true
    isApproximate: true
