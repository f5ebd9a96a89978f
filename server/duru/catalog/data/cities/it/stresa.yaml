id: stresa
name: Stresa
nameKo: 스트레사
localName: Stresa
aliases: [Lake Maggiore, 마조레 호수]
country: IT
area: southern
lat: 45.884
lng: 8.54
timezone: Europe/Rome
rank: 350
nights: {min: 0, usual: 1, max: 3}
bestMonths: [5, 6, 9, 10]
suits: [couple, family]
tastes: [romance, nature]
scene: alpine-lake
palette: sunrise
description:
  en: Belle Époque hotels face the Borromean Islands on Lake Maggiore. White peacocks roam the palace terraces.
  ko: 마조레 호수의 보로메오 섬들로 가는 휴양지예요. 궁전 정원에 흰 공작이 거닐어요.
activities:
  - {en: Isola Bella, ko: 벨라섬}
  - {en: Fishermen's Island, ko: 페스카토리섬}
  - {en: Lake promenade, ko: 호반 산책}
nearby:
  - {name: Verbania, nameKo: 베르바니아, lat: 45.922, lng: 8.551, travelMinutes: 35}
passInfo:
  mainStation: Stresa
  passes: [eurailGlobal, eurailOneCountry]
  reservations:
    en: EuroCity trains to Switzerland need a reservation; regional trains to Milan do not.
    ko: 스위스행 유로시티는 예약이 필요하고 밀라노행 지역 열차는 예약 없이 타요.
connections:
  - id: milan-stresa-train
    mode: train
    operatorId: trenord
    calls: {milan: 0, stresa: 70}
    fareEur: 9
    isPassCovered: true
    isApproximate: true
  - id: milan-geneva-train
    mode: train
    operatorId: trenitalia
    service: EuroCity
    calls: {milan: 0, stresa: 58, montreux: 192, lausanne: 212, geneva: 255}
    fareEur: 87
    isPassCovered: true
    reservationEur: 13
    isApproximate: true
  - id: stresa-bern-train
    mode: train
    operatorId: trenitalia
    service: EuroCity
    calls: {stresa: 0, bern: 140}
    fareEur: 65
    isPassCovered: true
    reservationEur: 13
    isApproximate: true
places:
  - id: isola-bella
    name: Isola Bella
    nameKo: 벨라섬
    kind: palace
    lat: 45.89538
    lng: 8.52708
    visitMinutes: 150
    description: {en: "A palace with ten terraces of garden", ko: "열 단의 정원을 얹은 궁전 섬"}
  - id: isola-dei-pescatori
    name: Isola dei Pescatori
    nameKo: 페스카토리섬
    kind: district
    lat: 45.90056
    lng: 8.52056
    visitMinutes: 90
    description: {en: "Narrow lanes and lake-fish lunches", ko: "생선 요리를 먹는 어부의 섬"}
  - id: villa-taranto
    name: Villa Taranto
    nameKo: 빌라 타란토
    kind: park
    lat: 45.925
    lng: 8.56
    visitMinutes: 120
    description: {en: "Tulips in spring, dahlias in autumn", ko: "봄엔 튤립, 가을엔 달리아"}
  - id: lake-orta
    name: Lake Orta
    nameKo: 오르타 호수
    kind: district
    lat: 45.7955
    lng: 8.3994
    visitMinutes: 240
    isExcursion: true
    description: {en: "A smaller lake with a convent island", ko: "수녀원 섬이 뜬 작은 호수"}
