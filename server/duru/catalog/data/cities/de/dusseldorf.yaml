id: dusseldorf
name: Düsseldorf
nameKo: 뒤셀도르프
localName: Düsseldorf
aliases: [Duesseldorf]
country: DE
area: central
lat: 51.2254
lng: 6.7763
timezone: Europe/Berlin
rank: 150
nights: {min: 0, usual: 1, max: 2}
bestMonths: [5, 6, 7, 9, 12]
suits: [solo, couple, friends]
tastes: [shopping, nightlife, art, food]
scene: river-city
palette: sunset
description:
  en: Fashion houses line a canal, and breweries pack the old town. Korean and Japanese kitchens cluster by the station.
  ko: 운하를 따라 명품 거리가, 구시가엔 양조장이 모여 있어요. 역 근처엔 한식당도 많아요.
activities:
  - {en: Altbier pubs, ko: 알트비어 골목}
  - {en: Königsallee, ko: 쾨니히스알레}
  - {en: MedienHafen, ko: 메디엔하펜}
nearby:
  - {name: Cologne, nameKo: 쾰른, lat: 50.9384, lng: 6.9599, travelMinutes: 25}
  - {name: Essen, nameKo: 에센, lat: 51.4556, lng: 7.0116, travelMinutes: 30}
passInfo:
  mainStation: Düsseldorf Hbf
  passes: [eurailGlobal, germanRail]
  reservations:
    en: ICE trains need no reservation; Eurostar to Brussels and Paris does.
    ko: ICE는 예약 없이 타고 브뤼셀·파리행 유로스타는 예약이 필요해요.
  benefits:
    en: The pass covers the S-Bahn, but not the U-Bahn, trams or buses.
    ko: 패스로 S반은 탈 수 있고 U반과 트램, 버스는 탈 수 없어요.
connections:
  - id: dusseldorf-stuttgart-train
    mode: train
    operatorId: db
    service: ICE
    calls: {dusseldorf: 0, stuttgart: 147}
    fareEur: 65
    isPassCovered: true
  - id: amsterdam-dusseldorf-train
    mode: train
    operatorId: db
    service: ICE
    calls: {amsterdam: 0, dusseldorf: 136}
    fareEur: 40
    isPassCovered: true
