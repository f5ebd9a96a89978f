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
