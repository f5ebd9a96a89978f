id: cologne
name: Cologne
nameKo: 쾰른
localName: Köln
aliases: [Koeln]
country: DE
area: central
lat: 50.9384
lng: 6.9599
timezone: Europe/Berlin
rank: 98
nights: {min: 0, usual: 1, max: 3}
bestMonths: [5, 6, 7, 8, 9, 12]
suits: [solo, couple, friends]
tastes: [history, art, nightlife]
scene: cathedral
palette: dusk
description:
  en: The twin spires fill the sky as you leave the station. Evenings go by in small glasses of Kölsch.
  ko: 역을 나서자마자 대성당의 두 첨탑이 하늘을 채워요. 저녁에는 쾰슈 맥주 한 잔이 제격이에요.
activities:
  - {en: Cologne Cathedral, ko: 쾰른 대성당}
  - {en: Kölsch beer, ko: 쾰슈 맥주}
  - {en: Chocolate Museum, ko: 초콜릿 박물관}
nearby:
  - {name: Bonn, nameKo: 본, lat: 50.7353, lng: 7.1022, travelMinutes: 25}
  - {name: Düsseldorf, nameKo: 뒤셀도르프, lat: 51.2254, lng: 6.7763, travelMinutes: 25}
  - {name: Aachen, nameKo: 아헨, lat: 50.7753, lng: 6.0839, travelMinutes: 40}
passInfo:
  mainStation: Köln Hbf
  passes: [eurailGlobal, germanRail]
  reservations:
    en: ICE trains need no reservation; Eurostar to Brussels and Paris does.
    ko: ICE는 예약 없이 타고 브뤼셀·파리행 유로스타는 예약이 필요해요.
  benefits:
    en: The pass covers the S-Bahn, but not the U-Bahn, trams or buses.
    ko: 패스로 S반은 탈 수 있고 U반과 트램, 버스는 탈 수 없어요.
