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
places:
  - id: santa-maddalena
    name: Santa Maddalena
    nameKo: 산타 막달레나
    kind: viewpoint
    lat: 46.6445
    lng: 11.7194
    visitMinutes: 240
    isExcursion: true
    description: {en: "A village church under the Odle peaks", ko: "오들레 봉우리 아래 작은 성당"}
  - id: bressanone-cathedral
    name: Bressanone Cathedral
    nameKo: 브레사노네 대성당
    kind: church
    lat: 46.71589
    lng: 11.65776
    visitMinutes: 40
    description: {en: "A cloister of Gothic frescoes", ko: "고딕 벽화로 덮인 회랑"}
  - id: novacella-abbey
    name: Novacella Abbey
    nameKo: 노바첼라 수도원
    kind: church
    lat: 46.74385
    lng: 11.64835
    visitMinutes: 100
    closedOn: [sun]
    description: {en: "Rococo library and its own white wines", ko: "와인을 빚는 수도원과 도서관"}
  - id: hofburg
    name: Hofburg
    nameKo: 호프부르크
    kind: palace
    lat: 46.71492
    lng: 11.6556
    visitMinutes: 60
    description: {en: "The prince-bishops' palace and cribs", ko: "주교 궁전과 성탄 구유 전시"}
  - id: grosse-lauben
    name: Große Lauben
    nameKo: 그로세 라우벤
    kind: shoppingStreet
    lat: 46.7167
    lng: 11.6563
    visitMinutes: 45
    description: {en: "Old arcades behind the cathedral square", ko: "대성당 광장 뒤 오래된 아케이드"}
