id: cartagena
name: Cartagena
nameKo: 카르타헤나
localName: Cartagena
country: ES
area: southern
lat: 37.6005
lng: -0.984
timezone: Europe/Madrid
rank: 500
nights: {min: 0, usual: 1, max: 2}
bestMonths: [3, 4, 5, 10, 11]
suits: [solo, couple]
tastes: [history]
scene: ruins
palette: sunrise
description:
  en: Hannibal's port hid a Roman theatre under its houses until 1988. Modernist façades line the way to the quay.
  ko: 한니발이 원정을 떠난 항구 도시예요. 주택가 아래에서 찾아낸 로마 극장이 볼만해요.
activities:
  - {en: Roman Theatre, ko: 로마 극장}
  - {en: Harbour cruise, ko: 항구 유람선}
nearby:
  - {name: Murcia, nameKo: 무르시아, lat: 37.987, lng: -1.13, travelMinutes: 50}
connections:
  - id: alicante-cartagena-bus
    mode: bus
    operatorId: alsa
    calls: {alicante: 0, cartagena: 125}
    fareEur: 11
    isApproximate: true
  - id: cartagena-granada-bus
    mode: bus
    operatorId: alsa
    calls: {cartagena: 0, granada: 275}
    fareEur: 28
    changeAt: [Murcia]
    isApproximate: true
places:
  - id: roman-theatre
    name: Roman Theatre
    nameKo: 로마 극장
    kind: ruins
    lat: 37.5995
    lng: -0.9841
    visitMinutes: 90
    closedOn: [mon]
    description: {en: "Entered through a museum and a tunnel", ko: "박물관과 터널을 지나 만나는 극장"}
  - id: roman-forum-quarter
    name: Roman Forum Quarter
    nameKo: 로마 포럼 지구
    kind: ruins
    lat: 37.60208
    lng: -0.98571
    visitMinutes: 60
    closedOn: [mon]
    description: {en: "Baths and painted banquet rooms", ko: "욕장과 벽화 연회장 터"}
  - id: concepcion-castle
    name: Concepción Castle
    nameKo: 콘셉시온 성
    kind: viewpoint
    lat: 37.60026
    lng: -0.98204
    visitMinutes: 50
    description: {en: "A glass lift to the harbour view", ko: "엘리베이터로 오르는 항구 전망"}
  - id: punic-wall
    name: Punic Wall
    nameKo: 카르타고 성벽
    kind: ruins
    lat: 37.60417
    lng: -0.97861
    visitMinutes: 30
    description: {en: "A rare piece of Hannibal's city", ko: "한니발 시대의 드문 흔적"}
  - id: cafelab
    name: Cafélab
    kind: cafe
    lat: 37.6135
    lng: -0.99088
    visitMinutes: 40
  - id: la-montana-magica
    name: La Montaña Mágica
    kind: store
    lat: 37.60871
    lng: -0.98811
    visitMinutes: 25
