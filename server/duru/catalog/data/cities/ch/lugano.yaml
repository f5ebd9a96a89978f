id: lugano
name: Lugano
nameKo: 루가노
localName: Lugano
country: CH
area: alps
lat: 46.0037
lng: 8.9511
timezone: Europe/Zurich
rank: 150
nights: {min: 0, usual: 1, max: 3}
bestMonths: [4, 5, 6, 9, 10]
suits: [solo, couple, family]
tastes: [nature, romance, shopping]
scene: alpine-lake
palette: noon
description:
  en: Palms, piazzas and risotto, with Swiss timetables. Funiculars climb the two peaks that frame the bay.
  ko: 야자수와 광장, 리소토가 있는 스위스 속 이탈리아예요. 푸니쿨라로 호숫가 봉우리에 올라요.
activities:
  - {en: San Salvatore, ko: 산 살바토레산}
  - {en: Lake villages, ko: 호수 마을}
  - {en: Parco Ciani, ko: 치아니 공원}
nearby:
  - {name: Morcote, nameKo: 모르코테, lat: 45.9228, lng: 8.9164, travelMinutes: 35}
  - {name: Como, nameKo: 코모, lat: 45.8082, lng: 9.0832, travelMinutes: 35}
passInfo:
  mainStation: Lugano
  passes: [eurailGlobal, swissTravel]
  reservations:
    en: Domestic trains need no reservation; EuroCity trains into Italy do.
    ko: 국내선은 예약 없이 타고 이탈리아행 유로시티는 예약이 필요해요.
  benefits:
    en: The Swiss Travel Pass also covers city transport and many museums.
    ko: 스위스 트래블 패스로 시내 교통과 여러 박물관도 이용해요.
places:
  - id: monte-san-salvatore
    name: Monte San Salvatore
    nameKo: 산 살바토레산
    kind: viewpoint
    lat: 45.97667
    lng: 8.94806
    visitMinutes: 120
    description: {en: "A funicular to a full circle of lake", ko: "호수가 사방으로 보이는 봉우리"}
  - id: monte-bre
    name: Monte Brè
    nameKo: 브레산
    kind: viewpoint
    lat: 46.00861
    lng: 8.98639
    visitMinutes: 150
    description: {en: "A sunny summit with an artists' village", ko: "예술 마을이 있는 햇살 좋은 산"}
  - id: parco-ciani
    name: Parco Ciani
    nameKo: 치아니 공원
    kind: park
    lat: 46.00434
    lng: 8.95862
    visitMinutes: 45
    description: {en: "The iron gate that opens onto the lake", ko: "호수로 열린 철문이 있는 공원"}
  - id: santa-maria-degli-angioli
    name: Santa Maria degli Angioli
    nameKo: 산타 마리아 델리 안졸리
    kind: church
    lat: 46.00001
    lng: 8.94904
    visitMinutes: 20
    description: {en: "Luini's wall-sized Crucifixion", ko: "벽 하나를 채운 르네상스 벽화"}
  - id: lugano-cathedral
    name: Lugano Cathedral
    nameKo: 산 로렌초 대성당
    kind: church
    lat: 46.00461
    lng: 8.94856
    visitMinutes: 20
    description: {en: "A carved front and a terrace view", ko: "조각 정면과 전망 테라스"}
  - id: grand-cafe-al-porto
    name: Grand Café Al Porto
    nameKo: 그랜드 카페 알 포르토
    kind: cafe
    lat: 46.00388
    lng: 8.95029
    visitMinutes: 45
    closedOn: [sun]
    description: {en: "Pastries and amaretti since 1803", ko: "1803년에 문을 연 제과 카페"}
  - id: via-nassa
    name: Via Nassa
    nameKo: 나사 거리
    kind: shoppingStreet
    lat: 46.0015
    lng: 8.9495
    visitMinutes: 45
    closedOn: [sun]
    description: {en: "Arcades of watches and fashion", ko: "시계와 패션의 아케이드 거리"}
