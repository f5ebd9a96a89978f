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
places:
  - id: main-colonnade
    name: Main Colonnade
    nameKo: 콜로나다
    kind: landmark
    lat: 49.97723
    lng: 12.7065
    visitMinutes: 40
    description: {en: "Cast-iron arches from 1889", ko: "1889년에 세운 주철 회랑"}
  - id: singing-fountain
    name: Singing Fountain
    nameKo: 노래하는 분수
    kind: landmark
    lat: 49.97659
    lng: 12.70617
    visitMinutes: 20
    description: {en: "Plays on odd hours, May to October", ko: "5~10월 홀수 시각마다 연주해요"}
  - id: boheminium
    name: Boheminium
    nameKo: 보헤미니움
    kind: amusement
    lat: 49.9711
    lng: 12.7207
    visitMinutes: 120
    description: {en: "Czech landmarks in miniature", ko: "체코 명소를 줄여 놓은 공원"}
  - id: kladska
    name: Kladská
    nameKo: 클라드스카
    kind: nature
    lat: 50.02611
    lng: 12.68444
    visitMinutes: 120
    description: {en: "A boardwalk round a peat-bog lake", ko: "습지 호수를 도는 나무 길"}
