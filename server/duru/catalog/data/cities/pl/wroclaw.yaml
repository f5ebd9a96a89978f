id: wroclaw
name: Wrocław
nameKo: 브로츠와프
localName: Wrocław
aliases: [브로츨라프, Breslau]
country: PL
area: central
lat: 51.11
lng: 17.032
timezone: Europe/Warsaw
rank: 120
nights: {min: 1, usual: 2, max: 3}
bestMonths: [5, 6, 7, 8, 9, 12]
suits: [solo, couple, family, friends]
tastes: [history, nightlife, romance]
scene: old-town
palette: spring
description:
  en: Islands and bridges surround a brightly painted market square. Hundreds of bronze dwarfs hide in the streets.
  ko: 알록달록한 광장 주위로 섬과 다리가 이어져요. 골목마다 숨은 난쟁이 동상을 찾아보세요.
activities:
  - {en: Dwarf hunt, ko: 난쟁이 찾기}
  - {en: Market Square, ko: 르네크 광장}
  - {en: Cathedral Island, ko: 성당 섬}
nearby:
  - {name: Świdnica, nameKo: 시비드니차, lat: 50.8438, lng: 16.4886, travelMinutes: 65}
  - {name: Książ Castle, nameKo: 크시옹시성, lat: 50.8422, lng: 16.2919, travelMinutes: 90}
passInfo:
  mainStation: Wrocław Główny
  passes: [eurailGlobal, eurailOneCountry]
  reservations:
    en: EIP, EIC and IC trains need a seat reservation; Polregio trains do not.
    ko: EIP, EIC, IC는 좌석 예약이 필요하고 폴레지오 지역 열차는 예약 없이 타요.
places:
  - id: market-square
    name: Market Square
    nameKo: 르네크 광장
    kind: square
    lat: 51.10944
    lng: 17.03194
    visitMinutes: 45
    description: {en: "Bright gables, and dwarfs at your feet", ko: "색색의 건물과 발밑의 난쟁이"}
  - id: wroclaw-cathedral
    name: Wrocław Cathedral
    nameKo: 브로츠와프 대성당
    kind: church
    lat: 51.11417
    lng: 17.04658
    visitMinutes: 60
    description: {en: "A lamplighter still walks its island at dusk", ko: "해 질 녘 가스등을 켜는 성당 섬"}
  - id: old-town-hall
    name: Old Town Hall
    nameKo: 구시청사
    kind: landmark
    lat: 51.10961
    lng: 17.03182
    visitMinutes: 30
    description: {en: "Gothic carving and an astronomical clock", ko: "천문 시계가 달린 고딕 청사"}
  - id: centennial-hall
    name: Centennial Hall
    nameKo: 백주년 홀
    kind: landmark
    lat: 51.10694
    lng: 17.07722
    visitMinutes: 60
    description: {en: "A 1913 concrete dome and fountain shows", ko: "분수 쇼가 열리는 1913년 돔"}
  - id: raclawice-panorama
    name: Racławice Panorama
    nameKo: 라츠와비체 파노라마
    kind: gallery
    lat: 51.11014
    lng: 17.04458
    visitMinutes: 45
    bookAhead: true
    description: {en: "A battle painted 114 m round", ko: "둘레 114m의 전투 그림"}
  - id: st-elizabeths-church
    name: St Elizabeth's Church
    nameKo: 성 엘리자베트 성당
    kind: viewpoint
    lat: 51.11167
    lng: 17.03028
    visitMinutes: 40
    description: {en: "300 steps to look down on the square", ko: "광장이 내려다보이는 300계단 탑"}
  - id: university-of-wroclaw
    name: University of Wrocław
    nameKo: 브로츠와프 대학교
    kind: museum
    lat: 51.1138
    lng: 17.03353
    visitMinutes: 60
    description: {en: "The baroque Aula Leopoldina", ko: "천장화가 화려한 바로크 강당"}
  - id: tumski-bridge
    name: Tumski Bridge
    nameKo: 툼스키 다리
    kind: landmark
    lat: 51.1147
    lng: 17.0423
    visitMinutes: 10
    description: {en: "The iron gateway to Cathedral Island", ko: "성당 섬으로 들어가는 철교"}
  - id: hydropolis
    name: Hydropolis
    nameKo: 히드로폴리스
    kind: museum
    lat: 51.1038
    lng: 17.0574
    visitMinutes: 90
    description: {en: "All about water, in an old reservoir", ko: "옛 저수조에 꾸민 물 과학관"}
  - id: przedwojenna
    name: Przedwojenna
    nameKo: 프셰드보옌나
    kind: bar
    lat: 51.11109
    lng: 17.03042
    visitMinutes: 60
    description: {en: "Herring, tartare and vodka at low prices", ko: "저렴한 청어와 타르타르, 보드카"}
  - id: bar-mis
    name: Bar Miś
    nameKo: 바르 미시
    kind: restaurant
    lat: 51.11251
    lng: 17.03415
    visitMinutes: 30
    description: {en: "The students' milk bar", ko: "학생들이 줄 서는 대중식당"}
  - id: market-hall
    name: Market Hall
    nameKo: 할라 타르고바
    kind: market
    lat: 51.11246
    lng: 17.04028
    visitMinutes: 45
    closedOn: [sun]
    description: {en: "Flowers and sausage under concrete arches", ko: "콘크리트 아치 아래의 재래시장"}
  - id: salt-square
    name: Salt Square
    nameKo: 솔니 광장
    kind: market
    lat: 51.10941
    lng: 17.02936
    visitMinutes: 20
    description: {en: "Flower stalls that stay open all night", ko: "밤새 문을 여는 꽃 시장"}
