id: varenna
name: Varenna
nameKo: 바렌나
localName: Varenna
country: IT
area: southern
lat: 46.01
lng: 9.284
timezone: Europe/Rome
rank: 350
nights: {min: 0, usual: 1, max: 2}
bestMonths: [5, 6, 9, 10]
suits: [couple]
tastes: [romance, villages]
scene: alpine-lake
palette: sunset
description:
  en: A walkway hangs over Lake Como from the pier to the old harbour. Direct trains come from Milan in an hour.
  ko: 물 위 연인의 산책로가 옛 항구로 이어져요. 밀라노에서 기차로 한 시간이면 닿아요.
activities:
  - {en: Villa Monastero, ko: 빌라 모나스테로}
  - {en: Lovers' Walk, ko: 연인의 산책로}
nearby:
  - {name: Bellagio, nameKo: 벨라조, lat: 45.9875, lng: 9.2617, travelMinutes: 15}
passInfo:
  mainStation: Varenna-Esino
  passes: [eurailGlobal, eurailOneCountry]
  reservations:
    en: The regional trains that serve the town need no reservation.
    ko: 이곳을 오가는 지역 열차는 예약 없이 타요.
connections:
  - id: bellagio-varenna-ferry
    mode: ferry
    operatorId: navigazione-laghi
    calls: {bellagio: 0, varenna: 15}
    fareEur: 5
    isApproximate: true
places:
  - id: villa-monastero
    name: Villa Monastero
    nameKo: 빌라 모나스테로
    kind: park
    lat: 46.00626
    lng: 9.28994
    visitMinutes: 75
    description: {en: "A long, thin garden on the shore", ko: "호숫가를 따라 길게 난 정원"}
  - id: vezio-castle
    name: Vezio Castle
    nameKo: 베치오 성
    kind: castle
    lat: 46.01063
    lng: 9.28678
    visitMinutes: 75
    description: {en: "Plaster ghosts and a view of three arms", ko: "석고 유령이 앉은 전망 좋은 성"}
  - id: fiumelatte
    name: Fiumelatte
    nameKo: 피우멜라테
    kind: nature
    lat: 46.0012
    lng: 9.29167
    visitMinutes: 45
    description: {en: "A milk-white stream that runs in summer", ko: "여름에만 흐르는 우윳빛 개울"}
  - id: lovers-walk
    name: Lovers' Walk
    nameKo: 연인의 산책로
    kind: district
    lat: 46.0125
    lng: 9.2828
    visitMinutes: 30
    description: {en: "A red walkway from pier to old town", ko: "선착장에서 이어지는 물 위의 길"}
