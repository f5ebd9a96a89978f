id: basel
name: Basel
nameKo: 바젤
localName: Basel
aliases: [Bâle]
country: CH
area: alps
lat: 47.5581
lng: 7.5878
timezone: Europe/Zurich
rank: 93
nights: {min: 0, usual: 1, max: 3}
bestMonths: [5, 6, 7, 8, 9, 12]
suits: [solo, couple, friends]
tastes: [art, history]
scene: river-city
palette: sunrise
description:
  en: Some forty museums crowd a Rhine bend where three countries meet. In summer, locals drift home down the river.
  ko: 세 나라가 만나는 라인강 변의 미술관 도시예요. 여름이면 사람들이 강물을 타고 퇴근해요.
activities:
  - {en: Fondation Beyeler, ko: 바이엘러 미술관}
  - {en: Vitra Campus, ko: 비트라 캠퍼스}
  - {en: Rhine ferry, ko: 라인강 나룻배}
nearby:
  - {name: Colmar, nameKo: 콜마르, lat: 48.0808, lng: 7.3558, travelMinutes: 45}
