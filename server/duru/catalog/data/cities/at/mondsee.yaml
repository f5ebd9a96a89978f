id: mondsee
name: Mondsee
nameKo: 몬트제
localName: Mondsee
aliases: [몬제, 몬드제]
country: AT
area: alps
lat: 47.856
lng: 13.35
timezone: Europe/Vienna
rank: 350
nights: {min: 0, usual: 1, max: 1}
bestMonths: [5, 6, 7, 8, 9]
suits: [couple, family]
tastes: [villages, romance]
scene: alpine-lake
palette: golden
description:
  en: Maria's wedding in The Sound of Music was filmed in its yellow basilica. The lake is warm enough to swim.
  ko: 사운드 오브 뮤직의 결혼식을 찍은 노란 성당이 있어요. 호수는 여름에 수영할 만큼 따뜻해요.
activities:
  - {en: Wedding church, ko: 결혼식 성당}
  - {en: Lake swim, ko: 호수 수영}
nearby:
  - {name: St. Gilgen, nameKo: 장크트길겐, lat: 47.7667, lng: 13.3644, travelMinutes: 20}
  - {name: Salzburg, nameKo: 잘츠부르크, lat: 47.8, lng: 13.0445, travelMinutes: 50}
connections:
  - id: salzburg-mondsee-bus
    mode: bus
    operatorId: postbus
    service: "140"
    calls: {salzburg: 0, mondsee: 52}
    fareEur: 9
    isApproximate: true
  - id: mondsee-st-gilgen-bus
    mode: bus
    operatorId: postbus
    service: "156"
    calls: {mondsee: 0, st-gilgen: 20}
    fareEur: 4
    isApproximate: true
places:
  - id: st-michaels-basilica
    name: St Michael's Basilica
    nameKo: 성 미하엘 성당
    kind: church
    lat: 47.8565
    lng: 13.3505
    visitMinutes: 40
    description: {en: "Walk the aisle of Maria's wedding", ko: "마리아가 결혼식을 올린 성당"}
  - id: lake-mondsee
    name: Lake Mondsee
    nameKo: 몬트 호수
    kind: nature
    lat: 47.81944
    lng: 13.38333
    visitMinutes: 120
    description: {en: "Warm water for swimming and sailing", ko: "수영과 요트를 즐기는 따뜻한 호수"}
  - id: drachenwand
    name: Drachenwand
    nameKo: 드라헨반트
    kind: nature
    lat: 47.81386
    lng: 13.34731
    visitMinutes: 240
    isExcursion: true
    description: {en: "A cliff with a via ferrata, for the equipped", ko: "장비를 갖추고 오르는 용의 암벽"}
  - id: wartenfels-castle
    name: Wartenfels Castle
    nameKo: 바르텐펠스 성터
    kind: ruins
    lat: 47.8153
    lng: 13.3058
    visitMinutes: 75
    description: {en: "A small ruin with a view of the lakes", ko: "호수가 내려다보이는 작은 성터"}
