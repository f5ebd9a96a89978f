id: goslar
name: Goslar
nameKo: 고슬라어
localName: Goslar
aliases: [고슬라]
country: DE
area: central
lat: 51.906
lng: 10.429
timezone: Europe/Berlin
rank: 350
nights: {min: 0, usual: 1, max: 2}
bestMonths: [5, 6, 9, 12]
suits: [solo, couple, family]
tastes: [history, villages]
scene: old-town
palette: dusk
description:
  en: A thousand years of mining built this slate-roofed imperial town. Ride a miners' train into the Rammelsberg.
  ko: 천 년 광산이 키운 황제의 도시예요. 광부 열차를 타고 람멜스베르크 갱도로 들어가요.
activities:
  - {en: Imperial Palace, ko: 황제 궁전}
  - {en: Rammelsberg mine, ko: 람멜스베르크 광산}
nearby:
  - {name: Wernigerode, nameKo: 베르니게로데, lat: 51.8333, lng: 10.7847, travelMinutes: 35}
passInfo:
  mainStation: Goslar
  passes: [eurailGlobal, germanRail]
  reservations:
    en: Regional trains serve the station and need no reservation.
    ko: 지역 열차가 다니는 역이라 예약 없이 타요.
connections:
  - id: goslar-wernigerode-train
    mode: train
    operatorId: db
    service: RE
    calls: {goslar: 0, wernigerode: 35}
    fareEur: 12
    isPassCovered: true
    isApproximate: true
places:
  - id: imperial-palace
    name: Imperial Palace
    nameKo: 황제 궁전
    kind: palace
    lat: 51.9028
    lng: 10.4258
    visitMinutes: 60
    closedOn: [mon]
    description: {en: "An 11th-century hall with huge murals", ko: "벽화로 덮인 11세기 궁전"}
  - id: rammelsberg-mine
    name: Rammelsberg Mine
    nameKo: 람멜스베르크 광산
    kind: museum
    lat: 51.89009
    lng: 10.41926
    visitMinutes: 180
    description: {en: "Underground water wheels and a mine train", ko: "지하 물레방아와 광부 열차"}
  - id: tin-figure-museum
    name: Tin Figure Museum
    nameKo: 주석 인형 박물관
    kind: museum
    lat: 51.90447
    lng: 10.42897
    visitMinutes: 45
    closedOn: [mon]
    description: {en: "History in miniature, in an old mill", ko: "옛 방앗간의 미니어처 역사"}
  - id: goslar-museum
    name: Goslar Museum
    nameKo: 고슬라어 박물관
    kind: museum
    lat: 51.90448
    lng: 10.42971
    visitMinutes: 60
    closedOn: [mon]
    description: {en: "The bronze Krodo Altar", ko: "청동 크로도 제단이 있는 곳"}
  - id: marktplatz
    name: Marktplatz
    nameKo: 마르크트 광장
    kind: foodStreet
    lat: 51.9061
    lng: 10.429
    visitMinutes: 60
    description: {en: "Inns and cafés round the eagle fountain", ko: "독수리 분수를 둘러싼 식당과 카페"}
