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
places:
  - id: sarlat-cathedral
    name: Sarlat Cathedral
    nameKo: 사를라 대성당
    kind: church
    lat: 44.88889
    lng: 1.21694
    visitMinutes: 20
    description: {en: "Look behind it for the Lantern of the Dead", ko: "뒤뜰에 망자의 등탑이 있어요"}
  - id: lascaux-iv
    name: Lascaux IV
    nameKo: 라스코 동굴
    kind: museum
    lat: 45.04917
    lng: 1.17611
    visitMinutes: 210
    bookAhead: true
    isExcursion: true
    description: {en: "A full replica of the painted cave", ko: "선사 동굴 벽화의 정밀 복제"}
  - id: chateau-de-beynac
    name: Château de Beynac
    nameKo: 베나크성
    kind: castle
    lat: 44.84028
    lng: 1.14528
    visitMinutes: 120
    description: {en: "A fortress on a cliff over the Dordogne", ko: "도르도뉴강 절벽 위의 요새"}
  - id: chateau-de-castelnaud
    name: Château de Castelnaud
    nameKo: 카스텔노성
    kind: castle
    lat: 44.81583
    lng: 1.14889
    visitMinutes: 120
    description: {en: "Full-size siege engines on the bastion", ko: "실물 크기 투석기가 있는 성"}
  - id: sainte-marie-market
    name: Sainte-Marie Market
    nameKo: 생트마리 시장
    kind: foodMarket
    lat: 44.89011
    lng: 1.21661
    visitMinutes: 30
    description: {en: "Foie gras behind a church's giant steel doors", ko: "성당을 고친 푸아그라 시장"}
  - id: place-de-la-liberte-market
    name: Place de la Liberté Market
    nameKo: 리베르테 광장 시장
    kind: market
    lat: 44.8897
    lng: 1.2166
    visitMinutes: 60
    description: {en: "Walnuts and truffles, Wednesday and Saturday", ko: "수요일과 토요일의 호두와 트러플"}
