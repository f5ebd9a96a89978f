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
places:
  - id: lake-titisee
    name: Lake Titisee
    nameKo: 티티 호수
    kind: nature
    lat: 47.89333
    lng: 8.14611
    visitMinutes: 120
    description: {en: "Boat trips and a 6 km shore path", ko: "유람선과 6km 호숫가 길"}
  - id: ravenna-gorge
    name: Ravenna Gorge
    nameKo: 라벤나 협곡
    kind: nature
    lat: 47.91972
    lng: 8.085
    visitMinutes: 120
    description: {en: "Waterfalls under a railway viaduct", ko: "철교 아래의 폭포 길"}
  - id: feldberg
    name: Feldberg
    nameKo: 펠트베르크
    kind: viewpoint
    lat: 47.87389
    lng: 8.00391
    visitMinutes: 180
    isExcursion: true
    description: {en: "The Black Forest's highest point", ko: "검은 숲에서 가장 높은 산"}
  - id: hochfirst-tower
    name: Hochfirst Tower
    nameKo: 호흐피르스트 전망탑
    kind: viewpoint
    lat: 47.90111
    lng: 8.18417
    visitMinutes: 120
    description: {en: "A forest climb to the lake view", ko: "숲길 끝의 호수 전망탑"}
  - id: seestrasse
    name: Seestraße
    nameKo: 호수 거리
    kind: shoppingStreet
    lat: 47.9005
    lng: 8.1545
    visitMinutes: 40
    description: {en: "Cuckoo clocks and smoked ham", ko: "뻐꾸기시계와 훈제 햄 가게"}
