id: burgos
name: Burgos
nameKo: 부르고스
localName: Burgos
country: ES
area: southern
lat: 42.341
lng: -3.703
timezone: Europe/Madrid
rank: 350
nights: {min: 0, usual: 1, max: 2}
bestMonths: [5, 6, 9, 10]
suits: [solo, couple]
tastes: [history, art, food]
scene: cathedral
palette: autumn
description:
  en: Lace-like spires mark the cathedral where El Cid lies. Fossils of the first Europeans are across the river.
  ko: 영웅 엘 시드가 잠든 고딕 대성당이 우뚝해요. 순례길의 메세타 고원이 여기서 시작돼요.
activities:
  - {en: Cathedral, ko: 부르고스 대성당}
  - {en: Evolution museum, ko: 인류 진화 박물관}
  - {en: Morcilla, ko: 모르시야}
nearby:
  - {name: Atapuerca, nameKo: 아타푸에르카, lat: 42.3501, lng: -3.5195, travelMinutes: 30}
passInfo:
  mainStation: Burgos Rosa Manzano
  passes: [eurailGlobal, eurailOneCountry]
  reservations:
    en: AVE, Alvia and other long-distance Renfe trains need a reservation.
    ko: AVE, 알비아 등 렌페 장거리 열차는 예약이 필요해요.
connections:
  - id: bilbao-burgos-bus
    mode: bus
    operatorId: alsa
    calls: {bilbao: 0, burgos: 115}
    fareEur: 15
    isApproximate: true
  - id: logrono-burgos-bus
    mode: bus
    operatorId: autobuses-jimenez
    calls: {logrono: 0, burgos: 120}
    fareEur: 10
    isApproximate: true
