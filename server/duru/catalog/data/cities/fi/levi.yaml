id: levi
name: Levi
nameKo: 레비
localName: Levi
aliases: [Sirkka, 키틸라]
country: FI
area: northern
lat: 67.805
lng: 24.808
timezone: Europe/Helsinki
rank: 350
nights: {min: 2, usual: 3, max: 4}
bestMonths: [1, 2, 3, 4, 12]
suits: [couple, family, friends]
tastes: [nature, nightlife]
scene: arctic
palette: sunset
description:
  en: Lapland's liveliest ski resort wraps around one round fell. Snow turns the summit trees into sculptures.
  ko: 라플란드에서 가장 활기찬 스키 마을이에요. 정상의 나무들은 눈 조각처럼 얼어붙어요.
activities:
  - {en: Skiing, ko: 스키}
  - {en: Reindeer sleigh, ko: 순록 썰매}
  - {en: Northern lights, ko: 오로라}
nearby:
  - {name: Äkäslompolo, nameKo: 윌래스, lat: 67.604, lng: 24.153, travelMinutes: 50}
connections:
  - id: rovaniemi-levi-bus
    mode: bus
    operatorId: matkahuolto
    calls: {rovaniemi: 0, levi: 140}
    fareEur: 35
    isApproximate: true
  - id: helsinki-levi-flight
    mode: flight
    operatorId: finnair
    calls: {helsinki: 0, levi: 90}
    fareEur: 150
    isApproximate: true
places:
  - id: levi-fell
    name: Levi Fell
    nameKo: 레비산
    kind: ride
    lat: 67.79917
    lng: 24.82139
    visitMinutes: 180
    description: {en: "Gondolas run to the slopes and summit", ko: "곤돌라로 오르는 스키장 정상"}
  - id: pallas-yllastunturi-national-park
    name: Pallas-Yllästunturi National Park
    nameKo: 팔라스 윌래스 국립공원
    kind: nature
    lat: 68.0931
    lng: 24.01989
    visitMinutes: 300
    isExcursion: true
    description: {en: "A chain of round fells and very clean air", ko: "둥근 산이 이어지는 국립공원"}
  - id: aakenustunturi
    name: Aakenustunturi
    nameKo: 아케누스산
    kind: nature
    lat: 67.69167
    lng: 24.46556
    visitMinutes: 240
    isExcursion: true
    description: {en: "A quiet fell hike past a wartime wreck", ko: "한적한 툰드라 언덕 하이킹"}
  - id: yllas
    name: Ylläs
    nameKo: 윌래스산
    kind: ride
    lat: 67.56611
    lng: 24.23306
    visitMinutes: 240
    isExcursion: true
    description: {en: "Finland's longest ski runs", ko: "핀란드에서 가장 긴 슬로프"}
