id: znojmo
name: Znojmo
nameKo: 즈노이모
localName: Znojmo
country: CZ
area: central
lat: 48.8555
lng: 16.0488
timezone: Europe/Prague
rank: 500
nights: {min: 0, usual: 1, max: 1}
bestMonths: [5, 6, 9, 10]
suits: [solo, couple]
tastes: [history, food]
scene: hill-town
palette: spring
description:
  en: This wine town stands on a cliff over the Dyje, above a maze of cellars. A national park starts at its walls.
  ko: 강가 절벽 위 와인 마을 지하에 미로 같은 저장고가 있어요. 성벽 밖은 바로 국립공원이에요.
activities:
  - {en: Underground maze, ko: 지하 미로}
  - {en: Wine tasting, ko: 와인 시음}
nearby:
  - {name: Vranov nad Dyjí, nameKo: 브라노프성, lat: 48.8928, lng: 15.8108, travelMinutes: 35}
connections:
  - id: mikulov-znojmo-train
    mode: train
    operatorId: cd
    service: Os
    calls: {mikulov: 0, znojmo: 55}
    fareEur: 4
    isPassCovered: true
    isApproximate: true
  - id: vienna-znojmo-train
    mode: train
    operatorId: oebb
    service: REX
    calls: {vienna: 0, znojmo: 100}
    fareEur: 21
    isPassCovered: true
    isApproximate: true
places:
  - id: znojmo-underground
    name: Znojmo Underground
    nameKo: 즈노이모 지하 미로
    kind: landmark
    lat: 48.8558
    lng: 16.04929
    visitMinutes: 75
    description: {en: "Kilometres of linked medieval cellars", ko: "수 km 이어진 중세 지하 저장고"}
  - id: st-catherines-rotunda
    name: St Catherine's Rotunda
    nameKo: 성 카타리나 로툰다
    kind: church
    lat: 48.85543
    lng: 16.04354
    visitMinutes: 30
    description: {en: "Frescoes of Czech rulers from 1134", ko: "체코 군주를 그린 12세기 벽화"}
  - id: st-nicholas-church
    name: St Nicholas Church
    nameKo: 성 미쿨라셰 성당
    kind: church
    lat: 48.8547
    lng: 16.0461
    visitMinutes: 30
    description: {en: "A globe-shaped pulpit and a river view", ko: "지구본 모양 설교단이 있는 성당"}
  - id: znojmo-castle
    name: Znojmo Castle
    nameKo: 즈노이모성
    kind: castle
    lat: 48.85564
    lng: 16.04254
    visitMinutes: 60
    description: {en: "A terrace above the Dyje gorge", ko: "협곡이 내려다보이는 성"}
