id: cortina-d-ampezzo
name: Cortina d'Ampezzo
nameKo: 코르티나담페초
localName: Cortina d'Ampezzo
aliases: [Dolomites, 돌로미티, 코르티나]
country: IT
area: alps
lat: 46.5372
lng: 12.138
timezone: Europe/Rome
rank: 81
nights: {min: 2, usual: 3, max: 5}
bestMonths: [1, 2, 6, 7, 8, 9]
suits: [couple, family, friends]
tastes: [nature]
scene: alpine-village
palette: sunrise
description:
  en: Pale Dolomite walls ring this Olympic resort. Tre Cime and turquoise lakes are day hikes from town.
  ko: 돌로미티 동쪽 여행의 거점이에요. 트레 치메와 에메랄드빛 호수로 하이킹을 떠나요.
activities:
  - {en: Tre Cime hike, ko: 트레 치메 트레킹}
  - {en: Lake Braies, ko: 브라이에스 호수}
  - {en: Lagazuoi cable car, ko: 라가주오이 케이블카}
nearby:
  - {name: Lake Misurina, nameKo: 미주리나 호수, lat: 46.5819, lng: 12.2539, travelMinutes: 35}
  - {name: Lake Braies, nameKo: 브라이에스 호수, lat: 46.6947, lng: 12.0853, travelMinutes: 90}
places:
  - id: tre-cime-di-lavaredo
    name: Tre Cime di Lavaredo
    nameKo: 트레 치메
    kind: nature
    lat: 46.6187
    lng: 12.3028
    visitMinutes: 330
    bookAhead: true
    isExcursion: true
    description: {en: "The loop around the three towers", ko: "세 봉우리를 한 바퀴 도는 길"}
  - id: lagazuoi
    name: Lagazuoi
    nameKo: 라가주오이
    kind: viewpoint
    lat: 46.51889
    lng: 12.00944
    visitMinutes: 240
    isExcursion: true
    description: {en: "Cable car from Falzarego to a high refuge", ko: "팔차레고 고개에서 오르는 산장"}
  - id: lake-sorapiss
    name: Lake Sorapiss
    nameKo: 소라피스 호수
    kind: nature
    lat: 46.5204
    lng: 12.2236
    visitMinutes: 330
    isExcursion: true
    description: {en: "Milky blue water after a two-hour hike", ko: "두 시간 걸어 만나는 우윳빛 호수"}
  - id: giau-pass
    name: Giau Pass
    nameKo: 파소 지아우
    kind: viewpoint
    lat: 46.48417
    lng: 12.05167
    visitMinutes: 60
    description: {en: "Meadows under a lone rock peak", ko: "초원 위 바위 봉우리의 고갯길"}
  - id: lake-misurina
    name: Lake Misurina
    nameKo: 미주리나 호수
    kind: nature
    lat: 46.58194
    lng: 12.25389
    visitMinutes: 60
    description: {en: "An easy lakeside stroll below the peaks", ko: "봉우리가 비치는 호숫가 산책"}
  - id: cinque-torri
    name: Cinque Torri
    nameKo: 친퀘 토리
    kind: nature
    lat: 46.5096
    lng: 12.0515
    visitMinutes: 180
    isExcursion: true
    description: {en: "Five rock towers and wartime trenches", ko: "다섯 바위 탑과 전쟁 참호"}
  - id: lake-braies
    name: Lake Braies
    nameKo: 브라이에스 호수
    localName: Lago di Braies / Pragser Wildsee
    kind: nature
    lat: 46.69361
    lng: 12.085
    visitMinutes: 240
    isExcursion: true
    description: {en: "Rowing boats on emerald water", ko: "에메랄드빛 호수의 나무배"}
  - id: basilica-of-cortina
    name: Basilica of Cortina
    nameKo: 코르티나 성당
    kind: church
    lat: 46.53744
    lng: 12.13653
    visitMinutes: 20
    description: {en: "The bell tower on Corso Italia", ko: "중심 거리에 솟은 하얀 종탑"}
  - id: monte-piana
    name: Monte Piana
    nameKo: 몬테 피아나
    kind: viewpoint
    lat: 46.61528
    lng: 12.23944
    visitMinutes: 240
    isExcursion: true
    description: {en: "Open-air war museum facing Tre Cime", ko: "트레 치메를 마주한 고원 전적지"}
  - id: tivoli
    name: Tivoli
    nameKo: 티볼리
    kind: restaurant
    lat: 46.5335
    lng: 12.12184
    visitMinutes: 120
    bookAhead: true
    description: {en: "Fine dining on the Falzarego road", ko: "고갯길 초입의 파인 다이닝"}
  - id: il-vizietto
    name: Il Vizietto
    kind: restaurant
    lat: 46.53875
    lng: 12.13433
    visitMinutes: 75
    description: {en: "Beetroot casunziei in the centre", ko: "비트를 넣은 만두 카순치에이"}
  - id: corso-italia
    name: Corso Italia
    nameKo: 이탈리아 거리
    kind: shoppingStreet
    lat: 46.5375
    lng: 12.1365
    visitMinutes: 45
    description: {en: "Ski wear and boutiques by the bell tower", ko: "종탑 옆 스키웨어와 부티크 거리"}
