id: troyes
name: Troyes
nameKo: 트루아
localName: Troyes
country: FR
area: western
lat: 48.297
lng: 4.075
timezone: Europe/Paris
rank: 500
nights: {min: 0, usual: 1, max: 2}
bestMonths: [5, 6, 7, 8, 9]
suits: [couple, family]
tastes: [history, shopping]
scene: old-town
palette: sunrise
description:
  en: The old centre is shaped like a champagne cork. Its timbered houses lean until the roofs touch.
  ko: 구시가가 샴페인 코르크 모양이에요. 지붕이 맞닿을 듯한 목조 골목과 아웃렛이 있어요.
activities:
  - {en: Cats' Alley, ko: 고양이 골목}
  - {en: Stained glass, ko: 스테인드글라스}
  - {en: Outlets, ko: 아웃렛}
nearby:
  - {name: Essoyes, nameKo: 에수아, lat: 48.058, lng: 4.535, travelMinutes: 50}
connections:
  - id: paris-troyes-ter
    mode: train
    operatorId: sncf
    service: TER
    calls: {paris: 0, troyes: 88}
    fareEur: 30
    isPassCovered: true
    isApproximate: true
  - id: troyes-dijon-ter
    mode: train
    operatorId: sncf
    service: TER
    calls: {troyes: 0, dijon: 125}
    fareEur: 30
    isPassCovered: true
    isApproximate: true
