id: dover
name: Dover
nameKo: 도버
localName: Dover
country: GB
area: western
lat: 51.127
lng: 1.313
timezone: Europe/London
rank: 350
nights: {min: 0, usual: 1, max: 1}
bestMonths: [5, 6, 7, 8, 9]
suits: [solo, family]
tastes: [history, nature]
scene: cliffs
palette: sunrise
description:
  en: A great castle stands on the White Cliffs, with wartime tunnels below. On clear days you see France.
  ko: 하얀 절벽 위의 성 아래로 전쟁 때의 터널이 뻗어 있어요. 맑은 날에는 프랑스가 보여요.
activities:
  - {en: White Cliffs, ko: 화이트 클리프}
  - {en: Dover Castle, ko: 도버성}
nearby:
  - {name: Deal, nameKo: 딜, lat: 51.2232, lng: 1.4028, travelMinutes: 17}
  - {name: Canterbury, nameKo: 캔터베리, lat: 51.2795, lng: 1.08, travelMinutes: 25}
connections:
  - id: london-dover-southeastern
    mode: train
    operatorId: national-rail
    service: Southeastern
    calls: {london: 0, dover: 66}
    fareEur: 46
    isPassCovered: true
    isApproximate: true
  - id: canterbury-dover-southeastern
    mode: train
    operatorId: national-rail
    service: Southeastern
    calls: {canterbury: 0, dover: 22}
    fareEur: 11
    isPassCovered: true
    isApproximate: true
places:
  - id: dover-castle
    name: Dover Castle
    nameKo: 도버성
    kind: castle
    lat: 51.12827
    lng: 1.3235
    visitMinutes: 180
    description: {en: "A Norman keep above the Dunkirk tunnels", ko: "됭케르크 작전을 지휘한 터널"}
  - id: white-cliffs-of-dover
    name: White Cliffs of Dover
    nameKo: 화이트 클리프
    kind: nature
    lat: 51.1323
    lng: 1.3386
    visitMinutes: 120
    description: {en: "A clifftop path high above the ferries", ko: "페리를 내려다보는 절벽 길"}
  - id: dover-museum
    name: Dover Museum
    nameKo: 도버 박물관
    kind: museum
    lat: 51.12478
    lng: 1.31321
    visitMinutes: 45
    description: {en: "A sea-going boat from the Bronze Age", ko: "청동기 시대의 배"}
  - id: samphire-hoe
    name: Samphire Hoe
    nameKo: 샘파이어 호
    kind: nature
    lat: 51.1056
    lng: 1.275
    visitMinutes: 90
    description: {en: "A shore made of Channel Tunnel chalk", ko: "해저 터널 흙으로 만든 해안 공원"}
