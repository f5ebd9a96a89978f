id: munich
name: Munich
nameKo: 뮌헨
localName: München
aliases: [Muenchen]
country: DE
area: central
lat: 48.1374
lng: 11.5755
timezone: Europe/Berlin
rank: 16
nights: {min: 2, usual: 3, max: 5}
bestMonths: [5, 6, 7, 9, 10, 12]
suits: [solo, couple, family, friends]
tastes: [food, art, history, nightlife]
scene: cathedral
palette: noon
description:
  en: Bavaria's capital pairs beer gardens with royal art collections. Castles and the Alps are a day trip away.
  ko: 비어 가든과 왕실 미술관이 있는 바이에른의 중심이에요. 알프스와 고성도 당일로 다녀와요.
activities:
  - {en: Marienplatz, ko: 마리엔 광장}
  - {en: Beer halls, ko: 비어홀}
  - {en: BMW Welt, ko: BMW 벨트}
nearby:
  - {name: Füssen, nameKo: 퓌센, lat: 47.5696, lng: 10.7004, travelMinutes: 120}
  - {name: Garmisch-Partenkirchen, nameKo: 가르미슈파르텐키르헨, lat: 47.4921, lng: 11.0958, travelMinutes: 80}
  - {name: Salzburg, nameKo: 잘츠부르크, lat: 47.8, lng: 13.0445, travelMinutes: 95}
passInfo:
  mainStation: München Hbf
  passes: [eurailGlobal, germanRail]
  reservations:
    en: ICE reservations are optional; night trains and the TGV need one, and trains to Italy charge a supplement.
    ko: ICE는 예약이 선택이에요. 야간열차와 TGV는 예약이, 이탈리아행은 추가 요금이 필요해요.
  benefits:
    en: The pass covers the S-Bahn, but not the U-Bahn, trams or buses.
    ko: 패스로 S반은 탈 수 있고 U반과 트램, 버스는 탈 수 없어요.
