id: benidorm
name: Benidorm
nameKo: 베니도름
localName: Benidorm
country: ES
area: southern
lat: 38.536
lng: -0.13
timezone: Europe/Madrid
rank: 500
nights: {min: 0, usual: 2, max: 4}
bestMonths: [4, 5, 6, 9, 10]
suits: [family, friends]
tastes: [beach, nightlife]
scene: metropolis
palette: noon
description:
  en: Skyscrapers crowd two long, sheltered beaches. The blue-domed village of Altea is a tram ride away.
  ko: 두 개의 긴 해변을 따라 고층 빌딩이 솟아 있어요. 하얀 마을 알테아까지 트램이 다녀요.
activities:
  - {en: Levante beach, ko: 레반테 해변}
  - {en: Clifftop balcony, ko: 지중해 전망대}
  - {en: Altea, ko: 알테아}
nearby:
  - {name: Altea, nameKo: 알테아, lat: 38.5988, lng: -0.0514, travelMinutes: 20}
connections:
  - id: alicante-benidorm-train
    mode: train
    operatorId: tram-alacant
    calls: {alicante: 0, benidorm: 72}
    fareEur: 3
    isApproximate: true
