id: leukerbad
name: Leukerbad
nameKo: 로이커바트
localName: Leukerbad
aliases: [로이커바드, 루커바트]
country: CH
area: alps
lat: 46.3794
lng: 7.6269
timezone: Europe/Zurich
rank: 350
nights: {min: 0, usual: 1, max: 2}
bestMonths: [1, 2, 3, 7, 8, 9, 12]
suits: [couple, family]
tastes: [nature, romance]
scene: spa
palette: dusk
description:
  en: Hot outdoor pools steam beneath a wall of cliffs. A cable car climbs to the old Gemmi Pass.
  ko: 거대한 암벽 아래 노천 온천에서 김이 올라요. 케이블카로 겜미 고개에도 오를 수 있어요.
activities:
  - {en: Thermal baths, ko: 알프스 온천}
  - {en: Gemmi Pass, ko: 겜미 고개}
nearby:
  - {name: Sion, nameKo: 시옹, lat: 46.2331, lng: 7.3606, travelMinutes: 60}
connections:
  - id: montreux-leukerbad-bus
    mode: bus
    operatorId: llb
    service: "471"
    calls: {montreux: 0, leukerbad: 110}
    fareEur: 48
    changeAt: [Leuk]
    isApproximate: true
  - id: spiez-leukerbad-bus
    mode: bus
    operatorId: llb
    service: "471"
    calls: {spiez: 0, leukerbad: 85}
    fareEur: 60
    changeAt: [Visp, Leuk]
    isApproximate: true
  - id: zermatt-leukerbad-bus
    mode: bus
    operatorId: llb
    service: "471"
    calls: {zermatt: 0, leukerbad: 130}
    fareEur: 58
    changeAt: [Visp, Leuk]
    isApproximate: true
