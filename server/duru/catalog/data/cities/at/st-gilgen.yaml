id: st-gilgen
name: St. Gilgen
nameKo: 장크트길겐
localName: St. Gilgen
aliases: [장크트 길겐, 생길겐, Sankt Gilgen]
country: AT
area: alps
lat: 47.7667
lng: 13.3644
timezone: Europe/Vienna
rank: 150
nights: {min: 0, usual: 1, max: 2}
bestMonths: [5, 6, 7, 8, 9]
suits: [solo, couple, family]
tastes: [villages, nature]
scene: alpine-lake
palette: noon
description:
  en: Mozart's mother was born in this village on the Wolfgangsee. A cable car shows you the whole lake district.
  ko: 모차르트의 어머니가 태어난 볼프강 호숫가 마을이에요. 케이블카에서 호수들이 한눈에 보여요.
activities:
  - {en: Zwölferhorn, ko: 츠뵐퍼호른}
  - {en: Lake boat, ko: 볼프강 호수 유람선}
nearby:
  - {name: St. Wolfgang, nameKo: 장크트볼프강, lat: 47.7383, lng: 13.4478, travelMinutes: 45}
  - {name: Mondsee, nameKo: 몬트제, lat: 47.856, lng: 13.35, travelMinutes: 20}
connections:
  - id: st-gilgen-st-wolfgang-ferry
    mode: ferry
    operatorId: wolfgangsee-schifffahrt
    calls: {st-gilgen: 0, st-wolfgang: 45}
    fareEur: 12
    months: [5, 6, 7, 8, 9, 10]
    isApproximate: true
places:
  - id: zwolferhorn
    name: Zwölferhorn
    nameKo: 츠뵐퍼호른
    kind: ride
    lat: 47.7425
    lng: 13.3517
    visitMinutes: 150
    description: {en: "A cable car above the lake district", ko: "호수들이 내려다보이는 케이블카"}
  - id: wolfgangsee
    name: Wolfgangsee
    nameKo: 볼프강 호수
    kind: nature
    lat: 47.764
    lng: 13.378
    visitMinutes: 90
    description: {en: "Take the boat across to St. Wolfgang", ko: "장크트볼프강까지 가는 유람선"}
  - id: mozarthaus
    name: Mozarthaus
    nameKo: 모차르트 하우스
    kind: museum
    lat: 47.7675
    lng: 13.3675
    visitMinutes: 30
    description: {en: "Birthplace of his mother, home of his sister", ko: "어머니가 태어나고 누나가 산 집"}
  - id: fuschlsee
    name: Fuschlsee
    nameKo: 푸슐 호수
    kind: nature
    lat: 47.80278
    lng: 13.27222
    visitMinutes: 120
    description: {en: "An emerald lake with a castle hotel", ko: "고성 호텔이 있는 에메랄드빛 호수"}
