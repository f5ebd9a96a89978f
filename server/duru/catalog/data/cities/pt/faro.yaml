id: faro
name: Faro
nameKo: 파루
localName: Faro
aliases: [파로]
country: PT
area: southern
lat: 37.015
lng: -7.935
timezone: Europe/Lisbon
rank: 350
nights: {min: 0, usual: 1, max: 3}
bestMonths: [4, 5, 6, 9, 10]
suits: [solo, couple]
tastes: [nature, beach, history]
scene: harbour
palette: sunrise
description:
  en: Storks nest on the gate of the Algarve's quiet capital. Boats thread a lagoon to sandbar islands.
  ko: 성문 위에 황새가 사는 알가르브의 관문이에요. 배로 석호를 건너 모래섬에 가요.
activities:
  - {en: Ria Formosa, ko: 리아 포르모자}
  - {en: Old town, ko: 구시가}
  - {en: Deserta Island, ko: 데제르타섬}
nearby:
  - {name: Tavira, nameKo: 타비라, lat: 37.126, lng: -7.65, travelMinutes: 40}
passInfo:
  mainStation: Faro
  passes: [eurailGlobal, eurailOneCountry]
  reservations:
    en: Alfa Pendular and Intercidades trains need a reservation; regional and urban trains do not.
    ko: 알파 펜둘라르와 IC는 예약이 필요하고 지역·근교 열차는 예약 없이 타요.
connections:
  - id: lisbon-faro-train
    mode: train
    operatorId: cp
    service: Alfa Pendular
    calls: {lisbon: 0, albufeira: 158, faro: 182}
    fareEur: 25
    isPassCovered: true
    reservationEur: 5
    isApproximate: true
  - id: lagos-faro-train
    mode: train
    operatorId: cp
    calls: {lagos: 0, albufeira: 70, faro: 105}
    fareEur: 8
    isPassCovered: true
    isApproximate: true
  - id: evora-faro-bus
    mode: bus
    operatorId: rede-expressos
    calls: {evora: 0, faro: 225}
    fareEur: 19
    isApproximate: true
  - id: porto-faro-flight
    mode: flight
    operatorId: ryanair
    calls: {porto: 0, faro: 70}
    fareEur: 45
    isApproximate: true
places:
  - id: ria-formosa
    name: Ria Formosa
    nameKo: 리아 포르모자
    kind: nature
    lat: 36.9833
    lng: -7.91667
    visitMinutes: 180
    description: {en: "Lagoon boats to birds and sandbars", ko: "배로 도는 석호와 모래섬"}
  - id: faro-cathedral
    name: Faro Cathedral
    nameKo: 파루 대성당
    kind: church
    lat: 37.01333
    lng: -7.93472
    visitMinutes: 40
    description: {en: "A bell tower with a lagoon view", ko: "석호가 보이는 종탑"}
  - id: arco-da-vila
    name: Arco da Vila
    nameKo: 아르쿠 다 빌라
    kind: landmark
    lat: 37.01466
    lng: -7.93485
    visitMinutes: 15
    description: {en: "The stork-topped gate to the old town", ko: "황새 둥지를 인 구시가 문"}
  - id: carmo-church
    name: Carmo Church
    nameKo: 카르무 성당
    kind: church
    lat: 37.0201
    lng: -7.93477
    visitMinutes: 30
    closedOn: [sun]
    description: {en: "A chapel of monks' bones at the back", ko: "뒤뜰에 뼈 예배당이 있는 성당"}
  - id: milreu
    name: Milreu
    nameKo: 밀헤우 유적
    kind: ruins
    lat: 37.09535
    lng: -7.90404
    visitMinutes: 45
    closedOn: [mon]
    description: {en: "A Roman villa with fish mosaics", ko: "물고기 모자이크의 로마 별장"}
  - id: tertulia-algarvia
    name: Tertúlia Algarvia
    kind: restaurant
    lat: 37.01294
    lng: -7.93463
    visitMinutes: 75
    description: {en: "Seafood cataplana in the old town", ko: "구리 냄비 해물찜 카타플라나"}
  - id: o-chalavar
    name: O Chalavar
    kind: restaurant
    lat: 37.02038
    lng: -7.93837
    visitMinutes: 75
    description: {en: "Pick a fish for the charcoal grill", ko: "골라서 숯불에 굽는 생선"}
  - id: forum-algarve
    name: Forum Algarve
    nameKo: 포룸 알가르브
    kind: departmentStore
    lat: 37.02892
    lng: -7.94503
    visitMinutes: 60
    description: {en: "Open-air mall on the airport road", ko: "공항 가는 길의 야외 쇼핑몰"}
