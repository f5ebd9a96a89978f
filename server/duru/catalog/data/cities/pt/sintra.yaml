id: sintra
name: Sintra
nameKo: 신트라
localName: Sintra
country: PT
area: southern
lat: 38.7972
lng: -9.3904
timezone: Europe/Lisbon
rank: 66
nights: {min: 0, usual: 1, max: 2}
bestMonths: [4, 5, 6, 9, 10]
suits: [solo, couple, family, friends]
tastes: [romance, history, nature]
scene: castle
palette: spring
description:
  en: Fanciful palaces hide in misty, wooded hills. Europe's western cliff edge is a bus ride away.
  ko: 숲속 언덕마다 동화 같은 궁전이 숨어 있어요. 유럽 대륙의 서쪽 끝 호카곶도 가까워요.
activities:
  - {en: Pena Palace, ko: 페나 궁전}
  - {en: Regaleira, ko: 헤갈레이라 별장}
  - {en: Cabo da Roca, ko: 호카곶}
nearby:
  - {name: Cabo da Roca, nameKo: 호카곶, lat: 38.7804, lng: -9.4989, travelMinutes: 40}
  - {name: Cascais, nameKo: 카스카이스, lat: 38.697, lng: -9.421, travelMinutes: 40}
passInfo:
  mainStation: Sintra
  passes: [eurailGlobal, eurailOneCountry]
  reservations:
    en: CP's urban trains from Lisbon need no reservation.
    ko: 리스본에서 오는 CP 근교 열차는 예약 없이 타요.
