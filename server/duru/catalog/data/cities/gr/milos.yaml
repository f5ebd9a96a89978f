id: milos
name: Milos
nameKo: 밀로스
localName: Μήλος
country: GR
area: southern
lat: 36.73
lng: 24.44
timezone: Europe/Athens
rank: 350
nights: {min: 2, usual: 3, max: 4}
bestMonths: [5, 6, 7, 8, 9]
suits: [couple, friends]
tastes: [beach, nature, romance]
scene: cliffs
palette: sunrise
description:
  en: Volcanic rock makes a moon-white shore at Sarakiniko. The Venus de Milo was dug from a field here.
  ko: 밀로의 비너스가 발견된 화산섬이에요. 달 표면 같은 흰 바위 해변에서 헤엄쳐요.
activities:
  - {en: Sarakiniko, ko: 사라키니코}
  - {en: Kleftiko cruise, ko: 클레프티코 보트}
  - {en: Klima, ko: 클리마 어촌}
nearby:
  - {name: Kimolos, nameKo: 키몰로스섬, lat: 36.7937, lng: 24.5758, travelMinutes: 55}
connections:
  - id: athens-santorini-ferry-via-milos
    mode: ferry
    operatorId: seajets
    calls: {athens: 0, milos: 195, santorini: 320}
    fareEur: 110
    months: [4, 5, 6, 7, 8, 9, 10]
    isApproximate: true
  - id: athens-milos-flight
    mode: flight
    operatorId: olympic-air
    calls: {athens: 0, milos: 40}
    fareEur: 95
    isApproximate: true
