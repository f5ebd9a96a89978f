id: locarno
name: Locarno
nameKo: 로카르노
localName: Locarno
aliases: [아스코나, Ascona]
country: CH
area: alps
lat: 46.1697
lng: 8.7967
timezone: Europe/Zurich
rank: 350
nights: {min: 0, usual: 2, max: 3}
bestMonths: [4, 5, 6, 8, 9, 10]
suits: [solo, couple, family]
tastes: [nature, romance]
scene: alpine-lake
palette: golden
description:
  en: Camellias flower early on this shore of Lake Maggiore. In August, the main square becomes an open-air cinema.
  ko: 동백이 일찍 피는 마조레 호숫가 도시예요. 8월이면 광장이 거대한 야외 극장이 돼요.
activities:
  - {en: Madonna del Sasso, ko: 마돈나 델 사소}
  - {en: Verzasca Valley, ko: 베르차스카 계곡}
  - {en: Ascona, ko: 아스코나}
nearby:
  - {name: Ascona, nameKo: 아스코나, lat: 46.1545, lng: 8.7733, travelMinutes: 15}
  - {name: Bellinzona, nameKo: 벨린초나, lat: 46.1917, lng: 9.0233, travelMinutes: 25}
passInfo:
  mainStation: Locarno
  passes: [eurailGlobal, swissTravel]
  reservations:
    en: Swiss domestic trains need no reservation.
    ko: 스위스 국내선은 예약 없이 타요.
connections:
  - id: locarno-milan-train
    mode: train
    operatorId: trenord
    service: RE 80
    calls: {locarno: 0, lugano: 33, como: 70, milan: 110}
    fareEur: 28
    isPassCovered: true
    isApproximate: true
places:
  - id: madonna-del-sasso
    name: Madonna del Sasso
    nameKo: 마돈나 델 사소
    kind: church
    lat: 46.17519
    lng: 8.79384
    visitMinutes: 75
    description: {en: "A yellow sanctuary on a crag", ko: "바위 위의 노란 순례 성당"}
  - id: piazza-grande
    name: Piazza Grande
    nameKo: 그란데 광장
    kind: square
    lat: 46.1696
    lng: 8.7957
    visitMinutes: 30
    description: {en: "The film festival's open-air cinema", ko: "영화제의 야외 극장이 되는 광장"}
  - id: verzasca-dam
    name: Verzasca Dam
    nameKo: 베르차스카 댐
    kind: viewpoint
    lat: 46.1966
    lng: 8.84824
    visitMinutes: 45
    description: {en: "James Bond's 220 m bungee jump", ko: "007이 뛰어내린 220m 댐"}
  - id: visconti-castle
    name: Visconti Castle
    nameKo: 비스콘티성
    localName: Castello Visconteo
    kind: castle
    lat: 46.168
    lng: 8.79338
    visitMinutes: 45
    closedOn: [mon]
    description: {en: "Roman glass in a Milanese fort", ko: "로마 유리 공예가 있는 옛 성"}
  - id: al-torchio
    name: Al Torchio
    nameKo: 알 토르키오
    kind: restaurant
    lat: 46.17183
    lng: 8.80289
    visitMinutes: 75
