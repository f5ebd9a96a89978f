id: evora
name: Évora
nameKo: 에보라
localName: Évora
country: PT
area: southern
lat: 38.5712
lng: -7.909
timezone: Europe/Lisbon
rank: 250
nights: {min: 0, usual: 1, max: 2}
bestMonths: [3, 4, 5, 10, 11]
suits: [solo, couple]
tastes: [history, food]
scene: ruins
palette: golden
description:
  en: A Roman temple and a chapel lined with bones share one walled town. Cork oaks and vineyards surround it.
  ko: 로마 신전과 뼈 예배당이 있는 성곽 도시예요. 코르크 숲이 펼쳐진 알렌테주의 중심이에요.
activities:
  - {en: Chapel of Bones, ko: 뼈 예배당}
  - {en: Roman Temple, ko: 로마 신전}
  - {en: Alentejo wine, ko: 알렌테주 와인}
nearby:
  - {name: Monsaraz, nameKo: 몬사라스, lat: 38.443, lng: -7.381, travelMinutes: 60}
passInfo:
  mainStation: Évora
  passes: [eurailGlobal, eurailOneCountry]
  reservations:
    en: Intercidades trains need a reservation; regional trains do not.
    ko: IC 열차는 예약이 필요하고 지역 열차는 예약 없이 타요.
connections:
  - id: merida-lisbon-bus
    mode: bus
    operatorId: flixbus
    calls: {merida: 0, evora: 135, lisbon: 230}
    fareEur: 25
    isApproximate: true
  - id: lisbon-evora-train
    mode: train
    operatorId: cp
    service: Intercidades
    calls: {lisbon: 0, evora: 92}
    fareEur: 14
    isPassCovered: true
    reservationEur: 5
    isApproximate: true
places:
  - id: chapel-of-bones
    name: Chapel of Bones
    nameKo: 뼈 예배당
    localName: Capela dos Ossos
    kind: church
    lat: 38.56889
    lng: -7.90833
    visitMinutes: 40
    description: {en: "Walls built from thousands of skeletons", ko: "수천 명의 뼈로 쌓은 벽"}
  - id: roman-temple
    name: Roman Temple
    nameKo: 로마 신전
    kind: ruins
    lat: 38.57265
    lng: -7.90729
    visitMinutes: 20
    description: {en: "Granite columns at the top of town", ko: "마을 꼭대기의 화강암 기둥"}
  - id: evora-cathedral
    name: Évora Cathedral
    nameKo: 에보라 대성당
    kind: church
    lat: 38.57167
    lng: -7.90667
    visitMinutes: 60
    description: {en: "Walk on its stone roof", ko: "돌 지붕 위를 걷는 대성당"}
  - id: almendres-cromlech
    name: Almendres Cromlech
    nameKo: 알멘드르스 환상 열석
    kind: ruins
    lat: 38.5575
    lng: -8.06108
    visitMinutes: 60
    description: {en: "Standing stones older than Stonehenge", ko: "스톤헨지보다 오래된 선돌"}
  - id: loios-church
    name: Lóios Church
    nameKo: 로이우스 성당
    kind: church
    lat: 38.57291
    lng: -7.90691
    visitMinutes: 25
    closedOn: [mon]
    description: {en: "Blue tiles from floor to vault", ko: "바닥부터 천장까지 푸른 타일"}
  - id: rua-5-de-outubro
    name: Rua 5 de Outubro
    nameKo: 10월 5일 거리
    kind: shoppingStreet
    lat: 38.5714
    lng: -7.9082
    visitMinutes: 45
    description: {en: "Cork and pottery on the way to the cathedral", ko: "대성당 가는 길의 코르크와 도자기 가게"}
