id: the-hague
name: The Hague
nameKo: 헤이그
localName: Den Haag
aliases: [덴하그, 덴하흐]
country: NL
area: western
lat: 52.079
lng: 4.312
timezone: Europe/Amsterdam
rank: 150
nights: {min: 0, usual: 1, max: 2}
bestMonths: [4, 5, 6, 7, 8, 9]
suits: [solo, couple, family]
tastes: [art, history, beach]
scene: old-town
palette: noon
description:
  en: Vermeer's girl lives beside the parliament pond. Yi Jun's memorial and the sea are both close by.
  ko: 진주 귀걸이를 한 소녀와 이준 열사 기념관이 있어요. 트램을 타면 금세 북해 해변이에요.
activities:
  - {en: Mauritshuis, ko: 마우리츠하위스}
  - {en: Yi Jun Museum, ko: 이준 열사 기념관}
  - {en: Scheveningen, ko: 스헤베닝언 해변}
nearby:
  - {name: Delft, nameKo: 델프트, lat: 52.0116, lng: 4.359, travelMinutes: 12}
  - {name: Leiden, nameKo: 레이던, lat: 52.159, lng: 4.492, travelMinutes: 12}
passInfo:
  mainStation: Den Haag Centraal
  passes: [eurailGlobal, eurailOneCountry]
  reservations:
    en: Dutch domestic trains take no reservations. The pass's barcode opens the station gates.
    ko: 네덜란드 국내선은 예약 없이 타요. 개찰구는 패스 바코드로 통과해요.
places:
  - id: mauritshuis
    name: Mauritshuis
    nameKo: 마우리츠하위스
    kind: gallery
    lat: 52.08039
    lng: 4.31431
    visitMinutes: 90
    description: {en: "Vermeer's Girl with a Pearl Earring", ko: "진주 귀걸이를 한 소녀"}
  - id: binnenhof
    name: Binnenhof
    nameKo: 비넨호프
    kind: landmark
    lat: 52.07964
    lng: 4.31337
    visitMinutes: 30
    description: {en: "The old parliament, best seen across the pond", ko: "연못 건너로 보는 옛 의사당"}
  - id: yi-jun-peace-museum
    name: Yi Jun Peace Museum
    nameKo: 이준 열사 기념관
    kind: museum
    lat: 52.07445
    lng: 4.31568
    visitMinutes: 60
    closedOn: [sun]
    description: {en: "The hotel where Korea's envoy died in 1907", ko: "헤이그 특사가 순국한 옛 호텔"}
  - id: peace-palace
    name: Peace Palace
    nameKo: 평화궁
    kind: landmark
    lat: 52.0866
    lng: 4.2955
    visitMinutes: 45
    description: {en: "Seat of the International Court of Justice", ko: "국제 사법 재판소가 있는 곳"}
  - id: scheveningen
    name: Scheveningen
    nameKo: 스헤베닝언 해변
    kind: beach
    lat: 52.10806
    lng: 4.27306
    visitMinutes: 90
    description: {en: "Wide North Sea sand at the end of the tram", ko: "트램으로 가는 넓은 북해 해변"}
  - id: escher-in-the-palace
    name: Escher in The Palace
    nameKo: 에셔 미술관
    kind: gallery
    lat: 52.08333
    lng: 4.31417
    visitMinutes: 75
    closedOn: [mon]
    description: {en: "Impossible staircases in a royal residence", ko: "옛 궁전에서 보는 착시 판화"}
  - id: madurodam
    name: Madurodam
    nameKo: 마뒤로담
    kind: amusement
    lat: 52.0994
    lng: 4.29756
    visitMinutes: 120
    description: {en: "The Netherlands at 1:25", ko: "25분의 1로 줄인 네덜란드"}
  - id: kunstmuseum-den-haag
    name: Kunstmuseum Den Haag
    nameKo: 헤이그 미술관
    kind: gallery
    lat: 52.08972
    lng: 4.28056
    visitMinutes: 120
    closedOn: [mon]
    description: {en: "The world's largest Mondrian collection", ko: "세계 최대의 몬드리안 컬렉션"}
  - id: panorama-mesdag
    name: Panorama Mesdag
    nameKo: 파노라마 메스다흐
    kind: gallery
    lat: 52.085
    lng: 4.30444
    visitMinutes: 45
    closedOn: [mon]
    description: {en: "Stand inside a 120 m seascape", ko: "둘레 120m의 원형 바다 그림"}
  - id: noordeinde-palace
    name: Noordeinde Palace
    nameKo: 노르데인더 궁전
    kind: palace
    lat: 52.08092
    lng: 4.30614
    visitMinutes: 15
    description: {en: "The king's workplace, with an open garden", ko: "정원이 열려 있는 국왕 집무실"}
  - id: ridderzaal
    name: Ridderzaal
    nameKo: 기사의 전당
    kind: landmark
    lat: 52.07946
    lng: 4.31275
    visitMinutes: 15
    description: {en: "The hall of the 1907 peace conference", ko: "1907년 만국 평화 회의장"}
  - id: museum-voorlinden
    name: Museum Voorlinden
    nameKo: 포를린던 미술관
    kind: gallery
    lat: 52.11858
    lng: 4.346
    visitMinutes: 120
    bookAhead: true
    description: {en: "Walk under the water of Erlich's pool", ko: "물속을 걷는 수영장 작품"}
  - id: louwman-museum
    name: Louwman Museum
    nameKo: 라우만 자동차 박물관
    kind: museum
    lat: 52.09972
    lng: 4.35056
    visitMinutes: 120
    closedOn: [mon]
    description: {en: "A private hoard of rare cars", ko: "희귀한 클래식 카 컬렉션"}
  - id: prison-gate
    name: Prison Gate
    nameKo: 헤방언포르트 감옥
    localName: Gevangenpoort
    kind: museum
    lat: 52.07967
    lng: 4.31028
    visitMinutes: 45
    closedOn: [mon]
    description: {en: "Medieval cells beside the parliament", ko: "의사당 옆의 중세 감옥"}
  - id: grote-kerk
    name: Grote Kerk
    nameKo: 흐로터 교회
    kind: church
    lat: 52.07744
    lng: 4.30696
    visitMinutes: 30
    description: {en: "A six-sided tower that you can climb", ko: "올라갈 수 있는 육각 종탑"}
  - id: lange-voorhout
    name: Lange Voorhout
    nameKo: 랑어 포르하우트
    kind: district
    lat: 52.08231
    lng: 4.31131
    visitMinutes: 20
    description: {en: "A linden avenue of embassies", ko: "대사관이 늘어선 가로수 길"}
  - id: clingendael
    name: Clingendael
    nameKo: 클링언달 공원
    kind: park
    lat: 52.10038
    lng: 4.33428
    visitMinutes: 60
    description: {en: "Its Japanese garden opens a few weeks a year", ko: "봄가을에만 여는 일본 정원"}
  - id: beelden-aan-zee
    name: Beelden aan Zee
    nameKo: 해변 조각 미술관
    kind: gallery
    lat: 52.11056
    lng: 4.2775
    visitMinutes: 60
    closedOn: [mon]
    description: {en: "Sculpture tucked into the dunes", ko: "모래 언덕에 숨은 조각관"}
  - id: scheveningen-pier
    name: Scheveningen Pier
    nameKo: 스헤베닝언 피어
    kind: landmark
    lat: 52.11722
    lng: 4.28
    visitMinutes: 45
    description: {en: "A Ferris wheel turns above the waves", ko: "바다 위 관람차가 있는 부두"}
  - id: dudok
    name: Dudok
    nameKo: 두독
    kind: cafe
    lat: 52.07852
    lng: 4.31172
    visitMinutes: 45
    description: {en: "Apple pie opposite the Binnenhof", ko: "비넨호프 맞은편의 애플파이"}
  - id: garoeda
    name: Garoeda
    nameKo: 가루다
    kind: restaurant
    lat: 52.08099
    lng: 4.3087
    visitMinutes: 75
    description: {en: "Indonesian dishes at a storied address", ko: "유서 깊은 인도네시아 식당"}
  - id: grote-markt
    name: Grote Markt
    nameKo: 그로터 마르크트
    kind: foodStreet
    lat: 52.07582
    lng: 4.30887
    visitMinutes: 60
    description: {en: "One big terrace shared by several bars", ko: "광장 전체가 하나의 테라스"}
  - id: soeboer
    name: Soeboer
    kind: restaurant
    lat: 52.07301
    lng: 4.30553
    visitMinutes: 60
    description: {en: "Plain, long-loved Javanese cooking", ko: "오래 사랑받은 자바 가정식"}
  - id: bodega-de-posthoorn
    name: Bodega de Posthoorn
    kind: cafe
    lat: 52.08222
    lng: 4.31316
    visitMinutes: 45
    description: {en: "A writers' café under the lindens", ko: "가로수 아래 문인들의 카페"}
  - id: fat-kee
    name: Fat Kee
    kind: restaurant
    lat: 52.07597
    lng: 4.3135
    visitMinutes: 60
    description: {en: "Generous Cantonese plates in Chinatown", ko: "차이나타운의 푸짐한 광둥 요리"}
  - id: de-passage
    name: De Passage
    nameKo: 더 파사주
    kind: shoppingStreet
    lat: 52.07798
    lng: 4.31091
    visitMinutes: 30
    description: {en: "The oldest shopping arcade in the country", ko: "네덜란드에서 가장 오래된 아케이드"}
  - id: haagse-markt
    name: Haagse Markt
    nameKo: 헤이그 시장
    kind: market
    lat: 52.06465
    lng: 4.29905
    visitMinutes: 60
    closedOn: [tue, thu, sun]
    description: {en: "Hundreds of stalls from every continent", ko: "세계 각지의 식재료가 모인 시장"}
  - id: de-bijenkorf
    name: De Bijenkorf
    nameKo: 바이엔코르프
    kind: departmentStore
    lat: 52.07692
    lng: 4.3135
    visitMinutes: 60
    description: {en: "A 1926 brick store with stained-glass stairs", ko: "1926년 벽돌 건물의 백화점"}
  - id: denneweg
    name: Denneweg
    nameKo: 데네베흐
    kind: shoppingStreet
    lat: 52.0855
    lng: 4.3128
    visitMinutes: 40
    description: {en: "Antiques and small boutiques", ko: "골동품과 부티크의 거리"}
