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
places:
  - id: ducal-palace
    name: Ducal Palace
    nameKo: 두칼레 궁전
    localName: Palazzo Ducale
    kind: palace
    lat: 43.72424
    lng: 12.63599
    visitMinutes: 120
    closedOn: [mon]
    description: {en: "Piero's Flagellation and an inlaid study", ko: "상감 서재와 피에로의 걸작"}
  - id: raphael-s-house
    name: Raphael's House
    nameKo: 라파엘로 생가
    localName: Casa Natale di Raffaello
    kind: museum
    lat: 43.72705
    lng: 12.63536
    visitMinutes: 40
    description: {en: "His father's workshop and an early fresco", ko: "소년 라파엘로가 자란 집"}
  - id: urbino-cathedral
    name: Urbino Cathedral
    nameKo: 우르비노 대성당
    kind: church
    lat: 43.725
    lng: 12.63639
    visitMinutes: 20
    description: {en: "Neoclassical, with works by Barocci", ko: "궁전 옆 신고전주의 성당"}
  - id: porta-valbona
    name: Porta Valbona
    nameKo: 발보나 문
    kind: viewpoint
    lat: 43.72468
    lng: 12.63463
    visitMinutes: 15
    description: {en: "Look up at the palace's twin turrets", ko: "쌍둥이 탑을 올려다보는 성문"}
