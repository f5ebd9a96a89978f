id: sibenik
name: Šibenik
nameKo: 시베니크
localName: Šibenik
aliases: [시베닉, 쉬베닉]
country: HR
area: southern
lat: 43.7356
lng: 15.8906
timezone: Europe/Zagreb
rank: 250
nights: {min: 0, usual: 1, max: 3}
bestMonths: [5, 6, 9, 10]
suits: [solo, couple, family]
tastes: [history, nature]
scene: hill-town
palette: golden
description:
  en: Stone stairways link a domed cathedral with hilltop forts. The Krka waterfalls are just upriver.
  ko: 돌로만 지은 대성당에서 요새까지 계단 골목이 이어져요. 크르카 폭포로 가는 거점이에요.
activities:
  - {en: St James Cathedral, ko: 성 야고보 대성당}
  - {en: Krka waterfalls, ko: 크르카 폭포}
  - {en: Fortresses, ko: 요새 전망}
nearby:
  - {name: Skradin, nameKo: 스크라딘, lat: 43.8178, lng: 15.9233, travelMinutes: 25}
  - {name: Primošten, nameKo: 프리모슈텐, lat: 43.5864, lng: 15.9231, travelMinutes: 35}
connections:
  - id: zadar-split-bus
    mode: bus
    operatorId: arriva-croatia
    calls: {zadar: 0, sibenik: 90, trogir: 155, split: 190}
    fareEur: 19
    isApproximate: true
  - id: zagreb-sibenik-bus
    mode: bus
    operatorId: flixbus
    calls: {zagreb: 0, sibenik: 270}
    fareEur: 22
    isApproximate: true
places:
  - id: st-james-cathedral
    name: St James Cathedral
    nameKo: 성 야고보 대성당
    kind: church
    lat: 43.73556
    lng: 15.88917
    visitMinutes: 45
    description: {en: "All stone, ringed by 71 carved faces", ko: "얼굴 조각 71개를 두른 석조 성당"}
  - id: krka-national-park
    name: Krka National Park
    nameKo: 크르카 국립공원
    kind: nature
    lat: 43.80573
    lng: 15.96318
    visitMinutes: 270
    isExcursion: true
    description: {en: "Boardwalks round Skradinski Buk falls", ko: "계단 폭포를 도는 나무 길"}
  - id: st-michaels-fortress
    name: St Michael's Fortress
    nameKo: 성 미카엘 요새
    kind: castle
    lat: 43.7375
    lng: 15.88972
    visitMinutes: 60
    description: {en: "An open-air stage above the sea", ko: "바다가 보이는 야외 공연장 요새"}
  - id: st-nicholas-fortress
    name: St Nicholas Fortress
    nameKo: 성 니콜라 요새
    kind: castle
    lat: 43.72161
    lng: 15.85453
    visitMinutes: 120
    description: {en: "A sea fort, visited by boat", ko: "배로 찾아가는 바다 요새"}
