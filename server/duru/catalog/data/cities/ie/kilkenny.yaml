id: kilkenny
name: Kilkenny
nameKo: 킬케니
localName: Kilkenny
country: IE
area: western
lat: 52.6525
lng: -7.252
timezone: Europe/Dublin
rank: 350
nights: {min: 0, usual: 1, max: 2}
bestMonths: [5, 6, 7, 8, 9]
suits: [solo, couple, family]
tastes: [history, shopping]
scene: castle
palette: spring
description:
  en: A medieval mile runs from castle to cathedral. Craft studios and old ale houses fill the gaps.
  ko: 성에서 대성당까지 중세 거리가 이어져요. 공예 공방과 오래된 에일 펍이 많아요.
activities:
  - {en: Kilkenny Castle, ko: 킬케니성}
  - {en: Medieval Mile, ko: 중세 거리}
  - {en: Red ale, ko: 레드 에일}
nearby:
  - {name: Cashel, nameKo: 캐셜, lat: 52.5158, lng: -7.8856, travelMinutes: 55}
passInfo:
  mainStation: Kilkenny MacDonagh
  passes: [eurailGlobal, eurailOneCountry]
  reservations:
    en: Irish Rail trains need no reservation; a seat on InterCity trains is optional.
    ko: 아일랜드 열차는 예약 없이 타요. 인터시티 좌석 예약은 선택이에요.
