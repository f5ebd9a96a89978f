id: nuremberg
name: Nuremberg
nameKo: 뉘른베르크
localName: Nürnberg
aliases: [뉘렌베르크, Nuernberg]
country: DE
area: central
lat: 49.4539
lng: 11.0775
timezone: Europe/Berlin
rank: 100
nights: {min: 0, usual: 2, max: 3}
bestMonths: [5, 6, 7, 9, 12]
suits: [solo, couple, family]
tastes: [history, food]
scene: castle
palette: night
description:
  en: An imperial castle crowns the walled old town. Come for finger-sized sausages and the famous Christmas market.
  ko: 성벽 안 구시가 꼭대기에 황제의 성이 있어요. 손가락 소시지와 크리스마스 마켓으로 유명해요.
activities:
  - {en: Imperial Castle, ko: 카이저부르크}
  - {en: Christmas market, ko: 크리스마스 마켓}
  - {en: Bratwurst, ko: 뉘른베르크 소시지}
nearby:
  - {name: Bamberg, nameKo: 밤베르크, lat: 49.8917, lng: 10.8868, travelMinutes: 40}
  - {name: Rothenburg ob der Tauber, nameKo: 로텐부르크, lat: 49.377, lng: 10.179, travelMinutes: 75}
  - {name: Regensburg, nameKo: 레겐스부르크, lat: 49.0195, lng: 12.0975, travelMinutes: 60}
passInfo:
  mainStation: Nürnberg Hbf
  passes: [eurailGlobal, germanRail]
  reservations:
    en: ICE and IC seat reservations are optional; regional trains take none.
    ko: ICE와 IC는 좌석 예약이 선택이고 지역 열차는 예약 없이 타요.
  benefits:
    en: The pass covers the S-Bahn, but not the U-Bahn, trams or buses.
    ko: 패스로 S반은 탈 수 있고 U반과 트램, 버스는 탈 수 없어요.
