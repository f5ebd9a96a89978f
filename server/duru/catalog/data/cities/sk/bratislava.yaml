id: bratislava
name: Bratislava
nameKo: 브라티슬라바
localName: Bratislava
country: SK
area: central
lat: 48.1439
lng: 17.1097
timezone: Europe/Bratislava
rank: 97
nights: {min: 0, usual: 1, max: 2}
bestMonths: [4, 5, 6, 9, 10, 12]
suits: [solo, couple, friends]
tastes: [history, food, nightlife]
scene: castle
palette: noon
description:
  en: A square white castle stands over the Danube and a compact old town. It fits neatly between Vienna and Budapest.
  ko: 도나우강 언덕의 하얀 성과 아담한 구시가가 있어요. 빈과 부다페스트 사이에 들르기 좋아요.
activities:
  - {en: Bratislava Castle, ko: 브라티슬라바성}
  - {en: Blue Church, ko: 파란 성당}
  - {en: Statue hunt, ko: 동상 찾기}
nearby:
  - {name: Trnava, nameKo: 트르나바, lat: 48.3774, lng: 17.5872, travelMinutes: 30}
  - {name: Vienna, nameKo: 빈, lat: 48.2082, lng: 16.3738, travelMinutes: 60}
passInfo:
  mainStation: Bratislava hlavná stanica
  passes: [eurailGlobal, eurailOneCountry]
  reservations:
    en: InterCity and RegioJet trains need a reservation; regional trains do not.
    ko: IC와 레지오젯은 예약이 필요하고 지역 열차는 예약 없이 타요.
