id: dresden
name: Dresden
nameKo: 드레스덴
localName: Dresden
country: DE
area: central
lat: 51.0504
lng: 13.7373
timezone: Europe/Berlin
rank: 46
nights: {min: 0, usual: 1, max: 3}
bestMonths: [5, 6, 7, 8, 9, 12]
suits: [solo, couple, family]
tastes: [art, history, romance]
scene: river-city
palette: dusk
description:
  en: Baroque domes, rebuilt stone by stone, line the Elbe. December brings one of Germany's oldest Christmas markets.
  ko: 폐허에서 되살린 바로크 건축이 엘베강을 따라 이어져요. 12월에는 크리스마스 마켓이 열려요.
activities:
  - {en: Zwinger, ko: 츠빙거 궁전}
  - {en: Frauenkirche, ko: 성모 교회}
  - {en: Brühl's Terrace, ko: 브륄의 테라스}
nearby:
  - {name: Bad Schandau, nameKo: 바트샨다우, lat: 50.9175, lng: 14.1547, travelMinutes: 45}
  - {name: Meissen, nameKo: 마이센, lat: 51.1636, lng: 13.4719, travelMinutes: 35}
passInfo:
  mainStation: Dresden Hbf
  passes: [eurailGlobal, germanRail]
  reservations:
    en: ICE and IC reservations are optional within Germany; some international trains require one in summer.
    ko: 독일 안에서는 ICE와 IC 예약이 선택이에요. 일부 국제선은 여름에 예약이 필요해요.
  benefits:
    en: The pass covers the S-Bahn, but not the U-Bahn, trams or buses.
    ko: 패스로 S반은 탈 수 있고 U반과 트램, 버스는 탈 수 없어요.
