id: berchtesgaden
name: Berchtesgaden
nameKo: 베르히테스가덴
localName: Berchtesgaden
aliases: [쾨니히제, Königssee]
country: DE
area: alps
lat: 47.6318
lng: 13.0022
timezone: Europe/Berlin
rank: 150
nights: {min: 0, usual: 1, max: 3}
bestMonths: [6, 7, 8, 9, 10]
suits: [solo, couple, family, friends]
tastes: [nature, history]
scene: alpine-lake
palette: autumn
description:
  en: Electric boats glide between the cliffs of the Königssee. Halfway, the boatman plays a trumpet to the echo.
  ko: 절벽 사이 쾨니히 호수를 전기 보트로 건너요. 뱃사공의 트럼펫 소리가 메아리로 돌아와요.
activities:
  - {en: Königssee, ko: 쾨니히 호수}
  - {en: Eagle's Nest, ko: 켈슈타인하우스}
  - {en: Salt mine, ko: 소금 광산}
nearby:
  - {name: Salzburg, nameKo: 잘츠부르크, lat: 47.8, lng: 13.0445, travelMinutes: 50}
  - {name: Ramsau, nameKo: 람사우, lat: 47.6075, lng: 12.895, travelMinutes: 20}
passInfo:
  mainStation: Berchtesgaden Hbf
  passes: [eurailGlobal, germanRail]
  reservations:
    en: Regional trains serve the station and need no reservation.
    ko: 지역 열차가 다니는 역이라 예약 없이 타요.
connections:
  - id: munich-berchtesgaden-train
    mode: train
    operatorId: brb
    service: RE 5
    calls: {munich: 0, berchtesgaden: 155}
    fareEur: 38
    isPassCovered: true
    changeAt: [Freilassing]
    isApproximate: true
  - id: salzburg-berchtesgaden-bus
    mode: bus
    operatorId: rvo
    service: "840"
    calls: {salzburg: 0, berchtesgaden: 49}
    fareEur: 7
    isApproximate: true
