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
