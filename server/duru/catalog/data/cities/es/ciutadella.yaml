id: ciutadella
name: Ciutadella
nameKo: 시우타데야
localName: Ciutadella de Menorca
aliases: [Menorca, 메노르카]
country: ES
area: southern
lat: 40.0012
lng: 3.838
timezone: Europe/Madrid
rank: 500
nights: {min: 2, usual: 3, max: 5}
bestMonths: [5, 6, 7, 8, 9]
suits: [couple, family]
tastes: [beach, nature, history]
scene: harbour
palette: sunset
description:
  en: Menorca's old capital wraps a long, narrow harbour. Turquoise coves lie at the end of pine-wood paths.
  ko: 조용한 섬 메노르카의 옛 수도예요. 솔숲 길 끝마다 청록빛 해변이 숨어 있어요.
activities:
  - {en: Cala Macarella, ko: 마카레야 해변}
  - {en: Harbour dinner, ko: 항구의 저녁}
  - {en: Stone monuments, ko: 거석 유적}
nearby:
  - {name: Mahón, nameKo: 마온, lat: 39.889, lng: 4.265, travelMinutes: 55}
connections:
  - id: alcudia-ciutadella-ferry
    mode: ferry
    operatorId: balearia
    calls: {alcudia: 0, ciutadella: 90}
    fareEur: 55
    isApproximate: true
