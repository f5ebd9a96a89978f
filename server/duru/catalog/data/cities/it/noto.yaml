id: noto
name: Noto
nameKo: 노토
localName: Noto
country: IT
area: southern
lat: 36.891
lng: 15.0705
timezone: Europe/Rome
rank: 350
nights: {min: 0, usual: 1, max: 2}
bestMonths: [4, 5, 6, 9, 10]
suits: [couple]
tastes: [art, history, villages]
scene: cathedral
palette: sunset
description:
  en: Rebuilt in one baroque sweep after the 1693 earthquake. Its main street turns apricot in the late sun.
  ko: 대지진 뒤 통째로 다시 지은 바로크 마을이에요. 늦은 오후면 거리가 살구빛으로 물들어요.
activities:
  - {en: Baroque corso, ko: 바로크 거리}
  - {en: Almond granita, ko: 아몬드 그라니타}
nearby:
  - {name: Syracuse, nameKo: 시라쿠사, lat: 37.061, lng: 15.2935, travelMinutes: 35}
connections:
  - id: catania-noto-bus
    mode: bus
    operatorId: interbus
    calls: {catania: 0, noto: 90}
    fareEur: 9
    isApproximate: true
places:
  - id: noto-cathedral
    name: Noto Cathedral
    nameKo: 노토 대성당
    kind: church
    lat: 36.89137
    lng: 15.07081
    visitMinutes: 30
    description: {en: "Golden stone above a broad stairway", ko: "넓은 계단 위 금빛 성당"}
  - id: palazzo-nicolaci
    name: Palazzo Nicolaci
    nameKo: 니콜라치 궁전
    kind: palace
    lat: 36.89191
    lng: 15.06981
    visitMinutes: 40
    description: {en: "Balconies held up by lions and sirens", ko: "사자와 인어가 받친 발코니"}
  - id: palazzo-ducezio
    name: Palazzo Ducezio
    nameKo: 두체치오 궁전
    kind: palace
    lat: 36.89076
    lng: 15.07059
    visitMinutes: 25
    description: {en: "Its terrace faces the cathedral", ko: "대성당을 마주 보는 테라스"}
  - id: calamosche-beach
    name: Calamosche Beach
    nameKo: 칼라모스케 해변
    kind: beach
    lat: 36.82437
    lng: 15.10565
    visitMinutes: 120
    description: {en: "A sheltered cove in the Vendicari reserve", ko: "자연 보호 구역 안의 작은 만"}
  - id: corso-vittorio-emanuele
    name: Corso Vittorio Emanuele
    nameKo: 비토리오 에마누엘레 거리
    kind: foodStreet
    lat: 36.8908
    lng: 15.0705
    visitMinutes: 60
    description: {en: "Granita cafés along the Baroque main street", ko: "바로크 거리의 그라니타 카페들"}
