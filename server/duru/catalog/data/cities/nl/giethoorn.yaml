id: giethoorn
name: Giethoorn
nameKo: 히트호른
localName: Giethoorn
aliases: [기에트호른]
country: NL
area: western
lat: 52.723
lng: 6.088
timezone: Europe/Amsterdam
rank: 150
nights: {min: 0, usual: 1, max: 1}
bestMonths: [4, 5, 6, 7, 8, 9]
suits: [couple, family]
tastes: [villages, nature, romance]
scene: canal
palette: spring
description:
  en: Thatched farms sit on islets joined by wooden bridges. Steer your own silent boat between them.
  ko: 찻길 대신 물길로 다니는 초가지붕 마을이에요. 작은 전기 보트를 직접 몰아 보세요.
activities:
  - {en: Whisper boat, ko: 전기 보트}
  - {en: Bridge walk, ko: 나무다리 산책}
nearby:
  - {name: Blokzijl, nameKo: 블록제일, lat: 52.727, lng: 5.962, travelMinutes: 20}
connections:
  - id: amsterdam-giethoorn-intercity
    mode: train
    operatorId: ns
    service: Intercity
    calls: {amsterdam: 0, giethoorn: 125}
    fareEur: 29
    isPassCovered: true
    changeAt: [Zwolle, Steenwijk]
    isApproximate: true
  - id: utrecht-giethoorn-intercity
    mode: train
    operatorId: ns
    service: Intercity
    calls: {utrecht: 0, giethoorn: 105}
    fareEur: 26
    isPassCovered: true
    changeAt: [Steenwijk]
    isApproximate: true
places:
  - id: village-canal
    name: Village Canal
    nameKo: 마을 운하
    kind: ride
    lat: 52.723
    lng: 6.0888
    visitMinutes: 90
    description: {en: "Hire an electric boat by the hour", ko: "시간 단위로 빌리는 전기 보트"}
  - id: museum-t-olde-maat-uus
    name: Museum 't Olde Maat Uus
    nameKo: 농가 박물관
    kind: museum
    lat: 52.7237
    lng: 6.089
    visitMinutes: 45
    description: {en: "A thatched farm as it was a century ago", ko: "100년 전 모습의 초가 농가"}
  - id: bovenwijde
    name: Bovenwijde
    nameKo: 보번베이더 호수
    kind: nature
    lat: 52.722
    lng: 6.105
    visitMinutes: 60
    description: {en: "A shallow lake behind the village", ko: "마을 뒤의 얕고 넓은 호수"}
  - id: weerribben-wieden-national-park
    name: Weerribben-Wieden National Park
    nameKo: 베이리번 비던 국립공원
    kind: nature
    lat: 52.7769
    lng: 5.9489
    visitMinutes: 180
    isExcursion: true
    description: {en: "Reed beds to explore by canoe", ko: "카누로 누비는 갈대 습지"}
