id: santander
name: Santander
nameKo: 산탄데르
localName: Santander
country: ES
area: southern
lat: 43.462
lng: -3.805
timezone: Europe/Madrid
rank: 350
nights: {min: 1, usual: 2, max: 3}
bestMonths: [5, 6, 7, 8, 9]
suits: [couple, family]
tastes: [beach, food, art]
scene: beach
palette: sunrise
description:
  en: A royal summer palace looks over a wide, green-edged bay. Altamira's painted bison are a short trip west.
  ko: 왕실의 여름 별궁이 있는 북부 해변 도시예요. 알타미라 동굴 벽화 박물관이 가까워요.
activities:
  - {en: El Sardinero, ko: 사르디네로 해변}
  - {en: Magdalena Palace, ko: 막달레나 궁전}
  - {en: Centro Botín, ko: 보틴 센터}
nearby:
  - {name: Santillana del Mar, nameKo: 산티야나 델 마르, lat: 43.39, lng: -4.108, travelMinutes: 40}
passInfo:
  mainStation: Santander
  passes: [eurailGlobal, eurailOneCountry]
  reservations:
    en: AVE, Alvia and other long-distance Renfe trains need a reservation.
    ko: AVE, 알비아 등 렌페 장거리 열차는 예약이 필요해요.
connections:
  - id: madrid-santander-train
    mode: train
    operatorId: renfe
    calls: {madrid: 0, valladolid: 68, santander: 255}
    fareEur: 50
    isPassCovered: true
    reservationEur: 6.5
    isApproximate: true
places:
  - id: magdalena-palace
    name: Magdalena Palace
    nameKo: 막달레나 궁전
    kind: palace
    lat: 43.46917
    lng: -3.76611
    visitMinutes: 90
    description: {en: "A royal summer house on its own headland", ko: "곶 위에 선 왕실 여름 별궁"}
  - id: el-sardinero
    name: El Sardinero
    nameKo: 사르디네로 해변
    kind: beach
    lat: 43.47417
    lng: -3.7875
    visitMinutes: 120
    description: {en: "Belle Époque sands by the casino", ko: "카지노 앞 넓은 백사장"}
  - id: centro-botin
    name: Centro Botín
    nameKo: 보틴 센터
    kind: gallery
    lat: 43.46055
    lng: -3.80388
    visitMinutes: 75
    closedOn: [mon]
    description: {en: "Renzo Piano's gallery over the bay", ko: "바다 위로 내민 미술관"}
  - id: altamira-museum
    name: Altamira Museum
    nameKo: 알타미라 박물관
    kind: museum
    lat: 43.37694
    lng: -4.11975
    visitMinutes: 240
    closedOn: [mon]
    bookAhead: true
    isExcursion: true
    description: {en: "An exact replica of the bison cave", ko: "들소 벽화 동굴의 정밀 복제"}
  - id: santander-cathedral
    name: Santander Cathedral
    nameKo: 산탄데르 대성당
    kind: church
    lat: 43.46056
    lng: -3.8075
    visitMinutes: 30
    description: {en: "Two Gothic churches, one on the other", ko: "위아래로 포개진 두 성당"}
  - id: canadio
    name: Cañadío
    kind: restaurant
    lat: 43.4637
    lng: -3.8019
    visitMinutes: 75
    description: {en: "Pintxos and a much-copied cheesecake", ko: "핀초와 치즈케이크가 유명한 곳"}
  - id: bodega-la-cigalena
    name: Bodega La Cigaleña
    kind: restaurant
    lat: 43.46322
    lng: -3.80081
    visitMinutes: 75
    description: {en: "Walls lined with old wine bottles", ko: "옛 와인병이 벽을 채운 식당"}
