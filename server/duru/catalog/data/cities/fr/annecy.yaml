id: annecy
name: Annecy
nameKo: 안시
localName: Annecy
aliases: [앙시]
country: FR
area: alps
lat: 45.8992
lng: 6.1294
timezone: Europe/Paris
rank: 86
nights: {min: 1, usual: 2, max: 3}
bestMonths: [5, 6, 7, 8, 9]
suits: [couple, family, friends]
tastes: [nature, romance, villages]
scene: alpine-lake
palette: spring
description:
  en: Turquoise canals run from the old town into an Alpine lake. Circle it by bike or glide above it.
  ko: 구시가의 에메랄드빛 운하가 알프스 호수로 이어져요. 자전거로 호수를 한 바퀴 돌아보세요.
activities:
  - {en: Lake cycling, ko: 호수 자전거}
  - {en: Palais de l'Île, ko: 팔레 드 릴}
  - {en: Paragliding, ko: 패러글라이딩}
nearby:
  - {name: Talloires, nameKo: 탈루아르, lat: 45.841, lng: 6.2137, travelMinutes: 30}
  - {name: Gorges du Fier, nameKo: 피에르 협곡, lat: 45.896, lng: 6.0374, travelMinutes: 25}
passInfo:
  mainStation: Annecy
  passes: [eurailGlobal, eurailOneCountry]
  reservations:
    en: TGV INOUI needs a seat reservation; most TER trains do not. OUIGO does not take passes.
    ko: TGV INOUI는 좌석 예약이 필요하고 TER은 대부분 예약 없이 타요. OUIGO는 패스로 탈 수 없어요.
places:
  - id: palais-de-lisle
    name: Palais de l'Isle
    nameKo: 팔레 드 릴
    kind: landmark
    lat: 45.89858
    lng: 6.12683
    visitMinutes: 30
    description: {en: "An old prison shaped like a ship's prow", ko: "운하에 뜬 배 모양의 옛 감옥"}
  - id: old-town
    name: Old Town
    nameKo: 안시 구시가
    kind: district
    lat: 45.89944
    lng: 6.12655
    visitMinutes: 75
    description: {en: "Arcades and flowers along the Thiou", ko: "꽃으로 꾸민 운하와 회랑"}
  - id: pont-des-amours
    name: Pont des Amours
    nameKo: 사랑의 다리
    kind: landmark
    lat: 45.9002
    lng: 6.13143
    visitMinutes: 15
    description: {en: "Moored boats on one side, the lake on the other", ko: "호수와 운하가 만나는 작은 다리"}
  - id: chateau-dannecy
    name: Château d'Annecy
    nameKo: 안시성
    kind: castle
    lat: 45.8975
    lng: 6.12611
    visitMinutes: 60
    closedOn: [tue]
    description: {en: "A museum terrace over the red roofs", ko: "붉은 지붕이 내려다보이는 성"}
  - id: jardins-de-leurope
    name: Jardins de l'Europe
    nameKo: 유럽 정원
    kind: park
    lat: 45.89926
    lng: 6.13086
    visitMinutes: 30
    description: {en: "Giant trees beside the cruise jetty", ko: "유람선 선착장 옆의 공원"}
  - id: le-paquier
    name: Le Pâquier
    nameKo: 파키에 잔디밭
    kind: park
    lat: 45.9013
    lng: 6.13183
    visitMinutes: 40
    description: {en: "Lawns and pedalos facing the mountains", ko: "알프스를 마주한 호숫가 잔디"}
  - id: basilica-of-the-visitation
    name: Basilica of the Visitation
    nameKo: 비지타시옹 성당
    kind: church
    lat: 45.89253
    lng: 6.12787
    visitMinutes: 30
    description: {en: "A hilltop church with a lake view", ko: "호수가 보이는 언덕 위 성당"}
  - id: chateau-de-menthon
    name: Château de Menthon
    nameKo: 망통성
    kind: castle
    lat: 45.86393
    lng: 6.2035
    visitMinutes: 90
    description: {en: "Fairy-tale turrets over the east shore", ko: "호수 동쪽 언덕의 동화 같은 성"}
  - id: gorges-du-fier
    name: Gorges du Fier
    nameKo: 피에르 협곡
    kind: nature
    lat: 45.896
    lng: 6.03736
    visitMinutes: 90
    description: {en: "A catwalk bolted to a narrow gorge", ko: "좁은 협곡에 매단 잔도"}
  - id: glacier-des-alpes
    name: Glacier des Alpes
    nameKo: 글라시에 데 잘프
    kind: dessert
    lat: 45.89802
    lng: 6.12741
    visitMinutes: 20
    description: {en: "The ice cream queue of the old town", ko: "구시가의 줄 서는 아이스크림"}
  - id: le-freti
    name: Le Fréti
    nameKo: 르 프레티
    kind: restaurant
    lat: 45.89857
    lng: 6.12497
    visitMinutes: 75
    description: {en: "Raclette and fondue from a cheese ripener", ko: "치즈 장인의 라클레트와 퐁뒤"}
  - id: brasserie-brunet
    name: Brasserie Brunet
    kind: restaurant
    lat: 45.90147
    lng: 6.123
    visitMinutes: 75
    description: {en: "Pâté en croûte and Savoy classics", ko: "파테와 사부아 전통 요리"}
  - id: old-town-market
    name: Old Town Market
    nameKo: 구시가 시장
    kind: market
    lat: 45.89833
    lng: 6.12455
    visitMinutes: 60
    closedOn: [mon, wed, thu, sat]
    description: {en: "Reblochon and sausage on three mornings a week", ko: "화, 금, 일요일 아침의 치즈 장터"}
