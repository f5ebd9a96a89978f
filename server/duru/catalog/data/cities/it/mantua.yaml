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
places:
  - id: ducal-palace
    name: Ducal Palace
    nameKo: 두칼레 궁전
    localName: Palazzo Ducale
    kind: palace
    lat: 45.15967
    lng: 10.79722
    visitMinutes: 150
    closedOn: [mon]
    bookAhead: true
    description: {en: "Mantegna's Bridal Chamber; reserve it", ko: "만테냐의 신부의 방은 예약 필수"}
  - id: palazzo-te
    name: Palazzo Te
    nameKo: 테 궁전
    kind: palace
    lat: 45.14755
    lng: 10.78658
    visitMinutes: 90
    description: {en: "Giants tumble around you in one room", ko: "거인들이 무너져 내리는 방"}
  - id: sant-andrea
    name: Sant'Andrea
    nameKo: 산탄드레아 성당
    kind: church
    lat: 45.15901
    lng: 10.79447
    visitMinutes: 30
    description: {en: "Alberti's triumphal-arch church", ko: "개선문을 닮은 알베르티의 성당"}
  - id: teatro-bibiena
    name: Teatro Bibiena
    nameKo: 비비에나 극장
    kind: theatre
    lat: 45.1578
    lng: 10.7981
    visitMinutes: 25
    closedOn: [mon]
    description: {en: "Mozart played here at thirteen", ko: "열세 살 모차르트가 연주한 곳"}
  - id: rotonda-di-san-lorenzo
    name: Rotonda di San Lorenzo
    nameKo: 산 로렌초 원형 성당
    kind: church
    lat: 45.15813
    lng: 10.79475
    visitMinutes: 15
    description: {en: "A sunken round church on the market", ko: "시장 광장의 천 년 된 원형 성당"}
  - id: piazza-delle-erbe
    name: Piazza delle Erbe
    nameKo: 에르베 광장
    kind: foodStreet
    lat: 45.1583
    lng: 10.7945
    visitMinutes: 60
    description: {en: "Pumpkin tortelli on arcaded terraces", ko: "아케이드 테라스의 호박 토르텔리"}
