id: aarhus
name: Aarhus
nameKo: 오르후스
localName: Aarhus
aliases: [Århus, 오후스]
country: DK
area: northern
lat: 56.1567
lng: 10.206
timezone: Europe/Copenhagen
rank: 250
nights: {min: 1, usual: 2, max: 3}
bestMonths: [5, 6, 7, 8, 9]
suits: [solo, couple, family]
tastes: [art, food, history]
scene: harbour
palette: sunset
description:
  en: Walk through a rainbow on the art museum's roof. Then step back centuries in a rebuilt market town.
  ko: 미술관 옥상의 무지개 속을 걸어 보세요. 옛 거리를 옮겨 놓은 민속촌도 있어요.
activities:
  - {en: ARoS rainbow, ko: 아로스 미술관}
  - {en: Den Gamle By, ko: 덴 감레 뷔}
  - {en: Moesgaard, ko: 모에스고르 박물관}
nearby:
  - {name: Ebeltoft, nameKo: 에벨토프트, lat: 56.195, lng: 10.678, travelMinutes: 70}
  - {name: Silkeborg, nameKo: 실케보르, lat: 56.1697, lng: 9.5451, travelMinutes: 50}
passInfo:
  mainStation: Aarhus H
  passes: [eurailGlobal, eurailOneCountry]
  reservations:
    en: Reservations are optional on InterCity trains and not offered on local ones.
    ko: 인터시티 좌석 예약은 선택이고 완행열차는 예약 없이 타요.
connections:
  - id: aarhus-hamburg-intercity
    mode: train
    operatorId: dsb
    service: InterCity
    calls: {aarhus: 0, hamburg: 275}
    fareEur: 50
    isPassCovered: true
    changeAt: [Kolding]
    isApproximate: true
