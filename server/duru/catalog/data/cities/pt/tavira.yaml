id: tavira
name: Tavira
nameKo: 타비라
localName: Tavira
country: PT
area: southern
lat: 37.126
lng: -7.65
timezone: Europe/Lisbon
rank: 500
nights: {min: 0, usual: 1, max: 3}
bestMonths: [5, 6, 9, 10]
suits: [couple, family]
tastes: [villages, beach]
scene: white-village
palette: golden
description:
  en: Hipped roofs and church towers line the slow Gilão. A ferry crosses the salt pans to a long island beach.
  ko: 강가에 하얀 집과 성당이 모인 느긋한 마을이에요. 염전을 지나 섬 해변으로 건너가요.
activities:
  - {en: Tavira Island, ko: 타비라섬}
  - {en: Castle garden, ko: 성 정원}
nearby:
  - {name: Faro, nameKo: 파루, lat: 37.015, lng: -7.935, travelMinutes: 40}
connections:
  - id: faro-tavira-train
    mode: train
    operatorId: cp
    calls: {faro: 0, tavira: 40}
    fareEur: 3.5
    isPassCovered: true
    isApproximate: true
