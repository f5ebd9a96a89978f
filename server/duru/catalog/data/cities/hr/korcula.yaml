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
  - id: split-dubrovnik-ferry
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
places:
  - id: st-marks-cathedral
    name: St Mark's Cathedral
    nameKo: 성 마르코 대성당
    kind: church
    lat: 42.96161
    lng: 17.1362
    visitMinutes: 40
    description: {en: "A Tintoretto and a bell tower view", ko: "틴토레토 제단화와 종탑"}
  - id: marco-polo-house
    name: Marco Polo House
    nameKo: 마르코 폴로의 집
    kind: museum
    lat: 42.96183
    lng: 17.13659
    visitMinutes: 30
    description: {en: "His birthplace, by local tradition", ko: "마르코 폴로 생가로 전해지는 집"}
  - id: st-anthonys-hill
    name: St Anthony's Hill
    nameKo: 성 안툰 언덕
    kind: viewpoint
    lat: 42.94545
    lng: 17.14288
    visitMinutes: 45
    description: {en: "102 steps between old cypresses", ko: "사이프러스 사이 102계단"}
  - id: vrnik
    name: Vrnik
    nameKo: 브르니크섬
    kind: beach
    lat: 42.93778
    lng: 17.16722
    visitMinutes: 180
    isExcursion: true
    description: {en: "A stonecutters' islet for a quiet swim", ko: "한적하게 수영하는 석공의 섬"}
