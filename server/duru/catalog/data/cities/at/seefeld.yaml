id: seefeld
name: Seefeld
nameKo: 제펠트
localName: Seefeld in Tirol
aliases: [제펠드]
country: AT
area: alps
lat: 47.3297
lng: 11.1878
timezone: Europe/Vienna
rank: 350
nights: {min: 0, usual: 2, max: 3}
bestMonths: [1, 2, 6, 7, 8, 9]
suits: [couple, family]
tastes: [nature, villages]
scene: alpine-village
palette: sunrise
description:
  en: This high, sunny plateau is laced with cross-country ski trails. In summer they turn into easy walks.
  ko: 크로스컨트리 코스가 사방으로 뻗은 고원 마을이에요. 여름에는 완만한 산책길이 돼요.
activities:
  - {en: Cross-country skiing, ko: 크로스컨트리 스키}
  - {en: Wildsee, ko: 빌트 호수}
nearby:
  - {name: Innsbruck, nameKo: 인스브루크, lat: 47.2682, lng: 11.3933, travelMinutes: 37}
  - {name: Mittenwald, nameKo: 미텐발트, lat: 47.4423, lng: 11.2617, travelMinutes: 20}
passInfo:
  mainStation: Seefeld in Tirol
  passes: [eurailGlobal, eurailOneCountry]
  reservations:
    en: Regional trains serve the station and need no reservation.
    ko: 지역 열차가 다니는 역이라 예약 없이 타요.
