id: nafplio
name: Nafplio
nameKo: 나프플리오
localName: Ναύπλιο
aliases: [나플리오]
country: GR
area: southern
lat: 37.566
lng: 22.799
timezone: Europe/Athens
rank: 250
nights: {min: 0, usual: 2, max: 3}
bestMonths: [4, 5, 6, 9, 10]
suits: [couple, family]
tastes: [romance, history]
scene: harbour
palette: spring
description:
  en: Greece's first capital has three fortresses and lanes of bougainvillea. Mycenae and Epidaurus are close.
  ko: 부겐빌레아 골목이 예쁜 그리스의 첫 수도예요. 미케네와 에피다우로스 유적이 가까워요.
activities:
  - {en: Palamidi, ko: 팔라미디 요새}
  - {en: Mycenae, ko: 미케네}
  - {en: Epidaurus, ko: 에피다우로스}
nearby:
  - {name: Mycenae, nameKo: 미케네, lat: 37.7308, lng: 22.7561, travelMinutes: 40}
  - {name: Epidaurus, nameKo: 에피다우로스, lat: 37.5978, lng: 23.0744, travelMinutes: 45}
connections:
  - id: athens-nafplio-bus
    mode: bus
    operatorId: ktel
    calls: {athens: 0, nafplio: 130}
    fareEur: 15
    isApproximate: true
