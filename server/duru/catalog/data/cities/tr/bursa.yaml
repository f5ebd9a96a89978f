id: bursa
name: Bursa
nameKo: 부르사
localName: Bursa
country: TR
area: southern
lat: 40.1839
lng: 29.0617
timezone: Europe/Istanbul
rank: 350
nights: {min: 0, usual: 1, max: 2}
bestMonths: [4, 5, 9, 10]
suits: [solo, couple, family]
tastes: [history, food, shopping]
scene: hill-town
palette: spring
description:
  en: The first great Ottoman capital still trades silk in its old inns. İskender kebab was invented here.
  ko: 오스만 제국의 옛 수도로 지금도 비단 시장이 열려요. 이스켄데르 케밥이 태어난 곳이에요.
activities:
  - {en: Grand Mosque, ko: 울루 자미}
  - {en: Silk bazaar, ko: 비단 시장}
  - {en: İskender kebab, ko: 이스켄데르 케밥}
nearby:
  - {name: İznik, nameKo: 이즈니크, lat: 40.4286, lng: 29.7211, travelMinutes: 80}
connections:
  - id: istanbul-bursa-ferry
    mode: ferry
    operatorId: budo
    calls: {istanbul: 0, bursa: 165}
    fareEur: 12
    changeAt: [Mudanya]
    isApproximate: true
  - id: istanbul-izmir-bus
    mode: bus
    operatorId: kamil-koc
    calls: {istanbul: 0, bursa: 150, izmir: 430}
    fareEur: 25
    isApproximate: true
