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
places:
  - id: ulm-minster
    name: Ulm Minster
    nameKo: 울름 대성당
    kind: church
    lat: 48.39861
    lng: 9.9925
    visitMinutes: 75
    description: {en: "A 161 m spire and carved choir stalls", ko: "161m 첨탑과 목조 성가대석"}
  - id: fishermens-quarter
    name: Fishermen's Quarter
    nameKo: 어부의 지구
    kind: district
    lat: 48.39566
    lng: 9.98916
    visitMinutes: 45
    description: {en: "Timber houses lean over the Blau", ko: "개울 위로 기운 목조 가옥"}
  - id: wiblingen-abbey
    name: Wiblingen Abbey
    nameKo: 비블링엔 수도원
    kind: church
    lat: 48.3617
    lng: 9.992
    visitMinutes: 60
    closedOn: [mon]
    description: {en: "A pastel rococo library", ko: "파스텔 빛 로코코 도서관"}
  - id: museum-of-bread-and-art
    name: Museum of Bread and Art
    nameKo: 빵과 예술 박물관
    localName: Museum Brot und Kunst
    kind: museum
    lat: 48.40083
    lng: 9.99
    visitMinutes: 60
    description: {en: "Bread's history, with a Dalí", ko: "빵의 역사를 그림과 함께 봐요"}
  - id: zur-forelle
    name: Zur Forelle
    nameKo: 추어 포렐레
    kind: restaurant
    lat: 48.3953
    lng: 9.9904
    visitMinutes: 75
    description: {en: "Trout in a 1626 fishermen's house", ko: "1626년 어부의 집에서 먹는 송어"}
  - id: hirschstrasse
    name: Hirschstraße
    nameKo: 히르슈 거리
    kind: shoppingStreet
    lat: 48.3984
    lng: 9.9883
    visitMinutes: 40
    closedOn: [sun]
    description: {en: "Shops from the station to the minster", ko: "역에서 대성당까지의 상점가"}
