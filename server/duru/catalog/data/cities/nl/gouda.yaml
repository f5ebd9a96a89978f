id: gouda
name: Gouda
nameKo: 하우다
localName: Gouda
aliases: [고다, 고우다]
country: NL
area: western
lat: 52.0117
lng: 4.7105
timezone: Europe/Amsterdam
rank: 350
nights: {min: 0, usual: 1, max: 1}
bestMonths: [4, 5, 6, 7, 8]
suits: [couple, family]
tastes: [food, history]
scene: old-town
palette: sunrise
description:
  en: Cheese wheels cover the square on summer Thursdays. The stroopwafel was invented here too.
  ko: 여름 목요일이면 광장이 노란 치즈로 뒤덮여요. 스트룹와플도 이곳에서 태어났어요.
activities:
  - {en: Cheese market, ko: 치즈 시장}
  - {en: Stroopwafels, ko: 스트룹와플}
  - {en: Stained glass, ko: 스테인드글라스}
nearby:
  - {name: Oudewater, nameKo: 아우데바터르, lat: 52.025, lng: 4.868, travelMinutes: 25}
connections:
  - id: rotterdam-utrecht-intercity
    mode: train
    operatorId: ns
    service: Intercity
    calls: {rotterdam: 0, gouda: 19, utrecht: 38}
    fareEur: 13
    isPassCovered: true
    isApproximate: true
  - id: amsterdam-gouda-sprinter
    mode: train
    operatorId: ns
    service: Sprinter
    calls: {amsterdam: 0, gouda: 53}
    fareEur: 14
    isPassCovered: true
    isApproximate: true
