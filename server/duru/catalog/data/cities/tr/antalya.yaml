id: antalya
name: Antalya
nameKo: 안탈리아
localName: Antalya
aliases: [안탈랴]
country: TR
area: southern
lat: 36.8853
lng: 30.7056
timezone: Europe/Istanbul
rank: 150
nights: {min: 2, usual: 3, max: 5}
bestMonths: [4, 5, 6, 9, 10]
suits: [solo, couple, family, friends]
tastes: [beach, history]
scene: cliffs
palette: noon
description:
  en: Ottoman lanes drop to a Roman harbour under the Taurus Mountains. A waterfall pours straight into the sea.
  ko: 오스만 골목을 내려가면 로마 시대 항구가 나와요. 폭포가 지중해로 곧장 떨어져요.
activities:
  - {en: Kaleiçi, ko: 칼레이치}
  - {en: Düden Falls, ko: 뒤덴 폭포}
  - {en: Konyaaltı Beach, ko: 콘얄트 해변}
nearby:
  - {name: Side, nameKo: 시데, lat: 36.7667, lng: 31.3889, travelMinutes: 80}
  - {name: Aspendos, nameKo: 아스펜도스, lat: 36.9389, lng: 31.1722, travelMinutes: 60}
connections:
  - id: antalya-fethiye-bus
    mode: bus
    operatorId: bati-antalya
    calls: {antalya: 0, fethiye: 210}
    fareEur: 11
    isApproximate: true
  - id: cappadocia-antalya-bus
    mode: bus
    operatorId: metro-turizm
    calls: {cappadocia: 0, antalya: 540}
    fareEur: 24
    isOvernight: true
    isApproximate: true
  - id: istanbul-antalya-flight
    mode: flight
    operatorId: turkish-airlines
    calls: {istanbul: 0, antalya: 80}
    fareEur: 85
    isApproximate: true
