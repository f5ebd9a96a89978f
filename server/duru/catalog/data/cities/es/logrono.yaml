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
  - id: barcelona-bilbao-train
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
places:
  - id: la-redonda
    name: La Redonda
    nameKo: 라 레돈다 대성당
    kind: church
    lat: 42.46652
    lng: -2.44553
    visitMinutes: 30
    description: {en: "Twin towers with storks on top", ko: "황새가 둥지를 튼 쌍둥이 탑"}
  - id: san-bartolome
    name: San Bartolomé
    nameKo: 산 바르톨로메 성당
    kind: church
    lat: 42.4672
    lng: -2.44356
    visitMinutes: 15
    description: {en: "A portal carved like a picture book", ko: "그림책처럼 조각한 정문"}
  - id: museum-of-la-rioja
    name: Museum of La Rioja
    nameKo: 라 리오하 박물관
    kind: museum
    lat: 42.46578
    lng: -2.44887
    visitMinutes: 50
    closedOn: [mon]
    description: {en: "The region's story in a baroque palace", ko: "바로크 저택의 향토 박물관"}
  - id: laguardia
    name: Laguardia
    nameKo: 라과르디아
    kind: district
    lat: 42.55528
    lng: -2.58545
    visitMinutes: 180
    isExcursion: true
    description: {en: "Walled wine village on cellars", ko: "와인 저장고 위의 성벽 마을"}
  - id: calle-laurel
    name: Calle Laurel
    nameKo: 라우렐 골목
    kind: foodStreet
    lat: 42.46538
    lng: -2.44912
    visitMinutes: 75
    description: {en: "Dozens of bars in two hundred metres", ko: "한 골목에 모인 수십 개의 바"}
  - id: bar-soriano
    name: Bar Soriano
    nameKo: 소리아노
    kind: bar
    lat: 42.46565
    lng: -2.44913
    visitMinutes: 20
    description: {en: "Only garlic mushrooms, topped with prawn", ko: "새우를 얹은 양송이 하나만 팔아요"}
  - id: san-blas-market
    name: San Blas Market
    nameKo: 산 블라스 시장
    kind: market
    lat: 42.46573
    lng: -2.44722
    visitMinutes: 45
    closedOn: [sun]
    description: {en: "Peppers and chorizo next to Laurel", ko: "라우렐 옆 고추와 초리소 시장"}
