id: modena
name: Modena
nameKo: 모데나
localName: Modena
country: IT
area: southern
lat: 44.6462
lng: 10.926
timezone: Europe/Rome
rank: 350
nights: {min: 0, usual: 1, max: 2}
bestMonths: [4, 5, 6, 9, 10]
suits: [solo, couple, friends]
tastes: [food, history]
scene: old-town
palette: sunset
description:
  en: Slow balsamic vinegar and fast cars come from the same small city. Pavarotti did too.
  ko: 페라리와 파바로티, 발사믹 식초의 도시예요. 시장에서 토르텔리니로 점심을 즐겨요.
activities:
  - {en: Ferrari museums, ko: 페라리 박물관}
  - {en: Balsamic tasting, ko: 발사믹 시음}
  - {en: Albinelli market, ko: 알비넬리 시장}
nearby:
  - {name: Maranello, nameKo: 마라넬로, lat: 44.531, lng: 10.8689, travelMinutes: 40}
  - {name: Bologna, nameKo: 볼로냐, lat: 44.4938, lng: 11.343, travelMinutes: 30}
passInfo:
  mainStation: Modena
  passes: [eurailGlobal, eurailOneCountry]
  reservations:
    en: Frecce and Intercity trains need a reservation; regional trains do not.
    ko: 프레체와 인터시티는 예약이 필요하고 지역 열차는 예약 없이 타요.
connections:
  - id: milan-bologna-train-via-parma
    mode: train
    operatorId: trenitalia
    service: Regionale
    calls: {milan: 0, parma: 88, modena: 122, bologna: 150}
    fareEur: 18
    isPassCovered: true
    isApproximate: true
