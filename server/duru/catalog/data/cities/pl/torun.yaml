id: torun
name: Toruń
nameKo: 토룬
localName: Toruń
country: PL
area: central
lat: 53.0103
lng: 18.6047
timezone: Europe/Warsaw
rank: 250
nights: {min: 0, usual: 1, max: 2}
bestMonths: [5, 6, 7, 8, 9]
suits: [solo, couple, family]
tastes: [history, food]
scene: river-city
palette: sunset
description:
  en: Copernicus was born in this red-brick town on the Vistula. It has baked gingerbread since the Middle Ages.
  ko: 코페르니쿠스가 태어난 붉은 벽돌의 도시예요. 중세부터 구워 온 진저브레드가 명물이에요.
activities:
  - {en: Copernicus House, ko: 코페르니쿠스 생가}
  - {en: Gingerbread class, ko: 진저브레드 만들기}
  - {en: Town hall tower, ko: 시청 탑}
nearby:
  - {name: Bydgoszcz, nameKo: 비드고슈치, lat: 53.1235, lng: 18.0076, travelMinutes: 45}
passInfo:
  mainStation: Toruń Główny
  passes: [eurailGlobal, eurailOneCountry]
  reservations:
    en: EIP, EIC and IC trains need a seat reservation; Polregio trains do not.
    ko: EIP, EIC, IC는 좌석 예약이 필요하고 폴레지오 지역 열차는 예약 없이 타요.
connections:
  - id: warsaw-torun-train
    mode: train
    operatorId: pkp-intercity
    service: IC
    calls: {warsaw: 0, torun: 155}
    fareEur: 15
    isPassCovered: true
    reservationEur: 1
    isApproximate: true
places:
  - id: old-town-hall
    name: Old Town Hall
    nameKo: 구시청사
    kind: museum
    lat: 53.0105
    lng: 18.6044
    visitMinutes: 60
    closedOn: [mon]
    description: {en: "A Gothic tower over the Copernicus statue", ko: "코페르니쿠스 동상 옆 전망탑"}
  - id: copernicus-house
    name: Copernicus House
    nameKo: 코페르니쿠스 생가
    kind: museum
    lat: 53.0093
    lng: 18.6039
    visitMinutes: 60
    closedOn: [mon]
    description: {en: "His family's merchant house", ko: "천문학자가 태어난 상인의 집"}
  - id: torun-cathedral
    name: Toruń Cathedral
    nameKo: 토룬 대성당
    kind: church
    lat: 53.00926
    lng: 18.60613
    visitMinutes: 30
    description: {en: "The font where he was baptised", ko: "코페르니쿠스가 세례받은 성당"}
  - id: leaning-tower
    name: Leaning Tower
    nameKo: 기울어진 탑
    kind: landmark
    lat: 53.00834
    lng: 18.6022
    visitMinutes: 10
    description: {en: "Try standing with your back against it", ko: "등을 대고 서 보는 사탑"}
  - id: teutonic-castle
    name: Teutonic Castle
    nameKo: 튜턴 기사단 성터
    kind: ruins
    lat: 53.00937
    lng: 18.61094
    visitMinutes: 45
    description: {en: "Torn down by townspeople in 1454", ko: "시민들이 무너뜨린 기사단의 성"}
  - id: manekin
    name: Manekin
    nameKo: 마네킨
    kind: restaurant
    lat: 53.01073
    lng: 18.60323
    visitMinutes: 50
    description: {en: "The pancake chain's home town branch", ko: "토룬에서 시작한 크레프 전문점"}
  - id: szeroka-street
    name: Szeroka Street
    nameKo: 셰로카 거리
    kind: shoppingStreet
    lat: 53.01057
    lng: 18.60715
    visitMinutes: 30
    description: {en: "Gingerbread shops on the main street", ko: "진저브레드 가게가 많은 중심가"}
