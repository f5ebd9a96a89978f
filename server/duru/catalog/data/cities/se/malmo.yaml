id: malmo
name: Malmö
nameKo: 말뫼
localName: Malmö
aliases: [Malmo]
country: SE
area: northern
lat: 55.605
lng: 13.001
timezone: Europe/Stockholm
rank: 250
nights: {min: 0, usual: 1, max: 2}
bestMonths: [5, 6, 7, 8, 9]
suits: [solo, couple, friends]
tastes: [food, art]
scene: harbour
palette: spring
description:
  en: A twisting tower rose where the shipyard crane once stood. Copenhagen is just across the bridge.
  ko: 조선소 크레인이 떠난 자리에 비틀린 빌딩이 솟았어요. 다리만 건너면 코펜하겐이에요.
activities:
  - {en: Turning Torso, ko: 터닝 토르소}
  - {en: Lilla Torg, ko: 릴라 광장}
  - {en: Sea bath, ko: 바다 사우나}
nearby:
  - {name: Lund, nameKo: 룬드, lat: 55.704, lng: 13.193, travelMinutes: 12}
  - {name: Copenhagen, nameKo: 코펜하겐, lat: 55.678, lng: 12.576, travelMinutes: 40}
passInfo:
  mainStation: Malmö Central
  passes: [eurailGlobal, eurailOneCountry]
  reservations:
    en: SJ high-speed and night trains need a reservation; regional trains do not.
    ko: SJ 고속열차와 야간열차는 예약이 필요하고 지역 열차는 예약 없이 타요.
connections:
  - id: stockholm-malmo-night-train
    mode: nightTrain
    operatorId: sj
    calls: {stockholm: 0, malmo: 462}
    fareEur: 65
    isPassCovered: true
    reservationEur: 25
    isOvernight: true
