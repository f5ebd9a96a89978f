id: meissen
name: Meissen
nameKo: 마이센
localName: Meißen
country: DE
area: central
lat: 51.1636
lng: 13.4719
timezone: Europe/Berlin
rank: 350
nights: {min: 0, usual: 1, max: 1}
bestMonths: [5, 6, 9, 10]
suits: [solo, couple]
tastes: [art, history, shopping]
scene: hill-town
palette: sunset
description:
  en: European porcelain was first made in the castle above the Elbe. You can still watch it painted by hand.
  ko: 엘베강 언덕의 성에서 유럽 최초의 자기가 만들어졌어요. 장인이 그림 그리는 모습도 볼 수 있어요.
activities:
  - {en: Porcelain works, ko: 도자기 공방}
  - {en: Albrechtsburg, ko: 알브레히트성}
nearby:
  - {name: Dresden, nameKo: 드레스덴, lat: 51.0504, lng: 13.7373, travelMinutes: 35}
  - {name: Moritzburg Castle, nameKo: 모리츠부르크성, lat: 51.1676, lng: 13.6796, travelMinutes: 45}
passInfo:
  mainStation: Meißen
  passes: [eurailGlobal, germanRail]
  reservations:
    en: Regional trains serve the station and need no reservation.
    ko: 지역 열차가 다니는 역이라 예약 없이 타요.
connections:
  - id: meissen-bad-schandau-train
    mode: train
    operatorId: db
    service: S-Bahn
    calls: {meissen: 0, dresden: 37, bad-schandau: 84}
    fareEur: 11
    isPassCovered: true
    isApproximate: true
places:
  - id: meissen-porcelain-manufactory
    name: Meissen Porcelain Manufactory
    nameKo: 마이센 도자기 공방
    localName: Porzellan-Manufaktur Meissen
    kind: museum
    lat: 51.15682
    lng: 13.46526
    visitMinutes: 120
    description: {en: "Watch each piece shaped and painted", ko: "빚고 그리는 과정을 보는 공방"}
  - id: albrechtsburg
    name: Albrechtsburg
    nameKo: 알브레히트성
    kind: castle
    lat: 51.1666
    lng: 13.47138
    visitMinutes: 90
    description: {en: "The castle where the recipe was guarded", ko: "자기 제조법을 숨겨 지키던 성"}
  - id: meissen-cathedral
    name: Meissen Cathedral
    nameKo: 마이센 대성당
    kind: church
    lat: 51.1662
    lng: 13.4715
    visitMinutes: 30
    description: {en: "Pure Gothic on the castle rock", ko: "성 옆에 솟은 고딕 성당"}
  - id: meissen-city-museum
    name: Meissen City Museum
    nameKo: 마이센 시립 박물관
    kind: museum
    lat: 51.1632
    lng: 13.4727
    visitMinutes: 45
    closedOn: [mon]
    description: {en: "Town history in a friary church", ko: "옛 수도원 교회의 향토 전시"}
