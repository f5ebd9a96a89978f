id: killarney
name: Killarney
nameKo: 킬라니
localName: Killarney
country: IE
area: western
lat: 52.059
lng: -9.508
timezone: Europe/Dublin
rank: 250
nights: {min: 1, usual: 2, max: 3}
bestMonths: [5, 6, 7, 8, 9]
suits: [couple, family]
tastes: [nature]
scene: forest
palette: spring
description:
  en: Lakes and oak woods begin at the end of the high street. The Ring of Kerry starts and ends here.
  ko: 중심가를 벗어나면 바로 호수와 참나무 숲이에요. 링 오브 케리 드라이브가 여기서 시작돼요.
activities:
  - {en: National park, ko: 국립공원}
  - {en: Ring of Kerry, ko: 링 오브 케리}
  - {en: Gap of Dunloe, ko: 던로 협곡}
nearby:
  - {name: Kenmare, nameKo: 켄메어, lat: 51.88, lng: -9.583, travelMinutes: 45}
  - {name: Dingle, nameKo: 딩글, lat: 52.1408, lng: -10.2689, travelMinutes: 70}
passInfo:
  mainStation: Killarney
  passes: [eurailGlobal, eurailOneCountry]
  reservations:
    en: Irish Rail trains need no reservation; a seat on InterCity trains is optional.
    ko: 아일랜드 열차는 예약 없이 타요. 인터시티 좌석 예약은 선택이에요.
connections:
  - id: dublin-killarney-intercity
    mode: train
    operatorId: irish-rail
    service: InterCity
    calls: {dublin: 0, killarney: 195}
    fareEur: 32
    isPassCovered: true
    changeAt: [Mallow]
    isApproximate: true
  - id: cork-killarney-intercity
    mode: train
    operatorId: irish-rail
    service: InterCity
    calls: {cork: 0, killarney: 85}
    fareEur: 15
    isPassCovered: true
    changeAt: [Mallow]
    isApproximate: true
