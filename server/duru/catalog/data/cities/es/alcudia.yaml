id: alcudia
name: Alcúdia
nameKo: 알쿠디아
localName: Alcúdia
country: ES
area: southern
lat: 39.8527
lng: 3.121
timezone: Europe/Madrid
rank: 500
nights: {min: 0, usual: 2, max: 4}
bestMonths: [5, 6, 7, 8, 9]
suits: [couple, family]
tastes: [beach, history, nature]
scene: beach
palette: spring
description:
  en: Medieval walls stand between two shallow bays in northern Mallorca. The Formentor cliffs are close by.
  ko: 얕고 맑은 해변이 길게 이어지는 마요르카 북부 마을이에요. 포르멘토르곶도 가까워요.
activities:
  - {en: Muro beach, ko: 무로 해변}
  - {en: Town walls, ko: 성벽 걷기}
  - {en: Cap Formentor, ko: 포르멘토르곶}
nearby:
  - {name: Pollença, nameKo: 포옌사, lat: 39.8768, lng: 3.0163, travelMinutes: 25}
connections:
  - id: palma-alcudia-bus
    mode: bus
    operatorId: tib
    calls: {palma: 0, alcudia: 60}
    fareEur: 7
    isApproximate: true
places:
  - id: old-town
    name: Old Town
    nameKo: 알쿠디아 구시가
    kind: district
    lat: 39.85156
    lng: 3.12041
    visitMinutes: 75
    description: {en: "Walk the walls round golden lanes", ko: "성벽 위를 걷는 황금빛 마을"}
  - id: muro-beach
    name: Muro Beach
    nameKo: 무로 해변
    kind: beach
    lat: 39.79833
    lng: 3.12278
    visitMinutes: 180
    description: {en: "Knee-deep turquoise for a long way out", ko: "멀리까지 얕은 청록빛 바다"}
  - id: cap-de-formentor
    name: Cap de Formentor
    nameKo: 포르멘토르곶
    kind: viewpoint
    lat: 39.96222
    lng: 3.21361
    visitMinutes: 180
    isExcursion: true
    description: {en: "Cliff road; cars are restricted in summer", ko: "여름엔 차량을 통제하는 절벽 길"}
  - id: pollentia
    name: Pollentia
    nameKo: 폴렌티아 유적
    kind: ruins
    lat: 39.84931
    lng: 3.12242
    visitMinutes: 50
    description: {en: "Roman houses and a small theatre", ko: "로마 시대 집터와 작은 극장"}
  - id: s-albufera
    name: S'Albufera
    nameKo: 알부페라 습지
    kind: nature
    lat: 39.80039
    lng: 3.11897
    visitMinutes: 90
    description: {en: "Reed beds with bird hides", ko: "새를 관찰하는 갈대 습지"}
  - id: maca-de-castro
    name: Maca de Castro
    kind: restaurant
    lat: 39.83401
    lng: 3.11825
    visitMinutes: 150
    bookAhead: true
    description: {en: "Tasting menus from the chef's own farm", ko: "직접 기른 재료의 코스 요리"}
  - id: ca-n-torres
    name: Ca'n Torres
    kind: store
    lat: 39.85326
    lng: 3.12286
    visitMinutes: 25
