id: haarlem
name: Haarlem
nameKo: 하를럼
localName: Haarlem
aliases: [하를렘, 할렘]
country: NL
area: western
lat: 52.3812
lng: 4.636
timezone: Europe/Amsterdam
rank: 250
nights: {min: 0, usual: 1, max: 2}
bestMonths: [4, 5, 6, 7, 8, 9]
suits: [solo, couple]
tastes: [art, history, shopping]
scene: canal
palette: sunrise
description:
  en: Gables and hidden courtyards, without Amsterdam's crowds. Frans Hals's sitters are still laughing.
  ko: 암스테르담을 닮았지만 훨씬 조용해요. 숨은 안뜰과 강변 풍차를 찾아 걸어요.
activities:
  - {en: Grote Markt, ko: 그로터 마르크트}
  - {en: Frans Hals, ko: 프란스 할스 미술관}
  - {en: Windmill, ko: 아드리안 풍차}
nearby:
  - {name: Zandvoort, nameKo: 잔드보르트, lat: 52.3713, lng: 4.5331, travelMinutes: 11}
  - {name: Lisse, nameKo: 리세, lat: 52.26, lng: 4.557, travelMinutes: 40}
passInfo:
  mainStation: Haarlem
  passes: [eurailGlobal, eurailOneCountry]
  reservations:
    en: Dutch domestic trains take no reservations. The pass's barcode opens the station gates.
    ko: 네덜란드 국내선은 예약 없이 타요. 개찰구는 패스 바코드로 통과해요.
