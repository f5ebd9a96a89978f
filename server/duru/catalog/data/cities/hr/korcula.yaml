id: korcula
name: Korčula
nameKo: 코르출라
localName: Korčula
aliases: [코르출라섬]
country: HR
area: southern
lat: 42.9614
lng: 17.1358
timezone: Europe/Zagreb
rank: 250
nights: {min: 1, usual: 2, max: 3}
bestMonths: [6, 7, 8, 9]
suits: [couple, family]
tastes: [beach, villages, food]
scene: harbour
palette: sunrise
description:
  en: Lanes branch like fish bones inside this walled island town. Locals claim Marco Polo was born here.
  ko: 성벽 안 골목이 생선 가시처럼 뻗은 섬마을이에요. 마르코 폴로의 고향이라고 전해져요.
activities:
  - {en: Old Town, ko: 구시가 산책}
  - {en: Island wine, ko: 섬 와인}
  - {en: Swimming coves, ko: 해변 수영}
nearby:
  - {name: Lumbarda, nameKo: 룸바르다, lat: 42.9228, lng: 17.1689, travelMinutes: 15}
  - {name: Orebić, nameKo: 오레비치, lat: 42.9767, lng: 17.1862, travelMinutes: 15}
connections:
  - id: split-korcula-ferry
    mode: ferry
    operatorId: jadrolinija
    service: Catamaran
    calls: {split: 0, hvar: 60, korcula: 155}
    fareEur: 25
    isApproximate: true
  - id: split-dubrovnik-ferry-via-korcula
    mode: ferry
    operatorId: krilo
    service: Catamaran
    calls: {split: 0, hvar: 70, korcula: 150, dubrovnik: 275}
    fareEur: 50
    months: [4, 5, 6, 7, 8, 9, 10]
    isApproximate: true
  - id: korcula-dubrovnik-bus
    mode: bus
    operatorId: arriva-croatia
    calls: {korcula: 0, dubrovnik: 190}
    fareEur: 20
    isApproximate: true
