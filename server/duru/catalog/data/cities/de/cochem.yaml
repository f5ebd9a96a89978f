id: cochem
name: Cochem
nameKo: 코헴
localName: Cochem
aliases: [코켐]
country: DE
area: central
lat: 50.1465
lng: 7.1667
timezone: Europe/Berlin
rank: 250
nights: {min: 0, usual: 1, max: 2}
bestMonths: [5, 6, 9, 10]
suits: [couple, family]
tastes: [villages, romance, food]
scene: castle
palette: autumn
description:
  en: A turreted castle tops a hill of vines above the Moselle. Eltz Castle hides in the woods downstream.
  ko: 모젤강 포도밭 언덕 위에 뾰족한 성이 서 있어요. 숲속의 엘츠성도 가까워요.
activities:
  - {en: Reichsburg, ko: 라이히스부르크성}
  - {en: Eltz Castle, ko: 엘츠성}
  - {en: Moselle wine, ko: 모젤 와인}
nearby:
  - {name: Beilstein, nameKo: 바일슈타인, lat: 50.11, lng: 7.2394, travelMinutes: 25}
  - {name: Trier, nameKo: 트리어, lat: 49.7567, lng: 6.6414, travelMinutes: 50}
passInfo:
  mainStation: Cochem (Mosel)
  passes: [eurailGlobal, germanRail]
  reservations:
    en: Regional trains serve the station and need no reservation.
    ko: 지역 열차가 다니는 역이라 예약 없이 타요.
places:
  - id: reichsburg-cochem
    name: Reichsburg Cochem
    nameKo: 라이히스부르크성
    kind: castle
    lat: 50.1422
    lng: 7.16694
    visitMinutes: 90
    description: {en: "Tours and river views from the vine hill", ko: "포도밭 언덕 위의 뾰족탑 성"}
  - id: eltz-castle
    name: Eltz Castle
    nameKo: 엘츠성
    kind: castle
    lat: 50.205
    lng: 7.33667
    visitMinutes: 240
    isExcursion: true
    description: {en: "One family's home for 850 years; not in winter", ko: "숲속에 숨은 850년 된 성, 겨울 휴관"}
  - id: bundesbank-bunker
    name: Bundesbank Bunker
    nameKo: 연방은행 벙커
    kind: museum
    lat: 50.1523
    lng: 7.17514
    visitMinutes: 60
    description: {en: "It hid a secret Cold War currency", ko: "비상 화폐를 숨겼던 냉전 벙커"}
  - id: calmont
    name: Calmont
    nameKo: 칼몬트 포도밭
    kind: nature
    lat: 50.1092
    lng: 7.12611
    visitMinutes: 180
    isExcursion: true
    description: {en: "Very steep vines above a river loop", ko: "강굽이를 굽어보는 가파른 포도밭"}
