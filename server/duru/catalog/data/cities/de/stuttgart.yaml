id: stuttgart
name: Stuttgart
nameKo: 슈투트가르트
localName: Stuttgart
aliases: [슈트트가르트]
country: DE
area: central
lat: 48.7784
lng: 9.18
timezone: Europe/Berlin
rank: 102
nights: {min: 0, usual: 1, max: 3}
bestMonths: [5, 6, 9, 10, 12]
suits: [solo, family, friends]
tastes: [history, art, shopping]
scene: vineyard
palette: noon
description:
  en: Mercedes-Benz and Porsche each have a museum in their home town. Vineyards run down almost to the station.
  ko: 벤츠와 포르쉐의 고향이라 자동차 박물관이 둘이에요. 포도밭이 도심 가까이까지 내려와요.
activities:
  - {en: Mercedes-Benz Museum, ko: 벤츠 박물관}
  - {en: Porsche Museum, ko: 포르쉐 박물관}
  - {en: City Library, ko: 시립 도서관}
nearby:
  - {name: Tübingen, nameKo: 튀빙겐, lat: 48.5203, lng: 9.0536, travelMinutes: 50}
  - {name: Esslingen, nameKo: 에슬링겐, lat: 48.7396, lng: 9.3047, travelMinutes: 15}
  - {name: Ludwigsburg, nameKo: 루트비히스부르크, lat: 48.8973, lng: 9.1916, travelMinutes: 15}
passInfo:
  mainStation: Stuttgart Hbf
  passes: [eurailGlobal, germanRail]
  reservations:
    en: Domestic trains need no reservation; TGV and ICE trains to Paris do.
    ko: 독일 국내선은 예약 없이 타고 파리행 TGV와 ICE는 예약이 필요해요.
  benefits:
    en: The pass covers the S-Bahn, but not the U-Bahn, trams or buses.
    ko: 패스로 S반은 탈 수 있고 U반과 트램, 버스는 탈 수 없어요.
