id: la-spezia
name: La Spezia
nameKo: 라스페치아
localName: La Spezia
aliases: [라스페지아]
country: IT
area: southern
lat: 44.1045
lng: 9.824
timezone: Europe/Rome
rank: 350
nights: {min: 0, usual: 2, max: 3}
bestMonths: [5, 6, 9, 10]
suits: [solo, couple, family, friends]
tastes: [food, nature]
scene: harbour
palette: sunrise
description:
  en: A naval port minutes by train from the Cinque Terre. Rooms cost less and boats cross the Gulf of Poets.
  ko: 친퀘테레까지 기차로 10분인 항구 도시예요. 배를 타고 시인의 만을 둘러봐요.
activities:
  - {en: Gulf cruise, ko: 시인의 만 유람선}
  - {en: Harbour walk, ko: 항구 산책}
  - {en: Farinata, ko: 파리나타}
nearby:
  - {name: Cinque Terre, nameKo: 친퀘테레, lat: 44.135, lng: 9.684, travelMinutes: 20}
  - {name: Porto Venere, nameKo: 포르토베네레, lat: 44.0508, lng: 9.8346, travelMinutes: 35}
passInfo:
  mainStation: La Spezia Centrale
  passes: [eurailGlobal, eurailOneCountry]
  reservations:
    en: Frecce and Intercity trains need a reservation; regional trains do not.
    ko: 프레체와 인터시티는 예약이 필요하고 지역 열차는 예약 없이 타요.
connections:
  - id: la-spezia-cinque-terre-train
    mode: train
    operatorId: trenitalia
    service: Regionale
    calls: {la-spezia: 0, cinque-terre: 20}
    fareEur: 5
    isPassCovered: true
    isApproximate: true
  - id: florence-la-spezia-train
    mode: train
    operatorId: trenitalia
    service: Regionale
    calls: {florence: 0, pisa: 62, la-spezia: 145}
    fareEur: 16
    isPassCovered: true
    isApproximate: true
  - id: milan-la-spezia-train
    mode: train
    operatorId: trenitalia
    service: Intercity
    calls: {milan: 0, genoa: 95, cinque-terre: 180, la-spezia: 198}
    fareEur: 30
    isPassCovered: true
    reservationEur: 3
    isApproximate: true
