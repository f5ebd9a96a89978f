id: zaragoza
name: Zaragoza
nameKo: 사라고사
localName: Zaragoza
aliases: [Saragossa]
country: ES
area: southern
lat: 41.655
lng: -0.878
timezone: Europe/Madrid
rank: 250
nights: {min: 0, usual: 1, max: 2}
bestMonths: [4, 5, 6, 9, 10]
suits: [solo, couple, family]
tastes: [history, food, art]
scene: cathedral
palette: dusk
description:
  en: The tiled domes of El Pilar rise over the Ebro. It is an easy stop between Madrid and Barcelona.
  ko: 에브로강에 필라르 성모 대성당이 비쳐요. 마드리드와 바르셀로나 사이에 들르기 좋아요.
activities:
  - {en: El Pilar, ko: 필라르 대성당}
  - {en: Aljafería, ko: 알하페리아 궁전}
  - {en: El Tubo tapas, ko: 엘 투보 타파스}
nearby:
  - {name: Huesca, nameKo: 우에스카, lat: 42.1362, lng: -0.4087, travelMinutes: 60}
passInfo:
  mainStation: Zaragoza-Delicias
  passes: [eurailGlobal, eurailOneCountry]
  reservations:
    en: AVE and other long-distance Renfe trains need a reservation. OUIGO does not accept passes.
    ko: AVE 등 렌페 장거리 열차는 예약이 필요해요. 위고는 패스로 탈 수 없어요.
connections:
  - id: barcelona-seville-train-via-zaragoza
    mode: train
    operatorId: renfe
    service: AVE
    calls: {barcelona: 0, zaragoza: 88, cordoba: 300, seville: 350}
    fareEur: 95
    isPassCovered: true
    reservationEur: 10
    isApproximate: true
places:
  - id: el-pilar
    name: El Pilar
    nameKo: 필라르 성모 대성당
    kind: church
    lat: 41.65688
    lng: -0.87833
    visitMinutes: 60
    description: {en: "Goya frescoes and a tower lift", ko: "고야의 천장화와 전망 탑"}
  - id: aljaferia
    name: Aljafería
    nameKo: 알하페리아 궁전
    kind: palace
    lat: 41.65649
    lng: -0.89708
    visitMinutes: 75
    bookAhead: true
    description: {en: "An 11th-century Moorish pleasure palace", ko: "11세기 이슬람 왕궁"}
  - id: la-seo
    name: La Seo
    nameKo: 라 세오 대성당
    kind: church
    lat: 41.65456
    lng: -0.87585
    visitMinutes: 50
    description: {en: "A Mudéjar tiled wall and tapestries", ko: "무데하르 타일 벽의 성당"}
  - id: stone-bridge
    name: Stone Bridge
    nameKo: 피에드라 다리
    localName: Puente de Piedra
    kind: viewpoint
    lat: 41.65722
    lng: -0.87528
    visitMinutes: 20
    description: {en: "The sunset view of El Pilar", ko: "대성당 너머로 노을이 지는 다리"}
  - id: roman-theatre
    name: Roman Theatre
    nameKo: 로마 극장
    kind: ruins
    lat: 41.65217
    lng: -0.87766
    visitMinutes: 40
    closedOn: [mon]
    description: {en: "Caesaraugusta's stage, found in 1972", ko: "도심에서 발굴된 로마 극장"}
  - id: el-tubo
    name: El Tubo
    nameKo: 엘 투보
    kind: foodStreet
    lat: 41.65302
    lng: -0.87954
    visitMinutes: 75
    description: {en: "Alleys of one-speciality tapas bars", ko: "타파스 바가 빼곡한 골목"}
  - id: central-market
    name: Central Market
    nameKo: 중앙 시장
    kind: market
    lat: 41.65604
    lng: -0.88305
    visitMinutes: 45
    closedOn: [sun]
    description: {en: "An iron hall from 1903", ko: "1903년에 지은 철골 시장"}
