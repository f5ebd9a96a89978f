id: sinaia
name: Sinaia
nameKo: 시나이아
localName: Sinaia
aliases: [시나야, 펠레슈성]
country: RO
area: eastern
lat: 45.35
lng: 25.5481
timezone: Europe/Bucharest
rank: 250
nights: {min: 0, usual: 1, max: 2}
bestMonths: [1, 2, 6, 7, 8, 9]
suits: [couple, family]
tastes: [history, nature, romance]
scene: castle
palette: spring
description:
  en: Romania's first king built his summer castle in these woods. Cable cars climb on to the Bucegi plateau.
  ko: 루마니아 첫 국왕의 여름 궁전 펠레슈성이 숲속에 있어요. 케이블카로 부체지산에도 올라요.
activities:
  - {en: Peleș Castle, ko: 펠레슈성}
  - {en: Bucegi cable car, ko: 부체지 케이블카}
nearby:
  - {name: Brașov, nameKo: 브라쇼브, lat: 45.6422, lng: 25.5889, travelMinutes: 60}
passInfo:
  mainStation: Sinaia
  passes: [eurailGlobal, eurailOneCountry]
  reservations:
    en: InterRegio, InterCity and night trains need a reservation; Regio trains do not.
    ko: IR, IC와 야간열차는 예약이 필요하고 레지오 열차는 예약 없이 타요.
connections:
  - id: bucharest-sighisoara-train
    mode: train
    operatorId: cfr
    service: IR
    calls: {bucharest: 0, sinaia: 88, brasov: 148, sighisoara: 315}
    fareEur: 24
    isPassCovered: true
    reservationEur: 1
    isApproximate: true
places:
  - id: peles-castle
    name: Peleș Castle
    nameKo: 펠레슈성
    kind: castle
    lat: 45.35972
    lng: 25.54278
    visitMinutes: 120
    closedOn: [mon]
    bookAhead: true
    description: {en: "Carved walnut halls and a glass roof", ko: "호두나무 조각으로 채운 여름 궁전"}
  - id: pelisor-castle
    name: Pelișor Castle
    nameKo: 펠리쇼르성
    kind: castle
    lat: 45.36057
    lng: 25.53915
    visitMinutes: 60
    closedOn: [mon]
    description: {en: "Queen Marie's Art Nouveau gold room", ko: "마리 왕비의 황금 방"}
  - id: sinaia-monastery
    name: Sinaia Monastery
    nameKo: 시나이아 수도원
    kind: church
    lat: 45.35533
    lng: 25.54962
    visitMinutes: 40
    description: {en: "Named after Mount Sinai in 1695", ko: "시나이산에서 이름을 딴 수도원"}
  - id: enescu-memorial-house
    name: Enescu Memorial House
    nameKo: 에네스쿠 기념관
    kind: museum
    lat: 45.366
    lng: 25.548
    visitMinutes: 40
    closedOn: [mon]
    description: {en: "The composer's mountain villa", ko: "작곡가 에네스쿠의 산장"}
