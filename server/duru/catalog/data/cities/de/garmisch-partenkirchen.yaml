id: garmisch-partenkirchen
name: Garmisch-Partenkirchen
nameKo: 가르미슈파르텐키르헨
localName: Garmisch-Partenkirchen
aliases: [가르미슈, 추크슈피체, Zugspitze]
country: DE
area: alps
lat: 47.4921
lng: 11.0958
timezone: Europe/Berlin
rank: 150
nights: {min: 0, usual: 2, max: 3}
bestMonths: [1, 2, 6, 7, 8, 9]
suits: [solo, couple, family, friends]
tastes: [nature, villages]
scene: alpine-village
palette: noon
description:
  en: A cog railway climbs from here to Germany's highest peak. Below it lie the green Eibsee and a roaring gorge.
  ko: 독일 최고봉 추크슈피체로 오르는 톱니 열차가 출발해요. 산 아래엔 초록빛 아이프 호수가 있어요.
activities:
  - {en: Zugspitze, ko: 추크슈피체}
  - {en: Eibsee, ko: 아이프 호수}
  - {en: Partnach Gorge, ko: 파르트나흐 협곡}
nearby:
  - {name: Mittenwald, nameKo: 미텐발트, lat: 47.4423, lng: 11.2617, travelMinutes: 22}
  - {name: Oberammergau, nameKo: 오버아머가우, lat: 47.5979, lng: 11.0672, travelMinutes: 40}
passInfo:
  mainStation: Garmisch-Partenkirchen
  passes: [eurailGlobal, germanRail]
  reservations:
    en: Regional trains serve the station and need no reservation.
    ko: 지역 열차가 다니는 역이라 예약 없이 타요.
