id: bonifacio
name: Bonifacio
nameKo: 보니파시오
localName: Bonifacio
country: FR
area: southern
lat: 41.3874
lng: 9.1594
timezone: Europe/Paris
rank: 500
nights: {min: 1, usual: 2, max: 3}
bestMonths: [5, 6, 9]
suits: [couple, friends]
tastes: [beach, nature, villages]
scene: cliffs
palette: sunset
description:
  en: A citadel overhangs white cliffs at Corsica's southern tip. Sardinia lies across the strait.
  ko: 코르시카 남쪽 끝, 하얀 절벽 위에 걸친 요새 마을이에요. 해협 너머로 사르데냐가 보여요.
activities:
  - {en: Cliff cruise, ko: 절벽 유람선}
  - {en: Aragon stairs, ko: 아라곤 왕의 계단}
  - {en: Lavezzi Islands, ko: 라베치 제도}
nearby:
  - {name: Porto-Vecchio, nameKo: 포르토베키오, lat: 41.591, lng: 9.2795, travelMinutes: 30}
connections:
  - id: ajaccio-bonifacio-bus
    mode: bus
    operatorId: eurocorse
    calls: {ajaccio: 0, bonifacio: 195}
    fareEur: 25
    isApproximate: true
