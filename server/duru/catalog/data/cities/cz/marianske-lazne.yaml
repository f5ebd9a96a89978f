id: marianske-lazne
name: Mariánské Lázně
nameKo: 마리안스케라즈네
localName: Mariánské Lázně
aliases: [마리안스케 라즈네, Marienbad]
country: CZ
area: central
lat: 49.9763
lng: 12.7067
timezone: Europe/Prague
rank: 350
nights: {min: 0, usual: 1, max: 3}
bestMonths: [5, 6, 7, 8, 9]
suits: [couple]
tastes: [romance, nature]
scene: spa
palette: spring
description:
  en: Yellow spa hotels curve around a forest park. A fountain plays music beside the cast-iron colonnade.
  ko: 숲속 공원을 노란 온천 호텔들이 둘러싸고 있어요. 주철 회랑 옆 분수는 음악에 맞춰 춤춰요.
activities:
  - {en: Colonnade, ko: 콜로나다}
  - {en: Singing Fountain, ko: 노래하는 분수}
nearby:
  - {name: Karlovy Vary, nameKo: 카를로비바리, lat: 50.2251, lng: 12.8823, travelMinutes: 80}
  - {name: Cheb, nameKo: 헤프, lat: 50.0796, lng: 12.3739, travelMinutes: 25}
connections:
  - id: prague-marianske-lazne-train
    mode: train
    operatorId: cd
    service: IC
    calls: {prague: 0, plzen: 80, marianske-lazne: 135}
    fareEur: 13
    isPassCovered: true
    isApproximate: true
  - id: marianske-lazne-karlovy-vary-train
    mode: train
    operatorId: gw-train-regio
    calls: {marianske-lazne: 0, karlovy-vary: 80}
    fareEur: 4
    isApproximate: true
