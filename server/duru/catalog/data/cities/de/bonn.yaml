id: bonn
name: Bonn
nameKo: 본
localName: Bonn
country: DE
area: central
lat: 50.7353
lng: 7.1022
timezone: Europe/Berlin
rank: 250
nights: {min: 0, usual: 1, max: 2}
bestMonths: [4, 5, 6, 9]
suits: [solo, couple]
tastes: [history, art]
scene: river-city
palette: spring
description:
  en: Beethoven's birthplace was West Germany's capital. In April, cherry blossom roofs over the old town's streets.
  ko: 베토벤의 고향이자 옛 서독의 수도예요. 4월이면 구시가 골목이 겹벚꽃 터널로 변해요.
activities:
  - {en: Beethoven House, ko: 베토벤 하우스}
  - {en: Cherry blossom, ko: 벚꽃 거리}
  - {en: Museum Mile, ko: 박물관 거리}
nearby:
  - {name: Königswinter, nameKo: 쾨니히스빈터, lat: 50.6773, lng: 7.1925, travelMinutes: 25}
  - {name: Cologne, nameKo: 쾰른, lat: 50.9384, lng: 6.9599, travelMinutes: 25}
passInfo:
  mainStation: Bonn Hbf
  passes: [eurailGlobal, germanRail]
  reservations:
    en: ICE and IC seat reservations are optional; regional trains take none.
    ko: ICE와 IC는 좌석 예약이 선택이고 지역 열차는 예약 없이 타요.
connections:
  - id: dusseldorf-bonn-train
    mode: train
    operatorId: db
    service: RE
    calls: {dusseldorf: 0, cologne: 30, bonn: 58}
    fareEur: 19
    isPassCovered: true
    isApproximate: true
  - id: bonn-frankfurt-train
    mode: train
    operatorId: db
    service: ICE
    calls: {bonn: 0, koblenz: 33, mainz: 85, frankfurt: 120}
    fareEur: 40
    isPassCovered: true
    isApproximate: true
places:
  - id: beethoven-house
    name: Beethoven House
    nameKo: 베토벤 하우스
    kind: museum
    lat: 50.7369
    lng: 7.10139
    visitMinutes: 75
    closedOn: [tue]
    description: {en: "His birthplace, with his ear trumpets", ko: "보청기와 악보가 남은 생가"}
  - id: bonn-minster
    name: Bonn Minster
    nameKo: 본 대성당
    kind: church
    lat: 50.73341
    lng: 7.09979
    visitMinutes: 30
    description: {en: "Five towers and a Romanesque cloister", ko: "로마네스크 회랑이 있는 성당"}
  - id: haus-der-geschichte
    name: Haus der Geschichte
    nameKo: 독일 역사의 집
    kind: museum
    lat: 50.7172
    lng: 7.11861
    visitMinutes: 120
    closedOn: [mon]
    description: {en: "Germany since 1945, free of charge", ko: "무료로 보는 독일 현대사"}
  - id: poppelsdorf-palace
    name: Poppelsdorf Palace
    nameKo: 포펠스도르프 궁전
    kind: park
    lat: 50.725
    lng: 7.09209
    visitMinutes: 60
    description: {en: "A baroque palace in a botanical garden", ko: "식물원 속 바로크 궁전"}
  - id: drachenburg-castle
    name: Drachenburg Castle
    nameKo: 드라헨부르크성
    kind: castle
    lat: 50.66867
    lng: 7.20634
    visitMinutes: 180
    isExcursion: true
    description: {en: "A banker's fantasy above the Rhine", ko: "라인강을 굽어보는 동화 같은 성"}
  - id: bonnsch
    name: Bönnsch
    nameKo: 뵌슈
    kind: restaurant
    lat: 50.73669
    lng: 7.09747
    visitMinutes: 75
    description: {en: "Cloudy house beer in a bent glass", ko: "휘어진 잔에 담는 수제 맥주"}
  - id: market-square
    name: Market Square
    nameKo: 마르크트 광장 시장
    kind: market
    lat: 50.7354
    lng: 7.10222
    visitMinutes: 30
    closedOn: [sun]
    description: {en: "Stalls before the rococo town hall", ko: "로코코 시청 앞의 장터"}
