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
places:
  - id: rione-monti
    name: Rione Monti
    nameKo: 리오네 몬티
    kind: district
    lat: 40.7825
    lng: 17.2365
    visitMinutes: 100
    description: {en: "A hillside of a thousand trulli", ko: "트룰리 천 채가 모인 언덕"}
  - id: casa-pezzolla
    name: Casa Pezzolla
    nameKo: 카사 페촐라
    kind: museum
    lat: 40.78403
    lng: 17.23895
    visitMinutes: 40
    description: {en: "Fifteen linked trulli show how they are built", ko: "트룰리 열다섯 채를 이은 박물관"}
  - id: castellana-caves
    name: Castellana Caves
    nameKo: 카스텔라나 동굴
    kind: nature
    lat: 40.87556
    lng: 17.14861
    visitMinutes: 120
    bookAhead: true
    description: {en: "Guided walk to a pure white chamber", ko: "새하얀 종유석의 방까지 걷는 길"}
  - id: santi-medici-basilica
    name: Santi Medici Basilica
    nameKo: 산티 메디치 성당
    kind: church
    lat: 40.78663
    lng: 17.23575
    visitMinutes: 20
    description: {en: "Twin towers at the end of the corso", ko: "중심 거리 끝의 쌍탑 성당"}
  - id: trullo-d-oro
    name: Trullo d'Oro
    kind: restaurant
    lat: 40.78505
    lng: 17.23753
    visitMinutes: 75
    description: {en: "Orecchiette under stone cones", ko: "트룰로 안에서 먹는 오레키에테"}
