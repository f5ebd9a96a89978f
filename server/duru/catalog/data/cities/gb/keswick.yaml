id: keswick
name: Keswick
nameKo: 케직
localName: Keswick
aliases: [케즈윅]
country: GB
area: western
lat: 54.6005
lng: -3.137
timezone: Europe/London
rank: 350
nights: {min: 1, usual: 2, max: 3}
bestMonths: [5, 6, 7, 8, 9, 10]
suits: [solo, couple, friends]
tastes: [nature]
scene: alpine-lake
palette: sunrise
description:
  en: A slate town of walkers sits beside Derwentwater. Take the launch over and climb Catbells.
  ko: 더웬트 호숫가에 자리한 도보 여행자의 마을이에요. 배로 건너가 캣벨스 언덕에 올라요.
activities:
  - {en: Catbells hike, ko: 캣벨스 하이킹}
  - {en: Derwentwater, ko: 더웬트 호수}
  - {en: Stone circle, ko: 스톤 서클}
nearby:
  - {name: Buttermere, nameKo: 버터미어, lat: 54.5333, lng: -3.2667, travelMinutes: 35}
  - {name: Grasmere, nameKo: 그래스미어, lat: 54.4494, lng: -3.0212, travelMinutes: 28}
connections:
  - id: windermere-keswick-bus
    mode: bus
    operatorId: stagecoach
    calls: {windermere: 0, keswick: 62}
    fareEur: 4
    isApproximate: true
  - id: london-keswick-avanti-west-coast
    mode: train
    operatorId: national-rail
    service: Avanti West Coast
    calls: {london: 0, keswick: 240}
    fareEur: 85
    isPassCovered: true
    changeAt: [Penrith]
    isApproximate: true
  - id: edinburgh-keswick-transpennine-express
    mode: train
    operatorId: national-rail
    service: TransPennine Express
    calls: {edinburgh: 0, keswick: 160}
    fareEur: 40
    isPassCovered: true
    changeAt: [Penrith]
    isApproximate: true
