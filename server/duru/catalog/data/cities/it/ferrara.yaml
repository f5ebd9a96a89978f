id: ferrara
name: Ferrara
nameKo: 페라라
localName: Ferrara
country: IT
area: southern
lat: 44.837
lng: 11.62
timezone: Europe/Rome
rank: 350
nights: {min: 0, usual: 1, max: 2}
bestMonths: [4, 5, 6, 9, 10]
suits: [solo, couple]
tastes: [history, art]
scene: castle
palette: autumn
description:
  en: A moated brick castle stands in the middle of a city of bicycles. The Este dukes planned its broad streets.
  ko: 해자에 둘러싸인 성이 도심 한가운데 있어요. 르네상스 거리를 자전거로 돌아봐요.
activities:
  - {en: Este Castle, ko: 에스텐세 성}
  - {en: Wall cycling, ko: 성벽 자전거}
  - {en: Pumpkin pasta, ko: 호박 파스타}
nearby:
  - {name: Bologna, nameKo: 볼로냐, lat: 44.4938, lng: 11.343, travelMinutes: 30}
passInfo:
  mainStation: Ferrara
  passes: [eurailGlobal, eurailOneCountry]
  reservations:
    en: Frecce and Intercity trains need a reservation; regional trains do not.
    ko: 프레체와 인터시티는 예약이 필요하고 지역 열차는 예약 없이 타요.
