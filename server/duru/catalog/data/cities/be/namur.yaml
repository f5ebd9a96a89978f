id: namur
name: Namur
nameKo: 나뮈르
localName: Namur
aliases: [나무르]
country: BE
area: western
lat: 50.464
lng: 4.866
timezone: Europe/Brussels
rank: 500
nights: {min: 0, usual: 1, max: 1}
bestMonths: [5, 6, 7, 8, 9]
suits: [couple, family]
tastes: [history, nature]
scene: castle
palette: spring
description:
  en: A sprawling citadel fills the fork of two rivers. A cable car saves you the climb.
  ko: 두 강이 만나는 언덕을 거대한 성채가 차지했어요. 케이블카로 편하게 올라가요.
activities:
  - {en: Citadel, ko: 성채}
  - {en: Old quarter, ko: 구시가}
nearby:
  - {name: Dinant, nameKo: 디낭, lat: 50.2605, lng: 4.9125, travelMinutes: 30}
passInfo:
  mainStation: Namur
  passes: [eurailGlobal, eurailOneCountry]
  reservations:
    en: Belgian InterCity and local trains take no reservations.
    ko: 벨기에 인터시티와 완행열차는 예약 없이 타요.
connections:
  - id: brussels-dinant-intercity
    mode: train
    operatorId: sncb
    service: InterCity
    calls: {brussels: 0, namur: 66, dinant: 96}
    fareEur: 16
    isPassCovered: true
    isApproximate: true
  - id: namur-luxembourg-intercity
    mode: train
    operatorId: sncb
    service: InterCity
    calls: {namur: 0, luxembourg: 128}
    fareEur: 24
    isPassCovered: true
    isApproximate: true
