id: rastoke
name: Rastoke
nameKo: 라스토케
localName: Rastoke
aliases: [슬루니, Slunj]
country: HR
area: central
lat: 45.1211
lng: 15.5872
timezone: Europe/Zagreb
rank: 150
nights: {min: 0, usual: 1, max: 1}
bestMonths: [5, 6, 7, 8, 9, 10]
suits: [solo, couple, family]
tastes: [villages, nature]
scene: forest
palette: sunrise
description:
  en: Waterfalls run between and under the old mill houses. It is an easy stop on the road to Plitvice.
  ko: 물레방앗간 사이로 폭포가 흐르는 요정의 마을이에요. 플리트비체 가는 길에 들르기 좋아요.
activities:
  - {en: Mill village, ko: 물레방아 마을}
  - {en: Trout lunch, ko: 송어 요리}
nearby:
  - {name: Plitvice Lakes, nameKo: 플리트비체, lat: 44.8804, lng: 15.616, travelMinutes: 35}
connections:
  - id: zagreb-zadar-bus
    mode: bus
    operatorId: arriva-croatia
    calls: {zagreb: 0, rastoke: 105, plitvice-lakes: 135, zadar: 265}
    fareEur: 25
    isApproximate: true
places:
  - id: rastoke-mill-village
    name: Rastoke Mill Village
    nameKo: 라스토케 물레방아 마을
    kind: district
    lat: 45.1211
    lng: 15.5872
    visitMinutes: 75
    description: {en: "Footbridges link houses over the cascades", ko: "폭포 위의 집들을 잇는 나무다리"}
  - id: korana-falls
    name: Korana Falls
    nameKo: 코라나강 폭포
    kind: nature
    lat: 45.1218
    lng: 15.5862
    visitMinutes: 30
    description: {en: "Seen best from the road bridge side", ko: "강으로 쏟아지는 여러 갈래 폭포"}
  - id: slunj-old-town
    name: Slunj Old Town
    nameKo: 슬루니 성터
    kind: ruins
    lat: 45.1153
    lng: 15.5886
    visitMinutes: 30
    description: {en: "A Frankopan fort above the Slunjčica", ko: "강 위 절벽의 옛 요새"}
  - id: plitvice-lakes
    name: Plitvice Lakes
    nameKo: 플리트비체 국립공원
    kind: nature
    lat: 44.88045
    lng: 15.61604
    visitMinutes: 300
    bookAhead: true
    isExcursion: true
    description: {en: "The big lakes are 35 minutes south", ko: "남쪽으로 35분이면 닿는 호수 공원"}
