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
places:
  - id: santa-luzia-sanctuary
    name: Santa Luzia Sanctuary
    nameKo: 산타 루지아 성당
    kind: church
    lat: 41.70145
    lng: -8.83473
    visitMinutes: 60
    description: {en: "Climb the dome for river and ocean", ko: "돔에서 보는 강과 대서양"}
  - id: santa-luzia-funicular
    name: Santa Luzia Funicular
    nameKo: 산타 루지아 푸니쿨라
    kind: ride
    lat: 41.69675
    lng: -8.83017
    visitMinutes: 15
    description: {en: "Portugal's longest funicular", ko: "포르투갈에서 가장 긴 푸니쿨라"}
  - id: viana-cathedral
    name: Viana Cathedral
    nameKo: 비아나 대성당
    localName: Sé de Viana do Castelo
    kind: church
    lat: 41.69338
    lng: -8.82715
    visitMinutes: 20
    description: {en: "Battlemented towers by the main square", ko: "광장 옆 요새 같은 성당"}
  - id: santiago-da-barra-fort
    name: Santiago da Barra Fort
    nameKo: 산티아구 다 바하 요새
    kind: castle
    lat: 41.68878
    lng: -8.83897
    visitMinutes: 30
    description: {en: "Guards the river mouth by the docks", ko: "강어귀를 지키는 요새"}
