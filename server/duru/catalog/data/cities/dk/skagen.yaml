id: skagen
name: Skagen
nameKo: 스카겐
localName: Skagen
aliases: [스케인]
country: DK
area: northern
lat: 57.723
lng: 10.587
timezone: Europe/Copenhagen
rank: 350
nights: {min: 1, usual: 2, max: 3}
bestMonths: [6, 7, 8]
suits: [couple, family]
tastes: [art, beach, nature]
scene: beach
palette: sunrise
description:
  en: Two seas collide at Denmark's sandy tip. Painters came for the light and stayed in the yellow houses.
  ko: 덴마크 북쪽 끝 모래톱에서 두 바다가 만나요. 화가들이 사랑한 노란 집 마을이에요.
activities:
  - {en: Grenen, ko: 그레넨곶}
  - {en: Skagen painters, ko: 스카겐 미술관}
nearby:
  - {name: Råbjerg Mile, nameKo: 로비에르 사구, lat: 57.649, lng: 10.407, travelMinutes: 25}
connections:
  - id: skagen-gothenburg-ferry
    mode: ferry
    operatorId: stena-line
    calls: {skagen: 0, gothenburg: 285}
    fareEur: 35
    changeAt: [Frederikshavn]
    isApproximate: true
places:
  - id: grenen
    name: Grenen
    nameKo: 그레넨곶
    kind: nature
    lat: 57.7444
    lng: 10.647
    visitMinutes: 90
    description: {en: "Stand with a foot in each sea; no swimming", ko: "두 바다가 만나는 곳, 수영 금지"}
  - id: skagens-museum
    name: Skagens Museum
    nameKo: 스카겐 미술관
    kind: gallery
    lat: 57.7246
    lng: 10.5973
    visitMinutes: 90
    description: {en: "Krøyer's blue evenings on the beach", ko: "크뢰위에르의 푸른 저녁 해변"}
  - id: sand-covered-church
    name: Sand-Covered Church
    nameKo: 모래에 묻힌 교회
    kind: landmark
    lat: 57.71361
    lng: 10.5505
    visitMinutes: 30
    description: {en: "Only the white tower is left above the dunes", ko: "모래 위로 탑만 남은 교회"}
  - id: grey-lighthouse
    name: Grey Lighthouse
    nameKo: 회색 등대
    kind: viewpoint
    lat: 57.7355
    lng: 10.6302
    visitMinutes: 40
    description: {en: "A view of the spit and migrating birds", ko: "모래톱과 철새를 보는 등대"}
  - id: anchers-hus
    name: Anchers Hus
    nameKo: 앙케르의 집
    kind: museum
    lat: 57.72613
    lng: 10.59691
    visitMinutes: 40
    description: {en: "The painter couple's home, left intact", ko: "화가 부부가 살던 집"}
  - id: skagen-fiskerestaurant
    name: Skagen Fiskerestaurant
    nameKo: 스카겐 생선 식당
    kind: restaurant
    lat: 57.7186
    lng: 10.5885
    visitMinutes: 75
    description: {en: "Shrimp in a red harbour warehouse", ko: "항구의 빨간 창고에서 먹는 새우"}
  - id: sankt-laurentii-vej
    name: Sankt Laurentii Vej
    nameKo: 상크트 라우렌티 거리
    kind: shoppingStreet
    lat: 57.7244
    lng: 10.59
    visitMinutes: 30
