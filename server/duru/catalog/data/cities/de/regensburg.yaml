id: regensburg
name: Regensburg
nameKo: 레겐스부르크
localName: Regensburg
country: DE
area: central
lat: 49.0195
lng: 12.0975
timezone: Europe/Berlin
rank: 150
nights: {min: 0, usual: 1, max: 2}
bestMonths: [5, 6, 7, 9, 12]
suits: [solo, couple]
tastes: [history, food]
scene: river-city
palette: sunrise
description:
  en: A 12th-century stone bridge leads into an unbombed medieval city. The sausage kitchen beside it is centuries old.
  ko: "12세기 돌다리를 건너면 중세 도시가 온전히 남아 있어요. 다리 옆 소시지 집도 수백 년 됐어요."
activities:
  - {en: Stone Bridge, ko: 슈타이네르네 다리}
  - {en: Cathedral, ko: 성 페터 대성당}
  - {en: Sausage kitchen, ko: 소시지 식당}
nearby:
  - {name: Walhalla, nameKo: 발할라 신전, lat: 49.0314, lng: 12.2242, travelMinutes: 30}
  - {name: Weltenburg Abbey, nameKo: 벨텐부르크 수도원, lat: 48.8992, lng: 11.8204, travelMinutes: 90}
passInfo:
  mainStation: Regensburg Hbf
  passes: [eurailGlobal, germanRail]
  reservations:
    en: ICE and IC seat reservations are optional; regional trains take none.
    ko: ICE와 IC는 좌석 예약이 선택이고 지역 열차는 예약 없이 타요.
connections:
  - id: munich-regensburg-train
    mode: train
    operatorId: db
    service: RE
    calls: {munich: 0, regensburg: 85}
    fareEur: 32
    isPassCovered: true
    isApproximate: true
