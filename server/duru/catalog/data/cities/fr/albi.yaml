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
places:
  - id: albi-cathedral
    name: Albi Cathedral
    nameKo: 생트세실 대성당
    kind: church
    lat: 43.92849
    lng: 2.14257
    visitMinutes: 60
    description: {en: "Bare brick outside, every inch painted inside", ko: "안쪽이 온통 벽화인 벽돌 성당"}
  - id: musee-toulouse-lautrec
    name: Musée Toulouse-Lautrec
    nameKo: 툴루즈 로트레크 미술관
    kind: gallery
    lat: 43.92934
    lng: 2.14317
    visitMinutes: 90
    description: {en: "All his posters, in the bishops' fortress", ko: "주교궁에 걸린 물랭 루주 포스터"}
  - id: pont-vieux
    name: Pont Vieux
    nameKo: 퐁 비외
    kind: viewpoint
    lat: 43.9312
    lng: 2.14456
    visitMinutes: 20
    description: {en: "A thousand-year-old bridge with the best view", ko: "천 년 된 다리에서 보는 전경"}
  - id: saint-salvi-cloister
    name: Saint-Salvi Cloister
    nameKo: 생살비 회랑
    localName: Cloître Saint-Salvi
    kind: church
    lat: 43.92801
    lng: 2.1446
    visitMinutes: 20
    description: {en: "A tiny garden hidden behind the shops", ko: "상가 뒤에 숨은 작은 회랑"}
  - id: lepicurien
    name: L'Épicurien
    kind: restaurant
    lat: 43.92459
    lng: 2.14899
    visitMinutes: 75
    description: {en: "Modern cooking on Place Jean Jaurès", ko: "장 조레스 광장의 모던 요리"}
  - id: covered-market
    name: Covered Market
    nameKo: 알비 실내 시장
    kind: market
    lat: 43.9292
    lng: 2.1452
    visitMinutes: 30
    closedOn: [mon]
    description: {en: "A triangular hall near the cathedral", ko: "대성당 근처의 삼각형 시장 건물"}
