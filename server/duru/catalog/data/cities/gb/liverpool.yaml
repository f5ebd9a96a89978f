id: liverpool
name: Liverpool
nameKo: 리버풀
localName: Liverpool
country: GB
area: western
lat: 53.4055
lng: -2.987
timezone: Europe/London
rank: 111
nights: {min: 1, usual: 2, max: 3}
bestMonths: [5, 6, 7, 8, 9]
suits: [solo, friends]
tastes: [nightlife, history, art]
scene: harbour
palette: dusk
description:
  en: The Beatles' home port still sings in its cellars. Grand docks and Anfield fill the daytime.
  ko: 비틀스의 노래가 지금도 흐르는 항구 도시예요. 낮에는 앨버트 독과 안필드를 둘러봐요.
activities:
  - {en: Beatles trail, ko: 비틀스 투어}
  - {en: Albert Dock, ko: 앨버트 독}
  - {en: Anfield, ko: 안필드}
nearby:
  - {name: Chester, nameKo: 체스터, lat: 53.1905, lng: -2.8915, travelMinutes: 45}
  - {name: Manchester, nameKo: 맨체스터, lat: 53.4808, lng: -2.2426, travelMinutes: 40}
passInfo:
  mainStation: Liverpool Lime Street
  passes: [eurailGlobal, britRail]
  reservations:
    en: Daytime trains need no reservation; where seats can be reserved, it is free at a station.
    ko: 주간 열차는 예약 없이 타요. 지정석이 있는 열차는 역에서 무료로 예약할 수 있어요.
