id: kiruna
name: Kiruna
nameKo: 키루나
localName: Kiruna
country: SE
area: northern
lat: 67.85
lng: 20.27
timezone: Europe/Stockholm
rank: 250
nights: {min: 1, usual: 2, max: 3}
bestMonths: [1, 2, 3, 12]
suits: [solo, couple, friends]
tastes: [nature]
scene: arctic
palette: dusk
description:
  en: A mining town is moving itself, building by building. Each winter a hotel is cut from the river ice.
  ko: 광산 때문에 도시가 통째로 이사 중이에요. 겨울마다 강 얼음으로 호텔을 새로 지어요.
activities:
  - {en: Icehotel, ko: 아이스호텔}
  - {en: Northern lights, ko: 오로라}
  - {en: Dog sledding, ko: 개썰매}
nearby:
  - {name: Jukkasjärvi, nameKo: 유카스야르비, lat: 67.851, lng: 20.596, travelMinutes: 25}
  - {name: Abisko, nameKo: 아비스코, lat: 68.354, lng: 18.82, travelMinutes: 75}
passInfo:
  mainStation: Kiruna
  passes: [eurailGlobal, eurailOneCountry]
  reservations:
    en: Night trains from Stockholm need a reservation, and berths sell out in winter.
    ko: 스톡홀름에서 오는 야간열차는 예약이 필요하고 겨울에는 침대칸이 일찍 매진돼요.
connections:
  - id: stockholm-kiruna-flight
    mode: flight
    operatorId: sas
    calls: {stockholm: 0, kiruna: 95}
    fareEur: 120
    isApproximate: true
places:
  - id: icehotel
    name: Icehotel
    nameKo: 아이스호텔
    kind: landmark
    lat: 67.8507
    lng: 20.5957
    visitMinutes: 120
    isExcursion: true
    description: {en: "Sculpted suites, open to day visitors", ko: "낮에는 구경할 수 있는 얼음 객실"}
  - id: kiruna-mine
    name: Kiruna Mine
    nameKo: 키루나 철광산
    kind: museum
    lat: 67.85028
    lng: 20.19278
    visitMinutes: 180
    bookAhead: true
    description: {en: "A bus tour 540 m underground", ko: "지하 540m로 가는 버스 투어"}
  - id: luossavaara
    name: Luossavaara
    nameKo: 루오사바라산
    kind: viewpoint
    lat: 67.875
    lng: 20.22222
    visitMinutes: 75
    description: {en: "The town's hill for auroras and midnight sun", ko: "오로라와 백야를 보는 동네 산"}
  - id: abisko-national-park
    name: Abisko National Park
    nameKo: 아비스코 국립공원
    kind: nature
    lat: 68.3243
    lng: 18.68073
    visitMinutes: 330
    isExcursion: true
    description: {en: "Clear skies beside Lake Torneträsk", ko: "하늘이 맑은 호숫가 국립공원"}
