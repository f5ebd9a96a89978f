id: liege
name: Liège
nameKo: 리에주
localName: Liège
aliases: [Liege, Luik]
country: BE
area: western
lat: 50.644
lng: 5.574
timezone: Europe/Brussels
rank: 350
nights: {min: 0, usual: 1, max: 2}
bestMonths: [5, 6, 7, 8, 9, 12]
suits: [solo, friends]
tastes: [food, nightlife]
scene: river-city
palette: dusk
description:
  en: A swooping white station opens onto a gritty, friendly city. Climb 374 steps, then eat the original waffle.
  ko: 하얀 곡선의 기차역이 반기는 와플의 본고장이에요. 374계단에 오르면 도시가 한눈에 보여요.
activities:
  - {en: Bueren steps, ko: 뷔랑 계단}
  - {en: Liège waffle, ko: 리에주 와플}
  - {en: Sunday market, ko: 일요 시장}
nearby:
  - {name: Spa, nameKo: 스파, lat: 50.4838, lng: 5.8667, travelMinutes: 50}
  - {name: Maastricht, nameKo: 마스트리흐트, lat: 50.849, lng: 5.69, travelMinutes: 33}
passInfo:
  mainStation: Liège-Guillemins
  passes: [eurailGlobal, eurailOneCountry]
  reservations:
    en: Eurostar and TGV need a reservation; Belgian InterCity trains do not.
    ko: 유로스타와 TGV는 예약이 필요하고 벨기에 인터시티는 예약 없이 타요.
connections:
  - id: brussels-frankfurt-ice
    mode: train
    operatorId: db
    service: ICE
    calls: {brussels: 0, liege: 45, cologne: 110, frankfurt: 185}
    fareEur: 60
    isPassCovered: true
    isApproximate: true
  - id: paris-liege-train
    mode: train
    operatorId: eurostar
    calls: {paris: 0, liege: 135}
    fareEur: 75
    isPassCovered: true
    reservationEur: 27
    isApproximate: true
places:
  - id: montagne-de-bueren
    name: Montagne de Bueren
    nameKo: 뷔랑 계단
    kind: viewpoint
    lat: 50.64817
    lng: 5.57733
    visitMinutes: 40
    description: {en: "374 steps in one straight flight", ko: "곧게 뻗은 374계단"}
  - id: liege-guillemins-station
    name: Liège-Guillemins Station
    nameKo: 기유맹역
    kind: landmark
    lat: 50.6244
    lng: 5.5667
    visitMinutes: 20
    description: {en: "Calatrava's wave of steel and glass", ko: "칼라트라바가 지은 물결 역사"}
  - id: grand-curtius
    name: Grand Curtius
    nameKo: 그랑 쿠르티우스
    kind: museum
    lat: 50.6471
    lng: 5.58357
    visitMinutes: 90
    closedOn: [tue]
    description: {en: "Glass and Mosan gold in a red mansion", ko: "붉은 저택의 유리와 금세공"}
  - id: liege-cathedral
    name: Liège Cathedral
    nameKo: 리에주 대성당
    kind: church
    lat: 50.64028
    lng: 5.57167
    visitMinutes: 30
    description: {en: "Known for its marble Lucifer", ko: "대리석 루시퍼 상으로 유명해요"}
  - id: st-bartholomews-church
    name: St Bartholomew's Church
    nameKo: 생바르텔레미 성당
    kind: church
    lat: 50.64778
    lng: 5.58333
    visitMinutes: 20
    description: {en: "A 12th-century brass font on ten oxen", ko: "12세기의 황동 세례반"}
  - id: le-bistrot-den-face
    name: Le Bistrot d'en Face
    kind: restaurant
    lat: 50.64528
    lng: 5.5779
    visitMinutes: 75
    description: {en: "Country cooking behind the market square", ko: "광장 뒤편의 향토 요리"}
  - id: galler
    name: Galler
    nameKo: 갈레
    kind: store
    lat: 50.64219
    lng: 5.57067
    visitMinutes: 20
    description: {en: "Chocolate bars from the local maker", ko: "리에주에서 시작한 초콜릿"}
