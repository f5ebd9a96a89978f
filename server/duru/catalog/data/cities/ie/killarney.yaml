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
places:
  - id: killarney-national-park
    name: Killarney National Park
    nameKo: 킬라니 국립공원
    kind: nature
    lat: 52.02099
    lng: -9.50664
    visitMinutes: 180
    description: {en: "Red deer, lakes and level cycle paths", ko: "사슴과 호수 사이 자전거 길"}
  - id: muckross-house
    name: Muckross House
    nameKo: 머크로스 하우스
    kind: palace
    lat: 52.01778
    lng: -9.50167
    visitMinutes: 90
    description: {en: "A Victorian mansion with lakeside lawns", ko: "호숫가의 빅토리아 저택"}
  - id: ross-castle
    name: Ross Castle
    nameKo: 로스성
    kind: castle
    lat: 52.041
    lng: -9.531
    visitMinutes: 60
    description: {en: "Boats leave from below the tower", ko: "호수 보트가 떠나는 성탑"}
  - id: gap-of-dunloe
    name: Gap of Dunloe
    nameKo: 던로 협곡
    kind: nature
    lat: 52.01667
    lng: -9.6355
    visitMinutes: 210
    isExcursion: true
    description: {en: "A mountain pass by pony trap or on foot", ko: "마차나 도보로 넘는 고갯길"}
  - id: muckross-abbey
    name: Muckross Abbey
    nameKo: 머크로스 수도원
    kind: ruins
    lat: 52.02611
    lng: -9.49556
    visitMinutes: 30
    description: {en: "An ancient yew fills the cloister", ko: "회랑을 채운 늙은 주목"}
  - id: main-street
    name: Main Street
    nameKo: 메인 스트리트
    kind: shoppingStreet
    lat: 52.0594
    lng: -9.5089
    visitMinutes: 30
