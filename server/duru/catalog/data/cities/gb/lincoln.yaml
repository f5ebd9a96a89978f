id: lincoln
name: Lincoln
nameKo: 링컨
localName: Lincoln
country: GB
area: western
lat: 53.233
lng: -0.5385
timezone: Europe/London
rank: 500
nights: {min: 0, usual: 1, max: 1}
bestMonths: [4, 5, 6, 7, 8, 9]
suits: [solo, couple]
tastes: [history]
scene: cathedral
palette: sunset
description:
  en: Steep Hill lives up to its name. At the top, a vast cathedral faces a castle with a Magna Carta.
  ko: 가파른 골목을 오르면 거대한 대성당이 나타나요. 맞은편 성에는 대헌장 원본이 있어요.
activities:
  - {en: Cathedral, ko: 링컨 대성당}
  - {en: Steep Hill, ko: 스티프 힐}
  - {en: Castle walls, ko: 성벽 걷기}
nearby:
  - {name: Newark-on-Trent, nameKo: 뉴어크, lat: 53.076, lng: -0.809, travelMinutes: 25}
connections:
  - id: london-lincoln-lner
    mode: train
    operatorId: national-rail
    service: LNER
    calls: {london: 0, lincoln: 118}
    fareEur: 50
    isPassCovered: true
    isApproximate: true
  - id: lincoln-york-lner
    mode: train
    operatorId: national-rail
    service: LNER
    calls: {lincoln: 0, york: 95}
    fareEur: 35
    isPassCovered: true
    changeAt: [Doncaster]
    isApproximate: true
