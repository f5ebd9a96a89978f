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
