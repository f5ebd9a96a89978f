id: vaduz
name: Vaduz
nameKo: 파두츠
localName: Vaduz
aliases: [리히텐슈타인, Liechtenstein, 바두츠]
country: LI
area: alps
lat: 47.1394
lng: 9.5222
timezone: Europe/Vaduz
rank: 250
nights: {min: 0, usual: 1, max: 1}
bestMonths: [5, 6, 7, 8, 9]
suits: [solo, couple, family]
tastes: [history, art, villages]
scene: castle
palette: noon
description:
  en: The prince still lives in the castle above this tiny capital. The tourist office will stamp your passport.
  ko: 언덕 위 성에 지금도 대공이 사는 작은 수도예요. 안내소에서 기념 입국 도장을 찍어 줘요.
activities:
  - {en: Castle walk, ko: 파두츠성 산책}
  - {en: Souvenir stamp, ko: 기념 도장}
nearby:
  - {name: Malbun, nameKo: 말분, lat: 47.1025, lng: 9.6075, travelMinutes: 30}
  - {name: Feldkirch, nameKo: 펠트키르히, lat: 47.2331, lng: 9.6, travelMinutes: 40}
connections:
  - id: zurich-vaduz-bus
    mode: bus
    operatorId: liemobil
    calls: {zurich: 0, vaduz: 92}
    fareEur: 41
    changeAt: [Sargans]
    isApproximate: true
  - id: innsbruck-vaduz-bus
    mode: bus
    operatorId: liemobil
    calls: {innsbruck: 0, vaduz: 170}
    fareEur: 45
    changeAt: [Feldkirch]
    isApproximate: true
