id: ravello
name: Ravello
nameKo: 라벨로
localName: Ravello
country: IT
area: southern
lat: 40.6492
lng: 14.6117
timezone: Europe/Rome
rank: 250
nights: {min: 0, usual: 1, max: 2}
bestMonths: [5, 6, 9, 10]
suits: [couple]
tastes: [romance, villages]
scene: cliffs
palette: spring
description:
  en: Villa gardens hang high above the Amalfi Coast. Summer concerts are staged against the open sea.
  ko: 아말피 해안을 내려다보는 정원 마을이에요. 여름이면 바다를 배경으로 음악회가 열려요.
activities:
  - {en: Villa Rufolo, ko: 빌라 루폴로}
  - {en: Infinity Terrace, ko: 무한의 테라스}
nearby:
  - {name: Amalfi, nameKo: 아말피, lat: 40.634, lng: 14.6027, travelMinutes: 30}
connections:
  - id: amalfi-ravello-bus
    mode: bus
    operatorId: sita-sud
    calls: {amalfi: 0, ravello: 20}
    fareEur: 2
    isApproximate: true
places:
  - id: villa-rufolo
    name: Villa Rufolo
    nameKo: 빌라 루폴로
    kind: park
    lat: 40.64867
    lng: 14.61269
    visitMinutes: 60
    description: {en: "The pine and twin domes above the sea", ko: "소나무와 두 돔 너머의 바다"}
  - id: villa-cimbrone
    name: Villa Cimbrone
    nameKo: 빌라 침브로네
    kind: park
    lat: 40.6434
    lng: 14.61039
    visitMinutes: 90
    description: {en: "Gardens ending at the Infinity Terrace", ko: "정원 끝 무한의 테라스"}
  - id: ravello-cathedral
    name: Ravello Cathedral
    nameKo: 라벨로 대성당
    localName: Duomo di Ravello
    kind: church
    lat: 40.6493
    lng: 14.612
    visitMinutes: 25
    description: {en: "A mosaic pulpit carried by six lions", ko: "여섯 사자가 받친 설교단"}
  - id: niemeyer-auditorium
    name: Niemeyer Auditorium
    nameKo: 니마이어 오디토리움
    kind: theatre
    lat: 40.65083
    lng: 14.61437
    visitMinutes: 15
    description: {en: "A white curve of a concert hall", ko: "바다를 향한 하얀 곡선 공연장"}
  - id: san-giovanni-del-toro
    name: San Giovanni del Toro
    nameKo: 산 조반니 델 토로 성당
    kind: church
    lat: 40.6514
    lng: 14.6126
    visitMinutes: 15
    description: {en: "The Jonah mosaic that caught Escher's eye", ko: "요나 모자이크가 있는 작은 성당"}
  - id: cumpa-cosimo
    name: Cumpa' Cosimo
    nameKo: 쿰파 코시모
    kind: restaurant
    lat: 40.65057
    lng: 14.61146
    visitMinutes: 75
    description: {en: "Family trattoria with a pasta sampler", ko: "파스타 모둠이 있는 가족 식당"}
  - id: via-roma
    name: Via Roma
    nameKo: 로마 거리
    kind: shoppingStreet
    lat: 40.6497
    lng: 14.6118
    visitMinutes: 45
    description: {en: "Painted ceramics just off the cathedral square", ko: "대성당 광장 옆 도자기 가게 골목"}
