id: marbella
name: Marbella
nameKo: 마르베야
localName: Marbella
aliases: [마르벨라]
country: ES
area: southern
lat: 36.51
lng: -4.885
timezone: Europe/Madrid
rank: 350
nights: {min: 0, usual: 2, max: 4}
bestMonths: [4, 5, 6, 9, 10]
suits: [couple, friends]
tastes: [beach, shopping, nightlife]
scene: beach
palette: noon
description:
  en: A flowery old town hides behind the beach clubs. Superyachts moor along the coast at Puerto Banús.
  ko: 요트와 비치 클럽이 늘어선 태양의 해안 휴양지예요. 구시가에는 오렌지 광장이 숨어 있어요.
activities:
  - {en: Orange Square, ko: 오렌지 광장}
  - {en: Puerto Banús, ko: 푸에르토 바누스}
  - {en: Beach clubs, ko: 비치 클럽}
nearby:
  - {name: Ronda, nameKo: 론다, lat: 36.7423, lng: -5.1664, travelMinutes: 80}
connections:
  - id: marbella-ronda-bus
    mode: bus
    operatorId: avanza
    calls: {marbella: 0, ronda: 80}
    fareEur: 7
    isApproximate: true
