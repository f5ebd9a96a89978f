id: vilnius
name: Vilnius
nameKo: 빌뉴스
localName: Vilnius
aliases: [빌니우스]
country: LT
area: eastern
lat: 54.6828
lng: 25.2878
timezone: Europe/Vilnius
rank: 150
nights: {min: 1, usual: 2, max: 3}
bestMonths: [5, 6, 7, 8, 9]
suits: [solo, couple, friends]
tastes: [history, art, food]
scene: old-town
palette: golden
description:
  en: Baroque towers rise over a sprawling old town. Across a stream, artists have declared their own republic.
  ko: 넓은 구시가 위로 바로크 종탑이 솟아 있어요. 개울 건너엔 예술가들의 공화국이 있어요.
activities:
  - {en: Gediminas Tower, ko: 게디미나스 탑}
  - {en: Užupis, ko: 우주피스}
  - {en: St Anne's Church, ko: 성 안나 성당}
nearby:
  - {name: Trakai, nameKo: 트라카이, lat: 54.6453, lng: 24.9344, travelMinutes: 35}
  - {name: Kaunas, nameKo: 카우나스, lat: 54.8969, lng: 23.8925, travelMinutes: 70}
passInfo:
  mainStation: Vilnius
  passes: [eurailGlobal, eurailOneCountry]
  reservations:
    en: Trains to Riga and Poland need a reservation.
    ko: 리가행과 폴란드행 열차는 예약이 필요해요.
connections:
  - id: riga-vilnius-bus
    mode: bus
    operatorId: lux-express
    calls: {riga: 0, vilnius: 250}
    fareEur: 20
    isApproximate: true
  - id: riga-vilnius-train
    mode: train
    operatorId: ltg-link
    calls: {riga: 0, vilnius: 255}
    fareEur: 24
    isPassCovered: true
    reservationEur: 5
    isApproximate: true
  - id: vilnius-warsaw-bus
    mode: bus
    operatorId: lux-express
    calls: {vilnius: 0, warsaw: 420}
    fareEur: 25
    isApproximate: true
  - id: warsaw-vilnius-flight
    mode: flight
    operatorId: lot
    calls: {warsaw: 0, vilnius: 65}
    fareEur: 100
    isApproximate: true
  - id: helsinki-vilnius-flight
    mode: flight
    operatorId: finnair
    calls: {helsinki: 0, vilnius: 80}
    fareEur: 110
    isApproximate: true
places:
  - id: vilnius-cathedral
    name: Vilnius Cathedral
    nameKo: 빌뉴스 대성당
    kind: church
    lat: 54.68589
    lng: 25.28788
    visitMinutes: 40
    description: {en: "Find the 'miracle' tile and spin on it", ko: "소원을 비는 기적의 타일이 있어요"}
  - id: gediminas-tower
    name: Gediminas Tower
    nameKo: 게디미나스 탑
    kind: viewpoint
    lat: 54.68676
    lng: 25.29069
    visitMinutes: 60
    description: {en: "Red roofs one way, glass towers the other", ko: "구시가와 신시가가 다 보이는 탑"}
  - id: st-annes-church
    name: St Anne's Church
    nameKo: 성 안나 성당
    kind: church
    lat: 54.68306
    lng: 25.29333
    visitMinutes: 20
    description: {en: "Flamboyant Gothic in 33 kinds of brick", ko: "33가지 벽돌로 지은 고딕 성당"}
  - id: uzupis
    name: Užupis
    nameKo: 우주피스
    kind: district
    lat: 54.68056
    lng: 25.29694
    visitMinutes: 60
    description: {en: "Read its constitution, in Korean too", ko: "한글 헌법도 걸린 예술가 공화국"}
  - id: gate-of-dawn
    name: Gate of Dawn
    nameKo: 새벽의 문
    kind: church
    lat: 54.67444
    lng: 25.28944
    visitMinutes: 20
    description: {en: "A revered Madonna above the street", ko: "성문 위에 모신 기적의 성모"}
  - id: museum-of-occupations
    name: Museum of Occupations
    nameKo: KGB 박물관
    kind: museum
    lat: 54.68788
    lng: 25.27059
    visitMinutes: 90
    closedOn: [mon, tue]
    description: {en: "Cells and an execution room, as left", ko: "그대로 남은 감방과 처형실"}
  - id: vilnius-university
    name: Vilnius University
    nameKo: 빌뉴스 대학교
    kind: landmark
    lat: 54.6825
    lng: 25.2886
    visitMinutes: 60
    description: {en: "Thirteen courtyards and a bell tower", ko: "열세 개의 안뜰과 종탑"}
  - id: lokys
    name: Lokys
    nameKo: 로키스
    kind: restaurant
    lat: 54.6799
    lng: 25.2864
    visitMinutes: 75
    description: {en: "Game in Gothic cellars", ko: "고딕 지하실의 사냥 요리"}
  - id: pilies-street
    name: Pilies Street
    nameKo: 필리에스 거리
    kind: shoppingStreet
    lat: 54.68472
    lng: 25.28944
    visitMinutes: 40
    description: {en: "Amber and linen on the oldest street", ko: "호박과 리넨을 파는 옛 거리"}
