id: graz
name: Graz
nameKo: 그라츠
localName: Graz
country: AT
area: central
lat: 47.0707
lng: 15.4382
timezone: Europe/Vienna
rank: 150
nights: {min: 1, usual: 2, max: 3}
bestMonths: [5, 6, 9, 10, 12]
suits: [solo, couple, friends]
tastes: [history, food, art]
scene: old-town
palette: sunset
description:
  en: A clock tower looks over red roofs and a blob-shaped art museum. Styrian farms keep the markets well stocked.
  ko: 시계탑 언덕 아래 붉은 지붕 사이로 외계인 같은 미술관이 보여요. 미식의 도시이기도 해요.
activities:
  - {en: Schlossberg, ko: 슐로스베르크}
  - {en: Kunsthaus, ko: 쿤스트하우스}
  - {en: Farmers' market, ko: 농부 시장}
nearby:
  - {name: Maribor, nameKo: 마리보르, lat: 46.5576, lng: 15.6455, travelMinutes: 60}
  - {name: Bärnbach, nameKo: 베른바흐, lat: 47.0714, lng: 15.1279, travelMinutes: 50}
passInfo:
  mainStation: Graz Hbf
  passes: [eurailGlobal, eurailOneCountry]
  reservations:
    en: Railjet and InterCity reservations are optional; regional trains take none.
    ko: 레일젯과 IC는 좌석 예약이 선택이고 지역 열차는 예약 없이 타요.
connections:
  - id: salzburg-graz-train
    mode: train
    operatorId: oebb
    service: IC
    calls: {salzburg: 0, graz: 240}
    fareEur: 40
    isPassCovered: true
    isApproximate: true
