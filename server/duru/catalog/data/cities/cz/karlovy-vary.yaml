id: karlovy-vary
name: Karlovy Vary
nameKo: 카를로비바리
localName: Karlovy Vary
aliases: [카를로비 바리, 까를로비바리, Karlsbad]
country: CZ
area: central
lat: 50.2251
lng: 12.8823
timezone: Europe/Prague
rank: 150
nights: {min: 0, usual: 1, max: 2}
bestMonths: [5, 6, 7, 9, 10]
suits: [solo, couple, family]
tastes: [romance, history]
scene: spa
palette: golden
description:
  en: Hot springs bubble up under ornate colonnades. Sip them from a spouted cup, with a warm wafer to follow.
  ko: 화려한 회랑 아래에서 온천수가 솟아요. 전용 컵으로 마시고 따뜻한 와플로 입가심해요.
activities:
  - {en: Colonnades, ko: 콜로나다 산책}
  - {en: Diana Tower, ko: 디아나 전망대}
  - {en: Spa wafers, ko: 온천 와플}
nearby:
  - {name: Loket, nameKo: 로케트, lat: 50.186, lng: 12.754, travelMinutes: 25}
  - {name: Mariánské Lázně, nameKo: 마리안스케라즈네, lat: 49.9763, lng: 12.7067, travelMinutes: 80}
passInfo:
  mainStation: Karlovy Vary
  passes: [eurailGlobal, eurailOneCountry]
  reservations:
    en: Reservations are optional on České dráhy trains to Prague.
    ko: 프라하행 체코 철도 열차는 좌석 예약이 선택이에요.
connections:
  - id: prague-karlovy-vary-bus
    mode: bus
    operatorId: regiojet
    calls: {prague: 0, karlovy-vary: 130}
    fareEur: 9
    isApproximate: true
  - id: prague-karlovy-vary-train
    mode: train
    operatorId: cd
    service: R
    calls: {prague: 0, karlovy-vary: 195}
    fareEur: 14
    isPassCovered: true
    isApproximate: true
places:
  - id: mill-colonnade
    name: Mill Colonnade
    nameKo: 믈린스카 콜로나다
    kind: landmark
    lat: 50.22528
    lng: 12.88194
    visitMinutes: 30
    description: {en: "Five springs under 124 columns", ko: "기둥 124개 아래 다섯 개의 샘"}
  - id: hot-spring-colonnade
    name: Hot Spring Colonnade
    nameKo: 브르지델니 콜로나다
    kind: landmark
    lat: 50.22312
    lng: 12.88333
    visitMinutes: 20
    description: {en: "A 72°C geyser shoots 12 m high", ko: "12m 솟구치는 72도 간헐천"}
  - id: market-colonnade
    name: Market Colonnade
    nameKo: 트르주니 콜로나다
    kind: landmark
    lat: 50.22357
    lng: 12.88326
    visitMinutes: 15
    description: {en: "White timber carved like lace", ko: "레이스 같은 하얀 목조 회랑"}
  - id: diana-tower
    name: Diana Tower
    nameKo: 디아나 전망대
    kind: viewpoint
    lat: 50.219
    lng: 12.8724
    visitMinutes: 75
    description: {en: "A funicular from behind the Pupp", ko: "푸니쿨라로 오르는 숲속 전망탑"}
  - id: saints-peter-and-paul-cathedral
    name: Saints Peter and Paul Cathedral
    nameKo: 성 베드로와 바오로 정교회
    kind: church
    lat: 50.22464
    lng: 12.8749
    visitMinutes: 20
    description: {en: "Gold domes built for Russian guests", ko: "러시아 손님을 위해 지은 황금 돔"}
  - id: cafe-pupp
    name: Café Pupp
    nameKo: 카페 푸프
    kind: cafe
    lat: 50.21971
    lng: 12.87902
    visitMinutes: 45
    description: {en: "Cake in the Casino Royale hotel", ko: "007 카지노 로얄 호텔의 카페"}
  - id: u-svejka
    name: U Švejka
    nameKo: 우 슈베이카
    kind: restaurant
    lat: 50.2223
    lng: 12.88177
    visitMinutes: 75
    description: {en: "Czech pub food near the springs", ko: "온천 거리의 체코 선술집"}
  - id: stara-louka
    name: Stará Louka
    nameKo: 스타라 로우카 거리
    kind: shoppingStreet
    lat: 50.2212
    lng: 12.8815
    visitMinutes: 40
    description: {en: "Spa cups, wafers and Moser glass", ko: "온천 컵과 와플, 크리스털 가게"}
