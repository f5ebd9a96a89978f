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
