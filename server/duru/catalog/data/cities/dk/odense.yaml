id: odense
name: Odense
nameKo: 오덴세
localName: Odense
country: DK
area: northern
lat: 55.3959
lng: 10.3883
timezone: Europe/Copenhagen
rank: 250
nights: {min: 0, usual: 1, max: 2}
bestMonths: [5, 6, 7, 8, 9]
suits: [couple, family]
tastes: [history, art]
scene: old-town
palette: spring
description:
  en: Hans Christian Andersen was born in a yellow cottage here. Footprints on the pavement follow his story.
  ko: 안데르센이 태어난 노란 집이 있어요. 길 위의 발자국을 따라 동화 속을 걸어요.
activities:
  - {en: Andersen's House, ko: 안데르센 박물관}
  - {en: Funen Village, ko: 퓐 민속촌}
  - {en: Egeskov, ko: 이에스코우성}
nearby:
  - {name: Egeskov Castle, nameKo: 이에스코우성, lat: 55.1764, lng: 10.4894, travelMinutes: 45}
passInfo:
  mainStation: Odense
  passes: [eurailGlobal, eurailOneCountry]
  reservations:
    en: Reservations are optional on InterCity trains and not offered on local ones.
    ko: 인터시티 좌석 예약은 선택이고 완행열차는 예약 없이 타요.
connections:
  - id: odense-hamburg-eurocity
    mode: train
    operatorId: db
    service: EuroCity
    calls: {odense: 0, hamburg: 205}
    fareEur: 45
    isPassCovered: true
    reservationEur: 5
    isApproximate: true
places:
  - id: h-c-andersens-house
    name: H.C. Andersen's House
    nameKo: 안데르센 박물관
    kind: museum
    lat: 55.3987
    lng: 10.39077
    visitMinutes: 120
    bookAhead: true
    description: {en: "Kengo Kuma's underground fairy-tale world", ko: "구마 겐고가 지은 동화 세계"}
  - id: andersens-childhood-home
    name: Andersen's Childhood Home
    nameKo: 안데르센 유년의 집
    kind: museum
    lat: 55.39452
    lng: 10.38727
    visitMinutes: 30
    description: {en: "The cobbler's one room where he grew up", ko: "구두장이 가족의 단칸방"}
  - id: st-canutes-cathedral
    name: St Canute's Cathedral
    nameKo: 성 크누트 대성당
    kind: church
    lat: 55.3954
    lng: 10.38899
    visitMinutes: 30
    description: {en: "A murdered Viking king lies in the crypt", ko: "바이킹 왕의 유골이 있는 성당"}
  - id: egeskov-castle
    name: Egeskov Castle
    nameKo: 이에스코우성
    kind: castle
    lat: 55.17639
    lng: 10.48944
    visitMinutes: 240
    isExcursion: true
    description: {en: "A moated castle on oak piles", ko: "참나무 말뚝 위에 선 물의 성"}
  - id: den-gamle-kro
    name: Den Gamle Kro
    kind: restaurant
    lat: 55.3973
    lng: 10.39189
    visitMinutes: 75
    description: {en: "Open sandwiches in an inn from 1683", ko: "1683년 건물의 스뫼레브뢰"}
  - id: vestergade
    name: Vestergade
    nameKo: 베스테르가데
    kind: shoppingStreet
    lat: 55.3946
    lng: 10.3826
    visitMinutes: 40
