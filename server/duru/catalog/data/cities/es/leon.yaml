id: leon
name: León
nameKo: 레온
localName: León
country: ES
area: southern
lat: 42.599
lng: -5.569
timezone: Europe/Madrid
rank: 350
nights: {min: 0, usual: 1, max: 2}
bestMonths: [5, 6, 9, 10]
suits: [solo, couple]
tastes: [history, art, food]
scene: cathedral
palette: noon
description:
  en: Its cathedral is more stained glass than stone. Pilgrims rest here for the free tapas of the Barrio Húmedo.
  ko: 스테인드글라스가 벽을 가득 채운 대성당이 있어요. 순례자들이 하루 더 쉬어 가는 도시예요.
activities:
  - {en: Stained glass, ko: 스테인드글라스}
  - {en: Casa Botines, ko: 카사 보티네스}
  - {en: Free tapas, ko: 무료 타파스}
nearby:
  - {name: Astorga, nameKo: 아스토르가, lat: 42.4588, lng: -6.056, travelMinutes: 45}
passInfo:
  mainStation: León
  passes: [eurailGlobal, eurailOneCountry]
  reservations:
    en: AVE, Alvia and other long-distance Renfe trains need a reservation.
    ko: AVE, 알비아 등 렌페 장거리 열차는 예약이 필요해요.
connections:
  - id: burgos-leon-train
    mode: train
    operatorId: renfe
    calls: {burgos: 0, leon: 100}
    fareEur: 22
    isPassCovered: true
    reservationEur: 6.5
    isApproximate: true
