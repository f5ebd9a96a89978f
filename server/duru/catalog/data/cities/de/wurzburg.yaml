id: wurzburg
name: Würzburg
nameKo: 뷔르츠부르크
localName: Würzburg
aliases: [Wuerzburg]
country: DE
area: central
lat: 49.7939
lng: 9.9294
timezone: Europe/Berlin
rank: 150
nights: {min: 0, usual: 1, max: 2}
bestMonths: [5, 6, 9, 10]
suits: [solo, couple]
tastes: [history, art, food]
scene: vineyard
palette: sunset
description:
  en: The Romantic Road starts at a palace with a vast Tiepolo ceiling. At dusk, everyone takes wine onto the bridge.
  ko: 티에폴로 천장화가 있는 궁전에서 로맨틱 가도가 시작돼요. 저녁엔 다리 위에서 와인을 마셔요.
activities:
  - {en: Residence, ko: 레지덴츠}
  - {en: Bridge wine, ko: 다리 위 와인}
  - {en: Marienberg Fortress, ko: 마리엔베르크 요새}
nearby:
  - {name: Rothenburg ob der Tauber, nameKo: 로텐부르크, lat: 49.377, lng: 10.179, travelMinutes: 70}
  - {name: Bamberg, nameKo: 밤베르크, lat: 49.8917, lng: 10.8868, travelMinutes: 55}
passInfo:
  mainStation: Würzburg Hbf
  passes: [eurailGlobal, germanRail]
  reservations:
    en: ICE and IC seat reservations are optional; regional trains take none.
    ko: ICE와 IC는 좌석 예약이 선택이고 지역 열차는 예약 없이 타요.
connections:
  - id: wurzburg-bamberg-train
    mode: train
    operatorId: db
    service: RE
    calls: {wurzburg: 0, bamberg: 55}
    fareEur: 24
    isPassCovered: true
    isApproximate: true
  - id: wurzburg-rothenburg-ob-der-tauber-train
    mode: train
    operatorId: db
    service: RB
    calls: {wurzburg: 0, rothenburg-ob-der-tauber: 68}
    fareEur: 18
    isPassCovered: true
    changeAt: [Steinach (b Rothenburg)]
    isApproximate: true
places:
  - id: wurzburg-residence
    name: Würzburg Residence
    nameKo: 뷔르츠부르크 레지덴츠
    kind: palace
    lat: 49.7928
    lng: 9.93889
    visitMinutes: 120
    description: {en: "Tiepolo's continents over the staircase", ko: "계단 위를 덮은 티에폴로 천장화"}
  - id: old-main-bridge
    name: Old Main Bridge
    nameKo: 알테 마인교
    localName: Alte Mainbrücke
    kind: landmark
    lat: 49.79303
    lng: 9.92619
    visitMinutes: 45
    description: {en: "Stone saints and glasses of Silvaner", ko: "성인상 곁에서 마시는 와인"}
  - id: marienberg-fortress
    name: Marienberg Fortress
    nameKo: 마리엔베르크 요새
    kind: castle
    lat: 49.78977
    lng: 9.92111
    visitMinutes: 90
    description: {en: "Walk up through vines for the view", ko: "포도밭 길로 오르는 요새"}
  - id: wurzburg-cathedral
    name: Würzburg Cathedral
    nameKo: 성 킬리안 대성당
    kind: church
    lat: 49.79338
    lng: 9.9324
    visitMinutes: 30
    description: {en: "Bishops' tombs by Riemenschneider", ko: "주교들의 묘비가 늘어선 성당"}
  - id: alte-mainmuhle
    name: Alte Mainmühle
    nameKo: 알테 마인뮐레
    kind: restaurant
    lat: 49.79334
    lng: 9.927
    visitMinutes: 75
    description: {en: "Franconian food and the bridge's wine hatch", ko: "다리 위 와인을 파는 식당"}
  - id: bratwurststand-knupfing
    name: Bratwurststand Knüpfing
    nameKo: 크뉘핑 소시지
    kind: restaurant
    lat: 49.79434
    lng: 9.92928
    visitMinutes: 15
    closedOn: [sun]
    description: {en: "A folded sausage in a roll, on the market", ko: "반으로 접어 주는 시장 소시지"}
  - id: marktplatz
    name: Marktplatz
    nameKo: 마르크트 광장
    kind: market
    lat: 49.7945
    lng: 9.9294
    visitMinutes: 30
    closedOn: [sun]
    description: {en: "Stalls beside the red-and-white chapel", ko: "붉은 예배당 옆의 장터"}
