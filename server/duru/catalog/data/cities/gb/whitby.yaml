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
places:
  - id: whitby-abbey
    name: Whitby Abbey
    nameKo: 휘트비 수도원
    kind: ruins
    lat: 54.488
    lng: -0.60751
    visitMinutes: 75
    description: {en: "The Gothic shell that haunted Bram Stoker", ko: "드라큘라의 배경이 된 폐허"}
  - id: captain-cook-museum
    name: Captain Cook Museum
    nameKo: 쿡 선장 기념관
    kind: museum
    lat: 54.4867
    lng: -0.6118
    visitMinutes: 45
    description: {en: "The attic where he lodged as an apprentice", ko: "견습 시절 머물던 다락방"}
  - id: east-pier-lighthouse
    name: East Pier Lighthouse
    nameKo: 동쪽 방파제 등대
    kind: landmark
    lat: 54.49285
    lng: -0.61184
    visitMinutes: 30
    description: {en: "Walk out between the harbour's stone arms", ko: "항구를 감싼 돌 방파제 끝"}
  - id: robin-hoods-bay
    name: Robin Hood's Bay
    nameKo: 로빈 후즈 베이
    kind: district
    lat: 54.4306
    lng: -0.5328
    visitMinutes: 120
    description: {en: "A smugglers' village tumbling to the sea", ko: "바다로 쏟아질 듯한 밀수꾼 마을"}
  - id: magpie-cafe
    name: Magpie Café
    nameKo: 맥파이 카페
    kind: restaurant
    lat: 54.4886
    lng: -0.6147
    visitMinutes: 75
    description: {en: "The fish and chips that people queue for", ko: "줄 서서 먹는 피시 앤 칩스"}
  - id: church-street
    name: Church Street
    nameKo: 처치 스트리트
    kind: shoppingStreet
    lat: 54.4875
    lng: -0.6119
    visitMinutes: 30
    description: {en: "Workshops of black Whitby jet", ko: "검은 보석 제트 공방의 거리"}
