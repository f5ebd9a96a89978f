id: rimini
name: Rimini
nameKo: 리미니
localName: Rimini
country: IT
area: southern
lat: 44.06
lng: 12.567
timezone: Europe/Rome
rank: 350
nights: {min: 0, usual: 1, max: 3}
bestMonths: [5, 6, 7, 8, 9]
suits: [family, friends]
tastes: [beach, nightlife, history]
scene: beach
palette: sunrise
description:
  en: Miles of parasols front Fellini's home town. A Roman arch and bridge still mark the ends of its main street.
  ko: 파라솔이 끝없이 늘어선 아드리아해 휴양지예요. 산마리노행 버스가 여기서 떠나요.
activities:
  - {en: Beach day, ko: 해수욕}
  - {en: Tiberius Bridge, ko: 티베리우스 다리}
  - {en: Fellini Museum, ko: 펠리니 박물관}
nearby:
  - {name: San Marino, nameKo: 산마리노, lat: 43.936, lng: 12.447, travelMinutes: 50}
passInfo:
  mainStation: Rimini
  passes: [eurailGlobal, eurailOneCountry]
  reservations:
    en: Frecce and Intercity trains need a reservation; regional trains do not.
    ko: 프레체와 인터시티는 예약이 필요하고 지역 열차는 예약 없이 타요.
connections:
  - id: milan-rimini-train
    mode: train
    operatorId: trenitalia
    service: Frecciarossa
    calls: {milan: 0, parma: 48, modena: 80, bologna: 108, rimini: 165}
    fareEur: 50
    isPassCovered: true
    reservationEur: 13
    isApproximate: true
  - id: ferrara-rimini-train
    mode: train
    operatorId: trenitalia
    service: Regionale
    calls: {ferrara: 0, ravenna: 70, rimini: 135}
    fareEur: 11
    isPassCovered: true
    isApproximate: true
  - id: bologna-rimini-train
    mode: train
    operatorId: trenitalia
    service: Regionale
    calls: {bologna: 0, rimini: 85}
    fareEur: 11
    isPassCovered: true
    isApproximate: true
places:
  - id: tiberius-bridge
    name: Tiberius Bridge
    nameKo: 티베리우스 다리
    localName: Ponte di Tiberio
    kind: landmark
    lat: 44.06367
    lng: 12.56383
    visitMinutes: 30
    description: {en: "Roman arches leading to painted lanes", ko: "벽화 골목으로 가는 로마 다리"}
  - id: tempio-malatestiano
    name: Tempio Malatestiano
    nameKo: 말라테스티아노 성당
    kind: church
    lat: 44.05995
    lng: 12.57028
    visitMinutes: 30
    description: {en: "Alberti's unfinished marble temple", ko: "알베르티의 미완성 대리석 성당"}
  - id: fellini-museum
    name: Fellini Museum
    nameKo: 펠리니 박물관
    kind: museum
    lat: 44.06147
    lng: 12.56569
    visitMinutes: 90
    closedOn: [mon]
    description: {en: "Film dreams inside a castle", ko: "성 안에 펼쳐진 영화의 꿈"}
  - id: arch-of-augustus
    name: Arch of Augustus
    nameKo: 아우구스투스 개선문
    kind: landmark
    lat: 44.05692
    lng: 12.57111
    visitMinutes: 10
    description: {en: "Marked the end of the Via Flaminia", ko: "로마에서 온 길이 끝나던 문"}
  - id: city-museum
    name: City Museum
    nameKo: 리미니 시립 박물관
    kind: museum
    lat: 44.06261
    lng: 12.56698
    visitMinutes: 60
    closedOn: [mon]
    description: {en: "A Roman surgeon's full set of tools", ko: "로마 외과 의사의 수술 도구"}
