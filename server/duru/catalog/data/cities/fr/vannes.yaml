id: vannes
name: Vannes
nameKo: 반
localName: Vannes
country: FR
area: western
lat: 47.657
lng: -2.757
timezone: Europe/Paris
rank: 500
nights: {min: 1, usual: 2, max: 3}
bestMonths: [5, 6, 7, 8, 9]
suits: [couple, family]
tastes: [history, nature, beach]
scene: harbour
palette: spring
description:
  en: Gardens bloom at the foot of the ramparts. Boats leave for a gulf scattered with islands.
  ko: 성벽 아래 정원이 고운 항구 도시예요. 배를 타고 섬이 흩어진 모르비앙만을 돌아봐요.
activities:
  - {en: Ramparts, ko: 성벽 정원}
  - {en: Gulf cruise, ko: 모르비앙만 크루즈}
  - {en: Carnac stones, ko: 카르나크 열석}
nearby:
  - {name: Carnac, nameKo: 카르나크, lat: 47.5843, lng: -3.0787, travelMinutes: 40}
  - {name: Auray, nameKo: 오레, lat: 47.6669, lng: -2.9842, travelMinutes: 12}
places:
  - id: vannes-cathedral
    name: Vannes Cathedral
    nameKo: 생피에르 대성당
    kind: church
    lat: 47.65778
    lng: -2.75694
    visitMinutes: 30
    description: {en: "Hemmed in by painted timber houses", ko: "목조 가옥에 둘러싸인 성당"}
  - id: saint-vincent-gate
    name: Saint-Vincent Gate
    nameKo: 생뱅상 문
    kind: landmark
    lat: 47.6545
    lng: -2.75804
    visitMinutes: 30
    description: {en: "Leads from the marina into the walled town", ko: "항구에서 구시가로 드는 문"}
  - id: carnac-stones
    name: Carnac Stones
    nameKo: 카르나크 열석
    kind: ruins
    lat: 47.59333
    lng: -3.07972
    visitMinutes: 210
    isExcursion: true
    description: {en: "Three thousand menhirs in rows", ko: "줄지어 선 선돌 삼천 개"}
  - id: chateau-de-suscinio
    name: Château de Suscinio
    nameKo: 쉬시니오성
    kind: castle
    lat: 47.51278
    lng: -2.72944
    visitMinutes: 180
    isExcursion: true
    description: {en: "The dukes' moated lodge by the ocean", ko: "바닷가 습지의 공작 별궁"}
  - id: empreinte
    name: Empreinte
    kind: restaurant
    lat: 47.65686
    lng: -2.75741
    visitMinutes: 75
    description: {en: "Farm produce on a quiet little square", ko: "작은 광장의 산지 재료 식당"}
  - id: place-des-lices-market
    name: Place des Lices Market
    nameKo: 리스 광장 시장
    kind: market
    lat: 47.6564
    lng: -2.756
    visitMinutes: 40
    description: {en: "Stalls on Wednesday and Saturday mornings", ko: "수요일과 토요일의 아침 장"}
