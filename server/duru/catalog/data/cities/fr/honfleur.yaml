id: honfleur
name: Honfleur
nameKo: 옹플뢰르
localName: Honfleur
aliases: [옹플레르]
country: FR
area: western
lat: 49.42
lng: 0.233
timezone: Europe/Paris
rank: 150
nights: {min: 0, usual: 1, max: 2}
bestMonths: [5, 6, 7, 8, 9]
suits: [couple, family]
tastes: [art, romance, villages, food]
scene: harbour
palette: golden
description:
  en: Slate-fronted houses crowd a little dock that drew the Impressionists. Order mussels and cider.
  ko: 인상파 화가들이 사랑한 작은 항구예요. 부둣가에서 홍합 요리와 시드르를 즐겨요.
activities:
  - {en: Old harbour, ko: 구항구}
  - {en: Wooden church, ko: 목조 성당}
  - {en: Calvados, ko: 칼바도스}
nearby:
  - {name: Deauville, nameKo: 도빌, lat: 49.359, lng: 0.075, travelMinutes: 30}
  - {name: Étretat, nameKo: 에트르타, lat: 49.7073, lng: 0.205, travelMinutes: 50}
connections:
  - id: paris-honfleur-bus
    mode: bus
    operatorId: flixbus
    calls: {paris: 0, honfleur: 170}
    fareEur: 20
    isApproximate: true
places:
  - id: vieux-bassin
    name: Vieux Bassin
    nameKo: 옹플뢰르 구항구
    kind: district
    lat: 49.42055
    lng: 0.23367
    visitMinutes: 45
    description: {en: "Tall slate houses reflected among the masts", ko: "물에 비치는 좁고 높은 집들"}
  - id: st-catherines-church
    name: St Catherine's Church
    nameKo: 생트카트린 성당
    kind: church
    lat: 49.4211
    lng: 0.2325
    visitMinutes: 20
    description: {en: "Built of wood by shipwrights", ko: "배 목수들이 지은 목조 성당"}
  - id: musee-eugene-boudin
    name: Musée Eugène Boudin
    nameKo: 외젠 부댕 미술관
    kind: gallery
    lat: 49.42236
    lng: 0.23111
    visitMinutes: 60
    closedOn: [tue]
    description: {en: "Skies by the man who taught Monet", ko: "모네의 스승이 그린 하늘"}
  - id: maisons-satie
    name: Maisons Satie
    nameKo: 에릭 사티의 집
    kind: museum
    lat: 49.42354
    lng: 0.23066
    visitMinutes: 45
    closedOn: [tue]
    description: {en: "A playful tour of the composer's birthplace", ko: "작곡가 생가의 엉뚱한 전시"}
  - id: la-lieutenance
    name: La Lieutenance
    nameKo: 리외트낭스
    kind: landmark
    lat: 49.42142
    lng: 0.23231
    visitMinutes: 15
    description: {en: "The old gatehouse guarding the dock", ko: "항구 입구를 지키던 옛 관저"}
  - id: saquana
    name: SaQuaNa
    nameKo: 사카나
    kind: restaurant
    lat: 49.42155
    lng: 0.23291
    visitMinutes: 75
    description: {en: "Inventive cooking, with a bakery in front", ko: "빵집을 겸한 창작 요리 식당"}
  - id: sainte-catherine-market
    name: Sainte-Catherine Market
    nameKo: 생트카트린 시장
    kind: market
    lat: 49.4213
    lng: 0.232
    visitMinutes: 40
    description: {en: "Cheese and calvados on Saturday morning", ko: "토요일 아침의 치즈와 칼바도스"}
