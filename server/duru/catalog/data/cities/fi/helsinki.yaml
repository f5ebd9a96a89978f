id: helsinki
name: Helsinki
nameKo: 헬싱키
localName: Helsinki
aliases: [Helsingfors]
country: FI
area: northern
lat: 60.1699
lng: 24.944
timezone: Europe/Helsinki
rank: 50
nights: {min: 1, usual: 2, max: 3}
bestMonths: [6, 7, 8, 9, 12]
suits: [solo, couple, family]
tastes: [art, shopping, nature]
scene: cathedral
palette: noon
description:
  en: A white cathedral watches over the ferries. Design houses and seaside saunas share the shore.
  ko: 하얀 대성당이 항구를 내려다보는 디자인 도시예요. 바닷가 사우나에서 하루를 마무리해요.
activities:
  - {en: Seaside sauna, ko: 바닷가 사우나}
  - {en: Suomenlinna, ko: 수오멘린나}
  - {en: Design District, ko: 디자인 지구}
nearby:
  - {name: Porvoo, nameKo: 포르보, lat: 60.3945, lng: 25.66, travelMinutes: 55}
  - {name: Nuuksio, nameKo: 눅시오 국립공원, lat: 60.31, lng: 24.47, travelMinutes: 70}
passInfo:
  mainStation: Helsinki Central
  passes: [eurailGlobal, eurailOneCountry]
  reservations:
    en: Seats are optional on VR day trains; cabins on Lapland night trains must be reserved.
    ko: VR 주간 열차의 좌석 예약은 선택이고, 라플란드 야간열차 침대칸은 예약이 필요해요.
