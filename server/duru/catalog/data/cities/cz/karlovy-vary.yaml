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
