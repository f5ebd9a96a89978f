id: tirano
name: Tirano
nameKo: 티라노
localName: Tirano
country: IT
area: alps
lat: 46.216
lng: 10.169
timezone: Europe/Rome
rank: 350
nights: {min: 0, usual: 1, max: 2}
bestMonths: [5, 6, 7, 8, 9]
suits: [solo, couple, family]
tastes: [nature, food]
scene: vineyard
palette: sunrise
description:
  en: The red Bernina train rolls through the street on its way to the glaciers. Terraced vineyards rise behind.
  ko: 빨간 베르니나 열차가 출발하는 국경 마을이에요. 메밀 파스타 피초케리를 먹고 떠나요.
activities:
  - {en: Bernina railway, ko: 베르니나 열차}
  - {en: Pizzoccheri, ko: 피초케리}
nearby:
  - {name: Poschiavo, nameKo: 포스키아보, lat: 46.3244, lng: 10.0582, travelMinutes: 45}
passInfo:
  mainStation: Tirano
  passes: [eurailGlobal, eurailOneCountry]
  reservations:
    en: The regional trains that serve the town need no reservation.
    ko: 이곳을 오가는 지역 열차는 예약 없이 타요.
connections:
  - id: milan-tirano-train
    mode: train
    operatorId: trenord
    calls: {milan: 0, varenna: 64, tirano: 152}
    fareEur: 13
    isPassCovered: true
    isApproximate: true
  - id: st-moritz-tirano-train
    mode: train
    operatorId: rhb
    service: Bernina line
    calls: {st-moritz: 0, tirano: 140}
    fareEur: 35
    isPassCovered: true
    isApproximate: true
places:
  - id: madonna-di-tirano
    name: Madonna di Tirano
    nameKo: 티라노 성모 성당
    kind: church
    lat: 46.2165
    lng: 10.1545
    visitMinutes: 30
    description: {en: "The red train crosses its square", ko: "빨간 열차가 앞을 지나는 성당"}
  - id: brusio-spiral-viaduct
    name: Brusio Spiral Viaduct
    nameKo: 브루시오 나선교
    kind: landmark
    lat: 46.25389
    lng: 10.12778
    visitMinutes: 45
    description: {en: "The train loops a full circle", ko: "열차가 한 바퀴 도는 돌다리"}
  - id: lake-poschiavo
    name: Lake Poschiavo
    nameKo: 포스키아보 호수
    kind: nature
    lat: 46.28222
    lng: 10.09028
    visitMinutes: 90
    description: {en: "A lakeside walk between two stations", ko: "두 역 사이를 걷는 호숫길"}
  - id: grosio-rock-engravings
    name: Grosio Rock Engravings
    nameKo: 그로시오 암각화 공원
    kind: ruins
    lat: 46.2913
    lng: 10.2637
    visitMinutes: 75
    description: {en: "Prehistoric figures below two castles", ko: "성터 아래 선사 시대 암각화"}
