id: marburg
name: Marburg
nameKo: 마르부르크
localName: Marburg
country: DE
area: central
lat: 50.809
lng: 8.7707
timezone: Europe/Berlin
rank: 500
nights: {min: 0, usual: 1, max: 1}
bestMonths: [5, 6, 9, 10]
suits: [solo, couple]
tastes: [history, villages]
scene: hill-town
palette: spring
description:
  en: Stairways climb through the town where the Brothers Grimm studied. Fairy-tale figures mark the way to the castle.
  ko: 그림 형제가 공부한 언덕 위 대학 도시예요. 동화 속 조형물을 따라 계단을 오르면 성이 나와요.
activities:
  - {en: Landgrave's Castle, ko: 방백의 성}
  - {en: Grimm trail, ko: 그림 동화 길}
nearby:
  - {name: Frankfurt, nameKo: 프랑크푸르트, lat: 50.1109, lng: 8.6821, travelMinutes: 60}
passInfo:
  mainStation: Marburg (Lahn)
  passes: [eurailGlobal, germanRail]
  reservations:
    en: ICE and IC seat reservations are optional; regional trains take none.
    ko: ICE와 IC는 좌석 예약이 선택이고 지역 열차는 예약 없이 타요.
connections:
  - id: frankfurt-marburg-train
    mode: train
    operatorId: db
    service: RE
    calls: {frankfurt: 0, marburg: 58}
    fareEur: 20
    isPassCovered: true
    isApproximate: true
places:
  - id: landgraves-castle
    name: Landgrave's Castle
    nameKo: 방백의 성
    kind: castle
    lat: 50.81019
    lng: 8.767
    visitMinutes: 90
    description: {en: "Luther and Zwingli argued here in 1529", ko: "루터와 츠빙글리가 논쟁한 성"}
  - id: st-elizabeths-church
    name: St Elizabeth's Church
    nameKo: 엘리자베트 교회
    kind: church
    lat: 50.815
    lng: 8.76972
    visitMinutes: 40
    description: {en: "Early Gothic, with a golden shrine", ko: "황금 성유물함이 있는 고딕 교회"}
  - id: st-marys-church
    name: St Mary's Church
    nameKo: 성 마리엔 교회
    localName: Pfarrkirche St. Marien
    kind: viewpoint
    lat: 50.80897
    lng: 8.76776
    visitMinutes: 20
    description: {en: "A twisted spire and a terrace view", ko: "비틀린 첨탑과 전망 테라스"}
  - id: house-of-romanticism
    name: House of Romanticism
    nameKo: 낭만주의의 집
    localName: Haus der Romantik
    kind: museum
    lat: 50.80938
    lng: 8.77015
    visitMinutes: 40
    closedOn: [mon]
    description: {en: "The Grimms' circle of friends", ko: "그림 형제와 친구들의 이야기"}
  - id: barfusserstrasse
    name: Barfüßerstraße
    nameKo: 바르퓌서 거리
    kind: shoppingStreet
    lat: 50.8083
    lng: 8.7685
    visitMinutes: 30
    closedOn: [sun]
    description: {en: "Bookshops in the upper town", ko: "언덕 마을의 서점 골목"}
