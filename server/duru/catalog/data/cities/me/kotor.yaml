id: kotor
name: Kotor
nameKo: 코토르
localName: Kotor
aliases: [Cattaro]
country: ME
area: southern
lat: 42.4247
lng: 18.7712
timezone: Europe/Podgorica
rank: 150
nights: {min: 0, usual: 2, max: 3}
bestMonths: [5, 6, 9, 10]
suits: [solo, couple, family, friends]
tastes: [history, nature, romance]
scene: fjord
palette: golden
description:
  en: Walls zigzag up the mountain behind a town full of cats. From the top, the bay looks like a fjord.
  ko: 고양이 많은 구시가 뒤로 성벽이 산을 타고 올라요. 꼭대기에서 보는 만은 피오르 같아요.
activities:
  - {en: Fortress climb, ko: 성벽 오르기}
  - {en: Bay cruise, ko: 코토르만 보트}
  - {en: Old Town, ko: 구시가}
nearby:
  - {name: Perast, nameKo: 페라스트, lat: 42.4864, lng: 18.6989, travelMinutes: 20}
  - {name: Budva, nameKo: 부드바, lat: 42.2781, lng: 18.8378, travelMinutes: 40}
