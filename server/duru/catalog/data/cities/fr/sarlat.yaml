id: sarlat
name: Sarlat
nameKo: 사를라
localName: Sarlat-la-Canéda
aliases: [Dordogne, 도르도뉴]
country: FR
area: western
lat: 44.889
lng: 1.2165
timezone: Europe/Paris
rank: 350
nights: {min: 1, usual: 2, max: 3}
bestMonths: [5, 6, 9, 10]
suits: [couple, family]
tastes: [villages, food, history]
scene: old-town
palette: golden
description:
  en: Golden lanes smell of truffles and duck on market days. Castles and painted caves fill the valleys nearby.
  ko: 장날이면 황금빛 골목에 트러플 향이 퍼져요. 도르도뉴의 고성과 동굴 벽화가 가까워요.
activities:
  - {en: Saturday market, ko: 토요 시장}
  - {en: Dordogne canoeing, ko: 도르도뉴 카누}
  - {en: Lascaux, ko: 라스코 동굴}
nearby:
  - {name: La Roque-Gageac, nameKo: 라로크가자크, lat: 44.826, lng: 1.183, travelMinutes: 20}
  - {name: Rocamadour, nameKo: 로카마두르, lat: 44.7994, lng: 1.6178, travelMinutes: 60}
connections:
  - id: bordeaux-sarlat-ter
    mode: train
    operatorId: sncf
    service: TER
    calls: {bordeaux: 0, saint-emilion: 34, sarlat: 145}
    fareEur: 32
    isPassCovered: true
    isApproximate: true
  - id: paris-sarlat-intercites
    mode: train
    operatorId: sncf
    service: Intercités
    calls: {paris: 0, sarlat: 350}
    fareEur: 65
    isPassCovered: true
    reservationEur: 10
    changeAt: [Souillac]
    isApproximate: true
  - id: toulouse-sarlat-intercites
    mode: train
    operatorId: sncf
    service: Intercités
    calls: {toulouse: 0, sarlat: 175}
    fareEur: 32
    isPassCovered: true
    reservationEur: 10
    changeAt: [Souillac]
    isApproximate: true
