id: coimbra
name: Coimbra
nameKo: 코임브라
localName: Coimbra
country: PT
area: southern
lat: 40.2085
lng: -8.428
timezone: Europe/Lisbon
rank: 150
nights: {min: 0, usual: 1, max: 2}
bestMonths: [4, 5, 6, 9, 10]
suits: [solo, couple, friends]
tastes: [history, art]
scene: river-city
palette: sunrise
description:
  en: Black-caped students climb to a university above the Mondego. Its gilded library keeps bats to guard the books.
  ko: 검은 망토의 학생들이 오가는 대학 도시예요. 금빛 조아니나 도서관은 꼭 예약하세요.
activities:
  - {en: Joanina Library, ko: 조아니나 도서관}
  - {en: Coimbra fado, ko: 코임브라 파두}
  - {en: Old Cathedral, ko: 구 대성당}
nearby:
  - {name: Conímbriga, nameKo: 코님브리가, lat: 40.0989, lng: -8.4933, travelMinutes: 40}
passInfo:
  mainStation: Coimbra-B
  passes: [eurailGlobal, eurailOneCountry]
  reservations:
    en: Alfa Pendular and Intercidades trains need a reservation; regional and urban trains do not.
    ko: 알파 펜둘라르와 IC는 예약이 필요하고 지역·근교 열차는 예약 없이 타요.
connections:
  - id: nazare-porto-bus
    mode: bus
    operatorId: rede-expressos
    calls: {nazare: 0, coimbra: 110, porto: 205}
    fareEur: 18
    isApproximate: true
  - id: lisbon-porto-bus-via-fatima
    mode: bus
    operatorId: rede-expressos
    calls: {lisbon: 0, fatima: 85, coimbra: 145, porto: 235}
    fareEur: 20
    isApproximate: true
