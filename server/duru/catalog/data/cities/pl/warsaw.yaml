id: warsaw
name: Warsaw
nameKo: 바르샤바
localName: Warszawa
country: PL
area: central
lat: 52.2319
lng: 21.0067
timezone: Europe/Warsaw
rank: 59
nights: {min: 1, usual: 2, max: 3}
bestMonths: [5, 6, 7, 8, 9]
suits: [solo, couple, friends]
tastes: [history, art, food]
scene: metropolis
palette: autumn
description:
  en: Its old town was rebuilt from paintings after the war. On summer Sundays, Chopin is played free in the park.
  ko: 전쟁 뒤 옛 그림을 보고 구시가를 되살린 도시예요. 여름 일요일엔 공원에 쇼팽이 흘러요.
activities:
  - {en: Old Town, ko: 구시가}
  - {en: Chopin concert, ko: 쇼팽 연주회}
  - {en: Łazienki Park, ko: 와지엔키 공원}
nearby:
  - {name: Żelazowa Wola, nameKo: 젤라조바볼라(쇼팽 생가), lat: 52.257, lng: 20.3115, travelMinutes: 75}
  - {name: Łódź, nameKo: 우치, lat: 51.7686, lng: 19.4565, travelMinutes: 80}
passInfo:
  mainStation: Warszawa Centralna
  passes: [eurailGlobal, eurailOneCountry]
  reservations:
    en: EIP, EIC and IC trains need a seat reservation; Polregio trains do not.
    ko: EIP, EIC, IC는 좌석 예약이 필요하고 폴레지오 지역 열차는 예약 없이 타요.
