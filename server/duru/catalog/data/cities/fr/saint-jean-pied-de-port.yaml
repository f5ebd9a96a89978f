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
places:
  - id: pilgrim-office
    name: Pilgrim Office
    nameKo: 순례자 사무소
    kind: landmark
    lat: 43.1636
    lng: -1.235
    visitMinutes: 30
    description: {en: "Get your credential and the weather report", ko: "순례자 여권을 받는 곳"}
  - id: citadel
    name: Citadel
    nameKo: 생장 성채
    kind: viewpoint
    lat: 43.1625
    lng: -1.2325
    visitMinutes: 40
    description: {en: "Grassy bastions facing the Pyrenees", ko: "피레네를 바라보는 풀밭 요새"}
  - id: porte-saint-jacques
    name: Porte Saint-Jacques
    nameKo: 생자크 문
    kind: landmark
    lat: 43.1645
    lng: -1.2331
    visitMinutes: 15
    description: {en: "The gate by which pilgrims enter", ko: "순례자가 마을로 들어서는 문"}
  - id: notre-dame-du-bout-du-pont
    name: Notre-Dame du Bout du Pont
    nameKo: 노트르담 성당
    kind: church
    lat: 43.1624
    lng: -1.2365
    visitMinutes: 20
    description: {en: "Red stone beside the bridge over the Nive", ko: "니브강 다리 옆의 붉은 성당"}
  - id: rue-despagne
    name: Rue d'Espagne
    nameKo: 에스파뉴 거리
    kind: shoppingStreet
    lat: 43.1616
    lng: -1.2365
    visitMinutes: 30
    description: {en: "Espadrilles and last supplies for the trail", ko: "순례 준비물과 에스파드리유"}
