id: cefalu
name: Cefalù
nameKo: 체팔루
localName: Cefalù
country: IT
area: southern
lat: 38.0385
lng: 14.0225
timezone: Europe/Rome
rank: 250
nights: {min: 0, usual: 1, max: 3}
bestMonths: [5, 6, 9, 10]
suits: [couple, family]
tastes: [beach, romance, villages]
scene: beach
palette: golden
description:
  en: A Norman cathedral and a sandy beach share the foot of a huge crag. Cinema Paradiso was shot on its quay.
  ko: 시네마 천국을 찍은 바닷가 마을이에요. 바위산에 오르면 붉은 지붕과 해변이 한눈에 들어와요.
activities:
  - {en: Old harbour, ko: 옛 항구}
  - {en: La Rocca climb, ko: 라 로카 등반}
  - {en: Cathedral mosaics, ko: 대성당 모자이크}
nearby:
  - {name: Palermo, nameKo: 팔레르모, lat: 38.1157, lng: 13.3615, travelMinutes: 55}
passInfo:
  mainStation: Cefalù
  passes: [eurailGlobal, eurailOneCountry]
  reservations:
    en: Intercity trains need a reservation; regional trains do not.
    ko: 인터시티는 예약이 필요하고 지역 열차는 예약 없이 타요.
connections:
  - id: palermo-cefalu-train
    mode: train
    operatorId: trenitalia
    service: Regionale
    calls: {palermo: 0, cefalu: 52}
    fareEur: 7
    isPassCovered: true
    isApproximate: true
  - id: cefalu-taormina-train
    mode: train
    operatorId: trenitalia
    service: Regionale
    calls: {cefalu: 0, taormina: 195}
    fareEur: 15
    isPassCovered: true
    changeAt: [Messina Centrale]
    isApproximate: true
