id: rouen
name: Rouen
nameKo: 루앙
localName: Rouen
country: FR
area: western
lat: 49.442
lng: 1.094
timezone: Europe/Paris
rank: 150
nights: {min: 0, usual: 1, max: 2}
bestMonths: [5, 6, 7, 8, 9]
suits: [solo, couple]
tastes: [history, art]
scene: cathedral
palette: sunrise
description:
  en: Monet painted the cathedral again and again. Timbered streets lead to where Joan of Arc died.
  ko: 모네가 거듭 그린 대성당이 있는 노르망디의 중심이에요. 잔 다르크의 마지막 흔적도 남아 있어요.
activities:
  - {en: Cathedral, ko: 루앙 대성당}
  - {en: Great Clock, ko: 대시계}
  - {en: Joan of Arc, ko: 잔 다르크 유적}
nearby:
  - {name: Giverny, nameKo: 지베르니, lat: 49.076, lng: 1.532, travelMinutes: 60}
  - {name: Jumièges, nameKo: 쥐미에주, lat: 49.4332, lng: 0.8192, travelMinutes: 35}
passInfo:
  mainStation: Rouen-Rive-Droite
  passes: [eurailGlobal, eurailOneCountry]
  reservations:
    en: Nomad Krono trains to and from Paris need a reservation; local trains do not.
    ko: 파리를 오가는 노마드 크로노 열차는 예약이 필요하고 완행열차는 그냥 타요.
connections:
  - id: paris-rouen-nomad
    mode: train
    operatorId: sncf
    service: Nomad
    calls: {paris: 0, rouen: 78}
    fareEur: 25
    isPassCovered: true
    reservationEur: 2
