id: york
name: York
nameKo: 요크
localName: York
country: GB
area: western
lat: 53.96
lng: -1.083
timezone: Europe/London
rank: 150
nights: {min: 1, usual: 2, max: 3}
bestMonths: [4, 5, 6, 7, 8, 9, 12]
suits: [solo, couple, family]
tastes: [history, shopping]
scene: cathedral
palette: golden
description:
  en: Walk the medieval walls around a giant Minster. The Shambles overhangs like a wizards' alley.
  ko: 중세 성벽 위를 걸으며 거대한 대성당을 바라봐요. 섐블스 골목은 마법사 거리를 닮았어요.
activities:
  - {en: York Minster, ko: 요크 민스터}
  - {en: The Shambles, ko: 섐블스}
  - {en: City walls, ko: 성벽 걷기}
nearby:
  - {name: Castle Howard, nameKo: 캐슬 하워드, lat: 54.1214, lng: -0.9058, travelMinutes: 40}
  - {name: Knaresborough, nameKo: 네어즈버러, lat: 54.0091, lng: -1.4685, travelMinutes: 27}
passInfo:
  mainStation: York
  passes: [eurailGlobal, britRail]
  reservations:
    en: Daytime trains need no reservation; where seats can be reserved, it is free at a station.
    ko: 주간 열차는 예약 없이 타요. 지정석이 있는 열차는 역에서 무료로 예약할 수 있어요.
connections:
  - id: cambridge-york-lner
    mode: train
    operatorId: national-rail
    service: LNER
    calls: {cambridge: 0, york: 145}
    fareEur: 60
    isPassCovered: true
    changeAt: [Peterborough]
    isApproximate: true
