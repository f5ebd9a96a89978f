id: titisee
name: Titisee
nameKo: 티티제
localName: Titisee-Neustadt
aliases: [티티 호수, 검은 숲, Black Forest, 슈바르츠발트]
country: DE
area: central
lat: 47.9008
lng: 8.1535
timezone: Europe/Berlin
rank: 350
nights: {min: 0, usual: 1, max: 2}
bestMonths: [5, 6, 7, 8, 9]
suits: [couple, family]
tastes: [nature, villages]
scene: forest
palette: noon
description:
  en: Dark firs ring a glacial lake in the Black Forest. Take a boat out, then order the cherry cake.
  ko: 전나무 숲에 둘러싸인 검은 숲의 호수 마을이에요. 보트를 타고 나서 체리 케이크를 맛봐요.
activities:
  - {en: Lake boating, ko: 호수 보트}
  - {en: Forest trails, ko: 검은 숲 산책}
nearby:
  - {name: Freiburg, nameKo: 프라이부르크, lat: 47.9955, lng: 7.8522, travelMinutes: 40}
  - {name: Schluchsee, nameKo: 슐루흐 호수, lat: 47.8167, lng: 8.1833, travelMinutes: 25}
passInfo:
  mainStation: Titisee
  passes: [eurailGlobal, germanRail]
  reservations:
    en: Regional trains serve the station and need no reservation.
    ko: 지역 열차가 다니는 역이라 예약 없이 타요.
connections:
  - id: freiburg-titisee-train
    mode: train
    operatorId: db
    service: S-Bahn
    calls: {freiburg: 0, titisee: 38}
    fareEur: 7
    isPassCovered: true
    isApproximate: true
