id: delft
name: Delft
nameKo: 델프트
localName: Delft
country: NL
area: western
lat: 52.0116
lng: 4.359
timezone: Europe/Amsterdam
rank: 250
nights: {min: 0, usual: 1, max: 1}
bestMonths: [4, 5, 6, 7, 8, 9]
suits: [solo, couple]
tastes: [art, history, shopping]
scene: canal
palette: noon
description:
  en: Vermeer's town still has his light on its canals. Blue pottery is painted by hand as before.
  ko: 페르메이르가 평생을 산 운하 마을이에요. 푸른 델프트 도자기를 지금도 손으로 그려요.
activities:
  - {en: Delft Blue, ko: 델프트 도자기}
  - {en: New Church tower, ko: 신교회 탑}
  - {en: Vermeer trail, ko: 페르메이르 산책}
nearby:
  - {name: The Hague, nameKo: 헤이그, lat: 52.079, lng: 4.312, travelMinutes: 12}
  - {name: Rotterdam, nameKo: 로테르담, lat: 51.9225, lng: 4.4792, travelMinutes: 12}
passInfo:
  mainStation: Delft
  passes: [eurailGlobal, eurailOneCountry]
  reservations:
    en: Dutch domestic trains take no reservations. The pass's barcode opens the station gates.
    ko: 네덜란드 국내선은 예약 없이 타요. 개찰구는 패스 바코드로 통과해요.
