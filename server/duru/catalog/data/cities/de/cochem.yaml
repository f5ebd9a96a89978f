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
