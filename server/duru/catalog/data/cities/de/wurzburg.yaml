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
