id: nazare
name: Nazaré
nameKo: 나자레
localName: Nazaré
country: PT
area: southern
lat: 39.6015
lng: -9.072
timezone: Europe/Lisbon
rank: 250
nights: {min: 0, usual: 1, max: 2}
bestMonths: [1, 2, 6, 7, 8, 9, 11, 12]
suits: [solo, couple, friends]
tastes: [beach, nature, food]
scene: cliffs
palette: sunset
description:
  en: Winter swells raise the largest waves ever surfed. In summer it is a beach town with fish drying on racks.
  ko: 겨울이면 세계에서 가장 큰 파도가 밀려와요. 절벽 위 마을에서 긴 해변을 내려다봐요.
activities:
  - {en: Giant waves, ko: 거대 파도}
  - {en: Sítio viewpoint, ko: 시티우 전망대}
  - {en: Grilled fish, ko: 생선구이}
nearby:
  - {name: Alcobaça, nameKo: 알코바사, lat: 39.5522, lng: -8.9775, travelMinutes: 20}
connections:
  - id: obidos-nazare-bus
    mode: bus
    operatorId: rodoviaria-do-oeste
    calls: {obidos: 0, nazare: 65}
    fareEur: 6
    isApproximate: true
  - id: lisbon-nazare-bus
    mode: bus
    operatorId: rede-expressos
    calls: {lisbon: 0, nazare: 110}
    fareEur: 13
    isApproximate: true
