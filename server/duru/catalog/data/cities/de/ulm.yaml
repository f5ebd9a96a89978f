id: ulm
name: Ulm
nameKo: 울름
localName: Ulm
country: DE
area: central
lat: 48.3984
lng: 9.9916
timezone: Europe/Berlin
rank: 350
nights: {min: 0, usual: 1, max: 1}
bestMonths: [5, 6, 9, 12]
suits: [solo, family]
tastes: [history]
scene: cathedral
palette: noon
description:
  en: The minster's spire rises 161 metres over Einstein's birthplace. Crooked fishermen's houses lean over the stream.
  ko: 아인슈타인의 고향에 161m 대성당 첨탑이 솟아 있어요. 개울가엔 기울어진 어부의 집이 있어요.
activities:
  - {en: Minster tower, ko: 대성당 첨탑}
  - {en: Fishermen's Quarter, ko: 어부의 지구}
  - {en: Wiblingen library, ko: 비블링엔 도서관}
nearby:
  - {name: Blaubeuren, nameKo: 블라우보이렌, lat: 48.4121, lng: 9.7843, travelMinutes: 12}
passInfo:
  mainStation: Ulm Hbf
  passes: [eurailGlobal, germanRail]
  reservations:
    en: ICE and IC seat reservations are optional; regional trains take none.
    ko: ICE와 IC는 좌석 예약이 선택이고 지역 열차는 예약 없이 타요.
connections:
  - id: frankfurt-munich-train-via-ulm
    mode: train
    operatorId: db
    service: ICE
    calls: {frankfurt: 0, stuttgart: 77, ulm: 122, augsburg: 166, munich: 198}
    fareEur: 60
    isPassCovered: true
    isApproximate: true
  - id: ulm-lindau-train
    mode: train
    operatorId: db
    service: RE
    calls: {ulm: 0, lindau: 100}
    fareEur: 28
    isPassCovered: true
    isApproximate: true
