id: oberammergau
name: Oberammergau
nameKo: 오버아머가우
localName: Oberammergau
aliases: [오버암머가우]
country: DE
area: alps
lat: 47.5979
lng: 11.0672
timezone: Europe/Berlin
rank: 350
nights: {min: 0, usual: 1, max: 2}
bestMonths: [5, 6, 7, 8, 9]
suits: [couple, family]
tastes: [villages, art]
scene: alpine-village
palette: spring
description:
  en: Fairy tales are painted across the house fronts. This woodcarvers' village stages its Passion Play every ten years.
  ko: 집집마다 동화 벽화가 그려진 목공예 마을이에요. 10년마다 주민들이 수난극을 올려요.
activities:
  - {en: Painted houses, ko: 벽화 마을}
  - {en: Linderhof Palace, ko: 린더호프 궁전}
nearby:
  - {name: Garmisch-Partenkirchen, nameKo: 가르미슈파르텐키르헨, lat: 47.4921, lng: 11.0958, travelMinutes: 40}
  - {name: Füssen, nameKo: 퓌센, lat: 47.5696, lng: 10.7004, travelMinutes: 90}
connections:
  - id: munich-oberammergau-train
    mode: train
    operatorId: db
    service: RB
    calls: {munich: 0, oberammergau: 108}
    fareEur: 25
    isPassCovered: true
    changeAt: [Murnau]
    isApproximate: true
  - id: garmisch-partenkirchen-fussen-bus
    mode: bus
    operatorId: rvo
    service: "9606"
    calls: {garmisch-partenkirchen: 0, oberammergau: 42, fussen: 130}
    fareEur: 14
    isApproximate: true
places:
  - id: linderhof-palace
    name: Linderhof Palace
    nameKo: 린더호프 궁전
    kind: palace
    lat: 47.57162
    lng: 10.96075
    visitMinutes: 180
    isExcursion: true
    description: {en: "The one palace that Ludwig II finished", ko: "루트비히 2세가 완성한 유일한 궁전"}
  - id: ettal-abbey
    name: Ettal Abbey
    nameKo: 에탈 수도원
    kind: church
    lat: 47.56958
    lng: 11.09466
    visitMinutes: 60
    description: {en: "A baroque dome and monks' liqueurs", ko: "바로크 돔과 수도사의 리큐어"}
  - id: oberammergau-museum
    name: Oberammergau Museum
    nameKo: 오버아머가우 박물관
    kind: museum
    lat: 47.59849
    lng: 11.06335
    visitMinutes: 45
    closedOn: [mon]
    description: {en: "Five centuries of woodcarving", ko: "500년 목공예의 역사"}
  - id: kofel
    name: Kofel
    nameKo: 코펠산
    kind: nature
    lat: 47.58696
    lng: 11.05926
    visitMinutes: 180
    description: {en: "A steep hike up the village's crag", ko: "마을을 굽어보는 바위산 등산"}
  - id: dorfstrasse
    name: Dorfstraße
    nameKo: 도르프 거리
    kind: shoppingStreet
    lat: 47.5975
    lng: 11.0655
    visitMinutes: 30
    description: {en: "Woodcarvers' shops, one after another", ko: "목공예 가게가 이어지는 거리"}
