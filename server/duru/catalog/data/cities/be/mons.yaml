id: mons
name: Mons
nameKo: 몽스
localName: Mons
country: BE
area: western
lat: 50.4545
lng: 3.952
timezone: Europe/Brussels
rank: 500
nights: {min: 0, usual: 1, max: 1}
bestMonths: [5, 6, 7, 8, 9]
suits: [solo, couple]
tastes: [history, art]
scene: old-town
palette: golden
description:
  en: A Baroque belfry tops the hill. Stroke the iron monkey on the square for a year's luck.
  ko: 언덕 위에 바로크 종탑이 솟아 있어요. 광장의 작은 원숭이 상을 쓰다듬으면 행운이 온대요.
activities:
  - {en: Belfry, ko: 종탑}
  - {en: Grand-Place, ko: 그랑플라스}
nearby:
  - {name: Pairi Daiza, nameKo: 파이리 다이자, lat: 50.5875, lng: 3.8862, travelMinutes: 30}
connections:
  - id: liege-mons-intercity
    mode: train
    operatorId: sncb
    service: InterCity
    calls: {liege: 0, namur: 48, mons: 120}
    fareEur: 22
    isPassCovered: true
    isApproximate: true
  - id: brussels-mons-intercity
    mode: train
    operatorId: sncb
    service: InterCity
    calls: {brussels: 0, mons: 50}
    fareEur: 11
    isPassCovered: true
    isApproximate: true
