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
