id: cuenca
name: Cuenca
nameKo: 쿠엥카
localName: Cuenca
aliases: [쿠엔카]
country: ES
area: southern
lat: 40.0775
lng: -2.131
timezone: Europe/Madrid
rank: 250
nights: {min: 0, usual: 1, max: 2}
bestMonths: [4, 5, 6, 9, 10]
suits: [solo, couple]
tastes: [history, art, nature]
scene: cliffs
palette: autumn
description:
  en: Wooden balconies hang over a gorge from the old town's edge. One such house holds abstract Spanish art.
  ko: 절벽 끝에 매달린 집으로 유명한 요새 도시예요. 협곡의 철교에서 보는 야경이 근사해요.
activities:
  - {en: Hanging Houses, ko: 매달린 집}
  - {en: San Pablo Bridge, ko: 산 파블로 다리}
  - {en: Abstract art, ko: 추상 미술관}
nearby:
  - {name: Ciudad Encantada, nameKo: 시우다드 엔칸타다, lat: 40.208, lng: -2.01, travelMinutes: 40}
passInfo:
  mainStation: Cuenca-Fernando Zóbel
  passes: [eurailGlobal, eurailOneCountry]
  reservations:
    en: AVE, Alvia and other long-distance Renfe trains need a reservation.
    ko: AVE, 알비아 등 렌페 장거리 열차는 예약이 필요해요.
connections:
  - id: madrid-valencia-train
    mode: train
    operatorId: renfe
    service: AVE
    calls: {madrid: 0, cuenca: 56, valencia: 118}
    fareEur: 40
    isPassCovered: true
    reservationEur: 10
    isApproximate: true
places:
  - id: hanging-houses
    name: Hanging Houses
    nameKo: 매달린 집
    kind: landmark
    lat: 40.07784
    lng: -2.12834
    visitMinutes: 40
    description: {en: "Best seen from the iron footbridge", ko: "철교에서 보는 절벽 끝 발코니"}
  - id: cuenca-cathedral
    name: Cuenca Cathedral
    nameKo: 쿠엥카 대성당
    kind: church
    lat: 40.07849
    lng: -2.12901
    visitMinutes: 50
    description: {en: "Early Gothic with abstract windows", ko: "추상 색유리를 끼운 고딕 성당"}
  - id: museum-of-spanish-abstract-art
    name: Museum of Spanish Abstract Art
    nameKo: 스페인 추상 미술관
    kind: gallery
    lat: 40.07775
    lng: -2.12856
    visitMinutes: 60
    closedOn: [mon]
    description: {en: "Free, and inside the Hanging Houses", ko: "매달린 집 안의 무료 미술관"}
  - id: castle-viewpoint
    name: Castle Viewpoint
    nameKo: 쿠엥카 성터
    kind: viewpoint
    lat: 40.08159
    lng: -2.12663
    visitMinutes: 40
    description: {en: "Both gorges from the top of town", ko: "두 협곡이 보이는 마을 꼭대기"}
  - id: mangana-tower
    name: Mangana Tower
    nameKo: 망가나 탑
    kind: landmark
    lat: 40.07657
    lng: -2.13157
    visitMinutes: 15
    description: {en: "A clock tower on the old citadel", ko: "옛 성채 터의 시계탑"}
  - id: figon-del-huecar
    name: Figón del Huécar
    kind: restaurant
    lat: 40.07959
    lng: -2.12913
    visitMinutes: 75
    description: {en: "Game pâté on a terrace over the gorge", ko: "협곡 위 테라스의 향토 요리"}
  - id: gourmet-anton
    name: Gourmet Antón
    kind: store
    lat: 40.07082
    lng: -2.13488
    visitMinutes: 25
