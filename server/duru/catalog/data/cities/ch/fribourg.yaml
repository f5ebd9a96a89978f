id: fribourg
name: Fribourg
nameKo: 프리부르
localName: Fribourg
aliases: [Freiburg im Üechtland]
country: CH
area: alps
lat: 46.8062
lng: 7.1627
timezone: Europe/Zurich
rank: 500
nights: {min: 0, usual: 1, max: 1}
bestMonths: [5, 6, 9, 10]
suits: [solo, couple]
tastes: [history, food]
scene: river-city
palette: dusk
description:
  en: Gothic houses drop into a river gorge where French meets German. This is the home of half-and-half fondue.
  ko: 협곡을 따라 고딕 집들이 층층이 내려앉아 있어요. 두 치즈를 반씩 녹인 퐁뒤의 본고장이에요.
activities:
  - {en: Lower town, ko: 구시가 산책}
  - {en: Fondue, ko: 퐁뒤}
nearby:
  - {name: Murten, nameKo: 무르텐, lat: 46.9283, lng: 7.1171, travelMinutes: 30}
  - {name: Gruyères, nameKo: 그뤼에르, lat: 46.584, lng: 7.0825, travelMinutes: 55}
connections:
  - id: geneva-zurich-train-via-fribourg
    mode: train
    operatorId: sbb
    service: IC 1
    calls: {geneva: 0, lausanne: 39, fribourg: 86, bern: 109, zurich: 169}
    fareEur: 90
    isPassCovered: true
    isApproximate: true
  - id: fribourg-gruyeres-train
    mode: train
    operatorId: tpf
    calls: {fribourg: 0, gruyeres: 55}
    fareEur: 18
    isPassCovered: true
    changeAt: [Bulle]
    isApproximate: true
