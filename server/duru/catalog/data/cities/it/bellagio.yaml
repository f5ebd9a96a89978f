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
places:
  - id: villa-melzi
    name: Villa Melzi
    nameKo: 빌라 멜치
    kind: park
    lat: 45.979
    lng: 9.2532
    visitMinutes: 75
    description: {en: "Azaleas and a pavilion on the water", ko: "호숫가 정자와 철쭉 정원"}
  - id: salita-serbelloni
    name: Salita Serbelloni
    nameKo: 세르벨로니 계단
    kind: district
    lat: 45.9872
    lng: 9.2612
    visitMinutes: 45
    description: {en: "The stepped lane in all the photographs", ko: "호수가 보이는 돌계단 골목"}
  - id: villa-carlotta
    name: Villa Carlotta
    nameKo: 빌라 카를로타
    kind: park
    lat: 45.98619
    lng: 9.23053
    visitMinutes: 100
    description: {en: "Canova and camellias, a ferry away", ko: "배로 건너가는 꽃의 저택"}
  - id: madonna-del-ghisallo
    name: Madonna del Ghisallo
    nameKo: 기살로 성당
    kind: viewpoint
    lat: 45.92426
    lng: 9.26777
    visitMinutes: 60
    description: {en: "The cyclists' shrine at the top of a climb", ko: "자전거 선수들의 고갯마루 성지"}
