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
