id: ljubljana
name: Ljubljana
nameKo: 류블랴나
localName: Ljubljana
aliases: [루블라냐, 류블라냐]
country: SI
area: central
lat: 46.0511
lng: 14.5061
timezone: Europe/Ljubljana
rank: 56
nights: {min: 1, usual: 2, max: 3}
bestMonths: [5, 6, 7, 8, 9]
suits: [solo, couple, friends]
tastes: [romance, food, history]
scene: river-city
palette: noon
description:
  en: Dragons guard a bridge in this small, car-free centre. Café tables fill both riverbanks below the castle.
  ko: 용이 다리를 지키는 아담한 수도예요. 차 없는 강변을 따라 노천카페가 이어져요.
activities:
  - {en: Ljubljana Castle, ko: 류블랴나성}
  - {en: Triple Bridge, ko: 삼중교}
  - {en: Riverside market, ko: 강변 시장}
nearby:
  - {name: Bled, nameKo: 블레드, lat: 46.3683, lng: 14.1146, travelMinutes: 60}
  - {name: Postojna, nameKo: 포스토이나, lat: 45.7753, lng: 14.2136, travelMinutes: 55}
passInfo:
  mainStation: Ljubljana
  passes: [eurailGlobal, eurailOneCountry]
  reservations:
    en: ICS tilting trains need a reservation; other domestic trains do not.
    ko: ICS 고속 열차는 예약이 필요하고 나머지 국내선은 예약 없이 타요.
places:
  - id: ljubljana-castle
    name: Ljubljana Castle
    nameKo: 류블랴나성
    kind: castle
    lat: 46.04871
    lng: 14.50863
    visitMinutes: 90
    description: {en: "A glass funicular and a tower facing the Alps", ko: "푸니쿨라로 오르는 언덕 위의 성"}
  - id: triple-bridge
    name: Triple Bridge
    nameKo: 삼중교
    kind: landmark
    lat: 46.05108
    lng: 14.5062
    visitMinutes: 15
    description: {en: "Plečnik added two bridges to one", ko: "세 갈래로 나란히 놓인 다리"}
  - id: preseren-square
    name: Prešeren Square
    nameKo: 프레셰렌 광장
    kind: square
    lat: 46.05137
    lng: 14.50595
    visitMinutes: 20
    description: {en: "The poet gazes toward his love's window", ko: "분홍 성당과 시인의 동상"}
  - id: dragon-bridge
    name: Dragon Bridge
    nameKo: 용의 다리
    kind: landmark
    lat: 46.05194
    lng: 14.51028
    visitMinutes: 10
    description: {en: "Four copper dragons from 1901", ko: "도시의 상징인 용 네 마리"}
  - id: ljubljana-cathedral
    name: Ljubljana Cathedral
    nameKo: 성 니콜라이 대성당
    kind: church
    lat: 46.05071
    lng: 14.50824
    visitMinutes: 20
    description: {en: "History cast on its bronze doors", ko: "청동 문과 천장화가 볼거리"}
  - id: tivoli-park
    name: Tivoli Park
    nameKo: 티볼리 공원
    kind: park
    lat: 46.0539
    lng: 14.4967
    visitMinutes: 60
    description: {en: "A promenade lined with photo exhibitions", ko: "야외 사진전이 열리는 산책로"}
  - id: metelkova
    name: Metelkova
    nameKo: 메텔코바
    kind: district
    lat: 46.05639
    lng: 14.51667
    visitMinutes: 30
    description: {en: "Barracks taken over by artists", ko: "예술가들이 차지한 옛 병영"}
  - id: neboticnik
    name: Nebotičnik
    nameKo: 네보티치니크
    kind: viewpoint
    lat: 46.05319
    lng: 14.50361
    visitMinutes: 40
    description: {en: "A 1933 skyscraper with a rooftop café", ko: "성이 보이는 옥상 카페"}
  - id: national-gallery
    name: National Gallery
    nameKo: 슬로베니아 국립 미술관
    kind: gallery
    lat: 46.05396
    lng: 14.50025
    visitMinutes: 90
    closedOn: [mon]
    description: {en: "Slovene Impressionists and the Robba Fountain", ko: "슬로베니아 인상파 회화"}
  - id: odprta-kuhna
    name: Odprta Kuhna
    nameKo: 오픈 키친
    kind: foodMarket
    lat: 46.05109
    lng: 14.50777
    visitMinutes: 60
    closedOn: [mon, tue, wed, thu, sat, sun]
    description: {en: "Chefs' stalls on Fridays, spring to autumn", ko: "봄부터 가을, 금요일의 야외 먹거리 장"}
  - id: klobasarna
    name: Klobasarna
    nameKo: 클로바사르나
    kind: restaurant
    lat: 46.05037
    lng: 14.50776
    visitMinutes: 25
    description: {en: "Carniolan sausage with horseradish", ko: "슬로베니아 전통 소시지 전문점"}
  - id: gostilna-sokol
    name: Gostilna Sokol
    nameKo: 소콜
    kind: restaurant
    lat: 46.05
    lng: 14.507
    visitMinutes: 75
    description: {en: "Mushroom soup in a bread bowl", ko: "빵 그릇에 담은 버섯 수프"}
  - id: zvezda
    name: Zvezda
    nameKo: 즈베즈다
    kind: dessert
    lat: 46.05054
    lng: 14.50457
    visitMinutes: 25
    description: {en: "Cakes and ice cream on Congress Square", ko: "광장 앞 케이크와 아이스크림"}
  - id: central-market
    name: Central Market
    nameKo: 중앙 시장
    kind: market
    lat: 46.05117
    lng: 14.50959
    visitMinutes: 45
    closedOn: [sun]
    description: {en: "Honey and pumpkin oil by the colonnade", ko: "강변 회랑의 꿀과 호박씨 오일"}
  - id: mestni-trg
    name: Mestni Trg
    nameKo: 메스트니 광장
    kind: shoppingStreet
    lat: 46.0502
    lng: 14.5069
    visitMinutes: 30
    description: {en: "Piran salt, lace and local design", ko: "피란 소금과 레이스 가게"}
