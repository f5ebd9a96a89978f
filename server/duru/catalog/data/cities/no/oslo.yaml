id: oslo
name: Oslo
nameKo: 오슬로
localName: Oslo
country: "NO"
area: northern
lat: 59.9127
lng: 10.7461
timezone: Europe/Oslo
rank: 51
nights: {min: 1, usual: 2, max: 3}
bestMonths: [5, 6, 7, 8, 9]
suits: [solo, couple, family]
tastes: [art, nature, history]
scene: harbour
palette: sunrise
description:
  en: Walk up the opera's marble roof, then meet Munch next door. Forest and fjord are a tram ride away.
  ko: 오페라 하우스 지붕을 걷고 바로 옆에서 뭉크를 만나요. 숲과 피오르도 도심에서 가까워요.
activities:
  - {en: Munch Museum, ko: 뭉크 미술관}
  - {en: Opera roof, ko: 오페라 하우스}
  - {en: Vigeland Park, ko: 비겔란 공원}
nearby:
  - {name: Drøbak, nameKo: 드뢰바크, lat: 59.6633, lng: 10.6297, travelMinutes: 50}
  - {name: Fredrikstad, nameKo: 프레드릭스타, lat: 59.2181, lng: 10.9298, travelMinutes: 70}
passInfo:
  mainStation: Oslo S
  passes: [eurailGlobal, eurailOneCountry]
  reservations:
    en: Long-distance and night trains need a reservation; local trains do not.
    ko: 장거리 열차와 야간열차는 예약이 필요하고 근교 열차는 예약 없이 타요.
