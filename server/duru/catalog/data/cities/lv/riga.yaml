id: riga
name: Riga
nameKo: 리가
localName: Rīga
country: LV
area: eastern
lat: 56.9489
lng: 24.1064
timezone: Europe/Riga
rank: 116
nights: {min: 1, usual: 2, max: 3}
bestMonths: [5, 6, 7, 8, 9]
suits: [solo, couple, friends]
tastes: [history, art, nightlife]
scene: old-town
palette: sunset
description:
  en: Whole streets of Art Nouveau stand beside a merchants' old town. The market fills five Zeppelin hangars.
  ko: 상인들의 구시가 옆으로 아르누보 거리가 펼쳐져요. 비행선 격납고는 시장이 되었어요.
activities:
  - {en: Blackheads House, ko: 검은 머리 전당}
  - {en: Art Nouveau, ko: 아르누보 거리}
  - {en: Central Market, ko: 중앙 시장}
nearby:
  - {name: Jūrmala, nameKo: 유르말라, lat: 56.968, lng: 23.7704, travelMinutes: 30}
  - {name: Sigulda, nameKo: 시굴다, lat: 57.1539, lng: 24.8544, travelMinutes: 70}
passInfo:
  mainStation: Rīga
  passes: [eurailGlobal, eurailOneCountry]
  reservations:
    en: Domestic trains need no reservation; the train to Vilnius does.
    ko: 국내선은 예약 없이 타고 빌뉴스행 열차는 예약이 필요해요.
