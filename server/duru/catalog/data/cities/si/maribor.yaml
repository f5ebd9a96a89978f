id: maribor
name: Maribor
nameKo: 마리보르
localName: Maribor
country: SI
area: central
lat: 46.5576
lng: 15.6455
timezone: Europe/Ljubljana
rank: 500
nights: {min: 0, usual: 1, max: 2}
bestMonths: [5, 6, 9, 10]
suits: [solo, couple]
tastes: [food, history]
scene: vineyard
palette: golden
description:
  en: A vine more than 400 years old still fruits by the Drava. Wine hills start at the edge of town.
  ko: 드라바강 변에서 400년 넘은 포도나무가 지금도 열매를 맺어요. 도시 끝은 바로 포도밭이에요.
activities:
  - {en: Old Vine, ko: 최고령 포도나무}
  - {en: Wine cellars, ko: 와인 셀러}
nearby:
  - {name: Ptuj, nameKo: 프투이, lat: 46.4201, lng: 15.8702, travelMinutes: 45}
  - {name: Graz, nameKo: 그라츠, lat: 47.0707, lng: 15.4382, travelMinutes: 60}
passInfo:
  mainStation: Maribor
  passes: [eurailGlobal, eurailOneCountry]
  reservations:
    en: ICS tilting trains need a reservation; other domestic trains do not.
    ko: ICS 고속 열차는 예약이 필요하고 나머지 국내선은 예약 없이 타요.
connections:
  - id: graz-ljubljana-train
    mode: train
    operatorId: oebb
    service: EC
    calls: {graz: 0, maribor: 60, ljubljana: 185}
    fareEur: 30
    isPassCovered: true
    isApproximate: true
  - id: vienna-zagreb-train
    mode: train
    operatorId: oebb
    service: EC
    calls: {vienna: 0, graz: 158, maribor: 220, zagreb: 393}
    fareEur: 45
    isPassCovered: true
    isApproximate: true
places:
  - id: old-vine-house
    name: Old Vine House
    nameKo: 최고령 포도나무
    kind: museum
    lat: 46.55674
    lng: 15.64423
    visitMinutes: 40
    description: {en: "Tastings behind the 400-year-old vine", ko: "400년 넘은 포도나무와 시음"}
  - id: maribor-castle
    name: Maribor Castle
    nameKo: 마리보르성
    kind: museum
    lat: 46.56077
    lng: 15.64865
    visitMinutes: 60
    closedOn: [mon]
    description: {en: "A rococo staircase and regional museum", ko: "로코코 계단이 있는 박물관"}
  - id: maribor-cathedral
    name: Maribor Cathedral
    nameKo: 마리보르 대성당
    kind: church
    lat: 46.55908
    lng: 15.64493
    visitMinutes: 30
    description: {en: "Climb to the fire watchman's room", ko: "화재 감시인의 방이 있는 종탑"}
  - id: water-tower
    name: Water Tower
    nameKo: 물의 탑
    kind: landmark
    lat: 46.55636
    lng: 15.64838
    visitMinutes: 15
    description: {en: "A five-sided bastion on the Drava", ko: "드라바강 변의 오각형 탑"}
  - id: gosposka-street
    name: Gosposka Street
    nameKo: 고스포스카 거리
    kind: shoppingStreet
    lat: 46.559
    lng: 15.6458
    visitMinutes: 30
    closedOn: [sun]
    description: {en: "The old town's shopping lane", ko: "구시가의 쇼핑 골목"}
