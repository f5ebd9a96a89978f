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
places:
  - id: lake-stage
    name: Lake Stage
    nameKo: 호수 위 무대
    localName: Seebühne
    kind: theatre
    lat: 47.50486
    lng: 9.73778
    visitMinutes: 150
    bookAhead: true
    description: {en: "Opera on the water in July and August", ko: "7~8월에 열리는 호상 오페라"}
  - id: pfander
    name: Pfänder
    nameKo: 펜더산
    kind: viewpoint
    lat: 47.5078
    lng: 9.78
    visitMinutes: 120
    description: {en: "Six minutes by cable car to the lake view", ko: "케이블카 6분이면 호수가 한눈에"}
  - id: kunsthaus-bregenz
    name: Kunsthaus Bregenz
    nameKo: 쿤스트하우스 브레겐츠
    kind: gallery
    lat: 47.505
    lng: 9.74729
    visitMinutes: 60
    closedOn: [mon]
    description: {en: "Zumthor's box of etched glass", ko: "춤토르가 지은 반투명 유리 상자"}
  - id: vorarlberg-museum
    name: Vorarlberg Museum
    nameKo: 포어아를베르크 박물관
    kind: museum
    lat: 47.5044
    lng: 9.74667
    visitMinutes: 75
    closedOn: [mon]
    description: {en: "Concrete flowers cast from plastic bottles", ko: "페트병으로 찍어 낸 꽃무늬 외벽"}
