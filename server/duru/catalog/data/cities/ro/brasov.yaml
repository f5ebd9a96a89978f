id: brasov
name: Brașov
nameKo: 브라쇼브
localName: Brașov
aliases: [브라쇼프, 브란성, Bran Castle]
country: RO
area: eastern
lat: 45.6422
lng: 25.5889
timezone: Europe/Bucharest
rank: 150
nights: {min: 1, usual: 2, max: 4}
bestMonths: [5, 6, 7, 8, 9, 10]
suits: [solo, couple, family, friends]
tastes: [history, nature, villages]
scene: old-town
palette: autumn
description:
  en: Forested peaks press in on a Saxon square and its Black Church. Dracula's Bran Castle is under an hour away.
  ko: 숲 우거진 산 아래 검은 교회와 광장이 있어요. 드라큘라의 브란성까지 한 시간이 안 걸려요.
activities:
  - {en: Bran Castle, ko: 브란성}
  - {en: Black Church, ko: 검은 교회}
  - {en: Mount Tâmpa, ko: 틈파산}
nearby:
  - {name: Sinaia, nameKo: 시나이아, lat: 45.35, lng: 25.5481, travelMinutes: 60}
  - {name: Râșnov, nameKo: 르슈노브, lat: 45.5833, lng: 25.45, travelMinutes: 25}
passInfo:
  mainStation: Brașov
  passes: [eurailGlobal, eurailOneCountry]
  reservations:
    en: InterRegio, InterCity and night trains need a reservation; Regio trains do not.
    ko: IR, IC와 야간열차는 예약이 필요하고 레지오 열차는 예약 없이 타요.
places:
  - id: bran-castle
    name: Bran Castle
    nameKo: 브란성
    kind: castle
    lat: 45.515
    lng: 25.3671
    visitMinutes: 210
    isExcursion: true
    description: {en: "The crag-top castle sold as Dracula's", ko: "드라큘라 성으로 알려진 바위 위 성"}
  - id: black-church
    name: Black Church
    nameKo: 검은 교회
    kind: church
    lat: 45.64101
    lng: 25.58803
    visitMinutes: 40
    description: {en: "Gothic, and hung with Ottoman rugs", ko: "오스만 양탄자가 걸린 고딕 교회"}
  - id: council-square
    name: Council Square
    nameKo: 스파툴루이 광장
    kind: square
    lat: 45.642
    lng: 25.589
    visitMinutes: 30
    description: {en: "Café terraces round the old town hall", ko: "옛 시청을 둘러싼 노천카페"}
  - id: mount-tampa
    name: Mount Tâmpa
    nameKo: 틈파산
    kind: viewpoint
    lat: 45.63417
    lng: 25.59291
    visitMinutes: 90
    description: {en: "A cable car to the big white letters", ko: "케이블카로 오르는 도시 전망대"}
  - id: catherines-gate
    name: Catherine's Gate
    nameKo: 예카테리나 문
    kind: landmark
    lat: 45.6395
    lng: 25.5861
    visitMinutes: 10
    description: {en: "A fairy-tale gate from 1559", ko: "뾰족탑이 달린 1559년 성문"}
  - id: la-ceaun
    name: La Ceaun
    nameKo: 라 체아운
    kind: restaurant
    lat: 45.64325
    lng: 25.59137
    visitMinutes: 75
    description: {en: "Bean soup in bread, and papanași", ko: "빵에 담은 콩 수프와 파파나시"}
  - id: republicii-street
    name: Republicii Street
    nameKo: 레푸블리치 거리
    kind: shoppingStreet
    lat: 45.6431
    lng: 25.5921
    visitMinutes: 40
    description: {en: "The pastel pedestrian street", ko: "파스텔 빛 보행자 거리"}
