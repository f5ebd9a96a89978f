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
