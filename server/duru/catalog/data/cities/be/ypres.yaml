id: ypres
name: Ypres
nameKo: 이프르
localName: Ieper
aliases: [이퍼르]
country: BE
area: western
lat: 50.851
lng: 2.886
timezone: Europe/Brussels
rank: 500
nights: {min: 0, usual: 1, max: 2}
bestMonths: [4, 5, 6, 7, 8, 9, 10, 11]
suits: [solo, family]
tastes: [history]
scene: old-town
palette: autumn
description:
  en: The Great War levelled it and the town rebuilt every gable. Buglers sound the Last Post each evening.
  ko: 1차 대전으로 무너진 도시를 그대로 다시 세웠어요. 저녁마다 추모 나팔이 울려요.
activities:
  - {en: Last Post, ko: 추모 나팔 의식}
  - {en: Flanders Fields, ko: 플랑드르 전쟁 박물관}
nearby:
  - {name: Passendale, nameKo: 파스샹달, lat: 50.9, lng: 3.02, travelMinutes: 20}
connections:
  - id: ghent-ypres-intercity
    mode: train
    operatorId: sncb
    service: InterCity
    calls: {ghent: 0, ypres: 68}
    fareEur: 13
    isPassCovered: true
    changeAt: [Kortrijk]
    isApproximate: true
  - id: bruges-ypres-intercity
    mode: train
    operatorId: sncb
    service: InterCity
    calls: {bruges: 0, ypres: 95}
    fareEur: 14
    isPassCovered: true
    changeAt: [Kortrijk]
    isApproximate: true
