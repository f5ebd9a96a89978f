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
