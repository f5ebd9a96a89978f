id: cuenca
name: Cuenca
nameKo: 쿠엥카
localName: Cuenca
aliases: [쿠엔카]
country: ES
area: southern
lat: 40.0775
lng: -2.131
timezone: Europe/Madrid
rank: 250
nights: {min: 0, usual: 1, max: 2}
bestMonths: [4, 5, 6, 9, 10]
suits: [solo, couple]
tastes: [history, art, nature]
scene: cliffs
palette: autumn
description:
  en: Wooden balconies hang over a gorge from the old town's edge. One such house holds abstract Spanish art.
  ko: 절벽 끝에 매달린 집으로 유명한 요새 도시예요. 협곡의 철교에서 보는 야경이 근사해요.
activities:
  - {en: Hanging Houses, ko: 매달린 집}
  - {en: San Pablo Bridge, ko: 산 파블로 다리}
  - {en: Abstract art, ko: 추상 미술관}
nearby:
  - {name: Ciudad Encantada, nameKo: 시우다드 엔칸타다, lat: 40.208, lng: -2.01, travelMinutes: 40}
passInfo:
  mainStation: Cuenca-Fernando Zóbel
  passes: [eurailGlobal, eurailOneCountry]
  reservations:
    en: AVE, Alvia and other long-distance Renfe trains need a reservation.
    ko: AVE, 알비아 등 렌페 장거리 열차는 예약이 필요해요.
connections:
  - id: madrid-valencia-train-via-cuenca
    mode: train
    operatorId: renfe
    service: AVE
    calls: {madrid: 0, cuenca: 56, valencia: 118}
    fareEur: 40
    isPassCovered: true
    reservationEur: 10
    isApproximate: true
