id: bellinzona
name: Bellinzona
nameKo: 벨린초나
localName: Bellinzona
aliases: [벨린조나]
country: CH
area: alps
lat: 46.1917
lng: 9.0233
timezone: Europe/Zurich
rank: 500
nights: {min: 0, usual: 1, max: 1}
bestMonths: [4, 5, 6, 9, 10]
suits: [solo, couple, family]
tastes: [history]
scene: castle
palette: spring
description:
  en: Three castles bar the valley that leads to the Alpine passes. On Saturdays a market fills the lanes below.
  ko: 알프스 고갯길로 가는 골짜기를 세 개의 성이 막아서요. 토요일엔 성 아래에 장이 서요.
activities:
  - {en: Three castles, ko: 세 개의 성}
  - {en: Saturday market, ko: 토요 시장}
nearby:
  - {name: Lugano, nameKo: 루가노, lat: 46.0037, lng: 8.9511, travelMinutes: 15}
  - {name: Locarno, nameKo: 로카르노, lat: 46.1697, lng: 8.7967, travelMinutes: 25}
passInfo:
  mainStation: Bellinzona
  passes: [eurailGlobal, swissTravel]
  reservations:
    en: Domestic trains need no reservation; EuroCity trains into Italy do.
    ko: 국내선은 예약 없이 타고 이탈리아행 유로시티는 예약이 필요해요.
  benefits:
    en: The Swiss Travel Pass also covers city transport and many museums.
    ko: 스위스 트래블 패스로 시내 교통과 여러 박물관도 이용해요.
connections:
  - id: zurich-lugano-train
    mode: train
    operatorId: sbb
    service: IC 2
    calls: {zurich: 0, bellinzona: 97, lugano: 115}
    fareEur: 74
    isPassCovered: true
  - id: basel-lugano-train
    mode: train
    operatorId: sbb
    service: IC 21
    calls: {basel: 0, lucerne: 72, bellinzona: 157, lugano: 175}
    fareEur: 100
    isPassCovered: true
    isApproximate: true
  - id: bellinzona-locarno-train
    mode: train
    operatorId: sob
    service: S20
    calls: {bellinzona: 0, locarno: 26}
    fareEur: 10
    isPassCovered: true
    isApproximate: true
  - id: chur-bellinzona-bus
    mode: bus
    operatorId: postauto
    service: "171"
    calls: {chur: 0, bellinzona: 135}
    fareEur: 58
    isApproximate: true
places:
  - id: castelgrande
    name: Castelgrande
    nameKo: 카스텔그란데
    kind: castle
    lat: 46.19304
    lng: 9.0225
    visitMinutes: 75
    description: {en: "A lift rises through the rock to the lawns", ko: "바위 속 엘리베이터로 오르는 성"}
  - id: montebello-castle
    name: Montebello Castle
    nameKo: 몬테벨로성
    kind: castle
    lat: 46.19123
    lng: 9.02676
    visitMinutes: 60
    description: {en: "Drawbridges among the vines", ko: "포도밭 속 도개교가 있는 성"}
  - id: sasso-corbaro-castle
    name: Sasso Corbaro Castle
    nameKo: 사소 코르바로성
    kind: castle
    lat: 46.18816
    lng: 9.03002
    visitMinutes: 60
    description: {en: "The highest, with a view to Lake Maggiore", ko: "가장 높은 곳의 네모난 성"}
  - id: collegiate-church
    name: Collegiate Church
    nameKo: 콜레자타 성당
    kind: church
    lat: 46.1914
    lng: 9.0236
    visitMinutes: 20
    description: {en: "A Renaissance front on the market square", ko: "장이 서는 광장의 르네상스 성당"}
  - id: locanda-orico
    name: Locanda Orico
    nameKo: 로칸다 오리코
    kind: restaurant
    lat: 46.19205
    lng: 9.01897
    visitMinutes: 120
    bookAhead: true
    description: {en: "French-Italian fine dining below the castle", ko: "성 아래의 파인 다이닝"}
  - id: saturday-market
    name: Saturday Market
    nameKo: 토요 시장
    kind: market
    lat: 46.192
    lng: 9.0225
    visitMinutes: 45
    closedOn: [mon, tue, wed, thu, fri, sun]
    description: {en: "Ticino cheese and salami in the old lanes", ko: "티치노 치즈와 살라미 장터"}
