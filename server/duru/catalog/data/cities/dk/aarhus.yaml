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
places:
  - id: aros
    name: ARoS
    nameKo: 아로스 미술관
    kind: gallery
    lat: 56.15389
    lng: 10.19961
    visitMinutes: 120
    description: {en: "Olafur Eliasson's rainbow walkway", ko: "올라퍼 엘리아슨의 무지개 길"}
  - id: den-gamle-by
    name: Den Gamle By
    nameKo: 덴 감레 뷔
    kind: museum
    lat: 56.15889
    lng: 10.19167
    visitMinutes: 180
    description: {en: "Town life from 1600 to the 2010s", ko: "시대별 거리를 되살린 민속촌"}
  - id: moesgaard-museum
    name: Moesgaard Museum
    nameKo: 모에스고르 박물관
    kind: museum
    lat: 56.08885
    lng: 10.22354
    visitMinutes: 150
    closedOn: [mon]
    description: {en: "A bog body under a sloping grass roof", ko: "잔디 지붕 아래의 습지 미라"}
  - id: aarhus-cathedral
    name: Aarhus Cathedral
    nameKo: 오르후스 대성당
    kind: church
    lat: 56.15686
    lng: 10.21058
    visitMinutes: 30
    description: {en: "Denmark's longest church, with frescoes", ko: "덴마크에서 가장 긴 성당"}
  - id: aarhus-city-hall
    name: Aarhus City Hall
    nameKo: 오르후스 시청
    kind: landmark
    lat: 56.15248
    lng: 10.20316
    visitMinutes: 20
    description: {en: "Arne Jacobsen's marble and brass", ko: "아르네 야콥센이 설계한 시청"}
  - id: restaurant-et
    name: Restaurant ET
    kind: restaurant
    lat: 56.15374
    lng: 10.21116
    visitMinutes: 75
    description: {en: "French dishes in a cobbled courtyard", ko: "돌바닥 안뜰에서 먹는 프랑스 요리"}
  - id: stroget
    name: Strøget
    nameKo: 스트뢰에
    kind: shoppingStreet
    lat: 56.154
    lng: 10.2064
    visitMinutes: 60
    description: {en: "Car-free from the station to the cathedral", ko: "역에서 대성당까지 이어진 보행자 거리"}
