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
