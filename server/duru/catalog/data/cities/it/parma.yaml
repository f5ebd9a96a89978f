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
places:
  - id: parma-cathedral
    name: Parma Cathedral
    nameKo: 파르마 대성당
    kind: church
    lat: 44.80334
    lng: 10.33092
    visitMinutes: 40
    description: {en: "Correggio's whirl of angels overhead", ko: "코레조의 소용돌이 천장화"}
  - id: baptistery
    name: Baptistery
    nameKo: 파르마 세례당
    kind: church
    lat: 44.80317
    lng: 10.33043
    visitMinutes: 30
    description: {en: "An octagon of pink marble", ko: "분홍 대리석의 팔각 세례당"}
  - id: palazzo-della-pilotta
    name: Palazzo della Pilotta
    nameKo: 필로타 궁전
    kind: museum
    lat: 44.80493
    lng: 10.3262
    visitMinutes: 120
    closedOn: [mon]
    description: {en: "The wooden Teatro Farnese and a Leonardo", ko: "목조 극장과 다빈치의 소품"}
  - id: teatro-regio
    name: Teatro Regio
    nameKo: 레조 극장
    kind: theatre
    lat: 44.80321
    lng: 10.32691
    visitMinutes: 45
    description: {en: "Verdi's most demanding audience", ko: "베르디 축제가 열리는 극장"}
  - id: san-giovanni-evangelista
    name: San Giovanni Evangelista
    nameKo: 산 조반니 에반젤리스타 성당
    kind: church
    lat: 44.80293
    lng: 10.33219
    visitMinutes: 25
    description: {en: "Another Correggio dome, with cloisters", ko: "코레조의 또 다른 돔"}
  - id: trattoria-corrieri
    name: Trattoria Corrieri
    kind: restaurant
    lat: 44.80128
    lng: 10.32526
    visitMinutes: 75
    description: {en: "Prosciutto with torta fritta", ko: "튀긴 빵에 곁들이는 프로슈토"}
  - id: trattoria-del-tribunale
    name: Trattoria del Tribunale
    kind: restaurant
    lat: 44.79954
    lng: 10.32706
    visitMinutes: 75
    description: {en: "Herb tortelli and local ham", ko: "허브 토르텔리와 파르마 햄"}
  - id: via-farini
    name: Via Farini
    nameKo: 파리니 거리
    kind: shoppingStreet
    lat: 44.8003
    lng: 10.3276
    visitMinutes: 45
    description: {en: "Delicatessens for ham and Parmesan", ko: "프로슈토와 파르메산 치즈 가게"}
