id: trogir
name: Trogir
nameKo: 트로기르
localName: Trogir
country: HR
area: southern
lat: 43.5167
lng: 16.2508
timezone: Europe/Zagreb
rank: 150
nights: {min: 0, usual: 1, max: 2}
bestMonths: [5, 6, 9, 10]
suits: [solo, couple, family]
tastes: [history, villages]
scene: harbour
palette: dusk
description:
  en: A whole medieval town fits on one small island. Its cathedral door is a masterpiece carved in 1240.
  ko: 작은 섬 하나에 중세 도시가 통째로 들어 있어요. 대성당 정문의 13세기 조각이 걸작이에요.
activities:
  - {en: Cathedral tower, ko: 대성당 종탑}
  - {en: Kamerlengo Fortress, ko: 카메를렝고 요새}
nearby:
  - {name: Split, nameKo: 스플리트, lat: 43.5081, lng: 16.4402, travelMinutes: 40}
  - {name: Primošten, nameKo: 프리모슈텐, lat: 43.5864, lng: 15.9231, travelMinutes: 35}
