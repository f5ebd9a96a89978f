id: engelberg
name: Engelberg
nameKo: 엥겔베르크
localName: Engelberg
aliases: [티틀리스, Titlis, 엥겔베르그]
country: CH
area: alps
lat: 46.8211
lng: 8.4013
timezone: Europe/Zurich
rank: 150
nights: {min: 0, usual: 1, max: 3}
bestMonths: [1, 2, 3, 7, 8, 9]
suits: [solo, couple, family, friends]
tastes: [nature]
scene: alpine-village
palette: noon
description:
  en: A revolving cable car rises from this abbey village to Titlis. There is snow on top even in August.
  ko: 수도원 마을에서 회전 케이블카로 티틀리스에 올라요. 한여름에도 정상에서 눈을 밟아요.
activities:
  - {en: Titlis, ko: 티틀리스}
  - {en: Trübsee, ko: 트륍 호수}
nearby:
  - {name: Lucerne, nameKo: 루체른, lat: 47.0505, lng: 8.3064, travelMinutes: 45}
passInfo:
  mainStation: Engelberg
  passes: [eurailGlobal, swissTravel]
  reservations:
    en: Swiss domestic trains need no reservation.
    ko: 스위스 국내선은 예약 없이 타요.
  benefits:
    en: The Swiss Travel Pass halves the Titlis fare.
    ko: 스위스 트래블 패스가 있으면 티틀리스 케이블카가 반값이에요.
connections:
  - id: lucerne-engelberg-train
    mode: train
    operatorId: zentralbahn
    service: Luzern-Engelberg Express
    calls: {lucerne: 0, engelberg: 43}
    fareEur: 20
    isPassCovered: true
    isApproximate: true
places:
  - id: titlis
    name: Titlis
    nameKo: 티틀리스
    kind: ride
    lat: 46.77194
    lng: 8.43778
    visitMinutes: 240
    isExcursion: true
    description: {en: "Glacier cave and cliff walk at 3,020 m", ko: "빙하 동굴과 절벽 구름다리"}
  - id: trubsee
    name: Trübsee
    nameKo: 트륍 호수
    kind: nature
    lat: 46.79389
    lng: 8.39083
    visitMinutes: 90
    description: {en: "Rowing boats at the middle station", ko: "중간 역에 있는 산정 호수"}
  - id: engelberg-abbey
    name: Engelberg Abbey
    nameKo: 엥겔베르크 수도원
    kind: church
    lat: 46.82056
    lng: 8.40972
    visitMinutes: 45
    description: {en: "Benedictines since 1120, and a huge organ", ko: "1120년에 세운 베네딕도회 수도원"}
  - id: valley-museum
    name: Valley Museum
    nameKo: 계곡 박물관
    localName: Tal Museum
    kind: museum
    lat: 46.82144
    lng: 8.40754
    visitMinutes: 40
    description: {en: "Farm life in a 1786 house", ko: "1786년 농가에서 보는 산골 생활"}
  - id: fluhmatt
    name: Flühmatt
    nameKo: 플뤼마트
    kind: restaurant
    lat: 46.82631
    lng: 8.40598
    visitMinutes: 75
    description: {en: "Alpine macaroni at a mountain farm", ko: "산장에서 먹는 알프스 마카로니"}
