id: verona
name: Verona
nameKo: 베로나
localName: Verona
country: IT
area: southern
lat: 45.442
lng: 10.997
timezone: Europe/Rome
rank: 70
nights: {min: 0, usual: 1, max: 3}
bestMonths: [5, 6, 7, 9, 10]
suits: [solo, couple, friends]
tastes: [romance, history, art]
scene: river-city
palette: sunset
description:
  en: Romeo and Juliet's city curls inside a bend of the Adige. In summer, opera fills the Roman arena.
  ko: 로미오와 줄리엣의 무대가 된 도시예요. 여름밤에는 로마 원형 극장에서 오페라가 열려요.
activities:
  - {en: Arena opera, ko: 아레나 오페라}
  - {en: Juliet's House, ko: 줄리엣의 집}
  - {en: Castel San Pietro, ko: 산 피에트로 언덕}
nearby:
  - {name: Sirmione, nameKo: 시르미오네, lat: 45.4925, lng: 10.6083, travelMinutes: 60}
  - {name: Mantua, nameKo: 만토바, lat: 45.1595, lng: 10.796, travelMinutes: 50}
passInfo:
  mainStation: Verona Porta Nuova
  passes: [eurailGlobal, eurailOneCountry]
  reservations:
    en: Frecce and Intercity trains need a reservation; regional trains do not. Italo does not accept passes.
    ko: 프레체와 인터시티는 예약이 필요하고 지역 열차는 그냥 타요. 이탈로는 패스로 탈 수 없어요.
places:
  - id: verona-arena
    name: Verona Arena
    nameKo: 베로나 아레나
    kind: theatre
    lat: 45.43889
    lng: 10.99444
    visitMinutes: 60
    description: {en: "Roman arena with opera all summer", ko: "여름 내내 오페라가 열리는 경기장"}
  - id: juliet-s-house
    name: Juliet's House
    nameKo: 줄리엣의 집
    kind: landmark
    lat: 45.442
    lng: 10.99869
    visitMinutes: 40
    bookAhead: true
    description: {en: "The balcony and the bronze Juliet", ko: "발코니와 줄리엣 동상"}
  - id: piazza-delle-erbe
    name: Piazza delle Erbe
    nameKo: 에르베 광장
    kind: square
    lat: 45.44306
    lng: 10.99722
    visitMinutes: 30
    description: {en: "Market stalls under frescoed houses", ko: "벽화 건물 아래 시장 광장"}
  - id: castel-san-pietro
    name: Castel San Pietro
    nameKo: 산 피에트로 성
    kind: viewpoint
    lat: 45.44816
    lng: 11.00336
    visitMinutes: 50
    description: {en: "Sunset over the river bend", ko: "굽이치는 강 위로 지는 노을"}
  - id: castelvecchio
    name: Castelvecchio
    nameKo: 카스텔베키오
    kind: castle
    lat: 45.44
    lng: 10.98778
    visitMinutes: 75
    closedOn: [mon]
    description: {en: "Brick castle with a battlemented bridge", ko: "붉은 요새 다리가 이어진 성"}
  - id: ponte-pietra
    name: Ponte Pietra
    nameKo: 피에트라 다리
    kind: landmark
    lat: 45.44777
    lng: 11.0
    visitMinutes: 15
    description: {en: "Roman bridge rebuilt from the riverbed", ko: "강에서 건진 돌로 되살린 다리"}
  - id: torre-dei-lamberti
    name: Torre dei Lamberti
    nameKo: 람베르티 탑
    kind: viewpoint
    lat: 45.44295
    lng: 10.99775
    visitMinutes: 40
    description: {en: "A lift up the tallest tower", ko: "엘리베이터로 오르는 최고층 탑"}
  - id: san-zeno
    name: San Zeno
    nameKo: 산 제노 성당
    kind: church
    lat: 45.4425
    lng: 10.97917
    visitMinutes: 40
    description: {en: "Bronze doors and a Mantegna altarpiece", ko: "청동 문과 만테냐의 제단화"}
  - id: scaliger-tombs
    name: Scaliger Tombs
    nameKo: 스칼리제리 가문의 묘
    kind: landmark
    lat: 45.44364
    lng: 10.99893
    visitMinutes: 15
    description: {en: "Gothic tombs of the ruling family", ko: "옛 영주들의 고딕 무덤"}
  - id: giusti-garden
    name: Giusti Garden
    nameKo: 주스티 정원
    kind: park
    lat: 45.44361
    lng: 11.00722
    visitMinutes: 50
    description: {en: "Cypresses and a maze from the 1500s", ko: "사이프러스와 미로의 옛 정원"}
  - id: piazza-dei-signori
    name: Piazza dei Signori
    nameKo: 시뇨리 광장
    kind: square
    lat: 45.4436
    lng: 10.9982
    visitMinutes: 20
    description: {en: "Dante's statue among the palaces", ko: "단테 동상이 선 궁전 광장"}
  - id: sant-anastasia
    name: Sant'Anastasia
    nameKo: 산타나스타시아 성당
    kind: church
    lat: 45.44528
    lng: 10.99972
    visitMinutes: 30
    description: {en: "Flowered vaults and a Pisanello fresco", ko: "꽃무늬 천장과 피사넬로 벽화"}
  - id: al-pompiere
    name: Al Pompiere
    nameKo: 알 폼피에레
    kind: restaurant
    lat: 45.44195
    lng: 10.99794
    visitMinutes: 75
    bookAhead: true
    description: {en: "Salumi and Amarone risotto", ko: "아마로네 와인 리소토"}
  - id: osteria-al-duomo
    name: Osteria Al Duomo
    kind: restaurant
    lat: 45.446
    lng: 10.99803
    visitMinutes: 75
    description: {en: "Bigoli pasta in an old tavern", ko: "굵은 면 비골리를 내는 주점"}
  - id: antica-bottega-del-vino
    name: Antica Bottega del Vino
    kind: bar
    lat: 45.44164
    lng: 10.99711
    visitMinutes: 45
    description: {en: "Historic wine bar with a vast cellar", ko: "거대한 저장고의 와인 노포"}
  - id: via-mazzini
    name: Via Mazzini
    nameKo: 마치니 거리
    kind: shoppingStreet
    lat: 45.44125
    lng: 10.99598
    visitMinutes: 60
    description: {en: "Marble-paved shops from arena to market", ko: "아레나에서 이어지는 쇼핑가"}
