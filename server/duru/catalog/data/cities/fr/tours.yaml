id: tours
name: Tours
nameKo: 투르
localName: Tours
aliases: [뚜르, 루아르, Loire Valley]
country: FR
area: western
lat: 47.3941
lng: 0.6848
timezone: Europe/Paris
rank: 90
nights: {min: 1, usual: 2, max: 3}
bestMonths: [5, 6, 7, 9]
suits: [solo, couple, family]
tastes: [history, romance, food]
scene: castle
palette: spring
description:
  en: The Loire's great châteaux lie all around. Come back each evening to a square of timbered cafés.
  ko: 루아르 고성 여행의 거점이에요. 저녁에는 목조 가옥이 둘러싼 광장에서 와인을 마셔요.
activities:
  - {en: Chenonceau, ko: 슈농소성}
  - {en: Villandry gardens, ko: 빌랑드리 정원}
  - {en: Place Plumereau, ko: 플뤼므로 광장}
nearby:
  - {name: Amboise, nameKo: 앙부아즈, lat: 47.4125, lng: 0.984, travelMinutes: 20}
  - {name: Chenonceau, nameKo: 슈농소성, lat: 47.3249, lng: 1.0703, travelMinutes: 30}
  - {name: Villandry, nameKo: 빌랑드리, lat: 47.3402, lng: 0.5105, travelMinutes: 30}
passInfo:
  mainStation: Tours
  passes: [eurailGlobal, eurailOneCountry]
  reservations:
    en: TGV INOUI needs a seat reservation; most TER trains do not. OUIGO does not take passes.
    ko: TGV INOUI는 좌석 예약이 필요하고 TER은 대부분 예약 없이 타요. OUIGO는 패스로 탈 수 없어요.
places:
  - id: place-plumereau
    name: Place Plumereau
    nameKo: 플뤼므로 광장
    kind: square
    lat: 47.3942
    lng: 0.6819
    visitMinutes: 45
    description: {en: "Timbered houses around a sea of tables", ko: "목조 가옥이 둘러싼 테라스 광장"}
  - id: chateau-de-chenonceau
    name: Château de Chenonceau
    nameKo: 슈농소성
    kind: castle
    lat: 47.325
    lng: 1.0706
    visitMinutes: 240
    isExcursion: true
    description: {en: "The château that bridges a river", ko: "강 위에 다리처럼 놓인 성"}
  - id: chateau-de-villandry
    name: Château de Villandry
    nameKo: 빌랑드리성
    kind: castle
    lat: 47.34051
    lng: 0.51448
    visitMinutes: 180
    isExcursion: true
    description: {en: "Geometric gardens of box and vegetables", ko: "기하학 무늬의 채소 정원"}
  - id: chateau-de-chambord
    name: Château de Chambord
    nameKo: 샹보르성
    kind: castle
    lat: 47.61611
    lng: 1.51722
    visitMinutes: 300
    isExcursion: true
    description: {en: "440 rooms around a double spiral stair", ko: "이중 나선 계단의 거대한 성"}
  - id: tours-cathedral
    name: Tours Cathedral
    nameKo: 생가티앵 대성당
    kind: church
    lat: 47.39556
    lng: 0.69444
    visitMinutes: 40
    description: {en: "Lacy towers and 13th-century glass", ko: "레이스 같은 탑과 스테인드글라스"}
  - id: chateau-dazay-le-rideau
    name: Château d'Azay-le-Rideau
    nameKo: 아제르리도성
    kind: castle
    lat: 47.25901
    lng: 0.46579
    visitMinutes: 180
    isExcursion: true
    description: {en: "A Renaissance jewel mirrored in the Indre", ko: "물에 비치는 르네상스 성"}
  - id: basilica-of-st-martin
    name: Basilica of St Martin
    nameKo: 생마르탱 성당
    kind: church
    lat: 47.39306
    lng: 0.68278
    visitMinutes: 20
    description: {en: "The tomb of the saint who shared his cloak", ko: "망토를 나눈 성 마르티노의 묘"}
  - id: museum-of-fine-arts
    name: Museum of Fine Arts
    nameKo: 투르 미술관
    localName: Musée des Beaux-Arts
    kind: gallery
    lat: 47.3952
    lng: 0.6949
    visitMinutes: 75
    closedOn: [tue]
    description: {en: "Mantegna indoors, a giant cedar outside", ko: "만테냐와 거대한 삼나무"}
  - id: pont-wilson
    name: Pont Wilson
    nameKo: 윌슨 다리
    kind: landmark
    lat: 47.3992
    lng: 0.68558
    visitMinutes: 20
    description: {en: "Summer dances on the bank below", ko: "여름 강변 주점이 열리는 돌다리"}
  - id: la-deuvaliere
    name: La Deuvalière
    kind: restaurant
    lat: 47.39423
    lng: 0.68249
    visitMinutes: 75
    description: {en: "Modern cooking in an old-town house", ko: "구시가 옛집의 현대식 요리"}
  - id: les-halles
    name: Les Halles
    nameKo: 투르 중앙 시장
    kind: market
    lat: 47.3919
    lng: 0.6809
    visitMinutes: 45
    description: {en: "Goat's cheese, rillettes and Vouvray", ko: "염소 치즈와 리예트, 와인"}
