id: oviedo
name: Oviedo
nameKo: 오비에도
localName: Oviedo
country: ES
area: southern
lat: 43.362
lng: -5.845
timezone: Europe/Madrid
rank: 500
nights: {min: 1, usual: 2, max: 3}
bestMonths: [5, 6, 7, 8, 9]
suits: [solo, couple]
tastes: [history, food, nature]
scene: forest
palette: spring
description:
  en: Ninth-century churches stand on the green hill above town. Below, waiters pour cider from over their heads.
  ko: 초록 언덕에 9세기 교회가 남아 있는 도시예요. 머리 위에서 따라 주는 사과주를 맛봐요.
activities:
  - {en: Cider houses, ko: 시드라 거리}
  - {en: Naranco churches, ko: 나랑코 교회}
  - {en: Cathedral, ko: 오비에도 대성당}
nearby:
  - {name: Gijón, nameKo: 히혼, lat: 43.5357, lng: -5.6615, travelMinutes: 30}
passInfo:
  mainStation: Oviedo
  passes: [eurailGlobal, eurailOneCountry]
  reservations:
    en: AVE, Alvia and other long-distance Renfe trains need a reservation.
    ko: AVE, 알비아 등 렌페 장거리 열차는 예약이 필요해요.
connections:
  - id: bilbao-oviedo-bus
    mode: bus
    operatorId: alsa
    calls: {bilbao: 0, santander: 85, oviedo: 235}
    fareEur: 26
    isApproximate: true
  - id: madrid-oviedo-train
    mode: train
    operatorId: renfe
    service: AVE
    calls: {madrid: 0, valladolid: 62, leon: 125, oviedo: 195}
    fareEur: 50
    isPassCovered: true
    reservationEur: 10
    isApproximate: true
