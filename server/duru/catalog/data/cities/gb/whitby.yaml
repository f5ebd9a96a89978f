id: whitby
name: Whitby
nameKo: 휘트비
localName: Whitby
aliases: [윗비]
country: GB
area: western
lat: 54.4863
lng: -0.6133
timezone: Europe/London
rank: 500
nights: {min: 0, usual: 1, max: 2}
bestMonths: [5, 6, 7, 8, 9]
suits: [couple, family]
tastes: [history, beach, food]
scene: ruins
palette: dusk
description:
  en: A ruined abbey above the harbour inspired Dracula. Climb 199 steps, then earn your fish and chips.
  ko: 항구 위 수도원 폐허가 드라큘라에 영감을 줬어요. 199계단을 오른 뒤 피시 앤 칩스를 먹어요.
activities:
  - {en: Abbey ruins, ko: 수도원 폐허}
  - {en: Fish and chips, ko: 피시 앤 칩스}
  - {en: Steam railway, ko: 증기 기관차}
nearby:
  - {name: Robin Hood's Bay, nameKo: 로빈 후즈 베이, lat: 54.434, lng: -0.535, travelMinutes: 20}
  - {name: Goathland, nameKo: 고스랜드, lat: 54.4, lng: -0.719, travelMinutes: 25}
connections:
  - id: york-whitby-bus
    mode: bus
    operatorId: coastliner
    calls: {york: 0, whitby: 135}
    fareEur: 4
    isApproximate: true
  - id: newcastle-whitby-northern
    mode: train
    operatorId: national-rail
    service: Northern
    calls: {newcastle: 0, whitby: 185}
    fareEur: 22
    isPassCovered: true
    changeAt: [Middlesbrough]
    isApproximate: true
