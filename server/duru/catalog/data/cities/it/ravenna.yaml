id: ravenna
name: Ravenna
nameKo: 라벤나
localName: Ravenna
country: IT
area: southern
lat: 44.418
lng: 12.2
timezone: Europe/Rome
rank: 250
nights: {min: 0, usual: 1, max: 2}
bestMonths: [4, 5, 6, 9, 10]
suits: [solo, couple]
tastes: [art, history]
scene: cathedral
palette: night
description:
  en: Plain brick churches open onto 1,500-year-old gold mosaics. Dante is buried on a quiet side street.
  ko: 소박한 벽돌 성당 안에 1,500년 된 모자이크가 빛나요. 단테가 잠든 도시이기도 해요.
activities:
  - {en: San Vitale, ko: 산 비탈레 성당}
  - {en: Dante's tomb, ko: 단테의 무덤}
  - {en: Piadina, ko: 피아디나}
nearby:
  - {name: Bologna, nameKo: 볼로냐, lat: 44.4938, lng: 11.343, travelMinutes: 70}
passInfo:
  mainStation: Ravenna
  passes: [eurailGlobal, eurailOneCountry]
  reservations:
    en: The regional trains that serve the town need no reservation.
    ko: 이곳을 오가는 지역 열차는 예약 없이 타요.
connections:
  - id: bologna-ravenna-train
    mode: train
    operatorId: trenitalia
    service: Regionale
    calls: {bologna: 0, ravenna: 68}
    fareEur: 8
    isPassCovered: true
    isApproximate: true
places:
  - id: san-vitale
    name: San Vitale
    nameKo: 산 비탈레 성당
    kind: church
    lat: 44.42056
    lng: 12.19639
    visitMinutes: 45
    description: {en: "Justinian and Theodora in mosaic", ko: "황제와 황후의 모자이크"}
  - id: mausoleum-of-galla-placidia
    name: Mausoleum of Galla Placidia
    nameKo: 갈라 플라치디아 영묘
    kind: landmark
    lat: 44.42102
    lng: 12.19708
    visitMinutes: 20
    bookAhead: true
    description: {en: "A midnight-blue vault of gold stars", ko: "금빛 별이 가득한 푸른 천장"}
  - id: sant-apollinare-nuovo
    name: Sant'Apollinare Nuovo
    nameKo: 산타폴리나레 누오보 성당
    kind: church
    lat: 44.41674
    lng: 12.2046
    visitMinutes: 30
    description: {en: "Processions of saints down both walls", ko: "양쪽 벽을 걷는 성인의 행렬"}
  - id: neonian-baptistery
    name: Neonian Baptistery
    nameKo: 네오니아노 세례당
    localName: Battistero Neoniano
    kind: church
    lat: 44.41559
    lng: 12.19728
    visitMinutes: 20
    description: {en: "The city's oldest mosaic dome", ko: "라벤나에서 가장 오래된 돔"}
  - id: dante-s-tomb
    name: Dante's Tomb
    nameKo: 단테의 무덤
    kind: landmark
    lat: 44.41615
    lng: 12.20093
    visitMinutes: 15
    description: {en: "Florence still sends oil for its lamp", ko: "피렌체가 등잔 기름을 보내는 곳"}
  - id: sant-apollinare-in-classe
    name: Sant'Apollinare in Classe
    nameKo: 클라세 성당
    kind: church
    lat: 44.38012
    lng: 12.23237
    visitMinutes: 45
    description: {en: "A green mosaic meadow with sheep", ko: "양 떼가 노니는 초록 모자이크"}
  - id: mausoleum-of-theodoric
    name: Mausoleum of Theodoric
    nameKo: 테오도리쿠스 영묘
    kind: ruins
    lat: 44.42505
    lng: 12.20917
    visitMinutes: 30
    description: {en: "Roofed by a single 200-tonne stone", ko: "통돌 하나로 덮은 왕의 무덤"}
  - id: al-passatore
    name: Al Passatore
    kind: restaurant
    lat: 44.41599
    lng: 12.20435
    visitMinutes: 75
  - id: via-cavour
    name: Via Cavour
    nameKo: 카보우르 거리
    kind: shoppingStreet
    lat: 44.4192
    lng: 12.1972
    visitMinutes: 45
    description: {en: "Boutiques and mosaic shops near San Vitale", ko: "산 비탈레 근처 부티크와 모자이크 가게"}
