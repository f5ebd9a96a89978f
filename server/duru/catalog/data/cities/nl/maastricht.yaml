id: maastricht
name: Maastricht
nameKo: 마스트리흐트
localName: Maastricht
aliases: [마스트리히트]
country: NL
area: western
lat: 50.849
lng: 5.69
timezone: Europe/Amsterdam
rank: 350
nights: {min: 0, usual: 1, max: 2}
bestMonths: [4, 5, 6, 7, 8, 9, 12]
suits: [solo, couple]
tastes: [food, shopping, history]
scene: river-city
palette: golden
description:
  en: The southernmost Dutch city eats and drinks like Burgundy. One of its Gothic churches is a bookshop.
  ko: 먹고 마시는 데 진심인 네덜란드 최남단 도시예요. 고딕 성당을 고친 서점이 유명해요.
activities:
  - {en: Church bookshop, ko: 도미니카넌 서점}
  - {en: Vrijthof, ko: 프레이트호프 광장}
  - {en: Marl caves, ko: 지하 동굴}
nearby:
  - {name: Valkenburg, nameKo: 팔켄뷔르흐, lat: 50.8652, lng: 5.832, travelMinutes: 12}
  - {name: Liège, nameKo: 리에주, lat: 50.644, lng: 5.574, travelMinutes: 33}
passInfo:
  mainStation: Maastricht
  passes: [eurailGlobal, eurailOneCountry]
  reservations:
    en: Dutch domestic trains take no reservations. The pass's barcode opens the station gates.
    ko: 네덜란드 국내선은 예약 없이 타요. 개찰구는 패스 바코드로 통과해요.
connections:
  - id: liege-maastricht-drielandentrein
    mode: train
    operatorId: sncb
    service: Drielandentrein
    calls: {liege: 0, maastricht: 33}
    fareEur: 8
    isPassCovered: true
    isApproximate: true
  - id: maastricht-cologne-re
    mode: train
    operatorId: db
    service: RE
    calls: {maastricht: 0, cologne: 115}
    fareEur: 25
    isPassCovered: true
    changeAt: [Aachen Hbf]
    isApproximate: true
places:
  - id: vrijthof
    name: Vrijthof
    nameKo: 프레이트호프 광장
    kind: square
    lat: 50.84933
    lng: 5.68839
    visitMinutes: 30
    description: {en: "Terraces facing two churches", ko: "두 교회를 마주한 테라스 광장"}
  - id: basilica-of-saint-servatius
    name: Basilica of Saint Servatius
    nameKo: 성 세르바티우스 성당
    kind: church
    lat: 50.84882
    lng: 5.6872
    visitMinutes: 45
    description: {en: "A golden shrine in the treasury", ko: "황금 성유물함이 있는 성당"}
  - id: fort-sint-pieter
    name: Fort Sint Pieter
    nameKo: 신트 피터르 요새
    kind: castle
    lat: 50.83612
    lng: 5.68408
    visitMinutes: 120
    bookAhead: true
    description: {en: "Guides lead into the marl tunnels below", ko: "가이드와 걷는 지하 채석 동굴"}
  - id: bonnefanten-museum
    name: Bonnefanten Museum
    nameKo: 보네판턴 미술관
    kind: gallery
    lat: 50.84253
    lng: 5.70198
    visitMinutes: 90
    closedOn: [mon]
    description: {en: "Old and new art under a silver rocket dome", ko: "은빛 로켓 돔의 미술관"}
  - id: basilica-of-our-lady
    name: Basilica of Our Lady
    nameKo: 성모 성당
    kind: church
    lat: 50.84762
    lng: 5.69344
    visitMinutes: 20
    description: {en: "A dark Romanesque church lit by candles", ko: "촛불이 가득한 로마네스크 성당"}
  - id: cafe-sjiek
    name: Café Sjiek
    nameKo: 카페 시크
    kind: restaurant
    lat: 50.8454
    lng: 5.69239
    visitMinutes: 75
    description: {en: "Known for its sweet-and-sour stew", ko: "새콤달콤한 고기 스튜"}
  - id: boekhandel-dominicanen
    name: Boekhandel Dominicanen
    nameKo: 도미니카넌 서점
    kind: store
    lat: 50.8503
    lng: 5.6897
    visitMinutes: 30
    description: {en: "Bookshelves inside a Gothic church", ko: "고딕 성당 안의 서점"}
