id: mikulov
name: Mikulov
nameKo: 미쿨로프
localName: Mikulov
country: CZ
area: central
lat: 48.8064
lng: 16.6378
timezone: Europe/Prague
rank: 350
nights: {min: 0, usual: 1, max: 2}
bestMonths: [5, 6, 9, 10]
suits: [solo, couple]
tastes: [villages, food]
scene: vineyard
palette: golden
description:
  en: A chateau rises over South Moravia's vineyards. Climb Holy Hill for sunset, then find a cellar.
  ko: 남모라비아 포도밭 위로 성이 솟은 와인 마을이에요. 성스러운 언덕에서 노을을 봐요.
activities:
  - {en: Holy Hill, ko: 성스러운 언덕}
  - {en: Wine cellars, ko: 와인 셀러}
nearby:
  - {name: Lednice, nameKo: 레드니체, lat: 48.7999, lng: 16.8034, travelMinutes: 30}
connections:
  - id: brno-mikulov-train
    mode: train
    operatorId: cd
    calls: {brno: 0, mikulov: 70}
    fareEur: 6
    isPassCovered: true
    changeAt: [Břeclav]
    isApproximate: true
  - id: vienna-mikulov-train
    mode: train
    operatorId: cd
    calls: {vienna: 0, mikulov: 95}
    fareEur: 20
    isPassCovered: true
    changeAt: [Břeclav]
    isApproximate: true
places:
  - id: mikulov-castle
    name: Mikulov Castle
    nameKo: 미쿨로프성
    kind: castle
    lat: 48.80682
    lng: 16.6367
    visitMinutes: 90
    description: {en: "Terraced gardens and a giant barrel", ko: "계단 정원과 거대한 와인 통"}
  - id: holy-hill
    name: Holy Hill
    nameKo: 성스러운 언덕
    localName: Svatý kopeček
    kind: viewpoint
    lat: 48.807
    lng: 16.64819
    visitMinutes: 75
    description: {en: "White chapels above the vineyards", ko: "포도밭 위 하얀 예배당의 언덕"}
  - id: lednice-chateau
    name: Lednice Chateau
    nameKo: 레드니체성
    kind: palace
    lat: 48.80139
    lng: 16.80556
    visitMinutes: 180
    isExcursion: true
    description: {en: "A neo-Gothic palace with a minaret", ko: "미너렛이 있는 정원 궁전"}
  - id: valtice-chateau
    name: Valtice Chateau
    nameKo: 발티체성
    kind: palace
    lat: 48.73951
    lng: 16.7557
    visitMinutes: 150
    isExcursion: true
    description: {en: "Taste the nation's top wines in its cellar", ko: "체코 대표 와인을 맛보는 궁전"}
