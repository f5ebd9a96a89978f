id: perast
name: Perast
nameKo: 페라스트
localName: Perast
country: ME
area: southern
lat: 42.4864
lng: 18.6989
timezone: Europe/Podgorica
rank: 350
nights: {min: 0, usual: 1, max: 2}
bestMonths: [5, 6, 9, 10]
suits: [couple]
tastes: [villages, romance]
scene: fjord
palette: sunrise
description:
  en: Sea captains' palaces face two islets in the bay. One was built by sailors, a stone at a time.
  ko: 선장들의 저택이 만 위의 두 섬을 바라봐요. 그중 하나는 뱃사람들이 돌을 던져 만들었어요.
activities:
  - {en: Island church, ko: 바위의 성모 섬}
  - {en: Bell tower, ko: 종탑 전망}
nearby:
  - {name: Kotor, nameKo: 코토르, lat: 42.4247, lng: 18.7712, travelMinutes: 20}
connections:
  - id: kotor-perast-bus
    mode: bus
    operatorId: blue-line
    calls: {kotor: 0, perast: 20}
    fareEur: 2
    isApproximate: true
