id: bucharest
name: Bucharest
nameKo: 부쿠레슈티
localName: București
aliases: [부카레스트]
country: RO
area: eastern
lat: 44.4323
lng: 26.1004
timezone: Europe/Bucharest
rank: 150
nights: {min: 1, usual: 2, max: 3}
bestMonths: [4, 5, 6, 9, 10]
suits: [solo, friends]
tastes: [history, nightlife, food]
scene: metropolis
palette: golden
description:
  en: A colossal parliament looms over Parisian-style streets. Tiny churches hide among the old town's bars.
  ko: 거대한 인민 궁전과 파리풍 거리가 공존해요. 구시가 술집 사이엔 작은 성당이 숨어 있어요.
activities:
  - {en: Parliament Palace, ko: 인민 궁전}
  - {en: Old Town, ko: 구시가}
  - {en: Therme spa, ko: 테르메 온천}
nearby:
  - {name: Sinaia, nameKo: 시나이아, lat: 45.35, lng: 25.5481, travelMinutes: 90}
  - {name: Brașov, nameKo: 브라쇼브, lat: 45.6422, lng: 25.5889, travelMinutes: 150}
passInfo:
  mainStation: București Nord
  passes: [eurailGlobal, eurailOneCountry]
  reservations:
    en: InterRegio, InterCity and night trains need a reservation; Regio trains do not.
    ko: IR, IC와 야간열차는 예약이 필요하고 레지오 열차는 예약 없이 타요.
connections:
  - id: istanbul-bucharest-flight
    mode: flight
    operatorId: turkish-airlines
    calls: {istanbul: 0, bucharest: 80}
    fareEur: 130
    isApproximate: true
  - id: vienna-bucharest-flight
    mode: flight
    operatorId: austrian
    calls: {vienna: 0, bucharest: 100}
    fareEur: 120
    isApproximate: true
places:
  - id: palace-of-the-parliament
    name: Palace of the Parliament
    nameKo: 인민 궁전
    kind: palace
    lat: 44.4275
    lng: 26.0875
    visitMinutes: 120
    bookAhead: true
    description: {en: "Ceaușescu's colossus; bring a passport", ko: "여권이 필요한 초대형 궁전 투어"}
  - id: romanian-athenaeum
    name: Romanian Athenaeum
    nameKo: 루마니아 아테네움
    kind: theatre
    lat: 44.4413
    lng: 26.0973
    visitMinutes: 40
    description: {en: "A domed concert hall ringed by a fresco", ko: "벽화를 두른 원형 음악당"}
  - id: stavropoleos-monastery
    name: Stavropoleos Monastery
    nameKo: 스타브로폴레오스 수도원
    kind: church
    lat: 44.43174
    lng: 26.09879
    visitMinutes: 20
    description: {en: "A carved porch and a tiny cloister", ko: "구시가 속 작은 회랑의 수도원"}
  - id: village-museum
    name: Village Museum
    nameKo: 농촌 박물관
    kind: museum
    lat: 44.4719
    lng: 26.0776
    visitMinutes: 120
    description: {en: "Wooden houses and churches by a lake", ko: "호숫가에 옮겨 온 옛 농가"}
  - id: revolution-square
    name: Revolution Square
    nameKo: 혁명 광장
    kind: square
    lat: 44.43856
    lng: 26.0975
    visitMinutes: 30
    description: {en: "The balcony of the dictator's last speech", ko: "독재자가 마지막 연설을 한 곳"}
  - id: cismigiu-gardens
    name: Cișmigiu Gardens
    nameKo: 치슈미지우 공원
    kind: park
    lat: 44.437
    lng: 26.09073
    visitMinutes: 45
    description: {en: "Rowing boats in the oldest park", ko: "보트를 타는 가장 오래된 공원"}
  - id: caru-cu-bere
    name: Caru' cu Bere
    nameKo: 카루 쿠 베레
    kind: restaurant
    lat: 44.4321
    lng: 26.0981
    visitMinutes: 90
    bookAhead: true
    description: {en: "Pork knuckle in a neo-Gothic beer hall", ko: "고딕풍 맥줏집의 돼지 정강이"}
  - id: hanu-lui-manuc
    name: Hanu' lui Manuc
    nameKo: 마누크 여관
    kind: restaurant
    lat: 44.42956
    lng: 26.10205
    visitMinutes: 75
    description: {en: "Grills in an 1808 caravanserai", ko: "1808년 대상 숙소의 구이"}
  - id: carturesti-carusel
    name: Cărturești Carusel
    nameKo: 커르투레슈티 서점
    kind: store
    lat: 44.43189
    lng: 26.10161
    visitMinutes: 40
    description: {en: "White galleries of books", ko: "하얀 발코니가 층층인 서점"}
