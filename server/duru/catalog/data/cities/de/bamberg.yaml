id: bamberg
name: Bamberg
nameKo: 밤베르크
localName: Bamberg
aliases: [밤베르그]
country: DE
area: central
lat: 49.8917
lng: 10.8868
timezone: Europe/Berlin
rank: 150
nights: {min: 0, usual: 1, max: 2}
bestMonths: [5, 6, 7, 9, 12]
suits: [solo, couple, friends]
tastes: [history, food, romance]
scene: canal
palette: golden
description:
  en: The frescoed town hall stands in the middle of the river. Its breweries are known for smoked beer.
  ko: 벽화로 덮인 옛 시청이 강 한가운데 떠 있어요. 훈제 향 나는 라우흐비어의 고향이에요.
activities:
  - {en: Old Town Hall, ko: 구시청사}
  - {en: Smoked beer, ko: 훈제 맥주}
  - {en: Little Venice, ko: 작은 베네치아}
nearby:
  - {name: Nuremberg, nameKo: 뉘른베르크, lat: 49.4539, lng: 11.0775, travelMinutes: 40}
  - {name: Bayreuth, nameKo: 바이로이트, lat: 49.9478, lng: 11.5789, travelMinutes: 75}
passInfo:
  mainStation: Bamberg
  passes: [eurailGlobal, germanRail]
  reservations:
    en: ICE and IC seat reservations are optional; regional trains take none.
    ko: ICE와 IC는 좌석 예약이 선택이고 지역 열차는 예약 없이 타요.
