id: cavtat
name: Cavtat
nameKo: 차브타트
localName: Cavtat
aliases: [차브탓]
country: HR
area: southern
lat: 42.5817
lng: 18.2175
timezone: Europe/Zagreb
rank: 350
nights: {min: 0, usual: 1, max: 3}
bestMonths: [5, 6, 7, 9]
suits: [couple, family]
tastes: [beach, villages]
scene: beach
palette: golden
description:
  en: Pines shade a path around two quiet bays. Boats cross to Dubrovnik's old port in under an hour.
  ko: 소나무 길이 조용한 두 만을 감싸고 돌아요. 두브로브니크까지 배로 한 시간이 안 걸려요.
activities:
  - {en: Seaside path, ko: 해안 산책}
  - {en: Swimming, ko: 바다 수영}
nearby:
  - {name: Dubrovnik, nameKo: 두브로브니크, lat: 42.6412, lng: 18.1094, travelMinutes: 35}
connections:
  - id: dubrovnik-cavtat-bus
    mode: bus
    operatorId: libertas
    service: "10"
    calls: {dubrovnik: 0, cavtat: 35}
    fareEur: 4
    isApproximate: true
places:
  - id: racic-mausoleum
    name: Račić Mausoleum
    nameKo: 라치치 영묘
    kind: landmark
    lat: 42.58474
    lng: 18.21378
    visitMinutes: 40
    description: {en: "Meštrović's white chapel on the hilltop", ko: "언덕 위 메슈트로비치의 하얀 영묘"}
  - id: old-cavtat
    name: Old Cavtat
    nameKo: 차브타트 구시가
    kind: district
    lat: 42.5822
    lng: 18.21753
    visitMinutes: 60
    description: {en: "Stone lanes on the site of Roman Epidaurum", ko: "로마 도시 터의 돌 골목"}
  - id: kupari-beach
    name: Kupari Beach
    nameKo: 쿠파리 해변
    kind: beach
    lat: 42.61977
    lng: 18.19254
    visitMinutes: 120
    description: {en: "Clear, shallow water across the bay", ko: "만 건너편의 얕고 맑은 해변"}
  - id: sokol-fortress
    name: Sokol Fortress
    nameKo: 소콜 요새
    kind: castle
    lat: 42.54194
    lng: 18.40889
    visitMinutes: 120
    isExcursion: true
    description: {en: "A fort grown out of a single crag", ko: "바위 하나에 올라앉은 요새"}
