id: veliko-tarnovo
name: Veliko Tarnovo
nameKo: 벨리코투르노보
localName: Велико Търново
aliases: [벨리코 투르노보, 벨리코터르노보]
country: BG
area: eastern
lat: 43.0822
lng: 25.6392
timezone: Europe/Sofia
rank: 350
nights: {min: 1, usual: 1, max: 2}
bestMonths: [5, 6, 9, 10]
suits: [solo, couple]
tastes: [history, villages]
scene: hill-town
palette: autumn
description:
  en: Houses hang over a looping gorge in the medieval capital. The tsars' fortress covers the next hill.
  ko: 굽이치는 협곡 위에 집들이 매달린 중세의 수도예요. 건너편 언덕은 통째로 황제의 요새예요.
activities:
  - {en: Tsarevets, ko: 차레베츠 요새}
  - {en: Craft street, ko: 공방 거리}
nearby:
  - {name: Arbanasi, nameKo: 아르바나시, lat: 43.098, lng: 25.667, travelMinutes: 15}
connections:
  - id: plovdiv-veliko-tarnovo-train
    mode: train
    operatorId: bdz
    calls: {plovdiv: 0, veliko-tarnovo: 280}
    fareEur: 9
    isPassCovered: true
    changeAt: [Stara Zagora]
    isApproximate: true
  - id: veliko-tarnovo-bucharest-train
    mode: train
    operatorId: bdz
    calls: {veliko-tarnovo: 0, bucharest: 370}
    fareEur: 20
    isPassCovered: true
    changeAt: [Gorna Oryahovitsa, Ruse]
    isApproximate: true
places:
  - id: tsarevets
    name: Tsarevets
    nameKo: 차레베츠 요새
    kind: castle
    lat: 43.0833
    lng: 25.6528
    visitMinutes: 120
    description: {en: "The hilltop citadel of the tsars", ko: "불가리아 황제들의 언덕 성채"}
  - id: patriarchal-cathedral
    name: Patriarchal Cathedral
    nameKo: 총대주교 성당
    kind: church
    lat: 43.08278
    lng: 25.65231
    visitMinutes: 20
    description: {en: "Startling modern murals at the summit", ko: "요새 정상의 현대식 벽화"}
  - id: holy-forty-martyrs-church
    name: Holy Forty Martyrs Church
    nameKo: "40인 순교자 성당"
    kind: church
    lat: 43.08444
    lng: 25.65
    visitMinutes: 30
    description: {en: "Royal tombs by the river", ko: "강가에 있는 황제들의 묘"}
  - id: trapezitsa
    name: Trapezitsa
    nameKo: 트라페지차
    kind: ruins
    lat: 43.0857
    lng: 25.64651
    visitMinutes: 60
    description: {en: "The nobles' hill, with fewer visitors", ko: "한적한 귀족들의 언덕 유적"}
  - id: samovodska-charshia
    name: Samovodska Charshia
    nameKo: 사모보드스카 공방 거리
    kind: shoppingStreet
    lat: 43.0838
    lng: 25.6378
    visitMinutes: 45
    description: {en: "Potters and icon painters at work", ko: "도공과 성화 화가의 골목"}
