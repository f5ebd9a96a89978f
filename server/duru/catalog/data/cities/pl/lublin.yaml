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
places:
  - id: lublin-castle
    name: Lublin Castle
    nameKo: 루블린성
    kind: castle
    lat: 51.25041
    lng: 22.57222
    visitMinutes: 90
    closedOn: [mon]
    description: {en: "Its chapel has frescoes from 1418", ko: "1418년 벽화 예배당이 있는 성"}
  - id: krakow-gate
    name: Kraków Gate
    nameKo: 크라쿠프 문
    kind: landmark
    lat: 51.24756
    lng: 22.56642
    visitMinutes: 20
    description: {en: "The Gothic way into the old town", ko: "구시가로 들어가는 고딕 성문"}
  - id: majdanek
    name: Majdanek
    nameKo: 마이다네크 수용소
    kind: museum
    lat: 51.22278
    lng: 22.59861
    visitMinutes: 150
    description: {en: "A death camp left almost intact", ko: "거의 그대로 남은 나치 수용소"}
  - id: lublin-cathedral
    name: Lublin Cathedral
    nameKo: 루블린 대성당
    kind: church
    lat: 51.24677
    lng: 22.56853
    visitMinutes: 30
    description: {en: "Illusionist murals and a whispering room", ko: "눈속임 벽화와 속삭임의 방"}
  - id: mandragora
    name: Mandragora
    nameKo: 만드라고라
    kind: restaurant
    lat: 51.24773
    lng: 22.56843
    visitMinutes: 75
    description: {en: "Jewish cooking on the market square", ko: "광장에서 먹는 유대 요리"}
  - id: krakowskie-przedmiescie
    name: Krakowskie Przedmieście
    nameKo: 크라코프스키에 프셰드미에시치에
    kind: shoppingStreet
    lat: 51.2479
    lng: 22.5585
    visitMinutes: 30
    description: {en: "The promenade outside the Kraków Gate", ko: "성문 밖으로 이어지는 번화가"}
