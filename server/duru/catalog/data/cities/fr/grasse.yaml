id: grasse
name: Grasse
nameKo: 그라스
localName: Grasse
country: FR
area: western
lat: 43.658
lng: 6.9235
timezone: Europe/Paris
rank: 350
nights: {min: 0, usual: 1, max: 1}
bestMonths: [5, 6, 8, 9]
suits: [solo, couple, friends]
tastes: [shopping, villages]
scene: hill-town
palette: sunset
description:
  en: Rose and jasmine fields made this the capital of perfume. Blend a bottle of your own.
  ko: 장미와 재스민이 키운 향수의 수도예요. 공방에서 나만의 향수를 만들어 보세요.
activities:
  - {en: Perfume workshop, ko: 향수 만들기}
  - {en: Perfume museum, ko: 향수 박물관}
nearby:
  - {name: Gourdon, nameKo: 구르동, lat: 43.72, lng: 6.979, travelMinutes: 25}
  - {name: Cannes, nameKo: 칸, lat: 43.5513, lng: 7.016, travelMinutes: 28}
connections:
  - id: grasse-nice-ter
    mode: train
    operatorId: sncf
    service: TER
    calls: {grasse: 0, cannes: 28, antibes: 42, nice: 68}
    fareEur: 11
    isPassCovered: true
    isApproximate: true
places:
  - id: international-perfume-museum
    name: International Perfume Museum
    nameKo: 국제 향수 박물관
    kind: museum
    lat: 43.6581
    lng: 6.9219
    visitMinutes: 90
    description: {en: "Scent from ancient Egypt to Chanel", ko: "고대 이집트부터 샤넬까지"}
  - id: grasse-cathedral
    name: Grasse Cathedral
    nameKo: 그라스 대성당
    kind: church
    lat: 43.65778
    lng: 6.92472
    visitMinutes: 20
    description: {en: "Dark pillars and paintings by Rubens", ko: "루벤스의 그림이 있는 성당"}
  - id: place-aux-aires
    name: Place aux Aires
    nameKo: 에르 광장
    kind: square
    lat: 43.6599
    lng: 6.9222
    visitMinutes: 20
    description: {en: "Arcades where the tanners worked", ko: "가죽 장인들이 일하던 회랑 광장"}
  - id: gourdon
    name: Gourdon
    nameKo: 구르동
    kind: viewpoint
    lat: 43.7197
    lng: 6.9789
    visitMinutes: 90
    description: {en: "A village on a crag above the Loup gorge", ko: "협곡 위 절벽에 얹힌 마을"}
  - id: la-bastide-saint-antoine
    name: La Bastide Saint-Antoine
    kind: restaurant
    lat: 43.64548
    lng: 6.92573
    visitMinutes: 120
    bookAhead: true
    description: {en: "Jacques Chibois's Provençal fine dining", ko: "자크 시부아의 프로방스 파인 다이닝"}
  - id: fragonard-historic-factory
    name: Fragonard Historic Factory
    nameKo: 프라고나르 옛 공장
    kind: store
    lat: 43.6575
    lng: 6.9223
    visitMinutes: 60
    description: {en: "A free tour ends in the perfume shop", ko: "무료 견학 뒤에 들르는 향수 매장"}
