id: bristol
name: Bristol
nameKo: 브리스틀
localName: Bristol
aliases: [브리스톨]
country: GB
area: western
lat: 51.453
lng: -2.597
timezone: Europe/London
rank: 250
nights: {min: 0, usual: 1, max: 2}
bestMonths: [5, 6, 7, 8, 9]
suits: [solo, friends]
tastes: [art, nightlife, history]
scene: harbour
palette: spring
description:
  en: Banksy's home town paints its walls and its terraces. Brunel's bridge leaps the gorge above the docks.
  ko: 뱅크시의 고향답게 거리마다 그라피티가 가득해요. 협곡 위로는 현수교가 걸려 있어요.
activities:
  - {en: Suspension bridge, ko: 클리프턴 현수교}
  - {en: Banksy walk, ko: 뱅크시 찾기}
  - {en: Harbourside, ko: 하버사이드}
nearby:
  - {name: Bath, nameKo: 바스, lat: 51.3813, lng: -2.359, travelMinutes: 15}
  - {name: Wells, nameKo: 웰스, lat: 51.2079, lng: -2.649, travelMinutes: 60}
passInfo:
  mainStation: Bristol Temple Meads
  passes: [eurailGlobal, britRail]
  reservations:
    en: Daytime trains need no reservation; where seats can be reserved, it is free at a station.
    ko: 주간 열차는 예약 없이 타요. 지정석이 있는 열차는 역에서 무료로 예약할 수 있어요.
connections:
  - id: london-bristol-gwr
    mode: train
    operatorId: national-rail
    service: GWR
    calls: {london: 0, bath: 79, bristol: 93}
    fareEur: 65
    isPassCovered: true
