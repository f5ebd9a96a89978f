id: wengen
name: Wengen
nameKo: 벵엔
localName: Wengen
aliases: [벵겐, 웽엔]
country: CH
area: alps
lat: 46.6054
lng: 7.9217
timezone: Europe/Zurich
rank: 150
nights: {min: 0, usual: 2, max: 4}
bestMonths: [1, 2, 6, 7, 8, 9]
suits: [couple, family]
tastes: [villages, nature]
scene: alpine-village
palette: sunset
description:
  en: Only the cog railway reaches this sunny terrace. The church bench looks straight down the Lauterbrunnen valley.
  ko: 톱니 열차로만 닿는 햇살 좋은 산마을이에요. 교회 앞 벤치에서 라우터브루넨 계곡이 내려다보여요.
activities:
  - {en: Männlichen, ko: 멘리헨}
  - {en: Panorama trail, ko: 파노라마 하이킹}
nearby:
  - {name: Lauterbrunnen, nameKo: 라우터브루넨, lat: 46.5935, lng: 7.9091, travelMinutes: 12}
  - {name: Grindelwald, nameKo: 그린델발트, lat: 46.6242, lng: 8.0414, travelMinutes: 60}
passInfo:
  mainStation: Wengen
  passes: [swissTravel]
  reservations:
    en: Trains from Interlaken Ost need no reservation; the Jungfraujoch railway requires one in high season.
    ko: 인터라켄 동역에서 오는 열차는 예약 없이 타요. 융프라우요흐행은 성수기에 예약이 필요해요.
  benefits:
    en: The Swiss Travel Pass is valid as far as Grindelwald and Wengen, with 25% off above them.
    ko: 스위스 트래블 패스는 그린델발트와 벵엔까지 무료이고 그 위로는 25% 할인돼요.
connections:
  - id: lauterbrunnen-wengen-train
    mode: train
    operatorId: jungfrau-railways
    service: Wengernalpbahn
    calls: {lauterbrunnen: 0, wengen: 12}
    fareEur: 8
  - id: interlaken-wengen-train
    mode: train
    operatorId: jungfrau-railways
    calls: {interlaken: 0, wengen: 38}
    fareEur: 16
    changeAt: [Lauterbrunnen]
    isApproximate: true
places:
  - id: mannlichen
    name: Männlichen
    nameKo: 멘리헨
    kind: viewpoint
    lat: 46.61806
    lng: 7.93806
    visitMinutes: 150
    description: {en: "Ride on the cable car's roof", ko: "케이블카 지붕에 올라타는 전망대"}
  - id: kleine-scheidegg
    name: Kleine Scheidegg
    nameKo: 클라이네 샤이덱
    kind: viewpoint
    lat: 46.58472
    lng: 7.96139
    visitMinutes: 90
    description: {en: "End of the gentle Panorama Trail", ko: "완만한 파노라마 길의 도착점"}
  - id: jungfraujoch
    name: Jungfraujoch
    nameKo: 융프라우요흐
    kind: ride
    lat: 46.54778
    lng: 7.98306
    visitMinutes: 330
    bookAhead: true
    isExcursion: true
    description: {en: "The Aletsch Glacier and an ice palace", ko: "알레치 빙하와 얼음 궁전"}
  - id: lauberhorn
    name: Lauberhorn
    nameKo: 라우버호른
    kind: nature
    lat: 46.59247
    lng: 7.94794
    visitMinutes: 150
    description: {en: "Start of the longest World Cup downhill", ko: "가장 긴 월드컵 활강 코스의 출발점"}
