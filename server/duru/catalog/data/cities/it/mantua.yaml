id: mantua
name: Mantua
nameKo: 만토바
localName: Mantova
country: IT
area: southern
lat: 45.1595
lng: 10.796
timezone: Europe/Rome
rank: 350
nights: {min: 0, usual: 1, max: 2}
bestMonths: [4, 5, 6, 9, 10]
suits: [solo, couple]
tastes: [art, history, food]
scene: river-city
palette: sunrise
description:
  en: Three lakes wrap the Gonzaga capital. Its two palaces hold rooms painted by Mantegna and Giulio Romano.
  ko: 세 호수에 둘러싸인 곤차가 가문의 도시예요. 궁전의 벽과 천장이 온통 그림이에요.
activities:
  - {en: Ducal Palace, ko: 두칼레 궁전}
  - {en: Palazzo Te, ko: 테 궁전}
  - {en: Lake cruise, ko: 호수 유람선}
nearby:
  - {name: Verona, nameKo: 베로나, lat: 45.442, lng: 10.997, travelMinutes: 50}
passInfo:
  mainStation: Mantova
  passes: [eurailGlobal, eurailOneCountry]
  reservations:
    en: The regional trains that serve the town need no reservation.
    ko: 이곳을 오가는 지역 열차는 예약 없이 타요.
connections:
  - id: verona-mantua-train
    mode: train
    operatorId: trenitalia
    service: Regionale
    calls: {verona: 0, mantua: 46}
    fareEur: 4
    isPassCovered: true
    isApproximate: true
  - id: milan-mantua-train
    mode: train
    operatorId: trenord
    calls: {milan: 0, cremona: 68, mantua: 112}
    fareEur: 12
    isPassCovered: true
    isApproximate: true
  - id: modena-mantua-train
    mode: train
    operatorId: trenitalia
    service: Regionale
    calls: {modena: 0, mantua: 70}
    fareEur: 6
    isPassCovered: true
    isApproximate: true
