id: the-hague
name: The Hague
nameKo: 헤이그
localName: Den Haag
aliases: [덴하그, 덴하흐]
country: NL
area: western
lat: 52.079
lng: 4.312
timezone: Europe/Amsterdam
rank: 150
nights: {min: 0, usual: 1, max: 2}
bestMonths: [4, 5, 6, 7, 8, 9]
suits: [solo, couple, family]
tastes: [art, history, beach]
scene: old-town
palette: noon
description:
  en: Vermeer's girl lives beside the parliament pond. Yi Jun's memorial and the sea are both close by.
  ko: 진주 귀걸이를 한 소녀와 이준 열사 기념관이 있어요. 트램을 타면 금세 북해 해변이에요.
activities:
  - {en: Mauritshuis, ko: 마우리츠하위스}
  - {en: Yi Jun Museum, ko: 이준 열사 기념관}
  - {en: Scheveningen, ko: 스헤베닝언 해변}
nearby:
  - {name: Delft, nameKo: 델프트, lat: 52.0116, lng: 4.359, travelMinutes: 12}
  - {name: Leiden, nameKo: 레이던, lat: 52.159, lng: 4.492, travelMinutes: 12}
passInfo:
  mainStation: Den Haag Centraal
  passes: [eurailGlobal, eurailOneCountry]
  reservations:
    en: Dutch domestic trains take no reservations. The pass's barcode opens the station gates.
    ko: 네덜란드 국내선은 예약 없이 타요. 개찰구는 패스 바코드로 통과해요.
