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
