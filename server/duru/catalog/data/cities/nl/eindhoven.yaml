id: eindhoven
name: Eindhoven
nameKo: 에인트호번
localName: Eindhoven
aliases: [아인트호벤]
country: NL
area: western
lat: 51.439
lng: 5.478
timezone: Europe/Amsterdam
rank: 350
nights: {min: 0, usual: 1, max: 2}
bestMonths: [4, 5, 6, 7, 8, 9, 10]
suits: [solo, friends]
tastes: [art, nightlife]
scene: metropolis
palette: night
description:
  en: Philips factories have become design studios. PSV, where Park Ji-sung played, is in the centre.
  ko: 필립스 공장이 디자인 스튜디오로 바뀐 도시예요. 박지성이 뛰던 PSV 구장이 도심에 있어요.
activities:
  - {en: PSV stadium, ko: PSV 구장}
  - {en: Strijp-S, ko: 스트레이프 S}
  - {en: Van Abbemuseum, ko: 반아베 미술관}
nearby:
  - {name: Nuenen, nameKo: 뉘넌, lat: 51.473, lng: 5.551, travelMinutes: 20}
passInfo:
  mainStation: Eindhoven Centraal
  passes: [eurailGlobal, eurailOneCountry]
  reservations:
    en: Dutch domestic trains take no reservations. The pass's barcode opens the station gates.
    ko: 네덜란드 국내선은 예약 없이 타요. 개찰구는 패스 바코드로 통과해요.
connections:
  - id: the-hague-eindhoven-intercity
    mode: train
    operatorId: ns
    service: Intercity
    calls: {the-hague: 0, delft: 10, rotterdam: 25, eindhoven: 92}
    fareEur: 25
    isPassCovered: true
    isApproximate: true
places:
  - id: van-abbemuseum
    name: Van Abbemuseum
    nameKo: 반아베 미술관
    kind: gallery
    lat: 51.43472
    lng: 5.48194
    visitMinutes: 90
    closedOn: [mon]
    description: {en: "Picasso and a trove of El Lissitzky", ko: "피카소와 러시아 구성주의"}
  - id: philips-museum
    name: Philips Museum
    nameKo: 필립스 박물관
    kind: museum
    lat: 51.43935
    lng: 5.47547
    visitMinutes: 75
    closedOn: [mon]
    description: {en: "In the first light bulb factory", ko: "첫 전구 공장에 연 박물관"}
  - id: philips-stadion
    name: Philips Stadion
    nameKo: 필립스 스타디움
    kind: landmark
    lat: 51.4417
    lng: 5.4675
    visitMinutes: 90
    bookAhead: true
    description: {en: "PSV's ground, a short walk from the station", ko: "박지성과 이영표가 뛰던 구장"}
  - id: evoluon
    name: Evoluon
    nameKo: 에볼루온
    kind: museum
    lat: 51.44361
    lng: 5.44694
    visitMinutes: 75
    description: {en: "A flying saucer from 1966", ko: "1966년에 지은 비행접시 건물"}
  - id: lucie-cocina
    name: Lucie Cocina
    kind: restaurant
    lat: 51.43672
    lng: 5.4749
    visitMinutes: 75
    description: {en: "Modern Spanish plates on a street corner", ko: "길모퉁이의 모던 스페인 식당"}
  - id: strijp-s
    name: Strijp-S
    nameKo: 스트레이프 S
    kind: shoppingStreet
    lat: 51.4474
    lng: 5.457
    visitMinutes: 60
    description: {en: "Design shops in the old Philips works", ko: "옛 공장 지대의 디자인 숍"}
