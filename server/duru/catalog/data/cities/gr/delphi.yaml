id: delphi
name: Delphi
nameKo: 델포이
localName: Δελφοί
aliases: [델피]
country: GR
area: southern
lat: 38.4795
lng: 22.494
timezone: Europe/Athens
rank: 250
nights: {min: 0, usual: 1, max: 2}
bestMonths: [4, 5, 6, 9, 10]
suits: [solo, couple, family]
tastes: [history, nature]
scene: ruins
palette: spring
description:
  en: The ancient world came to this mountainside to question the oracle. Olive groves run from it to the sea.
  ko: 고대 그리스인이 신탁을 들으러 오던 성지예요. 파르나소스 산비탈에 신전이 남아 있어요.
activities:
  - {en: Temple of Apollo, ko: 아폴론 신전}
  - {en: Charioteer, ko: 청동 마부상}
nearby:
  - {name: Arachova, nameKo: 아라호바, lat: 38.48, lng: 22.584, travelMinutes: 15}
connections:
  - id: athens-delphi-bus
    mode: bus
    operatorId: ktel
    calls: {athens: 0, delphi: 170}
    fareEur: 17
    isApproximate: true
places:
  - id: temple-of-apollo
    name: Temple of Apollo
    nameKo: 아폴론 신전
    kind: ruins
    lat: 38.48227
    lng: 22.50128
    visitMinutes: 90
    description: {en: "Climb the Sacred Way to the oracle's seat", ko: "신탁이 내려지던 신전"}
  - id: delphi-museum
    name: Delphi Museum
    nameKo: 델포이 박물관
    kind: museum
    lat: 38.48029
    lng: 22.49984
    visitMinutes: 75
    description: {en: "The bronze Charioteer and a sphinx", ko: "청동 마부상과 스핑크스"}
  - id: tholos
    name: Tholos
    nameKo: 아테나 프로나이아 톨로스
    kind: ruins
    lat: 38.48015
    lng: 22.50791
    visitMinutes: 30
    description: {en: "Three columns among olives, down the road", ko: "올리브밭 속 원형 신전"}
  - id: ancient-theatre
    name: Ancient Theatre
    nameKo: 고대 극장
    kind: ruins
    lat: 38.4825
    lng: 22.50056
    visitMinutes: 20
    description: {en: "Top rows look down the whole valley", ko: "골짜기가 내려다보이는 객석"}
  - id: hosios-loukas
    name: Hosios Loukas
    nameKo: 오시오스 루카스 수도원
    kind: church
    lat: 38.39514
    lng: 22.74632
    visitMinutes: 150
    isExcursion: true
    description: {en: "Gold mosaics from the 11th century", ko: "11세기 황금 모자이크"}
