id: aalborg
name: Aalborg
nameKo: 올보르
localName: Aalborg
aliases: [Ålborg, 올보르그]
country: DK
area: northern
lat: 57.048
lng: 9.919
timezone: Europe/Copenhagen
rank: 500
nights: {min: 0, usual: 1, max: 2}
bestMonths: [5, 6, 7, 8, 9]
suits: [solo, friends]
tastes: [art, nightlife, history]
scene: river-city
palette: sunrise
description:
  en: An industrial waterfront has been remade by architects. Viking graves cover the hill across the fjord.
  ko: 공장 지대였던 물가를 건축가들이 새로 꾸몄어요. 건너편 언덕에는 바이킹 묘지가 있어요.
activities:
  - {en: Utzon Center, ko: 웃손 센터}
  - {en: Viking graves, ko: 바이킹 묘지}
nearby:
  - {name: Skagen, nameKo: 스카겐, lat: 57.723, lng: 10.587, travelMinutes: 120}
connections:
  - id: copenhagen-aalborg-intercitylyn
    mode: train
    operatorId: dsb
    service: InterCityLyn
    calls: {copenhagen: 0, odense: 72, aarhus: 168, aalborg: 252}
    fareEur: 65
    isPassCovered: true
    isApproximate: true
  - id: aalborg-skagen-train
    mode: train
    operatorId: nordjyske-jernbaner
    calls: {aalborg: 0, skagen: 120}
    fareEur: 18
    isPassCovered: true
    isApproximate: true
