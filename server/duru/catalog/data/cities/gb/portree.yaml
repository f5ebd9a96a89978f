id: portree
name: Portree
nameKo: 포트리
localName: Portree
aliases: [스카이섬, Isle of Skye, Skye]
country: GB
area: western
lat: 57.4125
lng: -6.1942
timezone: Europe/London
rank: 250
nights: {min: 2, usual: 3, max: 4}
bestMonths: [5, 6, 7, 8, 9]
suits: [solo, couple, friends]
tastes: [nature, villages]
scene: cliffs
palette: dusk
description:
  en: Painted houses line Skye's main harbour. Rock pinnacles and waterfalls wait along single-track roads.
  ko: 색색의 집이 늘어선 스카이섬의 중심 항구예요. 기암과 폭포를 찾아 섬을 한 바퀴 돌아요.
activities:
  - {en: Old Man of Storr, ko: 올드 맨 오브 스토르}
  - {en: Quiraing, ko: 퀴랑}
  - {en: Fairy Pools, ko: 페어리 풀}
nearby:
  - {name: Dunvegan, nameKo: 던베건, lat: 57.436, lng: -6.581, travelMinutes: 35}
  - {name: Eilean Donan Castle, nameKo: 에일린 도난성, lat: 57.2739, lng: -5.516, travelMinutes: 65}
connections:
  - id: glasgow-portree-bus
    mode: bus
    operatorId: scottish-citylink
    calls: {glasgow: 0, fort-william: 185, portree: 405}
    fareEur: 58
    isApproximate: true
  - id: inverness-portree-bus
    mode: bus
    operatorId: scottish-citylink
    calls: {inverness: 0, portree: 190}
    fareEur: 35
    isApproximate: true
