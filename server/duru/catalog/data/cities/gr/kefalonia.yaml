id: kefalonia
name: Kefalonia
nameKo: 케팔로니아
localName: Κεφαλονιά
aliases: [Cephalonia, Argostoli]
country: GR
area: southern
lat: 38.177
lng: 20.489
timezone: Europe/Athens
rank: 500
nights: {min: 2, usual: 3, max: 5}
bestMonths: [5, 6, 7, 8, 9]
suits: [couple, family]
tastes: [beach, nature]
scene: beach
palette: spring
description:
  en: Mountains plunge to the white arc of Myrtos. At noon, sunlight pours into an underground lake.
  ko: 높은 산 아래 새하얀 미르토스 해변이 펼쳐져요. 한낮의 멜리사니 동굴 호수는 파랗게 빛나요.
activities:
  - {en: Myrtos beach, ko: 미르토스 해변}
  - {en: Melissani Cave, ko: 멜리사니 동굴}
  - {en: Assos, ko: 아소스 마을}
nearby:
  - {name: Assos, nameKo: 아소스, lat: 38.378, lng: 20.54, travelMinutes: 55}
connections:
  - id: athens-kefalonia-flight
    mode: flight
    operatorId: aegean
    calls: {athens: 0, kefalonia: 65}
    fareEur: 85
    isApproximate: true
  - id: patras-kefalonia-bus
    mode: bus
    operatorId: ktel
    calls: {patras: 0, kefalonia: 255}
    fareEur: 26
    changeAt: [Kyllini]
    isApproximate: true
places:
  - id: myrtos-beach
    name: Myrtos Beach
    nameKo: 미르토스 해변
    kind: beach
    lat: 38.34361
    lng: 20.53611
    visitMinutes: 150
    isExcursion: true
    description: {en: "White pebbles far below the road", ko: "절벽 아래 새하얀 자갈 해변"}
  - id: melissani-cave
    name: Melissani Cave
    nameKo: 멜리사니 동굴
    kind: nature
    lat: 38.257
    lng: 20.6236
    visitMinutes: 60
    description: {en: "Row across the lake near midday", ko: "한낮에 배로 건너는 동굴 호수"}
  - id: assos
    name: Assos
    nameKo: 아소스
    kind: district
    lat: 38.38088
    lng: 20.53052
    visitMinutes: 120
    isExcursion: true
    description: {en: "A pastel village below a Venetian fort", ko: "요새 아래 파스텔빛 마을"}
  - id: drogarati-cave
    name: Drogarati Cave
    nameKo: 드로가라티 동굴
    kind: nature
    lat: 38.22722
    lng: 20.62861
    visitMinutes: 40
    description: {en: "A chamber big enough for concerts", ko: "음악회가 열릴 만큼 큰 동굴"}
  - id: de-bosset-bridge
    name: De Bosset Bridge
    nameKo: 드 보세 다리
    kind: landmark
    lat: 38.1752
    lng: 20.49596
    visitMinutes: 40
    description: {en: "Look for turtles from the causeway", ko: "바다거북이 보이는 돌다리"}
