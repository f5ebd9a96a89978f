id: naxos
name: Naxos
nameKo: 낙소스
localName: Νάξος
country: GR
area: southern
lat: 37.1055
lng: 25.376
timezone: Europe/Athens
rank: 350
nights: {min: 2, usual: 3, max: 5}
bestMonths: [5, 6, 7, 8, 9]
suits: [couple, family]
tastes: [beach, villages, food]
scene: ruins
palette: sunset
description:
  en: A lone marble doorway greets the ferry. The largest Cycladic island has long sands and farming villages.
  ko: 항구에 들어서면 거대한 대리석 문이 맞아 줘요. 얕고 긴 해변이 많아 아이와 가기 좋아요.
activities:
  - {en: Portara sunset, ko: 포르타라 노을}
  - {en: Plaka beach, ko: 플라카 해변}
  - {en: Mountain villages, ko: 산골 마을}
nearby:
  - {name: Paros, nameKo: 파로스, lat: 37.085, lng: 25.15, travelMinutes: 45}
connections:
  - id: athens-santorini-ferry-via-paros
    mode: ferry
    operatorId: blue-star-ferries
    calls: {athens: 0, paros: 255, naxos: 320, santorini: 465}
    fareEur: 55
    isApproximate: true
  - id: mykonos-santorini-ferry-via-naxos
    mode: ferry
    operatorId: seajets
    calls: {mykonos: 0, naxos: 45, santorini: 140}
    fareEur: 90
    months: [4, 5, 6, 7, 8, 9, 10]
    isApproximate: true
places:
  - id: portara
    name: Portara
    nameKo: 포르타라
    kind: ruins
    lat: 37.1103
    lng: 25.37226
    visitMinutes: 45
    description: {en: "A temple door that frames the sunset", ko: "노을을 담는 신전의 문"}
  - id: kastro
    name: Kastro
    nameKo: 카스트로
    kind: district
    lat: 37.10558
    lng: 25.37725
    visitMinutes: 75
    description: {en: "Venetian mansions above the old market", ko: "옛 시장 위 베네치아 성채"}
  - id: temple-of-demeter
    name: Temple of Demeter
    nameKo: 데메테르 신전
    kind: ruins
    lat: 37.02905
    lng: 25.43126
    visitMinutes: 45
    description: {en: "White marble among the fields", ko: "들판에 선 흰 대리석 신전"}
  - id: apeiranthos
    name: Apeiranthos
    nameKo: 아피란토스
    kind: district
    lat: 37.07147
    lng: 25.52025
    visitMinutes: 90
    description: {en: "A mountain village paved in marble", ko: "대리석이 깔린 산골 마을"}
  - id: mount-zas
    name: Mount Zas
    nameKo: 자스산
    kind: nature
    lat: 37.0305
    lng: 25.5023
    visitMinutes: 240
    isExcursion: true
    description: {en: "The highest peak in the Cyclades", ko: "키클라데스에서 가장 높은 산"}
