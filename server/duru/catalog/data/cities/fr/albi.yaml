id: albi
name: Albi
nameKo: 알비
localName: Albi
country: FR
area: western
lat: 43.928
lng: 2.145
timezone: Europe/Paris
rank: 350
nights: {min: 0, usual: 1, max: 2}
bestMonths: [4, 5, 6, 9, 10]
suits: [solo, couple]
tastes: [art, history]
scene: cathedral
palette: autumn
description:
  en: A brick cathedral like a fortress towers over the Tarn. Toulouse-Lautrec's posters hang next door.
  ko: 요새 같은 붉은 벽돌 성당이 강 위로 솟아 있어요. 화가 로트레크의 고향이에요.
activities:
  - {en: Brick cathedral, ko: 생트세실 대성당}
  - {en: Toulouse-Lautrec, ko: 로트레크 미술관}
  - {en: Old Bridge, ko: 옛 다리}
nearby:
  - {name: Cordes-sur-Ciel, nameKo: 코르드쉬르시엘, lat: 44.0667, lng: 1.95, travelMinutes: 30}
connections:
  - id: toulouse-albi-ter
    mode: train
    operatorId: sncf
    service: TER
    calls: {toulouse: 0, albi: 62}
    fareEur: 14
    isPassCovered: true
    isApproximate: true
