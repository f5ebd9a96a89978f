id: varna
name: Varna
nameKo: 바르나
localName: Варна
country: BG
area: eastern
lat: 43.2047
lng: 27.9167
timezone: Europe/Sofia
rank: 500
nights: {min: 1, usual: 2, max: 4}
bestMonths: [6, 7, 8, 9]
suits: [couple, family, friends]
tastes: [beach, history, nightlife]
scene: beach
palette: sunrise
description:
  en: A long seaside park runs above the Black Sea beaches. The museum holds some of the oldest worked gold.
  ko: 흑해 해변을 따라 긴 바다 정원이 이어져요. 박물관엔 인류 최초급 황금 유물이 있어요.
activities:
  - {en: Sea Garden, ko: 바다 정원}
  - {en: Ancient gold, ko: 황금 유물}
  - {en: Beaches, ko: 흑해 해변}
nearby:
  - {name: Nesebar, nameKo: 네세바르, lat: 42.6592, lng: 27.736, travelMinutes: 120}
  - {name: Balchik, nameKo: 발치크, lat: 43.4217, lng: 28.1585, travelMinutes: 55}
connections:
  - id: sofia-varna-bus
    mode: bus
    operatorId: union-ivkoni
    calls: {sofia: 0, veliko-tarnovo: 180, varna: 390}
    fareEur: 22
    isApproximate: true
  - id: plovdiv-varna-train
    mode: train
    operatorId: bdz
    calls: {plovdiv: 0, varna: 370}
    fareEur: 12
    isPassCovered: true
    isApproximate: true
places:
  - id: archaeological-museum
    name: Archaeological Museum
    nameKo: 바르나 고고학 박물관
    kind: museum
    lat: 43.20751
    lng: 27.91504
    visitMinutes: 90
    description: {en: "Gold worked more than 6,000 years ago", ko: "6천 년도 더 된 황금 유물"}
  - id: sea-garden
    name: Sea Garden
    nameKo: 바다 정원
    kind: park
    lat: 43.21139
    lng: 27.93944
    visitMinutes: 90
    description: {en: "Kilometres of park above the beach", ko: "해변 위로 길게 이어진 공원"}
  - id: dormition-cathedral
    name: Dormition Cathedral
    nameKo: 성모 승천 대성당
    kind: church
    lat: 43.20528
    lng: 27.91
    visitMinutes: 20
    description: {en: "Gold domes at the city's centre", ko: "도심의 황금 돔 성당"}
  - id: roman-baths
    name: Roman Baths
    nameKo: 로마 목욕장
    kind: ruins
    lat: 43.2
    lng: 27.91806
    visitMinutes: 40
    description: {en: "Among the largest in the Balkans", ko: "발칸 최대급의 로마 목욕탕"}
  - id: aladzha-monastery
    name: Aladzha Monastery
    nameKo: 알라자 수도원
    kind: ruins
    lat: 43.2775
    lng: 28.01639
    visitMinutes: 90
    description: {en: "Monks' cells cut into a cliff", ko: "절벽을 파서 만든 수도원"}
  - id: morski-valk
    name: Morski Valk
    nameKo: 모르스키 벌크
    kind: restaurant
    lat: 43.20178
    lng: 27.92007
    visitMinutes: 75
    description: {en: "A sailors' tavern with fish and pizza", ko: "뱃사람 분위기의 생선 식당"}
  - id: knyaz-boris-i-boulevard
    name: Knyaz Boris I Boulevard
    nameKo: 보리스 1세 거리
    kind: shoppingStreet
    lat: 43.20453
    lng: 27.91855
    visitMinutes: 45
    description: {en: "The pedestrian way to the sea", ko: "바다로 이어지는 보행자 거리"}
