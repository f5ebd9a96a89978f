id: weimar
name: Weimar
nameKo: 바이마르
localName: Weimar
country: DE
area: central
lat: 50.9795
lng: 11.3297
timezone: Europe/Berlin
rank: 250
nights: {min: 0, usual: 1, max: 2}
bestMonths: [5, 6, 9, 10]
suits: [solo, couple]
tastes: [art, history]
scene: old-town
palette: spring
description:
  en: Goethe and Schiller lived a few streets apart. The Bauhaus was founded in the same small town.
  ko: 괴테와 실러가 이웃해 살던 문학의 도시예요. 바우하우스도 이 작은 도시에서 시작됐어요.
activities:
  - {en: Goethe's House, ko: 괴테 하우스}
  - {en: Rococo library, ko: 안나 아말리아 도서관}
  - {en: Bauhaus Museum, ko: 바우하우스 박물관}
nearby:
  - {name: Erfurt, nameKo: 에르푸르트, lat: 50.9781, lng: 11.029, travelMinutes: 15}
passInfo:
  mainStation: Weimar
  passes: [eurailGlobal, germanRail]
  reservations:
    en: ICE and IC seat reservations are optional; regional trains take none.
    ko: ICE와 IC는 좌석 예약이 선택이고 지역 열차는 예약 없이 타요.
connections:
  - id: leipzig-weimar-train
    mode: train
    operatorId: db
    service: RE
    calls: {leipzig: 0, weimar: 75}
    fareEur: 22
    isPassCovered: true
    isApproximate: true
places:
  - id: goethes-house
    name: Goethe's House
    nameKo: 괴테 하우스
    kind: museum
    lat: 50.9776
    lng: 11.3287
    visitMinutes: 90
    closedOn: [mon]
    description: {en: "His home for nearly fifty years", ko: "괴테가 50년 가까이 산 집"}
  - id: duchess-anna-amalia-library
    name: Duchess Anna Amalia Library
    nameKo: 안나 아말리아 도서관
    kind: landmark
    lat: 50.97861
    lng: 11.33222
    visitMinutes: 45
    closedOn: [mon]
    bookAhead: true
    description: {en: "An oval rococo hall, restored after fire", ko: "화재를 딛고 되살린 로코코 서가"}
  - id: bauhaus-museum
    name: Bauhaus Museum
    nameKo: 바우하우스 박물관
    kind: museum
    lat: 50.98
    lng: 11.32611
    visitMinutes: 90
    closedOn: [tue]
    description: {en: "The school's earliest designs", ko: "바우하우스 초기 디자인"}
  - id: park-on-the-ilm
    name: Park on the Ilm
    nameKo: 일름 공원
    kind: park
    lat: 50.9747
    lng: 11.3344
    visitMinutes: 60
    description: {en: "Meadows around Goethe's garden house", ko: "괴테의 정원 별장이 있는 공원"}
  - id: buchenwald-memorial
    name: Buchenwald Memorial
    nameKo: 부헨발트 수용소 추모관
    kind: museum
    lat: 51.0212
    lng: 11.249
    visitMinutes: 210
    closedOn: [mon]
    isExcursion: true
    description: {en: "The concentration camp above the town", ko: "도시 뒷산의 강제 수용소 터"}
  - id: zum-schwarzen-baren
    name: Zum Schwarzen Bären
    nameKo: 춤 슈바르첸 베렌
    kind: restaurant
    lat: 50.97922
    lng: 11.32969
    visitMinutes: 75
    description: {en: "Thuringian dumplings at the oldest inn", ko: "가장 오래된 여관의 감자 경단"}
  - id: schillerstrasse
    name: Schillerstraße
    nameKo: 실러 거리
    kind: shoppingStreet
    lat: 50.979
    lng: 11.3278
    visitMinutes: 30
    closedOn: [sun]
    description: {en: "Bookshops past Schiller's house", ko: "실러의 집을 지나는 상점가"}
