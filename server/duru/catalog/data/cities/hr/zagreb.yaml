id: zagreb
name: Zagreb
nameKo: 자그레브
localName: Zagreb
country: HR
area: central
lat: 45.8131
lng: 15.9773
timezone: Europe/Zagreb
rank: 38
nights: {min: 1, usual: 1, max: 3}
bestMonths: [4, 5, 6, 9, 10, 12]
suits: [solo, couple, friends]
tastes: [history, food, art]
scene: old-town
palette: spring
description:
  en: A hilltop old town looks over blue trams and café terraces. Mornings belong to the red parasols of Dolac market.
  ko: 언덕 위 구시가 아래로 파란 트램이 오가요. 아침에는 빨간 파라솔의 돌라츠 시장이 붐벼요.
activities:
  - {en: St Mark's Church, ko: 성 마르코 성당}
  - {en: Dolac Market, ko: 돌라츠 시장}
  - {en: Upper Town, ko: 그라데츠 산책}
nearby:
  - {name: Rastoke, nameKo: 라스토케, lat: 45.1211, lng: 15.5872, travelMinutes: 100}
  - {name: Plitvice Lakes, nameKo: 플리트비체, lat: 44.8804, lng: 15.616, travelMinutes: 140}
  - {name: Samobor, nameKo: 사모보르, lat: 45.8017, lng: 15.7108, travelMinutes: 40}
passInfo:
  mainStation: Zagreb Glavni kolodvor
  passes: [eurailGlobal, eurailOneCountry]
  reservations:
    en: Trains between Zagreb and Split and night trains need a reservation.
    ko: 자그레브-스플리트 열차와 야간열차는 예약이 필요해요.
