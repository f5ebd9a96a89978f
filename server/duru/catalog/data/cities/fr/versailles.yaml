id: versailles
name: Versailles
nameKo: 베르사유
localName: Versailles
aliases: [베르사이유]
country: FR
area: western
lat: 48.8049
lng: 2.1304
timezone: Europe/Paris
rank: 150
nights: {min: 0, usual: 1, max: 2}
bestMonths: [4, 5, 6, 7, 9]
suits: [solo, couple, family]
tastes: [history, art, romance]
scene: castle
palette: golden
description:
  en: Louis XIV built a palace to outshine all others. Its gardens run to the horizon.
  ko: 루이 14세가 지은 가장 화려한 궁전이 있어요. 정원은 지평선까지 이어져요.
activities:
  - {en: Hall of Mirrors, ko: 거울의 방}
  - {en: Palace gardens, ko: 궁전 정원}
  - {en: Trianon, ko: 트리아농}
nearby:
  - {name: Paris, nameKo: 파리, lat: 48.8566, lng: 2.3522, travelMinutes: 40}
  - {name: Chartres, nameKo: 샤르트르, lat: 48.4469, lng: 1.489, travelMinutes: 55}
passInfo:
  mainStation: Versailles-Chantiers
  passes: [eurailGlobal, eurailOneCountry]
  reservations:
    en: The TER trains that call here need no reservation.
    ko: 이 역에 서는 TER 열차는 예약 없이 타요.
connections:
  - id: paris-versailles-transilien
    mode: train
    operatorId: sncf
    service: Transilien
    calls: {paris: 0, versailles: 20}
    fareEur: 2.55
    isPassCovered: true
    isApproximate: true
places:
  - id: palace-of-versailles
    name: Palace of Versailles
    nameKo: 베르사유 궁전
    kind: palace
    lat: 48.80472
    lng: 2.12028
    visitMinutes: 180
    closedOn: [mon]
    bookAhead: true
    description: {en: "The Hall of Mirrors and the king's bedchamber", ko: "거울의 방과 왕의 침실"}
  - id: gardens-of-versailles
    name: Gardens of Versailles
    nameKo: 베르사유 정원
    kind: park
    lat: 48.80806
    lng: 2.10833
    visitMinutes: 120
    description: {en: "Fountains play on show days, spring to autumn", ko: "봄부터 가을까지 열리는 분수 쇼"}
  - id: petit-trianon
    name: Petit Trianon
    nameKo: 프티 트리아농
    kind: palace
    lat: 48.81569
    lng: 2.10972
    visitMinutes: 60
    closedOn: [mon]
    description: {en: "Marie Antoinette's private retreat", ko: "마리 앙투아네트의 별궁"}
  - id: grand-trianon
    name: Grand Trianon
    nameKo: 그랑 트리아농
    kind: palace
    lat: 48.81472
    lng: 2.10472
    visitMinutes: 60
    closedOn: [mon]
    description: {en: "A low palace of pink marble", ko: "분홍 대리석의 별궁"}
  - id: potager-du-roi
    name: Potager du Roi
    nameKo: 왕의 채소밭
    kind: park
    lat: 48.79861
    lng: 2.12111
    visitMinutes: 45
    closedOn: [mon]
    description: {en: "The king's kitchen garden, still harvested", ko: "지금도 수확하는 왕실 텃밭"}
  - id: ore
    name: Ore
    nameKo: 오르
    kind: restaurant
    lat: 48.804
    lng: 2.12166
    visitMinutes: 75
    description: {en: "Alain Ducasse's café inside the palace", ko: "궁전 안 알랭 뒤카스의 식당"}
  - id: marche-notre-dame
    name: Marché Notre-Dame
    nameKo: 노트르담 시장
    kind: market
    lat: 48.8068
    lng: 2.1323
    visitMinutes: 45
    closedOn: [mon]
    description: {en: "Buy a picnic for the Grand Canal", ko: "피크닉 장을 보기 좋은 시장"}
