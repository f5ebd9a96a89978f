id: auvers-sur-oise
name: Auvers-sur-Oise
nameKo: 오베르쉬르우아즈
localName: Auvers-sur-Oise
aliases: [오베르]
country: FR
area: western
lat: 49.0717
lng: 2.1742
timezone: Europe/Paris
rank: 250
nights: {min: 0, usual: 1, max: 1}
bestMonths: [4, 5, 6, 7, 8, 9]
suits: [solo, couple]
tastes: [art, villages]
scene: vineyard
palette: noon
description:
  en: Van Gogh spent his last seventy days here. The church and wheat fields stand as he painted them.
  ko: 고흐가 마지막 70일을 보낸 마을이에요. 그림 속 교회와 밀밭이 그대로 있어요.
activities:
  - {en: Van Gogh's room, ko: 고흐의 방}
  - {en: Village church, ko: 오베르 교회}
nearby:
  - {name: Pontoise, nameKo: 퐁투아즈, lat: 49.0516, lng: 2.1017, travelMinutes: 15}
connections:
  - id: paris-auvers-sur-oise-transilien
    mode: train
    operatorId: sncf
    service: Transilien
    calls: {paris: 0, auvers-sur-oise: 65}
    fareEur: 2.55
    isPassCovered: true
    changeAt: [Valmondois]
    isApproximate: true
places:
  - id: auberge-ravoux
    name: Auberge Ravoux
    nameKo: 라부 여관
    kind: museum
    lat: 49.0708
    lng: 2.1714
    visitMinutes: 45
    closedOn: [mon, tue]
    description: {en: "The attic room where Van Gogh died", ko: "고흐가 숨을 거둔 다락방"}
  - id: auvers-church
    name: Auvers Church
    nameKo: 오베르 교회
    kind: church
    lat: 49.0727
    lng: 2.1753
    visitMinutes: 20
    description: {en: "The church of the painting in the Orsay", ko: "오르세의 그림 속 그 교회"}
  - id: van-goghs-grave
    name: Van Gogh's Grave
    nameKo: 고흐의 묘
    kind: landmark
    lat: 49.0753
    lng: 2.1789
    visitMinutes: 30
    description: {en: "Vincent and Theo lie under one ivy", ko: "담쟁이 아래 나란한 형제의 묘"}
  - id: chateau-dauvers
    name: Château d'Auvers
    nameKo: 오베르성
    kind: castle
    lat: 49.0731
    lng: 2.1656
    visitMinutes: 75
    closedOn: [mon]
    description: {en: "Terraced gardens and shows about the painter", ko: "계단식 정원과 고흐 전시"}
  - id: maubuisson-abbey
    name: Maubuisson Abbey
    nameKo: 모뷔송 수도원
    kind: landmark
    lat: 49.0462
    lng: 2.1168
    visitMinutes: 60
    description: {en: "Contemporary art in Cistercian halls", ko: "옛 수녀원의 현대 미술"}
