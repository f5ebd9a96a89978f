id: modena
name: Modena
nameKo: 모데나
localName: Modena
country: IT
area: southern
lat: 44.6462
lng: 10.926
timezone: Europe/Rome
rank: 350
nights: {min: 0, usual: 1, max: 2}
bestMonths: [4, 5, 6, 9, 10]
suits: [solo, couple, friends]
tastes: [food, history]
scene: old-town
palette: sunset
description:
  en: Slow balsamic vinegar and fast cars come from the same small city. Pavarotti did too.
  ko: 페라리와 파바로티, 발사믹 식초의 도시예요. 시장에서 토르텔리니로 점심을 즐겨요.
activities:
  - {en: Ferrari museums, ko: 페라리 박물관}
  - {en: Balsamic tasting, ko: 발사믹 시음}
  - {en: Albinelli market, ko: 알비넬리 시장}
nearby:
  - {name: Maranello, nameKo: 마라넬로, lat: 44.531, lng: 10.8689, travelMinutes: 40}
  - {name: Bologna, nameKo: 볼로냐, lat: 44.4938, lng: 11.343, travelMinutes: 30}
passInfo:
  mainStation: Modena
  passes: [eurailGlobal, eurailOneCountry]
  reservations:
    en: Frecce and Intercity trains need a reservation; regional trains do not.
    ko: 프레체와 인터시티는 예약이 필요하고 지역 열차는 예약 없이 타요.
connections:
  - id: milan-bologna-train
    mode: train
    operatorId: trenitalia
    service: Regionale
    calls: {milan: 0, parma: 88, modena: 122, bologna: 150}
    fareEur: 18
    isPassCovered: true
    isApproximate: true
places:
  - id: modena-cathedral
    name: Modena Cathedral
    nameKo: 모데나 대성당
    kind: church
    lat: 44.64644
    lng: 10.92525
    visitMinutes: 40
    description: {en: "Romanesque carvings by Wiligelmo", ko: "로마네스크 조각의 걸작"}
  - id: enzo-ferrari-museum
    name: Enzo Ferrari Museum
    nameKo: 엔초 페라리 박물관
    kind: museum
    lat: 44.65216
    lng: 10.9362
    visitMinutes: 90
    description: {en: "His birthplace under a yellow bonnet", ko: "노란 지붕 아래 창업자의 생가"}
  - id: ferrari-museum-maranello
    name: Ferrari Museum Maranello
    nameKo: 마라넬로 페라리 박물관
    kind: museum
    lat: 44.52968
    lng: 10.86184
    visitMinutes: 120
    description: {en: "Formula 1 cars next to the factory", ko: "공장 옆 F1 경주차 전시"}
  - id: ghirlandina-tower
    name: Ghirlandina Tower
    nameKo: 기를란디나 탑
    kind: viewpoint
    lat: 44.64634
    lng: 10.92588
    visitMinutes: 40
    bookAhead: true
    description: {en: "The bell tower over Piazza Grande", ko: "그란데 광장을 굽어보는 종탑"}
  - id: galleria-estense
    name: Galleria Estense
    nameKo: 에스텐세 미술관
    kind: gallery
    lat: 44.64802
    lng: 10.92118
    visitMinutes: 75
    closedOn: [mon]
    description: {en: "The dukes' Bernini and Velázquez", ko: "공작가의 베르니니와 벨라스케스"}
  - id: osteria-francescana
    name: Osteria Francescana
    nameKo: 오스테리아 프란체스카나
    kind: restaurant
    lat: 44.64483
    lng: 10.92159
    visitMinutes: 200
    bookAhead: true
    description: {en: "Bottura's tables go months ahead", ko: "몇 달 전에 마감되는 보투라의 식당"}
  - id: mercato-albinelli
    name: Mercato Albinelli
    nameKo: 알비넬리 시장
    kind: market
    lat: 44.64499
    lng: 10.92545
    visitMinutes: 45
    description: {en: "Balsamic, cheese and lunch counters", ko: "발사믹과 치즈를 파는 실내 시장"}
