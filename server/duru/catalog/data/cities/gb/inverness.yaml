id: inverness
name: Inverness
nameKo: 인버네스
localName: Inverness
aliases: [하이랜드, Highlands, 네스호]
country: GB
area: western
lat: 57.4778
lng: -4.2247
timezone: Europe/London
rank: 150
nights: {min: 1, usual: 2, max: 3}
bestMonths: [5, 6, 7, 8, 9]
suits: [solo, couple, family]
tastes: [nature, history]
scene: river-city
palette: autumn
description:
  en: The Highland capital straddles the river that drains Loch Ness. Castles and distilleries lie all around.
  ko: 네스호에서 흘러온 강이 지나는 하이랜드의 중심이에요. 고성과 증류소 여행을 떠나기 좋아요.
activities:
  - {en: Loch Ness, ko: 네스호}
  - {en: Urquhart Castle, ko: 어커트성}
  - {en: Whisky tour, ko: 위스키 투어}
nearby:
  - {name: Urquhart Castle, nameKo: 어커트성, lat: 57.324, lng: -4.442, travelMinutes: 30}
  - {name: Aviemore, nameKo: 애비모어, lat: 57.1955, lng: -3.8259, travelMinutes: 40}
passInfo:
  mainStation: Inverness
  passes: [eurailGlobal, britRail]
  reservations:
    en: Daytime trains need no reservation; the Caledonian Sleeper to London does.
    ko: 주간 열차는 예약 없이 타고, 런던행 칼레도니안 슬리퍼는 예약이 필요해요.
connections:
  - id: london-inverness-night-train
    mode: nightTrain
    operatorId: caledonian-sleeper
    calls: {london: 0, inverness: 680}
    fareEur: 240
    isPassCovered: true
    reservationEur: 190
    isOvernight: true
    isApproximate: true
  - id: london-inverness-flight
    mode: flight
    operatorId: easyjet
    calls: {london: 0, inverness: 100}
    fareEur: 70
    isApproximate: true
places:
  - id: urquhart-castle
    name: Urquhart Castle
    nameKo: 어커트성
    kind: castle
    lat: 57.324
    lng: -4.442
    visitMinutes: 210
    isExcursion: true
    description: {en: "Ruins on a headland in Loch Ness", ko: "네스호에 튀어나온 성터"}
  - id: inverness-castle
    name: Inverness Castle
    nameKo: 인버네스성
    kind: castle
    lat: 57.47631
    lng: -4.2255
    visitMinutes: 75
    description: {en: "Red towers above the river", ko: "강을 내려다보는 붉은 성"}
  - id: culloden-battlefield
    name: Culloden Battlefield
    nameKo: 컬로든 전적지
    kind: landmark
    lat: 57.4778
    lng: -4.0925
    visitMinutes: 120
    description: {en: "The moor where the Jacobites fell in 1746", ko: "1746년 마지막 전투의 황야"}
  - id: inverness-cathedral
    name: Inverness Cathedral
    nameKo: 인버네스 대성당
    kind: church
    lat: 57.47444
    lng: -4.22917
    visitMinutes: 20
    description: {en: "On the riverside walk to the Ness Islands", ko: "강변 산책길의 성당"}
  - id: the-mustard-seed
    name: The Mustard Seed
    nameKo: 머스터드 시드
    kind: restaurant
    lat: 57.4788
    lng: -4.2281
    visitMinutes: 75
    description: {en: "Scottish dishes in a former church", ko: "옛 교회에서 먹는 스코틀랜드 요리"}
  - id: victorian-market
    name: Victorian Market
    nameKo: 빅토리안 마켓
    kind: market
    lat: 57.47922
    lng: -4.22466
    visitMinutes: 30
    description: {en: "Tartan, bagpipes and a food hall", ko: "타탄 소품과 푸드 홀"}
