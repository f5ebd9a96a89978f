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
places:
  - id: palamidi
    name: Palamidi
    nameKo: 팔라미디 요새
    kind: castle
    lat: 37.56194
    lng: 22.80417
    visitMinutes: 100
    description: {en: "Hundreds of steps, or a taxi, to the top", ko: "긴 계단 끝 바다 전망 요새"}
  - id: mycenae
    name: Mycenae
    nameKo: 미케네
    kind: ruins
    lat: 37.73083
    lng: 22.75611
    visitMinutes: 180
    isExcursion: true
    description: {en: "Agamemnon's citadel and the Lion Gate", ko: "사자 문이 지키는 아가멤논의 성"}
  - id: theatre-of-epidaurus
    name: Theatre of Epidaurus
    nameKo: 에피다우로스 극장
    kind: ruins
    lat: 37.59611
    lng: 23.07917
    visitMinutes: 180
    isExcursion: true
    description: {en: "A dropped coin carries to the last row", ko: "동전 소리가 끝줄까지 들려요"}
  - id: bourtzi
    name: Bourtzi
    nameKo: 부르치 요새
    kind: castle
    lat: 37.56972
    lng: 22.79056
    visitMinutes: 50
    description: {en: "A little castle in the harbour", ko: "항구에 뜬 작은 성"}
  - id: acronauplia
    name: Acronauplia
    nameKo: 아크로나플리아
    kind: viewpoint
    lat: 37.56418
    lng: 22.79636
    visitMinutes: 50
    description: {en: "The oldest walls, above the red roofs", ko: "붉은 지붕 위의 옛 성벽"}
  - id: staikopoulou-street
    name: Staikopoulou Street
    nameKo: 스타이코풀루 거리
    kind: foodStreet
    lat: 37.5654
    lng: 22.7965
    visitMinutes: 60
    description: {en: "Tavernas behind Syntagma Square", ko: "신타그마 광장 뒤 타베르나 골목"}
