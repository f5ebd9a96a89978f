id: bellagio
name: Bellagio
nameKo: 벨라조
localName: Bellagio
aliases: [벨라지오]
country: IT
area: southern
lat: 45.9875
lng: 9.2617
timezone: Europe/Rome
rank: 250
nights: {min: 0, usual: 1, max: 3}
bestMonths: [5, 6, 9, 10]
suits: [couple]
tastes: [romance, villages]
scene: alpine-lake
palette: golden
description:
  en: Stepped lanes drop to the water where Lake Como forks. Azaleas fill the villa gardens in spring.
  ko: 코모 호수가 갈라지는 곶에 자리한 마을이에요. 돌계단 골목 끝마다 호수가 반짝여요.
activities:
  - {en: Villa Melzi, ko: 빌라 멜치}
  - {en: Salita Serbelloni, ko: 세르벨로니 계단}
nearby:
  - {name: Varenna, nameKo: 바렌나, lat: 46.01, lng: 9.284, travelMinutes: 15}
connections:
  - id: como-bellagio-ferry
    mode: ferry
    operatorId: navigazione-laghi
    calls: {como: 0, bellagio: 50}
    fareEur: 15
    isApproximate: true
