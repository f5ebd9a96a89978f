id: oviedo
name: Oviedo
nameKo: 오비에도
localName: Oviedo
country: ES
area: southern
lat: 43.362
lng: -5.845
timezone: Europe/Madrid
rank: 500
nights: {min: 1, usual: 2, max: 3}
bestMonths: [5, 6, 7, 8, 9]
suits: [solo, couple]
tastes: [history, food, nature]
scene: forest
palette: spring
description:
  en: Ninth-century churches stand on the green hill above town. Below, waiters pour cider from over their heads.
  ko: 초록 언덕에 9세기 교회가 남아 있는 도시예요. 머리 위에서 따라 주는 사과주를 맛봐요.
activities:
  - {en: Cider houses, ko: 시드라 거리}
  - {en: Naranco churches, ko: 나랑코 교회}
  - {en: Cathedral, ko: 오비에도 대성당}
nearby:
  - {name: Gijón, nameKo: 히혼, lat: 43.5357, lng: -5.6615, travelMinutes: 30}
passInfo:
  mainStation: Oviedo
  passes: [eurailGlobal, eurailOneCountry]
  reservations:
    en: AVE, Alvia and other long-distance Renfe trains need a reservation.
    ko: AVE, 알비아 등 렌페 장거리 열차는 예약이 필요해요.
connections:
  - id: bilbao-oviedo-bus
    mode: bus
    operatorId: alsa
    calls: {bilbao: 0, santander: 85, oviedo: 235}
    fareEur: 26
    isApproximate: true
  - id: madrid-oviedo-train
    mode: train
    operatorId: renfe
    service: AVE
    calls: {madrid: 0, valladolid: 62, leon: 125, oviedo: 195}
    fareEur: 50
    isPassCovered: true
    reservationEur: 10
    isApproximate: true
places:
  - id: oviedo-cathedral
    name: Oviedo Cathedral
    nameKo: 오비에도 대성당
    kind: church
    lat: 43.36258
    lng: -5.84308
    visitMinutes: 60
    description: {en: "Start of the original Camino", ko: "최초의 순례길이 시작된 곳"}
  - id: santa-maria-del-naranco
    name: Santa María del Naranco
    nameKo: 산타 마리아 델 나랑코
    kind: church
    lat: 43.37903
    lng: -5.86597
    visitMinutes: 50
    description: {en: "A king's hall from 848 on the hillside", ko: "848년에 지은 언덕 위 왕의 홀"}
  - id: san-julian-de-los-prados
    name: San Julián de los Prados
    nameKo: 산 훌리안 성당
    kind: church
    lat: 43.36769
    lng: -5.83725
    visitMinutes: 30
    closedOn: [sun]
    description: {en: "Ninth-century murals still in place", ko: "9세기 벽화가 남은 성당"}
  - id: fine-arts-museum
    name: Fine Arts Museum
    nameKo: 아스투리아스 미술관
    kind: gallery
    lat: 43.36193
    lng: -5.84448
    visitMinutes: 75
    closedOn: [mon]
    description: {en: "El Greco to Picasso, free", ko: "엘 그레코부터 피카소까지 무료"}
  - id: sidreria-pichote
    name: Sidrería Pichote
    kind: restaurant
    lat: 43.36808
    lng: -5.8681
    visitMinutes: 75
    description: {en: "Cider and a giant breaded cachopo", ko: "사과주와 커다란 커틀릿 카초포"}
  - id: confiteria-rialto
    name: Confitería Rialto
    kind: store
    lat: 43.362
    lng: -5.84725
    visitMinutes: 25
    description: {en: "Chocolate and almond moscovitas", ko: "초콜릿 아몬드 과자 모스코비타"}
  - id: camilo-de-blas
    name: Camilo de Blas
    kind: store
    lat: 43.36341
    lng: -5.84526
    visitMinutes: 25
    description: {en: "Carbayón pastries since 1914", ko: "1914년부터 이어 온 과자점"}
