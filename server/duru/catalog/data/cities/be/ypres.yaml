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
places:
  - id: menin-gate
    name: Menin Gate
    nameKo: 메닌 문
    kind: landmark
    lat: 50.85205
    lng: 2.89107
    visitMinutes: 45
    description: {en: "The Last Post sounds at 20:00 every day", ko: "매일 저녁 8시의 추모 나팔"}
  - id: in-flanders-fields-museum
    name: In Flanders Fields Museum
    nameKo: 플랑드르 전쟁 박물관
    kind: museum
    lat: 50.85152
    lng: 2.88611
    visitMinutes: 120
    description: {en: "The Great War told inside the Cloth Hall", ko: "직물 회관에서 보는 1차 대전"}
  - id: st-martins-cathedral
    name: St Martin's Cathedral
    nameKo: 성 마르틴 대성당
    kind: church
    lat: 50.85181
    lng: 2.885
    visitMinutes: 20
    description: {en: "Rebuilt from rubble in the 1920s", ko: "잔해에서 다시 세운 성당"}
  - id: tyne-cot-cemetery
    name: Tyne Cot Cemetery
    nameKo: 타인 콧 묘지
    kind: landmark
    lat: 50.8875
    lng: 2.99889
    visitMinutes: 60
    description: {en: "Nearly 12,000 Commonwealth graves", ko: "영연방 최대의 전쟁 묘지"}
  - id: klei
    name: Klei
    kind: restaurant
    lat: 50.85132
    lng: 2.88768
    visitMinutes: 75
    description: {en: "Modern cooking on the main square", ko: "중앙 광장의 모던 요리"}
  - id: grote-markt
    name: Grote Markt
    nameKo: 그로터 마르크트
    kind: market
    lat: 50.85139
    lng: 2.88694
    visitMinutes: 30
    description: {en: "Chocolate shops and a Saturday market", ko: "초콜릿 가게와 토요 시장"}
