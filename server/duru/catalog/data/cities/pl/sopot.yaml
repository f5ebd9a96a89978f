id: sopot
name: Sopot
nameKo: 소포트
localName: Sopot
country: PL
area: central
lat: 54.4443
lng: 18.5657
timezone: Europe/Warsaw
rank: 350
nights: {min: 0, usual: 1, max: 3}
bestMonths: [6, 7, 8]
suits: [couple, family, friends]
tastes: [beach, nightlife]
scene: beach
palette: noon
description:
  en: A wooden pier runs half a kilometre into the Baltic. Poland comes here for sand, spas and summer nights.
  ko: 나무 부두가 발트해로 500m나 뻗어 있어요. 폴란드 사람들이 사랑하는 여름 휴양지예요.
activities:
  - {en: Wooden pier, ko: 소포트 부두}
  - {en: Beach, ko: 발트해 해변}
nearby:
  - {name: Gdańsk, nameKo: 그단스크, lat: 54.3487, lng: 18.6532, travelMinutes: 18}
  - {name: Gdynia, nameKo: 그디니아, lat: 54.5189, lng: 18.5319, travelMinutes: 12}
connections:
  - id: wroclaw-sopot-train
    mode: train
    operatorId: pkp-intercity
    service: IC
    calls: {wroclaw: 0, poznan: 85, gdansk: 265, sopot: 282}
    fareEur: 24
    isPassCovered: true
    reservationEur: 1
    isApproximate: true
places:
  - id: sopot-pier
    name: Sopot Pier
    nameKo: 소포트 부두
    kind: landmark
    lat: 54.44738
    lng: 18.57526
    visitMinutes: 60
    description: {en: "511 m of white timber over the sea", ko: "바다로 511m 뻗은 나무 부두"}
  - id: crooked-house
    name: Crooked House
    nameKo: 크시비 도메크
    localName: Krzywy Domek
    kind: landmark
    lat: 54.44434
    lng: 18.56661
    visitMinutes: 10
    description: {en: "A facade that seems to be melting", ko: "녹아내리는 듯 휘어진 건물"}
  - id: sopot-lighthouse
    name: Sopot Lighthouse
    nameKo: 소포트 등대
    kind: viewpoint
    lat: 54.44531
    lng: 18.57039
    visitMinutes: 20
    description: {en: "A spa chimney with a bay view", ko: "만이 내려다보이는 등대"}
  - id: oliwa-cathedral
    name: Oliwa Cathedral
    nameKo: 올리바 대성당
    kind: church
    lat: 54.41111
    lng: 18.55778
    visitMinutes: 60
    description: {en: "Angels move when the organ plays", ko: "천사 조각이 움직이는 오르간"}
  - id: monte-cassino-street
    name: Monte Cassino Street
    nameKo: 몬테 카시노 거리
    kind: shoppingStreet
    lat: 54.4437
    lng: 18.5635
    visitMinutes: 40
    description: {en: "The promenade from station to pier", ko: "역에서 부두까지의 번화가"}
