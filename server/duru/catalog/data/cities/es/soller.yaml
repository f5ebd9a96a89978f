id: soller
name: Sóller
nameKo: 소예르
localName: Sóller
country: ES
area: southern
lat: 39.7662
lng: 2.715
timezone: Europe/Madrid
rank: 250
nights: {min: 0, usual: 1, max: 3}
bestMonths: [4, 5, 6, 9, 10]
suits: [couple, family]
tastes: [villages, nature, romance]
scene: vineyard
palette: noon
description:
  en: A wooden train from Palma ends in this valley of oranges. An open tram rattles on to the round bay.
  ko: 팔마에서 나무 기차를 타고 오는 오렌지 골짜기예요. 옛 트램으로 갈아타면 항구에 닿아요.
activities:
  - {en: Vintage tram, ko: 빈티지 트램}
  - {en: Port de Sóller, ko: 소예르 항구}
nearby:
  - {name: Deià, nameKo: 데이아, lat: 39.7481, lng: 2.6482, travelMinutes: 25}
  - {name: Valldemossa, nameKo: 발데모사, lat: 39.7104, lng: 2.6223, travelMinutes: 45}
connections:
  - id: palma-soller-bus
    mode: bus
    operatorId: tib
    calls: {palma: 0, soller: 35}
    fareEur: 5
    isApproximate: true
  - id: palma-soller-train
    mode: train
    operatorId: tren-de-soller
    calls: {palma: 0, soller: 60}
    fareEur: 23
    months: [2, 3, 4, 5, 6, 7, 8, 9, 10, 11]
    isApproximate: true
places:
  - id: sant-bartomeu
    name: Sant Bartomeu
    nameKo: 산 바르토메우 성당
    kind: church
    lat: 39.7659
    lng: 2.71546
    visitMinutes: 30
    description: {en: "The tram rattles past its façade", ko: "트램이 앞을 지나는 광장 성당"}
  - id: port-de-soller
    name: Port de Sóller
    nameKo: 소예르 항구
    kind: district
    lat: 39.796
    lng: 2.695
    visitMinutes: 150
    description: {en: "A horseshoe bay at the tram's end", ko: "트램 종점의 말굽 모양 만"}
  - id: can-prunera
    name: Can Prunera
    nameKo: 칸 프루네라
    kind: museum
    lat: 39.76797
    lng: 2.7181
    visitMinutes: 45
    description: {en: "An orange merchant's Art Nouveau home", ko: "오렌지 상인의 아르누보 저택"}
  - id: botanic-garden
    name: Botanic Garden
    nameKo: 소예르 식물원
    kind: park
    lat: 39.76471
    lng: 2.70961
    visitMinutes: 50
    description: {en: "Plants found only in the Balearics", ko: "발레아레스 고유 식물 정원"}
  - id: sa-fabrica-de-gelats
    name: Sa Fàbrica de Gelats
    kind: dessert
    lat: 39.76712
    lng: 2.714
    visitMinutes: 20
    description: {en: "Ice cream from the valley's oranges", ko: "골짜기 오렌지로 만든 아이스크림"}
  - id: ca-n-boqueta
    name: Ca'n Boqueta
    kind: restaurant
    lat: 39.76795
    lng: 2.71155
    visitMinutes: 75
    bookAhead: true
    description: {en: "Mallorcan tasting menus in a town house", ko: "마요르카 요리 코스"}
  - id: ben-calcat
    name: Ben Calçat
    kind: store
    lat: 39.76771
    lng: 2.71767
    visitMinutes: 25
    description: {en: "Handmade sandals with tyre soles", ko: "타이어 밑창의 수제 샌들"}
