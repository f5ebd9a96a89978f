id: urbino
name: Urbino
nameKo: 우르비노
localName: Urbino
country: IT
area: southern
lat: 43.725
lng: 12.6365
timezone: Europe/Rome
rank: 500
nights: {min: 0, usual: 1, max: 2}
bestMonths: [4, 5, 6, 9, 10]
suits: [solo, couple]
tastes: [art, history]
scene: hill-town
palette: spring
description:
  en: Raphael was born beneath the twin turrets of the ducal palace. The brick town has barely changed since.
  ko: 라파엘로가 태어난 르네상스 언덕 도시예요. 쌍둥이 탑의 공작 궁전이 미술관이 됐어요.
activities:
  - {en: Ducal Palace, ko: 두칼레 궁전}
  - {en: Raphael's house, ko: 라파엘로 생가}
nearby:
  - {name: Pesaro, nameKo: 페사로, lat: 43.9092, lng: 12.9164, travelMinutes: 50}
connections:
  - id: rimini-urbino-train
    mode: train
    operatorId: trenitalia
    calls: {rimini: 0, urbino: 90}
    fareEur: 8
    isPassCovered: true
    changeAt: [Pesaro]
    isApproximate: true
