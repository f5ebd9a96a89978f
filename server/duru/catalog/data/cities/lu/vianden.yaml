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
places:
  - id: vianden-castle
    name: Vianden Castle
    nameKo: 비안덴성
    kind: castle
    lat: 49.935
    lng: 6.20278
    visitMinutes: 90
    description: {en: "Romanesque halls and a two-storey chapel", ko: "로마네스크 홀과 2층 예배당"}
  - id: vianden-chairlift
    name: Vianden Chairlift
    nameKo: 비안덴 체어리프트
    kind: ride
    lat: 49.937
    lng: 6.2059
    visitMinutes: 45
    description: {en: "Floats over the river to a castle view", ko: "강을 건너 성 전망대로 올라요"}
  - id: victor-hugo-house
    name: Victor Hugo House
    nameKo: 빅토르 위고의 집
    kind: museum
    lat: 49.9339
    lng: 6.20784
    visitMinutes: 30
    closedOn: [mon]
    description: {en: "His lodgings of 1871, by the bridge", ko: "1871년에 머문 다리 옆 집"}
  - id: bourscheid-castle
    name: Bourscheid Castle
    nameKo: 부르샤이트성
    kind: castle
    lat: 49.90536
    lng: 6.07967
    visitMinutes: 75
    description: {en: "Wide ruins over a bend of the Sûre", ko: "강굽이 위의 넓은 성터"}
  - id: ancien-cinema
    name: Ancien Cinéma
    kind: cafe
    lat: 49.93325
    lng: 6.20671
    visitMinutes: 45
    description: {en: "Coffee and films in the old picture house", ko: "옛 영화관을 고친 카페"}
