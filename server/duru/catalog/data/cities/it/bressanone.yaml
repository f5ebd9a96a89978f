id: bressanone
name: Bressanone
nameKo: 브레사노네
localName: Bressanone
aliases: [Brixen, 브릭센]
country: IT
area: alps
lat: 46.716
lng: 11.657
timezone: Europe/Rome
rank: 500
nights: {min: 0, usual: 1, max: 3}
bestMonths: [6, 7, 8, 9, 12]
suits: [couple, family]
tastes: [history, nature, villages]
scene: alpine-village
palette: autumn
description:
  en: South Tyrol's oldest town has a painted cloister and an abbey winery. Buses run up to Val di Funes.
  ko: 벽화 회랑이 아름다운 남티롤의 옛 도시예요. 푸네스 계곡의 산타 막달레나로 가는 길목이에요.
activities:
  - {en: Val di Funes, ko: 푸네스 계곡}
  - {en: Cathedral cloister, ko: 대성당 회랑}
  - {en: Novacella Abbey, ko: 노바첼라 수도원}
nearby:
  - {name: Santa Maddalena, nameKo: 산타 막달레나, lat: 46.6415, lng: 11.7155, travelMinutes: 40}
passInfo:
  mainStation: Bressanone/Brixen
  passes: [eurailGlobal, eurailOneCountry]
  reservations:
    en: Frecce need a reservation and Brenner Railjets a supplement; regional trains need neither.
    ko: 프레체는 예약이, 브레너 노선 레일젯은 추가 요금이 필요해요. 지역 열차는 그냥 타요.
connections:
  - id: verona-bressanone-train
    mode: train
    operatorId: trenitalia
    service: Regionale
    calls: {verona: 0, trento: 62, bolzano: 100, bressanone: 132}
    fareEur: 19
    isPassCovered: true
    isApproximate: true
