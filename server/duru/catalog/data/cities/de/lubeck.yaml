id: lubeck
name: Lübeck
nameKo: 뤼베크
localName: Lübeck
aliases: [뤼벡, Luebeck]
country: DE
area: central
lat: 53.8667
lng: 10.6847
timezone: Europe/Berlin
rank: 250
nights: {min: 0, usual: 1, max: 2}
bestMonths: [5, 6, 7, 8, 12]
suits: [solo, couple, family]
tastes: [history, food]
scene: old-town
palette: sunset
description:
  en: Seven brick spires rise over the island capital of the Hanseatic League. Marzipan is the thing to take home.
  ko: 한자 동맹의 중심이던 섬 도시에 벽돌 첨탑 일곱 개가 솟아 있어요. 선물은 마지팬이 좋아요.
activities:
  - {en: Holsten Gate, ko: 홀슈텐 문}
  - {en: Hansemuseum, ko: 한자 박물관}
  - {en: Marzipan, ko: 마지팬}
nearby:
  - {name: Travemünde, nameKo: 트라베뮌데, lat: 53.9608, lng: 10.8708, travelMinutes: 25}
  - {name: Hamburg, nameKo: 함부르크, lat: 53.5503, lng: 9.9937, travelMinutes: 45}
passInfo:
  mainStation: Lübeck Hbf
  passes: [eurailGlobal, germanRail]
  reservations:
    en: ICE and IC seat reservations are optional; regional trains take none.
    ko: ICE와 IC는 좌석 예약이 선택이고 지역 열차는 예약 없이 타요.
connections:
  - id: hamburg-lubeck-train
    mode: train
    operatorId: db
    service: RE 8
    calls: {hamburg: 0, lubeck: 44}
    fareEur: 17
    isPassCovered: true
    isApproximate: true
places:
  - id: holsten-gate
    name: Holsten Gate
    nameKo: 홀슈텐 문
    kind: landmark
    lat: 53.8662
    lng: 10.6797
    visitMinutes: 30
    description: {en: "Two fat towers, leaning together", ko: "서로 기운 두 탑의 성문"}
  - id: st-marys-church
    name: St Mary's Church
    nameKo: 성 마리엔 교회
    kind: church
    lat: 53.8677
    lng: 10.685
    visitMinutes: 30
    description: {en: "Bells lie where they fell in 1942", ko: "폭격에 떨어진 종이 그대로 있어요"}
  - id: european-hansemuseum
    name: European Hansemuseum
    nameKo: 유럽 한자 박물관
    kind: museum
    lat: 53.87411
    lng: 10.68961
    visitMinutes: 120
    description: {en: "Walk through the League's trading posts", ko: "한자 동맹의 교역소를 재현했어요"}
  - id: st-peters-church
    name: St Peter's Church
    nameKo: 성 페트리 교회
    kind: viewpoint
    lat: 53.8658
    lng: 10.6833
    visitMinutes: 30
    description: {en: "A lift to the view of the spires", ko: "엘리베이터로 오르는 전망탑"}
  - id: lubeck-town-hall
    name: Lübeck Town Hall
    nameKo: 뤼베크 시청
    kind: landmark
    lat: 53.867
    lng: 10.6855
    visitMinutes: 20
    description: {en: "Black glazed brick with wind holes", ko: "바람구멍이 뚫린 검은 벽돌 청사"}
  - id: schiffergesellschaft
    name: Schiffergesellschaft
    nameKo: 시퍼게젤샤프트
    kind: restaurant
    lat: 53.8711
    lng: 10.6882
    visitMinutes: 75
    description: {en: "Fish in the skippers' 1535 guildhall", ko: "선장 조합 회관의 생선 요리"}
  - id: ratskeller-zu-lubeck
    name: Ratskeller zu Lübeck
    nameKo: 라츠켈러
    kind: restaurant
    lat: 53.86696
    lng: 10.6854
    visitMinutes: 75
    description: {en: "Northern dishes under the town hall", ko: "시청 지하에서 먹는 북독일 요리"}
  - id: niederegger
    name: Niederegger
    nameKo: 니더레거
    kind: store
    lat: 53.8665
    lng: 10.686
    visitMinutes: 30
    description: {en: "Marzipan shop, café and small museum", ko: "마지팬 명가의 본점"}
