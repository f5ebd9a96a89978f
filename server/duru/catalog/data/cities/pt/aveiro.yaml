id: aveiro
name: Aveiro
nameKo: 아베이루
localName: Aveiro
aliases: [아베이로, Costa Nova, 코스타노바]
country: PT
area: southern
lat: 40.6412
lng: -8.6545
timezone: Europe/Lisbon
rank: 150
nights: {min: 0, usual: 1, max: 2}
bestMonths: [5, 6, 7, 8, 9]
suits: [couple, family, friends]
tastes: [romance, beach, food]
scene: canal
palette: noon
description:
  en: Painted boats glide past Art Nouveau houses. The striped cottages of Costa Nova are a bus ride away.
  ko: 알록달록한 몰리세이루 배가 운하를 오가요. 줄무늬 마을 코스타 노바와 함께 둘러봐요.
activities:
  - {en: Moliceiro ride, ko: 몰리세이루}
  - {en: Costa Nova, ko: 코스타 노바}
  - {en: Ovos moles, ko: 오부스 몰레스}
nearby:
  - {name: Costa Nova, nameKo: 코스타 노바, lat: 40.613, lng: -8.75, travelMinutes: 35}
passInfo:
  mainStation: Aveiro
  passes: [eurailGlobal, eurailOneCountry]
  reservations:
    en: Alfa Pendular and Intercidades trains need a reservation; regional and urban trains do not.
    ko: 알파 펜둘라르와 IC는 예약이 필요하고 지역·근교 열차는 예약 없이 타요.
connections:
  - id: porto-aveiro-train
    mode: train
    operatorId: cp
    calls: {porto: 0, aveiro: 72}
    fareEur: 4
    isPassCovered: true
    isApproximate: true
