id: manchester
name: Manchester
nameKo: 맨체스터
localName: Manchester
country: GB
area: western
lat: 53.4808
lng: -2.2426
timezone: Europe/London
rank: 110
nights: {min: 1, usual: 2, max: 3}
bestMonths: [4, 5, 8, 9, 10]
suits: [solo, friends]
tastes: [nightlife, history, shopping]
scene: metropolis
palette: autumn
description:
  en: Red-brick mills now hold bars and record shops. On match days the city splits into red and blue.
  ko: 붉은 벽돌 공장이 바와 음반 가게로 바뀌었어요. 경기 날이면 도시가 빨강과 파랑으로 나뉘어요.
activities:
  - {en: Football match, ko: 축구 직관}
  - {en: Rylands Library, ko: 존 라일랜즈 도서관}
  - {en: Northern Quarter, ko: 노던 쿼터}
nearby:
  - {name: Liverpool, nameKo: 리버풀, lat: 53.4055, lng: -2.987, travelMinutes: 40}
  - {name: Chester, nameKo: 체스터, lat: 53.1905, lng: -2.8915, travelMinutes: 60}
  - {name: Castleton, nameKo: 캐슬턴, lat: 53.3432, lng: -1.7757, travelMinutes: 70}
passInfo:
  mainStation: Manchester Piccadilly
  passes: [eurailGlobal, britRail]
  reservations:
    en: Daytime trains need no reservation; where seats can be reserved, it is free at a station.
    ko: 주간 열차는 예약 없이 타요. 지정석이 있는 열차는 역에서 무료로 예약할 수 있어요.
