id: olomouc
name: Olomouc
nameKo: 올로모우츠
localName: Olomouc
aliases: [올로모우크]
country: CZ
area: central
lat: 49.5938
lng: 17.2509
timezone: Europe/Prague
rank: 250
nights: {min: 0, usual: 1, max: 2}
bestMonths: [5, 6, 9, 12]
suits: [solo, couple]
tastes: [history, art]
scene: old-town
palette: spring
description:
  en: Baroque fountains surround a towering plague column. It has Prague's looks and few of its visitors.
  ko: 거대한 성 삼위일체 석주 주위로 바로크 분수가 흩어져 있어요. 프라하보다 훨씬 한적해요.
activities:
  - {en: Trinity Column, ko: 성 삼위일체 석주}
  - {en: Astronomical clock, ko: 천문 시계}
  - {en: Fountain walk, ko: 분수 산책}
nearby:
  - {name: Kroměříž, nameKo: 크로메르지시, lat: 49.2978, lng: 17.3931, travelMinutes: 50}
passInfo:
  mainStation: Olomouc hlavní nádraží
  passes: [eurailGlobal, eurailOneCountry]
  reservations:
    en: Reservations are optional on most České dráhy trains; RegioJet requires one.
    ko: 체코 철도는 대부분 예약이 선택이고 레지오젯은 예약이 필요해요.
connections:
  - id: prague-krakow-train-via-olomouc
    mode: train
    operatorId: cd
    service: EC
    calls: {prague: 0, olomouc: 135, krakow: 370}
    fareEur: 35
    isPassCovered: true
    isApproximate: true
  - id: brno-olomouc-train
    mode: train
    operatorId: cd
    service: R
    calls: {brno: 0, olomouc: 95}
    fareEur: 7
    isPassCovered: true
    isApproximate: true
  - id: vienna-olomouc-train
    mode: train
    operatorId: cd
    calls: {vienna: 0, olomouc: 150}
    fareEur: 25
    isPassCovered: true
    changeAt: [Břeclav]
    isApproximate: true
places:
  - id: holy-trinity-column
    name: Holy Trinity Column
    nameKo: 성 삼위일체 석주
    kind: landmark
    lat: 49.59402
    lng: 17.25049
    visitMinutes: 20
    description: {en: "35 m of baroque, with a chapel inside", ko: "예배당을 품은 35m 바로크 기둥"}
  - id: astronomical-clock
    name: Astronomical Clock
    nameKo: 천문 시계
    kind: landmark
    lat: 49.5946
    lng: 17.25117
    visitMinutes: 15
    description: {en: "Workers parade instead of saints", ko: "성인 대신 노동자가 나오는 시계"}
  - id: st-wenceslas-cathedral
    name: St Wenceslas Cathedral
    nameKo: 성 바츨라프 대성당
    kind: church
    lat: 49.59778
    lng: 17.2625
    visitMinutes: 30
    description: {en: "A spire 100 m high", ko: "100m 첨탑이 솟은 성당"}
  - id: st-maurice-church
    name: St Maurice Church
    nameKo: 성 모리츠 성당
    kind: church
    lat: 49.59509
    lng: 17.25136
    visitMinutes: 30
    description: {en: "A mighty organ and a tower view", ko: "대형 오르간과 전망탑"}
  - id: upper-square
    name: Upper Square
    nameKo: 호르니 광장
    kind: foodStreet
    lat: 49.5938
    lng: 17.2512
    visitMinutes: 60
    description: {en: "Cafés and pubs facing the Trinity column", ko: "성 삼위일체 기둥 앞 카페와 펍"}
