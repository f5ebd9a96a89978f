id: andorra-la-vella
name: Andorra la Vella
nameKo: 안도라라베야
localName: Andorra la Vella
aliases: [안도라, Andorra]
country: AD
area: southern
lat: 42.5075
lng: 1.5218
timezone: Europe/Andorra
rank: 250
nights: {min: 1, usual: 2, max: 3}
bestMonths: [1, 2, 3, 7, 8, 9, 12]
suits: [couple, family, friends]
tastes: [shopping, nature]
scene: alpine-village
palette: dusk
description:
  en: A tiny capital is wedged into a Pyrenean valley. People come for low-tax shops, ski runs and hot water.
  ko: 피레네 골짜기에 자리한 작은 나라의 수도예요. 쇼핑과 스키, 온천을 한 번에 즐겨요.
activities:
  - {en: Caldea spa, ko: 칼데아 온천}
  - {en: Shopping, ko: 쇼핑}
  - {en: Skiing, ko: 스키}
nearby:
  - {name: Ordino, nameKo: 오르디노, lat: 42.5562, lng: 1.5332, travelMinutes: 20}
  - {name: Canillo, nameKo: 카니요, lat: 42.5676, lng: 1.5976, travelMinutes: 20}
connections:
  - id: toulouse-andorra-la-vella-bus
    mode: bus
    operatorId: andbus
    calls: {toulouse: 0, andorra-la-vella: 210}
    fareEur: 36
    isApproximate: true
  - id: barcelona-andorra-la-vella-bus
    mode: bus
    operatorId: direct-bus
    calls: {barcelona: 0, andorra-la-vella: 195}
    fareEur: 35
    isApproximate: true
