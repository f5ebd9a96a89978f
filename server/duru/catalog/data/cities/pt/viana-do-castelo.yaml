id: viana-do-castelo
name: Viana do Castelo
nameKo: 비아나두카스텔루
localName: Viana do Castelo
country: PT
area: southern
lat: 41.6935
lng: -8.8285
timezone: Europe/Lisbon
rank: 500
nights: {min: 0, usual: 1, max: 2}
bestMonths: [5, 6, 7, 8, 9]
suits: [solo, couple]
tastes: [history, beach]
scene: harbour
palette: spring
description:
  en: A domed sanctuary looks down on the Lima meeting the ocean. The town is known for gold filigree hearts.
  ko: 산타 루지아 언덕에서 강과 대서양이 만나는 풍경을 봐요. 하트 모양 금세공이 명물이에요.
activities:
  - {en: Santa Luzia, ko: 산타 루지아 성당}
  - {en: Hospital ship, ko: 병원선 박물관}
nearby:
  - {name: Ponte de Lima, nameKo: 폰트 드 리마, lat: 41.7672, lng: -8.5839, travelMinutes: 45}
