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
places:
  - id: naval-museum
    name: Naval Museum
    nameKo: 해군 박물관
    localName: Museo Tecnico Navale
    kind: museum
    lat: 44.10174
    lng: 9.82041
    visitMinutes: 75
    description: {en: "Figureheads and Marconi's radios", ko: "뱃머리 조각과 마르코니의 무전기"}
  - id: amedeo-lia-museum
    name: Amedeo Lia Museum
    nameKo: 아메데오 리아 미술관
    kind: gallery
    lat: 44.10685
    lng: 9.8186
    visitMinutes: 60
    closedOn: [mon]
    description: {en: "An engineer's old masters in a friary", ko: "수도원에 걸린 개인 컬렉션"}
  - id: la-spezia-cathedral
    name: La Spezia Cathedral
    nameKo: 라스페치아 대성당
    kind: church
    lat: 44.10844
    lng: 9.8275
    visitMinutes: 20
    description: {en: "A modernist drum above the harbour", ko: "항구 위 원통형 현대 성당"}
  - id: sarzana
    name: Sarzana
    nameKo: 사르차나
    kind: district
    lat: 44.11222
    lng: 9.9625
    visitMinutes: 120
    description: {en: "Two fortresses and antique shops", ko: "요새와 골동품 가게의 이웃 마을"}
