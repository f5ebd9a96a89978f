id: trento
name: Trento
nameKo: 트렌토
localName: Trento
country: IT
area: alps
lat: 46.0672
lng: 11.1215
timezone: Europe/Rome
rank: 500
nights: {min: 0, usual: 1, max: 2}
bestMonths: [5, 6, 9, 10, 12]
suits: [solo, couple, family]
tastes: [history, nature, food]
scene: castle
palette: sunrise
description:
  en: Frescoed houses lead from the cathedral to the bishops' castle. Mountains close off the end of each street.
  ko: 벽화로 꾸민 집들 너머로 알프스가 솟아 있어요. 산에서 빚은 스파클링 와인이 유명해요.
activities:
  - {en: Buonconsiglio Castle, ko: 부온콘실리오 성}
  - {en: MUSE, ko: 무제 과학관}
  - {en: Sparkling wine, ko: 스파클링 와인}
nearby:
  - {name: Bolzano, nameKo: 볼차노, lat: 46.4983, lng: 11.3548, travelMinutes: 35}
passInfo:
  mainStation: Trento
  passes: [eurailGlobal, eurailOneCountry]
  reservations:
    en: Frecce need a reservation and Brenner Railjets a supplement; regional trains need neither.
    ko: 프레체는 예약이, 브레너 노선 레일젯은 추가 요금이 필요해요. 지역 열차는 그냥 타요.
connections:
  - id: munich-verona-train
    mode: train
    operatorId: oebb
    service: Railjet
    calls: {munich: 0, innsbruck: 104, bressanone: 205, bolzano: 233, trento: 268, verona: 324}
    fareEur: 65
    isPassCovered: true
    reservationEur: 10
    isApproximate: true
  - id: rome-trento-train
    mode: train
    operatorId: trenitalia
    service: Frecciarossa
    calls: {rome: 0, florence: 100, bologna: 142, verona: 200, trento: 255}
    fareEur: 70
    isPassCovered: true
    reservationEur: 13
    isApproximate: true
places:
  - id: buonconsiglio-castle
    name: Buonconsiglio Castle
    nameKo: 부온콘실리오 성
    kind: castle
    lat: 46.07157
    lng: 11.12704
    visitMinutes: 100
    closedOn: [mon]
    description: {en: "The Cycle of the Months in its tower", ko: "탑 속 열두 달 벽화"}
  - id: trento-cathedral
    name: Trento Cathedral
    nameKo: 트렌토 대성당
    kind: church
    lat: 46.0669
    lng: 11.1215
    visitMinutes: 40
    description: {en: "Where the Council of Trent met", ko: "트리엔트 공의회가 열린 곳"}
  - id: muse
    name: MUSE
    nameKo: 무제 과학관
    kind: museum
    lat: 46.06259
    lng: 11.11477
    visitMinutes: 120
    closedOn: [mon]
    description: {en: "Renzo Piano's museum of the Alps", ko: "렌초 피아노가 지은 과학관"}
  - id: neptune-fountain
    name: Neptune Fountain
    nameKo: 넵투누스 분수
    localName: Fontana del Nettuno
    kind: landmark
    lat: 46.0675
    lng: 11.12139
    visitMinutes: 15
    description: {en: "Faces the square's frescoed houses", ko: "벽화 건물이 둘러싼 광장 분수"}
  - id: lake-molveno
    name: Lake Molveno
    nameKo: 몰베노 호수
    kind: nature
    lat: 46.12556
    lng: 10.96111
    visitMinutes: 240
    isExcursion: true
    description: {en: "Swimming below the Brenta Dolomites", ko: "브렌타 산군 아래 맑은 호수"}
