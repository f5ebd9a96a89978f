id: st-gallen
name: St. Gallen
nameKo: 장크트갈렌
localName: St. Gallen
aliases: [생갈렌, 세인트갈렌, Sankt Gallen]
country: CH
area: alps
lat: 47.4245
lng: 9.3767
timezone: Europe/Zurich
rank: 250
nights: {min: 0, usual: 1, max: 2}
bestMonths: [5, 6, 9, 12]
suits: [solo, couple]
tastes: [history, art]
scene: cathedral
palette: autumn
description:
  en: Visitors wear felt slippers in its rococo abbey library. The local bratwurst is eaten without mustard.
  ko: 덧신을 신고 들어가는 로코코 수도원 도서관이 있어요. 명물 소시지는 겨자 없이 먹어요.
activities:
  - {en: Abbey Library, ko: 수도원 도서관}
  - {en: Cathedral, ko: 대성당}
  - {en: Bratwurst, ko: 올마 소시지}
nearby:
  - {name: Appenzell, nameKo: 아펜첼, lat: 47.331, lng: 9.4093, travelMinutes: 40}
  - {name: Konstanz, nameKo: 콘스탄츠, lat: 47.6603, lng: 9.1758, travelMinutes: 35}
passInfo:
  mainStation: St. Gallen
  passes: [eurailGlobal, swissTravel]
  reservations:
    en: Swiss domestic trains need no reservation.
    ko: 스위스 국내선은 예약 없이 타요.
  benefits:
    en: The Swiss Travel Pass also covers city transport and many museums.
    ko: 스위스 트래블 패스로 시내 교통과 여러 박물관도 이용해요.
connections:
  - id: st-gallen-appenzell-train
    mode: train
    operatorId: appenzeller-bahnen
    service: S21
    calls: {st-gallen: 0, appenzell: 40}
    fareEur: 12
    isPassCovered: true
    isApproximate: true
  - id: st-gallen-chur-train
    mode: train
    operatorId: sob
    service: IR 13
    calls: {st-gallen: 0, chur: 85}
    fareEur: 39
    isPassCovered: true
    isApproximate: true
places:
  - id: abbey-library
    name: Abbey Library
    nameKo: 수도원 도서관
    kind: museum
    lat: 47.4228
    lng: 9.3764
    visitMinutes: 60
    description: {en: "Manuscripts in a rococo hall", ko: "천 년 필사본이 있는 로코코 서가"}
  - id: st-gallen-cathedral
    name: St Gallen Cathedral
    nameKo: 장크트갈렌 대성당
    kind: church
    lat: 47.42306
    lng: 9.37722
    visitMinutes: 30
    description: {en: "Mint-green stucco and dark frescoes", ko: "민트색 장식이 화려한 바로크 성당"}
  - id: textile-museum
    name: Textile Museum
    nameKo: 섬유 박물관
    kind: museum
    lat: 47.4234
    lng: 9.37358
    visitMinutes: 60
    description: {en: "The embroidery that made the city rich", ko: "도시를 키운 자수와 레이스"}
  - id: drei-weieren
    name: Drei Weieren
    nameKo: 드라이 바이에른
    kind: park
    lat: 47.42142
    lng: 9.38721
    visitMinutes: 60
    description: {en: "Bathing ponds on the hill above town", ko: "언덕 위의 수영 연못"}
  - id: zum-goldenen-schafli
    name: Zum Goldenen Schäfli
    nameKo: 춤 골데넨 셰플리
    kind: restaurant
    lat: 47.42661
    lng: 9.37557
    visitMinutes: 75
    description: {en: "A guild room with a sloping floor", ko: "바닥이 기운 옛 길드 식당"}
  - id: farmers-market
    name: Farmers' Market
    nameKo: 농부 시장
    kind: market
    lat: 47.42604
    lng: 9.37554
    visitMinutes: 30
