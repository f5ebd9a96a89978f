id: pamplona
name: Pamplona
nameKo: 팜플로나
localName: Pamplona
aliases: [Iruña]
country: ES
area: southern
lat: 42.817
lng: -1.643
timezone: Europe/Madrid
rank: 350
nights: {min: 0, usual: 1, max: 2}
bestMonths: [5, 6, 7, 8, 9]
suits: [solo, friends]
tastes: [history, food, nightlife]
scene: old-town
palette: noon
description:
  en: Bulls run its streets for a week each July. The rest of the year belongs to pilgrims and pintxo bars.
  ko: 7월 산 페르민 축제로 들썩이는 도시예요. 산티아고 순례길에서 처음 만나는 큰 도시이기도 해요.
activities:
  - {en: Bull-run route, ko: 소몰이 길}
  - {en: City walls, ko: 성벽 산책}
  - {en: Pintxos, ko: 핀초}
nearby:
  - {name: Olite, nameKo: 올리테, lat: 42.481, lng: -1.65, travelMinutes: 45}
passInfo:
  mainStation: Pamplona/Iruña
  passes: [eurailGlobal, eurailOneCountry]
  reservations:
    en: AVE, Alvia and other long-distance Renfe trains need a reservation.
    ko: AVE, 알비아 등 렌페 장거리 열차는 예약이 필요해요.
connections:
  - id: madrid-pamplona-train
    mode: train
    operatorId: renfe
    calls: {madrid: 0, pamplona: 190}
    fareEur: 50
    isPassCovered: true
    reservationEur: 6.5
    isApproximate: true
  - id: san-sebastian-pamplona-bus
    mode: bus
    operatorId: alsa
    calls: {san-sebastian: 0, pamplona: 70}
    fareEur: 9
    isApproximate: true
