id: saint-malo
name: Saint-Malo
nameKo: 생말로
localName: Saint-Malo
aliases: [St Malo]
country: FR
area: western
lat: 48.6493
lng: -2.0257
timezone: Europe/Paris
rank: 150
nights: {min: 1, usual: 2, max: 3}
bestMonths: [5, 6, 7, 8, 9]
suits: [solo, couple, family]
tastes: [beach, history, food]
scene: harbour
palette: dusk
description:
  en: A granite city of privateers, walled against huge tides. Walk to the island forts when the sea leaves.
  ko: 바다를 향해 성벽을 두른 해적의 도시예요. 썰물에는 섬 요새까지 걸어갈 수 있어요.
activities:
  - {en: Rampart walk, ko: 성벽 산책}
  - {en: Grand Bé, ko: 그랑베섬}
  - {en: Crêpes, ko: 크레프}
nearby:
  - {name: Cancale, nameKo: 캉칼, lat: 48.6766, lng: -1.8522, travelMinutes: 30}
  - {name: Dinan, nameKo: 디낭, lat: 48.454, lng: -2.046, travelMinutes: 45}
  - {name: Mont-Saint-Michel, nameKo: 몽생미셸, lat: 48.636, lng: -1.5114, travelMinutes: 75}
passInfo:
  mainStation: Saint-Malo
  passes: [eurailGlobal, eurailOneCountry]
  reservations:
    en: TGV INOUI needs a seat reservation; most TER trains do not. OUIGO does not take passes.
    ko: TGV INOUI는 좌석 예약이 필요하고 TER은 대부분 예약 없이 타요. OUIGO는 패스로 탈 수 없어요.
connections:
  - id: saint-malo-mont-saint-michel-bus
    mode: bus
    operatorId: keolis-armor
    calls: {saint-malo: 0, mont-saint-michel: 75}
    fareEur: 16
    months: [4, 5, 6, 7, 8, 9]
    isApproximate: true
places:
  - id: chateau-and-ramparts
    name: Château and Ramparts
    nameKo: 생말로성과 성벽
    kind: castle
    lat: 48.6514
    lng: -2.0228
    visitMinutes: 60
    description: {en: "Start here for the full circuit of the walls", ko: "성벽 한 바퀴가 시작되는 곳"}
  - id: grand-be
    name: Grand Bé
    nameKo: 그랑베섬
    kind: viewpoint
    lat: 48.65222
    lng: -2.03333
    visitMinutes: 45
    description: {en: "Chateaubriand's tomb; low tide only", ko: "썰물에만 건너는 작가의 무덤 섬"}
  - id: fort-national
    name: Fort National
    nameKo: 나시오날 요새
    kind: castle
    lat: 48.65472
    lng: -2.02333
    visitMinutes: 40
    description: {en: "Vauban's fort on a tidal rock", ko: "갯바위 위에 지은 보방의 요새"}
  - id: saint-malo-cathedral
    name: Saint-Malo Cathedral
    nameKo: 생뱅상 대성당
    kind: church
    lat: 48.64944
    lng: -2.02556
    visitMinutes: 20
    description: {en: "Jacques Cartier lies under modern glass", ko: "탐험가 자크 카르티에의 묘"}
  - id: solidor-tower
    name: Solidor Tower
    nameKo: 솔리도르 탑
    kind: landmark
    lat: 48.63389
    lng: -2.02611
    visitMinutes: 30
    description: {en: "A triple keep at the mouth of the Rance", ko: "강어귀를 지키는 중세 탑"}
  - id: le-comptoir-breizh-cafe
    name: Le Comptoir Breizh Café
    nameKo: 브레즈 카페
    kind: restaurant
    lat: 48.64795
    lng: -2.02508
    visitMinutes: 75
    description: {en: "Buckwheat galettes and a long cider list", ko: "메밀 갈레트와 다양한 시드르"}
  - id: la-maison-du-beurre-bordier
    name: La Maison du Beurre Bordier
    nameKo: 보르디에 버터
    kind: store
    lat: 48.6476
    lng: -2.0259
    visitMinutes: 20
    description: {en: "Hand-kneaded butter at its source", ko: "손으로 치댄 버터의 본점"}
