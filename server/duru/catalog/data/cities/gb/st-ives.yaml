id: st-ives
name: St Ives
nameKo: 세인트아이브스
localName: St Ives
aliases: [콘월, Cornwall]
country: GB
area: western
lat: 50.213
lng: -5.48
timezone: Europe/London
rank: 350
nights: {min: 1, usual: 2, max: 4}
bestMonths: [5, 6, 7, 8, 9]
suits: [couple, family]
tastes: [beach, art, villages]
scene: beach
palette: golden
description:
  en: Clear Atlantic light drew painters to this Cornish harbour. There is a beach at the end of most lanes.
  ko: 맑은 빛에 반한 화가들이 모여든 콘월의 어촌이에요. 골목 끝마다 해변이 나와요.
activities:
  - {en: Tate St Ives, ko: 테이트 미술관}
  - {en: Porthmeor beach, ko: 포스미어 해변}
  - {en: Minack Theatre, ko: 미낙 극장}
nearby:
  - {name: St Michael's Mount, nameKo: 세인트 마이클스 마운트, lat: 50.1169, lng: -5.478, travelMinutes: 35}
  - {name: Land's End, nameKo: 랜즈 엔드, lat: 50.0677, lng: -5.7152, travelMinutes: 45}
passInfo:
  mainStation: St Ives
  passes: [eurailGlobal, britRail]
  reservations:
    en: Daytime trains need no reservation; where seats can be reserved, it is free at a station.
    ko: 주간 열차는 예약 없이 타요. 지정석이 있는 열차는 역에서 무료로 예약할 수 있어요.
connections:
  - id: london-st-ives-gwr
    mode: train
    operatorId: national-rail
    service: GWR
    calls: {london: 0, st-ives: 330}
    fareEur: 90
    isPassCovered: true
    changeAt: [St Erth]
    isApproximate: true
places:
  - id: tate-st-ives
    name: Tate St Ives
    nameKo: 테이트 세인트아이브스
    kind: gallery
    lat: 50.21472
    lng: -5.48472
    visitMinutes: 90
    description: {en: "Modern art facing Porthmeor's surf", ko: "파도를 마주한 현대 미술관"}
  - id: st-michaels-mount
    name: St Michael's Mount
    nameKo: 세인트 마이클스 마운트
    kind: castle
    lat: 50.11694
    lng: -5.47797
    visitMinutes: 210
    bookAhead: true
    isExcursion: true
    description: {en: "A castle island with a tidal causeway", ko: "썰물에 걸어가는 성의 섬"}
  - id: leach-pottery
    name: Leach Pottery
    nameKo: 리치 도예 공방
    kind: museum
    lat: 50.20664
    lng: -5.49342
    visitMinutes: 45
    description: {en: "The studio that joined East and West", ko: "동서양 도예가 만난 가마"}
  - id: lands-end
    name: Land's End
    nameKo: 랜즈 엔드
    kind: viewpoint
    lat: 50.0677
    lng: -5.71522
    visitMinutes: 180
    isExcursion: true
    description: {en: "Granite cliffs at England's western tip", ko: "잉글랜드 서쪽 끝의 절벽"}
  - id: godrevy
    name: Godrevy
    nameKo: 고드레비
    kind: nature
    lat: 50.23828
    lng: -5.39373
    visitMinutes: 120
    description: {en: "Seals, and Virginia Woolf's lighthouse", ko: "물범과 소설 등대로의 그 등대"}
  - id: porthminster-beach-cafe
    name: Porthminster Beach Café
    nameKo: 포스민스터 비치 카페
    kind: restaurant
    lat: 50.20815
    lng: -5.47555
    visitMinutes: 75
    description: {en: "Seafood right on the sand", ko: "모래밭 바로 앞의 해산물"}
  - id: fore-street
    name: Fore Street
    nameKo: 포어 스트리트
    kind: shoppingStreet
    lat: 50.2143
    lng: -5.4799
    visitMinutes: 30
    description: {en: "Pasties, fudge and little galleries", ko: "패스티와 퍼지, 작은 갤러리"}
