id: saint-tropez
name: Saint-Tropez
nameKo: 생트로페
localName: Saint-Tropez
aliases: [St Tropez]
country: FR
area: western
lat: 43.272
lng: 6.64
timezone: Europe/Paris
rank: 350
nights: {min: 1, usual: 2, max: 3}
bestMonths: [5, 6, 7, 8, 9]
suits: [couple, friends]
tastes: [beach, nightlife, shopping]
scene: harbour
palette: sunset
description:
  en: Superyachts moor in front of fishermen's houses. Pétanque is still played under the plane trees.
  ko: 어부의 집 앞에 호화 요트가 정박하는 휴양지예요. 팜플론 해변의 비치 클럽이 유명해요.
activities:
  - {en: Old port, ko: 구항구}
  - {en: Pampelonne beach, ko: 팜플론 해변}
  - {en: Lices market, ko: 리스 광장 시장}
nearby:
  - {name: Port Grimaud, nameKo: 포르 그리모, lat: 43.273, lng: 6.581, travelMinutes: 20}
  - {name: Ramatuelle, nameKo: 라마튀엘, lat: 43.2156, lng: 6.612, travelMinutes: 20}
connections:
  - id: cannes-saint-tropez-bus
    mode: bus
    operatorId: zou
    calls: {cannes: 0, saint-tropez: 135}
    fareEur: 14
    changeAt: [Saint-Raphaël]
    isApproximate: true
  - id: marseille-saint-tropez-bus
    mode: bus
    operatorId: zou
    calls: {marseille: 0, saint-tropez: 200}
    fareEur: 22
    changeAt: [Toulon]
    isApproximate: true
  - id: nice-saint-tropez-ferry
    mode: ferry
    operatorId: trans-cote-azur
    calls: {nice: 0, saint-tropez: 150}
    fareEur: 55
    months: [6, 7, 8, 9]
    isApproximate: true
places:
  - id: citadel
    name: Citadel
    nameKo: 생트로페 성채
    kind: castle
    lat: 43.2722
    lng: 6.64458
    visitMinutes: 60
    description: {en: "A maritime museum with a view of the gulf", ko: "만이 내려다보이는 해양 박물관"}
  - id: pampelonne
    name: Pampelonne
    nameKo: 팜플론 해변
    kind: beach
    lat: 43.22794
    lng: 6.66853
    visitMinutes: 180
    description: {en: "A long strip of sand and beach clubs", ko: "비치 클럽이 늘어선 모래 해변"}
  - id: notre-dame-de-lassomption
    name: Notre-Dame-de-l'Assomption
    nameKo: 생트로페 성당
    kind: church
    lat: 43.27286
    lng: 6.64013
    visitMinutes: 15
    description: {en: "The red and yellow bell tower", ko: "빨강과 노랑의 종탑"}
  - id: gendarmerie-and-cinema-museum
    name: Gendarmerie and Cinema Museum
    nameKo: 헌병대와 영화 박물관
    kind: museum
    lat: 43.26944
    lng: 6.63556
    visitMinutes: 45
    description: {en: "Bardot and the comedies filmed here", ko: "이곳에서 찍은 영화 이야기"}
  - id: senequier
    name: Sénéquier
    nameKo: 세네키에
    kind: cafe
    lat: 43.27221
    lng: 6.63912
    visitMinutes: 45
    description: {en: "Red chairs facing the yachts", ko: "요트를 마주한 빨간 테라스"}
  - id: place-des-lices-market
    name: Place des Lices Market
    nameKo: 리스 광장 시장
    kind: market
    lat: 43.26982
    lng: 6.64139
    visitMinutes: 60
    description: {en: "Tuesday and Saturday mornings", ko: "화요일과 토요일 아침의 장"}
