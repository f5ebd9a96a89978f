id: bolzano
name: Bolzano
nameKo: 볼차노
localName: Bolzano
aliases: [Bozen, 볼자노]
country: IT
area: alps
lat: 46.4983
lng: 11.3548
timezone: Europe/Rome
rank: 82
nights: {min: 1, usual: 2, max: 4}
bestMonths: [6, 7, 8, 9, 12]
suits: [solo, couple, family]
tastes: [nature, food, history]
scene: vineyard
palette: autumn
description:
  en: Half Tyrolean, half Italian, and ringed by vineyards. Buses and cable cars climb into the Dolomites.
  ko: 티롤과 이탈리아가 섞인 돌로미티의 서쪽 관문이에요. 5천 년 전 미라 외치도 여기 있어요.
activities:
  - {en: Ötzi museum, ko: 외치 박물관}
  - {en: Renon cable car, ko: 레논 케이블카}
  - {en: Lake Carezza, ko: 카레차 호수}
nearby:
  - {name: Ortisei, nameKo: 오르티세이, lat: 46.5747, lng: 11.6717, travelMinutes: 60}
  - {name: Merano, nameKo: 메라노, lat: 46.671, lng: 11.162, travelMinutes: 40}
passInfo:
  mainStation: Bolzano/Bozen
  passes: [eurailGlobal, eurailOneCountry]
  reservations:
    en: Frecce need a reservation and Brenner Railjets a supplement; regional trains need neither.
    ko: 프레체는 예약이, 브레너 노선 레일젯은 추가 요금이 필요해요. 지역 열차는 그냥 타요.
places:
  - id: otzi-museum
    name: Ötzi Museum
    nameKo: 외치 박물관
    kind: museum
    lat: 46.49995
    lng: 11.34962
    visitMinutes: 90
    closedOn: [mon]
    bookAhead: true
    description: {en: "Meet the 5,300-year-old Iceman", ko: "5,300년 전 미라 아이스맨"}
  - id: piazza-walther
    name: Piazza Walther
    nameKo: 발터 광장
    kind: square
    lat: 46.49841
    lng: 11.35464
    visitMinutes: 25
    description: {en: "Cafés, and the Christmas market in winter", ko: "겨울엔 크리스마스 마켓이 서요"}
  - id: lake-carezza
    name: Lake Carezza
    nameKo: 카레차 호수
    localName: Lago di Carezza / Karersee
    kind: nature
    lat: 46.40917
    lng: 11.575
    visitMinutes: 180
    isExcursion: true
    description: {en: "Latemar's spires in green water", ko: "초록 물에 비치는 라테마르 산"}
  - id: renon-plateau
    name: Renon Plateau
    nameKo: 레논 고원
    kind: viewpoint
    lat: 46.61475
    lng: 11.46147
    visitMinutes: 240
    isExcursion: true
    description: {en: "Cable car and a little train to the views", ko: "케이블카와 꼬마 열차로 가는 고원"}
  - id: bolzano-cathedral
    name: Bolzano Cathedral
    nameKo: 볼차노 대성당
    kind: church
    lat: 46.49754
    lng: 11.35394
    visitMinutes: 25
    description: {en: "Patterned roof and a filigree spire", ko: "무늬 지붕과 섬세한 첨탑"}
  - id: runkelstein-castle
    name: Runkelstein Castle
    nameKo: 론콜로 성
    kind: castle
    lat: 46.51748
    lng: 11.35899
    visitMinutes: 75
    closedOn: [mon]
    description: {en: "Frescoes of knights and courtly games", ko: "기사 이야기 벽화가 남은 성"}
  - id: messner-mountain-museum
    name: Messner Mountain Museum
    nameKo: 메스너 산악 박물관
    kind: museum
    lat: 46.48033
    lng: 11.30532
    visitMinutes: 120
    closedOn: [thu]
    description: {en: "The climber's collection in a castle", ko: "등반가 메스너가 꾸민 성"}
  - id: museion
    name: Museion
    nameKo: 무세이온
    kind: gallery
    lat: 46.4984
    lng: 11.35106
    visitMinutes: 60
    closedOn: [mon]
    description: {en: "A glass cube of contemporary art", ko: "강변 유리 건물의 현대 미술관"}
  - id: maretsch-castle
    name: Maretsch Castle
    nameKo: 마레초 성
    kind: castle
    lat: 46.50346
    lng: 11.35048
    visitMinutes: 30
    description: {en: "Round towers in a town vineyard", ko: "포도밭 한가운데의 성"}
  - id: stadt-cafe-citta
    name: Stadt Cafè Città
    kind: cafe
    lat: 46.4989
    lng: 11.35449
    visitMinutes: 40
    description: {en: "Strudel on Piazza Walther", ko: "발터 광장의 사과 슈트루델"}
  - id: lauben
    name: Lauben
    nameKo: 라우벤 아케이드 거리
    kind: shoppingStreet
    lat: 46.49963
    lng: 11.35442
    visitMinutes: 45
    description: {en: "Medieval arcades lined with shops", ko: "상점이 이어지는 중세 아케이드"}
