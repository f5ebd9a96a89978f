id: parma
name: Parma
nameKo: 파르마
localName: Parma
country: IT
area: southern
lat: 44.8025
lng: 10.329
timezone: Europe/Rome
rank: 350
nights: {min: 0, usual: 1, max: 2}
bestMonths: [4, 5, 6, 9, 10]
suits: [solo, couple]
tastes: [food, art]
scene: cathedral
palette: spring
description:
  en: Home of Parmigiano and prosciutto, with opera on the side. Correggio's dome swirls above the cathedral.
  ko: 파르미자노 치즈와 프로슈토의 고향이에요. 아침 일찍 치즈 공방을 견학해 보세요.
activities:
  - {en: Cheese dairy, ko: 치즈 공방}
  - {en: Correggio's dome, ko: 대성당 천장화}
  - {en: Teatro Farnese, ko: 파르네세 극장}
nearby:
  - {name: Modena, nameKo: 모데나, lat: 44.6462, lng: 10.926, travelMinutes: 30}
passInfo:
  mainStation: Parma
  passes: [eurailGlobal, eurailOneCountry]
  reservations:
    en: Frecce and Intercity trains need a reservation; regional trains do not.
    ko: 프레체와 인터시티는 예약이 필요하고 지역 열차는 예약 없이 타요.
connections:
  - id: la-spezia-parma-train
    mode: train
    operatorId: trenitalia
    service: Regionale
    calls: {la-spezia: 0, parma: 130}
    fareEur: 12
    isPassCovered: true
    isApproximate: true
