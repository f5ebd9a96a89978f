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
