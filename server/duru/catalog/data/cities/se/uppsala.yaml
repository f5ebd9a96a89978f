id: uppsala
name: Uppsala
nameKo: 웁살라
localName: Uppsala
country: SE
area: northern
lat: 59.8586
lng: 17.6389
timezone: Europe/Stockholm
rank: 250
nights: {min: 0, usual: 1, max: 2}
bestMonths: [5, 6, 7, 8, 9]
suits: [solo, couple]
tastes: [history]
scene: cathedral
palette: spring
description:
  en: Scandinavia's tallest cathedral rises over its oldest university. Ancient kings lie under mounds nearby.
  ko: 북유럽에서 가장 오래된 대학과 가장 높은 대성당이 있어요. 식물학자 린네의 도시예요.
activities:
  - {en: Cathedral, ko: 대성당}
  - {en: Linnaeus Garden, ko: 린네 정원}
  - {en: Royal mounds, ko: 왕릉 고분}
nearby:
  - {name: Sigtuna, nameKo: 시그투나, lat: 59.6173, lng: 17.7236, travelMinutes: 45}
passInfo:
  mainStation: Uppsala Central
  passes: [eurailGlobal, eurailOneCountry]
  reservations:
    en: SJ high-speed and night trains need a reservation; regional trains do not.
    ko: SJ 고속열차와 야간열차는 예약이 필요하고 지역 열차는 예약 없이 타요.
connections:
  - id: stockholm-uppsala-train
    mode: train
    operatorId: sj
    calls: {stockholm: 0, uppsala: 38}
    fareEur: 10
    isPassCovered: true
    isApproximate: true
