id: fethiye
name: Fethiye
nameKo: 페티예
localName: Fethiye
aliases: [욀뤼데니즈, Ölüdeniz, 페티에]
country: TR
area: southern
lat: 36.6217
lng: 29.1164
timezone: Europe/Istanbul
rank: 150
nights: {min: 1, usual: 2, max: 4}
bestMonths: [5, 6, 7, 9, 10]
suits: [solo, couple, friends]
tastes: [beach, nature]
scene: beach
palette: noon
description:
  en: Paragliders circle down from Babadağ to a blue lagoon. Lycian tombs are cut into the cliff over town.
  ko: 바바다으산에서 푸른 석호 위로 패러글라이딩을 해요. 마을 뒤 절벽엔 고대 무덤이 있어요.
activities:
  - {en: Paragliding, ko: 패러글라이딩}
  - {en: Ölüdeniz, ko: 욀뤼데니즈 해변}
  - {en: Boat trip, ko: 보트 투어}
nearby:
  - {name: Kaş, nameKo: 카쉬, lat: 36.2018, lng: 29.6377, travelMinutes: 120}
  - {name: Saklıkent Gorge, nameKo: 사클르켄트 협곡, lat: 36.4736, lng: 29.4033, travelMinutes: 60}
connections:
  - id: istanbul-fethiye-flight
    mode: flight
    operatorId: turkish-airlines
    calls: {istanbul: 0, fethiye: 85}
    fareEur: 90
    isApproximate: true
