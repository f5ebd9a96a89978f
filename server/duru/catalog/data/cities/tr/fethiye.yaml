id: fethiye
name: Fethiye
nameKo: 페티예
localName: Fethiye
aliases: [욀뤼데니즈, Ölüdeniz, 페티에]
country: TR
area: southern
lat: 36.6217
lng: 29.1164
timezone: Europe/Istanbul
rank: 150
nights: {min: 1, usual: 2, max: 4}
bestMonths: [5, 6, 7, 9, 10]
suits: [solo, couple, friends]
tastes: [beach, nature]
scene: beach
palette: noon
description:
  en: Paragliders circle down from Babadağ to a blue lagoon. Lycian tombs are cut into the cliff over town.
  ko: 바바다으산에서 푸른 석호 위로 패러글라이딩을 해요. 마을 뒤 절벽엔 고대 무덤이 있어요.
activities:
  - {en: Paragliding, ko: 패러글라이딩}
  - {en: Ölüdeniz, ko: 욀뤼데니즈 해변}
  - {en: Boat trip, ko: 보트 투어}
nearby:
  - {name: Kaş, nameKo: 카쉬, lat: 36.2018, lng: 29.6377, travelMinutes: 120}
  - {name: Saklıkent Gorge, nameKo: 사클르켄트 협곡, lat: 36.4736, lng: 29.4033, travelMinutes: 60}
connections:
  - id: istanbul-fethiye-flight
    mode: flight
    operatorId: turkish-airlines
    calls: {istanbul: 0, fethiye: 85}
    fareEur: 90
    isApproximate: true
places:
  - id: oludeniz
    name: Ölüdeniz
    nameKo: 욀뤼데니즈
    kind: beach
    lat: 36.5489
    lng: 29.1156
    visitMinutes: 240
    isExcursion: true
    description: {en: "The Blue Lagoon, where paragliders land", ko: "패러글라이더가 내려앉는 푸른 석호"}
  - id: babadag
    name: Babadağ
    nameKo: 바바다으산
    kind: ride
    lat: 36.53032
    lng: 29.18093
    visitMinutes: 150
    description: {en: "Take-off point, also reached by cable car", ko: "케이블카로도 오르는 활공장"}
  - id: tomb-of-amyntas
    name: Tomb of Amyntas
    nameKo: 아민타스 석굴 무덤
    kind: ruins
    lat: 36.6183
    lng: 29.1178
    visitMinutes: 45
    description: {en: "A temple front carved into the cliff", ko: "절벽에 새긴 신전 모양 무덤"}
  - id: kayakoy
    name: Kayaköy
    nameKo: 카야쾨이
    kind: ruins
    lat: 36.57667
    lng: 29.08667
    visitMinutes: 90
    description: {en: "A Greek village emptied in 1923", ko: "1923년에 비워진 그리스인 마을"}
  - id: butterfly-valley
    name: Butterfly Valley
    nameKo: 나비 계곡
    kind: beach
    lat: 36.4968
    lng: 29.1273
    visitMinutes: 240
    isExcursion: true
    description: {en: "A cliff-walled beach, reached by boat", ko: "배로만 가는 절벽 사이 해변"}
  - id: fish-market
    name: Fish Market
    nameKo: 페티예 어시장
    kind: foodMarket
    lat: 36.62098
    lng: 29.11159
    visitMinutes: 75
    description: {en: "Buy a fish and have it cooked", ko: "고른 생선을 바로 요리해 줘요"}
  - id: tuesday-market
    name: Tuesday Market
    nameKo: 화요 시장
    kind: market
    lat: 36.62398
    lng: 29.12054
    visitMinutes: 60
    description: {en: "Produce, textiles and gözleme", ko: "과일과 옷감, 괴즐레메"}
