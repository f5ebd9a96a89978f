id: doolin
name: Doolin
nameKo: 둘린
localName: Doolin
aliases: [모허 절벽, Cliffs of Moher]
country: IE
area: western
lat: 53.016
lng: -9.378
timezone: Europe/Dublin
rank: 250
nights: {min: 0, usual: 1, max: 2}
bestMonths: [5, 6, 7, 8, 9]
suits: [solo, couple, friends]
tastes: [nature, villages]
scene: cliffs
palette: sunset
description:
  en: A scatter of cottages is famous for its fiddlers. The Cliffs of Moher rise just south.
  ko: 전통 음악으로 이름난 작은 바닷가 마을이에요. 바로 남쪽에 모허 절벽이 솟아 있어요.
activities:
  - {en: Cliffs of Moher, ko: 모허 절벽}
  - {en: Traditional music, ko: 전통 음악}
nearby:
  - {name: Inisheer, nameKo: 이니시어섬, lat: 53.058, lng: -9.527, travelMinutes: 25}
connections:
  - id: galway-doolin-bus
    mode: bus
    operatorId: bus-eireann
    calls: {galway: 0, doolin: 125}
    fareEur: 16
    isApproximate: true
