id: bonn
name: Bonn
nameKo: 본
localName: Bonn
country: DE
area: central
lat: 50.7353
lng: 7.1022
timezone: Europe/Berlin
rank: 250
nights: {min: 0, usual: 1, max: 2}
bestMonths: [4, 5, 6, 9]
suits: [solo, couple]
tastes: [history, art]
scene: river-city
palette: spring
description:
  en: Beethoven's birthplace was West Germany's capital. In April, cherry blossom roofs over the old town's streets.
  ko: 베토벤의 고향이자 옛 서독의 수도예요. 4월이면 구시가 골목이 겹벚꽃 터널로 변해요.
activities:
  - {en: Beethoven House, ko: 베토벤 하우스}
  - {en: Cherry blossom, ko: 벚꽃 거리}
  - {en: Museum Mile, ko: 박물관 거리}
nearby:
  - {name: Königswinter, nameKo: 쾨니히스빈터, lat: 50.6773, lng: 7.1925, travelMinutes: 25}
  - {name: Cologne, nameKo: 쾰른, lat: 50.9384, lng: 6.9599, travelMinutes: 25}
passInfo:
  mainStation: Bonn Hbf
  passes: [eurailGlobal, germanRail]
  reservations:
    en: ICE and IC seat reservations are optional; regional trains take none.
    ko: ICE와 IC는 좌석 예약이 선택이고 지역 열차는 예약 없이 타요.
connections:
  - id: dusseldorf-bonn-train
    mode: train
    operatorId: db
    service: RE
    calls: {dusseldorf: 0, cologne: 30, bonn: 58}
    fareEur: 19
    isPassCovered: true
    isApproximate: true
  - id: bonn-frankfurt-train
    mode: train
    operatorId: db
    service: ICE
    calls: {bonn: 0, koblenz: 33, mainz: 85, frankfurt: 120}
    fareEur: 40
    isPassCovered: true
    isApproximate: true
