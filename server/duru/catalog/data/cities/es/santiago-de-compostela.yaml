id: santiago-de-compostela
name: Santiago de Compostela
nameKo: 산티아고 데 콤포스텔라
localName: Santiago de Compostela
aliases: [산티아고, Camino, 순례길]
country: ES
area: southern
lat: 42.8805
lng: -8.5445
timezone: Europe/Madrid
rank: 150
nights: {min: 1, usual: 2, max: 3}
bestMonths: [5, 6, 7, 8, 9]
suits: [solo, couple]
tastes: [history, food]
scene: cathedral
palette: sunrise
description:
  en: Every Camino ends in the square before this granite cathedral. Watch the pilgrims arrive, then eat octopus.
  ko: 모든 순례길이 끝나는 도시예요. 대성당 앞 광장에서 배낭을 내려놓는 순례자들을 만나요.
activities:
  - {en: Pilgrims' Mass, ko: 순례자 미사}
  - {en: Obradoiro Square, ko: 오브라도이로 광장}
  - {en: Galician octopus, ko: 문어 요리 풀포}
nearby:
  - {name: Fisterra, nameKo: 피스테라, lat: 42.9049, lng: -9.2629, travelMinutes: 135}
  - {name: A Coruña, nameKo: 아코루냐, lat: 43.37, lng: -8.398, travelMinutes: 30}
passInfo:
  mainStation: Santiago de Compostela
  passes: [eurailGlobal, eurailOneCountry]
  reservations:
    en: AVE, Alvia and other long-distance Renfe trains need a reservation.
    ko: AVE, 알비아 등 렌페 장거리 열차는 예약이 필요해요.
connections:
  - id: oviedo-santiago-de-compostela-bus
    mode: bus
    operatorId: alsa
    calls: {oviedo: 0, a-coruna: 235, santiago-de-compostela: 290}
    fareEur: 35
    isApproximate: true
  - id: leon-santiago-de-compostela-train
    mode: train
    operatorId: renfe
    calls: {leon: 0, santiago-de-compostela: 290}
    fareEur: 35
    isPassCovered: true
    reservationEur: 6.5
    changeAt: [Ourense]
    isApproximate: true
  - id: porto-santiago-de-compostela-bus
    mode: bus
    operatorId: flixbus
    calls: {porto: 0, braga: 50, vigo: 140, santiago-de-compostela: 215}
    fareEur: 20
    isApproximate: true
  - id: barcelona-santiago-de-compostela-flight
    mode: flight
    operatorId: vueling
    calls: {barcelona: 0, santiago-de-compostela: 115}
    fareEur: 70
    isApproximate: true
