id: flam
name: Flåm
nameKo: 플롬
localName: Flåm
aliases: [Flam, 플람, 송네 피오르]
country: "NO"
area: northern
lat: 60.8628
lng: 7.1137
timezone: Europe/Oslo
rank: 150
nights: {min: 1, usual: 1, max: 2}
bestMonths: [5, 6, 7, 8, 9]
suits: [solo, couple, family]
tastes: [nature, villages]
scene: fjord
palette: noon
description:
  en: A mountain railway drops past waterfalls to the fjord's edge. Silent boats continue into the Nærøyfjord.
  ko: 산악열차가 폭포를 지나 피오르 물가까지 내려와요. 배로 갈아타고 네뢰위 피오르로 들어가요.
activities:
  - {en: Flåm Railway, ko: 플롬 산악열차}
  - {en: Nærøyfjord cruise, ko: 피오르 크루즈}
  - {en: Stegastein, ko: 스테가스테인 전망대}
nearby:
  - {name: Gudvangen, nameKo: 구드방엔, lat: 60.879, lng: 6.84, travelMinutes: 20}
  - {name: Undredal, nameKo: 운드레달, lat: 60.951, lng: 7.104, travelMinutes: 20}
passInfo:
  mainStation: Flåm
  passes: [eurailGlobal, eurailOneCountry]
  reservations:
    en: Reserve the Bergen Line to Myrdal. The Flåm Railway needs its own ticket.
    ko: 뮈르달까지 베르겐선은 예약하세요. 플롬 산악열차는 표를 따로 사야 해요.
  benefits:
    en: Eurail holders get a discount on the Flåm Railway.
    ko: 유레일 패스가 있으면 플롬 산악열차를 할인받아요.
connections:
  - id: oslo-flam-flam-railway
    mode: train
    operatorId: vy
    service: Flåm Railway
    calls: {oslo: 0, flam: 355}
    fareEur: 125
    changeAt: [Myrdal]
    isApproximate: true
  - id: bergen-flam-ferry
    mode: ferry
    operatorId: norled
    calls: {bergen: 0, flam: 325}
    fareEur: 105
    months: [4, 5, 6, 7, 8, 9, 10]
    isApproximate: true
places:
  - id: flam-railway
    name: Flåm Railway
    nameKo: 플롬 산악열차
    kind: ride
    lat: 60.8631
    lng: 7.1144
    visitMinutes: 120
    bookAhead: true
    description: {en: "Climbs 866 m to Myrdal in under an hour", ko: "한 시간에 866m를 오르는 열차"}
  - id: naeroyfjord
    name: Nærøyfjord
    nameKo: 네뢰위 피오르
    kind: ride
    lat: 60.94361
    lng: 6.93139
    visitMinutes: 180
    bookAhead: true
    isExcursion: true
    description: {en: "A cruise through the narrowest arm", ko: "가장 좁은 피오르를 지나는 배"}
  - id: stegastein
    name: Stegastein
    nameKo: 스테가스테인 전망대
    kind: viewpoint
    lat: 60.90833
    lng: 7.2125
    visitMinutes: 90
    description: {en: "A platform 650 m above the fjord", ko: "피오르 위 650m의 전망대"}
  - id: kjosfossen
    name: Kjosfossen
    nameKo: 쇼스 폭포
    kind: nature
    lat: 60.74611
    lng: 7.1375
    visitMinutes: 15
    description: {en: "The train stops here for photographs", ko: "열차가 사진 찍으라고 서는 폭포"}
  - id: undredal-stave-church
    name: Undredal Stave Church
    nameKo: 운드레달 목조 교회
    kind: church
    lat: 60.95088
    lng: 7.10234
    visitMinutes: 60
    description: {en: "A tiny church in a goat cheese village", ko: "염소 치즈 마을의 작은 교회"}
  - id: aegir-brewpub
    name: Ægir BrewPub
    nameKo: 에기르 브루펍
    kind: bar
    lat: 60.8636
    lng: 7.117
    visitMinutes: 60
    description: {en: "Beer round a fire in a Viking-style hall", ko: "바이킹풍 건물의 양조장 펍"}
  - id: mall-of-norway
    name: Mall of Norway
    nameKo: 몰 오브 노르웨이
    kind: store
    lat: 60.8629
    lng: 7.1152
    visitMinutes: 30
    description: {en: "Knitwear and souvenirs by the station", ko: "역 앞의 니트와 기념품 매장"}
