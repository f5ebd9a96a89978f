id: akureyri
name: Akureyri
nameKo: 아쿠레이리
localName: Akureyri
aliases: [아퀴레이리]
country: IS
area: northern
lat: 65.6826
lng: -18.0907
timezone: Atlantic/Reykjavik
rank: 250
nights: {min: 1, usual: 2, max: 3}
bestMonths: [2, 3, 6, 7, 8, 9]
suits: [solo, couple, family]
tastes: [nature]
scene: fjord
palette: spring
description:
  en: The capital of the north sits at the head of a long fjord. Even its traffic lights are heart-shaped.
  ko: 긴 피오르 안쪽에 자리한 북부의 중심이에요. 신호등 빨간불이 하트 모양이에요.
activities:
  - {en: Goðafoss, ko: 고다포스}
  - {en: Forest Lagoon, ko: 포레스트 라군}
  - {en: Whale watching, ko: 고래 관찰}
nearby:
  - {name: Goðafoss, nameKo: 고다포스, lat: 65.6831, lng: -17.5504, travelMinutes: 35}
  - {name: Siglufjörður, nameKo: 시글뤼피외르뒤르, lat: 66.1614, lng: -18.8855, travelMinutes: 65}
connections:
  - id: reykjavik-akureyri-bus
    mode: bus
    operatorId: straeto
    calls: {reykjavik: 0, akureyri: 390}
    fareEur: 85
    isApproximate: true
  - id: reykjavik-akureyri-flight
    mode: flight
    operatorId: icelandair
    calls: {reykjavik: 0, akureyri: 45}
    fareEur: 130
    isApproximate: true
places:
  - id: godafoss
    name: Goðafoss
    nameKo: 고다포스
    kind: nature
    lat: 65.68313
    lng: -17.55038
    visitMinutes: 150
    isExcursion: true
    description: {en: "A horseshoe fall right by the ring road", ko: "링 로드 옆의 말굽 폭포"}
  - id: akureyri-church
    name: Akureyri Church
    nameKo: 아쿠레이리 교회
    localName: Akureyrarkirkja
    kind: church
    lat: 65.67984
    lng: -18.09097
    visitMinutes: 20
    description: {en: "Twin towers at the top of the steps", ko: "계단 위의 쌍둥이 탑"}
  - id: botanical-garden
    name: Botanical Garden
    nameKo: 아쿠레이리 식물원
    kind: park
    lat: 65.6751
    lng: -18.0934
    visitMinutes: 45
    description: {en: "Flowers just short of the Arctic Circle", ko: "북극권 바로 아래의 꽃밭"}
  - id: akureyri-art-museum
    name: Akureyri Art Museum
    nameKo: 아쿠레이리 미술관
    kind: gallery
    lat: 65.6804
    lng: -18.0919
    visitMinutes: 45
    description: {en: "Icelandic art in a former dairy", ko: "옛 유제품 공장의 미술관"}
  - id: strikid
    name: Strikið
    nameKo: 스트리키드
    kind: restaurant
    lat: 65.68169
    lng: -18.08941
    visitMinutes: 75
    description: {en: "Fish and lamb with a fjord view", ko: "피오르를 보며 먹는 생선과 양고기"}
  - id: blaa-kannan
    name: Bláa Kannan
    nameKo: 블라우아 칸난
    kind: cafe
    lat: 65.6812
    lng: -18.0895
    visitMinutes: 45
    description: {en: "Cakes in the blue corner house", ko: "파란 건물의 케이크 카페"}
  - id: glerartorg
    name: Glerártorg
    nameKo: 글레라우르토르그
    kind: departmentStore
    lat: 65.68762
    lng: -18.10281
    visitMinutes: 40
