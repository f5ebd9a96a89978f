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
places:
  - id: stone-bridge
    name: Stone Bridge
    nameKo: 슈타이네르네 다리
    kind: landmark
    lat: 49.02178
    lng: 12.09728
    visitMinutes: 30
    description: {en: "Crusaders crossed it in 1147", ko: "십자군도 건넌 12세기 돌다리"}
  - id: regensburg-cathedral
    name: Regensburg Cathedral
    nameKo: 성 페터 대성당
    kind: church
    lat: 49.01946
    lng: 12.0983
    visitMinutes: 45
    description: {en: "Medieval glass and a famous boys' choir", ko: "중세 색유리와 소년 합창단"}
  - id: old-town-hall
    name: Old Town Hall
    nameKo: 구시청사
    localName: Altes Rathaus
    kind: museum
    lat: 49.02034
    lng: 12.09504
    visitMinutes: 60
    description: {en: "The Imperial Diet's hall and dungeon", ko: "제국 의회가 열리던 홀"}
  - id: st-emmeram-palace
    name: St Emmeram Palace
    nameKo: 성 에메람 궁전
    kind: palace
    lat: 49.01528
    lng: 12.09278
    visitMinutes: 90
    description: {en: "Home of the Thurn und Taxis princes", ko: "우편 가문 투른 운트 탁시스의 궁"}
  - id: historische-wurstkuchl
    name: Historische Wurstkuchl
    nameKo: 역사적 소시지 식당
    kind: restaurant
    lat: 49.02091
    lng: 12.09769
    visitMinutes: 40
    description: {en: "Six sausages on kraut beside the Danube", ko: "도나우강 변의 숯불 소시지"}
  - id: dampfnudel-uli
    name: Dampfnudel-Uli
    nameKo: 담프누델 울리
    kind: dessert
    lat: 49.02002
    lng: 12.09611
    visitMinutes: 25
    description: {en: "Steamed dumplings in vanilla sauce", ko: "바닐라 소스를 부은 찐빵"}
  - id: neupfarrplatz
    name: Neupfarrplatz
    nameKo: 노이파르 광장
    kind: shoppingStreet
    lat: 49.0186
    lng: 12.0962
    visitMinutes: 40
    closedOn: [sun]
    description: {en: "The old town's main shopping square", ko: "구시가의 중심 쇼핑 광장"}
