id: plitvice-lakes
name: Plitvice Lakes
nameKo: 플리트비체
localName: Plitvička jezera
aliases: [플리트비체 국립공원, 플리트비체 호수]
country: HR
area: central
lat: 44.8804
lng: 15.616
timezone: Europe/Zagreb
rank: 61
nights: {min: 0, usual: 1, max: 2}
bestMonths: [5, 6, 9, 10]
suits: [solo, couple, family, friends]
tastes: [nature]
scene: forest
palette: spring
description:
  en: Sixteen turquoise lakes spill into one another through the forest. Boardwalks run right over the water.
  ko: 숲속 열여섯 개 호수가 폭포로 이어져요. 물 위에 놓인 나무 길을 따라 걸어요.
activities:
  - {en: Great Waterfall, ko: 벨리키 폭포}
  - {en: Boardwalk trails, ko: 호수 트레킹}
  - {en: Lake boat, ko: 코자크 호수 보트}
nearby:
  - {name: Rastoke, nameKo: 라스토케, lat: 45.1211, lng: 15.5872, travelMinutes: 35}
places:
  - id: great-waterfall
    name: Great Waterfall
    nameKo: 벨리키 폭포
    localName: Veliki slap
    kind: nature
    lat: 44.90237
    lng: 15.60889
    visitMinutes: 45
    description: {en: "Croatia's tallest, at 78 m, near Entrance 1", ko: "1번 입구 근처의 78m 폭포"}
  - id: lower-lakes
    name: Lower Lakes
    nameKo: 하부 호수
    kind: nature
    lat: 44.8985
    lng: 15.6105
    visitMinutes: 120
    description: {en: "Boardwalks through a limestone canyon", ko: "석회암 협곡 사이 나무 길"}
  - id: upper-lakes
    name: Upper Lakes
    nameKo: 상부 호수
    kind: nature
    lat: 44.872
    lng: 15.601
    visitMinutes: 180
    description: {en: "Forest pools linked by curtains of water", ko: "숲속 호수와 커튼 같은 폭포"}
  - id: lake-kozjak
    name: Lake Kozjak
    nameKo: 코자크 호수
    localName: Jezero Kozjak
    kind: ride
    lat: 44.88045
    lng: 15.61604
    visitMinutes: 30
    description: {en: "The electric boat is included in the ticket", ko: "입장권으로 타는 전기 보트"}
  - id: veliki-prstavac
    name: Veliki Prštavac
    nameKo: 벨리키 프르슈타바츠 폭포
    kind: nature
    lat: 44.8745
    lng: 15.6045
    visitMinutes: 20
    description: {en: "A wide, mossy fall that sprays the path", ko: "이끼 절벽에서 흩날리는 폭포"}
  - id: barac-caves
    name: Barać Caves
    nameKo: 바라치 동굴
    kind: nature
    lat: 44.98628
    lng: 15.729
    visitMinutes: 120
    isExcursion: true
    description: {en: "A guided hour among stalactites", ko: "가이드와 걷는 종유석 동굴"}
  - id: dreznik-castle
    name: Drežnik Castle
    nameKo: 드레주니크 성터
    kind: ruins
    lat: 44.94317
    lng: 15.66901
    visitMinutes: 40
    description: {en: "A restored tower above the Korana canyon", ko: "코라나 협곡 위의 옛 망루"}
  - id: zeljava-air-base
    name: Željava Air Base
    nameKo: 젤랴바 공군 기지
    kind: ruins
    lat: 44.83639
    lng: 15.75806
    visitMinutes: 90
    isExcursion: true
    description: {en: "An abandoned Cold War plane and runways", ko: "버려진 냉전 시대 비행기와 활주로"}
  - id: licka-kuca
    name: Lička Kuća
    nameKo: 리치카 쿠차
    kind: restaurant
    lat: 44.9058
    lng: 15.6128
    visitMinutes: 75
    description: {en: "Lamb and trout opposite Entrance 1", ko: "1번 입구 맞은편의 양고기와 송어"}
