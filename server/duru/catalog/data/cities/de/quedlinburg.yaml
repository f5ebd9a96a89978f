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
places:
  - id: st-servatius-church
    name: St Servatius Church
    nameKo: 성 세르바티우스 교회
    kind: church
    lat: 51.7858
    lng: 11.1368
    visitMinutes: 60
    closedOn: [mon]
    description: {en: "Romanesque, with a royal tomb and treasury", ko: "왕의 무덤과 보물이 있는 교회"}
  - id: half-timbering-museum
    name: Half-Timbering Museum
    nameKo: 목조 가옥 박물관
    localName: Fachwerkmuseum
    kind: museum
    lat: 51.7883
    lng: 11.14057
    visitMinutes: 40
    description: {en: "Inside a house from the 1300s", ko: "14세기 집에서 보는 목조 건축"}
  - id: munzenberg
    name: Münzenberg
    nameKo: 뮌첸베르크
    kind: viewpoint
    lat: 51.78737
    lng: 11.13349
    visitMinutes: 45
    description: {en: "Cottages built into a ruined convent", ko: "옛 수녀원 터에 들어선 언덕 마을"}
  - id: railway-and-toy-museum
    name: Railway and Toy Museum
    nameKo: 철도·장난감 박물관
    localName: Eisenbahn- und Spielzeugmuseum
    kind: museum
    lat: 51.78862
    lng: 11.13979
    visitMinutes: 45
    description: {en: "Tin trains and dolls' houses", ko: "양철 기차와 인형의 집"}
  - id: munzenberger-klause
    name: Münzenberger Klause
    nameKo: 뮌첸베르거 클라우제
    kind: restaurant
    lat: 51.78912
    lng: 11.14478
    visitMinutes: 75
