id: catania
name: Catania
nameKo: 카타니아
localName: Catania
country: IT
area: southern
lat: 37.5025
lng: 15.0872
timezone: Europe/Rome
rank: 250
nights: {min: 1, usual: 2, max: 4}
bestMonths: [4, 5, 6, 9, 10]
suits: [solo, friends]
tastes: [food, history, nature, nightlife]
scene: old-town
palette: dusk
description:
  en: A baroque city built of black lava at Etna's foot. Mornings belong to its noisy fish market.
  ko: 에트나 화산의 검은 돌로 지은 바로크 도시예요. 아침 어시장의 활기가 대단해요.
activities:
  - {en: Mount Etna, ko: 에트나 화산}
  - {en: Fish market, ko: 어시장}
  - {en: Granita, ko: 그라니타}
nearby:
  - {name: Taormina, nameKo: 타오르미나, lat: 37.8523, lng: 15.2875, travelMinutes: 70}
  - {name: Syracuse, nameKo: 시라쿠사, lat: 37.061, lng: 15.2935, travelMinutes: 70}
passInfo:
  mainStation: Catania Centrale
  passes: [eurailGlobal, eurailOneCountry]
  reservations:
    en: Intercity trains need a reservation; regional trains do not.
    ko: 인터시티는 예약이 필요하고 지역 열차는 예약 없이 타요.
connections:
  - id: catania-taormina-bus
    mode: bus
    operatorId: interbus
    calls: {catania: 0, taormina: 70}
    fareEur: 6
    isApproximate: true
  - id: palermo-catania-bus
    mode: bus
    operatorId: sais-autolinee
    calls: {palermo: 0, catania: 160}
    fareEur: 14
    isApproximate: true
  - id: rome-catania-flight
    mode: flight
    operatorId: ita-airways
    calls: {rome: 0, catania: 80}
    fareEur: 85
    isApproximate: true
  - id: milan-catania-flight
    mode: flight
    operatorId: easyjet
    calls: {milan: 0, catania: 115}
    fareEur: 70
    isApproximate: true
  - id: venice-catania-flight
    mode: flight
    operatorId: ryanair
    calls: {venice: 0, catania: 105}
    fareEur: 60
    isApproximate: true
  - id: naples-catania-flight
    mode: flight
    operatorId: easyjet
    calls: {naples: 0, catania: 60}
    fareEur: 50
    isApproximate: true
  - id: valletta-catania-flight
    mode: flight
    operatorId: km-malta-airlines
    calls: {valletta: 0, catania: 45}
    fareEur: 70
    isApproximate: true
places:
  - id: piazza-del-duomo
    name: Piazza del Duomo
    nameKo: 두오모 광장
    kind: square
    lat: 37.5025
    lng: 15.0872
    visitMinutes: 30
    description: {en: "A lava elephant guards the square", ko: "용암 코끼리 분수가 있는 광장"}
  - id: catania-cathedral
    name: Catania Cathedral
    nameKo: 카타니아 대성당
    kind: church
    lat: 37.50246
    lng: 15.08821
    visitMinutes: 30
    description: {en: "St Agatha's shrine and Bellini's tomb", ko: "성녀 아가타와 벨리니의 무덤"}
  - id: ursino-castle
    name: Ursino Castle
    nameKo: 우르시노 성
    kind: castle
    lat: 37.49897
    lng: 15.08439
    visitMinutes: 60
    description: {en: "Once on the shore, until lava came", ko: "용암이 바다에서 떼어 놓은 성"}
  - id: roman-theatre
    name: Roman Theatre
    nameKo: 로마 극장
    kind: ruins
    lat: 37.50278
    lng: 15.08361
    visitMinutes: 40
    description: {en: "Black stone seats hemmed in by houses", ko: "주택가에 숨은 검은 돌 극장"}
  - id: badia-di-sant-agata
    name: Badia di Sant'Agata
    nameKo: 산타가타 수도원 성당
    kind: viewpoint
    lat: 37.5031
    lng: 15.08807
    visitMinutes: 30
    description: {en: "Climb the dome to face Etna", ko: "돔에 올라 바라보는 에트나"}
  - id: palazzo-biscari
    name: Palazzo Biscari
    nameKo: 비스카리 궁전
    kind: palace
    lat: 37.50222
    lng: 15.09028
    visitMinutes: 45
    description: {en: "A rococo ballroom, by guided visit", ko: "로코코 무도회장이 있는 저택"}
  - id: via-dei-crociferi
    name: Via dei Crociferi
    nameKo: 크로치페리 거리
    kind: district
    lat: 37.50497
    lng: 15.08483
    visitMinutes: 30
    description: {en: "Four baroque churches in one short street", ko: "바로크 성당이 이어지는 짧은 길"}
  - id: teatro-massimo-bellini
    name: Teatro Massimo Bellini
    nameKo: 벨리니 극장
    kind: theatre
    lat: 37.50417
    lng: 15.09
    visitMinutes: 45
    description: {en: "Opened with the local composer's Norma", ko: "노르마로 문을 연 오페라 극장"}
  - id: scirocco
    name: Scirocco
    kind: restaurant
    lat: 37.50183
    lng: 15.08682
    visitMinutes: 30
    description: {en: "Fried seafood cones above the market", ko: "어시장 위 해산물 튀김"}
  - id: spinella
    name: Spinella
    kind: bakery
    lat: 37.51071
    lng: 15.08565
    visitMinutes: 20
    description: {en: "Granita with brioche, and arancini", ko: "그라니타와 브리오슈"}
  - id: la-pescheria
    name: La Pescheria
    nameKo: 페스케리아 어시장
    kind: market
    lat: 37.5018
    lng: 15.0869
    visitMinutes: 45
    closedOn: [sun]
    description: {en: "Swordfish and shouting, mornings only", ko: "오전에만 서는 떠들썩한 어시장"}
  - id: via-etnea
    name: Via Etnea
    nameKo: 에트네아 거리
    kind: shoppingStreet
    lat: 37.50556
    lng: 15.08667
    visitMinutes: 60
    description: {en: "The main street, aimed at the volcano", ko: "화산을 향해 뻗은 중심 거리"}
