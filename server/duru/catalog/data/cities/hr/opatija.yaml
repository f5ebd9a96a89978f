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
