id: andorra-la-vella
name: Andorra la Vella
nameKo: 안도라라베야
localName: Andorra la Vella
aliases: [안도라, Andorra]
country: AD
area: southern
lat: 42.5075
lng: 1.5218
timezone: Europe/Andorra
rank: 250
nights: {min: 1, usual: 2, max: 3}
bestMonths: [1, 2, 3, 7, 8, 9, 12]
suits: [couple, family, friends]
tastes: [shopping, nature]
scene: alpine-village
palette: dusk
description:
  en: A tiny capital is wedged into a Pyrenean valley. People come for low-tax shops, ski runs and hot water.
  ko: 피레네 골짜기에 자리한 작은 나라의 수도예요. 쇼핑과 스키, 온천을 한 번에 즐겨요.
activities:
  - {en: Caldea spa, ko: 칼데아 온천}
  - {en: Shopping, ko: 쇼핑}
  - {en: Skiing, ko: 스키}
nearby:
  - {name: Ordino, nameKo: 오르디노, lat: 42.5562, lng: 1.5332, travelMinutes: 20}
  - {name: Canillo, nameKo: 카니요, lat: 42.5676, lng: 1.5976, travelMinutes: 20}
connections:
  - id: toulouse-andorra-la-vella-bus
    mode: bus
    operatorId: andbus
    calls: {toulouse: 0, andorra-la-vella: 210}
    fareEur: 36
    isApproximate: true
  - id: barcelona-andorra-la-vella-bus
    mode: bus
    operatorId: direct-bus
    calls: {barcelona: 0, andorra-la-vella: 195}
    fareEur: 35
    isApproximate: true
places:
  - id: caldea
    name: Caldea
    nameKo: 칼데아 온천
    kind: spa
    lat: 42.5115
    lng: 1.5372
    visitMinutes: 180
    bookAhead: true
    description: {en: "Thermal lagoons in a glass spire", ko: "유리 첨탑 속의 대형 온천"}
  - id: casa-de-la-vall
    name: Casa de la Vall
    nameKo: 카사 데 라 발
    kind: landmark
    lat: 42.50667
    lng: 1.52056
    visitMinutes: 40
    description: {en: "The stone house that was the parliament", ko: "의회로 쓰이던 돌집"}
  - id: santa-coloma-church
    name: Santa Coloma Church
    nameKo: 산타 콜로마 성당
    kind: church
    lat: 42.4942
    lng: 1.4976
    visitMinutes: 30
    description: {en: "A pre-Romanesque church with a round tower", ko: "둥근 종탑의 천 년 된 성당"}
  - id: lake-engolasters
    name: Lake Engolasters
    nameKo: 엥골라스테르스 호수
    kind: nature
    lat: 42.5197
    lng: 1.56861
    visitMinutes: 90
    description: {en: "An easy pine forest walk at 1,600 m", ko: "소나무 숲길이 있는 산정 호수"}
  - id: sant-esteve-church
    name: Sant Esteve Church
    nameKo: 산트 에스테베 성당
    kind: church
    lat: 42.5072
    lng: 1.5217
    visitMinutes: 15
    description: {en: "A Romanesque apse in the old quarter", ko: "구시가의 로마네스크 성당"}
  - id: celler-den-toni
    name: Celler d'en Toni
    kind: restaurant
    lat: 42.50707
    lng: 1.5318
    visitMinutes: 75
    description: {en: "An old favourite, with creative dishes too", ko: "전통과 창작 요리를 함께 내는 노포"}
  - id: pyrenees-andorra
    name: Pyrénées Andorra
    nameKo: 피레네 백화점
    kind: departmentStore
    lat: 42.50828
    lng: 1.52411
    visitMinutes: 60
    description: {en: "Perfume and ski gear at low tax", ko: "세금이 낮은 향수와 스키용품"}
