id: augsburg
name: Augsburg
nameKo: 아우크스부르크
localName: Augsburg
aliases: [아우구스부르크]
country: DE
area: central
lat: 48.3689
lng: 10.8978
timezone: Europe/Berlin
rank: 250
nights: {min: 0, usual: 1, max: 2}
bestMonths: [5, 6, 9, 12]
suits: [solo, couple, family]
tastes: [history, art]
scene: old-town
palette: sunset
description:
  en: Renaissance bankers built its Golden Hall and the Fuggerei. Rent in that almshouse is still under a euro a year.
  ko: 르네상스 거상 푸거 가문의 도시예요. 500년 된 복지 주택은 지금도 1년 집세가 1유로가 안 돼요.
activities:
  - {en: Fuggerei, ko: 푸거라이}
  - {en: Renaissance fountains, ko: 르네상스 분수}
  - {en: Canal quarter, ko: 운하 골목}
nearby:
  - {name: Munich, nameKo: 뮌헨, lat: 48.1374, lng: 11.5755, travelMinutes: 30}
  - {name: Legoland Deutschland, nameKo: 레고랜드, lat: 48.4244, lng: 10.2997, travelMinutes: 60}
passInfo:
  mainStation: Augsburg Hbf
  passes: [eurailGlobal, germanRail]
  reservations:
    en: ICE and IC seat reservations are optional; regional trains take none.
    ko: ICE와 IC는 좌석 예약이 선택이고 지역 열차는 예약 없이 타요.
connections:
  - id: nuremberg-augsburg-train
    mode: train
    operatorId: db
    service: ICE
    calls: {nuremberg: 0, augsburg: 69}
    fareEur: 28
    isPassCovered: true
    isApproximate: true
  - id: augsburg-fussen-train
    mode: train
    operatorId: brb
    service: RB 77
    calls: {augsburg: 0, fussen: 112}
    fareEur: 27
    isPassCovered: true
    isApproximate: true
places:
  - id: fuggerei
    name: Fuggerei
    nameKo: 푸거라이
    kind: district
    lat: 48.36973
    lng: 10.90385
    visitMinutes: 75
    description: {en: "Social housing in use since 1521", ko: "500년째 사람이 사는 복지 주택"}
  - id: town-hall
    name: Town Hall
    nameKo: 아우크스부르크 시청
    kind: landmark
    lat: 48.3687
    lng: 10.8987
    visitMinutes: 20
    description: {en: "A Renaissance landmark with onion domes", ko: "양파 돔을 인 르네상스 청사"}
  - id: augsburg-cathedral
    name: Augsburg Cathedral
    nameKo: 아우크스부르크 대성당
    kind: church
    lat: 48.37274
    lng: 10.89657
    visitMinutes: 30
    description: {en: "Prophet windows some 900 years old", ko: "900년 된 예언자 색유리 창"}
  - id: st-ulrich-and-st-afra
    name: St Ulrich and St Afra
    nameKo: 성 울리히와 아프라 성당
    kind: church
    lat: 48.3615
    lng: 10.9003
    visitMinutes: 30
    description: {en: "Catholic and Lutheran churches, wall to wall", ko: "가톨릭과 루터 교회가 맞붙은 곳"}
  - id: stadtmarkt
    name: Stadtmarkt
    nameKo: 슈타트마르크트
    kind: market
    lat: 48.3683
    lng: 10.895
    visitMinutes: 45
    closedOn: [sun]
    description: {en: "Lanes of produce and a lunch hall", ko: "먹거리 홀이 있는 상설 시장"}
  - id: riegele-wirtshaus
    name: Riegele Wirtshaus
    nameKo: 리겔레 비르츠하우스
    kind: restaurant
    lat: 48.36762
    lng: 10.88542
    visitMinutes: 75
    description: {en: "A brewery's own inn, next to the station", ko: "역 옆 양조장이 직접 하는 식당"}
