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
