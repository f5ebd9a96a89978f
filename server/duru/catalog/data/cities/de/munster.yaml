id: munster
name: Münster
nameKo: 뮌스터
localName: Münster
aliases: [Muenster]
country: DE
area: central
lat: 51.9625
lng: 7.6282
timezone: Europe/Berlin
rank: 350
nights: {min: 0, usual: 1, max: 2}
bestMonths: [5, 6, 9, 12]
suits: [solo, couple]
tastes: [history, art]
scene: old-town
palette: noon
description:
  en: The Thirty Years' War ended in this town hall. Today bicycles rule its arcaded streets and ring of lime trees.
  ko: "30년 전쟁을 끝낸 평화 조약의 도시예요. 아케이드 거리와 가로수 길을 자전거가 누벼요."
activities:
  - {en: Prinzipalmarkt, ko: 프린치팔마르크트}
  - {en: Cycling, ko: 자전거 산책}
  - {en: Aasee, ko: 아 호수}
nearby:
  - {name: Osnabrück, nameKo: 오스나브뤼크, lat: 52.2726, lng: 8.0498, travelMinutes: 25}
passInfo:
  mainStation: Münster (Westf) Hbf
  passes: [eurailGlobal, germanRail]
  reservations:
    en: ICE and IC seat reservations are optional; regional trains take none.
    ko: ICE와 IC는 좌석 예약이 선택이고 지역 열차는 예약 없이 타요.
places:
  - id: st-pauls-cathedral
    name: St Paul's Cathedral
    nameKo: 성 파울루스 대성당
    kind: church
    lat: 51.9631
    lng: 7.62556
    visitMinutes: 45
    description: {en: "An astronomical clock that runs backwards", ko: "거꾸로 도는 천문 시계"}
  - id: historical-town-hall
    name: Historical Town Hall
    nameKo: 구시청사
    kind: landmark
    lat: 51.9616
    lng: 7.62796
    visitMinutes: 30
    closedOn: [mon]
    description: {en: "The hall of the Peace of Westphalia", ko: "베스트팔렌 조약의 평화의 방"}
  - id: st-lamberts-church
    name: St Lambert's Church
    nameKo: 성 람베르티 교회
    kind: church
    lat: 51.9629
    lng: 7.62861
    visitMinutes: 20
    description: {en: "Three iron cages hang from the spire", ko: "첨탑에 철창 셋이 매달린 교회"}
  - id: munster-palace
    name: Münster Palace
    nameKo: 뮌스터 궁전
    localName: Schloss Münster
    kind: palace
    lat: 51.9637
    lng: 7.61306
    visitMinutes: 45
    description: {en: "Baroque, with a botanical garden behind", ko: "식물원이 딸린 바로크 궁전"}
  - id: kleiner-kiepenkerl
    name: Kleiner Kiepenkerl
    nameKo: 클라이너 키펜케를
    kind: restaurant
    lat: 51.96431
    lng: 7.62607
    visitMinutes: 75
    description: {en: "Westphalian stews and ham", ko: "베스트팔렌식 스튜와 햄"}
  - id: prinzipalmarkt
    name: Prinzipalmarkt
    nameKo: 프린치팔마르크트
    kind: shoppingStreet
    lat: 51.96222
    lng: 7.62806
    visitMinutes: 45
    closedOn: [sun]
    description: {en: "Family shops under gabled arcades", ko: "박공 아케이드 아래의 노포들"}
