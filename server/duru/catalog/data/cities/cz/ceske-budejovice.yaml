id: ceske-budejovice
name: České Budějovice
nameKo: 체스케부데요비체
localName: České Budějovice
aliases: [체스케 부데요비체, Budweis]
country: CZ
area: central
lat: 48.9745
lng: 14.4743
timezone: Europe/Prague
rank: 350
nights: {min: 0, usual: 1, max: 2}
bestMonths: [5, 6, 7, 9]
suits: [solo, friends]
tastes: [food, history]
scene: old-town
palette: noon
description:
  en: The original Budweiser is brewed near a vast arcaded square. White Hluboká Castle is just up the river.
  ko: 원조 버드와이저, 부드바르 맥주의 고향이에요. 새하얀 흘루보카성도 가까워요.
activities:
  - {en: Budvar brewery, ko: 부드바르 양조장}
  - {en: Black Tower, ko: 검은 탑}
  - {en: Hluboká Castle, ko: 흘루보카성}
nearby:
  - {name: Český Krumlov, nameKo: 체스키크룸로프, lat: 48.8109, lng: 14.3152, travelMinutes: 30}
  - {name: Holašovice, nameKo: 홀라쇼비체, lat: 48.969, lng: 14.2725, travelMinutes: 35}
passInfo:
  mainStation: České Budějovice
  passes: [eurailGlobal, eurailOneCountry]
  reservations:
    en: Reservations are optional on České dráhy trains to Prague.
    ko: 프라하행 체코 철도 열차는 좌석 예약이 선택이에요.
connections:
  - id: prague-linz-train
    mode: train
    operatorId: cd
    service: EC
    calls: {prague: 0, ceske-budejovice: 102, linz: 222}
    fareEur: 25
    isPassCovered: true
    isApproximate: true
  - id: prague-cesky-krumlov-bus
    mode: bus
    operatorId: regiojet
    calls: {prague: 0, ceske-budejovice: 135, cesky-krumlov: 170}
    fareEur: 10
    isApproximate: true
  - id: ceske-budejovice-cesky-krumlov-train
    mode: train
    operatorId: gw-train-regio
    calls: {ceske-budejovice: 0, cesky-krumlov: 45}
    fareEur: 2
    isApproximate: true
  - id: ceske-budejovice-telc-train
    mode: train
    operatorId: cd
    calls: {ceske-budejovice: 0, telc: 160}
    fareEur: 10
    isPassCovered: true
    changeAt: [Kostelec u Jihlavy]
    isApproximate: true
places:
  - id: premysl-otakar-ii-square
    name: Přemysl Otakar II Square
    nameKo: 프르제미슬 오타카르 2세 광장
    kind: square
    lat: 48.9744
    lng: 14.4742
    visitMinutes: 30
    description: {en: "A hectare of arcades round Samson", ko: "삼손 분수가 있는 정사각형 광장"}
  - id: black-tower
    name: Black Tower
    nameKo: 검은 탑
    kind: viewpoint
    lat: 48.97553
    lng: 14.47569
    visitMinutes: 30
    description: {en: "225 steps above the square", ko: "광장이 내려다보이는 225계단"}
  - id: hluboka-castle
    name: Hluboká Castle
    nameKo: 흘루보카성
    kind: castle
    lat: 49.05083
    lng: 14.44194
    visitMinutes: 180
    isExcursion: true
    description: {en: "A white castle modelled on Windsor", ko: "윈저성을 본뜬 하얀 성"}
  - id: dominican-monastery
    name: Dominican Monastery
    nameKo: 도미니코 수도원
    kind: church
    lat: 48.97538
    lng: 14.47156
    visitMinutes: 30
    description: {en: "The oldest building, with a Gothic cloister", ko: "도시에서 가장 오래된 고딕 회랑"}
  - id: masne-kramy
    name: Masné Krámy
    nameKo: 마스네 크라미
    kind: restaurant
    lat: 48.9763
    lng: 14.4733
    visitMinutes: 75
    description: {en: "Budvar in the old butchers' market", ko: "옛 정육 시장에서 마시는 부드바르"}
