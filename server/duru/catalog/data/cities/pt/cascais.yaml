id: cascais
name: Cascais
nameKo: 카스카이스
localName: Cascais
country: PT
area: southern
lat: 38.697
lng: -9.421
timezone: Europe/Lisbon
rank: 250
nights: {min: 0, usual: 1, max: 3}
bestMonths: [5, 6, 7, 8, 9]
suits: [couple, family, friends]
tastes: [beach, romance]
scene: beach
palette: noon
description:
  en: A fishing village turned royal resort at the end of Lisbon's coastal line. Cycle on to the Atlantic dunes.
  ko: 리스본에서 해안 열차로 닿는 휴양지예요. 자전거를 빌려 지옥의 입 절벽까지 달려요.
activities:
  - {en: Boca do Inferno, ko: 지옥의 입}
  - {en: Coastal cycling, ko: 해안 자전거}
  - {en: Town beaches, ko: 해수욕}
nearby:
  - {name: Cabo da Roca, nameKo: 호카곶, lat: 38.7804, lng: -9.4989, travelMinutes: 30}
  - {name: Sintra, nameKo: 신트라, lat: 38.7972, lng: -9.3904, travelMinutes: 40}
passInfo:
  mainStation: Cascais
  passes: [eurailGlobal, eurailOneCountry]
  reservations:
    en: CP's urban trains from Lisbon need no reservation.
    ko: 리스본에서 오는 CP 근교 열차는 예약 없이 타요.
connections:
  - id: lisbon-cascais-train
    mode: train
    operatorId: cp
    calls: {lisbon: 0, cascais: 40}
    fareEur: 2.5
    isPassCovered: true
    isApproximate: true
  - id: sintra-cascais-bus
    mode: bus
    operatorId: carris-metropolitana
    calls: {sintra: 0, cascais: 40}
    fareEur: 3
    isApproximate: true
places:
  - id: boca-do-inferno
    name: Boca do Inferno
    nameKo: 지옥의 입
    kind: nature
    lat: 38.69104
    lng: -9.431
    visitMinutes: 40
    description: {en: "Waves boom into a collapsed cave", ko: "파도가 들이치는 절벽 구멍"}
  - id: santa-marta-lighthouse
    name: Santa Marta Lighthouse
    nameKo: 산타 마르타 등대
    kind: landmark
    lat: 38.69042
    lng: -9.42103
    visitMinutes: 30
    closedOn: [mon]
    description: {en: "Blue and white above a tiny cove", ko: "작은 만 위 파란 줄무늬 등대"}
  - id: guincho-beach
    name: Guincho Beach
    nameKo: 긴슈 해변
    kind: beach
    lat: 38.73315
    lng: -9.4727
    visitMinutes: 120
    description: {en: "Wild dunes at the end of the cycle path", ko: "자전거 길 끝의 서핑 해변"}
  - id: castro-guimaraes-palace
    name: Castro Guimarães Palace
    nameKo: 카스트루 기마랑이스 저택
    kind: museum
    lat: 38.6921
    lng: -9.42168
    visitMinutes: 45
    closedOn: [mon]
    description: {en: "A turreted villa with its own inlet", ko: "바닷물이 드나드는 탑의 저택"}
  - id: paula-rego-museum
    name: Paula Rego Museum
    nameKo: 파울라 헤구 미술관
    kind: gallery
    lat: 38.69528
    lng: -9.42389
    visitMinutes: 60
    closedOn: [mon]
    description: {en: "Dark fables under two red pyramids", ko: "붉은 피라미드 지붕의 미술관"}
