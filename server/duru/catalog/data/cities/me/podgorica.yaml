id: podgorica
name: Podgorica
nameKo: 포드고리차
localName: Подгорица
country: ME
area: eastern
lat: 42.4413
lng: 19.2629
timezone: Europe/Podgorica
rank: 500
nights: {min: 0, usual: 1, max: 2}
bestMonths: [4, 5, 9, 10]
suits: [solo]
tastes: [history, nature]
scene: river-city
palette: autumn
description:
  en: Montenegro's low-key capital is where the trains and flights arrive. Lake Skadar and Ostrog are short trips.
  ko: 기차와 비행기가 닿는 몬테네그로의 조용한 수도예요. 스카다르 호수와 절벽 수도원이 가까워요.
activities:
  - {en: Ostrog Monastery, ko: 오스트로그 수도원}
  - {en: Lake Skadar, ko: 스카다르 호수}
nearby:
  - {name: Virpazar, nameKo: 비르파자르, lat: 42.2464, lng: 19.0914, travelMinutes: 30}
  - {name: Cetinje, nameKo: 체티네, lat: 42.3906, lng: 18.9142, travelMinutes: 40}
connections:
  - id: dubrovnik-podgorica-bus
    mode: bus
    operatorId: flixbus
    calls: {dubrovnik: 0, kotor: 130, budva: 175, podgorica: 265}
    fareEur: 30
    isApproximate: true
  - id: belgrade-podgorica-night-train
    mode: nightTrain
    operatorId: zpcg
    service: Lovćen
    calls: {belgrade: 0, podgorica: 610}
    fareEur: 30
    isPassCovered: true
    reservationEur: 6
    isOvernight: true
    isApproximate: true
  - id: budva-tirana-bus
    mode: bus
    operatorId: flixbus
    calls: {budva: 0, podgorica: 90, tirana: 330}
    fareEur: 28
    isApproximate: true
  - id: istanbul-podgorica-flight
    mode: flight
    operatorId: turkish-airlines
    calls: {istanbul: 0, podgorica: 110}
    fareEur: 140
    isApproximate: true
places:
  - id: ostrog-monastery
    name: Ostrog Monastery
    nameKo: 오스트로그 수도원
    kind: church
    lat: 42.675
    lng: 19.02917
    visitMinutes: 270
    isExcursion: true
    description: {en: "White chapels set into a cliff", ko: "절벽에 박힌 하얀 수도원"}
  - id: lake-skadar
    name: Lake Skadar
    nameKo: 스카다르 호수
    kind: nature
    lat: 42.1814
    lng: 19.309
    visitMinutes: 240
    isExcursion: true
    description: {en: "Boats among lilies and pelicans", ko: "수련과 펠리컨 사이 보트 여행"}
  - id: cathedral-of-the-resurrection
    name: Cathedral of the Resurrection
    nameKo: 그리스도 부활 대성당
    kind: church
    lat: 42.4457
    lng: 19.24824
    visitMinutes: 30
    description: {en: "Gold frescoes from floor to dome", ko: "천장까지 금빛 벽화로 가득해요"}
  - id: millennium-bridge
    name: Millennium Bridge
    nameKo: 밀레니엄 다리
    kind: landmark
    lat: 42.44491
    lng: 19.25901
    visitMinutes: 15
    description: {en: "White cables over the Morača", ko: "모라차강 위의 하얀 사장교"}
  - id: clock-tower
    name: Clock Tower
    nameKo: 시계탑
    kind: landmark
    lat: 42.43556
    lng: 19.26001
    visitMinutes: 15
    description: {en: "A remnant of the Ottoman town", ko: "오스만 시대에서 남은 탑"}
  - id: pod-volat
    name: Pod Volat
    nameKo: 포드 볼라트
    kind: restaurant
    lat: 42.43519
    lng: 19.25975
    visitMinutes: 75
    description: {en: "Piles of grilled meat by the clock tower", ko: "시계탑 옆 푸짐한 고기 구이"}
  - id: green-market
    name: Green Market
    nameKo: 그린 마켓
    kind: market
    lat: 42.43261
    lng: 19.26334
    visitMinutes: 30
