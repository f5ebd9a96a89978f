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
places:
  - id: cefalu-cathedral
    name: Cefalù Cathedral
    nameKo: 체팔루 대성당
    kind: church
    lat: 38.03984
    lng: 14.02341
    visitMinutes: 40
    description: {en: "A huge mosaic Christ fills the apse", ko: "제단을 채운 그리스도 모자이크"}
  - id: la-rocca
    name: La Rocca
    nameKo: 라 로카
    kind: viewpoint
    lat: 38.0365
    lng: 14.0265
    visitMinutes: 120
    description: {en: "A steep hike above the red roofs", ko: "붉은 지붕을 굽어보는 바위산"}
  - id: old-harbour-beach
    name: Old Harbour Beach
    nameKo: 옛 항구 해변
    kind: beach
    lat: 38.0393
    lng: 14.02
    visitMinutes: 90
    description: {en: "Houses rise straight from the sand", ko: "시네마 천국의 바닷가 장면"}
  - id: gibilmanna-sanctuary
    name: Gibilmanna Sanctuary
    nameKo: 지빌만나 성지
    kind: church
    lat: 37.98707
    lng: 14.0186
    visitMinutes: 60
    description: {en: "A friary in the wooded Madonie hills", ko: "마도니에 숲속의 수도원"}
  - id: corso-ruggero
    name: Corso Ruggero
    nameKo: 루제로 거리
    kind: shoppingStreet
    lat: 38.0385
    lng: 14.0225
    visitMinutes: 45
    description: {en: "Ceramics along the old main street", ko: "구시가 중심의 도자기 상점가"}
