id: sibiu
name: Sibiu
nameKo: 시비우
localName: Sibiu
aliases: [Hermannstadt]
country: RO
area: eastern
lat: 45.7967
lng: 24.1519
timezone: Europe/Bucharest
rank: 250
nights: {min: 1, usual: 2, max: 2}
bestMonths: [5, 6, 7, 9, 12]
suits: [solo, couple]
tastes: [history, art]
scene: old-town
palette: dusk
description:
  en: Attic windows shaped like eyes watch over three linked squares. They say the iron bridge creaks at a lie.
  ko: 눈 모양 지붕 창이 광장을 내려다봐요. 거짓말을 하면 무너진다는 다리도 있어요.
activities:
  - {en: Great Square, ko: 대광장}
  - {en: Bridge of Lies, ko: 거짓말쟁이 다리}
  - {en: ASTRA museum, ko: 아스트라 민속촌}
nearby:
  - {name: Bâlea Lake, nameKo: 블레아 호수, lat: 45.6033, lng: 24.6169, travelMinutes: 100}
connections:
  - id: brasov-sibiu-train
    mode: train
    operatorId: cfr
    service: IR
    calls: {brasov: 0, sibiu: 170}
    fareEur: 12
    isPassCovered: true
    reservationEur: 1
    isApproximate: true
  - id: sibiu-sighisoara-train
    mode: train
    operatorId: cfr
    service: R
    calls: {sibiu: 0, sighisoara: 150}
    fareEur: 5
    isPassCovered: true
    changeAt: [Mediaș]
    isApproximate: true
  - id: budapest-bucharest-night-train
    mode: nightTrain
    operatorId: cfr
    service: Ister
    calls: {budapest: 0, sibiu: 560, brasov: 720, bucharest: 866}
    fareEur: 50
    isPassCovered: true
    reservationEur: 14
    isOvernight: true
    isApproximate: true
  - id: munich-sibiu-flight
    mode: flight
    operatorId: lufthansa
    calls: {munich: 0, sibiu: 110}
    fareEur: 150
    isApproximate: true
