id: vianden
name: Vianden
nameKo: 비안덴
localName: Vianden
aliases: [비앙덴]
country: LU
area: western
lat: 49.934
lng: 6.206
timezone: Europe/Luxembourg
rank: 350
nights: {min: 0, usual: 1, max: 1}
bestMonths: [5, 6, 7, 8, 9, 10]
suits: [couple, family]
tastes: [history, villages, nature]
scene: castle
palette: autumn
description:
  en: A restored castle rides above the wooded Our valley. Victor Hugo spent a summer of exile by the bridge.
  ko: 숲이 우거진 계곡 위로 중세 성이 솟아 있어요. 빅토르 위고가 머물던 마을이에요.
activities:
  - {en: Vianden Castle, ko: 비안덴성}
  - {en: Chairlift, ko: 체어리프트}
nearby:
  - {name: Clervaux, nameKo: 클레르보, lat: 50.0547, lng: 6.0314, travelMinutes: 35}
connections:
  - id: luxembourg-vianden-train
    mode: train
    operatorId: cfl
    calls: {luxembourg: 0, vianden: 70}
    fareEur: 0
    isPassCovered: true
    changeAt: [Ettelbruck]
    isApproximate: true
