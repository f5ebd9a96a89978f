id: logrono
name: Logroño
nameKo: 로그로뇨
localName: Logroño
aliases: [Rioja, 리오하]
country: ES
area: southern
lat: 42.466
lng: -2.446
timezone: Europe/Madrid
rank: 500
nights: {min: 0, usual: 1, max: 2}
bestMonths: [5, 6, 9, 10]
suits: [solo, couple, friends]
tastes: [food, nightlife]
scene: vineyard
palette: autumn
description:
  en: Rioja's capital eats standing up on Calle Laurel. Each bar cooks one speciality to go with the local red.
  ko: 리오하 와인의 중심지이자 순례길 도시예요. 라우렐 골목의 양송이 타파스가 유명해요.
activities:
  - {en: Calle Laurel, ko: 라우렐 골목}
  - {en: Rioja wineries, ko: 리오하 와이너리}
nearby:
  - {name: Haro, nameKo: 아로, lat: 42.577, lng: -2.847, travelMinutes: 45}
connections:
  - id: barcelona-bilbao-train-via-zaragoza
    mode: train
    operatorId: renfe
    calls: {barcelona: 0, zaragoza: 105, logrono: 235, bilbao: 400}
    fareEur: 60
    isPassCovered: true
    reservationEur: 6.5
    isApproximate: true
  - id: pamplona-logrono-bus
    mode: bus
    operatorId: la-estellesa
    calls: {pamplona: 0, logrono: 75}
    fareEur: 10
    isApproximate: true
  - id: madrid-logrono-bus
    mode: bus
    operatorId: alsa
    calls: {madrid: 0, logrono: 245}
    fareEur: 27
    isApproximate: true
