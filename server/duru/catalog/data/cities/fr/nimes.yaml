id: nimes
name: Nîmes
nameKo: 님
localName: Nîmes
aliases: [Nimes]
country: FR
area: western
lat: 43.8367
lng: 4.36
timezone: Europe/Paris
rank: 250
nights: {min: 0, usual: 1, max: 2}
bestMonths: [4, 5, 6, 9, 10]
suits: [solo, couple, family]
tastes: [history]
scene: ruins
palette: noon
description:
  en: A Roman arena and temple stand almost whole. The aqueduct that watered them still spans the Gardon.
  ko: 로마의 원형 경기장과 신전이 거의 온전히 남아 있어요. 퐁뒤가르 수도교도 가까워요.
activities:
  - {en: Roman arena, ko: 원형 경기장}
  - {en: Maison Carrée, ko: 메종 카레}
  - {en: Pont du Gard, ko: 퐁뒤가르}
nearby:
  - {name: Pont du Gard, nameKo: 퐁뒤가르, lat: 43.9473, lng: 4.5355, travelMinutes: 45}
  - {name: Aigues-Mortes, nameKo: 에그모르트, lat: 43.5668, lng: 4.1907, travelMinutes: 45}
passInfo:
  mainStation: Nîmes
  passes: [eurailGlobal, eurailOneCountry]
  reservations:
    en: TGV and most Intercités trains need a seat reservation; TER trains do not.
    ko: TGV와 대부분의 앵테르시테는 좌석 예약이 필요하고 TER은 예약 없이 타요.
connections:
  - id: bordeaux-marseille-intercites
    mode: train
    operatorId: sncf
    service: Intercités
    calls: {bordeaux: 0, toulouse: 135, carcassonne: 185, montpellier: 275, nimes: 305, arles: 330, marseille: 378}
    fareEur: 70
    isPassCovered: true
    reservationEur: 10
    isApproximate: true
  - id: toulouse-lyon-tgv-inoui
    mode: train
    operatorId: sncf
    service: TGV INOUI
    calls: {toulouse: 0, carcassonne: 45, montpellier: 135, nimes: 165, lyon: 249}
    fareEur: 80
    isPassCovered: true
    reservationEur: 10
places:
  - id: arena-of-nimes
    name: Arena of Nîmes
    nameKo: 님 원형 경기장
    localName: Arènes de Nîmes
    kind: ruins
    lat: 43.83489
    lng: 4.35963
    visitMinutes: 75
    description: {en: "Climb to the top tier, still complete", ko: "꼭대기 층까지 온전한 경기장"}
  - id: maison-carree
    name: Maison Carrée
    nameKo: 메종 카레
    kind: ruins
    lat: 43.83819
    lng: 4.35611
    visitMinutes: 30
    description: {en: "A Roman temple with its roof on", ko: "지붕까지 남은 로마 신전"}
  - id: pont-du-gard
    name: Pont du Gard
    nameKo: 퐁뒤가르
    kind: ruins
    lat: 43.9473
    lng: 4.5355
    visitMinutes: 210
    isExcursion: true
    description: {en: "The aqueduct bridge, with swimming below", ko: "아래에서 물놀이하는 로마 수도교"}
  - id: jardins-de-la-fontaine
    name: Jardins de la Fontaine
    nameKo: 퐁텐 정원
    kind: park
    lat: 43.839
    lng: 4.34977
    visitMinutes: 60
    description: {en: "Baroque canals below a Roman tower", ko: "로마 탑 아래의 수로 정원"}
  - id: musee-de-la-romanite
    name: Musée de la Romanité
    nameKo: 로마 문명 박물관
    kind: museum
    lat: 43.8354
    lng: 4.36081
    visitMinutes: 90
    description: {en: "Mosaics behind a glass toga", ko: "유리 물결 건물의 모자이크"}
  - id: tour-magne
    name: Tour Magne
    nameKo: 마뉴 탑
    kind: viewpoint
    lat: 43.84306
    lng: 4.34944
    visitMinutes: 30
    description: {en: "A Roman tower on the highest hill", ko: "가장 높은 언덕의 로마 탑"}
  - id: la-table-du-2
    name: La Table du 2
    kind: restaurant
    lat: 43.83383
    lng: 4.35985
    visitMinutes: 75
    description: {en: "A rooftop brasserie facing the arena", ko: "경기장이 보이는 옥상 식당"}
  - id: les-halles
    name: Les Halles
    nameKo: 님 중앙 시장
    kind: market
    lat: 43.8395
    lng: 4.3586
    visitMinutes: 40
    description: {en: "Picholine olives and cod brandade", ko: "올리브와 대구 브랑다드"}
