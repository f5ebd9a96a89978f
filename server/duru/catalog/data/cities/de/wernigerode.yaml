id: wernigerode
name: Wernigerode
nameKo: 베르니게로데
localName: Wernigerode
country: DE
area: central
lat: 51.8333
lng: 10.7847
timezone: Europe/Berlin
rank: 350
nights: {min: 0, usual: 1, max: 2}
bestMonths: [1, 5, 6, 9, 10, 12]
suits: [couple, family]
tastes: [villages, nature]
scene: forest
palette: sunrise
description:
  en: Steam trains leave this colourful town for the Brocken. Its twin-spired town hall looks like a toy.
  ko: 알록달록한 마을에서 브로켄산으로 증기 기관차가 떠나요. 뾰족한 시청은 장난감 같아요.
activities:
  - {en: Brocken steam train, ko: 브로켄 증기 열차}
  - {en: Castle, ko: 베르니게로데성}
nearby:
  - {name: Quedlinburg, nameKo: 크베들린부르크, lat: 51.7895, lng: 11.1417, travelMinutes: 45}
  - {name: Goslar, nameKo: 고슬라어, lat: 51.906, lng: 10.429, travelMinutes: 35}
connections:
  - id: wernigerode-quedlinburg-train
    mode: train
    operatorId: db
    service: RE
    calls: {wernigerode: 0, quedlinburg: 45}
    fareEur: 8
    isPassCovered: true
    changeAt: [Halberstadt]
    isApproximate: true
  - id: leipzig-wernigerode-train
    mode: train
    operatorId: db
    service: RE
    calls: {leipzig: 0, wernigerode: 125}
    fareEur: 30
    isPassCovered: true
    changeAt: [Halle (Saale) Hbf]
    isApproximate: true
places:
  - id: wernigerode-castle
    name: Wernigerode Castle
    nameKo: 베르니게로데성
    kind: castle
    lat: 51.8303
    lng: 10.795
    visitMinutes: 90
    description: {en: "Turrets and furnished rooms over the town", ko: "마을을 굽어보는 뾰족탑 성"}
  - id: town-hall
    name: Town Hall
    nameKo: 베르니게로데 시청
    localName: Rathaus
    kind: landmark
    lat: 51.83314
    lng: 10.78438
    visitMinutes: 20
    description: {en: "Twin spires and carved jesters", ko: "광대 조각이 달린 쌍탑 청사"}
  - id: brocken
    name: Brocken
    nameKo: 브로켄산
    kind: ride
    lat: 51.79913
    lng: 10.61564
    visitMinutes: 300
    isExcursion: true
    description: {en: "By steam train to the witches' summit", ko: "증기 열차로 오르는 마녀의 산"}
  - id: crooked-house
    name: Crooked House
    nameKo: 기울어진 집
    localName: Schiefes Haus
    kind: museum
    lat: 51.83259
    lng: 10.78439
    visitMinutes: 30
    description: {en: "An old mill that leans seven degrees", ko: "7도 기울어진 옛 방앗간"}
  - id: breite-strasse
    name: Breite Straße
    nameKo: 브라이테 거리
    kind: shoppingStreet
    lat: 51.8342
    lng: 10.7885
    visitMinutes: 30
    closedOn: [sun]
    description: {en: "Shops in carved half-timbered houses", ko: "조각 장식 목조 가옥의 상점가"}
