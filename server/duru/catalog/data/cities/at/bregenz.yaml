id: bregenz
name: Bregenz
nameKo: 브레겐츠
localName: Bregenz
country: AT
area: alps
lat: 47.5031
lng: 9.7471
timezone: Europe/Vienna
rank: 350
nights: {min: 0, usual: 1, max: 2}
bestMonths: [6, 7, 8, 9]
suits: [solo, couple]
tastes: [art, nature]
scene: alpine-lake
palette: sunset
description:
  en: Each summer, opera is staged on a giant set in Lake Constance. The Pfänder above looks over three countries.
  ko: 여름마다 보덴 호수 위 거대한 무대에서 오페라가 열려요. 펜더산에선 세 나라가 보여요.
activities:
  - {en: Lake stage, ko: 호수 위 오페라}
  - {en: Pfänder, ko: 펜더산}
  - {en: Kunsthaus, ko: 쿤스트하우스}
nearby:
  - {name: Lindau, nameKo: 린다우, lat: 47.546, lng: 9.6844, travelMinutes: 12}
  - {name: St. Gallen, nameKo: 장크트갈렌, lat: 47.4245, lng: 9.3767, travelMinutes: 30}
passInfo:
  mainStation: Bregenz
  passes: [eurailGlobal, eurailOneCountry]
  reservations:
    en: Railjet and InterCity reservations are optional; regional trains take none.
    ko: 레일젯과 IC는 좌석 예약이 선택이고 지역 열차는 예약 없이 타요.
connections:
  - id: munich-zurich-train-via-bregenz
    mode: train
    operatorId: sbb
    service: ECE
    calls: {munich: 0, lindau: 115, bregenz: 126, st-gallen: 152, zurich: 212}
    fareEur: 55
    isPassCovered: true
    isApproximate: true
  - id: bregenz-innsbruck-train
    mode: train
    operatorId: oebb
    service: Railjet
    calls: {bregenz: 0, innsbruck: 152}
    fareEur: 40
    isPassCovered: true
    isApproximate: true
