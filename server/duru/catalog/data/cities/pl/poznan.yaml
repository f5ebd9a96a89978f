id: poznan
name: Poznań
nameKo: 포즈난
localName: Poznań
aliases: [포즈나인]
country: PL
area: central
lat: 52.4083
lng: 16.9336
timezone: Europe/Warsaw
rank: 250
nights: {min: 0, usual: 1, max: 2}
bestMonths: [5, 6, 9, 11]
suits: [solo, couple, friends]
tastes: [history, food, nightlife]
scene: old-town
palette: noon
description:
  en: Two mechanical goats butt heads on the town hall at noon. Try the poppy-seed St Martin's croissant.
  ko: 정오가 되면 시청 시계탑에서 염소 두 마리가 박치기해요. 성 마르틴 크루아상도 맛보세요.
activities:
  - {en: Town hall goats, ko: 시청 염소 시계}
  - {en: Cathedral Island, ko: 성당 섬}
  - {en: Croissant Museum, ko: 크루아상 박물관}
nearby:
  - {name: Gniezno, nameKo: 그니에즈노, lat: 52.5348, lng: 17.5826, travelMinutes: 30}
passInfo:
  mainStation: Poznań Główny
  passes: [eurailGlobal, eurailOneCountry]
  reservations:
    en: EIP, EIC and IC trains need a seat reservation; Polregio trains do not.
    ko: EIP, EIC, IC는 좌석 예약이 필요하고 폴레지오 지역 열차는 예약 없이 타요.
connections:
  - id: berlin-warsaw-train-via-poznan
    mode: train
    operatorId: pkp-intercity
    service: EC
    calls: {berlin: 0, poznan: 161, warsaw: 306}
    fareEur: 45
    isPassCovered: true
    reservationEur: 4
    isApproximate: true
  - id: poznan-torun-train
    mode: train
    operatorId: pkp-intercity
    service: IC
    calls: {poznan: 0, torun: 85}
    fareEur: 11
    isPassCovered: true
    reservationEur: 1
    isApproximate: true
