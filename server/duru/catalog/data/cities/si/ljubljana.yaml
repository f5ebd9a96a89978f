id: ljubljana
name: Ljubljana
nameKo: 류블랴나
localName: Ljubljana
aliases: [루블라냐, 류블라냐]
country: SI
area: central
lat: 46.0511
lng: 14.5061
timezone: Europe/Ljubljana
rank: 56
nights: {min: 1, usual: 2, max: 3}
bestMonths: [5, 6, 7, 8, 9]
suits: [solo, couple, friends]
tastes: [romance, food, history]
scene: river-city
palette: noon
description:
  en: Dragons guard a bridge in this small, car-free centre. Café tables fill both riverbanks below the castle.
  ko: 용이 다리를 지키는 아담한 수도예요. 차 없는 강변을 따라 노천카페가 이어져요.
activities:
  - {en: Ljubljana Castle, ko: 류블랴나성}
  - {en: Triple Bridge, ko: 삼중교}
  - {en: Riverside market, ko: 강변 시장}
nearby:
  - {name: Bled, nameKo: 블레드, lat: 46.3683, lng: 14.1146, travelMinutes: 60}
  - {name: Postojna, nameKo: 포스토이나, lat: 45.7753, lng: 14.2136, travelMinutes: 55}
passInfo:
  mainStation: Ljubljana
  passes: [eurailGlobal, eurailOneCountry]
  reservations:
    en: ICS tilting trains need a reservation; other domestic trains do not.
    ko: ICS 고속 열차는 예약이 필요하고 나머지 국내선은 예약 없이 타요.
