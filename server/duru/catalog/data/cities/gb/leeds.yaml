id: leeds
name: Leeds
nameKo: 리즈
localName: Leeds
country: GB
area: western
lat: 53.7985
lng: -1.544
timezone: Europe/London
rank: 500
nights: {min: 0, usual: 1, max: 2}
bestMonths: [5, 6, 7, 8, 9]
suits: [solo, friends]
tastes: [shopping, nightlife]
scene: metropolis
palette: golden
description:
  en: Victorian arcades glitter with tile and glass. Brontë country and the Dales lie just up the line.
  ko: 빅토리아 시대 아케이드에서 쇼핑하는 도시예요. 폭풍의 언덕의 무대 하워스가 가까워요.
activities:
  - {en: Arcades, ko: 아케이드}
  - {en: Royal Armouries, ko: 왕립 무기 박물관}
  - {en: Haworth, ko: 하워스}
nearby:
  - {name: Haworth, nameKo: 하워스, lat: 53.831, lng: -1.955, travelMinutes: 55}
  - {name: Saltaire, nameKo: 솔테어, lat: 53.838, lng: -1.79, travelMinutes: 17}
passInfo:
  mainStation: Leeds
  passes: [eurailGlobal, britRail]
  reservations:
    en: Daytime trains need no reservation; where seats can be reserved, it is free at a station.
    ko: 주간 열차는 예약 없이 타요. 지정석이 있는 열차는 역에서 무료로 예약할 수 있어요.
connections:
  - id: plymouth-edinburgh-crosscountry
    mode: train
    operatorId: national-rail
    service: CrossCountry
    calls: {plymouth: 0, bristol: 120, birmingham: 205, leeds: 325, york: 350, durham: 398, newcastle: 412, edinburgh: 505}
    fareEur: 170
    isPassCovered: true
    isApproximate: true
  - id: london-leeds-lner
    mode: train
    operatorId: national-rail
    service: LNER
    calls: {london: 0, leeds: 133}
    fareEur: 65
    isPassCovered: true
    isApproximate: true
  - id: liverpool-newcastle-transpennine-express
    mode: train
    operatorId: national-rail
    service: TransPennine Express
    calls: {liverpool: 0, manchester: 37, leeds: 90, york: 116, durham: 168, newcastle: 183}
    fareEur: 65
    isPassCovered: true
    isApproximate: true
