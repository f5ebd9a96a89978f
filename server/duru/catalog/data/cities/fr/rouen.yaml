id: rouen
name: Rouen
nameKo: 루앙
localName: Rouen
country: FR
area: western
lat: 49.442
lng: 1.094
timezone: Europe/Paris
rank: 150
nights: {min: 0, usual: 1, max: 2}
bestMonths: [5, 6, 7, 8, 9]
suits: [solo, couple]
tastes: [history, art]
scene: cathedral
palette: sunrise
description:
  en: Monet painted the cathedral again and again. Timbered streets lead to where Joan of Arc died.
  ko: 모네가 거듭 그린 대성당이 있는 노르망디의 중심이에요. 잔 다르크의 마지막 흔적도 남아 있어요.
activities:
  - {en: Cathedral, ko: 루앙 대성당}
  - {en: Great Clock, ko: 대시계}
  - {en: Joan of Arc, ko: 잔 다르크 유적}
nearby:
  - {name: Giverny, nameKo: 지베르니, lat: 49.076, lng: 1.532, travelMinutes: 60}
  - {name: Jumièges, nameKo: 쥐미에주, lat: 49.4332, lng: 0.8192, travelMinutes: 35}
passInfo:
  mainStation: Rouen-Rive-Droite
  passes: [eurailGlobal, eurailOneCountry]
  reservations:
    en: Nomad Krono trains to and from Paris need a reservation; local trains do not.
    ko: 파리를 오가는 노마드 크로노 열차는 예약이 필요하고 완행열차는 그냥 타요.
connections:
  - id: paris-rouen-nomad
    mode: train
    operatorId: sncf
    service: Nomad
    calls: {paris: 0, rouen: 78}
    fareEur: 25
    isPassCovered: true
    reservationEur: 2
places:
  - id: rouen-cathedral
    name: Rouen Cathedral
    nameKo: 루앙 대성당
    kind: church
    lat: 49.4402
    lng: 1.095
    visitMinutes: 45
    description: {en: "The façade that Monet painted thirty times", ko: "모네가 서른 번 그린 정면"}
  - id: gros-horloge
    name: Gros-Horloge
    nameKo: 대시계
    kind: landmark
    lat: 49.44156
    lng: 1.09118
    visitMinutes: 30
    description: {en: "A golden one-handed clock over the street", ko: "거리 위에 걸린 황금 시계"}
  - id: church-of-st-joan-of-arc
    name: Church of St Joan of Arc
    nameKo: 잔 다르크 성당
    kind: church
    lat: 49.44295
    lng: 1.08834
    visitMinutes: 30
    description: {en: "Stands where she was burned in 1431", ko: "화형당한 자리에 세운 성당"}
  - id: museum-of-fine-arts
    name: Museum of Fine Arts
    nameKo: 루앙 미술관
    localName: Musée des Beaux-Arts
    kind: gallery
    lat: 49.44472
    lng: 1.09472
    visitMinutes: 90
    closedOn: [tue]
    description: {en: "A free and rich Impressionist collection", ko: "무료로 보는 인상파 컬렉션"}
  - id: church-of-saint-maclou
    name: Church of Saint-Maclou
    nameKo: 생마클루 성당
    kind: church
    lat: 49.4398
    lng: 1.0983
    visitMinutes: 20
    description: {en: "Flamboyant Gothic among leaning houses", ko: "기울어진 목조 가옥 사이의 성당"}
  - id: saint-ouen-abbey
    name: Saint-Ouen Abbey
    nameKo: 생투앙 수도원 성당
    kind: church
    lat: 49.4425
    lng: 1.09972
    visitMinutes: 30
    description: {en: "A bare, luminous Gothic nave", ko: "빛이 가득한 고딕 본당"}
  - id: joan-of-arc-tower
    name: Joan of Arc Tower
    nameKo: 잔 다르크 탑
    localName: Tour Jeanne d'Arc
    kind: castle
    lat: 49.44639
    lng: 1.09444
    visitMinutes: 30
    description: {en: "The last keep of the castle that held her", ko: "그가 갇혔던 성의 마지막 탑"}
  - id: la-couronne
    name: La Couronne
    nameKo: 라 쿠론
    kind: restaurant
    lat: 49.44278
    lng: 1.08762
    visitMinutes: 90
    bookAhead: true
    description: {en: "Rouen duck at an inn dating from 1345", ko: "1345년 여관의 루앙식 오리 요리"}
  - id: vieux-marche
    name: Vieux-Marché
    nameKo: 비외 마르셰
    kind: market
    lat: 49.44314
    lng: 1.08862
    visitMinutes: 30
    closedOn: [mon]
    description: {en: "Norman cheeses and cider", ko: "노르망디 치즈와 시드르"}
