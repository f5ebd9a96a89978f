id: aachen
name: Aachen
nameKo: 아헨
localName: Aachen
country: DE
area: central
lat: 50.7753
lng: 6.0839
timezone: Europe/Berlin
rank: 250
nights: {min: 0, usual: 1, max: 2}
bestMonths: [5, 6, 9, 12]
suits: [solo, couple, family]
tastes: [history, food]
scene: cathedral
palette: night
description:
  en: Charlemagne's chapel glitters with gold mosaic. Hot springs and spiced Printen biscuits are the other draws.
  ko: 카를 대제의 예배당이 금빛 모자이크로 반짝여요. 온천과 향신료 과자 프린텐도 명물이에요.
activities:
  - {en: Cathedral, ko: 아헨 대성당}
  - {en: Thermal baths, ko: 카롤루스 온천}
  - {en: Printen, ko: 프린텐}
nearby:
  - {name: Monschau, nameKo: 몬샤우, lat: 50.5545, lng: 6.2408, travelMinutes: 70}
passInfo:
  mainStation: Aachen Hbf
  passes: [eurailGlobal, germanRail]
  reservations:
    en: ICE trains need no reservation; Eurostar to Brussels and Paris does.
    ko: ICE는 예약 없이 타고 브뤼셀·파리행 유로스타는 예약이 필요해요.
connections:
  - id: brussels-frankfurt-train-via-aachen
    mode: train
    operatorId: db
    service: ICE
    calls: {brussels: 0, aachen: 72, cologne: 111, frankfurt: 183}
    fareEur: 70
    isPassCovered: true
    isApproximate: true
  - id: aachen-dusseldorf-train
    mode: train
    operatorId: db
    service: RE
    calls: {aachen: 0, dusseldorf: 80}
    fareEur: 23
    isPassCovered: true
    isApproximate: true
places:
  - id: aachen-cathedral
    name: Aachen Cathedral
    nameKo: 아헨 대성당
    kind: church
    lat: 50.77475
    lng: 6.08392
    visitMinutes: 60
    description: {en: "Charlemagne's octagon and marble throne", ko: "카를 대제의 팔각 예배당과 옥좌"}
  - id: aachen-town-hall
    name: Aachen Town Hall
    nameKo: 아헨 시청
    kind: landmark
    lat: 50.77607
    lng: 6.08378
    visitMinutes: 45
    description: {en: "The hall of the coronation banquets", ko: "대관식 연회가 열리던 홀"}
  - id: cathedral-treasury
    name: Cathedral Treasury
    nameKo: 대성당 보물관
    kind: museum
    lat: 50.77504
    lng: 6.08282
    visitMinutes: 45
    description: {en: "The golden bust of Charlemagne", ko: "카를 대제의 황금 흉상"}
  - id: elisenbrunnen
    name: Elisenbrunnen
    nameKo: 엘리제 샘
    kind: landmark
    lat: 50.77417
    lng: 6.08694
    visitMinutes: 15
    description: {en: "Hot sulphur water in a colonnade", ko: "유황 온천수가 나오는 회랑"}
  - id: suermondt-ludwig-museum
    name: Suermondt-Ludwig Museum
    nameKo: 주어몬트 루트비히 미술관
    kind: gallery
    lat: 50.7735
    lng: 6.09569
    visitMinutes: 90
    closedOn: [mon]
    description: {en: "Medieval woodcarving in a town palace", ko: "저택에 모은 중세 목조각"}
  - id: goldener-schwan
    name: Goldener Schwan
    nameKo: 골데너 슈반
    kind: restaurant
    lat: 50.77652
    lng: 6.08346
    visitMinutes: 75
    description: {en: "Sauerbraten opposite the town hall", ko: "시청 맞은편의 향토 식당"}
  - id: kramerstrasse
    name: Krämerstraße
    nameKo: 크레머 거리
    kind: shoppingStreet
    lat: 50.7755
    lng: 6.0848
    visitMinutes: 30
    closedOn: [sun]
    description: {en: "Printen bakers between cathedral and town hall", ko: "프린텐 과자점이 모인 골목"}
