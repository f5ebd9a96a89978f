id: maastricht
name: Maastricht
nameKo: 마스트리흐트
localName: Maastricht
aliases: [마스트리히트]
country: NL
area: western
lat: 50.849
lng: 5.69
timezone: Europe/Amsterdam
rank: 350
nights: {min: 0, usual: 1, max: 2}
bestMonths: [4, 5, 6, 7, 8, 9, 12]
suits: [solo, couple]
tastes: [food, shopping, history]
scene: river-city
palette: golden
description:
  en: The southernmost Dutch city eats and drinks like Burgundy. One of its Gothic churches is a bookshop.
  ko: 먹고 마시는 데 진심인 네덜란드 최남단 도시예요. 고딕 성당을 고친 서점이 유명해요.
activities:
  - {en: Church bookshop, ko: 도미니카넌 서점}
  - {en: Vrijthof, ko: 프레이트호프 광장}
  - {en: Marl caves, ko: 지하 동굴}
nearby:
  - {name: Valkenburg, nameKo: 팔켄뷔르흐, lat: 50.8652, lng: 5.832, travelMinutes: 12}
  - {name: Liège, nameKo: 리에주, lat: 50.644, lng: 5.574, travelMinutes: 33}
passInfo:
  mainStation: Maastricht
  passes: [eurailGlobal, eurailOneCountry]
  reservations:
    en: Dutch domestic trains take no reservations. The pass's barcode opens the station gates.
    ko: 네덜란드 국내선은 예약 없이 타요. 개찰구는 패스 바코드로 통과해요.
connections:
  - id: liege-maastricht-drielandentrein
    mode: train
    operatorId: sncb
    service: Drielandentrein
    calls: {liege: 0, maastricht: 33}
    fareEur: 8
    isPassCovered: true
    isApproximate: true
  - id: maastricht-cologne-re
    mode: train
    operatorId: db
    service: RE
    calls: {maastricht: 0, cologne: 115}
    fareEur: 25
    isPassCovered: true
    changeAt: [Aachen Hbf]
    isApproximate: true
