id: ribe
name: Ribe
nameKo: 리베
localName: Ribe
country: DK
area: northern
lat: 55.328
lng: 8.762
timezone: Europe/Copenhagen
rank: 500
nights: {min: 0, usual: 1, max: 2}
bestMonths: [4, 5, 6, 7, 8, 9, 10]
suits: [couple, family]
tastes: [history, villages, nature]
scene: old-town
palette: autumn
description:
  en: Denmark's oldest town still has a night watchman. Starlings swirl over the tidal flats beyond.
  ko: 야경꾼이 지금도 순찰을 도는 덴마크에서 가장 오래된 마을이에요. 바덴해 갯벌이 가까워요.
activities:
  - {en: Night watchman, ko: 야경꾼 투어}
  - {en: Wadden Sea, ko: 바덴해}
nearby:
  - {name: Rømø, nameKo: 뢰뫼섬, lat: 55.1333, lng: 8.5167, travelMinutes: 35}
connections:
  - id: copenhagen-ribe-intercity
    mode: train
    operatorId: dsb
    service: InterCity
    calls: {copenhagen: 0, odense: 80, ribe: 195}
    fareEur: 60
    isPassCovered: true
    changeAt: [Bramming]
    isApproximate: true
