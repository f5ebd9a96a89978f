id: den-bosch
name: Den Bosch
nameKo: 덴보스
localName: "'s-Hertogenbosch"
aliases: [스헤르토헨보스]
country: NL
area: western
lat: 51.689
lng: 5.304
timezone: Europe/Amsterdam
rank: 500
nights: {min: 0, usual: 1, max: 1}
bestMonths: [4, 5, 6, 7, 8, 9]
suits: [couple, family]
tastes: [art, food, history]
scene: cathedral
palette: spring
description:
  en: Boats slip under the houses of Hieronymus Bosch's town. Save room for a fist-sized chocolate puff.
  ko: 화가 보스의 고향에서는 배가 집 아래 물길로 다녀요. 주먹만 한 초콜릿 슈도 맛보세요.
activities:
  - {en: Underground boat, ko: 지하 운하 보트}
  - {en: St John's, ko: 성 요한 대성당}
  - {en: Bossche bol, ko: 보스 볼}
nearby:
  - {name: Efteling, nameKo: 에프텔링, lat: 51.65, lng: 5.049, travelMinutes: 40}
connections:
  - id: alkmaar-maastricht-intercity
    mode: train
    operatorId: ns
    service: Intercity
    calls: {alkmaar: 0, amsterdam: 36, utrecht: 65, den-bosch: 95, eindhoven: 115, maastricht: 178}
    fareEur: 32
    isPassCovered: true
    isApproximate: true
