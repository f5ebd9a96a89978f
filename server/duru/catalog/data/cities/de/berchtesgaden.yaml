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
places:
  - id: konigssee
    name: Königssee
    nameKo: 쾨니히 호수
    kind: nature
    lat: 47.5921
    lng: 12.9877
    visitMinutes: 180
    isExcursion: true
    description: {en: "Silent boats between sheer cliffs", ko: "절벽 사이를 가는 전기 보트"}
  - id: st-bartholomews-church
    name: St Bartholomew's Church
    nameKo: 성 바르톨로메 성당
    kind: church
    lat: 47.5445
    lng: 12.9726
    visitMinutes: 60
    description: {en: "Red onion domes, reached only by boat", ko: "배로만 닿는 붉은 양파 돔"}
  - id: eagles-nest
    name: Eagle's Nest
    nameKo: 켈슈타인하우스
    localName: Kehlsteinhaus
    kind: viewpoint
    lat: 47.61111
    lng: 13.04167
    visitMinutes: 180
    isExcursion: true
    description: {en: "A Nazi-era eyrie, open May to October", ko: "5~10월에 오르는 독수리 둥지"}
  - id: salt-mine
    name: Salt Mine
    nameKo: 베르히테스가덴 소금 광산
    localName: Salzbergwerk
    kind: museum
    lat: 47.63812
    lng: 13.01775
    visitMinutes: 120
    description: {en: "Slides and a raft on an underground lake", ko: "미끄럼틀과 지하 호수 뗏목"}
  - id: royal-palace
    name: Royal Palace
    nameKo: 베르히테스가덴 왕궁
    localName: Königliches Schloss
    kind: palace
    lat: 47.6333
    lng: 13.0031
    visitMinutes: 60
    description: {en: "A priory turned royal summer home", ko: "왕가의 여름 별궁이 된 수도원"}
  - id: braustuberl
    name: Bräustüberl
    nameKo: 브로이슈튀베를
    kind: restaurant
    lat: 47.63413
    lng: 13.00675
    visitMinutes: 75
    description: {en: "The local brewery's tavern", ko: "동네 양조장의 직영 주점"}
  - id: berchtesgadener-handwerkskunst
    name: Berchtesgadener Handwerkskunst
    nameKo: 베르히테스가덴 공예관
    kind: store
    lat: 47.63332
    lng: 13.0023
    visitMinutes: 30
    closedOn: [sun]
    description: {en: "Painted wooden boxes and toys", ko: "채색 나무 상자와 장난감"}
