id: ferrara
name: Ferrara
nameKo: 페라라
localName: Ferrara
country: IT
area: southern
lat: 44.837
lng: 11.62
timezone: Europe/Rome
rank: 350
nights: {min: 0, usual: 1, max: 2}
bestMonths: [4, 5, 6, 9, 10]
suits: [solo, couple]
tastes: [history, art]
scene: castle
palette: autumn
description:
  en: A moated brick castle stands in the middle of a city of bicycles. The Este dukes planned its broad streets.
  ko: 해자에 둘러싸인 성이 도심 한가운데 있어요. 르네상스 거리를 자전거로 돌아봐요.
activities:
  - {en: Este Castle, ko: 에스텐세 성}
  - {en: Wall cycling, ko: 성벽 자전거}
  - {en: Pumpkin pasta, ko: 호박 파스타}
nearby:
  - {name: Bologna, nameKo: 볼로냐, lat: 44.4938, lng: 11.343, travelMinutes: 30}
passInfo:
  mainStation: Ferrara
  passes: [eurailGlobal, eurailOneCountry]
  reservations:
    en: Frecce and Intercity trains need a reservation; regional trains do not.
    ko: 프레체와 인터시티는 예약이 필요하고 지역 열차는 예약 없이 타요.
places:
  - id: este-castle
    name: Este Castle
    nameKo: 에스텐세 성
    kind: castle
    lat: 44.83763
    lng: 11.61943
    visitMinutes: 90
    closedOn: [tue]
    description: {en: "Dungeons, painted ceilings and a moat", ko: "해자와 지하 감옥이 있는 성"}
  - id: ferrara-cathedral
    name: Ferrara Cathedral
    nameKo: 페라라 대성당
    kind: church
    lat: 44.83577
    lng: 11.61974
    visitMinutes: 30
    description: {en: "A triple marble front with shops down its side", ko: "옆구리에 상점이 붙은 대성당"}
  - id: palazzo-dei-diamanti
    name: Palazzo dei Diamanti
    nameKo: 디아만티 궁전
    kind: gallery
    lat: 44.84162
    lng: 11.62106
    visitMinutes: 90
    description: {en: "Clad in 8,500 pointed marble blocks", ko: "다이아몬드 모양 돌로 덮은 궁전"}
  - id: palazzo-schifanoia
    name: Palazzo Schifanoia
    nameKo: 스키파노이아 궁전
    kind: palace
    lat: 44.83047
    lng: 11.62896
    visitMinutes: 50
    closedOn: [mon]
    description: {en: "Frescoes of the months and zodiac", ko: "열두 달과 별자리 벽화"}
  - id: al-brindisi
    name: Al Brindisi
    kind: bar
    lat: 44.83585
    lng: 11.62045
    visitMinutes: 45
    description: {en: "A wine bar recorded since 1435", ko: "1435년부터 기록된 주점"}
  - id: trattoria-da-noemi
    name: Trattoria da Noemi
    kind: restaurant
    lat: 44.83315
    lng: 11.619
    visitMinutes: 75
    description: {en: "Pumpkin cappellacci", ko: "호박을 채운 카펠라치"}
  - id: via-san-romano
    name: Via San Romano
    nameKo: 산 로마노 거리
    kind: shoppingStreet
    lat: 44.83402
    lng: 11.61926
    visitMinutes: 30
    description: {en: "A porticoed lane leading to the cathedral", ko: "대성당으로 이어지는 회랑 상점가"}
