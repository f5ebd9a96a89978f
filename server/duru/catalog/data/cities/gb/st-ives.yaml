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
