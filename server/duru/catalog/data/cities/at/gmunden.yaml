id: gmunden
name: Gmunden
nameKo: 그문덴
localName: Gmunden
country: AT
area: alps
lat: 47.9181
lng: 13.7994
timezone: Europe/Vienna
rank: 350
nights: {min: 0, usual: 1, max: 2}
bestMonths: [5, 6, 7, 8, 9]
suits: [couple, family]
tastes: [romance, nature]
scene: alpine-lake
palette: dusk
description:
  en: A long wooden bridge leads to a white castle in the Traunsee. Green-striped pottery has been made here for ages.
  ko: 긴 나무다리 끝, 트라운 호수 위에 하얀 성이 떠 있어요. 초록 줄무늬 도자기로도 유명해요.
activities:
  - {en: Schloss Ort, ko: 오르트성}
  - {en: Grünberg cable car, ko: 그륀베르크 케이블카}
nearby:
  - {name: Traunkirchen, nameKo: 트라운키르헨, lat: 47.845, lng: 13.79, travelMinutes: 20}
  - {name: Bad Ischl, nameKo: 바트이슐, lat: 47.7117, lng: 13.6231, travelMinutes: 40}
passInfo:
  mainStation: Gmunden
  passes: [eurailGlobal, eurailOneCountry]
  reservations:
    en: Regional trains serve the station and need no reservation.
    ko: 지역 열차가 다니는 역이라 예약 없이 타요.
connections:
  - id: gmunden-hallstatt-train
    mode: train
    operatorId: oebb
    service: REX
    calls: {gmunden: 0, bad-ischl: 40, hallstatt: 80}
    fareEur: 15
    isPassCovered: true
    isApproximate: true
  - id: salzburg-gmunden-train
    mode: train
    operatorId: oebb
    service: REX
    calls: {salzburg: 0, gmunden: 70}
    fareEur: 20
    isPassCovered: true
    changeAt: [Attnang-Puchheim]
    isApproximate: true
  - id: linz-gmunden-train
    mode: train
    operatorId: oebb
    service: REX
    calls: {linz: 0, gmunden: 55}
    fareEur: 16
    isPassCovered: true
    changeAt: [Attnang-Puchheim]
    isApproximate: true
  - id: vienna-bad-ischl-train
    mode: train
    operatorId: oebb
    service: IC
    calls: {vienna: 0, gmunden: 140, bad-ischl: 180}
    fareEur: 48
    isPassCovered: true
    changeAt: [Attnang-Puchheim]
    isApproximate: true
places:
  - id: schloss-ort
    name: Schloss Ort
    nameKo: 오르트성
    kind: castle
    lat: 47.91153
    lng: 13.79233
    visitMinutes: 45
    description: {en: "An island castle at the end of a bridge", ko: "나무다리 끝의 호수 위 성"}
  - id: traunsee
    name: Traunsee
    nameKo: 트라운 호수
    kind: nature
    lat: 47.86667
    lng: 13.8
    visitMinutes: 120
    description: {en: "Cruises on Austria's deepest lake", ko: "오스트리아에서 가장 깊은 호수"}
  - id: laudachsee
    name: Laudachsee
    nameKo: 라우다흐 호수
    kind: nature
    lat: 47.87889
    lng: 13.85278
    visitMinutes: 180
    isExcursion: true
    description: {en: "Walk there from the Grünberg cable car", ko: "케이블카에서 걸어가는 산정 호수"}
  - id: gmundnerberg
    name: Gmundnerberg
    nameKo: 그문트너베르크
    kind: viewpoint
    lat: 47.90571
    lng: 13.73436
    visitMinutes: 45
    description: {en: "The lake and the Traunstein together", ko: "호수와 바위산이 함께 보이는 언덕"}
