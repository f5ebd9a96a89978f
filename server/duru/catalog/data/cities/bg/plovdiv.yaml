id: plovdiv
name: Plovdiv
nameKo: 플로브디프
localName: Пловдив
aliases: [플로브디브]
country: BG
area: eastern
lat: 42.1466
lng: 24.751
timezone: Europe/Sofia
rank: 250
nights: {min: 0, usual: 1, max: 2}
bestMonths: [4, 5, 6, 9, 10]
suits: [solo, couple, friends]
tastes: [history, art, food]
scene: ruins
palette: sunset
description:
  en: A Roman theatre still stages shows among painted merchants' houses. Kapana's lanes fill up at night.
  ko: 채색 저택 사이 로마 극장에서 지금도 공연이 열려요. 밤에는 카파나 골목이 북적여요.
activities:
  - {en: Roman theatre, ko: 로마 극장}
  - {en: Old Town, ko: 구시가}
  - {en: Kapana, ko: 카파나 지구}
nearby:
  - {name: Bachkovo Monastery, nameKo: 바치코보 수도원, lat: 41.9423, lng: 24.8499, travelMinutes: 45}
passInfo:
  mainStation: Plovdiv
  passes: [eurailGlobal, eurailOneCountry]
  reservations:
    en: Express trains and sleepers need a reservation; local trains do not.
    ko: 급행열차와 침대차는 예약이 필요하고 완행열차는 예약 없이 타요.
connections:
  - id: sofia-plovdiv-train
    mode: train
    operatorId: bdz
    calls: {sofia: 0, plovdiv: 150}
    fareEur: 6
    isPassCovered: true
    isApproximate: true
  - id: sofia-istanbul-bus
    mode: bus
    operatorId: metro-turizm
    calls: {sofia: 0, plovdiv: 120, istanbul: 540}
    fareEur: 35
    isApproximate: true
  - id: sofia-istanbul-night-train
    mode: nightTrain
    operatorId: tcdd
    service: Istanbul-Sofia Express
    calls: {sofia: 0, plovdiv: 200, istanbul: 906}
    fareEur: 35
    isPassCovered: true
    reservationEur: 10
    isOvernight: true
    isApproximate: true
places:
  - id: roman-theatre
    name: Roman Theatre
    nameKo: 로마 극장
    kind: ruins
    lat: 42.14684
    lng: 24.75101
    visitMinutes: 45
    description: {en: "Marble seats facing the Rhodopes", ko: "산맥을 바라보는 대리석 객석"}
  - id: ethnographic-museum
    name: Ethnographic Museum
    nameKo: 민속 박물관
    kind: museum
    lat: 42.15
    lng: 24.75306
    visitMinutes: 60
    closedOn: [mon]
    description: {en: "The finest painted Revival mansion", ko: "가장 화려한 부흥기 저택"}
  - id: bishops-basilica
    name: Bishop's Basilica
    nameKo: 주교 대성당 유적
    kind: museum
    lat: 42.14412
    lng: 24.75273
    visitMinutes: 60
    description: {en: "Floors of mosaic birds under glass", ko: "유리 바닥 아래 새 모자이크"}
  - id: nebet-tepe
    name: Nebet Tepe
    nameKo: 네베트 언덕
    kind: viewpoint
    lat: 42.15124
    lng: 24.75218
    visitMinutes: 40
    description: {en: "Thracian walls and the sunset crowd", ko: "노을 보러 모이는 고대 성터"}
  - id: roman-stadium
    name: Roman Stadium
    nameKo: 로마 경기장
    kind: ruins
    lat: 42.14757
    lng: 24.74802
    visitMinutes: 15
    description: {en: "One end shows under the main street", ko: "번화가 아래 드러난 관중석"}
  - id: pavaj
    name: Pavaj
    nameKo: 파바이
    kind: restaurant
    lat: 42.1491
    lng: 24.74882
    visitMinutes: 75
    bookAhead: true
    description: {en: "Garden produce in the Kapana quarter", ko: "카파나 골목의 제철 요리"}
  - id: kapana
    name: Kapana
    nameKo: 카파나
    kind: shoppingStreet
    lat: 42.1491
    lng: 24.74914
    visitMinutes: 60
    description: {en: "Craft studios in a tangle of lanes", ko: "공방이 모인 예술 골목"}
