id: skopje
name: Skopje
nameKo: 스코페
localName: Скопје
aliases: [스코피에]
country: MK
area: eastern
lat: 41.9961
lng: 21.4317
timezone: Europe/Skopje
rank: 350
nights: {min: 1, usual: 1, max: 2}
bestMonths: [4, 5, 6, 9, 10]
suits: [solo, friends]
tastes: [history, food]
scene: river-city
palette: sunset
description:
  en: Giant statues crowd one end of the Stone Bridge, an Ottoman bazaar the other. Mother Teresa was born here.
  ko: 돌다리 한쪽엔 거대한 동상들이, 건너편엔 오스만 시장이 있어요. 테레사 수녀의 고향이에요.
activities:
  - {en: Old Bazaar, ko: 올드 바자르}
  - {en: Matka Canyon, ko: 마트카 협곡}
  - {en: Stone Bridge, ko: 돌다리}
nearby:
  - {name: Tetovo, nameKo: 테토보, lat: 42.0097, lng: 20.9716, travelMinutes: 50}
connections:
  - id: skopje-ohrid-bus
    mode: bus
    operatorId: galeb
    calls: {skopje: 0, ohrid: 195}
    fareEur: 13
    isApproximate: true
  - id: belgrade-skopje-bus
    mode: bus
    operatorId: lasta
    calls: {belgrade: 0, skopje: 390}
    fareEur: 30
    isApproximate: true
  - id: sofia-skopje-bus
    mode: bus
    operatorId: matpu
    calls: {sofia: 0, skopje: 300}
    fareEur: 22
    isApproximate: true
  - id: istanbul-skopje-flight
    mode: flight
    operatorId: turkish-airlines
    calls: {istanbul: 0, skopje: 90}
    fareEur: 120
    isApproximate: true
