id: durham
name: Durham
nameKo: 더럼
localName: Durham
country: GB
area: western
lat: 54.776
lng: -1.5755
timezone: Europe/London
rank: 350
nights: {min: 0, usual: 1, max: 1}
bestMonths: [5, 6, 7, 8, 9]
suits: [solo, couple]
tastes: [history]
scene: cathedral
palette: dusk
description:
  en: A Norman cathedral and castle fill a loop of the Wear. The cloister played Hogwarts.
  ko: 강이 휘감은 언덕에 노르만 대성당과 성이 서 있어요. 회랑은 호그와트 촬영지예요.
activities:
  - {en: Cathedral, ko: 더럼 대성당}
  - {en: Riverbank walk, ko: 강변 산책}
  - {en: Beamish, ko: 비미시 박물관}
nearby:
  - {name: Beamish Museum, nameKo: 비미시 박물관, lat: 54.882, lng: -1.658, travelMinutes: 35}
  - {name: Newcastle, nameKo: 뉴캐슬, lat: 54.973, lng: -1.613, travelMinutes: 13}
passInfo:
  mainStation: Durham
  passes: [eurailGlobal, britRail]
  reservations:
    en: Daytime trains need no reservation; where seats can be reserved, it is free at a station.
    ko: 주간 열차는 예약 없이 타요. 지정석이 있는 열차는 역에서 무료로 예약할 수 있어요.
places:
  - id: durham-cathedral
    name: Durham Cathedral
    nameKo: 더럼 대성당
    kind: church
    lat: 54.77348
    lng: -1.57621
    visitMinutes: 75
    description: {en: "Giant carved pillars and Harry's cloister", ko: "거대한 기둥과 호그와트 회랑"}
  - id: durham-castle
    name: Durham Castle
    nameKo: 더럼성
    kind: castle
    lat: 54.7749
    lng: -1.57558
    visitMinutes: 60
    bookAhead: true
    description: {en: "A student college, shown by guides", ko: "학생 기숙사로 쓰는 성"}
  - id: framwellgate-bridge
    name: Framwellgate Bridge
    nameKo: 프램웰게이트 다리
    kind: viewpoint
    lat: 54.7761
    lng: -1.57797
    visitMinutes: 20
    description: {en: "Castle and cathedral above the weir", ko: "성과 성당이 함께 보이는 다리"}
  - id: palace-green
    name: Palace Green
    nameKo: 팰리스 그린
    kind: square
    lat: 54.77444
    lng: -1.57583
    visitMinutes: 20
    description: {en: "The lawn between castle and cathedral", ko: "성과 대성당 사이의 잔디밭"}
  - id: elvet-bridge
    name: Elvet Bridge
    nameKo: 엘벳 다리
    kind: landmark
    lat: 54.7759
    lng: -1.57335
    visitMinutes: 15
    description: {en: "Rowing boats for hire below the arches", ko: "보트를 빌리는 중세 돌다리"}
  - id: isla
    name: Isla
    kind: restaurant
    lat: 54.77782
    lng: -1.58241
    visitMinutes: 75
    description: {en: "Brunch, then British plates to share", ko: "브런치와 나눠 먹는 영국 요리"}
  - id: durham-market-hall
    name: Durham Market Hall
    nameKo: 더럼 실내 시장
    kind: market
    lat: 54.77733
    lng: -1.57622
    visitMinutes: 30
    closedOn: [sun]
    description: {en: "Independent stalls in a Victorian hall", ko: "빅토리아 시대 건물의 실내 시장"}
