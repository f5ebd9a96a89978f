id: bremen
name: Bremen
nameKo: 브레멘
localName: Bremen
country: DE
area: central
lat: 53.0758
lng: 8.8072
timezone: Europe/Berlin
rank: 150
nights: {min: 0, usual: 1, max: 2}
bestMonths: [5, 6, 7, 9, 12]
suits: [solo, couple, family]
tastes: [history, art]
scene: old-town
palette: noon
description:
  en: The Town Musicians stand beside a 600-year-old town hall. Rub the donkey's legs, then get lost in the Schnoor.
  ko: "600년 된 시청 옆에 브레멘 음악대가 서 있어요. 당나귀 다리를 만지고 슈노어 골목을 걸어요."
activities:
  - {en: Town Musicians, ko: 브레멘 음악대}
  - {en: Schnoor, ko: 슈노어 지구}
  - {en: Böttcherstraße, ko: 뵈트허 거리}
nearby:
  - {name: Bremerhaven, nameKo: 브레머하펜, lat: 53.5361, lng: 8.593, travelMinutes: 35}
  - {name: Hamburg, nameKo: 함부르크, lat: 53.5503, lng: 9.9937, travelMinutes: 55}
passInfo:
  mainStation: Bremen Hbf
  passes: [eurailGlobal, germanRail]
  reservations:
    en: ICE and IC seat reservations are optional; regional trains take none.
    ko: ICE와 IC는 좌석 예약이 선택이고 지역 열차는 예약 없이 타요.
connections:
  - id: berlin-bremen-train
    mode: train
    operatorId: db
    service: ICE
    calls: {berlin: 0, bremen: 170}
    fareEur: 55
    isPassCovered: true
    isApproximate: true
places:
  - id: town-musicians-of-bremen
    name: Town Musicians of Bremen
    nameKo: 브레멘 음악대 동상
    kind: landmark
    lat: 53.0762
    lng: 8.8075
    visitMinutes: 15
    description: {en: "Hold both the donkey's legs and wish", ko: "당나귀 두 다리를 잡고 소원을 빌어요"}
  - id: market-square
    name: Market Square
    nameKo: 마르크트 광장
    localName: Marktplatz
    kind: square
    lat: 53.0756
    lng: 8.80694
    visitMinutes: 30
    description: {en: "The town hall and a Roland from 1404", ko: "시청과 1404년의 롤란트상"}
  - id: schnoor
    name: Schnoor
    nameKo: 슈노어 지구
    kind: district
    lat: 53.0728
    lng: 8.80972
    visitMinutes: 60
    description: {en: "Fishermen's lanes, one person wide", ko: "한 사람 폭의 옛 어부 골목"}
  - id: bremen-cathedral
    name: Bremen Cathedral
    nameKo: 브레멘 대성당
    kind: church
    lat: 53.07548
    lng: 8.80906
    visitMinutes: 30
    description: {en: "Twin towers and a cellar of mummies", ko: "미라가 있는 쌍탑 성당"}
  - id: kunsthalle-bremen
    name: Kunsthalle Bremen
    nameKo: 브레멘 미술관
    kind: gallery
    lat: 53.07278
    lng: 8.81361
    visitMinutes: 90
    closedOn: [mon]
    description: {en: "Monet, and a Nam June Paik installation", ko: "모네와 백남준의 작품"}
  - id: bremer-ratskeller
    name: Bremer Ratskeller
    nameKo: 브레머 라츠켈러
    kind: restaurant
    lat: 53.07605
    lng: 8.80744
    visitMinutes: 75
    description: {en: "German wines under the town hall since 1405", ko: "1405년부터 이어 온 와인 식당"}
  - id: bottcherstrasse
    name: Böttcherstraße
    nameKo: 뵈트허 거리
    kind: shoppingStreet
    lat: 53.075
    lng: 8.80556
    visitMinutes: 40
    description: {en: "Craft shops in Expressionist brick", ko: "표현주의 벽돌 골목의 공방"}
