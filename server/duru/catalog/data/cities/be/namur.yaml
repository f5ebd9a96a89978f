id: namur
name: Namur
nameKo: 나뮈르
localName: Namur
aliases: [나무르]
country: BE
area: western
lat: 50.464
lng: 4.866
timezone: Europe/Brussels
rank: 500
nights: {min: 0, usual: 1, max: 1}
bestMonths: [5, 6, 7, 8, 9]
suits: [couple, family]
tastes: [history, nature]
scene: castle
palette: spring
description:
  en: A sprawling citadel fills the fork of two rivers. A cable car saves you the climb.
  ko: 두 강이 만나는 언덕을 거대한 성채가 차지했어요. 케이블카로 편하게 올라가요.
activities:
  - {en: Citadel, ko: 성채}
  - {en: Old quarter, ko: 구시가}
nearby:
  - {name: Dinant, nameKo: 디낭, lat: 50.2605, lng: 4.9125, travelMinutes: 30}
passInfo:
  mainStation: Namur
  passes: [eurailGlobal, eurailOneCountry]
  reservations:
    en: Belgian InterCity and local trains take no reservations.
    ko: 벨기에 인터시티와 완행열차는 예약 없이 타요.
connections:
  - id: brussels-dinant-intercity
    mode: train
    operatorId: sncb
    service: InterCity
    calls: {brussels: 0, namur: 66, dinant: 96}
    fareEur: 16
    isPassCovered: true
    isApproximate: true
  - id: namur-luxembourg-intercity
    mode: train
    operatorId: sncb
    service: InterCity
    calls: {namur: 0, luxembourg: 128}
    fareEur: 24
    isPassCovered: true
    isApproximate: true
places:
  - id: citadel-of-namur
    name: Citadel of Namur
    nameKo: 나뮈르 성채
    kind: castle
    lat: 50.46056
    lng: 4.86528
    visitMinutes: 120
    description: {en: "Ramparts, tunnels and a golden turtle", ko: "지하 통로와 황금 거북 조각"}
  - id: st-aubins-cathedral
    name: St Aubin's Cathedral
    nameKo: 생토뱅 대성당
    kind: church
    lat: 50.46457
    lng: 4.86001
    visitMinutes: 20
    description: {en: "A domed Italianate cathedral", ko: "이탈리아풍 돔 성당"}
  - id: felicien-rops-museum
    name: Félicien Rops Museum
    nameKo: 펠리시앵 롭스 미술관
    kind: gallery
    lat: 50.46308
    lng: 4.86243
    visitMinutes: 60
    closedOn: [mon]
    description: {en: "Provocative prints by Baudelaire's friend", ko: "보들레르 친구의 도발적인 판화"}
  - id: belfry-of-namur
    name: Belfry of Namur
    nameKo: 나뮈르 종탑
    kind: landmark
    lat: 50.46389
    lng: 4.86706
    visitMinutes: 10
    description: {en: "A round tower from the old town wall", ko: "옛 성벽에서 남은 둥근 탑"}
  - id: lespieglerie
    name: L'Espièglerie
    kind: restaurant
    lat: 50.46428
    lng: 4.8715
    visitMinutes: 75
    description: {en: "Dinner under old brick vaults", ko: "오래된 벽돌 아치 아래의 식사"}
  - id: rue-de-fer
    name: Rue de Fer
    nameKo: 페르 거리
    kind: shoppingStreet
    lat: 50.4665
    lng: 4.8652
    visitMinutes: 30
