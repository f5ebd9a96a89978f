id: lublin
name: Lublin
nameKo: 루블린
localName: Lublin
country: PL
area: central
lat: 51.2477
lng: 22.568
timezone: Europe/Warsaw
rank: 500
nights: {min: 0, usual: 1, max: 2}
bestMonths: [5, 6, 7, 8, 9]
suits: [solo, couple]
tastes: [history, food]
scene: hill-town
palette: dusk
description:
  en: Worn Renaissance lanes lead to a castle chapel covered in Byzantine frescoes. Jewish memory runs deep here.
  ko: 빛바랜 골목 끝 성 예배당이 비잔틴 벽화로 가득해요. 유대인의 역사도 깊이 남아 있어요.
activities:
  - {en: Castle chapel, ko: 성 예배당}
  - {en: Old Town, ko: 구시가}
  - {en: Majdanek, ko: 마이다네크}
nearby:
  - {name: Kazimierz Dolny, nameKo: 카지미에시 돌니, lat: 51.3222, lng: 21.9475, travelMinutes: 70}
connections:
  - id: warsaw-lublin-train
    mode: train
    operatorId: pkp-intercity
    service: IC
    calls: {warsaw: 0, lublin: 115}
    fareEur: 13
    isPassCovered: true
    reservationEur: 1
    isApproximate: true
  - id: krakow-lublin-train
    mode: train
    operatorId: pkp-intercity
    service: IC
    calls: {krakow: 0, lublin: 240}
    fareEur: 18
    isPassCovered: true
    reservationEur: 1
    isApproximate: true
