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
