id: moustiers-sainte-marie
name: Moustiers-Sainte-Marie
nameKo: 무스티에생트마리
localName: Moustiers-Sainte-Marie
aliases: [베르동, Verdon, 무스티에]
country: FR
area: western
lat: 43.8472
lng: 6.2214
timezone: Europe/Paris
rank: 250
nights: {min: 1, usual: 2, max: 3}
bestMonths: [5, 6, 7, 8, 9]
suits: [couple, family, friends]
tastes: [villages, nature]
scene: hill-town
palette: noon
description:
  en: A gold star hangs between the cliffs above the roofs. The turquoise Verdon gorge opens just below.
  ko: 두 절벽 사이에 금빛 별이 걸린 도자기 마을이에요. 에메랄드빛 베르동 협곡이 바로 아래예요.
activities:
  - {en: Verdon kayaking, ko: 베르동 카약}
  - {en: Valensole lavender, ko: 발랑솔 라벤더}
nearby:
  - {name: Valensole, nameKo: 발랑솔, lat: 43.8375, lng: 5.9833, travelMinutes: 35}
  - {name: Lac de Sainte-Croix, nameKo: 생트크루아 호수, lat: 43.764, lng: 6.184, travelMinutes: 15}
connections:
  - id: aix-en-provence-moustiers-sainte-marie-bus
    mode: bus
    operatorId: zou
    calls: {aix-en-provence: 0, moustiers-sainte-marie: 135}
    fareEur: 15
    changeAt: [Riez]
    isApproximate: true
