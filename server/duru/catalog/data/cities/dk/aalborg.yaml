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
places:
  - id: lindholm-hoje
    name: Lindholm Høje
    nameKo: 린홀름 언덕
    kind: ruins
    lat: 57.07722
    lng: 9.9125
    visitMinutes: 75
    description: {en: "Hundreds of graves outlined as ships", ko: "배 모양으로 돌을 놓은 바이킹 묘"}
  - id: utzon-center
    name: Utzon Center
    nameKo: 웃손 센터
    kind: museum
    lat: 57.0496
    lng: 9.9265
    visitMinutes: 60
    closedOn: [mon]
    description: {en: "The Sydney Opera architect's last work", ko: "시드니 오페라 건축가의 유작"}
  - id: kunsten
    name: Kunsten
    nameKo: 쿤스텐 미술관
    kind: gallery
    lat: 57.04264
    lng: 9.90569
    visitMinutes: 90
    closedOn: [mon]
    description: {en: "Marble and daylight by Alvar Aalto", ko: "알바 알토의 대리석 미술관"}
  - id: budolfi-church
    name: Budolfi Church
    nameKo: 부돌피 성당
    kind: church
    lat: 57.0479
    lng: 9.91958
    visitMinutes: 20
    description: {en: "A small white cathedral with a carillon", ko: "종소리가 울리는 하얀 성당"}
  - id: jomfru-ane-gade
    name: Jomfru Ane Gade
    nameKo: 욤프루 아네 거리
    kind: foodStreet
    lat: 57.05007
    lng: 9.91885
    visitMinutes: 60
    description: {en: "One short street of nothing but bars", ko: "바로만 채워진 짧은 거리"}
  - id: bispensgade
    name: Bispensgade
    nameKo: 비스펜스가데
    kind: shoppingStreet
    lat: 57.049
    lng: 9.9175
    visitMinutes: 30
