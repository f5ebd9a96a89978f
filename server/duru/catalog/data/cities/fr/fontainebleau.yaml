id: fontainebleau
name: Fontainebleau
nameKo: 퐁텐블로
localName: Fontainebleau
country: FR
area: western
lat: 48.4047
lng: 2.7016
timezone: Europe/Paris
rank: 250
nights: {min: 0, usual: 1, max: 2}
bestMonths: [4, 5, 6, 9, 10]
suits: [solo, couple, family]
tastes: [history, art, nature]
scene: castle
palette: autumn
description:
  en: Kings came to hunt and Napoleon to say farewell. The palace is far quieter than Versailles.
  ko: 왕들의 사냥터이자 나폴레옹이 사랑한 궁전이에요. 베르사유보다 훨씬 한적해요.
activities:
  - {en: Palace, ko: 퐁텐블로궁}
  - {en: Forest walk, ko: 숲 산책}
  - {en: Barbizon, ko: 바르비종}
nearby:
  - {name: Barbizon, nameKo: 바르비종, lat: 48.4453, lng: 2.6044, travelMinutes: 15}
  - {name: Moret-sur-Loing, nameKo: 모레쉬르루앙, lat: 48.3725, lng: 2.8172, travelMinutes: 15}
passInfo:
  mainStation: Fontainebleau-Avon
  passes: [eurailGlobal, eurailOneCountry]
  reservations:
    en: The TER trains that call here need no reservation.
    ko: 이 역에 서는 TER 열차는 예약 없이 타요.
connections:
  - id: paris-fontainebleau-transilien
    mode: train
    operatorId: sncf
    service: Transilien
    calls: {paris: 0, fontainebleau: 40}
    fareEur: 2.55
    isPassCovered: true
    isApproximate: true
places:
  - id: chateau-de-fontainebleau
    name: Château de Fontainebleau
    nameKo: 퐁텐블로 궁전
    kind: palace
    lat: 48.40194
    lng: 2.69806
    visitMinutes: 150
    closedOn: [tue]
    description: {en: "Napoleon's throne and a horseshoe stair", ko: "나폴레옹의 옥좌와 말굽 계단"}
  - id: forest-of-fontainebleau
    name: Forest of Fontainebleau
    nameKo: 퐁텐블로 숲
    localName: Forêt de Fontainebleau
    kind: nature
    lat: 48.39704
    lng: 2.69236
    visitMinutes: 120
    description: {en: "Sandy trails among famous boulders", ko: "볼더링으로 유명한 바위 숲"}
  - id: vaux-le-vicomte
    name: Vaux-le-Vicomte
    nameKo: 보르비콩트성
    kind: castle
    lat: 48.56583
    lng: 2.71415
    visitMinutes: 210
    isExcursion: true
    description: {en: "The château that made Louis XIV jealous", ko: "루이 14세가 질투한 성"}
  - id: barbizon
    name: Barbizon
    nameKo: 바르비종
    kind: district
    lat: 48.4453
    lng: 2.6044
    visitMinutes: 90
    description: {en: "The village where Millet painted The Angelus", ko: "밀레가 만종을 그린 마을"}
  - id: loree-des-sablons
    name: L'Orée des Sablons
    kind: restaurant
    lat: 48.40476
    lng: 2.69823
    visitMinutes: 75
    description: {en: "Game dishes on a pedestrian street", ko: "보행자 거리의 수렵육 요리 식당"}
  - id: rue-grande
    name: Rue Grande
    nameKo: 그랑드 거리
    kind: shoppingStreet
    lat: 48.4068
    lng: 2.7035
    visitMinutes: 30
