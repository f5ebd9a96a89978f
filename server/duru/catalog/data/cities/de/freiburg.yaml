id: freiburg
name: Freiburg
nameKo: 프라이부르크
localName: Freiburg im Breisgau
country: DE
area: central
lat: 47.9955
lng: 7.8522
timezone: Europe/Berlin
rank: 150
nights: {min: 0, usual: 1, max: 3}
bestMonths: [5, 6, 7, 9, 10]
suits: [solo, couple, family]
tastes: [nature, history, food]
scene: cathedral
palette: golden
description:
  en: Little water channels run down the streets of this sunny university town. The Black Forest starts at its edge.
  ko: 골목마다 작은 물길이 흐르는 햇살 좋은 대학 도시예요. 도시 끝에서 검은 숲이 시작돼요.
activities:
  - {en: Minster market, ko: 대성당 시장}
  - {en: Schlossberg, ko: 슐로스베르크}
  - {en: Black Forest, ko: 검은 숲}
nearby:
  - {name: Titisee, nameKo: 티티제, lat: 47.9008, lng: 8.1535, travelMinutes: 40}
  - {name: Europa-Park, nameKo: 유로파파크, lat: 48.2683, lng: 7.7208, travelMinutes: 50}
  - {name: Colmar, nameKo: 콜마르, lat: 48.0808, lng: 7.3558, travelMinutes: 80}
passInfo:
  mainStation: Freiburg (Breisgau) Hbf
  passes: [eurailGlobal, germanRail]
  reservations:
    en: ICE and IC seat reservations are optional; regional trains take none.
    ko: ICE와 IC는 좌석 예약이 선택이고 지역 열차는 예약 없이 타요.
connections:
  - id: freiburg-strasbourg-train
    mode: train
    operatorId: db
    service: RE
    calls: {freiburg: 0, strasbourg: 80}
    fareEur: 20
    isPassCovered: true
    changeAt: [Offenburg]
    isApproximate: true
places:
  - id: freiburg-minster
    name: Freiburg Minster
    nameKo: 프라이부르크 대성당
    kind: church
    lat: 47.99556
    lng: 7.85222
    visitMinutes: 45
    description: {en: "An openwork spire finished around 1330", ko: "속이 비치는 고딕 첨탑"}
  - id: schlossberg
    name: Schlossberg
    nameKo: 슐로스베르크
    kind: viewpoint
    lat: 47.99417
    lng: 7.85944
    visitMinutes: 75
    description: {en: "Sunset over the roofs and vineyards", ko: "구시가 너머로 노을 지는 언덕"}
  - id: augustiner-museum
    name: Augustiner Museum
    nameKo: 아우구스티너 박물관
    kind: museum
    lat: 47.99389
    lng: 7.8525
    visitMinutes: 90
    closedOn: [mon]
    description: {en: "The minster's original gargoyles", ko: "대성당 조각 원본을 모은 곳"}
  - id: martinstor
    name: Martinstor
    nameKo: 마르틴 문
    kind: landmark
    lat: 47.99361
    lng: 7.84889
    visitMinutes: 10
    description: {en: "Trams pass under the medieval gate", ko: "트램이 지나는 중세 성문"}
  - id: historical-merchants-hall
    name: Historical Merchants' Hall
    nameKo: 옛 상인 회관
    localName: Historisches Kaufhaus
    kind: landmark
    lat: 47.995
    lng: 7.85267
    visitMinutes: 10
    description: {en: "Oxblood red, with tiled turrets", ko: "광장의 새빨간 16세기 건물"}
  - id: hausbrauerei-feierling
    name: Hausbrauerei Feierling
    nameKo: 파이얼링 양조장
    kind: bar
    lat: 47.9933
    lng: 7.8525
    visitMinutes: 60
    description: {en: "Cloudy beer under chestnut trees", ko: "밤나무 아래에서 마시는 수제 맥주"}
  - id: munstermarkt
    name: Münstermarkt
    nameKo: 대성당 시장
    kind: market
    lat: 47.9959
    lng: 7.8525
    visitMinutes: 45
    closedOn: [sun]
    description: {en: "Morning stalls and long red sausages", ko: "긴 소시지가 명물인 아침 시장"}
