id: saint-jean-pied-de-port
name: Saint-Jean-Pied-de-Port
nameKo: 생장피에드포르
localName: Saint-Jean-Pied-de-Port
aliases: [생장, 생장 피드포르, 산티아고 순례길]
country: FR
area: western
lat: 43.1633
lng: -1.236
timezone: Europe/Paris
rank: 250
nights: {min: 1, usual: 1, max: 2}
bestMonths: [4, 5, 6, 9, 10]
suits: [solo, friends]
tastes: [villages, nature, history]
scene: hill-town
palette: sunrise
description:
  en: Pilgrims collect their first stamp in this red-shuttered town. The Camino climbs the Pyrenees next morning.
  ko: 산티아고 순례길 프랑스 길이 시작되는 마을이에요. 첫 도장을 받고 피레네를 넘어요.
activities:
  - {en: Camino start, ko: 순례길 출발}
  - {en: Citadel, ko: 성채 전망}
nearby:
  - {name: Roncesvalles, nameKo: 론세스바예스, lat: 43.0092, lng: -1.3197, travelMinutes: 40}
  - {name: Bayonne, nameKo: 바욘, lat: 43.4915, lng: -1.4755, travelMinutes: 62}
