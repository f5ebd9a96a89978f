id: bodo
name: Bodø
nameKo: 보되
localName: Bodø
aliases: [Bodo, 보도]
country: "NO"
area: northern
lat: 67.2829
lng: 14.382
timezone: Europe/Oslo
rank: 500
nights: {min: 0, usual: 1, max: 2}
bestMonths: [2, 3, 6, 7, 8, 9]
suits: [solo, friends]
tastes: [nature]
scene: arctic
palette: golden
description:
  en: The railway ends and the Lofoten ferry begins. A fierce tidal whirlpool spins just outside town.
  ko: 철길이 끝나고 로포텐행 배가 떠나는 북극권 도시예요. 거센 조류 소용돌이가 가까이 있어요.
activities:
  - {en: Saltstraumen, ko: 살트스트라우멘}
  - {en: Keiservarden hike, ko: 케이세르바르덴}
nearby:
  - {name: Kjerringøy, nameKo: 셰링외위, lat: 67.519, lng: 14.764, travelMinutes: 60}
passInfo:
  mainStation: Bodø
  passes: [eurailGlobal, eurailOneCountry]
  reservations:
    en: Reserve long-distance trains ahead; they fill up in summer.
    ko: 장거리 열차는 미리 예약하세요. 여름에는 자리가 빨리 차요.
connections:
  - id: trondheim-bodo-nordland-line
    mode: train
    operatorId: sj-nord
    service: Nordland Line
    calls: {trondheim: 0, bodo: 595}
    fareEur: 90
    isPassCovered: true
    reservationEur: 5
    isApproximate: true
  - id: oslo-bodo-flight
    mode: flight
    operatorId: sas
    calls: {oslo: 0, bodo: 90}
    fareEur: 105
    isApproximate: true
  - id: bodo-tromso-flight
    mode: flight
    operatorId: wideroe
    calls: {bodo: 0, tromso: 50}
    fareEur: 110
    isApproximate: true
  - id: bodo-svolvaer-flight
    mode: flight
    operatorId: wideroe
    calls: {bodo: 0, svolvaer: 25}
    fareEur: 100
    isApproximate: true
  - id: bodo-svolvaer-ferry
    mode: ferry
    operatorId: reis-nordland
    calls: {bodo: 0, svolvaer: 205}
    fareEur: 70
    isApproximate: true
  - id: bodo-reine-ferry
    mode: ferry
    operatorId: torghatten
    calls: {bodo: 0, reine: 215}
    fareEur: 10
    changeAt: [Moskenes]
    isApproximate: true
places:
  - id: saltstraumen
    name: Saltstraumen
    nameKo: 살트스트라우멘
    kind: nature
    lat: 67.23083
    lng: 14.61139
    visitMinutes: 120
    isExcursion: true
    description: {en: "Check the tide table for the whirlpools", ko: "물때를 맞춰 가는 소용돌이"}
  - id: aviation-museum
    name: Aviation Museum
    nameKo: 노르웨이 항공 박물관
    kind: museum
    lat: 67.27667
    lng: 14.41167
    visitMinutes: 120
    description: {en: "A U-2 spy plane in a propeller-shaped hall", ko: "U-2 정찰기가 있는 박물관"}
  - id: keiservarden
    name: Keiservarden
    nameKo: 케이세르바르덴
    kind: viewpoint
    lat: 67.31482
    lng: 14.4785
    visitMinutes: 150
    description: {en: "Stone steps to a view of the Lofoten wall", ko: "로포텐이 보이는 돌계단 언덕"}
  - id: bodo-cathedral
    name: Bodø Cathedral
    nameKo: 보되 대성당
    kind: church
    lat: 67.2824
    lng: 14.3821
    visitMinutes: 20
    description: {en: "Post-war concrete with a free-standing spire", ko: "종탑이 따로 선 전후의 성당"}
