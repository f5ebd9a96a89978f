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
places:
  - id: great-meteoron
    name: Great Meteoron
    nameKo: 메갈로 메테오로 수도원
    kind: church
    lat: 39.72633
    lng: 21.62629
    visitMinutes: 75
    closedOn: [tue]
    description: {en: "The largest and highest; cover your knees", ko: "가장 큰 수도원, 복장 규정 있음"}
  - id: varlaam
    name: Varlaam
    nameKo: 바를람 수도원
    kind: church
    lat: 39.72519
    lng: 21.63019
    visitMinutes: 60
    closedOn: [fri]
    description: {en: "Still has its rope-and-net winch", ko: "그물로 사람을 올리던 도르래"}
  - id: roussanou
    name: Roussanou
    nameKo: 루사누 수녀원
    kind: church
    lat: 39.72171
    lng: 21.63209
    visitMinutes: 40
    closedOn: [wed]
    description: {en: "A convent covering its whole pinnacle", ko: "바위 꼭대기를 꽉 채운 수녀원"}
  - id: holy-trinity
    name: Holy Trinity
    nameKo: 아기아 트리아다 수도원
    kind: church
    lat: 39.71329
    lng: 21.63577
    visitMinutes: 60
    closedOn: [thu]
    description: {en: "The lone rock from a Bond film", ko: "007 영화에 나온 외딴 바위"}
  - id: st-stephen
    name: St Stephen
    nameKo: 아기오스 스테파노스 수녀원
    kind: church
    lat: 39.7092
    lng: 21.63867
    visitMinutes: 40
    closedOn: [mon]
    description: {en: "Reached by a bridge, with no steps", ko: "계단 없이 다리로 들어가요"}
  - id: st-nicholas-anapafsas
    name: St Nicholas Anapafsas
    nameKo: 아기오스 니콜라오스 수도원
    kind: church
    lat: 39.72389
    lng: 21.62476
    visitMinutes: 40
    description: {en: "Tiny, with superb Cretan frescoes", ko: "작지만 벽화가 뛰어난 곳"}
