id: sibenik
name: Šibenik
nameKo: 시베니크
localName: Šibenik
aliases: [시베닉, 쉬베닉]
country: HR
area: southern
lat: 43.7356
lng: 15.8906
timezone: Europe/Zagreb
rank: 250
nights: {min: 0, usual: 1, max: 3}
bestMonths: [5, 6, 9, 10]
suits: [solo, couple, family]
tastes: [history, nature]
scene: hill-town
palette: golden
description:
  en: Stone stairways link a domed cathedral with hilltop forts. The Krka waterfalls are just upriver.
  ko: 돌로만 지은 대성당에서 요새까지 계단 골목이 이어져요. 크르카 폭포로 가는 거점이에요.
activities:
  - {en: St James Cathedral, ko: 성 야고보 대성당}
  - {en: Krka waterfalls, ko: 크르카 폭포}
  - {en: Fortresses, ko: 요새 전망}
nearby:
  - {name: Skradin, nameKo: 스크라딘, lat: 43.8178, lng: 15.9233, travelMinutes: 25}
  - {name: Primošten, nameKo: 프리모슈텐, lat: 43.5864, lng: 15.9231, travelMinutes: 35}
connections:
  - id: zadar-split-bus
    mode: bus
    operatorId: arriva-croatia
    calls: {zadar: 0, sibenik: 90, trogir: 155, split: 190}
    fareEur: 19
    isApproximate: true
  - id: zagreb-sibenik-bus
    mode: bus
    operatorId: flixbus
    calls: {zagreb: 0, sibenik: 270}
    fareEur: 22
    isApproximate: true
