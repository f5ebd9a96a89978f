id: oban
name: Oban
nameKo: 오반
localName: Oban
aliases: [오번]
country: GB
area: western
lat: 56.414
lng: -5.472
timezone: Europe/London
rank: 500
nights: {min: 1, usual: 2, max: 3}
bestMonths: [5, 6, 7, 8, 9]
suits: [solo, couple]
tastes: [food, nature]
scene: harbour
palette: dusk
description:
  en: Ferries fan out to the Hebrides from a horseshoe bay. Eat shellfish on the pier, then try the malt.
  ko: 헤브리디스 제도로 가는 배가 떠나는 항구예요. 부두의 해산물과 싱글 몰트가 기다려요.
activities:
  - {en: Distillery, ko: 증류소}
  - {en: Seafood, ko: 해산물}
  - {en: Isle of Mull, ko: 멀섬}
nearby:
  - {name: Craignure, nameKo: 멀섬 크레이그뉴어, lat: 56.47, lng: -5.707, travelMinutes: 50}
connections:
  - id: glasgow-oban-west-highland-line
    mode: train
    operatorId: national-rail
    service: West Highland Line
    calls: {glasgow: 0, oban: 187}
    fareEur: 35
    isPassCovered: true
    isApproximate: true
  - id: oban-fort-william-bus
    mode: bus
    operatorId: scottish-citylink
    calls: {oban: 0, fort-william: 88}
    fareEur: 15
    isApproximate: true
places:
  - id: mccaigs-tower
    name: McCaig's Tower
    nameKo: 매케이그 타워
    kind: viewpoint
    lat: 56.4156
    lng: -5.4692
    visitMinutes: 40
    description: {en: "A hilltop colosseum for the sunset", ko: "노을을 보는 언덕 위 콜로세움"}
  - id: oban-distillery
    name: Oban Distillery
    nameKo: 오반 증류소
    kind: landmark
    lat: 56.4148
    lng: -5.4722
    visitMinutes: 60
    bookAhead: true
    description: {en: "Two small stills in the middle of town", ko: "마을 한복판의 작은 증류소"}
  - id: dunollie-castle
    name: Dunollie Castle
    nameKo: 더놀리성
    kind: castle
    lat: 56.42639
    lng: -5.48472
    visitMinutes: 60
    description: {en: "An ivy-clad tower at the harbour mouth", ko: "항구 입구의 담쟁이 성탑"}
  - id: kerrera
    name: Kerrera
    nameKo: 케레라섬
    kind: nature
    lat: 56.4
    lng: -5.53333
    visitMinutes: 210
    isExcursion: true
    description: {en: "An island walk to a clifftop castle", ko: "절벽의 성까지 걷는 작은 섬"}
  - id: dunstaffnage-castle
    name: Dunstaffnage Castle
    nameKo: 던스태프니지성
    kind: castle
    lat: 56.45465
    lng: -5.43694
    visitMinutes: 60
    description: {en: "A 13th-century wall on a rock", ko: "바위 위의 13세기 성"}
  - id: oban-seafood-hut
    name: Oban Seafood Hut
    nameKo: 오반 시푸드 헛
    kind: restaurant
    lat: 56.412
    lng: -5.4761
    visitMinutes: 30
    description: {en: "Scallops from the green shack by the ferry", ko: "선착장 초록 오두막의 가리비"}
  - id: george-street
    name: George Street
    nameKo: 조지 스트리트
    kind: shoppingStreet
    lat: 56.4152
    lng: -5.4733
    visitMinutes: 30
    description: {en: "Whisky and woollens along the bay", ko: "만을 따라 늘어선 위스키와 모직 가게"}
