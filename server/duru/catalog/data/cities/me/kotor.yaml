id: kotor
name: Kotor
nameKo: 코토르
localName: Kotor
aliases: [Cattaro]
country: ME
area: southern
lat: 42.4247
lng: 18.7712
timezone: Europe/Podgorica
rank: 150
nights: {min: 0, usual: 2, max: 3}
bestMonths: [5, 6, 9, 10]
suits: [solo, couple, family, friends]
tastes: [history, nature, romance]
scene: fjord
palette: golden
description:
  en: Walls zigzag up the mountain behind a town full of cats. From the top, the bay looks like a fjord.
  ko: 고양이 많은 구시가 뒤로 성벽이 산을 타고 올라요. 꼭대기에서 보는 만은 피오르 같아요.
activities:
  - {en: Fortress climb, ko: 성벽 오르기}
  - {en: Bay cruise, ko: 코토르만 보트}
  - {en: Old Town, ko: 구시가}
nearby:
  - {name: Perast, nameKo: 페라스트, lat: 42.4864, lng: 18.6989, travelMinutes: 20}
  - {name: Budva, nameKo: 부드바, lat: 42.2781, lng: 18.8378, travelMinutes: 40}
places:
  - id: san-giovanni-fortress
    name: San Giovanni Fortress
    nameKo: 성 요한 요새
    kind: viewpoint
    lat: 42.42489
    lng: 18.77104
    visitMinutes: 120
    description: {en: "1,350 steps; start before the heat", ko: "1,350계단, 더워지기 전에 올라요"}
  - id: st-tryphon-cathedral
    name: St Tryphon Cathedral
    nameKo: 성 트리폰 대성당
    kind: church
    lat: 42.42431
    lng: 18.77142
    visitMinutes: 30
    description: {en: "Romanesque, with unmatched towers", ko: "모양이 다른 쌍탑의 성당"}
  - id: our-lady-of-remedy
    name: Our Lady of Remedy
    nameKo: 건강의 성모 교회
    kind: viewpoint
    lat: 42.4242
    lng: 18.7731
    visitMinutes: 45
    description: {en: "The bay view, halfway up the walls", ko: "성벽 중턱의 전망 명소"}
  - id: st-lukes-church
    name: St Luke's Church
    nameKo: 성 루카 교회
    kind: church
    lat: 42.4255
    lng: 18.7712
    visitMinutes: 15
    description: {en: "Once shared by Catholics and Orthodox", ko: "가톨릭과 정교회가 함께 쓴 교회"}
  - id: lovcen
    name: Lovćen
    nameKo: 로브첸산
    kind: ride
    lat: 42.4
    lng: 18.83333
    visitMinutes: 240
    isExcursion: true
    description: {en: "Hairpins or a cable car high over the bay", ko: "케이블카로 오르는 코토르만 전망"}
  - id: scala-santa
    name: Scala Santa
    nameKo: 스칼라 산타
    kind: restaurant
    lat: 42.42364
    lng: 18.77152
    visitMinutes: 75
    description: {en: "Mussels in an old-town tavern", ko: "구시가 주점의 홍합 요리"}
  - id: farmers-market
    name: Farmers' Market
    nameKo: 코토르 시장
    kind: market
    lat: 42.42408
    lng: 18.77019
    visitMinutes: 30
    description: {en: "Ham, cheese and figs by the walls", ko: "성벽 앞의 햄과 치즈, 무화과"}
