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
places:
  - id: citadel
    name: Citadel
    nameKo: 보니파시오 성채
    kind: castle
    lat: 41.38778
    lng: 9.15946
    visitMinutes: 90
    description: {en: "Tall houses on the very edge of the cliff", ko: "절벽 끝에 선 요새 마을"}
  - id: king-of-aragons-stairs
    name: King of Aragon's Stairs
    nameKo: 아라곤 왕의 계단
    kind: landmark
    lat: 41.3864
    lng: 9.1561
    visitMinutes: 40
    description: {en: "187 steps cut down the cliff face", ko: "절벽을 깎아 만든 187계단"}
  - id: capo-pertusato
    name: Capo Pertusato
    nameKo: 페르투사토곶
    kind: viewpoint
    lat: 41.36778
    lng: 9.18444
    visitMinutes: 120
    description: {en: "A cliff walk looking back at the town", ko: "마을을 돌아보는 절벽 산책"}
  - id: sainte-marie-majeure
    name: Sainte-Marie-Majeure
    nameKo: 생트마리 마죄르 성당
    kind: church
    lat: 41.38714
    lng: 9.15934
    visitMinutes: 15
    description: {en: "Its loggia covers the town cistern", ko: "옛 저수조 위에 선 성당"}
  - id: da-passano
    name: Da Passano
    kind: restaurant
    lat: 41.38796
    lng: 9.16372
    visitMinutes: 75
    description: {en: "Corsican small plates on the harbour", ko: "항구에서 먹는 코르시카 요리"}
