id: sarande
name: Sarandë
nameKo: 사란다
localName: Sarandë
aliases: [사란더, Saranda, 크사밀, Ksamil]
country: AL
area: southern
lat: 39.8747
lng: 20.0069
timezone: Europe/Tirane
rank: 350
nights: {min: 1, usual: 2, max: 4}
bestMonths: [6, 7, 8, 9]
suits: [couple, friends]
tastes: [beach, history]
scene: beach
palette: noon
description:
  en: The Albanian Riviera's hub looks across to Corfu. Ksamil's islets and ancient Butrint lie just south.
  ko: 코르푸섬을 마주 보는 알바니아 리비에라의 중심이에요. 크사밀 해변과 부트린트 유적이 가까워요.
activities:
  - {en: Ksamil beaches, ko: 크사밀 해변}
  - {en: Butrint, ko: 부트린트 유적}
  - {en: Blue Eye, ko: 블루 아이}
nearby:
  - {name: Gjirokastër, nameKo: 지로카스트라, lat: 40.0758, lng: 20.1389, travelMinutes: 75}
connections:
  - id: tirana-sarande-bus
    mode: bus
    operatorId: albania-intercity
    calls: {tirana: 0, sarande: 290}
    fareEur: 17
    isApproximate: true
  - id: sarande-corfu-ferry
    mode: ferry
    operatorId: finikas-lines
    calls: {sarande: 0, corfu: 35}
    fareEur: 25
    isApproximate: true
