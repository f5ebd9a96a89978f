id: saariselka
name: Saariselkä
nameKo: 사리셀카
localName: Saariselkä
aliases: [Saariselka, 사리셀케, 이발로, Ivalo]
country: FI
area: northern
lat: 68.42
lng: 27.415
timezone: Europe/Helsinki
rank: 250
nights: {min: 2, usual: 3, max: 4}
bestMonths: [1, 2, 3, 9, 12]
suits: [couple, family]
tastes: [nature, romance]
scene: arctic
palette: night
description:
  en: Bare fells and glass igloos lie far from any city light. Watch the aurora without leaving bed.
  ko: 도시 불빛이 닿지 않는 설원의 마을이에요. 유리 이글루에 누워 오로라를 기다려요.
activities:
  - {en: Glass igloo, ko: 유리 이글루}
  - {en: Northern lights, ko: 오로라}
  - {en: Toboggan run, ko: 눈썰매}
nearby:
  - {name: Inari, nameKo: 이나리, lat: 68.906, lng: 27.0288, travelMinutes: 60}
connections:
  - id: rovaniemi-saariselka-bus
    mode: bus
    operatorId: matkahuolto
    calls: {rovaniemi: 0, saariselka: 215}
    fareEur: 50
    isApproximate: true
  - id: helsinki-saariselka-flight
    mode: flight
    operatorId: finnair
    calls: {helsinki: 0, saariselka: 100}
    fareEur: 150
    isApproximate: true
