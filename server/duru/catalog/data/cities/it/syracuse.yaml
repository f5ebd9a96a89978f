id: syracuse
name: Syracuse
nameKo: 시라쿠사
localName: Siracusa
country: IT
area: southern
lat: 37.061
lng: 15.2935
timezone: Europe/Rome
rank: 250
nights: {min: 1, usual: 2, max: 3}
bestMonths: [4, 5, 6, 9, 10]
suits: [solo, couple, family]
tastes: [history, romance, food]
scene: ruins
palette: sunrise
description:
  en: Archimedes' city keeps its heart on the island of Ortigia. The cathedral is built around a Greek temple.
  ko: 아르키메데스의 고향이자 영화 말레나의 무대예요. 오르티자섬의 하얀 광장이 눈부셔요.
activities:
  - {en: Ortigia, ko: 오르티자섬}
  - {en: Greek Theatre, ko: 그리스 극장}
  - {en: Market lunch, ko: 시장 샌드위치}
nearby:
  - {name: Noto, nameKo: 노토, lat: 36.891, lng: 15.0705, travelMinutes: 35}
passInfo:
  mainStation: Siracusa
  passes: [eurailGlobal, eurailOneCountry]
  reservations:
    en: Intercity trains need a reservation; regional trains do not.
    ko: 인터시티는 예약이 필요하고 지역 열차는 예약 없이 타요.
connections:
  - id: taormina-syracuse-train
    mode: train
    operatorId: trenitalia
    service: Regionale
    calls: {taormina: 0, catania: 48, syracuse: 118}
    fareEur: 11
    isPassCovered: true
    isApproximate: true
places:
  - id: ortigia
    name: Ortigia
    nameKo: 오르티자섬
    kind: district
    lat: 37.061
    lng: 15.2945
    visitMinutes: 120
    description: {en: "The old city, with sea on every side", ko: "사방이 바다인 구시가"}
  - id: syracuse-cathedral
    name: Syracuse Cathedral
    nameKo: 시라쿠사 대성당
    kind: church
    lat: 37.05944
    lng: 15.29361
    visitMinutes: 40
    description: {en: "Doric columns still hold up the walls", ko: "그리스 신전 기둥이 박힌 성당"}
  - id: greek-theatre
    name: Greek Theatre
    nameKo: 그리스 극장
    kind: ruins
    lat: 37.07611
    lng: 15.275
    visitMinutes: 75
    description: {en: "Tragedies are staged here each summer", ko: "여름마다 고전 비극이 오르는 무대"}
  - id: ear-of-dionysius
    name: Ear of Dionysius
    nameKo: 디오니시오스의 귀
    kind: nature
    lat: 37.07624
    lng: 15.27625
    visitMinutes: 25
    description: {en: "A quarry cave that magnifies whispers", ko: "속삭임도 울리는 채석장 동굴"}
  - id: fountain-of-arethusa
    name: Fountain of Arethusa
    nameKo: 아레투사의 샘
    kind: landmark
    lat: 37.0573
    lng: 15.2929
    visitMinutes: 15
    description: {en: "Papyrus in a spring beside the sea", ko: "파피루스가 자라는 바닷가 샘"}
  - id: maniace-castle
    name: Maniace Castle
    nameKo: 마니아체 성
    kind: castle
    lat: 37.05335
    lng: 15.29539
    visitMinutes: 45
    description: {en: "The fortress at the island's tip", ko: "섬 끝을 지키는 요새"}
  - id: paolo-orsi-museum
    name: Paolo Orsi Museum
    nameKo: 파올로 오르시 박물관
    kind: museum
    lat: 37.07639
    lng: 15.28639
    visitMinutes: 100
    closedOn: [mon]
    description: {en: "Greek Sicily, and dwarf elephants", ko: "그리스 유물과 난쟁이 코끼리"}
  - id: ortigia-market
    name: Ortigia Market
    nameKo: 오르티자 시장
    kind: market
    lat: 37.06454
    lng: 15.29305
    visitMinutes: 45
    description: {en: "Morning stalls of fish, cheese and citrus", ko: "생선과 치즈, 과일을 파는 아침 시장"}
