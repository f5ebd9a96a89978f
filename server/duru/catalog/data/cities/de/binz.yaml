id: binz
name: Binz
nameKo: 빈츠
localName: Binz
aliases: [뤼겐, 뤼겐섬, Rügen]
country: DE
area: central
lat: 54.3996
lng: 13.6106
timezone: Europe/Berlin
rank: 500
nights: {min: 1, usual: 2, max: 4}
bestMonths: [6, 7, 8, 9]
suits: [couple, family]
tastes: [beach, nature]
scene: beach
palette: sunrise
description:
  en: White villas and wicker chairs line Rügen's best-known beach. Chalk cliffs and beech woods lie up the coast.
  ko: 하얀 별장과 바구니 의자가 늘어선 뤼겐섬의 해변이에요. 북쪽으로 가면 백악 절벽이 나와요.
activities:
  - {en: Baltic beach, ko: 발트해 해변}
  - {en: Chalk cliffs, ko: 백악 절벽}
  - {en: Steam train, ko: 증기 열차}
nearby:
  - {name: Stralsund, nameKo: 슈트랄준트, lat: 54.3091, lng: 13.0818, travelMinutes: 50}
connections:
  - id: hamburg-binz-train
    mode: train
    operatorId: db
    service: ICE
    calls: {hamburg: 0, schwerin: 55, binz: 235}
    fareEur: 55
    isPassCovered: true
    isApproximate: true
  - id: berlin-binz-train
    mode: train
    operatorId: db
    service: ICE
    calls: {berlin: 0, binz: 225}
    fareEur: 45
    isPassCovered: true
    isApproximate: true
