id: siena
name: Siena
nameKo: 시에나
localName: Siena
country: IT
area: southern
lat: 43.3184
lng: 11.3316
timezone: Europe/Rome
rank: 72
nights: {min: 0, usual: 1, max: 3}
bestMonths: [4, 5, 6, 9, 10]
suits: [solo, couple, family]
tastes: [history, art, food]
scene: hill-town
palette: golden
description:
  en: Brick lanes spiral down to a shell-shaped square. The striped cathedral is even richer inside.
  ko: 벽돌빛 골목이 조개 모양 캄포 광장으로 모여요. 줄무늬 대성당은 바닥까지 작품이에요.
activities:
  - {en: Piazza del Campo, ko: 캄포 광장}
  - {en: Duomo, ko: 시에나 대성당}
  - {en: Chianti tasting, ko: 키안티 와인}
nearby:
  - {name: San Gimignano, nameKo: 산지미냐노, lat: 43.4677, lng: 11.0432, travelMinutes: 70}
  - {name: Monteriggioni, nameKo: 몬테리조니, lat: 43.367, lng: 11.218, travelMinutes: 25}
passInfo:
  mainStation: Siena
  passes: [eurailGlobal, eurailOneCountry]
  reservations:
    en: The regional trains that serve the town need no reservation.
    ko: 이곳을 오가는 지역 열차는 예약 없이 타요.
places:
  - id: piazza-del-campo
    name: Piazza del Campo
    nameKo: 캄포 광장
    kind: square
    lat: 43.3184
    lng: 11.33145
    visitMinutes: 45
    description: {en: "The sloping shell where the Palio is run", ko: "팔리오 경마가 열리는 부채꼴 광장"}
  - id: siena-cathedral
    name: Siena Cathedral
    nameKo: 시에나 대성당
    kind: church
    lat: 43.31758
    lng: 11.32869
    visitMinutes: 75
    description: {en: "Inlaid floors and the Piccolomini Library", ko: "대리석 그림 바닥과 도서관 벽화"}
  - id: torre-del-mangia
    name: Torre del Mangia
    nameKo: 만자의 탑
    kind: viewpoint
    lat: 43.31822
    lng: 11.33223
    visitMinutes: 50
    description: {en: "A steep climb above the Campo", ko: "캄포 광장을 내려다보는 탑"}
  - id: palazzo-pubblico
    name: Palazzo Pubblico
    nameKo: 푸블리코 궁전
    kind: museum
    lat: 43.31801
    lng: 11.33194
    visitMinutes: 60
    description: {en: "Frescoes of Good and Bad Government", ko: "좋은 정부와 나쁜 정부 벽화"}
  - id: opera-del-duomo-museum
    name: Opera del Duomo Museum
    nameKo: 두오모 박물관
    kind: museum
    lat: 43.3177
    lng: 11.3296
    visitMinutes: 60
    description: {en: "Duccio's Maestà and a wall-top view", ko: "두초의 마에스타와 전망 벽"}
  - id: santa-maria-della-scala
    name: Santa Maria della Scala
    nameKo: 산타 마리아 델라 스칼라
    kind: museum
    lat: 43.31694
    lng: 11.32889
    visitMinutes: 75
    description: {en: "A frescoed medieval pilgrims' hospital", ko: "벽화로 덮인 중세 병원"}
  - id: san-domenico
    name: San Domenico
    nameKo: 산 도메니코 성당
    kind: church
    lat: 43.31986
    lng: 11.32669
    visitMinutes: 25
    description: {en: "Keeps the relic of St Catherine", ko: "성녀 카타리나의 유해를 모신 곳"}
  - id: medici-fortress
    name: Medici Fortress
    nameKo: 메디치 요새
    localName: Fortezza Medicea
    kind: viewpoint
    lat: 43.32228
    lng: 11.32358
    visitMinutes: 40
    description: {en: "Rampart walk facing the skyline", ko: "구시가를 바라보는 성벽 길"}
  - id: monteriggioni
    name: Monteriggioni
    nameKo: 몬테리조니
    kind: castle
    lat: 43.39
    lng: 11.2233
    visitMinutes: 150
    isExcursion: true
    description: {en: "A tiny village in a crown of towers", ko: "왕관 같은 성벽 속 작은 마을"}
  - id: nannini
    name: Nannini
    nameKo: 난니니
    kind: cafe
    lat: 43.31955
    lng: 11.33142
    visitMinutes: 25
    description: {en: "Panforte and soft almond ricciarelli", ko: "전통 과자 판포르테와 커피"}
  - id: antica-osteria-da-divo
    name: Antica Osteria da Divo
    kind: restaurant
    lat: 43.31799
    lng: 11.32807
    visitMinutes: 75
    bookAhead: true
    description: {en: "Dinner in Etruscan vaults", ko: "에트루리아 동굴 속 식사"}
  - id: antica-trattoria-papei
    name: Antica Trattoria Papei
    kind: restaurant
    lat: 43.31706
    lng: 11.33244
    visitMinutes: 75
    description: {en: "Hand-rolled pici behind the town hall", ko: "손으로 민 굵은 면 피치"}
  - id: via-di-citta
    name: Via di Città
    nameKo: 치타 거리
    kind: shoppingStreet
    lat: 43.31818
    lng: 11.33069
    visitMinutes: 40
    description: {en: "Ceramics and sweets on the curving main lane", ko: "도자기와 과자 가게의 중심 길"}
