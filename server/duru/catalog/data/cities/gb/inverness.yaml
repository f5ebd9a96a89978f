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
    fareEur: 95
    isPassCovered: true
    reservationEur: 40
    isOvernight: true
    isApproximate: true
  - id: london-inverness-flight
    mode: flight
    operatorId: easyjet
    calls: {london: 0, inverness: 100}
    fareEur: 70
    isApproximate: true
