id: st-gallen
name: St. Gallen
nameKo: 장크트갈렌
localName: St. Gallen
aliases: [생갈렌, 세인트갈렌, Sankt Gallen]
country: CH
area: alps
lat: 47.4245
lng: 9.3767
timezone: Europe/Zurich
rank: 250
nights: {min: 0, usual: 1, max: 2}
bestMonths: [5, 6, 9, 12]
suits: [solo, couple]
tastes: [history, art]
scene: cathedral
palette: autumn
description:
  en: Visitors wear felt slippers in its rococo abbey library. The local bratwurst is eaten without mustard.
  ko: 덧신을 신고 들어가는 로코코 수도원 도서관이 있어요. 명물 소시지는 겨자 없이 먹어요.
activities:
  - {en: Abbey Library, ko: 수도원 도서관}
  - {en: Cathedral, ko: 대성당}
  - {en: Bratwurst, ko: 올마 소시지}
nearby:
  - {name: Appenzell, nameKo: 아펜첼, lat: 47.331, lng: 9.4093, travelMinutes: 40}
  - {name: Konstanz, nameKo: 콘스탄츠, lat: 47.6603, lng: 9.1758, travelMinutes: 35}
passInfo:
  mainStation: St. Gallen
  passes: [eurailGlobal, swissTravel]
  reservations:
    en: Swiss domestic trains need no reservation.
    ko: 스위스 국내선은 예약 없이 타요.
  benefits:
    en: The Swiss Travel Pass also covers city transport and many museums.
    ko: 스위스 트래블 패스로 시내 교통과 여러 박물관도 이용해요.
connections:
  - id: st-gallen-appenzell-train
    mode: train
    operatorId: appenzeller-bahnen
    service: S21
    calls: {st-gallen: 0, appenzell: 40}
    fareEur: 12
    isPassCovered: true
    isApproximate: true
  - id: st-gallen-chur-train
    mode: train
    operatorId: sob
    service: IR 13
    calls: {st-gallen: 0, chur: 85}
    fareEur: 39
    isPassCovered: true
    isApproximate: true
