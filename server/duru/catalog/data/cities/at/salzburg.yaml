id: salzburg
name: Salzburg
nameKo: 잘츠부르크
localName: Salzburg
aliases: [짤츠부르크, 잘쯔부르크]
country: AT
area: central
lat: 47.8
lng: 13.0445
timezone: Europe/Vienna
rank: 20
nights: {min: 1, usual: 2, max: 3}
bestMonths: [5, 6, 7, 8, 9, 12]
suits: [solo, couple, family, friends]
tastes: [history, art, romance]
scene: castle
palette: spring
description:
  en: Mozart's baroque home town sits under a white fortress. You will know its gardens from The Sound of Music.
  ko: 하얀 요새 아래 펼쳐진 모차르트의 고향이에요. 사운드 오브 뮤직의 정원도 그대로 남아 있어요.
activities:
  - {en: Hohensalzburg Fortress, ko: 호엔잘츠부르크성}
  - {en: Mirabell Gardens, ko: 미라벨 정원}
  - {en: Mozart's birthplace, ko: 모차르트 생가}
nearby:
  - {name: St. Gilgen, nameKo: 장크트길겐, lat: 47.7667, lng: 13.3644, travelMinutes: 50}
  - {name: Berchtesgaden, nameKo: 베르히테스가덴, lat: 47.6318, lng: 13.0022, travelMinutes: 50}
  - {name: Hallstatt, nameKo: 할슈타트, lat: 47.5622, lng: 13.6493, travelMinutes: 135}
passInfo:
  mainStation: Salzburg Hbf
  passes: [eurailGlobal, eurailOneCountry, germanRail]
  reservations:
    en: Railjet reservations are optional in Austria; Nightjet needs one, and trains to Italy charge a supplement.
    ko: 오스트리아 안에서 레일젯은 예약이 선택이에요. 나이트젯은 예약이, 이탈리아행은 추가 요금이 필요해요.
