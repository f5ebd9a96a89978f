id: quimper
name: Quimper
nameKo: 캥페르
localName: Quimper
country: FR
area: western
lat: 47.9955
lng: -4.103
timezone: Europe/Paris
rank: 500
nights: {min: 1, usual: 2, max: 3}
bestMonths: [6, 7, 8, 9]
suits: [solo, couple]
tastes: [history, villages, food]
scene: cathedral
palette: noon
description:
  en: Flowered footbridges cross the Odet below twin spires. This is Brittany at its most Celtic.
  ko: 쌍둥이 첨탑 아래 꽃다리가 이어져요. 켈트 문화와 손그림 도자기가 살아 있는 도시예요.
activities:
  - {en: Cathedral, ko: 대성당}
  - {en: Faience pottery, ko: 캥페르 도자기}
  - {en: Butter Square, ko: 버터 광장}
nearby:
  - {name: Locronan, nameKo: 로크로낭, lat: 48.099, lng: -4.208, travelMinutes: 25}
  - {name: Concarneau, nameKo: 콩카르노, lat: 47.8754, lng: -3.919, travelMinutes: 40}
passInfo:
  mainStation: Quimper
  passes: [eurailGlobal, eurailOneCountry]
  reservations:
    en: TGV INOUI needs a seat reservation; most TER trains do not. OUIGO does not take passes.
    ko: TGV INOUI는 좌석 예약이 필요하고 TER은 대부분 예약 없이 타요. OUIGO는 패스로 탈 수 없어요.
connections:
  - id: paris-quimper-tgv-inoui
    mode: train
    operatorId: sncf
    service: TGV INOUI
    calls: {paris: 0, rennes: 88, vannes: 152, quimper: 222}
    fareEur: 75
    isPassCovered: true
    reservationEur: 10
    isApproximate: true
  - id: rennes-quimper-ter
    mode: train
    operatorId: sncf
    service: TER
    calls: {rennes: 0, vannes: 70, quimper: 145}
    fareEur: 35
    isPassCovered: true
    isApproximate: true
  - id: nantes-quimper-ter
    mode: train
    operatorId: sncf
    service: TER
    calls: {nantes: 0, vannes: 82, quimper: 160}
    fareEur: 38
    isPassCovered: true
    isApproximate: true
places:
  - id: quimper-cathedral
    name: Quimper Cathedral
    nameKo: 생코랑탱 대성당
    kind: church
    lat: 47.99556
    lng: -4.10222
    visitMinutes: 30
    description: {en: "Its nave bends noticeably to the left", ko: "본당이 살짝 휘어 있는 성당"}
  - id: breton-museum
    name: Breton Museum
    nameKo: 브르타뉴 박물관
    kind: museum
    lat: 47.9952
    lng: -4.1026
    visitMinutes: 60
    closedOn: [mon]
    description: {en: "Lace headdresses in the bishop's palace", ko: "주교관에서 보는 전통 의상"}
  - id: concarneau-walled-town
    name: Concarneau Walled Town
    nameKo: 콩카르노 성곽 마을
    kind: district
    lat: 47.8725
    lng: -3.9144
    visitMinutes: 180
    isExcursion: true
    description: {en: "A fortified islet in a fishing harbour", ko: "어항 가운데 떠 있는 요새 섬"}
  - id: pointe-du-raz
    name: Pointe du Raz
    nameKo: 라곶
    kind: nature
    lat: 48.04028
    lng: -4.74111
    visitMinutes: 240
    isExcursion: true
    description: {en: "Granite cliffs facing the open Atlantic", ko: "대서양으로 뻗은 화강암 절벽"}
  - id: eclosion
    name: Éclosion
    kind: restaurant
    lat: 47.99522
    lng: -4.10639
    visitMinutes: 75
    description: {en: "An inventive bistro in the centre", ko: "도심의 창작 요리 비스트로"}
  - id: rue-kereon
    name: Rue Kéréon
    nameKo: 케레옹 거리
    kind: shoppingStreet
    lat: 47.9959
    lng: -4.1048
    visitMinutes: 30
    description: {en: "Timbered shopfronts framing the spires", ko: "첨탑이 보이는 목조 상점가"}
