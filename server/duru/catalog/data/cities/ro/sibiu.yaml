id: sibiu
name: Sibiu
nameKo: 시비우
localName: Sibiu
aliases: [Hermannstadt]
country: RO
area: eastern
lat: 45.7967
lng: 24.1519
timezone: Europe/Bucharest
rank: 250
nights: {min: 1, usual: 2, max: 2}
bestMonths: [5, 6, 7, 9, 12]
suits: [solo, couple]
tastes: [history, art]
scene: old-town
palette: dusk
description:
  en: Attic windows shaped like eyes watch over three linked squares. They say the iron bridge creaks at a lie.
  ko: 눈 모양 지붕 창이 광장을 내려다봐요. 거짓말을 하면 무너진다는 다리도 있어요.
activities:
  - {en: Great Square, ko: 대광장}
  - {en: Bridge of Lies, ko: 거짓말쟁이 다리}
  - {en: ASTRA museum, ko: 아스트라 민속촌}
nearby:
  - {name: Bâlea Lake, nameKo: 블레아 호수, lat: 45.6033, lng: 24.6169, travelMinutes: 100}
connections:
  - id: brasov-sibiu-train
    mode: train
    operatorId: cfr
    service: IR
    calls: {brasov: 0, sibiu: 170}
    fareEur: 12
    isPassCovered: true
    reservationEur: 1
    isApproximate: true
  - id: sibiu-sighisoara-train
    mode: train
    operatorId: cfr
    service: R
    calls: {sibiu: 0, sighisoara: 150}
    fareEur: 5
    isPassCovered: true
    changeAt: [Mediaș]
    isApproximate: true
  - id: budapest-bucharest-night-train
    mode: nightTrain
    operatorId: cfr
    service: Ister
    calls: {budapest: 0, sibiu: 560, brasov: 720, bucharest: 866}
    fareEur: 50
    isPassCovered: true
    reservationEur: 14
    isOvernight: true
    isApproximate: true
  - id: munich-sibiu-flight
    mode: flight
    operatorId: lufthansa
    calls: {munich: 0, sibiu: 110}
    fareEur: 150
    isApproximate: true
places:
  - id: brukenthal-museum
    name: Brukenthal Museum
    nameKo: 브루켄탈 미술관
    kind: gallery
    lat: 45.7965
    lng: 24.15061
    visitMinutes: 90
    closedOn: [mon]
    description: {en: "A governor's old masters on the Great Square", ko: "대광장의 총독 저택 미술관"}
  - id: bridge-of-lies
    name: Bridge of Lies
    nameKo: 거짓말쟁이 다리
    localName: Podul Minciunilor
    kind: landmark
    lat: 45.79829
    lng: 24.15075
    visitMinutes: 15
    description: {en: "Cast iron from 1859", ko: "1859년에 놓은 주철 다리"}
  - id: lutheran-cathedral
    name: Lutheran Cathedral
    nameKo: 루터교 대성당
    kind: church
    lat: 45.7978
    lng: 24.1498
    visitMinutes: 40
    description: {en: "A patterned roof and a tower view", ko: "무늬 지붕과 전망탑"}
  - id: astra-museum
    name: ASTRA Museum
    nameKo: 아스트라 민속촌
    kind: museum
    lat: 45.7976
    lng: 24.15103
    visitMinutes: 180
    description: {en: "Windmills and farms round a forest lake", ko: "숲속 호숫가의 풍차와 농가"}
  - id: holy-trinity-cathedral
    name: Holy Trinity Cathedral
    nameKo: 성 삼위일체 대성당
    kind: church
    lat: 45.7945
    lng: 24.1482
    visitMinutes: 20
    description: {en: "A small Hagia Sophia in striped brick", ko: "아야 소피아를 본뜬 정교회"}
  - id: crama-sibiul-vechi
    name: Crama Sibiul Vechi
    nameKo: 크라마 시비울 베키
    kind: restaurant
    lat: 45.79433
    lng: 24.15132
    visitMinutes: 75
    description: {en: "Cabbage rolls in a brick cellar", ko: "지하 저장고의 양배추 롤"}
  - id: nicolae-balcescu-street
    name: Nicolae Bălcescu Street
    nameKo: 니콜라에 벌체스쿠 거리
    kind: shoppingStreet
    lat: 45.7943
    lng: 24.1495
    visitMinutes: 30
    description: {en: "The promenade off the Great Square", ko: "대광장에서 뻗은 보행자 거리"}
