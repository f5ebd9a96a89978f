id: troyes
name: Troyes
nameKo: 트루아
localName: Troyes
country: FR
area: western
lat: 48.297
lng: 4.075
timezone: Europe/Paris
rank: 500
nights: {min: 0, usual: 1, max: 2}
bestMonths: [5, 6, 7, 8, 9]
suits: [couple, family]
tastes: [history, shopping]
scene: old-town
palette: sunrise
description:
  en: The old centre is shaped like a champagne cork. Its timbered houses lean until the roofs touch.
  ko: 구시가가 샴페인 코르크 모양이에요. 지붕이 맞닿을 듯한 목조 골목과 아웃렛이 있어요.
activities:
  - {en: Cats' Alley, ko: 고양이 골목}
  - {en: Stained glass, ko: 스테인드글라스}
  - {en: Outlets, ko: 아웃렛}
nearby:
  - {name: Essoyes, nameKo: 에수아, lat: 48.058, lng: 4.535, travelMinutes: 50}
connections:
  - id: paris-troyes-ter
    mode: train
    operatorId: sncf
    service: TER
    calls: {paris: 0, troyes: 88}
    fareEur: 30
    isPassCovered: true
    isApproximate: true
  - id: troyes-dijon-ter
    mode: train
    operatorId: sncf
    service: TER
    calls: {troyes: 0, dijon: 125}
    fareEur: 30
    isPassCovered: true
    isApproximate: true
places:
  - id: troyes-cathedral
    name: Troyes Cathedral
    nameKo: 트루아 대성당
    kind: church
    lat: 48.30028
    lng: 4.08139
    visitMinutes: 40
    description: {en: "One tower and six centuries of glass", ko: "여러 세기의 스테인드글라스"}
  - id: ruelle-des-chats
    name: Ruelle des Chats
    nameKo: 고양이 골목
    kind: district
    lat: 48.2966
    lng: 4.0726
    visitMinutes: 20
    description: {en: "So narrow that cats cross roof to roof", ko: "지붕이 맞닿을 듯한 좁은 골목"}
  - id: basilica-of-st-urbain
    name: Basilica of St Urbain
    nameKo: 생튀르뱅 성당
    kind: church
    lat: 48.29806
    lng: 4.07667
    visitMinutes: 20
    description: {en: "Slender Gothic on a pope's birthplace", ko: "교황의 생가 터에 지은 성당"}
  - id: saint-loup-museum
    name: Saint-Loup Museum
    nameKo: 생루 박물관
    kind: museum
    lat: 48.30111
    lng: 4.07972
    visitMinutes: 60
    closedOn: [tue]
    description: {en: "Paintings and Celtic finds in an abbey", ko: "수도원의 회화와 고고 유물"}
  - id: aux-crieurs-de-vin
    name: Aux Crieurs de Vin
    kind: restaurant
    lat: 48.29515
    lng: 4.07152
    visitMinutes: 75
    description: {en: "Natural wine and the local andouillette", ko: "내추럴 와인과 앙두예트"}
  - id: les-halles
    name: Les Halles
    nameKo: 트루아 중앙 시장
    kind: market
    lat: 48.299
    lng: 4.0729
    visitMinutes: 30
    description: {en: "Chaource cheese under an iron roof", ko: "철골 지붕 아래의 샤우르스 치즈"}
