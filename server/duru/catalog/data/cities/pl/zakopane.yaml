id: zakopane
name: Zakopane
nameKo: 자코파네
localName: Zakopane
country: PL
area: central
lat: 49.2969
lng: 19.9506
timezone: Europe/Warsaw
rank: 150
nights: {min: 0, usual: 2, max: 4}
bestMonths: [1, 2, 6, 7, 8, 9]
suits: [solo, couple, family, friends]
tastes: [nature, villages]
scene: alpine-village
palette: autumn
description:
  en: Carved timber villas sit at the foot of the Tatras. Hike to Morskie Oko and eat grilled smoked cheese.
  ko: 타트라산맥 아래 목조 별장이 모인 휴양지예요. 바다의 눈 호수까지 걷고 훈제 치즈를 먹어요.
activities:
  - {en: Morskie Oko, ko: 모르스키에 오코}
  - {en: Kasprowy Wierch, ko: 카스프로비 케이블카}
  - {en: Thermal pools, ko: 온천}
nearby:
  - {name: Chochołów, nameKo: 호호워프, lat: 49.3675, lng: 19.8186, travelMinutes: 30}
passInfo:
  mainStation: Zakopane
  passes: [eurailGlobal, eurailOneCountry]
  reservations:
    en: EIP, EIC and IC trains need a seat reservation; Polregio trains do not.
    ko: EIP, EIC, IC는 좌석 예약이 필요하고 폴레지오 지역 열차는 예약 없이 타요.
connections:
  - id: krakow-zakopane-train
    mode: train
    operatorId: pkp-intercity
    service: IC
    calls: {krakow: 0, zakopane: 140}
    fareEur: 9
    isPassCovered: true
    reservationEur: 1
    isApproximate: true
  - id: krakow-zakopane-bus
    mode: bus
    operatorId: flixbus
    calls: {krakow: 0, zakopane: 125}
    fareEur: 7
    isApproximate: true
places:
  - id: morskie-oko
    name: Morskie Oko
    nameKo: 모르스키에 오코
    kind: nature
    lat: 49.19722
    lng: 20.07083
    visitMinutes: 330
    isExcursion: true
    description: {en: "A 9 km walk to the 'Eye of the Sea'", ko: "9km를 걸어 만나는 바다의 눈"}
  - id: kasprowy-wierch
    name: Kasprowy Wierch
    nameKo: 카스프로비 비에르흐
    kind: ride
    lat: 49.23167
    lng: 19.98167
    visitMinutes: 180
    bookAhead: true
    isExcursion: true
    description: {en: "A cable car to the Slovak border ridge", ko: "국경 능선까지 오르는 케이블카"}
  - id: gubalowka
    name: Gubałówka
    nameKo: 구바우프카
    kind: viewpoint
    lat: 49.3075
    lng: 19.93583
    visitMinutes: 90
    description: {en: "A funicular to the full Tatra skyline", ko: "타트라산맥이 펼쳐지는 언덕"}
  - id: villa-koliba
    name: Villa Koliba
    nameKo: 빌라 콜리바
    kind: museum
    lat: 49.2943
    lng: 19.9429
    visitMinutes: 45
    closedOn: [mon]
    description: {en: "The first house in Zakopane Style", ko: "자코파네 양식의 첫 목조 저택"}
  - id: gazdowo-kuznia
    name: Gazdowo Kuźnia
    nameKo: 가즈도보 쿠지니아
    kind: restaurant
    lat: 49.29679
    lng: 19.94872
    visitMinutes: 75
    description: {en: "Highland lamb and sauerkraut soup", ko: "산골식 양고기와 양배추 수프"}
  - id: krupowki
    name: Krupówki
    nameKo: 크루푸프키 거리
    kind: shoppingStreet
    lat: 49.2945
    lng: 19.953
    visitMinutes: 60
    description: {en: "Smoked cheese and sheepskin stalls", ko: "훈제 치즈와 양털 제품 거리"}
