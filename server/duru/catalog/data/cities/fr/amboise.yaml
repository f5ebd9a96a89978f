id: amboise
name: Amboise
nameKo: 앙부아즈
localName: Amboise
aliases: [앙보아즈]
country: FR
area: western
lat: 47.4125
lng: 0.984
timezone: Europe/Paris
rank: 150
nights: {min: 0, usual: 1, max: 2}
bestMonths: [4, 5, 6, 7, 9]
suits: [couple, family]
tastes: [history, romance, art]
scene: castle
palette: sunset
description:
  en: A royal terrace overlooks the Loire. Leonardo da Vinci spent his last years just up the street.
  ko: 루아르강을 굽어보는 왕의 성이 있어요. 레오나르도 다빈치가 말년을 보낸 마을이에요.
activities:
  - {en: Royal château, ko: 앙부아즈성}
  - {en: Leonardo's house, ko: 클로 뤼세}
  - {en: Chenonceau, ko: 슈농소성}
nearby:
  - {name: Chenonceau, nameKo: 슈농소성, lat: 47.3249, lng: 1.0703, travelMinutes: 20}
  - {name: Chaumont-sur-Loire, nameKo: 쇼몽성, lat: 47.4811, lng: 1.1893, travelMinutes: 20}
passInfo:
  mainStation: Amboise
  passes: [eurailGlobal, eurailOneCountry]
  reservations:
    en: The TER trains that call here need no reservation.
    ko: 이 역에 서는 TER 열차는 예약 없이 타요.
