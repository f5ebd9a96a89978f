id: blois
name: Blois
nameKo: 블루아
localName: Blois
aliases: [샹보르, Chambord]
country: FR
area: western
lat: 47.586
lng: 1.334
timezone: Europe/Paris
rank: 250
nights: {min: 0, usual: 1, max: 2}
bestMonths: [4, 5, 6, 7, 9]
suits: [couple, family]
tastes: [history]
scene: castle
palette: noon
description:
  en: One courtyard shows four centuries of royal building. Chambord's forest of turrets is a shuttle away.
  ko: 네 시대의 건축이 한 안뜰에 모인 왕궁이 있어요. 샹보르성으로 가는 관문이에요.
activities:
  - {en: Chambord, ko: 샹보르성}
  - {en: Royal château, ko: 블루아성}
  - {en: Loire cycling, ko: 루아르 자전거}
nearby:
  - {name: Chambord, nameKo: 샹보르성, lat: 47.6161, lng: 1.5172, travelMinutes: 35}
  - {name: Cheverny, nameKo: 슈베르니성, lat: 47.5008, lng: 1.4595, travelMinutes: 25}
passInfo:
  mainStation: Blois-Chambord
  passes: [eurailGlobal, eurailOneCountry]
  reservations:
    en: The TER trains that call here need no reservation.
    ko: 이 역에 서는 TER 열차는 예약 없이 타요.
connections:
  - id: paris-tours-remi-express
    mode: train
    operatorId: sncf
    service: Rémi Express
    calls: {paris: 0, blois: 88, amboise: 106, tours: 124}
    fareEur: 35
    isPassCovered: true
    isApproximate: true
  - id: tours-blois-ter
    mode: train
    operatorId: sncf
    service: TER
    calls: {tours: 0, amboise: 20, blois: 40}
    fareEur: 12
    isPassCovered: true
    isApproximate: true
places:
  - id: chateau-de-blois
    name: Château de Blois
    nameKo: 블루아성
    kind: castle
    lat: 47.5855
    lng: 1.33095
    visitMinutes: 90
    description: {en: "An open spiral stair and a royal murder", ko: "나선 계단이 유명한 왕궁"}
  - id: chateau-de-chambord
    name: Château de Chambord
    nameKo: 샹보르성
    kind: castle
    lat: 47.61611
    lng: 1.51722
    visitMinutes: 240
    isExcursion: true
    description: {en: "A roofscape of turrets in a deer forest", ko: "사냥 숲 속 첨탑의 성"}
  - id: chateau-de-cheverny
    name: Château de Cheverny
    nameKo: 슈베르니성
    kind: castle
    lat: 47.50028
    lng: 1.45806
    visitMinutes: 180
    isExcursion: true
    description: {en: "The model for Tintin's Marlinspike Hall", ko: "땡땡 만화 속 저택의 모델"}
  - id: maison-de-la-magie
    name: Maison de la Magie
    nameKo: 마술의 집
    kind: museum
    lat: 47.58639
    lng: 1.33295
    visitMinutes: 90
    description: {en: "Dragons lean out of the windows", ko: "창문에서 용이 나오는 마술관"}
  - id: blois-cathedral
    name: Blois Cathedral
    nameKo: 블루아 대성당
    kind: church
    lat: 47.58849
    lng: 1.33652
    visitMinutes: 20
    description: {en: "A rose terrace behind looks over the Loire", ko: "루아르강이 보이는 장미 테라스"}
  - id: brut-maison-de-cuisine
    name: Brut Maison de Cuisine
    kind: restaurant
    lat: 47.58347
    lng: 1.3385
    visitMinutes: 75
  - id: rue-du-commerce
    name: Rue du Commerce
    nameKo: 코메르스 거리
    kind: shoppingStreet
    lat: 47.5869
    lng: 1.3345
    visitMinutes: 30
    description: {en: "Pedestrian shopping below the château", ko: "성 아래 보행자 쇼핑 거리"}
