id: lindau
name: Lindau
nameKo: 린다우
localName: Lindau
country: DE
area: alps
lat: 47.546
lng: 9.6844
timezone: Europe/Berlin
rank: 250
nights: {min: 0, usual: 1, max: 2}
bestMonths: [5, 6, 7, 8, 9]
suits: [couple, family]
tastes: [romance, nature, villages]
scene: harbour
palette: sunset
description:
  en: A stone lion and a lighthouse guard this island town on Lake Constance. The Alps fill the far shore.
  ko: 보덴 호수의 섬마을을 사자상과 등대가 지켜요. 호수 건너편으로 알프스가 펼쳐져요.
activities:
  - {en: Harbour, ko: 린다우 항구}
  - {en: Lake cruise, ko: 보덴 호수 유람선}
nearby:
  - {name: Bregenz, nameKo: 브레겐츠, lat: 47.5031, lng: 9.7471, travelMinutes: 12}
  - {name: Friedrichshafen, nameKo: 프리드리히스하펜, lat: 47.6569, lng: 9.4755, travelMinutes: 25}
passInfo:
  mainStation: Lindau-Insel
  passes: [eurailGlobal, germanRail]
  reservations:
    en: ICE and IC seat reservations are optional; regional trains take none.
    ko: ICE와 IC는 좌석 예약이 선택이고 지역 열차는 예약 없이 타요.
places:
  - id: lindau-lighthouse
    name: Lindau Lighthouse
    nameKo: 린다우 등대
    kind: viewpoint
    lat: 47.54292
    lng: 9.68358
    visitMinutes: 30
    description: {en: "Climb it to face the stone lion", ko: "사자상과 마주 선 항구의 등대"}
  - id: lindau-island
    name: Lindau Island
    nameKo: 린다우섬 구시가
    kind: district
    lat: 47.5456
    lng: 9.68278
    visitMinutes: 90
    description: {en: "Painted houses and a frescoed town hall", ko: "벽화 시청이 있는 섬 골목"}
  - id: lake-constance
    name: Lake Constance
    nameKo: 보덴 호수
    kind: ride
    lat: 47.5344
    lng: 9.7185
    visitMinutes: 90
    description: {en: "Boats link three countries from the harbour", ko: "세 나라를 잇는 호수 유람선"}
  - id: pfander
    name: Pfänder
    nameKo: 펜더산
    kind: viewpoint
    lat: 47.5078
    lng: 9.78
    visitMinutes: 180
    isExcursion: true
    description: {en: "Cross to Bregenz for the cable car", ko: "배와 케이블카로 가는 호수 전망대"}
  - id: maximilianstrasse
    name: Maximilianstraße
    nameKo: 막시밀리안 거리
    kind: shoppingStreet
    lat: 47.5463
    lng: 9.684
    visitMinutes: 40
    description: {en: "The island's arcaded main street", ko: "섬 한가운데의 상점 거리"}
  - id: seepromenade
    name: Seepromenade
    nameKo: 호반 산책로
    kind: foodStreet
    lat: 47.544
    lng: 9.683
    visitMinutes: 60
    description: {en: "Terraces facing the lion and the lighthouse", ko: "사자상과 등대가 보이는 테라스"}
