id: fussen
name: Füssen
nameKo: 퓌센
localName: Füssen
aliases: [퓌쎈, 노이슈반슈타인, Neuschwanstein, Fuessen]
country: DE
area: alps
lat: 47.5696
lng: 10.7004
timezone: Europe/Berlin
rank: 44
nights: {min: 0, usual: 1, max: 2}
bestMonths: [5, 6, 7, 8, 9, 10]
suits: [solo, couple, family, friends]
tastes: [romance, history, nature]
scene: castle
palette: sunrise
description:
  en: The Romantic Road ends here, below Neuschwanstein. Alpine lakes lie a short walk from the castle.
  ko: 로맨틱 가도의 끝, 노이슈반슈타인성이 있는 마을이에요. 성에서 조금만 걸으면 호수가 나와요.
activities:
  - {en: Neuschwanstein, ko: 노이슈반슈타인성}
  - {en: Marienbrücke, ko: 마리엔 다리}
  - {en: Alpsee, ko: 알프 호수}
nearby:
  - {name: Oberammergau, nameKo: 오버아머가우, lat: 47.5979, lng: 11.0672, travelMinutes: 90}
  - {name: Wieskirche, nameKo: 비스 순례 성당, lat: 47.6806, lng: 10.9004, travelMinutes: 45}
passInfo:
  mainStation: Füssen
  passes: [eurailGlobal, germanRail]
  reservations:
    en: Regional trains serve the station and need no reservation.
    ko: 지역 열차가 다니는 역이라 예약 없이 타요.
  benefits:
    en: The bus from the station to the castles is paid separately.
    ko: 역에서 성으로 가는 버스는 요금을 따로 내요.
