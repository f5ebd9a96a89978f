id: gdansk
name: Gdańsk
nameKo: 그단스크
localName: Gdańsk
aliases: [그다인스크, Danzig]
country: PL
area: central
lat: 54.3487
lng: 18.6532
timezone: Europe/Warsaw
rank: 150
nights: {min: 1, usual: 2, max: 4}
bestMonths: [5, 6, 7, 8, 9]
suits: [solo, couple, family, friends]
tastes: [history, food, shopping]
scene: harbour
palette: golden
description:
  en: Tall merchants' houses and amber shops line the waterfront. Solidarity began in the shipyard next door.
  ko: 운하를 따라 상인의 집과 호박 가게가 늘어서 있어요. 자유 노조 운동이 시작된 항구예요.
activities:
  - {en: Long Market, ko: 드우기 광장}
  - {en: WWII Museum, ko: "2차 대전 박물관"}
  - {en: Amber street, ko: 호박 거리}
nearby:
  - {name: Sopot, nameKo: 소포트, lat: 54.4443, lng: 18.5657, travelMinutes: 18}
  - {name: Malbork, nameKo: 말보르크, lat: 54.0361, lng: 19.0306, travelMinutes: 30}
passInfo:
  mainStation: Gdańsk Główny
  passes: [eurailGlobal, eurailOneCountry]
  reservations:
    en: EIP, EIC and IC trains need a seat reservation; Polregio trains do not.
    ko: EIP, EIC, IC는 좌석 예약이 필요하고 폴레지오 지역 열차는 예약 없이 타요.
connections:
  - id: berlin-gdansk-train
    mode: train
    operatorId: pkp-intercity
    service: EC
    calls: {berlin: 0, gdansk: 345}
    fareEur: 40
    isPassCovered: true
    reservationEur: 4
    isApproximate: true
