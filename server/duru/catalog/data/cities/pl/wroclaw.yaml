id: wroclaw
name: Wrocław
nameKo: 브로츠와프
localName: Wrocław
aliases: [브로츨라프, Breslau]
country: PL
area: central
lat: 51.11
lng: 17.032
timezone: Europe/Warsaw
rank: 120
nights: {min: 1, usual: 2, max: 3}
bestMonths: [5, 6, 7, 8, 9, 12]
suits: [solo, couple, family, friends]
tastes: [history, nightlife, romance]
scene: old-town
palette: spring
description:
  en: Islands and bridges surround a brightly painted market square. Hundreds of bronze dwarfs hide in the streets.
  ko: 알록달록한 광장 주위로 섬과 다리가 이어져요. 골목마다 숨은 난쟁이 동상을 찾아보세요.
activities:
  - {en: Dwarf hunt, ko: 난쟁이 찾기}
  - {en: Market Square, ko: 르네크 광장}
  - {en: Cathedral Island, ko: 성당 섬}
nearby:
  - {name: Świdnica, nameKo: 시비드니차, lat: 50.8438, lng: 16.4886, travelMinutes: 65}
  - {name: Książ Castle, nameKo: 크시옹시성, lat: 50.8422, lng: 16.2919, travelMinutes: 90}
passInfo:
  mainStation: Wrocław Główny
  passes: [eurailGlobal, eurailOneCountry]
  reservations:
    en: EIP, EIC and IC trains need a seat reservation; Polregio trains do not.
    ko: EIP, EIC, IC는 좌석 예약이 필요하고 폴레지오 지역 열차는 예약 없이 타요.
