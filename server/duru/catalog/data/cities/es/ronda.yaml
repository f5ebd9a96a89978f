id: ronda
name: Ronda
nameKo: 론다
localName: Ronda
country: ES
area: southern
lat: 36.7423
lng: -5.1664
timezone: Europe/Madrid
rank: 62
nights: {min: 0, usual: 1, max: 2}
bestMonths: [4, 5, 9, 10]
suits: [solo, couple, family, friends]
tastes: [villages, romance, history]
scene: cliffs
palette: golden
description:
  en: A white town split by a gorge 100 metres deep. Stay over to see the great stone bridge lit up.
  ko: 깊은 협곡 위에 누에보 다리가 걸려 있어요. 하룻밤 묵으며 다리의 야경까지 보세요.
activities:
  - {en: Puente Nuevo, ko: 누에보 다리}
  - {en: Gorge walk, ko: 협곡 산책}
  - {en: Bullring, ko: 론다 투우장}
nearby:
  - {name: Setenil de las Bodegas, nameKo: 세테닐, lat: 36.8625, lng: -5.1813, travelMinutes: 30}
passInfo:
  mainStation: Ronda
  passes: [eurailGlobal, eurailOneCountry]
  reservations:
    en: Long-distance and most Media Distancia trains need a reservation.
    ko: 장거리 열차와 대부분의 메디아 디스탄시아 열차는 예약이 필요해요.
