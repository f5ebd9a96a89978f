id: essen
name: Essen
nameKo: 에센
localName: Essen
country: DE
area: central
lat: 51.4556
lng: 7.0116
timezone: Europe/Berlin
rank: 500
nights: {min: 0, usual: 1, max: 2}
bestMonths: [5, 6, 9, 10]
suits: [solo, friends]
tastes: [art, history]
scene: metropolis
palette: autumn
description:
  en: The Zollverein coal mine has become a campus of design museums. The Folkwang adds Van Gogh and Cézanne.
  ko: 촐페라인 탄광이 디자인 단지로 다시 태어났어요. 폴크방 미술관에는 고흐와 세잔이 있어요.
activities:
  - {en: Zollverein, ko: 촐페라인 탄광}
  - {en: Museum Folkwang, ko: 폴크방 미술관}
  - {en: Villa Hügel, ko: 빌라 휘겔}
nearby:
  - {name: Düsseldorf, nameKo: 뒤셀도르프, lat: 51.2254, lng: 6.7763, travelMinutes: 30}
  - {name: Dortmund, nameKo: 도르트문트, lat: 51.5149, lng: 7.466, travelMinutes: 25}
passInfo:
  mainStation: Essen Hbf
  passes: [eurailGlobal, germanRail]
  reservations:
    en: ICE trains need no reservation; Eurostar to Brussels and Paris does.
    ko: ICE는 예약 없이 타고 브뤼셀·파리행 유로스타는 예약이 필요해요.
  benefits:
    en: The pass covers the S-Bahn, but not the U-Bahn, trams or buses.
    ko: 패스로 S반은 탈 수 있고 U반과 트램, 버스는 탈 수 없어요.
connections:
  - id: berlin-dusseldorf-train
    mode: train
    operatorId: db
    service: ICE
    calls: {berlin: 0, hanover: 98, essen: 222, dusseldorf: 254}
    fareEur: 70
    isPassCovered: true
    isApproximate: true
  - id: hamburg-mainz-train
    mode: train
    operatorId: db
    service: ICE
    calls: {hamburg: 0, bremen: 55, munster: 135, essen: 190, dusseldorf: 219, cologne: 243, bonn: 266, koblenz: 299, mainz: 351}
    fareEur: 80
    isPassCovered: true
    isApproximate: true
  - id: hamburg-dusseldorf-train
    mode: train
    operatorId: db
    service: ICE
    calls: {hamburg: 0, essen: 166, dusseldorf: 193}
    fareEur: 60
    isPassCovered: true
  - id: essen-munich-train
    mode: train
    operatorId: db
    service: ICE
    calls: {essen: 0, dusseldorf: 27, frankfurt: 115, wurzburg: 187, nuremberg: 243, munich: 311}
    fareEur: 90
    isPassCovered: true
    isApproximate: true
places:
  - id: zollverein
    name: Zollverein
    nameKo: 촐페라인 탄광
    kind: museum
    lat: 51.4865
    lng: 7.04408
    visitMinutes: 180
    description: {en: "A Bauhaus-style colliery and Red Dot museum", ko: "레드닷 박물관이 있는 옛 탄광"}
  - id: museum-folkwang
    name: Museum Folkwang
    nameKo: 폴크방 미술관
    kind: gallery
    lat: 51.4417
    lng: 7.00417
    visitMinutes: 120
    closedOn: [mon]
    description: {en: "Van Gogh and Gauguin, free of charge", ko: "무료로 보는 고흐와 고갱"}
  - id: villa-hugel
    name: Villa Hügel
    nameKo: 빌라 휘겔
    kind: palace
    lat: 51.4069
    lng: 7.0083
    visitMinutes: 90
    closedOn: [mon]
    description: {en: "The Krupp family's 269-room home", ko: "철강왕 크루프 가문의 저택"}
  - id: essen-minster
    name: Essen Minster
    nameKo: 에센 대성당
    kind: church
    lat: 51.456
    lng: 7.014
    visitMinutes: 30
    description: {en: "The Golden Madonna, from about 980", ko: "천 년 된 황금 성모상"}
  - id: der-lowe
    name: Der Löwe
    nameKo: 데어 뢰베
    kind: restaurant
    lat: 51.45854
    lng: 7.01098
    visitMinutes: 75
  - id: kettwiger-strasse
    name: Kettwiger Straße
    nameKo: 케트비거 거리
    kind: shoppingStreet
    lat: 51.4545
    lng: 7.0125
    visitMinutes: 40
    closedOn: [sun]
    description: {en: "One of Germany's first pedestrian streets", ko: "독일에서 손꼽히게 오래된 보행 상가"}
