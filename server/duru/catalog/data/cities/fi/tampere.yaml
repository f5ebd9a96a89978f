id: tampere
name: Tampere
nameKo: 탐페레
localName: Tampere
country: FI
area: northern
lat: 61.498
lng: 23.761
timezone: Europe/Helsinki
rank: 250
nights: {min: 0, usual: 1, max: 2}
bestMonths: [6, 7, 8, 12]
suits: [solo, couple, family]
tastes: [art, nature, food]
scene: river-city
palette: autumn
description:
  en: Red-brick mills stand on rapids between two lakes. It has the Moomin Museum and dozens of public saunas.
  ko: 두 호수 사이 붉은 벽돌 공장이 남은 사우나의 수도예요. 무민 박물관도 여기 있어요.
activities:
  - {en: Moomin Museum, ko: 무민 박물관}
  - {en: Public sauna, ko: 공중 사우나}
  - {en: Pyynikki doughnuts, ko: 퓌니키 도넛}
nearby:
  - {name: Hämeenlinna, nameKo: 헤멘린나, lat: 60.996, lng: 24.4643, travelMinutes: 40}
passInfo:
  mainStation: Tampere
  passes: [eurailGlobal, eurailOneCountry]
  reservations:
    en: Seats are optional on VR day trains; cabins on Lapland night trains must be reserved.
    ko: VR 주간 열차의 좌석 예약은 선택이고, 라플란드 야간열차 침대칸은 예약이 필요해요.
connections:
  - id: turku-tampere-intercity
    mode: train
    operatorId: vr
    service: InterCity
    calls: {turku: 0, tampere: 105}
    fareEur: 20
    isPassCovered: true
    isApproximate: true
places:
  - id: moomin-museum
    name: Moomin Museum
    nameKo: 무민 박물관
    kind: museum
    lat: 61.49583
    lng: 23.78167
    visitMinutes: 90
    closedOn: [mon]
    description: {en: "Tove Jansson's originals and tiny tableaux", ko: "토베 얀손의 원화와 입체 모형"}
  - id: pyynikki-tower
    name: Pyynikki Tower
    nameKo: 퓌니키 전망탑
    kind: viewpoint
    lat: 61.49633
    lng: 23.732
    visitMinutes: 60
    description: {en: "Two lakes in view, doughnuts at the bottom", ko: "두 호수 전망과 명물 도넛"}
  - id: tampere-cathedral
    name: Tampere Cathedral
    nameKo: 탐페레 대성당
    kind: church
    lat: 61.50251
    lng: 23.7698
    visitMinutes: 30
    description: {en: "Hugo Simberg's strange, tender frescoes", ko: "후고 심베리의 독특한 벽화"}
  - id: nasinneula
    name: Näsinneula
    nameKo: 내신네울라 타워
    kind: viewpoint
    lat: 61.50479
    lng: 23.74266
    visitMinutes: 45
    description: {en: "A 168 m tower over the lakeside funfair", ko: "호숫가 놀이공원의 168m 탑"}
  - id: 4-vuodenaikaa
    name: 4 Vuodenaikaa
    kind: restaurant
    lat: 61.49733
    lng: 23.75915
    visitMinutes: 75
    description: {en: "Fish lunches inside the market hall", ko: "시장 안의 생선 점심"}
  - id: tampere-market-hall
    name: Tampere Market Hall
    nameKo: 탐페레 시장
    kind: market
    lat: 61.49704
    lng: 23.75873
    visitMinutes: 40
    closedOn: [sun]
    description: {en: "Try black sausage with lingonberry", ko: "링곤베리를 곁들인 검은 소시지"}
