id: opatija
name: Opatija
nameKo: 오파티야
localName: Opatija
aliases: [오파티아]
country: HR
area: southern
lat: 45.3349
lng: 14.3068
timezone: Europe/Zagreb
rank: 250
nights: {min: 0, usual: 1, max: 3}
bestMonths: [4, 5, 6, 9, 10]
suits: [couple, family]
tastes: [romance, beach]
scene: beach
palette: spring
description:
  en: Habsburg villas and camellias line a long seaside path. Vienna's aristocrats once wintered here.
  ko: 합스부르크 시대 별장과 동백 정원이 해안 산책로를 따라 이어져요. 빈 귀족들의 휴양지였어요.
activities:
  - {en: Lungomare, ko: 룽고마레 산책}
  - {en: Maiden statue, ko: 갈매기와 소녀상}
nearby:
  - {name: Rijeka, nameKo: 리예카, lat: 45.3267, lng: 14.4424, travelMinutes: 30}
  - {name: Lovran, nameKo: 로브란, lat: 45.2919, lng: 14.2742, travelMinutes: 15}
connections:
  - id: zagreb-pula-bus
    mode: bus
    operatorId: arriva-croatia
    calls: {zagreb: 0, opatija: 170, pula: 270}
    fareEur: 27
    isApproximate: true
  - id: opatija-zadar-bus
    mode: bus
    operatorId: arriva-croatia
    calls: {opatija: 0, zadar: 290}
    fareEur: 30
    changeAt: [Rijeka]
    isApproximate: true
  - id: ljubljana-opatija-train
    mode: train
    operatorId: sz
    calls: {ljubljana: 0, postojna: 60, opatija: 160}
    fareEur: 14
    isPassCovered: true
    isApproximate: true
places:
  - id: maiden-with-the-seagull
    name: Maiden with the Seagull
    nameKo: 갈매기와 소녀상
    kind: landmark
    lat: 45.33392
    lng: 14.30627
    visitMinutes: 15
    description: {en: "The town's emblem, on a rock in the sea", ko: "바다 바위에 선 도시의 상징"}
  - id: villa-angiolina
    name: Villa Angiolina
    nameKo: 안졸리나 빌라
    kind: park
    lat: 45.33544
    lng: 14.30878
    visitMinutes: 45
    description: {en: "The first villa and its camellia park", ko: "동백 정원에 둘러싸인 첫 별장"}
  - id: st-james-park
    name: St James Park
    nameKo: 성 야고보 공원
    kind: park
    lat: 45.33409
    lng: 14.30652
    visitMinutes: 20
    description: {en: "Lawns beside the abbey that named the town", ko: "도시 이름이 된 수도원 옆 공원"}
  - id: hotel-kvarner
    name: Hotel Kvarner
    nameKo: 크바르네르 호텔
    kind: landmark
    lat: 45.33475
    lng: 14.30775
    visitMinutes: 15
    description: {en: "It opened the Adriatic resort era in 1884", ko: "1884년 아드리아 휴양의 시작"}
  - id: trsat-castle
    name: Trsat Castle
    nameKo: 트르사트성
    kind: castle
    lat: 45.332
    lng: 14.455
    visitMinutes: 150
    isExcursion: true
    description: {en: "Rijeka's hilltop fort over the gulf", ko: "리예카만이 보이는 언덕 요새"}
