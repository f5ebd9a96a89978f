id: eguisheim
name: Eguisheim
nameKo: 에기스하임
localName: Eguisheim
aliases: [에귀샤임, 에기솅]
country: FR
area: western
lat: 48.0428
lng: 7.3061
timezone: Europe/Paris
rank: 350
nights: {min: 0, usual: 1, max: 1}
bestMonths: [5, 6, 9, 10, 12]
suits: [couple, family]
tastes: [villages, romance]
scene: old-town
palette: spring
description:
  en: Lanes of painted houses curl in rings around a tiny castle. Storks nest on the roofs.
  ko: 알록달록한 골목이 작은 성을 동그랗게 감싸요. 지붕 위에는 황새가 둥지를 틀어요.
activities:
  - {en: Rampart lane, ko: 성벽 골목}
  - {en: Wine cellars, ko: 와인 저장고}
nearby:
  - {name: Colmar, nameKo: 콜마르, lat: 48.0775, lng: 7.3582, travelMinutes: 15}
  - {name: Turckheim, nameKo: 튀르크하임, lat: 48.087, lng: 7.28, travelMinutes: 12}
connections:
  - id: colmar-eguisheim-bus
    mode: bus
    operatorId: fluo
    calls: {colmar: 0, eguisheim: 15}
    fareEur: 3
    isApproximate: true
places:
  - id: rue-du-rempart
    name: Rue du Rempart
    nameKo: 성벽 골목
    kind: district
    lat: 48.042
    lng: 7.3069
    visitMinutes: 45
    description: {en: "A circular lane of tiny painted houses", ko: "작은 집들이 둥글게 이어진 골목"}
  - id: chateau-saint-leon
    name: Château Saint-Léon
    nameKo: 생레옹성
    kind: castle
    lat: 48.04267
    lng: 7.30607
    visitMinutes: 20
    description: {en: "A pope's birthplace, with a painted chapel", ko: "교황 레오 9세가 태어난 곳"}
  - id: three-castles
    name: Three Castles
    nameKo: 세 개의 성
    localName: Les Trois Châteaux
    kind: ruins
    lat: 48.03861
    lng: 7.27278
    visitMinutes: 90
    description: {en: "Sandstone towers above the vines", ko: "포도밭 위 능선의 성탑"}
  - id: chateau-du-hohlandsbourg
    name: Château du Hohlandsbourg
    nameKo: 올랑스부르성
    kind: castle
    lat: 48.06
    lng: 7.26917
    visitMinutes: 90
    description: {en: "Ramparts with a view to the Black Forest", ko: "검은 숲까지 보이는 성벽"}
  - id: au-vieux-porche
    name: Au Vieux Porche
    kind: restaurant
    lat: 48.0424
    lng: 7.30378
    visitMinutes: 75
    description: {en: "Regional dishes on a family wine estate", ko: "가족 와이너리에서 먹는 향토 요리"}
  - id: grandrue
    name: Grand'Rue
    nameKo: 그랑 뤼
    kind: shoppingStreet
    lat: 48.0426
    lng: 7.3052
    visitMinutes: 30
    description: {en: "Growers' tasting rooms along the main street", ko: "생산자의 와인 시음장이 이어져요"}
