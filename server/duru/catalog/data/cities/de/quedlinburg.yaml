id: quedlinburg
name: Quedlinburg
nameKo: 크베들린부르크
localName: Quedlinburg
aliases: [퀘들린부르크]
country: DE
area: central
lat: 51.7895
lng: 11.1417
timezone: Europe/Berlin
rank: 350
nights: {min: 0, usual: 1, max: 2}
bestMonths: [5, 6, 9, 12]
suits: [solo, couple]
tastes: [villages, history]
scene: hill-town
palette: golden
description:
  en: More than 1,300 half-timbered houses crowd under an abbey rock. Germany's first king is buried on top.
  ko: 수도원 언덕 아래 목조 가옥 1,300여 채가 모여 있어요. 언덕 위엔 독일 첫 왕이 잠들어 있어요.
activities:
  - {en: Timber lanes, ko: 목조 골목}
  - {en: Castle hill, ko: 슐로스베르크}
nearby:
  - {name: Wernigerode, nameKo: 베르니게로데, lat: 51.8333, lng: 10.7847, travelMinutes: 45}
  - {name: Thale, nameKo: 탈레, lat: 51.7486, lng: 11.041, travelMinutes: 12}
connections:
  - id: berlin-quedlinburg-train
    mode: train
    operatorId: db
    service: RE
    calls: {berlin: 0, quedlinburg: 185}
    fareEur: 40
    isPassCovered: true
    changeAt: [Magdeburg Hbf]
    isApproximate: true
