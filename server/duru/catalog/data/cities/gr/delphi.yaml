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
