id: st-andrews
name: St Andrews
nameKo: 세인트앤드루스
localName: St Andrews
aliases: [세인트앤드류스]
country: GB
area: western
lat: 56.3398
lng: -2.7967
timezone: Europe/London
rank: 250
nights: {min: 0, usual: 1, max: 2}
bestMonths: [5, 6, 7, 8, 9]
suits: [solo, couple, friends]
tastes: [history, beach]
scene: ruins
palette: noon
description:
  en: Golf grew up on these links beside the North Sea. Scotland's oldest university fills the grey streets.
  ko: 북해 바닷가에 자리한 골프의 고향이에요. 스코틀랜드에서 가장 오래된 대학도 있어요.
activities:
  - {en: Old Course, ko: 올드 코스}
  - {en: Cathedral ruins, ko: 대성당 유적}
  - {en: West Sands, ko: 웨스트 샌즈}
nearby:
  - {name: Anstruther, nameKo: 앤스트러더, lat: 56.223, lng: -2.702, travelMinutes: 25}
  - {name: Dundee, nameKo: 던디, lat: 56.4691, lng: -2.9749, travelMinutes: 35}
connections:
  - id: edinburgh-st-andrews-scotrail
    mode: train
    operatorId: national-rail
    service: ScotRail
    calls: {edinburgh: 0, st-andrews: 82}
    fareEur: 22
    isPassCovered: true
    changeAt: [Leuchars]
    isApproximate: true
