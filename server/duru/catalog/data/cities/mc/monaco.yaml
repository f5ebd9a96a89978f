id: monaco
name: Monaco
nameKo: 모나코
localName: Monaco
aliases: [Monte Carlo, 몬테카를로]
country: MC
area: western
lat: 43.7384
lng: 7.4246
timezone: Europe/Monaco
rank: 88
nights: {min: 0, usual: 1, max: 2}
bestMonths: [4, 5, 6, 9, 10]
suits: [couple, friends]
tastes: [shopping, nightlife, romance]
scene: harbour
palette: night
description:
  en: A whole country is stacked around a harbour of yachts. The palace has one hill, the casino the other.
  ko: 요트 가득한 항구를 둘러싼 작은 나라예요. 한쪽 언덕엔 대공궁, 맞은편엔 카지노가 있어요.
activities:
  - {en: Monte Carlo Casino, ko: 몬테카를로 카지노}
  - {en: Prince's Palace, ko: 대공궁}
  - {en: Port Hercule, ko: 에르퀼 항구}
nearby:
  - {name: Èze, nameKo: 에즈, lat: 43.7278, lng: 7.3617, travelMinutes: 25}
  - {name: Menton, nameKo: 망통, lat: 43.776, lng: 7.505, travelMinutes: 12}
passInfo:
  mainStation: Monaco-Monte-Carlo
  passes: [eurailGlobal, eurailOneCountry]
  reservations:
    en: The TER trains that call here need no reservation.
    ko: 이 역에 서는 TER 열차는 예약 없이 타요.
places:
  - id: monte-carlo-casino
    name: Monte Carlo Casino
    nameKo: 몬테카를로 카지노
    kind: landmark
    lat: 43.73917
    lng: 7.42796
    visitMinutes: 60
    description: {en: "Gilded gaming rooms; bring your passport", ko: "여권이 필요한 황금빛 카지노"}
  - id: princes-palace
    name: Prince's Palace
    nameKo: 모나코 대공궁
    kind: palace
    lat: 43.73142
    lng: 7.42028
    visitMinutes: 60
    description: {en: "The guard changes at 11:55", ko: "11시 55분의 근위병 교대식"}
  - id: oceanographic-museum
    name: Oceanographic Museum
    nameKo: 해양 박물관
    kind: museum
    lat: 43.73083
    lng: 7.42528
    visitMinutes: 120
    description: {en: "An aquarium in a palace on the cliff", ko: "절벽 위 궁전 같은 수족관"}
  - id: monaco-cathedral
    name: Monaco Cathedral
    nameKo: 모나코 대성당
    kind: church
    lat: 43.73021
    lng: 7.42266
    visitMinutes: 20
    description: {en: "Grace Kelly married and is buried here", ko: "그레이스 켈리가 잠든 성당"}
  - id: monaco-ville
    name: Monaco-Ville
    nameKo: 모나코빌
    kind: district
    lat: 43.73097
    lng: 7.42481
    visitMinutes: 45
    description: {en: "The old town on top of the Rock", ko: "바위 언덕 위의 구시가"}
  - id: port-hercule
    name: Port Hercule
    nameKo: 에르퀼 항구
    kind: district
    lat: 43.73461
    lng: 7.42155
    visitMinutes: 40
    description: {en: "Superyachts beside the Grand Prix grid", ko: "F1 출발선 옆의 요트 항구"}
  - id: japanese-garden
    name: Japanese Garden
    nameKo: 일본 정원
    kind: park
    lat: 43.74233
    lng: 7.43098
    visitMinutes: 30
    description: {en: "A free pond garden between tower blocks", ko: "빌딩 사이의 무료 연못 정원"}
  - id: larvotto
    name: Larvotto
    nameKo: 라르보토 해변
    kind: beach
    lat: 43.74678
    lng: 7.43333
    visitMinutes: 90
    description: {en: "The public beach, with fine gravel", ko: "누구나 들어가는 자갈 해변"}
  - id: trophy-of-augustus
    name: Trophy of Augustus
    nameKo: 아우구스투스 전승비
    localName: Trophée d'Auguste
    kind: ruins
    lat: 43.74478
    lng: 7.4018
    visitMinutes: 60
    closedOn: [mon]
    description: {en: "A Roman monument high above the principality", ko: "모나코 위 언덕의 로마 기념비"}
  - id: cafe-de-paris
    name: Café de Paris
    nameKo: 카페 드 파리
    kind: cafe
    lat: 43.73972
    lng: 7.42769
    visitMinutes: 45
    description: {en: "A front-row terrace on Casino Square", ko: "카지노 광장을 보는 테라스"}
  - id: condamine-market
    name: Condamine Market
    nameKo: 콩다민 시장
    kind: foodMarket
    lat: 43.73263
    lng: 7.41953
    visitMinutes: 45
    description: {en: "Socca and barbagiuan at everyday prices", ko: "부담 없는 소카와 바르바주앙"}
  - id: le-metropole
    name: Le Métropole
    nameKo: 메트로폴 쇼핑센터
    kind: departmentStore
    lat: 43.74103
    lng: 7.42834
    visitMinutes: 60
    description: {en: "Boutiques under crystal chandeliers", ko: "샹들리에 아래의 부티크"}
