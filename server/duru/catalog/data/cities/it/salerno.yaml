id: salerno
name: Salerno
nameKo: 살레르노
localName: Salerno
country: IT
area: southern
lat: 40.678
lng: 14.76
timezone: Europe/Rome
rank: 350
nights: {min: 0, usual: 1, max: 3}
bestMonths: [5, 6, 9, 10]
suits: [solo, couple, family]
tastes: [history, food, beach]
scene: harbour
palette: sunrise
description:
  en: Fast trains meet the Amalfi ferries here. Behind the long promenade lies a lived-in medieval quarter.
  ko: 고속열차에서 아말피행 페리로 갈아타는 항구예요. 해변 산책로 뒤로 중세 골목이 이어져요.
activities:
  - {en: Seafront walk, ko: 해변 산책}
  - {en: Cathedral crypt, ko: 대성당 지하 예배당}
  - {en: Minerva Garden, ko: 미네르바 정원}
nearby:
  - {name: Paestum, nameKo: 파에스툼, lat: 40.4226, lng: 15.0056, travelMinutes: 35}
  - {name: Amalfi, nameKo: 아말피, lat: 40.634, lng: 14.6027, travelMinutes: 35}
passInfo:
  mainStation: Salerno
  passes: [eurailGlobal, eurailOneCountry]
  reservations:
    en: Frecce and Intercity trains need a reservation; regional trains do not. Italo does not accept passes.
    ko: 프레체와 인터시티는 예약이 필요하고 지역 열차는 그냥 타요. 이탈로는 패스로 탈 수 없어요.
connections:
  - id: rome-salerno-train
    mode: train
    operatorId: trenitalia
    service: Frecciarossa
    calls: {rome: 0, naples: 72, salerno: 118}
    fareEur: 48
    isPassCovered: true
    reservationEur: 13
    isApproximate: true
  - id: milan-salerno-train
    mode: train
    operatorId: trenitalia
    service: Frecciarossa
    calls: {milan: 0, bologna: 75, florence: 115, rome: 220, naples: 300, salerno: 345}
    fareEur: 95
    isPassCovered: true
    reservationEur: 13
    isApproximate: true
  - id: naples-salerno-train
    mode: train
    operatorId: trenitalia
    service: Regionale
    calls: {naples: 0, pompeii: 38, salerno: 72}
    fareEur: 6
    isPassCovered: true
    isApproximate: true
  - id: salerno-amalfi-bus
    mode: bus
    operatorId: sita-sud
    calls: {salerno: 0, amalfi: 75}
    fareEur: 3
    isApproximate: true
  - id: salerno-positano-ferry
    mode: ferry
    operatorId: travelmar
    calls: {salerno: 0, amalfi: 35, positano: 70}
    fareEur: 17
    months: [4, 5, 6, 7, 8, 9, 10]
    isApproximate: true
places:
  - id: salerno-cathedral
    name: Salerno Cathedral
    nameKo: 살레르노 대성당
    kind: church
    lat: 40.68008
    lng: 14.76042
    visitMinutes: 40
    description: {en: "St Matthew's marble-lined crypt", ko: "성 마태오가 잠든 지하 예배당"}
  - id: minerva-s-garden
    name: Minerva's Garden
    nameKo: 미네르바 정원
    kind: park
    lat: 40.68111
    lng: 14.75372
    visitMinutes: 40
    closedOn: [mon]
    description: {en: "The medieval medical school's herb terraces", ko: "중세 의학교의 약초 정원"}
  - id: arechi-castle
    name: Arechi Castle
    nameKo: 아레키 성
    kind: castle
    lat: 40.68451
    lng: 14.75475
    visitMinutes: 75
    closedOn: [mon]
    description: {en: "The gulf seen from 300 metres up", ko: "살레르노만을 굽어보는 성"}
  - id: paestum
    name: Paestum
    nameKo: 파에스툼
    kind: ruins
    lat: 40.42263
    lng: 15.00557
    visitMinutes: 240
    isExcursion: true
    description: {en: "Three Greek temples in a meadow", ko: "들판에 선 그리스 신전 셋"}
  - id: piazza-della-liberta
    name: Piazza della Libertà
    nameKo: 리베르타 광장
    kind: square
    lat: 40.67626
    lng: 14.75353
    visitMinutes: 20
    description: {en: "A seafront crescent by the ferry port", ko: "페리 터미널 옆 바다 광장"}
  - id: botteghelle-65
    name: Botteghelle 65
    kind: restaurant
    lat: 40.68058
    lng: 14.75897
    visitMinutes: 75
  - id: via-dei-mercanti
    name: Via dei Mercanti
    nameKo: 메르칸티 거리
    kind: shoppingStreet
    lat: 40.679
    lng: 14.7598
    visitMinutes: 45
    description: {en: "The old town's narrow merchants' street", ko: "구시가의 좁은 상인 거리"}
