id: kandersteg
name: Kandersteg
nameKo: 칸더슈테크
localName: Kandersteg
aliases: [칸더슈텍, 외시넨 호수, Oeschinensee]
country: CH
area: alps
lat: 46.4947
lng: 7.6733
timezone: Europe/Zurich
rank: 250
nights: {min: 0, usual: 1, max: 2}
bestMonths: [6, 7, 8, 9, 10]
suits: [solo, couple, family, friends]
tastes: [nature]
scene: alpine-lake
palette: sunrise
description:
  en: A gondola and a short walk lead to cliff-ringed Lake Oeschinen. Down the valley, the Blausee is clear as glass.
  ko: 곤돌라에서 내려 조금 걸으면 절벽에 둘러싸인 외시넨 호수예요. 투명한 블라우제도 가까워요.
activities:
  - {en: Lake Oeschinen, ko: 외시넨 호수}
  - {en: Blausee, ko: 블라우제}
nearby:
  - {name: Spiez, nameKo: 슈피츠, lat: 46.6884, lng: 7.6822, travelMinutes: 28}
passInfo:
  mainStation: Kandersteg
  passes: [eurailGlobal, swissTravel]
  reservations:
    en: Regional trains serve the station and need no reservation.
    ko: 지역 열차가 다니는 역이라 예약 없이 타요.
connections:
  - id: bern-kandersteg-train
    mode: train
    operatorId: bls
    service: RE 1
    calls: {bern: 0, thun: 19, spiez: 31, kandersteg: 62}
    fareEur: 36
    isPassCovered: true
    isApproximate: true
  - id: kandersteg-zermatt-train
    mode: train
    operatorId: bls
    service: RE 1
    calls: {kandersteg: 0, zermatt: 135}
    fareEur: 68
    isPassCovered: true
    changeAt: [Brig]
    isApproximate: true
places:
  - id: lake-oeschinen
    name: Lake Oeschinen
    nameKo: 외시넨 호수
    kind: nature
    lat: 46.49833
    lng: 7.72694
    visitMinutes: 240
    isExcursion: true
    description: {en: "Rowing boats and a mountain toboggan", ko: "나룻배와 산악 터보건"}
  - id: blausee
    name: Blausee
    nameKo: 블라우제
    kind: nature
    lat: 46.5325
    lng: 7.66472
    visitMinutes: 90
    description: {en: "A tiny blue lake full of trout", ko: "송어가 훤히 보이는 푸른 호수"}
  - id: gemmi-pass
    name: Gemmi Pass
    nameKo: 겜미 고개
    kind: nature
    lat: 46.39778
    lng: 7.61361
    visitMinutes: 300
    isExcursion: true
    description: {en: "An easy high walk from the Sunnbüel lift", ko: "케이블카로 올라 걷는 옛 고갯길"}
  - id: engstligen-falls
    name: Engstligen Falls
    nameKo: 엥스틀리겐 폭포
    kind: nature
    lat: 46.44889
    lng: 7.56194
    visitMinutes: 210
    isExcursion: true
    description: {en: "Two great leaps above Adelboden", ko: "아델보덴의 거대한 2단 폭포"}
