id: erfurt
name: Erfurt
nameKo: 에르푸르트
localName: Erfurt
country: DE
area: central
lat: 50.9781
lng: 11.029
timezone: Europe/Berlin
rank: 350
nights: {min: 0, usual: 1, max: 2}
bestMonths: [5, 6, 9, 12]
suits: [solo, couple, family]
tastes: [history, food]
scene: cathedral
palette: dusk
description:
  en: People still live on its medieval Merchants' Bridge. Luther became a monk a few lanes away.
  ko: 집과 가게가 늘어선 중세 다리에 지금도 사람이 살아요. 루터가 수도사가 된 곳이기도 해요.
activities:
  - {en: Merchants' Bridge, ko: 크레머 다리}
  - {en: Cathedral steps, ko: 대성당 계단}
  - {en: Luther's monastery, ko: 루터의 수도원}
nearby:
  - {name: Weimar, nameKo: 바이마르, lat: 50.9795, lng: 11.3297, travelMinutes: 15}
  - {name: Eisenach, nameKo: 아이제나흐, lat: 50.9747, lng: 10.3194, travelMinutes: 30}
passInfo:
  mainStation: Erfurt Hbf
  passes: [eurailGlobal, germanRail]
  reservations:
    en: ICE and IC seat reservations are optional; regional trains take none.
    ko: ICE와 IC는 좌석 예약이 선택이고 지역 열차는 예약 없이 타요.
connections:
  - id: berlin-munich-train-via-erfurt
    mode: train
    operatorId: db
    service: ICE
    calls: {berlin: 0, leipzig: 74, erfurt: 118, bamberg: 165, nuremberg: 200, munich: 270}
    fareEur: 85
    isPassCovered: true
    isApproximate: true
  - id: dresden-frankfurt-train
    mode: train
    operatorId: db
    service: ICE
    calls: {dresden: 0, leipzig: 66, erfurt: 114, eisenach: 142, frankfurt: 258}
    fareEur: 61
    isPassCovered: true
    isApproximate: true
  - id: berlin-erfurt-train
    mode: train
    operatorId: db
    service: ICE
    calls: {berlin: 0, erfurt: 102}
    fareEur: 45
    isPassCovered: true
    isApproximate: true
  - id: erfurt-weimar-train
    mode: train
    operatorId: db
    service: RE
    calls: {erfurt: 0, weimar: 14}
    fareEur: 7
    isPassCovered: true
    isApproximate: true
places:
  - id: merchants-bridge
    name: Merchants' Bridge
    nameKo: 크레머 다리
    localName: Krämerbrücke
    kind: landmark
    lat: 50.9787
    lng: 11.0308
    visitMinutes: 45
    description: {en: "32 houses stand on the bridge", ko: "집 32채가 올라앉은 다리"}
  - id: erfurt-cathedral
    name: Erfurt Cathedral
    nameKo: 에르푸르트 대성당
    kind: church
    lat: 50.97587
    lng: 11.02341
    visitMinutes: 45
    description: {en: "Seventy steps up to Luther's ordination church", ko: "루터가 사제가 된 계단 위 성당"}
  - id: old-synagogue
    name: Old Synagogue
    nameKo: 구 시나고그
    kind: museum
    lat: 50.9786
    lng: 11.0293
    visitMinutes: 60
    closedOn: [mon]
    description: {en: "A medieval treasure hoard in the cellar", ko: "중세 보물이 전시된 옛 회당"}
  - id: petersberg-citadel
    name: Petersberg Citadel
    nameKo: 페터스베르크 요새
    kind: viewpoint
    lat: 50.9786
    lng: 11.0183
    visitMinutes: 45
    description: {en: "Baroque ramparts facing the cathedral", ko: "대성당을 마주 보는 성벽"}
  - id: gasthaus-feuerkugel
    name: Gasthaus Feuerkugel
    nameKo: 포이어쿠겔
    kind: restaurant
    lat: 50.97877
    lng: 11.02932
    visitMinutes: 75
    description: {en: "Thuringian roasts and dumplings", ko: "튀링겐식 구이와 경단"}
  - id: born-mustard-shop
    name: Born Mustard Shop
    nameKo: 보른 겨자 가게
    kind: store
    lat: 50.97863
    lng: 11.0325
    visitMinutes: 15
    closedOn: [sun]
    description: {en: "Local mustard, with a small museum", ko: "작은 박물관이 딸린 겨자 가게"}
