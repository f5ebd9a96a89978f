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
places:
  - id: sao-miguel-fort
    name: São Miguel Fort
    nameKo: 상 미겔 요새
    kind: viewpoint
    lat: 39.6045
    lng: -9.08539
    visitMinutes: 60
    description: {en: "The red lighthouse facing the giant waves", ko: "거대 파도를 보는 빨간 등대"}
  - id: sitio
    name: Sítio
    nameKo: 시티우 전망대
    kind: viewpoint
    lat: 39.60464
    lng: -9.07603
    visitMinutes: 40
    description: {en: "A clifftop chapel above the beach", ko: "해변을 굽어보는 절벽 예배당"}
  - id: sanctuary-of-our-lady
    name: Sanctuary of Our Lady
    nameKo: 나자레 성모 성당
    kind: church
    lat: 39.6055
    lng: -9.0767
    visitMinutes: 25
    description: {en: "Keeps the statue that named the town", ko: "마을 이름이 된 성모상"}
  - id: praia-do-norte
    name: Praia do Norte
    nameKo: 노르트 해변
    kind: beach
    lat: 39.60442
    lng: -9.08558
    visitMinutes: 45
    description: {en: "For watching surf, not swimming", ko: "수영 대신 파도를 구경하는 곳"}
  - id: alcobaca-monastery
    name: Alcobaça Monastery
    nameKo: 알코바사 수도원
    kind: church
    lat: 39.54859
    lng: -8.97863
    visitMinutes: 90
    description: {en: "Tombs of the lovers Pedro and Inês", ko: "비운의 연인이 마주 누운 곳"}
