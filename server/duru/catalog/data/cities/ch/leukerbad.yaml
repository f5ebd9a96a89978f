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
places:
  - id: leukerbad-therme
    name: Leukerbad Therme
    nameKo: 로이커바트 테름
    kind: spa
    lat: 46.3785
    lng: 7.6245
    visitMinutes: 180
    description: {en: "Ten pools and slides under the cliffs", ko: "암벽 아래 열 개의 온천 풀"}
  - id: gemmi-pass
    name: Gemmi Pass
    nameKo: 겜미 고개
    kind: viewpoint
    lat: 46.39778
    lng: 7.61361
    visitMinutes: 150
    description: {en: "A cable car up a sheer wall", ko: "수직 암벽을 오르는 케이블카"}
  - id: daubensee
    name: Daubensee
    nameKo: 다우벤 호수
    kind: nature
    lat: 46.41389
    lng: 7.62056
    visitMinutes: 120
    description: {en: "A level circuit at 2,200 m", ko: "해발 2,200m의 평탄한 호수 길"}
  - id: leuk-castle
    name: Leuk Castle
    nameKo: 로이크성
    kind: castle
    lat: 46.31623
    lng: 7.63445
    visitMinutes: 45
    description: {en: "A bishop's tower with a Botta glass dome", ko: "유리 돔을 얹은 주교의 성"}
