id: gothenburg
name: Gothenburg
nameKo: 예테보리
localName: Göteborg
aliases: [고텐버그, 요테보리]
country: SE
area: northern
lat: 57.705
lng: 11.969
timezone: Europe/Stockholm
rank: 150
nights: {min: 1, usual: 2, max: 3}
bestMonths: [5, 6, 7, 8, 9, 12]
suits: [solo, couple, family, friends]
tastes: [food, nature, shopping]
scene: canal
palette: sunset
description:
  en: Blue trams link seafood halls and cafés with plate-sized buns. Car-free granite islands lie offshore.
  ko: 파란 트램이 해산물 시장과 카페 골목을 이어요. 앞바다에는 차 없는 섬들이 흩어져 있어요.
activities:
  - {en: Haga fika, ko: 하가 지구 피카}
  - {en: Archipelago, ko: 군도 여행}
  - {en: Liseberg, ko: 리세베리}
nearby:
  - {name: Marstrand, nameKo: 마르스트란드, lat: 57.887, lng: 11.582, travelMinutes: 60}
  - {name: Styrsö, nameKo: 스튀르쇠, lat: 57.615, lng: 11.783, travelMinutes: 55}
passInfo:
  mainStation: Göteborg Central
  passes: [eurailGlobal, eurailOneCountry]
  reservations:
    en: SJ high-speed and night trains need a reservation; regional trains do not.
    ko: SJ 고속열차와 야간열차는 예약이 필요하고 지역 열차는 예약 없이 타요.
connections:
  - id: stockholm-gothenburg-x-2000
    mode: train
    operatorId: sj
    service: X 2000
    calls: {stockholm: 0, gothenburg: 190}
    fareEur: 55
    isPassCovered: true
    reservationEur: 7
    isApproximate: true
  - id: oslo-gothenburg-train
    mode: train
    operatorId: vy
    calls: {oslo: 0, gothenburg: 210}
    fareEur: 40
    isPassCovered: true
    isApproximate: true
