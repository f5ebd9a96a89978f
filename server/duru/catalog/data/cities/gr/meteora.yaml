id: meteora
name: Meteora
nameKo: 메테오라
localName: Μετέωρα
aliases: [Kalambaka, 칼람바카]
country: GR
area: southern
lat: 39.708
lng: 21.628
timezone: Europe/Athens
rank: 150
nights: {min: 1, usual: 2, max: 3}
bestMonths: [4, 5, 6, 9, 10]
suits: [solo, couple, family]
tastes: [nature, history]
scene: cliffs
palette: golden
description:
  en: Six monasteries perch on sheer pillars above Kalambaka. Each closes on a different weekday, so check first.
  ko: 하늘로 솟은 바위기둥 위에 수도원이 올라앉아 있어요. 해 질 녘 전망 바위에 꼭 올라 보세요.
activities:
  - {en: Monasteries, ko: 공중 수도원}
  - {en: Sunset rock, ko: 선셋 포인트}
  - {en: Hermit trails, ko: 수도사의 길}
nearby:
  - {name: Trikala, nameKo: 트리칼라, lat: 39.5549, lng: 21.7684, travelMinutes: 30}
connections:
  - id: athens-meteora-bus
    mode: bus
    operatorId: ktel
    calls: {athens: 0, meteora: 300}
    fareEur: 33
    changeAt: [Trikala]
    isApproximate: true
  - id: thessaloniki-meteora-bus
    mode: bus
    operatorId: ktel
    calls: {thessaloniki: 0, meteora: 200}
    fareEur: 23
    changeAt: [Trikala]
    isApproximate: true
