id: zermatt
name: Zermatt
nameKo: 체르마트
localName: Zermatt
aliases: [쩨르마트, 마테호른, Matterhorn]
country: CH
area: alps
lat: 46.0207
lng: 7.7491
timezone: Europe/Zurich
rank: 25
nights: {min: 1, usual: 2, max: 4}
bestMonths: [1, 2, 3, 6, 7, 8, 9]
suits: [solo, couple, family, friends]
tastes: [nature, villages, romance]
scene: alpine-village
palette: sunrise
description:
  en: A car-free village at the foot of the Matterhorn. Wake early to see the peak turn gold.
  ko: 마터호른 아래 자동차가 다니지 않는 마을이에요. 일찍 일어나면 황금빛 봉우리를 볼 수 있어요.
activities:
  - {en: Gornergrat, ko: 고르너그라트}
  - {en: Matterhorn sunrise, ko: 황금 마터호른}
  - {en: Five Lakes Walk, ko: "5대 호수 하이킹"}
nearby:
  - {name: Saas-Fee, nameKo: 사스페, lat: 46.108, lng: 7.9274, travelMinutes: 100}
  - {name: Brig, nameKo: 브리크, lat: 46.3167, lng: 7.9833, travelMinutes: 85}
passInfo:
  mainStation: Zermatt
  passes: [eurailGlobal, swissTravel]
  reservations:
    en: The Glacier Express needs a paid reservation; regional trains on the same line do not.
    ko: 빙하 특급은 유료 예약이 필요하고 같은 노선의 일반 열차는 예약 없이 타요.
  benefits:
    en: The Swiss Travel Pass halves the Gornergrat fare.
    ko: 스위스 트래블 패스가 있으면 고르너그라트 열차가 반값이에요.
places:
  - id: gornergrat
    name: Gornergrat
    nameKo: 고르너그라트
    kind: ride
    lat: 45.98338
    lng: 7.785
    visitMinutes: 240
    isExcursion: true
    description: {en: "Sit on the right for the Matterhorn", ko: "오른쪽 창가에서 마터호른이 보여요"}
  - id: matterhorn-glacier-paradise
    name: Matterhorn Glacier Paradise
    nameKo: 마터호른 글레이셔 파라다이스
    kind: ride
    lat: 45.93833
    lng: 7.72972
    visitMinutes: 240
    isExcursion: true
    description: {en: "Cable cars to snow at 3,883 m", ko: "케이블카로 오르는 해발 3,883m"}
  - id: sunnegga
    name: Sunnegga
    nameKo: 수네가
    kind: viewpoint
    lat: 46.01704
    lng: 7.77027
    visitMinutes: 120
    description: {en: "A quick funicular to a lake and marmots", ko: "푸니쿨라로 금방 닿는 호수 전망대"}
  - id: riffelsee
    name: Riffelsee
    nameKo: 리펠 호수
    kind: nature
    lat: 45.98333
    lng: 7.76222
    visitMinutes: 60
    description: {en: "The peak's reflection on still mornings", ko: "바람 없는 아침, 물에 비친 마터호른"}
  - id: stellisee
    name: Stellisee
    nameKo: 슈텔리 호수
    kind: nature
    lat: 46.0134
    lng: 7.8004
    visitMinutes: 150
    description: {en: "First stop on the summer Five Lakes Walk", ko: "5대 호수 하이킹의 첫 호수"}
  - id: kirchbrucke
    name: Kirchbrücke
    nameKo: 키르히 다리
    kind: viewpoint
    lat: 46.0183
    lng: 7.7469
    visitMinutes: 30
    description: {en: "Where everyone waits for the golden sunrise", ko: "황금 마터호른을 기다리는 다리"}
  - id: matterhorn-museum
    name: Matterhorn Museum
    nameKo: 마터호른 박물관
    kind: museum
    lat: 46.01972
    lng: 7.74611
    visitMinutes: 60
    description: {en: "The rope that broke on the first ascent", ko: "첫 등정 때 끊어진 밧줄이 있어요"}
  - id: hinterdorf
    name: Hinterdorf
    nameKo: 힌터도르프
    kind: district
    lat: 46.02091
    lng: 7.74809
    visitMinutes: 30
    description: {en: "Blackened barns on stone stilts", ko: "돌 받침 위의 옛 목조 창고 골목"}
  - id: gorner-gorge
    name: Gorner Gorge
    nameKo: 고르너 협곡
    kind: nature
    lat: 46.00918
    lng: 7.73976
    visitMinutes: 75
    description: {en: "Wooden walkways over meltwater, in summer", ko: "빙하 물 위를 걷는 여름 협곡 길"}
  - id: schwarzsee
    name: Schwarzsee
    nameKo: 슈바르츠 호수
    kind: nature
    lat: 45.99083
    lng: 7.70694
    visitMinutes: 120
    description: {en: "A chapel and tarn right under the peak", ko: "봉우리 바로 아래의 호수와 예배당"}
  - id: rothorn
    name: Rothorn
    nameKo: 로트호른
    kind: viewpoint
    lat: 46.02194
    lng: 7.7975
    visitMinutes: 180
    isExcursion: true
    description: {en: "The Matterhorn at its most shapely", ko: "마터호른 자태가 가장 고운 전망대"}
  - id: whymper-stube
    name: Whymper-Stube
    nameKo: 윔퍼 슈투베
    kind: restaurant
    lat: 46.02033
    lng: 7.74623
    visitMinutes: 75
    bookAhead: true
    description: {en: "Fondue and raclette in a snug room", ko: "아늑한 방에서 먹는 퐁뒤와 라클레트"}
  - id: du-pont
    name: Du Pont
    nameKo: 뒤 퐁
    kind: restaurant
    lat: 46.01912
    lng: 7.74575
    visitMinutes: 75
    description: {en: "Rösti at the village's oldest restaurant", ko: "마을에서 가장 오래된 식당의 뢰스티"}
  - id: chez-vrony
    name: Chez Vrony
    nameKo: 셰 브로니
    kind: restaurant
    lat: 46.01176
    lng: 7.76751
    visitMinutes: 90
    bookAhead: true
    description: {en: "A mountain lunch facing the Matterhorn", ko: "마터호른을 마주한 산장 점심"}
  - id: schaferstube
    name: Schäferstube
    nameKo: 셰퍼슈투베
    kind: restaurant
    lat: 46.01842
    lng: 7.74871
    visitMinutes: 90
    description: {en: "Lamb from the owners' own flock", ko: "직접 기른 양으로 만든 요리"}
  - id: bahnhofstrasse
    name: Bahnhofstrasse
    nameKo: 반호프 거리
    kind: shoppingStreet
    lat: 46.02259
    lng: 7.74743
    visitMinutes: 45
    description: {en: "Outdoor gear, watches and chocolate", ko: "등산 장비와 시계, 초콜릿 거리"}
