id: tubingen
name: Tübingen
nameKo: 튀빙겐
localName: Tübingen
aliases: [Tuebingen]
country: DE
area: central
lat: 48.5203
lng: 9.0536
timezone: Europe/Berlin
rank: 250
nights: {min: 0, usual: 1, max: 2}
bestMonths: [5, 6, 7, 9]
suits: [solo, couple]
tastes: [history, romance]
scene: canal
palette: spring
description:
  en: Students punt past the painted houses on the Neckar. Hermann Hesse once sold books on the square.
  ko: 네카어강 변 색색의 집 앞으로 학생들이 나룻배를 저어요. 헤세가 일하던 서점도 남아 있어요.
activities:
  - {en: Punting, ko: 나룻배 타기}
  - {en: Neckar front, ko: 네카어 강변}
  - {en: Hohenzollern Castle, ko: 호엔촐레른성}
nearby:
  - {name: Hohenzollern Castle, nameKo: 호엔촐레른성, lat: 48.3236, lng: 8.9674, travelMinutes: 60}
  - {name: Metzingen, nameKo: 메칭겐 아웃렛, lat: 48.5367, lng: 9.2858, travelMinutes: 20}
passInfo:
  mainStation: Tübingen Hbf
  passes: [eurailGlobal, germanRail]
  reservations:
    en: Regional trains serve the station and need no reservation.
    ko: 지역 열차가 다니는 역이라 예약 없이 타요.
connections:
  - id: stuttgart-tubingen-train
    mode: train
    operatorId: db
    service: RE
    calls: {stuttgart: 0, tubingen: 50}
    fareEur: 14
    isPassCovered: true
    isApproximate: true
places:
  - id: holderlin-tower
    name: Hölderlin Tower
    nameKo: 횔덜린 탑
    localName: Hölderlinturm
    kind: landmark
    lat: 48.51934
    lng: 9.05573
    visitMinutes: 30
    description: {en: "The yellow tower on the Neckar front", ko: "네카어강 변의 노란 시인의 탑"}
  - id: hohentubingen-castle
    name: Hohentübingen Castle
    nameKo: 호엔튀빙겐성
    kind: castle
    lat: 48.5194
    lng: 9.05056
    visitMinutes: 90
    description: {en: "Ice Age ivory figures and a town view", ko: "빙하기 조각상이 있는 언덕 성"}
  - id: collegiate-church
    name: Collegiate Church
    nameKo: 슈티프츠 교회
    kind: church
    lat: 48.52
    lng: 9.05611
    visitMinutes: 30
    description: {en: "Ducal tombs and a tower to climb", ko: "공작들의 묘와 전망탑"}
  - id: hohenzollern-castle
    name: Hohenzollern Castle
    nameKo: 호엔촐레른성
    kind: castle
    lat: 48.32356
    lng: 8.9674
    visitMinutes: 240
    isExcursion: true
    description: {en: "The Prussian dynasty's mountaintop seat", ko: "산꼭대기에 솟은 프로이센 왕가의 성"}
  - id: bebenhausen-abbey
    name: Bebenhausen Abbey
    nameKo: 베벤하우젠 수도원
    kind: church
    lat: 48.56137
    lng: 9.06072
    visitMinutes: 90
    description: {en: "A Cistercian village in the forest", ko: "숲속의 시토회 수도원"}
  - id: neckarmuller
    name: Neckarmüller
    nameKo: 네카어뮐러
    kind: restaurant
    lat: 48.5196
    lng: 9.0587
    visitMinutes: 75
    description: {en: "House beer in a riverside garden", ko: "강변 정원의 수제 맥주"}
  - id: marktplatz
    name: Marktplatz
    nameKo: 마르크트 광장 시장
    kind: market
    lat: 48.5203
    lng: 9.0535
    visitMinutes: 30
    closedOn: [tue, thu, sat, sun]
    description: {en: "Stalls before the painted town hall", ko: "벽화 시청 앞에 서는 장"}
