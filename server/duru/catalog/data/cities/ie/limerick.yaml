id: limerick
name: Limerick
nameKo: 리머릭
localName: Limerick
aliases: [Luimneach]
country: IE
area: western
lat: 52.664
lng: -8.626
timezone: Europe/Dublin
rank: 500
nights: {min: 0, usual: 1, max: 2}
bestMonths: [5, 6, 7, 8, 9]
suits: [solo, family]
tastes: [history]
scene: castle
palette: dusk
description:
  en: King John's towers stand in the Shannon. Saturdays belong to the Milk Market and to rugby.
  ko: 섀넌강가에 존 왕의 성이 서 있어요. 토요일에는 밀크 마켓과 럭비로 들썩여요.
activities:
  - {en: King John's Castle, ko: 존 왕의 성}
  - {en: Milk Market, ko: 밀크 마켓}
  - {en: Bunratty, ko: 번래티성}
nearby:
  - {name: Adare, nameKo: 어데어, lat: 52.564, lng: -8.79, travelMinutes: 25}
passInfo:
  mainStation: Limerick Colbert
  passes: [eurailGlobal, eurailOneCountry]
  reservations:
    en: Irish Rail trains need no reservation; a seat on InterCity trains is optional.
    ko: 아일랜드 열차는 예약 없이 타요. 인터시티 좌석 예약은 선택이에요.
connections:
  - id: dublin-limerick-intercity
    mode: train
    operatorId: irish-rail
    service: InterCity
    calls: {dublin: 0, limerick: 128}
    fareEur: 24
    isPassCovered: true
    changeAt: [Limerick Junction]
    isApproximate: true
  - id: galway-cork-bus
    mode: bus
    operatorId: bus-eireann
    calls: {galway: 0, limerick: 80, cork: 190}
    fareEur: 25
    isApproximate: true
  - id: limerick-killarney-bus
    mode: bus
    operatorId: bus-eireann
    calls: {limerick: 0, killarney: 125}
    fareEur: 20
    isApproximate: true
  - id: limerick-doolin-bus
    mode: bus
    operatorId: bus-eireann
    calls: {limerick: 0, doolin: 140}
    fareEur: 18
    changeAt: [Ennis]
    isApproximate: true
places:
  - id: king-johns-castle
    name: King John's Castle
    nameKo: 존 왕의 성
    kind: castle
    lat: 52.66972
    lng: -8.62556
    visitMinutes: 90
    description: {en: "A hands-on siege story by the Shannon", ko: "섀넌강가의 체험형 중세 성"}
  - id: bunratty-castle
    name: Bunratty Castle
    nameKo: 번래티성
    kind: castle
    lat: 52.69667
    lng: -8.81181
    visitMinutes: 180
    isExcursion: true
    description: {en: "A tower house with a folk village", ko: "민속촌이 딸린 성"}
  - id: hunt-museum
    name: Hunt Museum
    nameKo: 헌트 박물관
    kind: museum
    lat: 52.6663
    lng: -8.6245
    visitMinutes: 60
    closedOn: [mon]
    description: {en: "One family's treasures in the Custom House", ko: "옛 세관에 모은 가문의 수집품"}
  - id: st-marys-cathedral
    name: St Mary's Cathedral
    nameKo: 세인트 메리 대성당
    kind: church
    lat: 52.66831
    lng: -8.62348
    visitMinutes: 30
    description: {en: "In daily use since 1168", ko: "1168년부터 이어온 성당"}
  - id: the-locke-bar
    name: The Locke Bar
    nameKo: 로크 바
    kind: bar
    lat: 52.6672
    lng: -8.6232
    visitMinutes: 60
    description: {en: "Irish music and dancing by the river", ko: "강가 펍의 음악과 춤"}
  - id: the-curragower
    name: The Curragower
    kind: restaurant
    lat: 52.6686
    lng: -8.6278
    visitMinutes: 75
    description: {en: "Chowder with a view of the castle", ko: "성을 바라보며 먹는 차우더"}
  - id: milk-market
    name: Milk Market
    nameKo: 밀크 마켓
    kind: market
    lat: 52.6634
    lng: -8.622
    visitMinutes: 45
    closedOn: [mon, tue, wed, thu]
    description: {en: "Farm stalls under a tent, best on Saturday", ko: "토요일이 좋은 천막 시장"}
