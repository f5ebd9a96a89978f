id: toledo
name: Toledo
nameKo: 톨레도
localName: Toledo
country: ES
area: southern
lat: 39.8581
lng: -4.0226
timezone: Europe/Madrid
rank: 63
nights: {min: 0, usual: 1, max: 2}
bestMonths: [4, 5, 9, 10]
suits: [solo, couple, family, friends]
tastes: [history, art]
scene: hill-town
palette: golden
description:
  en: Spain's old capital sits in a loop of the Tagus. Churches, synagogues and El Grecos fill its lanes.
  ko: 타호강이 감싸 도는 스페인의 옛 수도예요. 미로 같은 골목에서 엘 그레코의 그림을 만나요.
activities:
  - {en: Cathedral, ko: 톨레도 대성당}
  - {en: Valley viewpoint, ko: 바예 전망대}
  - {en: El Greco, ko: 엘 그레코}
nearby:
  - {name: Consuegra, nameKo: 콘수에그라, lat: 39.461, lng: -3.608, travelMinutes: 75}
passInfo:
  mainStation: Toledo
  passes: [eurailGlobal, eurailOneCountry]
  reservations:
    en: The high-speed Avant trains from Madrid need a reservation.
    ko: 마드리드를 오가는 고속열차 아반트는 예약이 필요해요.
