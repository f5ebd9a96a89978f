id: dinant
name: Dinant
nameKo: 디낭
localName: Dinant
country: BE
area: western
lat: 50.2605
lng: 4.9125
timezone: Europe/Brussels
rank: 250
nights: {min: 0, usual: 1, max: 1}
bestMonths: [5, 6, 7, 8, 9]
suits: [solo, couple, family]
tastes: [nature, history, villages]
scene: river-city
palette: noon
description:
  en: One row of houses fits between the cliff and the Meuse. Giant saxophones honour its most famous son.
  ko: 절벽과 강 사이에 집들이 한 줄로 서 있어요. 색소폰을 만든 아돌프 삭스의 고향이에요.
activities:
  - {en: Citadel, ko: 성채}
  - {en: Saxophone bridge, ko: 색소폰 다리}
  - {en: Lesse kayaking, ko: 레스강 카약}
nearby:
  - {name: Namur, nameKo: 나뮈르, lat: 50.464, lng: 4.866, travelMinutes: 30}
passInfo:
  mainStation: Dinant
  passes: [eurailGlobal, eurailOneCountry]
  reservations:
    en: Belgian InterCity and local trains take no reservations.
    ko: 벨기에 인터시티와 완행열차는 예약 없이 타요.
places:
  - id: citadel-of-dinant
    name: Citadel of Dinant
    nameKo: 디낭 성채
    kind: castle
    lat: 50.2617
    lng: 4.91339
    visitMinutes: 90
    description: {en: "By cable car or 408 steps", ko: "케이블카나 408계단으로 올라요"}
  - id: notre-dame-de-dinant
    name: Notre-Dame de Dinant
    nameKo: 노트르담 성당
    kind: church
    lat: 50.26105
    lng: 4.91224
    visitMinutes: 20
    description: {en: "An onion spire pressed against the cliff", ko: "절벽에 붙은 양파 모양 종탑"}
  - id: maison-de-monsieur-sax
    name: Maison de Monsieur Sax
    nameKo: 아돌프 삭스의 집
    kind: museum
    lat: 50.2618
    lng: 4.9111
    visitMinutes: 20
    description: {en: "A small free display at his birthplace", ko: "색소폰 발명가의 생가"}
  - id: maison-leffe
    name: Maison Leffe
    nameKo: 메종 레페
    kind: museum
    lat: 50.25681
    lng: 4.91094
    visitMinutes: 60
    closedOn: [mon]
    description: {en: "The abbey beer's story, with a glass", ko: "레페 맥주의 역사와 시음"}
  - id: rocher-bayard
    name: Rocher Bayard
    nameKo: 바야르 바위
    kind: nature
    lat: 50.24462
    lng: 4.92116
    visitMinutes: 20
    description: {en: "A rock needle that the road squeezes past", ko: "길이 비집고 지나는 바위 기둥"}
  - id: la-broche
    name: La Broche
    kind: restaurant
    lat: 50.25676
    lng: 4.91561
    visitMinutes: 75
    description: {en: "A cosy local fixture since 1998", ko: "1998년부터 사랑받는 아늑한 식당"}
  - id: jacobs
    name: Jacobs
    nameKo: 자콥스
    kind: store
    lat: 50.26017
    lng: 4.91313
    visitMinutes: 15
    description: {en: "Rock-hard honey biscuits, to suck not bite", ko: "돌처럼 단단한 꿀 과자"}
