id: bath
name: Bath
nameKo: 바스
localName: Bath
aliases: [배스]
country: GB
area: western
lat: 51.3813
lng: -2.359
timezone: Europe/London
rank: 109
nights: {min: 0, usual: 1, max: 2}
bestMonths: [4, 5, 6, 9, 12]
suits: [solo, couple, family]
tastes: [history, romance]
scene: spa
palette: golden
description:
  en: Roman baths still steam beside the abbey. Georgian crescents sweep across the hills above.
  ko: 로마 시대 목욕탕에서 지금도 김이 올라와요. 언덕에는 초승달 모양 저택이 이어져요.
activities:
  - {en: Roman Baths, ko: 로만 바스}
  - {en: Royal Crescent, ko: 로열 크레센트}
  - {en: Rooftop spa, ko: 루프톱 온천}
nearby:
  - {name: Stonehenge, nameKo: 스톤헨지, lat: 51.1789, lng: -1.8261, travelMinutes: 60}
  - {name: Castle Combe, nameKo: 캐슬 쿰, lat: 51.4934, lng: -2.229, travelMinutes: 35}
  - {name: Bristol, nameKo: 브리스틀, lat: 51.453, lng: -2.597, travelMinutes: 15}
passInfo:
  mainStation: Bath Spa
  passes: [eurailGlobal, britRail]
  reservations:
    en: Daytime trains need no reservation; where seats can be reserved, it is free at a station.
    ko: 주간 열차는 예약 없이 타요. 지정석이 있는 열차는 역에서 무료로 예약할 수 있어요.
places:
  - id: roman-baths
    name: Roman Baths
    nameKo: 로만 바스
    kind: ruins
    lat: 51.381
    lng: -2.35949
    visitMinutes: 120
    bookAhead: true
    description: {en: "A steaming Roman pool, for looking only", ko: "지금도 김이 나는 로마 목욕탕"}
  - id: royal-crescent
    name: Royal Crescent
    nameKo: 로열 크레센트
    kind: landmark
    lat: 51.38694
    lng: -2.36833
    visitMinutes: 30
    description: {en: "Thirty houses in one sweeping curve", ko: "서른 채가 이어진 초승달 저택"}
  - id: bath-abbey
    name: Bath Abbey
    nameKo: 바스 수도원
    kind: church
    lat: 51.38139
    lng: -2.35889
    visitMinutes: 40
    description: {en: "Angels climb ladders on the west front", ko: "천사가 사다리를 오르는 정면"}
  - id: pulteney-bridge
    name: Pulteney Bridge
    nameKo: 펄트니 다리
    kind: landmark
    lat: 51.38306
    lng: -2.35778
    visitMinutes: 20
    description: {en: "Shops on a bridge above a horseshoe weir", ko: "상점이 늘어선 다리와 말굽 둑"}
  - id: thermae-bath-spa
    name: Thermae Bath Spa
    nameKo: 서미 바스 스파
    kind: spa
    lat: 51.38077
    lng: -2.3614
    visitMinutes: 150
    bookAhead: true
    description: {en: "Bathe in the spring water on the roof", ko: "옥상 노천탕에서 즐기는 온천"}
  - id: the-circus
    name: The Circus
    nameKo: 더 서커스
    kind: square
    lat: 51.386
    lng: -2.364
    visitMinutes: 15
    description: {en: "A full circle of Georgian houses", ko: "원을 그리는 조지 왕조풍 주택"}
  - id: jane-austen-centre
    name: Jane Austen Centre
    nameKo: 제인 오스틴 센터
    kind: museum
    lat: 51.384
    lng: -2.36316
    visitMinutes: 60
    description: {en: "Her Bath years, told in costume", ko: "의상과 함께 보는 작가의 삶"}
  - id: prior-park
    name: Prior Park
    nameKo: 프라이어 파크
    kind: park
    lat: 51.3672
    lng: -2.34374
    visitMinutes: 60
    description: {en: "A Palladian bridge in a green valley", ko: "초록 골짜기의 지붕 다리"}
  - id: stonehenge
    name: Stonehenge
    nameKo: 스톤헨지
    kind: ruins
    lat: 51.17889
    lng: -1.82611
    visitMinutes: 240
    bookAhead: true
    isExcursion: true
    description: {en: "The stone circle, an hour away by tour bus", ko: "버스로 한 시간 거리의 거석 유적"}
  - id: sally-lunns
    name: Sally Lunn's
    nameKo: 샐리 런
    kind: cafe
    lat: 51.38073
    lng: -2.35824
    visitMinutes: 45
    description: {en: "Big soft buns in a very old house", ko: "오래된 집에서 먹는 큼직한 번"}
  - id: the-chequers
    name: The Chequers
    kind: restaurant
    lat: 51.38749
    lng: -2.36498
    visitMinutes: 75
    description: {en: "A gastropub near the Royal Crescent", ko: "로열 크레센트 근처의 펍 요리"}
  - id: milsom-street
    name: Milsom Street
    nameKo: 밀섬 스트리트
    kind: shoppingStreet
    lat: 51.3839
    lng: -2.36139
    visitMinutes: 40
    description: {en: "Fashionable since Jane Austen's day", ko: "제인 오스틴 시대부터의 쇼핑가"}
