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
places:
  - id: sarakiniko
    name: Sarakiniko
    nameKo: 사라키니코
    kind: beach
    lat: 36.7427
    lng: 24.45828
    visitMinutes: 120
    description: {en: "Smooth white rock and deep blue inlets", ko: "달 표면 같은 흰 바위 해변"}
  - id: kleftiko
    name: Kleftiko
    nameKo: 클레프티코
    kind: nature
    lat: 36.65097
    lng: 24.33353
    visitMinutes: 300
    isExcursion: true
    description: {en: "A pirates' cove reached by boat", ko: "배로만 가는 해적의 은신처"}
  - id: firiplaka
    name: Firiplaka
    nameKo: 피리플라카 해변
    kind: beach
    lat: 36.66641
    lng: 24.46474
    visitMinutes: 120
    description: {en: "Sand under pink and yellow cliffs", ko: "분홍빛 절벽 아래 모래 해변"}
  - id: catacombs-of-milos
    name: Catacombs of Milos
    nameKo: 밀로스 카타콤
    kind: ruins
    lat: 36.73729
    lng: 24.42373
    visitMinutes: 45
    closedOn: [tue]
    description: {en: "Near the spot where the Venus was found", ko: "비너스 발견지 옆 지하 묘지"}
  - id: archaeological-museum
    name: Archaeological Museum
    nameKo: 밀로스 고고학 박물관
    kind: museum
    lat: 36.74389
    lng: 24.42361
    visitMinutes: 30
    closedOn: [tue]
    description: {en: "A cast of the Venus, in hilltop Plaka", ko: "비너스 복제상이 있는 곳"}
