id: potsdam
name: Potsdam
nameKo: 포츠담
localName: Potsdam
country: DE
area: central
lat: 52.3989
lng: 13.0657
timezone: Europe/Berlin
rank: 150
nights: {min: 0, usual: 1, max: 2}
bestMonths: [5, 6, 7, 8, 9]
suits: [solo, couple, family]
tastes: [history, art, romance]
scene: castle
palette: spring
description:
  en: Prussian kings filled this lake town with palaces. Sanssouci sits on top of its own vineyard terraces.
  ko: 프로이센 왕들이 호숫가에 궁전을 줄지어 세웠어요. 상수시 궁전은 계단식 포도밭 위에 있어요.
activities:
  - {en: Sanssouci, ko: 상수시 궁전}
  - {en: Cecilienhof, ko: 체칠리엔호프}
  - {en: Dutch Quarter, ko: 네덜란드 지구}
nearby:
  - {name: Berlin, nameKo: 베를린, lat: 52.52, lng: 13.405, travelMinutes: 30}
passInfo:
  mainStation: Potsdam Hbf
  passes: [eurailGlobal, germanRail]
  reservations:
    en: Regional trains serve the station and need no reservation.
    ko: 지역 열차가 다니는 역이라 예약 없이 타요.
  benefits:
    en: The pass covers the S-Bahn, but not the U-Bahn, trams or buses.
    ko: 패스로 S반은 탈 수 있고 U반과 트램, 버스는 탈 수 없어요.
connections:
  - id: berlin-potsdam-train
    mode: train
    operatorId: db
    service: RE 1
    calls: {berlin: 0, potsdam: 25}
    fareEur: 5
    isPassCovered: true
    isApproximate: true
places:
  - id: sanssouci-palace
    name: Sanssouci Palace
    nameKo: 상수시 궁전
    kind: palace
    lat: 52.40326
    lng: 13.03863
    visitMinutes: 150
    closedOn: [mon]
    bookAhead: true
    description: {en: "Frederick the Great's vineyard retreat", ko: "프리드리히 대왕의 포도밭 궁전"}
  - id: new-palace
    name: New Palace
    nameKo: 신궁전
    kind: palace
    lat: 52.4013
    lng: 13.01603
    visitMinutes: 90
    closedOn: [tue]
    description: {en: "A grotto hall of shells and gems", ko: "조개와 보석으로 꾸민 홀"}
  - id: cecilienhof
    name: Cecilienhof
    nameKo: 체칠리엔호프 궁전
    kind: palace
    lat: 52.41917
    lng: 13.07083
    visitMinutes: 45
    description: {en: "Site of the 1945 Potsdam Conference", ko: "1945년 포츠담 회담이 열린 곳"}
  - id: museum-barberini
    name: Museum Barberini
    nameKo: 바르베리니 미술관
    kind: gallery
    lat: 52.39517
    lng: 13.06228
    visitMinutes: 90
    closedOn: [tue]
    description: {en: "Dozens of Monets", ko: "모네 작품 수십 점"}
  - id: glienicke-bridge
    name: Glienicke Bridge
    nameKo: 글리니케 다리
    kind: landmark
    lat: 52.41333
    lng: 13.09028
    visitMinutes: 20
    description: {en: "Where Cold War spies were swapped", ko: "냉전 때 스파이를 교환하던 다리"}
  - id: la-leander
    name: La Leander
    nameKo: 라 레안더
    kind: cafe
    lat: 52.4037
    lng: 13.06013
    visitMinutes: 45
    description: {en: "A small café in the Dutch Quarter", ko: "네덜란드 지구의 작은 카페"}
  - id: dutch-quarter
    name: Dutch Quarter
    nameKo: 네덜란드 지구
    kind: shoppingStreet
    lat: 52.4028
    lng: 13.0611
    visitMinutes: 45
    description: {en: "Craft shops in red-brick gabled houses", ko: "붉은 벽돌집의 공예품 가게"}
