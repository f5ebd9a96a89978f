id: krakow
name: Kraków
nameKo: 크라쿠프
localName: Kraków
aliases: [크라코프, 크라카우, Cracow]
country: PL
area: central
lat: 50.0617
lng: 19.9373
timezone: Europe/Warsaw
rank: 58
nights: {min: 2, usual: 3, max: 4}
bestMonths: [5, 6, 9, 10, 12]
suits: [solo, couple, family, friends]
tastes: [history, food, nightlife]
scene: old-town
palette: golden
description:
  en: Poland's old royal capital came through the war intact. A bugle still sounds over its great square every hour.
  ko: 전쟁의 파괴를 비껴간 폴란드의 옛 수도예요. 중앙 광장에는 매시간 나팔 소리가 울려요.
activities:
  - {en: Wawel Castle, ko: 바벨성}
  - {en: Main Square, ko: 중앙 광장}
  - {en: Salt mine, ko: 비엘리치카 소금 광산}
nearby:
  - {name: Oświęcim, nameKo: 오시비엥침(아우슈비츠), lat: 50.0344, lng: 19.2104, travelMinutes: 75}
  - {name: Wieliczka, nameKo: 비엘리치카, lat: 49.9874, lng: 20.0647, travelMinutes: 25}
  - {name: Zakopane, nameKo: 자코파네, lat: 49.2969, lng: 19.9506, travelMinutes: 130}
passInfo:
  mainStation: Kraków Główny
  passes: [eurailGlobal, eurailOneCountry]
  reservations:
    en: EIP, EIC and IC trains need a seat reservation; Polregio trains do not.
    ko: EIP, EIC, IC는 좌석 예약이 필요하고 폴레지오 지역 열차는 예약 없이 타요.
