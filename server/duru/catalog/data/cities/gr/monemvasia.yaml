id: monemvasia
name: Monemvasia
nameKo: 모넴바시아
localName: Μονεμβασιά
country: GR
area: southern
lat: 36.6875
lng: 23.055
timezone: Europe/Athens
rank: 500
nights: {min: 1, usual: 2, max: 3}
bestMonths: [4, 5, 6, 9, 10]
suits: [couple]
tastes: [romance, history, villages]
scene: castle
palette: sunrise
description:
  en: A stone town hides on the seaward side of a giant rock. One gate lets you in, and no car fits through it.
  ko: 거대한 바위섬 뒤편에 중세 마을이 숨어 있어요. 하나뿐인 성문을 지나면 차 소리가 사라져요.
activities:
  - {en: Castle town, ko: 성채 마을}
  - {en: Upper town climb, ko: 윗마을 오르기}
nearby:
  - {name: Gerakas, nameKo: 게라카스, lat: 36.786, lng: 23.083, travelMinutes: 30}
connections:
  - id: athens-monemvasia-bus
    mode: bus
    operatorId: ktel
    calls: {athens: 0, monemvasia: 330}
    fareEur: 33
    changeAt: [Sparta]
    isApproximate: true
places:
  - id: lower-town
    name: Lower Town
    nameKo: 아랫마을
    kind: district
    lat: 36.68756
    lng: 23.05565
    visitMinutes: 90
    description: {en: "Vaulted lanes round the cannon square", ko: "대포가 놓인 광장과 돌 골목"}
  - id: agia-sofia
    name: Agia Sofia
    nameKo: 아기아 소피아 성당
    kind: church
    lat: 36.68973
    lng: 23.05459
    visitMinutes: 90
    description: {en: "On the cliff edge of the ruined upper town", ko: "폐허가 된 윗마을의 절벽 성당"}
  - id: panagia-chrysafitissa
    name: Panagia Chrysafitissa
    nameKo: 파나기아 흐리사피티사
    kind: church
    lat: 36.6879
    lng: 23.05711
    visitMinutes: 20
    description: {en: "A white chapel by the sea wall", ko: "바다 성벽 옆 하얀 예배당"}
  - id: kastania-cave
    name: Kastania Cave
    nameKo: 카스타니아 동굴
    kind: nature
    lat: 36.54584
    lng: 23.12454
    visitMinutes: 180
    isExcursion: true
    description: {en: "Dense, coloured stalactites", ko: "색색의 종유석 동굴"}
