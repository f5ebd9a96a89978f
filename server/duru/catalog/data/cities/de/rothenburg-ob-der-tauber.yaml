id: rothenburg-ob-der-tauber
name: Rothenburg ob der Tauber
nameKo: 로텐부르크
localName: Rothenburg ob der Tauber
aliases: [로텐부르크 오프 데어 타우버, 로텐부르그]
country: DE
area: central
lat: 49.377
lng: 10.179
timezone: Europe/Berlin
rank: 101
nights: {min: 0, usual: 1, max: 2}
bestMonths: [5, 6, 9, 10, 12]
suits: [solo, couple, family]
tastes: [villages, history, romance]
scene: old-town
palette: autumn
description:
  en: Half-timbered lanes sit inside a complete medieval wall. The Christmas shops stay open all year.
  ko: 중세 성벽 안에 동화 같은 목조 골목이 그대로 남아 있어요. 크리스마스 상점은 일 년 내내 열어요.
activities:
  - {en: Plönlein, ko: 플뢴라인}
  - {en: Wall walk, ko: 성벽 걷기}
  - {en: Christmas Village, ko: 크리스마스 상점}
nearby:
  - {name: Würzburg, nameKo: 뷔르츠부르크, lat: 49.7939, lng: 9.9294, travelMinutes: 70}
  - {name: Nuremberg, nameKo: 뉘른베르크, lat: 49.4539, lng: 11.0775, travelMinutes: 75}
passInfo:
  mainStation: Rothenburg ob der Tauber
  passes: [eurailGlobal, germanRail]
  reservations:
    en: Regional trains serve the station and need no reservation.
    ko: 지역 열차가 다니는 역이라 예약 없이 타요.
places:
  - id: plonlein
    name: Plönlein
    nameKo: 플뢴라인
    kind: landmark
    lat: 49.37444
    lng: 10.18
    visitMinutes: 15
    description: {en: "The crooked yellow house between two towers", ko: "두 탑 사이의 노란 목조 가옥"}
  - id: town-hall
    name: Town Hall
    nameKo: 시청사
    kind: viewpoint
    lat: 49.37722
    lng: 10.1785
    visitMinutes: 45
    description: {en: "A ladder-steep tower over the market square", ko: "마르크트 광장 위의 아찔한 전망탑"}
  - id: town-walls
    name: Town Walls
    nameKo: 로텐부르크 성벽
    kind: landmark
    lat: 49.3772
    lng: 10.1838
    visitMinutes: 75
    description: {en: "A roofed walkway, free at any hour", ko: "언제든 무료로 걷는 지붕 덮인 성벽"}
  - id: st-jamess-church
    name: St James's Church
    nameKo: 성 야콥 교회
    kind: church
    lat: 49.37791
    lng: 10.17768
    visitMinutes: 30
    description: {en: "Riemenschneider's Holy Blood altar", ko: "리멘슈나이더의 성혈 제단"}
  - id: castle-garden
    name: Castle Garden
    nameKo: 부르크 정원
    localName: Burggarten
    kind: park
    lat: 49.37622
    lng: 10.1742
    visitMinutes: 40
    description: {en: "Look back at the town above the valley", ko: "계곡 위 마을 전경이 보이는 정원"}
  - id: medieval-crime-museum
    name: Medieval Crime Museum
    nameKo: 중세 범죄 박물관
    kind: museum
    lat: 49.37562
    lng: 10.17908
    visitMinutes: 75
    description: {en: "Shame masks and an iron maiden", ko: "수치의 가면과 중세 형벌 도구"}
  - id: markus-tower
    name: Markus Tower
    nameKo: 마르쿠스 탑
    localName: Markusturm
    kind: landmark
    lat: 49.37706
    lng: 10.18309
    visitMinutes: 10
    description: {en: "A clock arch from the first town wall", ko: "첫 성벽에서 남은 시계 아치"}
  - id: spital-bastion
    name: Spital Bastion
    nameKo: 슈피탈 요새
    kind: landmark
    lat: 49.37098
    lng: 10.18124
    visitMinutes: 20
    description: {en: "A figure-of-eight fort with cannon", ko: "대포가 남은 8자 모양 성문"}
  - id: tauber-bridge
    name: Tauber Bridge
    nameKo: 타우버 이중 다리
    kind: landmark
    lat: 49.3727
    lng: 10.1764
    visitMinutes: 45
    description: {en: "A double row of arches down in the valley", ko: "계곡 아래의 2층 아치 다리"}
  - id: altfrankische-weinstube
    name: Altfränkische Weinstube
    nameKo: 알트프렝키셰 바인슈투베
    kind: restaurant
    lat: 49.37872
    lng: 10.17668
    visitMinutes: 75
    description: {en: "Franconian wine in a candlelit house", ko: "촛불 켠 옛집의 프랑켄 와인"}
  - id: goldener-greifen
    name: Goldener Greifen
    nameKo: 골데너 그라이펜
    kind: restaurant
    lat: 49.37663
    lng: 10.17958
    visitMinutes: 75
    description: {en: "Roasts in a medieval mayor's house", ko: "중세 시장의 저택에서 먹는 구이"}
  - id: kathe-wohlfahrt
    name: Käthe Wohlfahrt
    nameKo: 케테 볼파르트
    kind: store
    lat: 49.3767
    lng: 10.1781
    visitMinutes: 45
    description: {en: "A Christmas village, indoors, all year", ko: "일 년 내내 크리스마스인 가게"}
