id: cobh
name: Cobh
nameKo: 코브
localName: Cobh
country: IE
area: western
lat: 51.8505
lng: -8.2945
timezone: Europe/Dublin
rank: 500
nights: {min: 0, usual: 1, max: 1}
bestMonths: [5, 6, 7, 8, 9]
suits: [solo, couple, family]
tastes: [history, villages]
scene: harbour
palette: sunrise
description:
  en: Bright houses step downhill below a soaring spire. This was the Titanic's last port of call.
  ko: 대성당 아래로 색색의 집이 계단처럼 늘어서 있어요. 타이태닉호의 마지막 기항지예요.
activities:
  - {en: Deck of Cards, ko: 카드 집 거리}
  - {en: Titanic story, ko: 타이태닉 전시}
nearby:
  - {name: Cork, nameKo: 코크, lat: 51.8985, lng: -8.474, travelMinutes: 25}
connections:
  - id: cork-cobh-commuter
    mode: train
    operatorId: irish-rail
    service: Commuter
    calls: {cork: 0, cobh: 25}
    fareEur: 3
    isPassCovered: true
    isApproximate: true
places:
  - id: st-colmans-cathedral
    name: St Colman's Cathedral
    nameKo: 세인트 콜먼 대성당
    kind: church
    lat: 51.85143
    lng: -8.2935
    visitMinutes: 40
    description: {en: "A 49-bell carillon above the painted houses", ko: "색색의 집 위에 솟은 성당"}
  - id: cobh-heritage-centre
    name: Cobh Heritage Centre
    nameKo: 코브 헤리티지 센터
    kind: museum
    lat: 51.84888
    lng: -8.29907
    visitMinutes: 60
    description: {en: "Emigrant stories in the old station", ko: "옛 역에서 듣는 이민의 역사"}
  - id: spike-island
    name: Spike Island
    nameKo: 스파이크섬
    kind: castle
    lat: 51.835
    lng: -8.285
    visitMinutes: 210
    bookAhead: true
    isExcursion: true
    description: {en: "A fortress prison reached by ferry", ko: "배로 가는 요새 감옥"}
  - id: fota-wildlife-park
    name: Fota Wildlife Park
    nameKo: 포타 야생 공원
    kind: park
    lat: 51.88959
    lng: -8.31128
    visitMinutes: 150
    description: {en: "Giraffes and cheetahs beside the railway", ko: "기린과 치타가 사는 섬 공원"}
