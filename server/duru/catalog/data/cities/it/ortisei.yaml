id: ortisei
name: Ortisei
nameKo: 오르티세이
localName: Ortisei
aliases: [Val Gardena, St. Ulrich, Dolomites, 돌로미티, 발 가르데나]
country: IT
area: alps
lat: 46.5747
lng: 11.6717
timezone: Europe/Rome
rank: 150
nights: {min: 2, usual: 3, max: 5}
bestMonths: [1, 2, 6, 7, 8, 9]
suits: [solo, couple, family, friends]
tastes: [nature, villages]
scene: alpine-village
palette: spring
description:
  en: Lifts rise from the village to Seceda's ridge and the Alpe di Siusi. Woodcarvers still work in the valley.
  ko: 곤돌라로 세체다 능선과 알페 디 시우시 초원에 올라요. 돌로미티 서쪽 여행의 중심이에요.
activities:
  - {en: Seceda, ko: 세체다}
  - {en: Alpe di Siusi, ko: 알페 디 시우시}
  - {en: Sella Pass, ko: 셀라 고개}
nearby:
  - {name: Bolzano, nameKo: 볼차노, lat: 46.4983, lng: 11.3548, travelMinutes: 60}
connections:
  - id: bolzano-ortisei-bus
    mode: bus
    operatorId: suedtirolmobil
    calls: {bolzano: 0, ortisei: 60}
    fareEur: 6
    isApproximate: true
  - id: bressanone-ortisei-bus
    mode: bus
    operatorId: suedtirolmobil
    calls: {bressanone: 0, ortisei: 58}
    fareEur: 5
    isApproximate: true
places:
  - id: seceda
    name: Seceda
    nameKo: 세체다
    kind: viewpoint
    lat: 46.6003
    lng: 11.7258
    visitMinutes: 210
    bookAhead: true
    description: {en: "The knife-edge ridge, by two lifts", ko: "곤돌라로 오르는 칼날 능선"}
  - id: alpe-di-siusi
    name: Alpe di Siusi
    nameKo: 알페 디 시우시
    localName: Seiser Alm
    kind: nature
    lat: 46.54111
    lng: 11.64472
    visitMinutes: 240
    description: {en: "Europe's largest high meadow", ko: "유럽에서 가장 넓은 고산 초원"}
  - id: sella-pass
    name: Sella Pass
    nameKo: 셀라 고개
    kind: viewpoint
    lat: 46.50667
    lng: 11.75722
    visitMinutes: 120
    description: {en: "Coffin-shaped lifts up the Sassolungo", ko: "사소룽고 바로 아래 고갯마루"}
  - id: pordoi-pass
    name: Pordoi Pass
    nameKo: 포르도이 고개
    kind: viewpoint
    lat: 46.48772
    lng: 11.81358
    visitMinutes: 120
    description: {en: "Cable car to a 2,950 m rock terrace", ko: "해발 2,950m 전망대행 케이블카"}
  - id: gardena-pass
    name: Gardena Pass
    nameKo: 가르데나 고개
    kind: viewpoint
    lat: 46.55
    lng: 11.80944
    visitMinutes: 75
    description: {en: "Flower meadows under the Sella walls", ko: "암벽 아래 야생화 초원"}
  - id: museum-gherdeina
    name: Museum Gherdëina
    nameKo: 가르데나 박물관
    kind: museum
    lat: 46.57391
    lng: 11.67462
    visitMinutes: 45
    description: {en: "Woodcarving and Ladin valley life", ko: "목각 인형과 라딘 문화"}
