id: aveiro
name: Aveiro
nameKo: 아베이루
localName: Aveiro
aliases: [아베이로, Costa Nova, 코스타노바]
country: PT
area: southern
lat: 40.6412
lng: -8.6545
timezone: Europe/Lisbon
rank: 150
nights: {min: 0, usual: 1, max: 2}
bestMonths: [5, 6, 7, 8, 9]
suits: [couple, family, friends]
tastes: [romance, beach, food]
scene: canal
palette: noon
description:
  en: Painted boats glide past Art Nouveau houses. The striped cottages of Costa Nova are a bus ride away.
  ko: 알록달록한 몰리세이루 배가 운하를 오가요. 줄무늬 마을 코스타 노바와 함께 둘러봐요.
activities:
  - {en: Moliceiro ride, ko: 몰리세이루}
  - {en: Costa Nova, ko: 코스타 노바}
  - {en: Ovos moles, ko: 오부스 몰레스}
nearby:
  - {name: Costa Nova, nameKo: 코스타 노바, lat: 40.613, lng: -8.75, travelMinutes: 35}
passInfo:
  mainStation: Aveiro
  passes: [eurailGlobal, eurailOneCountry]
  reservations:
    en: Alfa Pendular and Intercidades trains need a reservation; regional and urban trains do not.
    ko: 알파 펜둘라르와 IC는 예약이 필요하고 지역·근교 열차는 예약 없이 타요.
connections:
  - id: porto-aveiro-train
    mode: train
    operatorId: cp
    calls: {porto: 0, aveiro: 72}
    fareEur: 4
    isPassCovered: true
    isApproximate: true
places:
  - id: central-canal
    name: Central Canal
    nameKo: 중앙 운하
    kind: ride
    lat: 40.6415
    lng: -8.65268
    visitMinutes: 60
    description: {en: "Board a painted moliceiro here", ko: "몰리세이루 배를 타는 곳"}
  - id: costa-nova
    name: Costa Nova
    nameKo: 코스타 노바
    kind: district
    lat: 40.61477
    lng: -8.75057
    visitMinutes: 120
    description: {en: "Striped cottages between lagoon and sea", ko: "줄무늬 집이 늘어선 바닷가"}
  - id: praca-do-peixe
    name: Praça do Peixe
    nameKo: 어시장 광장
    kind: square
    lat: 40.6424
    lng: -8.6554
    visitMinutes: 30
    description: {en: "Seafood restaurants round the fish market", ko: "해산물 식당이 모인 광장"}
  - id: barra-lighthouse
    name: Barra Lighthouse
    nameKo: 바하 등대
    kind: landmark
    lat: 40.64287
    lng: -8.74797
    visitMinutes: 30
    description: {en: "Portugal's tallest, in red and white", ko: "포르투갈에서 가장 높은 등대"}
  - id: vista-alegre
    name: Vista Alegre
    nameKo: 비스타 알레그르
    kind: museum
    lat: 40.58918
    lng: -8.68374
    visitMinutes: 90
    description: {en: "Porcelain museum and factory village", ko: "도자기 공장 마을과 박물관"}
