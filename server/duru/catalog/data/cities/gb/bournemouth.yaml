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
