id: innsbruck
name: Innsbruck
nameKo: 인스브루크
localName: Innsbruck
aliases: [인스부르크]
country: AT
area: alps
lat: 47.2682
lng: 11.3933
timezone: Europe/Vienna
rank: 96
nights: {min: 1, usual: 2, max: 3}
bestMonths: [1, 2, 6, 7, 8, 9, 12]
suits: [solo, couple, family, friends]
tastes: [nature, history]
scene: alpine-village
palette: golden
description:
  en: Snowy peaks close off the streets of Tyrol's capital. Lifts reach 2,256 metres in half an hour from the old town.
  ko: 거리 끝마다 설산이 보이는 티롤의 중심이에요. 구시가에서 30분이면 해발 2,256m에 올라요.
activities:
  - {en: Nordkette, ko: 노르트케테}
  - {en: Golden Roof, ko: 황금 지붕}
  - {en: Swarovski Worlds, ko: 스와로브스키 월드}
nearby:
  - {name: Seefeld, nameKo: 제펠트, lat: 47.3297, lng: 11.1878, travelMinutes: 37}
  - {name: Hall in Tirol, nameKo: 할 인 티롤, lat: 47.2833, lng: 11.5167, travelMinutes: 10}
passInfo:
  mainStation: Innsbruck Hbf
  passes: [eurailGlobal, eurailOneCountry]
  reservations:
    en: Railjet reservations are optional in Austria; Nightjet needs one, and trains to Italy charge a supplement.
    ko: 오스트리아 안에서 레일젯은 예약이 선택이에요. 나이트젯은 예약이, 이탈리아행은 추가 요금이 필요해요.
