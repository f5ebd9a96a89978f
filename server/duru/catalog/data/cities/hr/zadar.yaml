id: zadar
name: Zadar
nameKo: 자다르
localName: Zadar
country: HR
area: southern
lat: 44.1156
lng: 15.2253
timezone: Europe/Zagreb
rank: 150
nights: {min: 1, usual: 2, max: 3}
bestMonths: [5, 6, 7, 9]
suits: [solo, couple, friends]
tastes: [history, beach, romance]
scene: harbour
palette: sunset
description:
  en: Waves play an organ built into the sea steps. Crowds gather there each evening, beside a Roman forum.
  ko: 파도가 바다 오르간을 연주하는 도시예요. 저녁이면 모두 계단에 앉아 노을을 기다려요.
activities:
  - {en: Sea Organ, ko: 바다 오르간}
  - {en: Sun Salutation, ko: 태양의 인사}
  - {en: Roman Forum, ko: 로마 포럼}
nearby:
  - {name: Nin, nameKo: 닌, lat: 44.2425, lng: 15.184, travelMinutes: 30}
  - {name: Plitvice Lakes, nameKo: 플리트비체, lat: 44.8804, lng: 15.616, travelMinutes: 120}
connections:
  - id: zagreb-zadar-bus-arriva-croatia
    mode: bus
    operatorId: arriva-croatia
    calls: {zagreb: 0, zadar: 210}
    fareEur: 20
    isApproximate: true
  - id: zadar-split-bus-flixbus
    mode: bus
    operatorId: flixbus
    calls: {zadar: 0, split: 140}
    fareEur: 15
    isApproximate: true
places:
  - id: sea-organ
    name: Sea Organ
    nameKo: 바다 오르간
    kind: landmark
    lat: 44.11722
    lng: 15.22
    visitMinutes: 45
    description: {en: "Waves push air through 35 pipes", ko: "파도가 연주하는 35개의 파이프"}
  - id: greeting-to-the-sun
    name: Greeting to the Sun
    nameKo: 태양의 인사
    kind: landmark
    lat: 44.11756
    lng: 15.2198
    visitMinutes: 20
    description: {en: "A solar disc that lights up after dusk", ko: "해가 지면 빛나는 원형 바닥"}
  - id: church-of-st-donatus
    name: Church of St Donatus
    nameKo: 성 도나트 성당
    kind: church
    lat: 44.11582
    lng: 15.22448
    visitMinutes: 30
    description: {en: "A round church built from the Roman forum", ko: "로마 포럼의 돌로 지은 원형 성당"}
  - id: zadar-cathedral
    name: Zadar Cathedral
    nameKo: 성 아나스타시아 대성당
    kind: church
    lat: 44.11611
    lng: 15.22444
    visitMinutes: 40
    description: {en: "Climb the bell tower for the islands", ko: "섬들이 보이는 종탑"}
  - id: roman-forum
    name: Roman Forum
    nameKo: 로마 포럼
    kind: ruins
    lat: 44.11554
    lng: 15.22401
    visitMinutes: 20
    description: {en: "Columns lie open beside the sea", ko: "바닷가에 펼쳐진 로마 광장 터"}
  - id: fosa
    name: Foša
    nameKo: 포샤
    kind: restaurant
    lat: 44.11138
    lng: 15.22804
    visitMinutes: 90
    description: {en: "Fish on a terrace under the walls", ko: "성벽 아래 항구의 생선 요리"}
  - id: kalelarga
    name: Kalelarga
    nameKo: 칼레라르가
    kind: shoppingStreet
    lat: 44.1148
    lng: 15.227
    visitMinutes: 30
    description: {en: "The Roman main street, still the busiest", ko: "로마 시대부터의 중심 거리"}
