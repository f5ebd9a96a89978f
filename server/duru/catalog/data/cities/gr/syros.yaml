id: syros
name: Syros
nameKo: 시로스
localName: Σύρος
aliases: [Ermoupoli]
country: GR
area: southern
lat: 37.4445
lng: 24.943
timezone: Europe/Athens
rank: 500
nights: {min: 1, usual: 2, max: 3}
bestMonths: [5, 6, 9, 10]
suits: [solo, couple]
tastes: [history, romance, beach]
scene: hill-town
palette: sunset
description:
  en: Ermoupoli is a marble town of shipowners' mansions. Two hills rise behind it, one Catholic, one Orthodox.
  ko: 파스텔빛 저택과 대리석 광장이 있는 키클라데스의 수도예요. 저택 바로 아래에서 수영해요.
activities:
  - {en: Vaporia, ko: 바포리아 지구}
  - {en: Ano Syros, ko: 아노 시로스}
nearby:
  - {name: Mykonos, nameKo: 미코노스, lat: 37.446, lng: 25.3283, travelMinutes: 45}
connections:
  - id: athens-mykonos-ferry-via-syros
    mode: ferry
    operatorId: blue-star-ferries
    calls: {athens: 0, syros: 225, mykonos: 315}
    fareEur: 50
    isApproximate: true
