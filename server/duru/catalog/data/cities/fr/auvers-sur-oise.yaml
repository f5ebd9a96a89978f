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
