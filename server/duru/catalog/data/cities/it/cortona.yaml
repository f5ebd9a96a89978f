id: cortona
name: Cortona
nameKo: 코르토나
localName: Cortona
country: IT
area: southern
lat: 43.2752
lng: 11.9852
timezone: Europe/Rome
rank: 500
nights: {min: 0, usual: 1, max: 2}
bestMonths: [4, 5, 6, 9, 10]
suits: [couple]
tastes: [villages, romance, food]
scene: hill-town
palette: sunset
description:
  en: Etruscan walls hold a steep town above Lake Trasimeno. Under the Tuscan Sun made its terraces famous.
  ko: 영화 투스카니의 태양에 나온 언덕 마을이에요. 성벽에서 트라시메노 호수가 보여요.
activities:
  - {en: Via Nazionale, ko: 나치오날레 거리}
  - {en: Fortress walk, ko: 요새 산책}
nearby:
  - {name: Arezzo, nameKo: 아레초, lat: 43.465, lng: 11.882, travelMinutes: 40}
places:
  - id: santa-margherita
    name: Santa Margherita
    nameKo: 산타 마르게리타 성당
    kind: church
    lat: 43.27654
    lng: 11.99237
    visitMinutes: 60
    description: {en: "A steep climb with lake views", ko: "호수를 보며 오르는 언덕 성당"}
  - id: le-celle
    name: Le Celle
    nameKo: 레 첼레 수도원
    kind: church
    lat: 43.29422
    lng: 12.00087
    visitMinutes: 60
    description: {en: "St Francis's hermitage beside a stream", ko: "계곡 옆 프란치스코의 은둔소"}
  - id: cortona-cathedral
    name: Cortona Cathedral
    nameKo: 코르토나 대성당
    kind: church
    lat: 43.27639
    lng: 11.98417
    visitMinutes: 25
    description: {en: "Its square looks over the Val di Chiana", ko: "평원이 내려다보이는 성당 앞"}
  - id: san-francesco
    name: San Francesco
    nameKo: 산 프란체스코 성당
    kind: church
    lat: 43.27524
    lng: 11.98685
    visitMinutes: 20
    description: {en: "Keeps the saint's tunic and cushion", ko: "성인의 수도복을 간직한 곳"}
