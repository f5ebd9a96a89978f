id: arezzo
name: Arezzo
nameKo: 아레초
localName: Arezzo
country: IT
area: southern
lat: 43.465
lng: 11.882
timezone: Europe/Rome
rank: 350
nights: {min: 0, usual: 1, max: 2}
bestMonths: [4, 5, 6, 9, 10]
suits: [solo, couple]
tastes: [art, history, shopping]
scene: old-town
palette: golden
description:
  en: Life Is Beautiful was filmed on its sloping square. Piero della Francesca's great frescoes are steps away.
  ko: 영화 인생은 아름다워의 광장이 있는 도시예요. 매달 첫 주말엔 골동품 시장이 열려요.
activities:
  - {en: Piazza Grande, ko: 그란데 광장}
  - {en: Piero's frescoes, ko: 피에로의 벽화}
  - {en: Antiques fair, ko: 골동품 시장}
nearby:
  - {name: Cortona, nameKo: 코르토나, lat: 43.2752, lng: 11.9852, travelMinutes: 40}
passInfo:
  mainStation: Arezzo
  passes: [eurailGlobal, eurailOneCountry]
  reservations:
    en: Frecce and Intercity trains need a reservation; regional trains do not.
    ko: 프레체와 인터시티는 예약이 필요하고 지역 열차는 예약 없이 타요.
connections:
  - id: rome-florence-train
    mode: train
    operatorId: trenitalia
    service: Regionale
    calls: {rome: 0, orvieto: 75, cortona: 140, arezzo: 160, florence: 225}
    fareEur: 24
    isPassCovered: true
    isApproximate: true
  - id: rome-arezzo-train
    mode: train
    operatorId: trenitalia
    service: Intercity
    calls: {rome: 0, orvieto: 65, arezzo: 130}
    fareEur: 25
    isPassCovered: true
    reservationEur: 3
    isApproximate: true
places:
  - id: san-francesco
    name: San Francesco
    nameKo: 산 프란체스코 성당
    kind: church
    lat: 43.46454
    lng: 11.88086
    visitMinutes: 45
    bookAhead: true
    description: {en: "Piero's Legend of the True Cross", ko: "피에로의 성 십자가 전설"}
  - id: santa-maria-della-pieve
    name: Santa Maria della Pieve
    nameKo: 산타 마리아 델라 피에베
    kind: church
    lat: 43.46488
    lng: 11.88359
    visitMinutes: 40
    description: {en: "Its arcaded apse backs onto Piazza Grande", ko: "그란데 광장에 면한 옛 성당"}
  - id: arezzo-cathedral
    name: Arezzo Cathedral
    nameKo: 아레초 대성당
    kind: church
    lat: 43.467
    lng: 11.88317
    visitMinutes: 30
    description: {en: "Renaissance glass and Piero's Magdalene", ko: "스테인드글라스가 빛나는 성당"}
  - id: casa-vasari
    name: Casa Vasari
    nameKo: 바사리의 집
    kind: museum
    lat: 43.46895
    lng: 11.88025
    visitMinutes: 40
    closedOn: [tue]
    description: {en: "The biographer painted his own ceilings", ko: "바사리가 직접 그린 천장"}
  - id: antica-osteria-l-agania
    name: Antica Osteria l'Agania
    kind: restaurant
    lat: 43.46398
    lng: 11.88253
    visitMinutes: 75
    description: {en: "Pici and wild boar, simply served", ko: "소박한 피치와 멧돼지 요리"}
  - id: corso-italia
    name: Corso Italia
    nameKo: 이탈리아 거리
    kind: shoppingStreet
    lat: 43.4642
    lng: 11.8826
    visitMinutes: 45
    description: {en: "Antique dealers on the climb to Piazza Grande", ko: "그란데 광장으로 오르는 골동품 거리"}
