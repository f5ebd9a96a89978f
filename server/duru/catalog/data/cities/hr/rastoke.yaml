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
