id: alberobello
name: Alberobello
nameKo: 알베로벨로
localName: Alberobello
country: IT
area: southern
lat: 40.784
lng: 17.237
timezone: Europe/Rome
rank: 150
nights: {min: 0, usual: 1, max: 2}
bestMonths: [4, 5, 6, 9, 10]
suits: [solo, couple, family]
tastes: [villages, romance]
scene: white-village
palette: noon
description:
  en: Over a thousand white trulli wear cone-shaped stone roofs. Many are now tiny shops and guest rooms.
  ko: 고깔 지붕을 얹은 하얀 집 트룰리가 모여 있어요. 스머프 마을 같은 골목에서 묵어 보세요.
activities:
  - {en: Trulli lanes, ko: 트룰리 골목}
  - {en: Trullo stay, ko: 트룰로 숙박}
nearby:
  - {name: Locorotondo, nameKo: 로코로톤도, lat: 40.7557, lng: 17.3262, travelMinutes: 15}
connections:
  - id: bari-alberobello-bus
    mode: bus
    operatorId: fse
    calls: {bari: 0, alberobello: 65}
    fareEur: 6
    isApproximate: true
