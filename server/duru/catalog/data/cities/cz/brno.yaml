id: brno
name: Brno
nameKo: 브르노
localName: Brno
country: CZ
area: central
lat: 49.1951
lng: 16.6083
timezone: Europe/Prague
rank: 150
nights: {min: 0, usual: 1, max: 2}
bestMonths: [5, 6, 9, 10, 12]
suits: [solo, couple, friends]
tastes: [art, food, nightlife, history]
scene: cathedral
palette: sunset
description:
  en: Moravia's student capital runs on coffee and cocktails. Book well ahead for the modernist Villa Tugendhat.
  ko: 카페와 칵테일 바가 많은 모라비아의 대학 도시예요. 투겐트하트 저택은 일찍 예약하세요.
activities:
  - {en: Villa Tugendhat, ko: 투겐트하트 저택}
  - {en: Špilberk Castle, ko: 슈필베르크성}
  - {en: Underground Brno, ko: 지하 탐험}
nearby:
  - {name: Macocha Abyss, nameKo: 마초하 협곡, lat: 49.3731, lng: 16.7297, travelMinutes: 70}
  - {name: Mikulov, nameKo: 미쿨로프, lat: 48.8064, lng: 16.6378, travelMinutes: 60}
passInfo:
  mainStation: Brno hlavní nádraží
  passes: [eurailGlobal, eurailOneCountry]
  reservations:
    en: Reservations are optional on most České dráhy trains; RegioJet requires one.
    ko: 체코 철도는 대부분 예약이 선택이고 레지오젯은 예약이 필요해요.
connections:
  - id: prague-vienna-train-via-brno
    mode: train
    operatorId: cd
    service: Railjet
    calls: {prague: 0, brno: 153, vienna: 243}
    fareEur: 35
    isPassCovered: true
    isApproximate: true
  - id: brno-budapest-train
    mode: train
    operatorId: cd
    service: EC
    calls: {brno: 0, bratislava: 88, budapest: 238}
    fareEur: 30
    isPassCovered: true
    isApproximate: true
