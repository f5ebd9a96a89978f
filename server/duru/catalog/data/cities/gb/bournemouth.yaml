id: bournemouth
name: Bournemouth
nameKo: 본머스
localName: Bournemouth
aliases: [쥐라기 해안, Jurassic Coast]
country: GB
area: western
lat: 50.7192
lng: -1.879
timezone: Europe/London
rank: 350
nights: {min: 1, usual: 2, max: 3}
bestMonths: [6, 7, 8, 9]
suits: [family, friends]
tastes: [beach, nature]
scene: beach
palette: noon
description:
  en: Miles of sand run beneath pine-topped cliffs. The Jurassic Coast's arches begin across the bay.
  ko: 소나무 언덕 아래 모래 해변이 길게 이어져요. 더들 도어가 있는 쥐라기 해안이 가까워요.
activities:
  - {en: Durdle Door, ko: 더들 도어}
  - {en: Beach and pier, ko: 해변과 부두}
  - {en: Old Harry Rocks, ko: 올드 해리 록스}
nearby:
  - {name: Durdle Door, nameKo: 더들 도어, lat: 50.6211, lng: -2.2767, travelMinutes: 55}
  - {name: Corfe Castle, nameKo: 코프성, lat: 50.6395, lng: -2.0567, travelMinutes: 45}
passInfo:
  mainStation: Bournemouth
  passes: [eurailGlobal, britRail]
  reservations:
    en: Daytime trains need no reservation; where seats can be reserved, it is free at a station.
    ko: 주간 열차는 예약 없이 타요. 지정석이 있는 열차는 역에서 무료로 예약할 수 있어요.
places:
  - id: durdle-door
    name: Durdle Door
    nameKo: 더들 도어
    kind: nature
    lat: 50.62111
    lng: -2.27667
    visitMinutes: 270
    isExcursion: true
    description: {en: "A limestone arch on the Jurassic Coast", ko: "쥐라기 해안의 석회암 아치"}
  - id: bournemouth-pier
    name: Bournemouth Pier
    nameKo: 본머스 피어
    kind: beach
    lat: 50.71611
    lng: -1.87564
    visitMinutes: 90
    description: {en: "Sand and painted huts on either side", ko: "양옆으로 펼쳐진 모래 해변"}
  - id: russell-cotes-museum
    name: Russell-Cotes Museum
    nameKo: 러셀 코츠 미술관
    kind: gallery
    lat: 50.7176
    lng: -1.8707
    visitMinutes: 75
    closedOn: [mon]
    description: {en: "A collector's exuberant clifftop villa", ko: "수집가의 화려한 절벽 위 저택"}
  - id: old-harry-rocks
    name: Old Harry Rocks
    nameKo: 올드 해리 록스
    kind: nature
    lat: 50.6423
    lng: -1.9236
    visitMinutes: 180
    isExcursion: true
    description: {en: "Chalk stacks at the end of an easy walk", ko: "산책길 끝의 하얀 바위 기둥"}
  - id: corfe-castle
    name: Corfe Castle
    nameKo: 코프성
    kind: castle
    lat: 50.6399
    lng: -2.0589
    visitMinutes: 180
    isExcursion: true
    description: {en: "Shattered towers over a stone village", ko: "돌 마을 위의 무너진 성"}
  - id: westbeach
    name: WestBeach
    kind: restaurant
    lat: 50.7156
    lng: -1.87761
    visitMinutes: 75
    description: {en: "Fish on a deck beside the sand", ko: "모래밭 옆에서 먹는 생선 요리"}
