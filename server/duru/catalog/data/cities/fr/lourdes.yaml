id: lourdes
name: Lourdes
nameKo: 루르드
localName: Lourdes
country: FR
area: western
lat: 43.0965
lng: -0.049
timezone: Europe/Paris
rank: 250
nights: {min: 1, usual: 2, max: 3}
bestMonths: [4, 5, 6, 7, 8, 9, 10]
suits: [solo, family]
tastes: [history, nature]
scene: cathedral
palette: night
description:
  en: Pilgrims come to the grotto where Bernadette had her visions. Candles fill the esplanade each evening.
  ko: 성모 발현 동굴을 찾아 전 세계 순례자가 모여요. 저녁마다 촛불 행렬이 이어져요.
activities:
  - {en: Grotto, ko: 마사비엘 동굴}
  - {en: Candle procession, ko: 촛불 행렬}
  - {en: Pic du Jer, ko: 픽 뒤 제르}
nearby:
  - {name: Gavarnie, nameKo: 가바르니, lat: 42.733, lng: -0.009, travelMinutes: 60}
  - {name: Pau, nameKo: 포, lat: 43.3112, lng: -0.3558, travelMinutes: 30}
passInfo:
  mainStation: Lourdes
  passes: [eurailGlobal, eurailOneCountry]
  reservations:
    en: TGV and most Intercités trains need a seat reservation; TER trains do not.
    ko: TGV와 대부분의 앵테르시테는 좌석 예약이 필요하고 TER은 예약 없이 타요.
connections:
  - id: paris-lourdes-tgv-inoui
    mode: train
    operatorId: sncf
    service: TGV INOUI
    calls: {paris: 0, bordeaux: 126, lourdes: 290}
    fareEur: 85
    isPassCovered: true
    reservationEur: 10
    isApproximate: true
  - id: paris-lourdes-intercites-de-nuit
    mode: nightTrain
    operatorId: sncf
    service: Intercités de nuit
    calls: {paris: 0, lourdes: 660}
    fareEur: 55
    isPassCovered: true
    reservationEur: 20
    isOvernight: true
    isApproximate: true
places:
  - id: massabielle-grotto
    name: Massabielle Grotto
    nameKo: 마사비엘 동굴
    kind: church
    lat: 43.09754
    lng: -0.05851
    visitMinutes: 60
    description: {en: "Site of the 1858 apparitions and the spring", ko: "1858년 성모 발현지와 샘물"}
  - id: rosary-basilica
    name: Rosary Basilica
    nameKo: 로사리오 대성당
    kind: church
    lat: 43.0975
    lng: -0.0575
    visitMinutes: 30
    description: {en: "Mosaic chapels under a gilded crown", ko: "황금 왕관 아래의 모자이크"}
  - id: upper-basilica
    name: Upper Basilica
    nameKo: 무염 시태 성당
    kind: church
    lat: 43.0975
    lng: -0.05806
    visitMinutes: 30
    description: {en: "The spire built directly above the grotto", ko: "동굴 바로 위에 세운 성당"}
  - id: lourdes-castle
    name: Lourdes Castle
    nameKo: 루르드성
    localName: Château fort de Lourdes
    kind: castle
    lat: 43.09667
    lng: -0.04917
    visitMinutes: 75
    description: {en: "A Pyrenean museum on a rock", ko: "바위 위 요새의 피레네 박물관"}
  - id: pic-du-jer
    name: Pic du Jer
    nameKo: 픽 뒤 제르
    kind: viewpoint
    lat: 43.0797
    lng: -0.03111
    visitMinutes: 90
    description: {en: "A funicular from 1900 to a mountain view", ko: "옛 푸니쿨라로 오르는 전망대"}
  - id: rue-de-la-grotte
    name: Rue de la Grotte
    nameKo: 그로트 거리
    kind: shoppingStreet
    lat: 43.0952
    lng: -0.0495
    visitMinutes: 30
    description: {en: "Rosaries, candles and water bottles", ko: "묵주와 초, 성수병 가게"}
