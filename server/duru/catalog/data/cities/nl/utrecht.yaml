id: utrecht
name: Utrecht
nameKo: 위트레흐트
localName: Utrecht
aliases: [유트레히트, 우트레흐트]
country: NL
area: western
lat: 52.0907
lng: 5.1214
timezone: Europe/Amsterdam
rank: 150
nights: {min: 0, usual: 1, max: 2}
bestMonths: [4, 5, 6, 7, 8, 9]
suits: [solo, couple, family]
tastes: [history, food, shopping]
scene: canal
palette: spring
description:
  en: Cafés sit at water level in the old wharf cellars. Miffy was born under the Dom Tower.
  ko: 운하 물가의 옛 창고가 카페가 됐어요. 돔 탑 아래에서 태어난 미피의 고향이에요.
activities:
  - {en: Dom Tower, ko: 돔 탑}
  - {en: Wharf cafés, ko: 운하 카페}
  - {en: Miffy Museum, ko: 미피 박물관}
nearby:
  - {name: De Haar Castle, nameKo: 더 하르성, lat: 52.1214, lng: 4.9864, travelMinutes: 35}
  - {name: Amersfoort, nameKo: 아메르스포르트, lat: 52.155, lng: 5.3875, travelMinutes: 14}
passInfo:
  mainStation: Utrecht Centraal
  passes: [eurailGlobal, eurailOneCountry]
  reservations:
    en: Dutch domestic trains take no reservations. The pass's barcode opens the station gates.
    ko: 네덜란드 국내선은 예약 없이 타요. 개찰구는 패스 바코드로 통과해요.
places:
  - id: dom-tower
    name: Dom Tower
    nameKo: 돔 탑
    kind: viewpoint
    lat: 52.09065
    lng: 5.1214
    visitMinutes: 60
    bookAhead: true
    description: {en: "465 steps up the tallest church tower", ko: "465계단의 가장 높은 교회 탑"}
  - id: st-martins-cathedral
    name: St Martin's Cathedral
    nameKo: 돔 교회
    kind: church
    lat: 52.09092
    lng: 5.12223
    visitMinutes: 30
    description: {en: "A storm took the nave; the cloister is free", ko: "폭풍에 본당을 잃은 교회와 회랑"}
  - id: miffy-museum
    name: Miffy Museum
    nameKo: 미피 박물관
    kind: museum
    lat: 52.08407
    lng: 5.12523
    visitMinutes: 75
    closedOn: [mon]
    bookAhead: true
    description: {en: "Play rooms made for small children", ko: "어린아이를 위한 미피의 방"}
  - id: rietveld-schroder-house
    name: Rietveld Schröder House
    nameKo: 슈뢰더 하우스
    kind: museum
    lat: 52.08533
    lng: 5.1476
    visitMinutes: 60
    closedOn: [mon]
    bookAhead: true
    description: {en: "A Mondrian painting you can walk through", ko: "몬드리안 그림 같은 집"}
  - id: de-haar-castle
    name: De Haar Castle
    nameKo: 더 하르성
    kind: castle
    lat: 52.12143
    lng: 4.98635
    visitMinutes: 210
    isExcursion: true
    description: {en: "The largest castle in the Netherlands", ko: "네덜란드에서 가장 큰 성"}
  - id: museum-speelklok
    name: Museum Speelklok
    nameKo: 오르골 박물관
    kind: museum
    lat: 52.09029
    lng: 5.1189
    visitMinutes: 75
    closedOn: [mon]
    description: {en: "Music boxes and street organs, played live", ko: "오르골과 거리 오르간 연주"}
  - id: centraal-museum
    name: Centraal Museum
    nameKo: 센트랄 미술관
    kind: gallery
    lat: 52.08333
    lng: 5.12583
    visitMinutes: 90
    closedOn: [mon]
    description: {en: "Dick Bruna's studio is in the attic", ko: "미피 작가의 작업실이 있어요"}
  - id: railway-museum
    name: Railway Museum
    nameKo: 철도 박물관
    kind: museum
    lat: 52.08778
    lng: 5.13167
    visitMinutes: 150
    closedOn: [mon]
    description: {en: "Old trains and rides in a disused station", ko: "옛 역에 모인 기차와 놀이 기구"}
  - id: restaurant-blauw-utrecht
    name: Restaurant Blauw Utrecht
    nameKo: 블라우
    kind: restaurant
    lat: 52.08785
    lng: 5.11952
    visitMinutes: 75
    description: {en: "A generous Indonesian rice table", ko: "푸짐한 인도네시아 한 상"}
  - id: lijnmarkt
    name: Lijnmarkt
    nameKo: 레인마르크트
    kind: shoppingStreet
    lat: 52.08966
    lng: 5.12058
    visitMinutes: 40
    description: {en: "Small shops backing onto the Oudegracht", ko: "옛 운하를 낀 작은 가게들"}
