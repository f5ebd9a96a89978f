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
