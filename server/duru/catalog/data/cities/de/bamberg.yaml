id: bamberg
name: Bamberg
nameKo: 밤베르크
localName: Bamberg
aliases: [밤베르그]
country: DE
area: central
lat: 49.8917
lng: 10.8868
timezone: Europe/Berlin
rank: 150
nights: {min: 0, usual: 1, max: 2}
bestMonths: [5, 6, 7, 9, 12]
suits: [solo, couple, friends]
tastes: [history, food, romance]
scene: canal
palette: golden
description:
  en: The frescoed town hall stands in the middle of the river. Its breweries are known for smoked beer.
  ko: 벽화로 덮인 옛 시청이 강 한가운데 떠 있어요. 훈제 향 나는 라우흐비어의 고향이에요.
activities:
  - {en: Old Town Hall, ko: 구시청사}
  - {en: Smoked beer, ko: 훈제 맥주}
  - {en: Little Venice, ko: 작은 베네치아}
nearby:
  - {name: Nuremberg, nameKo: 뉘른베르크, lat: 49.4539, lng: 11.0775, travelMinutes: 40}
  - {name: Bayreuth, nameKo: 바이로이트, lat: 49.9478, lng: 11.5789, travelMinutes: 75}
passInfo:
  mainStation: Bamberg
  passes: [eurailGlobal, germanRail]
  reservations:
    en: ICE and IC seat reservations are optional; regional trains take none.
    ko: ICE와 IC는 좌석 예약이 선택이고 지역 열차는 예약 없이 타요.
places:
  - id: old-town-hall
    name: Old Town Hall
    nameKo: 구시청사
    kind: landmark
    lat: 49.89157
    lng: 10.8869
    visitMinutes: 30
    description: {en: "A frescoed hall on its own island", ko: "강 한가운데 선 벽화 건물"}
  - id: bamberg-cathedral
    name: Bamberg Cathedral
    nameKo: 밤베르크 대성당
    kind: church
    lat: 49.8907
    lng: 10.88253
    visitMinutes: 45
    description: {en: "The Horseman and an emperor's tomb", ko: "밤베르크 기사상과 황제의 묘"}
  - id: new-residence
    name: New Residence
    nameKo: 신궁전
    kind: palace
    lat: 49.89167
    lng: 10.8825
    visitMinutes: 90
    description: {en: "Its rose garden overlooks the roofs", ko: "전망 좋은 장미 정원이 있는 궁전"}
  - id: little-venice
    name: Little Venice
    nameKo: 작은 베네치아
    localName: Klein Venedig
    kind: viewpoint
    lat: 49.89302
    lng: 10.8844
    visitMinutes: 20
    description: {en: "Fishermen's cottages on the Regnitz", ko: "강가에 늘어선 어부의 집"}
  - id: michaelsberg-abbey
    name: Michaelsberg Abbey
    nameKo: 미하엘스베르크 수도원
    kind: viewpoint
    lat: 49.89361
    lng: 10.87722
    visitMinutes: 45
    description: {en: "Terraces and vines above the town", ko: "포도밭 언덕 위의 수도원"}
  - id: schlenkerla
    name: Schlenkerla
    nameKo: 슐렌케를라
    kind: bar
    lat: 49.89167
    lng: 10.88472
    visitMinutes: 60
    description: {en: "Smoked beer tapped from oak", ko: "오크 통에서 따르는 훈제 맥주"}
  - id: klosterbrau
    name: Klosterbräu
    nameKo: 클로스터브로이
    kind: restaurant
    lat: 49.88925
    lng: 10.88717
    visitMinutes: 75
    description: {en: "The town's oldest brewery, from 1533", ko: "1533년에 시작한 양조장"}
  - id: gruner-markt
    name: Grüner Markt
    nameKo: 그뤼너 마르크트
    kind: market
    lat: 49.8938
    lng: 10.888
    visitMinutes: 30
    closedOn: [sun]
    description: {en: "Vegetable stalls by the Neptune fountain", ko: "넵튠 분수 곁의 채소 장터"}
