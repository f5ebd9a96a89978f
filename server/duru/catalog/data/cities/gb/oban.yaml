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
