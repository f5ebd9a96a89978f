id: ciutadella
name: Ciutadella
nameKo: 시우타데야
localName: Ciutadella de Menorca
aliases: [Menorca, 메노르카]
country: ES
area: southern
lat: 40.0012
lng: 3.838
timezone: Europe/Madrid
rank: 500
nights: {min: 2, usual: 3, max: 5}
bestMonths: [5, 6, 7, 8, 9]
suits: [couple, family]
tastes: [beach, nature, history]
scene: harbour
palette: sunset
description:
  en: Menorca's old capital wraps a long, narrow harbour. Turquoise coves lie at the end of pine-wood paths.
  ko: 조용한 섬 메노르카의 옛 수도예요. 솔숲 길 끝마다 청록빛 해변이 숨어 있어요.
activities:
  - {en: Cala Macarella, ko: 마카레야 해변}
  - {en: Harbour dinner, ko: 항구의 저녁}
  - {en: Stone monuments, ko: 거석 유적}
nearby:
  - {name: Mahón, nameKo: 마온, lat: 39.889, lng: 4.265, travelMinutes: 55}
connections:
  - id: alcudia-ciutadella-ferry
    mode: ferry
    operatorId: balearia
    calls: {alcudia: 0, ciutadella: 90}
    fareEur: 55
    isApproximate: true
places:
  - id: menorca-cathedral
    name: Menorca Cathedral
    nameKo: 메노르카 대성당
    kind: church
    lat: 40.00175
    lng: 3.83764
    visitMinutes: 30
    description: {en: "Pale Gothic built over a mosque", ko: "모스크 터에 세운 고딕 성당"}
  - id: cala-mitjana
    name: Cala Mitjana
    nameKo: 칼라 미트하나
    kind: beach
    lat: 39.9344
    lng: 3.97239
    visitMinutes: 180
    description: {en: "White sand after a walk through pines", ko: "솔숲을 걸어 만나는 흰 모래"}
  - id: lithica
    name: Líthica
    nameKo: 리티카
    kind: park
    lat: 40.00447
    lng: 3.86761
    visitMinutes: 90
    description: {en: "A stone maze in an old quarry", ko: "옛 채석장의 돌 미로"}
  - id: naveta-d-es-tudons
    name: Naveta d'Es Tudons
    nameKo: 나베타 데스 투돈스
    kind: ruins
    lat: 40.00313
    lng: 3.89156
    visitMinutes: 30
    description: {en: "A 3,000-year-old tomb like an upturned boat", ko: "뒤집힌 배 모양의 거석 무덤"}
  - id: punta-nati-lighthouse
    name: Punta Nati Lighthouse
    nameKo: 푼타 나티 등대
    kind: viewpoint
    lat: 40.05006
    lng: 3.82359
    visitMinutes: 60
    description: {en: "Sunset over bare stone fields", ko: "돌밭 너머로 지는 노을"}
  - id: es-mosset
    name: Es Mosset
    kind: restaurant
    lat: 39.99927
    lng: 3.83661
    visitMinutes: 75
  - id: el-paladar
    name: El Paladar
    kind: store
    lat: 40.00239
    lng: 3.83981
    visitMinutes: 25
    description: {en: "Mahón cheese, sobrasada and gin", ko: "마온 치즈와 섬의 진"}
