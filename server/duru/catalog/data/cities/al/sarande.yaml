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
places:
  - id: butrint
    name: Butrint
    nameKo: 부트린트 유적
    kind: ruins
    lat: 39.75707
    lng: 20.01663
    visitMinutes: 180
    description: {en: "Greek and Roman ruins in a lagoon forest", ko: "석호 숲속의 그리스·로마 도시"}
  - id: ksamil
    name: Ksamil
    nameKo: 크사밀
    kind: beach
    lat: 39.775
    lng: 19.995
    visitMinutes: 240
    isExcursion: true
    description: {en: "White coves and islets to swim to", ko: "헤엄쳐 닿는 작은 섬과 해변"}
  - id: blue-eye
    name: Blue Eye
    nameKo: 블루 아이
    kind: nature
    lat: 39.9236
    lng: 20.1925
    visitMinutes: 150
    isExcursion: true
    description: {en: "A spring of startling blue", ko: "새파란 물이 솟는 깊은 샘"}
  - id: lekuresi-castle
    name: Lëkurësi Castle
    nameKo: 러쿠러시성
    kind: viewpoint
    lat: 39.8659
    lng: 20.02567
    visitMinutes: 60
    description: {en: "Sunset over Corfu", ko: "코르푸섬 너머로 지는 노을"}
  - id: haxhi
    name: Haxhi
    nameKo: 하지
    kind: restaurant
    lat: 39.87359
    lng: 20.0123
    visitMinutes: 75
    description: {en: "Family seafood above the promenade", ko: "해안 길의 가족 해산물 식당"}
