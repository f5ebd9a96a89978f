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
  - {name: Freiburg, nameKo: 프라이부르크, lat: 47.9955, lng: 7.8522, travelMinutes: 40}
passInfo:
  mainStation: Basel SBB
  passes: [eurailGlobal, swissTravel, germanRail]
  reservations:
    en: Domestic trains need no reservation; TGV Lyria to Paris and EuroCity to Milan do.
    ko: 국내선은 예약 없이 타고 파리행 리리아와 밀라노행 유로시티는 예약이 필요해요.
  benefits:
    en: The Swiss Travel Pass also covers city transport and many museums.
    ko: 스위스 트래블 패스로 시내 교통과 여러 박물관도 이용해요.
