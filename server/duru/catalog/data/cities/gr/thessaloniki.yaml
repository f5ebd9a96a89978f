id: thessaloniki
name: Thessaloniki
nameKo: 테살로니키
localName: Θεσσαλονίκη
aliases: [데살로니가, Salonica]
country: GR
area: southern
lat: 40.633
lng: 22.941
timezone: Europe/Athens
rank: 250
nights: {min: 1, usual: 2, max: 3}
bestMonths: [4, 5, 6, 9, 10]
suits: [solo, couple, friends]
tastes: [food, history, nightlife]
scene: harbour
palette: sunset
description:
  en: Byzantine churches turn up between bakeries and bars. At dusk the whole city walks the waterfront.
  ko: 비잔틴 성당과 맛집이 뒤섞인 그리스 제2의 도시예요. 성경 속 데살로니가가 바로 여기예요.
activities:
  - {en: White Tower, ko: 화이트 타워}
  - {en: Upper Town, ko: 아노 폴리}
  - {en: Bougatsa, ko: 부가차}
nearby:
  - {name: Vergina, nameKo: 베르기나, lat: 40.4865, lng: 22.3174, travelMinutes: 90}
passInfo:
  mainStation: Thessaloniki
  passes: [eurailGlobal, eurailOneCountry]
  reservations:
    en: InterCity trains between Athens and Thessaloniki need a reservation; suburban trains do not.
    ko: 아테네와 테살로니키를 잇는 인터시티는 예약이 필요하고 근교 열차는 그냥 타요.
connections:
  - id: athens-thessaloniki-train
    mode: train
    operatorId: hellenic-train
    service: InterCity
    calls: {athens: 0, thessaloniki: 300}
    fareEur: 45
    isPassCovered: true
    isApproximate: true
  - id: athens-thessaloniki-flight
    mode: flight
    operatorId: aegean
    calls: {athens: 0, thessaloniki: 55}
    fareEur: 70
    isApproximate: true
