id: delft
name: Delft
nameKo: 델프트
localName: Delft
country: NL
area: western
lat: 52.0116
lng: 4.359
timezone: Europe/Amsterdam
rank: 250
nights: {min: 0, usual: 1, max: 1}
bestMonths: [4, 5, 6, 7, 8, 9]
suits: [solo, couple]
tastes: [art, history, shopping]
scene: canal
palette: noon
description:
  en: Vermeer's town still has his light on its canals. Blue pottery is painted by hand as before.
  ko: 페르메이르가 평생을 산 운하 마을이에요. 푸른 델프트 도자기를 지금도 손으로 그려요.
activities:
  - {en: Delft Blue, ko: 델프트 도자기}
  - {en: New Church tower, ko: 신교회 탑}
  - {en: Vermeer trail, ko: 페르메이르 산책}
nearby:
  - {name: The Hague, nameKo: 헤이그, lat: 52.079, lng: 4.312, travelMinutes: 12}
  - {name: Rotterdam, nameKo: 로테르담, lat: 51.9225, lng: 4.4792, travelMinutes: 12}
passInfo:
  mainStation: Delft
  passes: [eurailGlobal, eurailOneCountry]
  reservations:
    en: Dutch domestic trains take no reservations. The pass's barcode opens the station gates.
    ko: 네덜란드 국내선은 예약 없이 타요. 개찰구는 패스 바코드로 통과해요.
places:
  - id: nieuwe-kerk
    name: Nieuwe Kerk
    nameKo: 신교회
    kind: church
    lat: 52.01214
    lng: 4.36019
    visitMinutes: 60
    closedOn: [sun]
    description: {en: "Royal tombs and a 376-step tower", ko: "왕실 묘와 376계단의 탑"}
  - id: royal-delft
    name: Royal Delft
    nameKo: 로열 델프트
    kind: museum
    lat: 52.00149
    lng: 4.36687
    visitMinutes: 90
    description: {en: "Watch the blue being painted by hand", ko: "손으로 그리는 도자기 공방"}
  - id: oude-kerk
    name: Oude Kerk
    nameKo: 구교회
    kind: church
    lat: 52.0125
    lng: 4.35528
    visitMinutes: 30
    closedOn: [sun]
    description: {en: "Vermeer lies under the leaning tower", ko: "페르메이르가 잠든 기울어진 교회"}
  - id: vermeer-centre
    name: Vermeer Centre
    nameKo: 페르메이르 센터
    kind: museum
    lat: 52.01222
    lng: 4.35944
    visitMinutes: 45
    description: {en: "All his works in full-size copies", ko: "전 작품을 실물 크기 복제로"}
  - id: eastern-gate
    name: Eastern Gate
    nameKo: 동문
    kind: landmark
    lat: 52.01117
    lng: 4.36809
    visitMinutes: 15
    description: {en: "Twin turrets and a drawbridge", ko: "쌍둥이 탑과 도개교"}
  - id: de-waag
    name: De Waag
    nameKo: 더 바흐
    kind: restaurant
    lat: 52.01128
    lng: 4.3581
    visitMinutes: 75
    description: {en: "A café in the old weigh house", ko: "옛 계량소의 카페 식당"}
  - id: markt
    name: Markt
    nameKo: 마르크트 광장
    kind: market
    lat: 52.01168
    lng: 4.3591
    visitMinutes: 40
    description: {en: "Pottery shops, and a market on Thursday", ko: "도자기 가게와 목요 시장"}
