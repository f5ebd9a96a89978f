id: banska-stiavnica
name: Banská Štiavnica
nameKo: 반스카슈티아브니차
localName: Banská Štiavnica
aliases: [반스카 슈티아브니차]
country: SK
area: central
lat: 48.4587
lng: 18.8931
timezone: Europe/Bratislava
rank: 500
nights: {min: 0, usual: 1, max: 2}
bestMonths: [5, 6, 7, 8, 9]
suits: [solo, couple]
tastes: [villages, history, romance]
scene: hill-town
palette: autumn
description:
  en: A silver-mining town folded into an old volcano. Red chapels climb the Calvary hill above it.
  ko: 옛 화산 분지에 숨은 은광 마을이에요. 칼바리아 언덕을 따라 붉은 예배당이 이어져요.
activities:
  - {en: Calvary, ko: 칼바리아 언덕}
  - {en: Mine tour, ko: 광산 체험}
nearby:
  - {name: Svätý Anton, nameKo: 스베티 안톤, lat: 48.4211, lng: 18.9406, travelMinutes: 15}
connections:
  - id: bratislava-banska-stiavnica-train
    mode: train
    operatorId: zssk
    calls: {bratislava: 0, banska-stiavnica: 215}
    fareEur: 12
    isPassCovered: true
    changeAt: [Hronská Dúbrava]
    isApproximate: true
places:
  - id: calvary
    name: Calvary
    nameKo: 칼바리아
    localName: Kalvária
    kind: viewpoint
    lat: 48.45806
    lng: 18.89639
    visitMinutes: 90
    description: {en: "Red chapels up a volcanic cone", ko: "화산 언덕을 오르는 붉은 예배당"}
  - id: old-castle
    name: Old Castle
    nameKo: 구성
    localName: Starý zámok
    kind: castle
    lat: 48.45943
    lng: 18.89082
    visitMinutes: 60
    description: {en: "A church turned into a fortress", ko: "요새로 바뀐 옛 성당"}
  - id: new-castle
    name: New Castle
    nameKo: 신성
    localName: Nový zámok
    kind: castle
    lat: 48.45577
    lng: 18.89616
    visitMinutes: 45
    description: {en: "A white watchtower against the Turks", ko: "오스만군을 감시하던 하얀 망루"}
  - id: knocking-tower
    name: Knocking Tower
    nameKo: 클로파치카
    localName: Klopačka
    kind: landmark
    lat: 48.45778
    lng: 18.89226
    visitMinutes: 20
    description: {en: "It woke the miners for their shift", ko: "광부들을 깨우던 나무 종탑"}
  - id: monarchia
    name: Monarchia
    nameKo: 모나르히아
    kind: restaurant
    lat: 48.45815
    lng: 18.89185
    visitMinutes: 75
